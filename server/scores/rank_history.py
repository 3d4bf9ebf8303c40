"""Keeps 30 days of national ranks, for the 30-day change."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, timedelta
from uuid import UUID

from django.utils import timezone

from players.ranks import get_shard
from scores.batches import iterate_batches
from scores.models import RankHistoryShard

HISTORY_WINDOW = timedelta(days=30)
SHARD_BATCH_SIZE = 256

RanksByShard = dict[int, dict[str, int]]


def group_ranks_by_shard(player_id_hexes: Iterable[str]) -> RanksByShard:
    """Number player_id_hexes from 1, and return the rank_by_player_id of each shard."""
    ranks_by_shard: RanksByShard = defaultdict(dict)
    for rank, player_id_hex in enumerate(player_id_hexes, start=1):
        ranks_by_shard[get_shard(player_id_hex)][player_id_hex] = rank
    return ranks_by_shard


def record_ranks(day: date, ranks_by_shard: RanksByShard) -> None:
    """Store the rank of each player in ranks_by_shard who has none yet for day."""
    for shards in iterate_batches(sorted(ranks_by_shard), SHARD_BATCH_SIZE):
        stored_rows = RankHistoryShard.objects.filter(day=day, shard__in=shards)
        stored_ranks = dict(stored_rows.values_list("shard", "rank_by_player_id"))
        changed_rows = [
            RankHistoryShard(
                shard=shard,
                day=day,
                rank_by_player_id=ranks_by_shard[shard] | stored_ranks.get(shard, {}),
            )
            for shard in shards
            if ranks_by_shard[shard].keys() - stored_ranks.get(shard, {})
        ]
        RankHistoryShard.objects.bulk_create(
            changed_rows,
            update_conflicts=True,
            unique_fields=["shard", "day"],
            update_fields=["rank_by_player_id"],
        )


def delete_expired_ranks(today: date) -> None:
    expired_rows = RankHistoryShard.objects.filter(day__lt=today - HISTORY_WINDOW)
    expired_ids = list(expired_rows.values_list("id", flat=True))
    for row_ids in iterate_batches(expired_ids, SHARD_BATCH_SIZE):
        RankHistoryShard.objects.filter(id__in=row_ids).delete()


def get_baseline_rank(player_id: UUID) -> int | None:
    """Return the player's rank of 30 days ago, or the first rank if that is more recent."""
    rows = RankHistoryShard.objects.filter(
        shard=get_shard(player_id.hex),
        day__gte=timezone.localdate() - HISTORY_WINDOW,
        rank_by_player_id__has_key=player_id.hex,
    )
    ranks = rows.order_by("day").values_list("rank_by_player_id", flat=True).first()
    return None if ranks is None else int(ranks[player_id.hex])
