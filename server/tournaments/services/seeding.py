from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from audit.services import record_organizer_action
from core.errors import ConflictError
from core.failures import isolate_failure
from notifications.services import send_notifications
from tournaments.bracket.structure import (
    MIN_PLAYER_COUNT,
    BracketMatch,
    build_bracket,
    get_round_count,
)
from tournaments.bracket.transitions import settle_bracket
from tournaments.choices import RegistrationStatus, TournamentState
from tournaments.events import publish_bracket_changed
from tournaments.lifecycle import change_state, lock_tournament, require_state
from tournaments.models import Match, Registration, Tournament
from tournaments.notices import build_change_drafts, notify_players
from tournaments.selectors.entrants import get_entrants_in_seed_order
from tournaments.services.progression import convert_to_bracket_match, set_match_times


def store_seeds(registrations: list[Registration]) -> None:
    for seed, registration in enumerate(registrations, start=1):
        registration.seed = seed
    # An upsert, because bulk_update builds a CASE expression with one branch for each row.
    Registration.objects.bulk_create(
        registrations, update_conflicts=True, update_fields=["seed"], unique_fields=["id"]
    )


def withdraw_unseeded_entrants(tournament: Tournament) -> None:
    unseeded = tournament.registrations.exclude_withdrawn().filter(seed=None)
    notify_players(
        tournament,
        unseeded.values_list("player_id", flat=True),
        f"{tournament.name} started without you",
        "Only players who checked in were placed in the bracket.",
    )
    unseeded.update(status=RegistrationStatus.WITHDRAWN)


def create_matches(tournament: Tournament, player_ids: list[UUID]) -> None:
    now = timezone.now()
    matches = []
    for bracket_match in settle_bracket(build_bracket(player_ids)):
        match = Match(tournament=tournament, **vars(bracket_match))
        empty_match = BracketMatch(match.round, match.slot)
        set_match_times(match, empty_match, bracket_match, now)
        matches.append(match)
    Match.objects.bulk_create(matches)


@transaction.atomic
def seed_bracket(organizer: User, tournament_id: UUID, *, checked_in_only: bool = False) -> None:
    tournament = lock_tournament(tournament_id)
    require_state(tournament, [TournamentState.CLOSED])
    registrations = list(get_entrants_in_seed_order(tournament.id, checked_in_only=checked_in_only))
    if len(registrations) < MIN_PLAYER_COUNT:
        raise ConflictError(
            f"A bracket needs at least {MIN_PLAYER_COUNT} players.", code="too_few_players"
        )

    tournament.round_count = get_round_count(len(registrations))
    tournament.is_seeding_notice_pending = True
    tournament.save(update_fields=["round_count", "is_seeding_notice_pending"])
    change_state(tournament, TournamentState.LIVE)
    publish_bracket_changed(tournament.id)
    store_seeds(registrations)
    withdraw_unseeded_entrants(tournament)
    create_matches(tournament, [registration.player_id for registration in registrations])
    record_organizer_action(
        organizer,
        "tournament.seed",
        tournament.id,
        f"Seeded {len(registrations)} players in {tournament.name}",
    )


@transaction.atomic
def announce_seeding(tournament_id: UUID) -> None:
    """Tell each player of their first match or bye, once. It would double seed_bracket's time."""
    tournament = lock_tournament(tournament_id)
    if not tournament.is_seeding_notice_pending:
        return
    tournament.is_seeding_notice_pending = False
    tournament.save(update_fields=["is_seeding_notice_pending"])
    if tournament.state != TournamentState.LIVE:
        return

    drafts = []
    # A match with a later version has changed since seeding, and its players have a newer notice.
    for match in tournament.matches.filter(version=1).order_by("round", "slot"):
        empty_match = BracketMatch(match.round, match.slot)
        drafts += build_change_drafts(match, empty_match, convert_to_bracket_match(match))
    send_notifications(drafts)


def announce_pending_seedings() -> None:
    pending_tournaments = Tournament.objects.filter(is_seeding_notice_pending=True)
    for tournament_id in list(pending_tournaments.values_list("id", flat=True)):
        with isolate_failure("announce_seeding", tournament_id):
            announce_seeding(tournament_id)
