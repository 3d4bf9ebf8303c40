from collections.abc import Sequence
from uuid import UUID

from django.db.models import Prefetch

from accounts.models import User
from core.errors import NotFoundError
from players.cards import get_interested_player_ids
from players.models import GameEntry, PlayerProfile
from players.ranks import get_current_ranks
from players.selectors import PLAYER_NOT_FOUND_MESSAGE, get_visible_players


def get_profiles(viewer: User, player_ids: Sequence[UUID]) -> list[PlayerProfile]:
    """Return the players with game entries, national_rank and is_interested."""
    entries = GameEntry.objects.select_related("game").order_by("-rank_tier", "game__name")
    players_by_id = (
        get_visible_players(viewer)
        .select_related("committed_school")
        .prefetch_related(Prefetch("game_entries", entries))
        .in_bulk(player_ids)
    )
    if players_by_id.keys() != set(player_ids):
        raise NotFoundError(PLAYER_NOT_FOUND_MESSAGE)
    ranks = get_current_ranks(player_ids)
    interested_ids = get_interested_player_ids(viewer, player_ids)
    for player_id, player in players_by_id.items():
        player.national_rank = ranks[player_id]
        player.is_interested = player_id in interested_ids
    return [players_by_id[player_id] for player_id in player_ids]
