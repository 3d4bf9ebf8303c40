from uuid import UUID

from django.db.models import IntegerField, Prefetch, Value

from accounts.models import User
from players.cards import get_interested_player_ids
from players.models import GameEntry, PlayerProfile
from players.ranks import get_current_rank_entry
from players.selectors import get_player_or_refuse, get_visible_players


def get_profile(viewer: User, player_id: UUID) -> PlayerProfile:
    """Return the player with game entries, national_rank and is_interested."""
    rank_entry = get_current_rank_entry(player_id)
    entries = GameEntry.objects.select_related("game").order_by("-rank_tier", "game__name")
    players = (
        get_visible_players(viewer)
        .select_related("committed_school")
        .prefetch_related(Prefetch("game_entries", entries))
        .annotate(
            national_rank=Value(rank_entry and rank_entry.national_rank, IntegerField()),
            is_interested=Value(player_id in get_interested_player_ids(viewer, [player_id])),
        )
    )
    return get_player_or_refuse(players, player_id)
