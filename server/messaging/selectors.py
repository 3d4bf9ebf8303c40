from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q, QuerySet, Subquery

from accounts.models import DELETED_USER_NAME, Role, User, UserStatus
from core.errors import NotFoundError
from messaging.models import Block, Conversation, Message
from players.selectors import get_visible_players
from schools.models import RecruiterStatus

CONVERSATION_NOT_FOUND_MESSAGE = "This conversation isn't available."
PROFILE_RELATIONS = ["player_profile", "recruiter_profile__school"]
PROFILE_RELATION_BY_SIDE = {
    "player": "player__player_profile",
    "recruiter": "recruiter__recruiter_profile__school",
}


@dataclass(frozen=True)
class ConversationSummary:
    """A conversation as one of its members sees it."""

    id: UUID
    member_ids: list[UUID]
    member: User
    last_message: Message | None
    last_message_at: datetime | None
    unread_count: int


def get_display_name(user: User) -> str:
    if user.status == UserStatus.DELETED:
        return DELETED_USER_NAME
    if user.role == Role.PLAYER:
        return user.player_profile.display_name
    return user.recruiter_profile.display_name or user.recruiter_profile.title


def get_member_conversations(member: User) -> QuerySet[Conversation]:
    """Return the conversations of member, including those that a block hides."""
    side = "player" if member.role == Role.PLAYER else "recruiter"
    return Conversation.objects.filter(**{side: member})


def get_visible_conversations(viewer: User) -> QuerySet[Conversation]:
    other_side = "recruiter" if viewer.role == Role.PLAYER else "player"
    own_blocks = Block.objects.filter(blocker=viewer, blocked=OuterRef(other_side))
    return (
        get_member_conversations(viewer)
        .filter(~Exists(own_blocks))
        .select_related(PROFILE_RELATION_BY_SIDE[other_side])
    )


def get_inbox_conversations(viewer: User) -> QuerySet[Conversation]:
    return get_visible_conversations(viewer).filter(last_message_at__isnull=False)


def get_visible_conversation(viewer: User, conversation_id: UUID) -> Conversation:
    conversation = get_visible_conversations(viewer).filter(id=conversation_id).first()
    if conversation is None:
        raise NotFoundError(CONVERSATION_NOT_FOUND_MESSAGE)
    return conversation


def get_unread_messages(recipient: User) -> QuerySet[Message]:
    own_blocks = Block.objects.filter(blocker=recipient, blocked=OuterRef("sender"))
    return Message.objects.filter(~Exists(own_blocks), recipient=recipient, read_at=None)


def build_conversation_summaries(
    viewer: User, conversations: Sequence[Conversation]
) -> list[ConversationSummary]:
    """Add the newest message and the unread count to conversations, in two queries."""
    conversation_ids = [conversation.id for conversation in conversations]
    last_message = Message.objects.filter(
        conversation=OuterRef("id"), sequence=OuterRef("last_sequence")
    )
    last_message_ids = Conversation.objects.filter(id__in=conversation_ids).values(
        message_id=Subquery(last_message.values("id"))
    )
    last_messages = {
        message.conversation_id: message
        for message in Message.objects.filter(id__in=last_message_ids)
    }
    unread_counts = dict(
        Message.objects.filter(recipient=viewer, read_at=None, conversation__in=conversation_ids)
        .values_list("conversation")
        .annotate(Count("id"))
    )
    return [
        ConversationSummary(
            id=conversation.id,
            member_ids=conversation.member_ids,
            member=conversation.get_other_member(viewer),
            last_message=last_messages.get(conversation.id),
            last_message_at=conversation.last_message_at,
            unread_count=unread_counts.get(conversation.id, 0),
        )
        for conversation in conversations
    ]


def get_known_user(viewer: User, user_id: UUID) -> User:
    """Return a user who shares a conversation with viewer, or whose profile viewer can open."""
    is_known = (
        Exists(get_member_conversations(viewer).filter(Q(player=user_id) | Q(recruiter=user_id)))
        | Exists(get_visible_players(viewer).filter(user_id=user_id))
        | Q(recruiter_profile__status=RecruiterStatus.VERIFIED, status=UserStatus.ACTIVE)
    )
    users = User.objects.filter(is_known, id=user_id).exclude(id=viewer.id)
    user = users.select_related(*PROFILE_RELATIONS).first()
    if user is None:
        raise NotFoundError("This profile isn't available.")
    return user


def get_listed_blocks(blocker: User) -> QuerySet[Block]:
    """Return the blocks of blocker, except those that would name a hidden or deleted user."""
    is_named = (
        Q(blocked__role=Role.RECRUITER)
        | Exists(get_member_conversations(blocker).filter(player=OuterRef("blocked")))
        | Exists(get_visible_players(blocker).filter(user_id=OuterRef("blocked")))
    )
    blocks = blocker.blocks.filter(is_named).exclude(blocked__status=UserStatus.DELETED)
    return blocks.select_related(*(f"blocked__{relation}" for relation in PROFILE_RELATIONS))
