"""A request that was authenticated just before its user was suspended or deleted."""

import uuid

import pytest

from accounts.models import User
from core.errors import RefusalError
from messaging.services import send_message
from moderation.suspension import suspend_user
from players.services import create_player
from privacy.deletion import delete_account
from tests.factories.accounts import OrganizerFactory, UserFactory
from tests.factories.messaging import ConversationFactory
from tests.factories.players import GameEntryFactory
from tests.factories.tournaments import TournamentFactory
from tournaments.services.registrations import register_player

pytestmark = pytest.mark.django_db


@pytest.fixture(params=["suspension", "deletion"])
def deactivate(request):
    """Deactivates a user's row, and returns the user as a request loaded it beforehand."""

    def deactivate_row(user_id):
        stale_user = User.objects.get(id=user_id)
        if request.param == "suspension":
            suspend_user(OrganizerFactory(), user_id, "Cheating")
        else:
            delete_account(user_id)
        return stale_user

    return deactivate_row


def test_onboarding_creates_no_profile(deactivate):
    user = deactivate(UserFactory().id)
    fields = {"display_name": "Maya", "gamer_tag": "mayflick", "grad_year": 2028, "state": "OH"}

    with pytest.raises(RefusalError):
        create_player(user, fields, [])


def test_registration_takes_no_slot(deactivate):
    entry = GameEntryFactory()
    tournament = TournamentFactory(game=entry.game)

    with pytest.raises(RefusalError):
        register_player(deactivate(entry.player_id), tournament.id)


def test_message_is_not_delivered(deactivate):
    conversation = ConversationFactory()
    sender = deactivate(conversation.recruiter_id)

    with pytest.raises(RefusalError):
        send_message(sender, conversation_id=conversation.id, client_id=uuid.uuid4(), body="Hi")
