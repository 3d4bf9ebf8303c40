"""The profile columns that each game entry repeats for search."""

from typing import Any

from players.models import GameEntry, PlayerProfile

COPY_PREFIX = "player_"
COPIED_COLUMNS = [
    "varsity_score",
    "grad_year",
    "state",
    "gpa",
    "visibility",
    "is_active",
    "committed_school_id",
    "name_words",
]


def build_entry_copies(player: PlayerProfile) -> dict[str, Any]:
    """Return the copied fields of a GameEntry of player."""
    return {f"{COPY_PREFIX}{column}": getattr(player, column) for column in COPIED_COLUMNS}


def update_entry_copies(player: PlayerProfile) -> None:
    """Call after writing one of COPIED_COLUMNS, while the player's row is locked."""
    GameEntry.objects.filter(player=player).update(**build_entry_copies(player))
