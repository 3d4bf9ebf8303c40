"""A player's own score, rank, recent history and progress toward the profile bonus."""

from typing import Any

from django.db.models import Sum
from django.utils import timezone

from players.ledger import POINTS_BY_REASON
from players.models import STARTING_SCORE, PlayerProfile, ScoreReason
from players.ranks import get_current_rank_entry
from scores.rank_history import HISTORY_WINDOW, get_baseline_rank


def list_score_points(player: PlayerProfile) -> list[dict[str, Any]]:
    """Return the score at the start of the last 30 days, then after each event since."""
    start_time = max(timezone.now() - HISTORY_WINDOW, player.user.created_at)
    earlier_events = player.score_events.filter(created_at__lt=start_time)
    score = STARTING_SCORE + earlier_events.aggregate(total=Sum("delta", default=0))["total"]
    points = [{"at": start_time, "score": score}]
    recent_events = player.score_events.filter(created_at__gte=start_time).order_by("created_at")
    for created_at, delta in recent_events.values_list("created_at", "delta"):
        score += delta
        points.append({"at": created_at, "score": score})
    return points


def get_ranking(player: PlayerProfile) -> dict[str, Any] | None:
    entry = get_current_rank_entry(player.pk)
    if entry is None:
        return None
    baseline_rank = get_baseline_rank(player.pk) or entry.national_rank
    return {
        "national_rank": entry.national_rank,
        "varsity_score": entry.varsity_score,
        "rank_change": baseline_rank - entry.national_rank,
    }


def get_score_summary(player: PlayerProfile) -> dict[str, Any]:
    return {
        "varsity_score": player.varsity_score,
        "completed_match_count": player.completed_match_count,
        "ranking": get_ranking(player),
        "history": list_score_points(player),
        "bonus": {
            "is_granted": player.score_events.filter(reason=ScoreReason.PROFILE_COMPLETE).exists(),
            "has_gpa": player.gpa is not None,
            "has_game_entry": player.game_entries.exists(),
            "has_ready_clip": player.ready_clip_count > 0,
        },
        "starting_score": STARTING_SCORE,
        "points_by_reason": {reason.value: points for reason, points in POINTS_BY_REASON.items()},
    }
