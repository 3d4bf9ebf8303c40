"""Reads the national ranks that scores.ranking writes."""

from uuid import UUID

from django.db.models import QuerySet, Subquery

from players.models import RankEntry, RankLookupShard, RankSnapshot

SHARD_COUNT = 2048


def get_shard(player_id_hex: str) -> int:
    return int(player_id_hex, 16) % SHARD_COUNT


def get_published_snapshots() -> QuerySet[RankSnapshot]:
    """Return the complete snapshots, the current one first."""
    return RankSnapshot.objects.filter(is_published=True).order_by("-id")


def get_current_rank_entry(player_id: UUID) -> RankEntry | None:
    """Return the player's row of the current snapshot, or None for an unranked player."""
    current_snapshot_id = Subquery(get_published_snapshots().values("id")[:1])
    lookup = RankLookupShard.objects.filter(
        snapshot_id=current_snapshot_id, shard=get_shard(player_id.hex)
    ).first()
    if lookup is None or player_id.hex not in lookup.rank_by_player_id:
        return None
    national_rank = lookup.rank_by_player_id[player_id.hex]
    return RankEntry.objects.get(snapshot_id=lookup.snapshot_id, national_rank=national_rank)
