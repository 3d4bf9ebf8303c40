from datetime import timedelta

import pytest
from django.utils import timezone

from core.events import get_tournament_group
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.players import GameEntryFactory
from tests.factories.tournaments import TournamentFactory, create_entrants

pytestmark = pytest.mark.django_db


@pytest.fixture
def tournament():
    starts_at = timezone.now() + timedelta(minutes=30)
    tournament = TournamentFactory(capacity=4, reg_closes=starts_at, starts_at=starts_at)
    create_entrants(tournament, 2)
    return tournament


@pytest.fixture
def get_last_counts(tournament, published_frames):
    def get_counts():
        frame = published_frames[get_tournament_group(tournament.id)][-1]
        assert (frame["type"], frame["tournament_id"]) == ("entrants.changed", str(tournament.id))
        return frame["state"], frame["registered_count"], frame["checked_in_count"]

    return get_counts


def register_player(tournament):
    player = GameEntryFactory(game=tournament.game).player
    create_client(player).post(f"/tournaments/{tournament.id}/registration")
    return player


def test_registration_publishes_counts(tournament, get_last_counts):
    register_player(tournament)

    assert get_last_counts() == ("open", 3, 0)


def test_last_registration_publishes_closed_state(tournament, get_last_counts):
    register_player(tournament)
    register_player(tournament)

    assert get_last_counts() == ("closed", 4, 0)


def test_withdrawal_publishes_counts(tournament, get_last_counts):
    create_client(register_player(tournament)).delete(f"/tournaments/{tournament.id}/registration")

    assert get_last_counts() == ("open", 2, 0)


def test_check_in_publishes_counts(tournament, get_last_counts):
    create_client(register_player(tournament)).post(f"/tournaments/{tournament.id}/check-in")

    assert get_last_counts() == ("open", 3, 1)


def test_removal_publishes_counts(tournament, get_last_counts):
    path = f"/tournaments/{tournament.id}/entrants/{register_player(tournament).pk}"

    create_client(OrganizerFactory()).delete(path)

    assert get_last_counts() == ("open", 2, 0)


def test_early_close_publishes_closed_state(tournament, get_last_counts):
    create_client(OrganizerFactory()).post(f"/tournaments/{tournament.id}/close")

    assert get_last_counts() == ("closed", 2, 0)
