import pytest
from django.core.management import CommandError, call_command

from accounts.models import Role, User
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db


def test_creates_an_organizer_with_a_normalized_email():
    call_command("create_organizer", " Staff@Example.com ")

    assert User.objects.get(email="staff@example.com").role == Role.ORGANIZER


def test_second_run_changes_nothing():
    call_command("create_organizer", "staff@example.com")
    call_command("create_organizer", "staff@example.com")

    assert User.objects.count() == 1


def test_refuses_the_email_of_a_player():
    player = PlayerFactory()

    with pytest.raises(CommandError, match="already belongs to a player"):
        call_command("create_organizer", player.user.email)

    assert User.objects.get().role == Role.PLAYER


def test_refuses_an_invalid_email():
    with pytest.raises(CommandError, match="must be an email address, got 'staff'"):
        call_command("create_organizer", "staff")
