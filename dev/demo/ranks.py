"""Replays the score ledger of the earlier loaders into 30 days of rank history."""

from datetime import datetime, timedelta

from django.db.models import Count, Max, Q, Sum

from demo.world import World
from players.models import ScoreEvent, ScoreReason
from scores.rank_history import HISTORY_WINDOW, group_ranks_by_shard, record_ranks
from scores.ranking import recompute_national_ranks

MATCH_REASONS = [ScoreReason.MATCH_WIN, ScoreReason.MATCH_LOSS]


def list_ranked_id_hexes(time: datetime) -> list[str]:
    totals = (
        ScoreEvent.objects.filter(created_at__lte=time, player__is_active=True)
        .values("player_id")
        .annotate(
            point_total=Sum("delta"),
            reached_at=Max("created_at"),
            match_count=Count("id", filter=Q(reason__in=MATCH_REASONS)),
        )
        .filter(match_count__gt=0)
        .order_by("-point_total", "reached_at", "player_id")
    )
    return [total["player_id"].hex for total in totals]


def load_ranks(world: World) -> None:
    for day_count in range(HISTORY_WINDOW.days, 0, -1):
        time = world.now - timedelta(days=day_count)
        record_ranks(time.date(), group_ranks_by_shard(list_ranked_id_hexes(time)))
    recompute_national_ranks()
