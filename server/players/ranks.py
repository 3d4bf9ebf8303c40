"""Reads the national ranks that scores.ranking writes."""

from django.db.models import OuterRef, QuerySet, Subquery

from players.models import RankEntry, RankSnapshot


def get_published_snapshots() -> QuerySet[RankSnapshot]:
    """Return the complete snapshots, the current one first."""
    return RankSnapshot.objects.filter(is_published=True).order_by("-id")


def get_current_rank_entries() -> QuerySet[RankEntry]:
    return RankEntry.objects.filter(
        snapshot_id=Subquery(get_published_snapshots().values("id")[:1])
    )


def select_national_rank() -> Subquery:
    """Return an annotation for PlayerProfile querysets. It is null for an unranked player."""
    entries = get_current_rank_entries().filter(player_id=OuterRef("pk"))
    return Subquery(entries.values("national_rank"))
