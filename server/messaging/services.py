from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from django.utils.text import Truncator

from accounts.models import Role, User
from accounts.services import lock_active_user
from core.errors import ConflictError, NotFoundError
from core.events import get_user_group, publish_frame
from messaging import policy
from messaging.models import Block, Conversation, Message
from messaging.selectors import (
    CONVERSATION_NOT_FOUND_MESSAGE,
    get_display_name,
    get_known_user,
    get_member_conversations,
    get_visible_conversation,
)
from messaging.serializers import MessageSerializer
from notifications.selectors import get_notification_settings
from recruiting.pipeline import mark_player_contacted

NOTICE_BODY_LENGTH = 140


def start_conversation(starter: User, member_id: UUID) -> tuple[Conversation, bool]:
    """Return the conversation of starter and member_id, and whether this call created it."""
    policy.require_sender_status(starter)
    member = get_known_user(starter, member_id)
    policy.require_can_message(starter, member)

    player, recruiter = (starter, member) if starter.role == Role.PLAYER else (member, starter)
    if not Conversation.objects.filter(player=player, recruiter=recruiter).exists():
        policy.NEW_CONVERSATION_LIMITS[str(starter.role)].enforce(starter.id)
    return Conversation.objects.get_or_create(player=player, recruiter=recruiter)


def find_sent_message(sender: User, conversation_id: UUID, client_id: UUID) -> Message | None:
    message = Message.objects.filter(sender=sender, client_id=client_id).first()
    if message is not None and message.conversation_id != conversation_id:
        raise ConflictError("That message was already sent to someone else.")
    return message


def lock_conversation(member: User, conversation_id: UUID) -> Conversation:
    conversation = (
        get_member_conversations(member)
        .select_related("player", "recruiter__recruiter_profile")
        .select_for_update(of=["self"], no_key=True)
        .filter(id=conversation_id)
        .first()
    )
    if conversation is None:
        raise NotFoundError(CONVERSATION_NOT_FOUND_MESSAGE)
    return conversation


def build_notice(message: Message) -> dict[str, str] | None:
    if not get_notification_settings(message.recipient).message:
        return None
    return {
        "title": get_display_name(message.sender),
        "body": Truncator(message.body).chars(NOTICE_BODY_LENGTH),
        "path": f"/conversations/{message.conversation_id}",
    }


def publish_new_message(message: Message) -> None:
    frame = {"type": "message.new", "message": MessageSerializer(message).data}
    publish_frame(get_user_group(message.recipient_id), {**frame, "notice": build_notice(message)})
    publish_frame(get_user_group(message.sender_id), {**frame, "notice": None})


def publish_to_members(conversation: Conversation, frame: dict[str, Any]) -> None:
    for member_id in conversation.member_ids:
        publish_frame(get_user_group(member_id), frame)


def send_message(sender: User, *, conversation_id: UUID, client_id: UUID, body: str) -> Message:
    """Store and publish a message. A repeated client_id returns the message already stored."""
    if sent_message := find_sent_message(sender, conversation_id, client_id):
        return sent_message
    # Counted before the transaction, so that a slow Redis never holds the write lock.
    policy.MESSAGE_LIMIT.enforce(sender.id)

    with transaction.atomic():
        sender = lock_active_user(sender.id)
        conversation = lock_conversation(sender, conversation_id)
        if sent_message := find_sent_message(sender, conversation_id, client_id):
            return sent_message
        recipient = conversation.get_other_member(sender)
        policy.require_can_message(sender, recipient)

        message = conversation.messages.create(
            sender=sender,
            recipient=recipient,
            client_id=client_id,
            sequence=conversation.last_sequence + 1,
            body=body,
        )
        conversation.last_sequence = message.sequence
        conversation.last_message_at = message.sent_at
        conversation.save(update_fields=["last_sequence", "last_message_at"])
        if sender.role == Role.RECRUITER:
            mark_player_contacted(sender.id, recipient.id)
        publish_new_message(message)
    return message


def mark_messages_read(reader: User, conversation_id: UUID, sequence: int) -> None:
    """Mark the messages that reader received, up to sequence, as read."""
    conversation = get_visible_conversation(reader, conversation_id)
    sequence = min(sequence, conversation.last_sequence)
    read_at = timezone.now()
    messages = conversation.messages.filter(recipient=reader, read_at=None, sequence__lte=sequence)
    if messages.update(read_at=read_at, is_email_pending=False):
        publish_to_members(
            conversation,
            {
                "type": "message.read",
                "conversation_id": conversation.id,
                "reader_id": reader.id,
                "sequence": sequence,
                "read_at": read_at,
            },
        )


def remove_message(message: Message) -> None:
    """Erase the body of message, which both members then see as removed."""
    message.body = ""
    message.is_email_pending = False
    message.save(update_fields=["body", "is_email_pending"])
    publish_to_members(message.conversation, {"type": "conversations.changed"})


@transaction.atomic
def block_user(blocker: User, user_id: UUID) -> Block:
    blocked = get_known_user(blocker, user_id)
    # Waits for a send in progress, so that no message is stored after the block.
    shared = get_member_conversations(blocker).filter(Q(player=blocked) | Q(recruiter=blocked))
    shared.select_for_update(no_key=True).first()
    block, _ = Block.objects.get_or_create(blocker=blocker, blocked=blocked)
    publish_frame(get_user_group(blocker.id), {"type": "conversations.changed"})
    return block


def unblock_user(blocker: User, user_id: UUID) -> None:
    blocker.blocks.filter(blocked_id=user_id).delete()
    publish_frame(get_user_group(blocker.id), {"type": "conversations.changed"})
