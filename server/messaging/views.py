from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from core.pagination import Page, PageQuerySerializer, build_page_serializer, paginate
from core.validation import validate_data, validate_query
from messaging import selectors, services
from messaging.models import Conversation
from messaging.policy import HasInbox
from messaging.serializers import (
    BlockSerializer,
    BlockUserSerializer,
    ConversationDetailSerializer,
    ConversationSerializer,
    MarkMessagesReadSerializer,
    MessageSerializer,
    StartConversationSerializer,
    UnreadMessagesSerializer,
)


class MessagingView(SignedInView):
    permission = HasInbox

    def serialize_conversation(self, conversation: Conversation) -> Any:
        [summary] = selectors.build_conversation_summaries(self.viewer, [conversation])
        return ConversationDetailSerializer(summary, context={"viewer": self.viewer}).data


class ConversationListView(MessagingView):
    @extend_schema(
        operation_id="conversations_list",
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(ConversationSerializer),
    )
    def get(self, request: Request) -> Response:
        """List the inbox, newest message first."""
        query = validate_query(PageQuerySerializer, request)
        conversations = selectors.get_inbox_conversations(self.viewer)
        page = paginate(conversations, ["-last_message_at", "id"], query)
        summaries = selectors.build_conversation_summaries(self.viewer, page.rows)
        return Response(Page(summaries, page.next_cursor).serialize(ConversationSerializer))

    @extend_schema(
        request=StartConversationSerializer,
        responses={200: ConversationDetailSerializer, 201: ConversationDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        """Start a conversation with member_id, or return the one that exists."""
        data = validate_data(StartConversationSerializer, request.data)
        conversation, is_new = services.start_conversation(self.viewer, data["member_id"])
        return Response(self.serialize_conversation(conversation), status=201 if is_new else 200)


class UnreadMessagesView(MessagingView):
    @extend_schema(responses=UnreadMessagesSerializer)
    def get(self, request: Request) -> Response:
        return Response({"unread_count": selectors.get_unread_messages(self.viewer).count()})


class ConversationView(MessagingView):
    @extend_schema(responses=ConversationDetailSerializer)
    def get(self, request: Request, conversation_id: UUID) -> Response:
        conversation = selectors.get_visible_conversation(self.viewer, conversation_id)
        return Response(self.serialize_conversation(conversation))


class MessageListView(MessagingView):
    @extend_schema(
        operation_id="conversations_messages_list",
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(MessageSerializer),
    )
    def get(self, request: Request, conversation_id: UUID) -> Response:
        """List messages, newest first."""
        query = validate_query(PageQuerySerializer, request)
        conversation = selectors.get_visible_conversation(self.viewer, conversation_id)
        page = paginate(conversation.messages.all(), ["-sequence"], query)
        return Response(page.serialize(MessageSerializer))


class MarkMessagesReadView(MessagingView):
    @extend_schema(request=MarkMessagesReadSerializer, responses={204: None})
    def post(self, request: Request, conversation_id: UUID) -> Response:
        data = validate_data(MarkMessagesReadSerializer, request.data)
        services.mark_messages_read(self.viewer, conversation_id, data["sequence"])
        return Response(status=204)


class BlockListView(MessagingView):
    @extend_schema(
        operation_id="blocks_list",
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(BlockSerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(PageQuerySerializer, request)
        page = paginate(selectors.get_listed_blocks(self.viewer), ["-created_at", "id"], query)
        return Response(page.serialize(BlockSerializer))

    @extend_schema(request=BlockUserSerializer, responses={201: BlockSerializer})
    def post(self, request: Request) -> Response:
        data = validate_data(BlockUserSerializer, request.data)
        block = services.block_user(self.viewer, data["user_id"])
        return Response(BlockSerializer(block).data, status=201)


class BlockView(MessagingView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        services.unblock_user(self.viewer, user_id)
        return Response(status=204)
