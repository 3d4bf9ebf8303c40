"""Saved players side by side."""

from typing import Any
from uuid import UUID

from accounts.models import User
from core.errors import NotFoundError
from players.profiles import get_profiles
from recruiting.pipeline import NOT_SAVED_MESSAGE, get_saved_players
from tournaments.selectors.records import get_head_to_head_wins, get_match_records

MIN_COMPARED_PLAYERS = 2
MAX_COMPARED_PLAYERS = 3


def compare_saved_players(viewer: User, player_ids: list[UUID]) -> dict[str, Any]:
    saved_players = get_saved_players(viewer).filter(player_id__in=player_ids)
    stages = dict(saved_players.values_list("player_id", "stage"))
    if len(stages) < len(player_ids):
        raise NotFoundError(NOT_SAVED_MESSAGE)
    records = get_match_records(player_ids)
    return {
        "players": [
            {
                "profile": profile,
                "stage": stages[profile.pk],
                "win_count": records[profile.pk].win_count,
                "loss_count": records[profile.pk].loss_count,
            }
            for profile in get_profiles(viewer, player_ids)
        ],
        "head_to_head": [
            {"winner_id": winner_id, "loser_id": loser_id, "match_count": match_count}
            for (winner_id, loser_id), match_count in get_head_to_head_wins(player_ids).items()
        ],
    }
