"""How well a player fits an opening. The database computes it, because schools sort by it."""

from dataclasses import dataclass
from typing import Any, cast
from uuid import UUID

from django.db.models import (
    Case,
    Exists,
    F,
    FilteredRelation,
    Func,
    IntegerField,
    OuterRef,
    Q,
    QuerySet,
    When,
)
from django.db.models.functions import Coalesce

from players.models import GameEntry, PlayerProfile
from recruiting.models import Opening
from schools.models import School

# The fit_rank of a school without an opening in any of the player's games.
SHARED_GAME_RANK = -1
NO_SHARED_GAME_RANK = -2

# The conditions that an opening asks for class years, a GPA and a role. Every one asks for a rank.
ASKED_CONDITIONS = [~Q(grad_years=[]), Q(min_gpa__isnull=False), ~Q(role="")]


@dataclass(frozen=True)
class Fit:
    opening: Opening
    player: PlayerProfile
    # The player's entry for the opening's game.
    entry: GameEntry | None
    met_kinds: set[str]


class TrueCount(Func):
    """The number of its conditions that are true. A sum of Case expressions is slower to build."""

    template = "(CASE WHEN %(expressions)s THEN 1 ELSE 0 END)"
    arg_joiner = " THEN 1 ELSE 0 END + CASE WHEN "
    output_field = IntegerField()


def build_met_conditions(player: PlayerProfile) -> dict[str, Q]:
    """Map each kind of requirement to the condition "the opening asks it and player meets it".

    The conditions apply to a queryset of annotate_fit. A kind that player cannot meet has no key.
    """
    conditions = {
        # Without min_rank_tier, playing the game is the requirement.
        "rank": Q(entry__rank_tier__gte=Coalesce("min_rank_tier", 0)),
        # SQLite has no JSON containment, so this searches the text of a list of 4-digit years.
        "grad_year": Q(grad_years__icontains=str(player.grad_year)),
        "role": Q(entry__role=F("role")) & ~Q(role=""),
    }
    if player.gpa is not None:
        conditions["gpa"] = Q(min_gpa__lte=player.gpa)
    return conditions


def annotate_fit(openings: QuerySet[Opening], player: PlayerProfile) -> QuerySet[Any]:
    """Add met_count, requirement_count and the relation entry: the player's one for the game."""
    entry = FilteredRelation("game__entries", condition=Q(game__entries__player=player))
    return openings.alias(entry=entry).annotate(
        met_count=TrueCount(*build_met_conditions(player).values()),
        requirement_count=TrueCount(*ASKED_CONDITIONS) + 1,
    )


def list_fits(openings: QuerySet[Opening], player: PlayerProfile) -> list[Fit]:
    """Return the player's fit for each of openings, the closest first."""
    entries = {entry.game_id: entry for entry in player.game_entries.all()}
    conditions = build_met_conditions(player)
    rows = annotate_fit(openings, player).annotate(
        **{f"is_{kind}_met": TrueCount(condition) for kind, condition in conditions.items()}
    )
    return [
        Fit(
            opening=row,
            player=player,
            entry=entries.get(row.game_id),
            met_kinds={kind for kind in conditions if getattr(row, f"is_{kind}_met")},
        )
        for row in rows.order_by("-is_rank_met", "-met_count", "created_at")
    ]


def get_playable_openings(player: PlayerProfile) -> QuerySet[Any]:
    """Return the openings in the player's games, with annotate_fit's values and fit_percent."""
    game_ids = GameEntry.objects.filter(player=player).values("game_id")
    openings = annotate_fit(Opening.objects.filter(game_id__in=game_ids), player)
    fit_percent = 100 * F("met_count") / F("requirement_count")
    return cast("QuerySet[Any]", openings.annotate(fit_percent=fit_percent))


def annotate_fit_rank(schools: QuerySet[School], player: PlayerProfile) -> QuerySet[School]:
    """Add fit_rank: the percentage of requirements met in the school's best opening."""
    openings = get_playable_openings(player).filter(school_id=OuterRef("id"))
    shared_games = GameEntry.objects.filter(player=player, game__schools=OuterRef("id"))
    return schools.annotate(
        fit_rank=Coalesce(
            openings.values("fit_percent").order_by("-fit_percent")[:1],
            Case(When(Exists(shared_games), then=SHARED_GAME_RANK), default=NO_SHARED_GAME_RANK),
        )
    )


def get_best_fits(player: PlayerProfile, school_ids: list[UUID]) -> dict[UUID, dict[str, Any]]:
    """Map each of school_ids that has an opening in the player's games to its best fit."""
    openings = get_playable_openings(player).filter(school_id__in=school_ids)
    fits = openings.order_by("-fit_percent", "-met_count", "created_at").values(
        "school_id", "met_count", "requirement_count", game_name=F("game__name")
    )
    best_fits: dict[UUID, dict[str, Any]] = {}
    for fit in fits:
        best_fits.setdefault(fit.pop("school_id"), fit)
    return best_fits
