"""How well a player fits an opening."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Case, Exists, OuterRef, QuerySet, When

from players.models import GameEntry, PlayerProfile
from recruiting.models import Opening
from schools.models import School

# The fit_rank of a school without an opening in any of the player's games.
SHARED_GAME_RANK = -1
NO_SHARED_GAME_RANK = -2


@dataclass(frozen=True)
class Fit:
    opening: Opening
    player: PlayerProfile
    # The player's entry for the opening's game.
    entry: GameEntry | None
    # Has a key for each kind of requirement that the opening asks.
    is_met_by_kind: dict[str, bool]

    @property
    def met_count(self) -> int:
        return sum(self.is_met_by_kind.values())

    @property
    def percent(self) -> int:
        return 100 * self.met_count // len(self.is_met_by_kind)


def index_game_entries(player: PlayerProfile) -> dict[UUID, GameEntry]:
    return {entry.game_id: entry for entry in player.game_entries.all()}


def compute_fit(opening: Opening, player: PlayerProfile, entries: dict[UUID, GameEntry]) -> Fit:
    """entries is the result of index_game_entries."""
    entry = entries.get(opening.game_id)
    # Without min_rank_tier, playing the game is the requirement.
    is_met = {"rank": entry is not None and entry.rank_tier >= (opening.min_rank_tier or 0)}
    if opening.grad_years:
        is_met["grad_year"] = player.grad_year in opening.grad_years
    if opening.min_gpa is not None:
        is_met["gpa"] = player.gpa is not None and player.gpa >= opening.min_gpa
    if opening.role:
        is_met["role"] = entry is not None and entry.role == opening.role
    return Fit(opening, player, entry, is_met)


def find_best_fits(player: PlayerProfile, openings: QuerySet[Opening]) -> dict[UUID, Fit]:
    """Map each school that has one of openings in the player's games to its best fit."""
    entries = index_game_entries(player)
    fits = [
        compute_fit(opening, player, entries)
        for opening in openings.filter(game_id__in=entries).order_by("created_at")
    ]
    best_fits: dict[UUID, Fit] = {}
    for fit in sorted(fits, key=lambda fit: (-fit.percent, -fit.met_count)):
        best_fits.setdefault(fit.opening.school_id, fit)
    return best_fits


def annotate_fit_rank(schools: QuerySet[School], player: PlayerProfile) -> QuerySet[School]:
    """Add fit_rank: the percentage of requirements met in the school's best opening."""
    school_ids_by_percent = defaultdict(list)
    for school_id, fit in find_best_fits(player, Opening.objects.all()).items():
        school_ids_by_percent[fit.percent].append(school_id)
    shared_games = GameEntry.objects.filter(player=player, game__schools=OuterRef("id"))
    return schools.annotate(
        fit_rank=Case(
            *(When(id__in=ids, then=percent) for percent, ids in school_ids_by_percent.items()),
            When(Exists(shared_games), then=SHARED_GAME_RANK),
            default=NO_SHARED_GAME_RANK,
        )
    )


def get_best_fits(player: PlayerProfile, school_ids: list[UUID]) -> dict[UUID, dict[str, Any]]:
    """Map each of school_ids that has an opening in the player's games to its best fit."""
    openings = Opening.objects.filter(school_id__in=school_ids).select_related("game")
    return {
        school_id: {
            "met_count": fit.met_count,
            "requirement_count": len(fit.is_met_by_kind),
            "game_name": fit.opening.game.name,
        }
        for school_id, fit in find_best_fits(player, openings).items()
    }
