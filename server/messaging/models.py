from uuid import UUID

from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from core.models import UuidModel

MAX_BODY_LENGTH = 2000


class Conversation(UuidModel):
    """Joins one player and one recruiter. It is in neither inbox until it has a message."""

    player = models.ForeignKey(
        User, models.CASCADE, related_name="player_conversations", db_index=False
    )
    recruiter = models.ForeignKey(
        User, models.CASCADE, related_name="recruiter_conversations", db_index=False
    )
    # Copies from the newest message, so that the inbox sorts without reading messages.
    last_sequence = models.PositiveIntegerField(default=0)
    last_message_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["player", "recruiter"], name="one_conversation_per_pair"
            ),
        ]
        indexes = [
            models.Index(fields=["player", "-last_message_at", "id"], name="player_inbox"),
            models.Index(fields=["recruiter", "-last_message_at", "id"], name="recruiter_inbox"),
        ]

    @property
    def member_ids(self) -> list[UUID]:
        return [self.player_id, self.recruiter_id]

    def get_other_member(self, user: User) -> User:
        return self.recruiter if user.id == self.player_id else self.player


class Message(UuidModel):
    conversation = models.ForeignKey(
        Conversation, models.CASCADE, related_name="messages", db_index=False
    )
    sender = models.ForeignKey(User, models.CASCADE, related_name="sent_messages", db_index=False)
    recipient = models.ForeignKey(User, models.CASCADE, related_name="received_messages")
    # Chosen by the app, which sends the same value again until it receives the ack.
    client_id = models.UUIDField()
    # 1, 2, 3, ... within the conversation. Unlike sent_at, it does not depend on a clock.
    sequence = models.PositiveIntegerField()
    # Empty once an Organizer has removed the message.
    body = models.CharField(max_length=MAX_BODY_LENGTH, blank=True)
    sent_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)
    # True until the message is read or messaging.tasks has considered it for an email.
    is_email_pending = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["sender", "client_id"], name="one_message_per_client_id"
            ),
            models.UniqueConstraint(
                fields=["conversation", "sequence"], name="one_message_per_sequence"
            ),
        ]
        indexes = [
            models.Index(
                fields=["recipient", "conversation"],
                condition=Q(read_at=None),
                name="unread_messages",
            ),
            models.Index(
                fields=["sent_at"], condition=Q(is_email_pending=True), name="pending_emails"
            ),
        ]


class Block(UuidModel):
    blocker = models.ForeignKey(User, models.CASCADE, related_name="blocks", db_index=False)
    blocked = models.ForeignKey(User, models.CASCADE, related_name="received_blocks")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="one_block_per_pair"),
        ]
