import pytest
from django.test import Client

from notifications.unsubscribe import build_unsubscribe_url
from tests.client import create_client
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db


def is_subscribed(player):
    return create_client(player).get("/me/notification-settings").json()["message_email"]


def test_opening_the_link_changes_nothing():
    player = PlayerFactory()

    Client().get(build_unsubscribe_url(player.user))

    assert is_subscribed(player)


def test_confirming_unsubscribes_without_a_session_or_csrf_token():
    player = PlayerFactory()

    Client(enforce_csrf_checks=True).post(build_unsubscribe_url(player.user))

    assert not is_subscribed(player)


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_truncated_link_gets_an_explanation(method):
    response = Client().generic(method, build_unsubscribe_url(PlayerFactory().user)[:-3])

    assert response.status_code == 404
    assert "This link doesn't work" in response.text
