"""A player's own registration, and a school's scouting mark."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_active_user
from core.errors import ConflictError
from players.models import GameEntry
from tournaments.choices import (
    CHECK_IN_STATES,
    UNFINISHED_STATES,
    RegistrationStatus,
    TournamentState,
)
from tournaments.events import publish_entrant_counts
from tournaments.lifecycle import close_if_full, lock_published_tournament, require_state
from tournaments.models import CHECK_IN_WINDOW, Registration, Tournament


def require_open_slot(tournament: Tournament) -> None:
    is_closed = tournament.state == TournamentState.CLOSED
    if is_closed and tournament.registrations.exclude_withdrawn().count() >= tournament.capacity:
        raise ConflictError("Every spot is taken.", code="tournament_full")
    require_state(tournament, [TournamentState.OPEN])


@transaction.atomic
def register_player(player: User, tournament_id: UUID) -> None:
    lock_active_user(player.id)
    tournament = lock_published_tournament(tournament_id)
    registration = tournament.registrations.filter(player=player).first()
    if registration and registration.is_disqualified:
        raise ConflictError("An organizer removed you from this tournament.", code="removed")
    is_repeat = registration and registration.status != RegistrationStatus.WITHDRAWN
    if is_repeat and tournament.state in CHECK_IN_STATES:
        return
    require_open_slot(tournament)
    if not GameEntry.objects.filter(player_id=player.id, game_id=tournament.game_id).exists():
        raise ConflictError(
            f"Add {tournament.game.name} to your profile to register.", code="game_entry_required"
        )

    registration = registration or Registration(tournament=tournament, player=player)
    registration.status = RegistrationStatus.REGISTERED
    registration.registered_at = timezone.now()
    registration.save()
    close_if_full(tournament)
    publish_entrant_counts(tournament)


@transaction.atomic
def withdraw_player(player: User, tournament_id: UUID) -> None:
    tournament = lock_published_tournament(tournament_id)
    require_state(tournament, [TournamentState.OPEN])
    tournament.registrations.filter(player=player).update(status=RegistrationStatus.WITHDRAWN)
    publish_entrant_counts(tournament)


@transaction.atomic
def check_in_player(player: User, tournament_id: UUID) -> None:
    tournament = lock_published_tournament(tournament_id)
    require_state(tournament, CHECK_IN_STATES)
    if timezone.now() < tournament.check_in_opens:
        raise ConflictError(
            f"Check-in opens {CHECK_IN_WINDOW.seconds // 60} minutes before the start.",
            code="check_in_not_open",
        )
    registrations = tournament.registrations.exclude_withdrawn().filter(player=player)
    if not registrations.update(status=RegistrationStatus.CHECKED_IN):
        raise ConflictError("You aren't registered for this tournament.", code="not_registered")
    publish_entrant_counts(tournament)


@transaction.atomic
def set_scouting(recruiter: User, tournament_id: UUID, *, is_scouting: bool) -> None:
    tournament = lock_published_tournament(tournament_id)
    require_state(tournament, UNFINISHED_STATES)
    school_id = recruiter.recruiter_profile.school_id
    if is_scouting:
        tournament.scouting_schools.get_or_create(school_id=school_id)
    else:
        tournament.scouting_schools.filter(school_id=school_id).delete()
