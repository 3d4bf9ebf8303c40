"""How well a player fits an opening. It is computed in SQL, so that Schools can sort by it."""

from dataclasses import dataclass
from functools import reduce
from operator import add, or_
from typing import Any
from uuid import UUID

from django.db.models import Case, Exists, F, OuterRef, Q, QuerySet, Subquery, Value, When
from django.db.models.functions import Coalesce

from players.models import GameEntry, PlayerProfile
from recruiting.models import Opening
from schools.models import School

NEVER = Q(pk__in=[])
ALWAYS = Q(pk__isnull=False)
# The fit_rank of a school without an opening in any of the player's games.
SHARED_GAME_RANK = -1
NO_SHARED_GAME_RANK = -2


@dataclass(frozen=True)
class Requirement:
    """Conditions on an Opening row. is_met is false when the opening does not ask."""

    is_asked: Q
    is_met: Q


def build_requirements(player: PlayerProfile) -> dict[str, Requirement]:
    entries = list(player.game_entries.all())
    tier_conditions = [
        Q(game_id=entry.game_id) & (Q(min_rank_tier=None) | Q(min_rank_tier__lte=entry.rank_tier))
        for entry in entries
    ]
    role_conditions = [Q(game_id=entry.game_id, role=entry.role) for entry in entries if entry.role]
    return {
        # SQLite has no JSON containment. Years have four digits, so a text match is exact.
        "grad_year": Requirement(~Q(grad_years=[]), Q(grad_years__icontains=str(player.grad_year))),
        # Without min_rank_tier, playing the game is the requirement.
        "rank": Requirement(ALWAYS, reduce(or_, tier_conditions, NEVER)),
        "gpa": Requirement(
            Q(min_gpa__isnull=False), NEVER if player.gpa is None else Q(min_gpa__lte=player.gpa)
        ),
        "role": Requirement(~Q(role=""), reduce(or_, role_conditions, NEVER)),
    }


def count_condition(condition: Q) -> Case:
    return Case(When(condition, then=1), default=0)


def annotate_fit(openings: QuerySet[Opening], player: PlayerProfile) -> QuerySet[Any]:
    """Add meets_<kind> (0 or 1) for each requirement, met_count and requirement_count."""
    requirements = build_requirements(player)
    met_flags = {
        f"meets_{kind}": count_condition(requirement.is_met)
        for kind, requirement in requirements.items()
    }
    asked_flags = [count_condition(requirement.is_asked) for requirement in requirements.values()]
    return openings.annotate(
        **met_flags,
        met_count=reduce(add, met_flags.values()),
        requirement_count=reduce(add, asked_flags),
    )


def get_openings_by_fit(player: PlayerProfile) -> QuerySet[Any]:
    """Return the openings in the player's games, best fit first."""
    game_ids = [entry.game_id for entry in player.game_entries.all()]
    openings = annotate_fit(Opening.objects.filter(game_id__in=game_ids), player)
    ranked_openings: QuerySet[Any] = openings.annotate(
        fit_percent=100 * F("met_count") / F("requirement_count")
    ).order_by("-fit_percent", "-met_count", "created_at")
    return ranked_openings


def annotate_fit_rank(schools: QuerySet[School], player: PlayerProfile) -> QuerySet[School]:
    """Add fit_rank: the percentage of requirements met in the school's best opening."""
    openings = get_openings_by_fit(player).filter(school_id=OuterRef("id"))
    shared_games = GameEntry.objects.filter(player=player, game__schools=OuterRef("id"))
    return schools.annotate(
        fit_rank=Coalesce(
            Subquery(openings.values("fit_percent")[:1]),
            Case(
                When(Exists(shared_games), then=Value(SHARED_GAME_RANK)),
                default=Value(NO_SHARED_GAME_RANK),
            ),
        )
    )


def get_best_fits(player: PlayerProfile, school_ids: list[UUID]) -> dict[UUID, dict[str, Any]]:
    """Map each of school_ids that has an opening in the player's games to its best fit."""
    rows: QuerySet[Any, Any] = (
        get_openings_by_fit(player)
        .filter(school_id__in=school_ids)
        .values("school_id", "met_count", "requirement_count", game_name=F("game__name"))
    )
    fits: dict[UUID, dict[str, Any]] = {}
    for row in rows:
        fits.setdefault(row.pop("school_id"), row)
    return fits
