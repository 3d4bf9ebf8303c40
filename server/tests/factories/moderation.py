from moderation.reports import file_report
from tests.factories.messaging import ConversationFactory, create_message


def create_message_report(conversation=None, body="Keep this between us"):
    """Return a report by the conversation's player about a message from its recruiter."""
    conversation = conversation or ConversationFactory()
    message = create_message(conversation, body=body)
    return file_report(
        conversation.player, target_type="message", target_id=message.id, reason="Inappropriate"
    )
