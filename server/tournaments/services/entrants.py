"""Taking players out of tournaments."""

from uuid import UUID

from django.db import transaction

from accounts.models import User, UserStatus
from audit.services import record_organizer_action
from core.errors import ConflictError, NotFoundError
from tournaments.choices import (
    UNFINISHED_STATES,
    UPCOMING_STATES,
    RegistrationStatus,
    TournamentState,
)
from tournaments.events import publish_bracket_changed, publish_entrant_counts
from tournaments.lifecycle import lock_tournament, require_state
from tournaments.models import Registration, Tournament
from tournaments.notices import notify_players
from tournaments.services.points import lock_existing_players
from tournaments.services.progression import advance_bracket, commit_plan, plan_bracket


def get_entrant(tournament: Tournament, player_id: UUID) -> Registration:
    registration = tournament.registrations.exclude_withdrawn().filter(player_id=player_id).first()
    if registration is None:
        raise NotFoundError("That player isn't in this tournament.")
    return registration


@transaction.atomic
def remove_entrant(organizer: User, tournament_id: UUID, player_id: UUID) -> None:
    tournament = lock_tournament(tournament_id)
    require_state(tournament, UPCOMING_STATES)
    registration = get_entrant(tournament, player_id)
    registration.status = RegistrationStatus.WITHDRAWN
    registration.is_disqualified = True
    registration.save()
    publish_entrant_counts(tournament)
    notify_players(
        tournament, [player_id], f"You're out of {tournament.name}", "An organizer removed you."
    )
    record_organizer_action(
        organizer,
        "tournament.remove_entrant",
        tournament.id,
        f"Removed a player from {tournament.name}",
        subject_user_id=player_id,
    )


@transaction.atomic
def disqualify_entrant(
    organizer: User, tournament_id: UUID, player_id: UUID, reason: str = ""
) -> None:
    tournament = lock_tournament(tournament_id)
    require_state(tournament, [TournamentState.LIVE])
    registration = get_entrant(tournament, player_id)
    if registration.is_disqualified:
        return
    registration.is_disqualified = True
    registration.save()
    notify_players(tournament, [player_id], f"You're disqualified from {tournament.name}", reason)
    advance_bracket(tournament)
    record_organizer_action(
        organizer,
        "tournament.disqualify",
        tournament.id,
        f"Disqualified a player from {tournament.name}",
        note=reason,
        subject_user_id=player_id,
    )


@transaction.atomic
def reinstate_entrant(organizer: User, tournament_id: UUID, player_id: UUID) -> None:
    """Lift a disqualification. A forfeit that it caused stands until it is corrected."""
    tournament = lock_tournament(tournament_id)
    require_state(tournament, [TournamentState.LIVE, TournamentState.COMPLETE])
    registration = get_entrant(tournament, player_id)
    if not registration.is_disqualified:
        return
    if registration.player.status != UserStatus.ACTIVE:
        raise ConflictError("That player's account isn't active.", code="player_inactive")
    registration.is_disqualified = False
    registration.save()
    record_organizer_action(
        organizer,
        "tournament.reinstate",
        tournament.id,
        f"Lifted a disqualification in {tournament.name}",
        subject_user_id=player_id,
    )


@transaction.atomic
def remove_player_from_tournaments(player_id: UUID) -> None:
    """Withdraw a suspended or deleted player from upcoming tournaments, and forfeit live ones.

    Call this before writing the player's User or PlayerProfile row: tournaments lock first.
    """
    registrations = Registration.objects.exclude_withdrawn().filter(player_id=player_id)
    unfinished = registrations.filter(tournament__state__in=UNFINISHED_STATES)
    tournament_ids = sorted(unfinished.values_list("tournament_id", flat=True))
    plans = []
    for tournament in [lock_tournament(tournament_id) for tournament_id in tournament_ids]:
        registration = registrations.filter(tournament=tournament)
        if tournament.state in UPCOMING_STATES:
            registration.update(status=RegistrationStatus.WITHDRAWN)
            publish_entrant_counts(tournament)
        elif tournament.state == TournamentState.LIVE:
            registration.update(is_disqualified=True)
            plans.append(plan_bracket(tournament))

    # All at once, in id order. Locking bracket by bracket could deadlock with another tournament.
    lock_existing_players({player_id}.union(*(plan.affected_player_ids for plan in plans)))
    for plan in plans:
        commit_plan(plan)
        publish_bracket_changed(plan.tournament.id)
