"""The summary that Recruiter Home shows."""

from typing import Any

from accounts.models import User
from core.jobs import enqueue_after_commit
from players.cards import build_player_cards
from players.search import SEARCH_ORDERING, filter_players
from recruiting.access import Row, join_cards
from recruiting.match_tracking import replace_outdated_baselines
from recruiting.pipeline import (
    SAVED_PLAYER_COLUMNS,
    SAVED_PLAYER_ORDERING,
    count_stages,
    get_saved_players,
)
from recruiting.saved_filters import (
    MAX_COUNTED_PLAYERS,
    NEW_MATCH_ORDERING,
    SAVED_FILTER_COLUMNS,
    SAVED_FILTER_ORDERING,
    add_filter_names,
    get_new_matches,
    get_saved_filters,
)
from recruiting.tasks import refresh_recruiter_filters
from schools.permissions import is_verified_recruiter

PREVIEW_SIZE = 3


def count_interested_players(viewer: User) -> int:
    if not is_verified_recruiter(viewer):
        return 0
    players = filter_players(viewer, {"interested": True}, row_limit=MAX_COUNTED_PLAYERS)
    return players[:MAX_COUNTED_PLAYERS].count()


def list_top_interested_players(viewer: User) -> list[Row]:
    """Return {player_id} rows. Unlike the count, this needs a sort, so it asks for few players."""
    players = filter_players(viewer, {"interested": True}, row_limit=PREVIEW_SIZE)
    player_ids = players.order_by(*SEARCH_ORDERING).values_list("user_id", flat=True)
    return [{"player_id": player_id} for player_id in player_ids[:PREVIEW_SIZE]]


def build_recruiter_home(viewer: User) -> dict[str, Any]:
    replace_outdated_baselines(viewer)
    # Evaluating changed players would take half of this request, so a task does it.
    enqueue_after_commit(refresh_recruiter_filters, str(viewer.id))
    new_matches = list(get_new_matches(viewer).order_by(*NEW_MATCH_ORDERING)[:MAX_COUNTED_PLAYERS])
    new_rows = add_filter_names(viewer, new_matches[:PREVIEW_SIZE])
    saved_players = get_saved_players(viewer).order_by(*SAVED_PLAYER_ORDERING)
    saved_rows = list(saved_players.values(*SAVED_PLAYER_COLUMNS)[:PREVIEW_SIZE])
    interested_count = count_interested_players(viewer)
    interested_rows = list_top_interested_players(viewer) if interested_count else []
    preview_rows: list[Any] = [*new_rows, *saved_rows, *interested_rows]
    cards = build_player_cards(viewer, [row["player_id"] for row in preview_rows])
    saved_filters = get_saved_filters(viewer).order_by(*SAVED_FILTER_ORDERING)
    return {
        "stage_counts": count_stages(viewer),
        "saved_players": join_cards(saved_rows, cards),
        "saved_filters": list(saved_filters.values(*SAVED_FILTER_COLUMNS)),
        "new_player_count": len(new_matches),
        "new_matches": join_cards(new_rows, cards),
        "interested_player_count": interested_count,
        "interested_players": [row["player"] for row in join_cards(interested_rows, cards)],
    }
