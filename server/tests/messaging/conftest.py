import uuid

import pytest

from accounts.models import User
from messaging.services import send_message
from tests.factories.messaging import ConversationFactory


@pytest.fixture
def conversation(db):
    return ConversationFactory()


@pytest.fixture
def send(conversation, django_capture_on_commit_callbacks):
    """Sends a message in conversation as a freshly loaded sender, as the socket does."""

    def send_as(sender, body="Hello", **options):
        options = {"conversation_id": conversation.id, "client_id": uuid.uuid4(), **options}
        with django_capture_on_commit_callbacks(execute=True):
            return send_message(User.objects.get(id=sender.id), body=body, **options)

    return send_as
