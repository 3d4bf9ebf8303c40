"""The changes that the clock makes."""

from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from core.failures import isolate_failure
from tournaments.choices import UPCOMING_STATES, RegistrationStatus
from tournaments.lifecycle import annotate_current_state, lock_tournament
from tournaments.models import CHECK_IN_WINDOW, Tournament
from tournaments.notices import notify_players


def store_current_states() -> None:
    upcoming = annotate_current_state(Tournament.objects.filter(state__in=UPCOMING_STATES))
    for tournament_id in list(
        upcoming.exclude(state=F("current_state")).values_list("id", flat=True)
    ):
        with isolate_failure("lock_tournament", tournament_id), transaction.atomic():
            lock_tournament(tournament_id)


def get_unannounced_check_ins() -> QuerySet[Tournament]:
    return Tournament.objects.filter(
        state__in=UPCOMING_STATES,
        is_check_in_announced=False,
        starts_at__lte=timezone.now() + CHECK_IN_WINDOW,
    )


@transaction.atomic
def announce_check_in(tournament_id: UUID) -> None:
    tournament = lock_tournament(tournament_id)
    # The conditional update keeps two overlapping runs from both announcing.
    if get_unannounced_check_ins().filter(id=tournament_id).update(is_check_in_announced=True):
        waiting = tournament.registrations.filter(status=RegistrationStatus.REGISTERED)
        notify_players(
            tournament,
            waiting.values_list("player_id", flat=True),
            "Check-in is open",
            f"Check in now to keep your spot in {tournament.name}.",
        )


def announce_open_check_ins() -> None:
    for tournament_id in list(get_unannounced_check_ins().values_list("id", flat=True)):
        with isolate_failure("announce_check_in", tournament_id):
            announce_check_in(tournament_id)
