"""The Organizer's match queue and the counts of what needs attention."""

from typing import Any
from uuid import UUID

from django.db.models import Count, Q, QuerySet

from accounts.models import User
from core.pagination import Page
from tournaments.choices import (
    BRACKET_STATES,
    PLAYABLE_MATCH_STATES,
    MatchOutcome,
    MatchQueue,
    MatchState,
    ScoreReportStatus,
    TournamentState,
)
from tournaments.models import Match, Tournament
from tournaments.selectors.entrants import build_gamer_tag_condition
from tournaments.selectors.matches import get_match_page, select_detail_rows

CONDITION_BY_QUEUE: dict[str, Q] = {
    MatchQueue.DISPUTED: Q(state=MatchState.DISPUTED),
    MatchQueue.CONFLICTING: Q(
        state__in=PLAYABLE_MATCH_STATES, report_status=ScoreReportStatus.CONFLICTING
    ),
    MatchQueue.AGREED: Q(state__in=PLAYABLE_MATCH_STATES, report_status=ScoreReportStatus.AGREED),
    MatchQueue.READY: Q(state=MatchState.READY),
    MatchQueue.LIVE: Q(state=MatchState.LIVE),
    MatchQueue.DONE: Q(state=MatchState.DONE) & ~Q(outcome=MatchOutcome.BYE),
}


def get_queued_matches(tournament_id: UUID | None) -> QuerySet[Match]:
    """Return one tournament's matches, or else those of live tournaments and all disputed ones."""
    tournaments = Tournament.objects.filter(state__in=BRACKET_STATES)
    if tournament_id:
        return Match.objects.filter(tournament__in=tournaments.filter(id=tournament_id))
    is_disputed = Q(state=MatchState.DISPUTED)
    live_tournaments = Tournament.objects.filter(state=TournamentState.LIVE)
    disputed_tournaments = tournaments.filter(
        id__in=Match.objects.filter(is_disputed).values("tournament_id")
    )
    # Naming the few tournaments keeps SQLite from scanning the matches of every past one.
    tournament_ids = live_tournaments.values("id").union(disputed_tournaments.values("id"))
    return Match.objects.filter(
        Q(tournament__in=live_tournaments) | is_disputed, tournament_id__in=tournament_ids
    )


def get_queue_page(organizer: User, query: dict[str, Any]) -> Page:
    """List one queue, or without one, every match. The done queue starts with the latest result."""
    matches = get_queued_matches(query.get("tournament_id"))
    if "queue" in query:
        matches = matches.filter(CONDITION_BY_QUEUE[query["queue"]])
    if "q" in query:
        text = query["q"]
        matches = matches.filter(
            build_gamer_tag_condition("player_a", text)
            | build_gamer_tag_condition("player_b", text)
        )
    is_done_queue = query.get("queue") == MatchQueue.DONE
    ordering = ["-completed_at", "id"] if is_done_queue else ["tournament_id", "round", "slot"]
    return get_match_page(organizer, select_detail_rows(matches), ordering, query)


def count_queued_matches(tournament_id: UUID | None = None) -> dict[str, int]:
    """Return the length of each MatchQueue."""
    return get_queued_matches(tournament_id).aggregate(
        **{
            str(queue): Count("id", filter=condition)
            for queue, condition in CONDITION_BY_QUEUE.items()
        }
    )
