import pytest

from notifications.models import Device
from tests.client import create_client
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db

DEVICE = {"token": "push-token", "platform": "android"}


def test_token_moves_to_the_next_user_of_the_phone():
    next_player = PlayerFactory()
    create_client(PlayerFactory()).post("/devices", DEVICE)

    create_client(next_player).post("/devices", DEVICE)

    assert Device.objects.get().session.user_id == next_player.pk


def test_new_token_replaces_the_sessions_previous_token():
    client = create_client(PlayerFactory())
    client.post("/devices", DEVICE)

    client.post("/devices", {**DEVICE, "token": "rotated-token"})

    assert Device.objects.get().token == "rotated-token"


def test_sign_out_deletes_the_token():
    client = create_client(PlayerFactory())
    client.post("/devices", DEVICE)

    client.post("/auth/sign-out")

    assert not Device.objects.exists()
