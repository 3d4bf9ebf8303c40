import uuid

import factory

from messaging.models import Conversation, Message
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory


class ConversationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Conversation

    player = factory.LazyFunction(lambda: PlayerFactory().user)
    recruiter = factory.LazyFunction(lambda: RecruiterFactory().user)


def create_message(conversation, sender=None, **fields):
    """Append a message to conversation. sender is a User and defaults to the recruiter."""
    sender = sender or conversation.recruiter
    conversation.refresh_from_db(fields=["last_sequence"])
    message = Message.objects.create(
        conversation=conversation,
        sender=sender,
        recipient=conversation.get_other_member(sender),
        sequence=conversation.last_sequence + 1,
        **{"client_id": uuid.uuid4(), "body": "Hello", **fields},
    )
    conversation.last_sequence = message.sequence
    conversation.last_message_at = message.sent_at
    conversation.save()
    return message
