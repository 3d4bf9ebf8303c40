import pytest

from accounts.models import UserStatus
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db

PATH = "/legal/delete-account"


def request_code(client, mailoutbox, email):
    client.post(PATH, {"email": email})
    return mailoutbox[-1].subject[:6]


def get_status(player):
    player.user.refresh_from_db()
    return player.user.status


@pytest.mark.parametrize("status", [UserStatus.ACTIVE, UserStatus.SUSPENDED])
def test_emailed_code_deletes_the_account(client, mailoutbox, status):
    player = PlayerFactory(user__status=status)
    code = request_code(client, mailoutbox, player.user.email)

    client.post(PATH, {"email": player.user.email, "code": code})

    assert get_status(player) == UserStatus.DELETED


def test_wrong_code_deletes_nothing_and_says_why(client, mailoutbox):
    player = PlayerFactory()
    code = request_code(client, mailoutbox, player.user.email)
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"

    response = client.post(PATH, {"email": player.user.email, "code": wrong_code})

    assert "That code isn&#x27;t right" in response.text
    assert get_status(player) == UserStatus.ACTIVE


def test_address_without_a_profile_is_told_so_after_the_code(client, mailoutbox):
    code = request_code(client, mailoutbox, "nobody@example.com")

    response = client.post(PATH, {"email": "nobody@example.com", "code": code})

    assert "There was no profile" in response.text


def test_invalid_email_is_kept_as_text(client):
    response = client.post(PATH, {"email": '"><b>maya'})

    assert response.status_code == 400
    assert 'value="&quot;&gt;&lt;b&gt;maya"' in response.text
