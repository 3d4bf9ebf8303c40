"""The tournament state machine.

    draft -> open <-> closed -> live <-> complete, and any state before complete -> cancelled

The clock opens and closes registration. The stored state can lag behind it, so reads use
`annotate_current_state` and writes start with `lock_tournament`.
"""

from collections.abc import Collection
from uuid import UUID

from django.db.models import Case, F, QuerySet, Value, When
from django.utils import timezone

from core.errors import ConflictError, NotFoundError
from tournaments.choices import TournamentState
from tournaments.models import Tournament

NOT_FOUND_MESSAGE = "This tournament isn't available."

TRANSITIONS: dict[str, set[TournamentState]] = {
    TournamentState.DRAFT: {TournamentState.CANCELLED},
    TournamentState.OPEN: {TournamentState.CLOSED, TournamentState.CANCELLED},
    TournamentState.CLOSED: {TournamentState.OPEN, TournamentState.LIVE, TournamentState.CANCELLED},
    TournamentState.LIVE: {TournamentState.COMPLETE, TournamentState.CANCELLED},
    TournamentState.COMPLETE: {TournamentState.LIVE},
    TournamentState.CANCELLED: set(),
}
STATE_DESCRIPTIONS: dict[str, str] = {
    TournamentState.DRAFT: "Registration hasn't opened yet.",
    TournamentState.OPEN: "Registration is still open.",
    TournamentState.CLOSED: "Registration has closed.",
    TournamentState.LIVE: "This tournament has already started.",
    TournamentState.COMPLETE: "This tournament has finished.",
    TournamentState.CANCELLED: "This tournament was cancelled.",
}


def annotate_current_state(tournaments: QuerySet[Tournament]) -> QuerySet[Tournament]:
    now = timezone.now()
    draft, open_, closed = TournamentState.DRAFT, TournamentState.OPEN, TournamentState.CLOSED
    return tournaments.annotate(
        current_state=Case(
            When(state__in=[draft, open_], reg_closes__lte=now, then=Value(closed.value)),
            When(state=draft, reg_opens__lte=now, then=Value(open_.value)),
            default=F("state"),
        )
    )


def lock_tournament(tournament_id: UUID) -> Tournament:
    """Lock the tournament's row, which serializes all changes to it, and store its current state.

    Take this lock before any player's.
    """
    tournaments = annotate_current_state(Tournament.objects.select_for_update(no_key=True))
    tournament = tournaments.filter(id=tournament_id).first()
    if tournament is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    current_state = vars(tournament)["current_state"]
    if tournament.state != current_state:
        tournament.state = current_state
        tournament.save(update_fields=["state"])
    return tournament


def lock_published_tournament(tournament_id: UUID) -> Tournament:
    """Like lock_tournament, for a user from whom drafts are hidden."""
    tournament = lock_tournament(tournament_id)
    if tournament.state == TournamentState.DRAFT or tournament.is_discarded_draft:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return tournament


def require_state(tournament: Tournament, allowed_states: Collection[str]) -> None:
    if tournament.state not in allowed_states:
        message = STATE_DESCRIPTIONS[tournament.state]
        raise ConflictError(message, code=f"tournament_{tournament.state}")


def change_state(tournament: Tournament, new_state: TournamentState) -> None:
    require_state(tournament, [state for state in TRANSITIONS if new_state in TRANSITIONS[state]])
    tournament.state = new_state
    if new_state == TournamentState.CLOSED:
        tournament.reg_closes = min(tournament.reg_closes, timezone.now())
    tournament.save(update_fields=["state", "reg_closes"])


def close_if_full(tournament: Tournament) -> None:
    is_open = tournament.state == TournamentState.OPEN
    if is_open and tournament.registrations.exclude_withdrawn().count() >= tournament.capacity:
        change_state(tournament, TournamentState.CLOSED)
