"""The only writer of varsity_score. STARTING_SCORE plus a player's deltas equals the score."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from players.entry_copies import update_entry_copies
from players.models import PlayerProfile, ScoreEvent, ScoreReason

POINTS_BY_REASON = {
    ScoreReason.PROFILE_COMPLETE: 50,
    ScoreReason.MATCH_WIN: 20,
    ScoreReason.MATCH_LOSS: -5,
    ScoreReason.TOURNAMENT_WIN: 100,
    ScoreReason.RUNNER_UP: 50,
    ScoreReason.SEMIFINAL: 25,
}


def lock_player(player_id: UUID) -> PlayerProfile:
    return PlayerProfile.objects.select_for_update(no_key=True).get(user_id=player_id)


@transaction.atomic
def append_event(event: ScoreEvent) -> None:
    """Apply event to its player's score and store it, with delta reduced to respect the floor."""
    player = lock_player(event.player_id)
    event.delta = max(event.delta, -player.varsity_score)
    event.save(force_insert=True)
    if event.delta != 0:
        player.varsity_score += event.delta
        player.score_reached_at = event.created_at
        player.changed_at = timezone.now()
        player.save(update_fields=["varsity_score", "score_reached_at", "changed_at"])
        update_entry_copies(player)


def award_points(
    player_id: UUID,
    reason: ScoreReason,
    *,
    description: str = "",
    source_match: UUID | None = None,
    source_tournament: UUID | None = None,
) -> None:
    append_event(
        ScoreEvent(
            player_id=player_id,
            delta=POINTS_BY_REASON[reason],
            reason=reason,
            description=description,
            source_match=source_match,
            source_tournament=source_tournament,
        )
    )


@transaction.atomic
def reverse_events(events: QuerySet[ScoreEvent]) -> None:
    """Append a correction for each of events that is not a correction and has none yet."""
    standing_events = events.filter(reversed_event=None, reversal=None)
    for event in standing_events.order_by("-created_at"):
        append_event(
            ScoreEvent(
                player_id=event.player_id,
                delta=-event.delta,
                reason=ScoreReason.CORRECTION,
                description=event.description,
                source_match=event.source_match,
                source_tournament=event.source_tournament,
                reversed_event=event,
            )
        )


@transaction.atomic
def grant_profile_bonus_if_earned(player_id: UUID) -> None:
    """Call after a change to the player's gpa, game entries or ready_clip_count."""
    player = lock_player(player_id)
    is_complete = (
        player.gpa is not None and player.ready_clip_count > 0 and player.game_entries.exists()
    )
    if is_complete and not player.score_events.filter(reason=ScoreReason.PROFILE_COMPLETE).exists():
        award_points(player_id, ScoreReason.PROFILE_COMPLETE)
