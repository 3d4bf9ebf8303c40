"""Saved players side by side."""

from typing import Any
from uuid import UUID

from accounts.models import User
from players.profiles import get_profile
from recruiting.pipeline import get_saved_player
from tournaments.selectors.records import get_head_to_head_wins, get_match_records

MIN_COMPARED_PLAYERS = 2
MAX_COMPARED_PLAYERS = 3


def compare_saved_players(viewer: User, player_ids: list[UUID]) -> dict[str, Any]:
    stages = {player_id: get_saved_player(viewer, player_id).stage for player_id in player_ids}
    records = get_match_records(player_ids)
    return {
        "players": [
            {
                "profile": get_profile(viewer, player_id),
                "stage": stages[player_id],
                "win_count": records[player_id].win_count,
                "loss_count": records[player_id].loss_count,
            }
            for player_id in player_ids
        ],
        "head_to_head": [
            {"winner_id": winner_id, "loser_id": loser_id, "match_count": match_count}
            for (winner_id, loser_id), match_count in get_head_to_head_wins(player_ids).items()
        ],
    }
