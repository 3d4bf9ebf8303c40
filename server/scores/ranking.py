"""Computes the national ranks.

Ranks are written in batches to a new snapshot, which one update then publishes. No reader sees a
half-written ranking, and no writer waits for more than one batch.
"""

from collections.abc import Sequence
from uuid import UUID

from django.db.models import Max

from players.models import PlayerProfile, RankEntry, RankSnapshot
from players.ranks import get_published_snapshots
from scores.batches import iterate_batches
from scores.rank_history import delete_expired_ranks, record_ranks

RANK_ORDERING = ["-varsity_score", "score_reached_at", "user_id"]
ENTRY_BATCH_SIZE = 2500

# user_id, varsity_score, grad_year, state
RankedPlayer = tuple[UUID, int, int, str]


def list_ranked_players() -> list[RankedPlayer]:
    """Read every ranked player, best first, in one query and therefore at one moment."""
    players = PlayerProfile.objects.filter(is_active=True, completed_match_count__gt=0)
    rows = players.order_by(*RANK_ORDERING).values_list(
        "user_id", "varsity_score", "grad_year", "state"
    )
    return list(rows.iterator())


def write_entries(snapshot: RankSnapshot, ranked_players: Sequence[RankedPlayer]) -> None:
    for indexes in iterate_batches(range(len(ranked_players)), ENTRY_BATCH_SIZE):
        RankEntry.objects.bulk_create(
            build_entry(snapshot, index + 1, ranked_players[index]) for index in indexes
        )


def build_entry(snapshot: RankSnapshot, national_rank: int, player: RankedPlayer) -> RankEntry:
    player_id, varsity_score, grad_year, state = player
    return RankEntry(
        snapshot_id=snapshot.id,
        player_id=player_id,
        national_rank=national_rank,
        varsity_score=varsity_score,
        grad_year=grad_year,
        state=state,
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
        for ranks in iterate_batches(range(1, last_rank + 1), ENTRY_BATCH_SIZE):
            snapshot.entries.filter(national_rank__lte=ranks[-1]).delete()
        snapshot.delete()


def recompute_national_ranks() -> int:
    """Publish a new snapshot and return its number of players.

    The previous snapshot stays until the next run, for readers who are paging through it.
    """
    delete_old_snapshots()
    snapshot = RankSnapshot.objects.create()
    ranked_players = list_ranked_players()
    write_entries(snapshot, ranked_players)
    RankSnapshot.objects.filter(id=snapshot.id).update(is_published=True)

    today = snapshot.computed_at.date()
    record_ranks(today, (player[0] for player in ranked_players))
    delete_expired_ranks(today)
    return len(ranked_players)
