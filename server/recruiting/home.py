"""The summary that Recruiter Home shows."""

from typing import Any

from accounts.models import User
from players.cards import complete_cards, select_card_columns
from players.search import SEARCH_ORDERING, filter_players
from recruiting.access import attach_player_cards
from recruiting.match_tracking import refresh_new_matches
from recruiting.pipeline import (
    SAVED_PLAYER_COLUMNS,
    SAVED_PLAYER_ORDERING,
    count_stages,
    get_saved_players,
)
from recruiting.saved_filters import (
    MAX_COUNTED_PLAYERS,
    NEW_MATCH_ORDERING,
    SAVED_FILTER_ORDERING,
    describe_new_matches,
    get_new_matches,
    get_saved_filters,
)
from schools.permissions import is_verified_recruiter

PREVIEW_SIZE = 3


def summarize_interested_players(viewer: User) -> dict[str, Any]:
    if not is_verified_recruiter(viewer):
        return {"interested_player_count": 0, "interested_players": []}
    players = filter_players(viewer, {"interested": True}, row_limit=MAX_COUNTED_PLAYERS)
    rows = list(select_card_columns(players.order_by(*SEARCH_ORDERING))[:MAX_COUNTED_PLAYERS])
    return {
        "interested_player_count": len(rows),
        "interested_players": complete_cards(viewer, rows[:PREVIEW_SIZE]),
    }


def build_recruiter_home(viewer: User) -> dict[str, Any]:
    refresh_new_matches(viewer)
    new_matches = list(get_new_matches(viewer).order_by(*NEW_MATCH_ORDERING)[:MAX_COUNTED_PLAYERS])
    saved_players = get_saved_players(viewer).order_by(*SAVED_PLAYER_ORDERING)
    saved_rows = list(saved_players.values(*SAVED_PLAYER_COLUMNS)[:PREVIEW_SIZE])
    return {
        "stage_counts": count_stages(viewer),
        "saved_players": attach_player_cards(viewer, saved_rows),
        "saved_filters": get_saved_filters(viewer).order_by(*SAVED_FILTER_ORDERING),
        "new_player_count": len(new_matches),
        "new_matches": describe_new_matches(viewer, new_matches[:PREVIEW_SIZE]),
        **summarize_interested_players(viewer),
    }
