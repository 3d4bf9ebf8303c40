"""An Organizer's changes to a tournament as a whole."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from audit.services import record_organizer_action
from core.errors import InvalidFieldError
from tournaments.choices import UNFINISHED_STATES, TournamentState
from tournaments.events import publish_bracket_changed, publish_entrant_counts
from tournaments.lifecycle import (
    STATE_DESCRIPTIONS,
    change_state,
    close_if_full,
    lock_tournament,
    require_state,
)
from tournaments.models import Tournament
from tournaments.notices import notify_entrants

LOCKED_FIELDS_BY_STATE: dict[str, list[str]] = {
    TournamentState.DRAFT: [],
    TournamentState.OPEN: ["reg_opens"],
    TournamentState.CLOSED: ["reg_opens"],
    TournamentState.LIVE: ["game_id", "capacity", "reg_opens", "reg_closes", "starts_at"],
}


def validate_schedule(tournament: Tournament) -> None:
    if tournament.reg_closes <= tournament.reg_opens:
        raise InvalidFieldError("reg_closes", "Registration must close after it opens.")
    if tournament.starts_at < tournament.reg_closes:
        raise InvalidFieldError("starts_at", "The start can't be before registration closes.")


def validate_changes(tournament: Tournament, changes: dict[str, Any], entrant_count: int) -> None:
    is_live = tournament.state == TournamentState.LIVE
    cause = STATE_DESCRIPTIONS[tournament.state] if is_live else "Registration has already opened."
    for field_name in LOCKED_FIELDS_BY_STATE[tournament.state]:
        if field_name in changes:
            raise InvalidFieldError(field_name, f"{cause} This can't be changed now.")
    if "game_id" in changes and entrant_count > 0:
        raise InvalidFieldError("game_id", "The game can't change once players have registered.")
    if changes.get("capacity", entrant_count) < entrant_count:
        raise InvalidFieldError("capacity", f"{entrant_count} players have already registered.")


def reopen_registration(tournament: Tournament, entrant_count: int) -> None:
    if entrant_count >= tournament.capacity:
        raise InvalidFieldError("capacity", "Every spot is taken. Add more to reopen registration.")
    change_state(tournament, TournamentState.OPEN)


@transaction.atomic
def create_tournament(organizer: User, **fields: Any) -> Tournament:
    tournament = Tournament(**fields)
    validate_schedule(tournament)
    tournament.save(force_insert=True)
    record_organizer_action(
        organizer, "tournament.create", tournament.id, f"Created {tournament.name}"
    )
    return lock_tournament(tournament.id)


@transaction.atomic
def update_tournament(organizer: User, tournament_id: UUID, **fields: Any) -> None:
    """Apply the fields that differ. A new reg_closes in the future reopens a closed tournament."""
    tournament = lock_tournament(tournament_id)
    require_state(tournament, UNFINISHED_STATES)
    changes = {name: value for name, value in fields.items() if getattr(tournament, name) != value}
    if not changes:
        return
    entrant_count = tournament.registrations.exclude_withdrawn().count()
    validate_changes(tournament, changes, entrant_count)
    for name, value in changes.items():
        setattr(tournament, name, value)
    if changes.keys() & {"reg_opens", "reg_closes", "starts_at"}:
        validate_schedule(tournament)

    if "starts_at" in changes:
        tournament.is_check_in_announced = False
        notify_entrants(
            tournament, "Start time changed", f"{tournament.name} has a new start time."
        )
    tournament.save()
    is_extended = "reg_closes" in changes and tournament.reg_closes > timezone.now()
    if is_extended and tournament.state == TournamentState.CLOSED:
        reopen_registration(tournament, entrant_count)
    close_if_full(tournament)
    publish_bracket_changed(tournament.id)
    record_organizer_action(
        organizer, "tournament.update", tournament.id, f"Edited {tournament.name}"
    )


@transaction.atomic
def close_registration(organizer: User, tournament_id: UUID) -> None:
    tournament = lock_tournament(tournament_id)
    if tournament.state == TournamentState.CLOSED:
        return
    change_state(tournament, TournamentState.CLOSED)
    publish_entrant_counts(tournament)
    record_organizer_action(
        organizer, "tournament.close", tournament.id, f"Closed registration for {tournament.name}"
    )


@transaction.atomic
def cancel_tournament(organizer: User, tournament_id: UUID, reason: str = "") -> None:
    tournament = lock_tournament(tournament_id)
    tournament.is_discarded_draft = tournament.state == TournamentState.DRAFT
    change_state(tournament, TournamentState.CANCELLED)
    tournament.cancellation_reason = reason
    tournament.save(update_fields=["cancellation_reason", "is_discarded_draft"])
    notify_entrants(tournament, f"{tournament.name} was cancelled", reason)
    publish_bracket_changed(tournament.id)
    record_organizer_action(
        organizer, "tournament.cancel", tournament.id, f"Cancelled {tournament.name}", note=reason
    )
