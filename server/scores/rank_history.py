"""Keeps 30 days of national ranks, for the 30-day change."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, timedelta
from uuid import UUID

from django.utils import timezone

from scores.batches import iterate_batches
from scores.models import RankHistoryShard

HISTORY_WINDOW = timedelta(days=30)
SHARD_COUNT = 2048
SHARD_BATCH_SIZE = 256


def get_shard(player_id: UUID) -> int:
    return player_id.int % SHARD_COUNT


def record_ranks(day: date, ranked_player_ids: Iterable[UUID]) -> None:
    """Store the rank of each of ranked_player_ids, best first, that has none yet for day."""
    ranks_by_shard: dict[int, dict[str, int]] = defaultdict(dict)
    for rank, player_id in enumerate(ranked_player_ids, start=1):
        ranks_by_shard[get_shard(player_id)][str(player_id)] = rank

    rows_of_day = RankHistoryShard.objects.filter(day=day)
    for shards in iterate_batches(sorted(ranks_by_shard), SHARD_BATCH_SIZE):
        stored = dict(
            rows_of_day.filter(shard__in=shards).values_list("shard", "rank_by_player_id")
        )
        changed_rows = [
            RankHistoryShard(
                shard=shard,
                day=day,
                rank_by_player_id=ranks_by_shard[shard] | stored.get(shard, {}),
            )
            for shard in shards
            if ranks_by_shard[shard].keys() - stored.get(shard, {})
        ]
        RankHistoryShard.objects.bulk_create(
            changed_rows,
            update_conflicts=True,
            unique_fields=["shard", "day"],
            update_fields=["rank_by_player_id"],
        )


def delete_expired_ranks(today: date) -> None:
    expired_rows = RankHistoryShard.objects.filter(day__lt=today - HISTORY_WINDOW)
    for row_ids in iterate_batches(
        list(expired_rows.values_list("id", flat=True)), SHARD_BATCH_SIZE
    ):
        RankHistoryShard.objects.filter(id__in=row_ids).delete()


def get_baseline_rank(player_id: UUID) -> int | None:
    """Return the player's rank of 30 days ago, or the first rank if that is more recent."""
    rows = RankHistoryShard.objects.filter(
        shard=get_shard(player_id),
        day__gte=timezone.localdate() - HISTORY_WINDOW,
        rank_by_player_id__has_key=str(player_id),
    )
    ranks = rows.order_by("day").values_list("rank_by_player_id", flat=True).first()
    return None if ranks is None else int(ranks[str(player_id)])
