"""Computes the national ranks.

Ranks are written in batches to a new snapshot, which one update then publishes. No reader sees a
half-written ranking, and no writer waits for more than one batch.
"""

from collections.abc import Sequence
from typing import Any

from django.db import connection, transaction
from django.db.models import CharField, F, Max, Value
from django.db.models.functions import Cast, Replace

from players.models import PlayerProfile, RankEntry, RankLookupShard, RankSnapshot
from players.ranks import get_published_snapshots
from scores.batches import iterate_batches
from scores.rank_history import (
    SHARD_BATCH_SIZE,
    RanksByShard,
    delete_expired_ranks,
    group_ranks_by_shard,
    record_ranks,
)

# Negated, because "-varsity_score" makes SQLite read every profile through an index, at random.
RANK_ORDERING: list[Any] = [-F("varsity_score"), "score_reached_at", "user_id"]
# Each batch holds the write lock for about 30 ms.
ENTRY_BATCH_SIZE = 6000
DELETION_BATCH_SIZE = 12_000
# bulk_create spends over four times as long building SQL as the database spends storing the rows.
INSERT_ENTRY_SQL = f"""
    INSERT INTO {RankEntry._meta.db_table}
        (snapshot_id, national_rank, player_id, varsity_score, grad_year, state)
    VALUES (%s, %s, %s, %s, %s, %s)
"""

# The hexadecimal user_id, varsity_score, grad_year and state.
RankedPlayer = tuple[str, int, int, str]


def list_ranked_players() -> list[RankedPlayer]:
    """Read every ranked player, best first, in one query and therefore at one moment."""
    players = PlayerProfile.objects.filter(is_active=True, completed_match_count__gt=0)
    user_id_hex = Replace(Cast("user_id", CharField()), Value("-"))
    rows = players.order_by(*RANK_ORDERING).values_list(
        user_id_hex, "varsity_score", "grad_year", "state"
    )
    return list(rows.iterator())


def write_entries(snapshot: RankSnapshot, ranked_players: Sequence[RankedPlayer]) -> None:
    for indexes in iterate_batches(range(len(ranked_players)), ENTRY_BATCH_SIZE):
        rows = [(snapshot.id, index + 1, *ranked_players[index]) for index in indexes]
        with transaction.atomic(), connection.cursor() as cursor:
            cursor.executemany(INSERT_ENTRY_SQL, rows)


def write_lookup_shards(snapshot: RankSnapshot, ranks_by_shard: RanksByShard) -> None:
    for shards in iterate_batches(sorted(ranks_by_shard), SHARD_BATCH_SIZE):
        RankLookupShard.objects.bulk_create(
            RankLookupShard(snapshot=snapshot, shard=shard, rank_by_player_id=ranks_by_shard[shard])
            for shard in shards
        )


def delete_old_snapshots() -> None:
    """Delete the snapshots before the current one, which includes those of interrupted runs."""
    current_snapshot = get_published_snapshots().first()
    if current_snapshot is None:
        return
    old_snapshots = RankSnapshot.objects.filter(id__lt=current_snapshot.id)
    old_snapshots.update(is_published=False)
    for snapshot in old_snapshots:
        last_rank = snapshot.entries.aggregate(rank=Max("national_rank", default=0))["rank"]
        for ranks in iterate_batches(range(1, last_rank + 1), DELETION_BATCH_SIZE):
            snapshot.entries.filter(national_rank__lte=ranks[-1]).delete()
        snapshot.delete()


def recompute_national_ranks() -> int:
    """Publish a new snapshot and return its number of players.

    The previous snapshot stays until the next run, for readers who are paging through it.
    """
    delete_old_snapshots()
    snapshot = RankSnapshot.objects.create()
    ranked_players = list_ranked_players()
    ranks_by_shard = group_ranks_by_shard(player[0] for player in ranked_players)
    write_entries(snapshot, ranked_players)
    write_lookup_shards(snapshot, ranks_by_shard)
    RankSnapshot.objects.filter(id=snapshot.id).update(is_published=True)

    today = snapshot.computed_at.date()
    record_ranks(today, ranks_by_shard)
    delete_expired_ranks(today)
    return len(ranked_players)
