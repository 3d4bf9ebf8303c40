"""Reads the national ranks that scores.ranking writes."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import Q, QuerySet, Subquery

from players.models import RankEntry, RankLookupShard, RankSnapshot

SHARD_COUNT = 2048


def get_shard(player_id_hex: str) -> int:
    return int(player_id_hex, 16) % SHARD_COUNT


def get_published_snapshots() -> QuerySet[RankSnapshot]:
    """Return the complete snapshots, the current one first."""
    return RankSnapshot.objects.filter(is_published=True).order_by("-id")


def get_current_lookups() -> QuerySet[RankLookupShard]:
    current_snapshot_id = Subquery(get_published_snapshots().values("id")[:1])
    return RankLookupShard.objects.filter(snapshot_id=current_snapshot_id)


def get_current_ranks(player_ids: Collection[UUID]) -> dict[UUID, int | None]:
    """Map each of player_ids to its national rank, or to None for an unranked player."""
    lookups = get_current_lookups().filter(shard__in=[get_shard(each.hex) for each in player_ids])
    ranks: dict[str, int] = {}
    for shard_ranks in lookups.values_list("rank_by_player_id", flat=True):
        ranks |= shard_ranks
    return {player_id: ranks.get(player_id.hex) for player_id in player_ids}


def find_rank_entries(player_id: UUID, lookups: QuerySet[RankLookupShard]) -> QuerySet[RankEntry]:
    condition = Q(pk__in=[])
    for lookup in lookups.filter(shard=get_shard(player_id.hex)):
        if national_rank := lookup.rank_by_player_id.get(player_id.hex):
            condition |= Q(snapshot_id=lookup.snapshot_id, national_rank=national_rank)
    return RankEntry.objects.filter(condition)


def get_rank_entries(player_id: UUID) -> QuerySet[RankEntry]:
    """Return the player's row of each snapshot. Filtering by player would scan the table."""
    snapshot_ids = RankSnapshot.objects.values("id")
    return find_rank_entries(player_id, RankLookupShard.objects.filter(snapshot__in=snapshot_ids))


def get_current_rank_entry(player_id: UUID) -> RankEntry | None:
    """Return the player's row of the current snapshot, or None for an unranked player."""
    return next(iter(find_rank_entries(player_id, get_current_lookups())), None)
