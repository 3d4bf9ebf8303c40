from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import Role, User, UserStatus
from messaging.models import MAX_BODY_LENGTH, Message
from messaging.policy import get_send_refusal
from messaging.selectors import ConversationSummary, get_display_name
from schools.permissions import is_verified_recruiter


class MessageSerializer(serializers.ModelSerializer[Message]):
    conversation_id = serializers.UUIDField(read_only=True)
    sender_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = Message
        fields = [
            "id",
            "conversation_id",
            "sender_id",
            "client_id",
            "sequence",
            "body",
            "sent_at",
            "read_at",
        ]
        read_only_fields = fields


class MemberRecruiterSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    school_id = serializers.UUIDField()
    school_name = serializers.CharField(source="school.name")


class MemberSerializer(serializers.Serializer[User]):
    """The other person in a conversation. Of a player it shows only the name."""

    id = serializers.UUIDField()
    role = serializers.ChoiceField([Role.PLAYER.value, Role.RECRUITER.value])
    display_name = serializers.SerializerMethodField()
    is_deleted = serializers.SerializerMethodField()
    recruiter = serializers.SerializerMethodField(help_text="Null unless verified.")

    def get_display_name(self, user: User) -> str:
        return get_display_name(user)

    def get_is_deleted(self, user: User) -> bool:
        return user.status == UserStatus.DELETED

    @extend_schema_field(MemberRecruiterSerializer(allow_null=True))
    def get_recruiter(self, user: User) -> dict[str, Any] | None:
        if user.status != UserStatus.ACTIVE or not is_verified_recruiter(user):
            return None
        profile = user.recruiter_profile
        return {
            "title": profile.title,
            "school_id": str(profile.school_id),
            "school_name": profile.school.name,
        }


class ConversationSerializer(serializers.Serializer[ConversationSummary]):
    id = serializers.UUIDField()
    member_ids = serializers.ListField(child=serializers.UUIDField())
    member = MemberSerializer()
    last_message = MessageSerializer(allow_null=True)
    last_message_at = serializers.DateTimeField(allow_null=True)
    unread_count = serializers.IntegerField()


class ConversationDetailSerializer(ConversationSerializer):
    send_refusal = serializers.SerializerMethodField(
        help_text="Why the viewer cannot send a message at present, or null."
    )

    def get_send_refusal(self, summary: ConversationSummary) -> str | None:
        return get_send_refusal(self.context["viewer"], summary.member)


class StartConversationSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()


class SendMessageSerializer(serializers.Serializer[Any]):
    client_id = serializers.UUIDField()
    conversation_id = serializers.UUIDField()
    body = serializers.CharField(
        max_length=MAX_BODY_LENGTH,
        error_messages={
            "blank": "Write a message first.",
            "max_length": f"A message holds at most {MAX_BODY_LENGTH:,} characters.",
        },
    )


class MarkMessagesReadSerializer(serializers.Serializer[Any]):
    sequence = serializers.IntegerField(
        min_value=1, help_text="The sequence of the newest message that the user has seen."
    )


class UnreadMessagesSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField()


class BlockSerializer(serializers.Serializer[Any]):
    user = MemberSerializer(source="blocked")
    created_at = serializers.DateTimeField()


class BlockUserSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField()
