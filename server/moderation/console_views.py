from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsOrganizer
from core.pagination import build_page_serializer, paginate
from core.validation import validate_data, validate_query
from moderation.selectors import (
    build_user_search_condition,
    count_console_tasks,
    get_audit_log,
    get_user,
    get_users,
)
from moderation.serializers import (
    AuditLogEntrySerializer,
    AuditLogQuerySerializer,
    ConsoleCountsSerializer,
    SuspensionSerializer,
    UserDetailSerializer,
    UserQuerySerializer,
    UserSerializer,
)
from moderation.suspension import reinstate_user, suspend_user


class ConsoleCountsView(SignedInView):
    permission = IsOrganizer

    @extend_schema(responses=ConsoleCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(count_console_tasks())


class UserListView(SignedInView):
    permission = IsOrganizer

    @extend_schema(
        operation_id="users_list",
        parameters=[UserQuerySerializer],
        responses=build_page_serializer(UserSerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(UserQuerySerializer, request)
        users = get_users()
        if "q" in query:
            users = users.filter(build_user_search_condition(query["q"], query["limit"]))
        if "status" in query:
            users = users.filter(status=query["status"])
        return Response(paginate(users, ["id"], query).serialize(UserSerializer))


class UserDetailView(SignedInView):
    permission = IsOrganizer

    @extend_schema(responses=UserDetailSerializer)
    def get(self, request: Request, user_id: UUID) -> Response:
        return Response(UserDetailSerializer(get_user(user_id)).data)


class SuspendUserView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=SuspensionSerializer, responses=UserDetailSerializer)
    def post(self, request: Request, user_id: UUID) -> Response:
        suspend_user(self.viewer, user_id, **validate_data(SuspensionSerializer, request.data))
        return Response(UserDetailSerializer(get_user(user_id)).data)


class ReinstateUserView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=None, responses=UserDetailSerializer)
    def post(self, request: Request, user_id: UUID) -> Response:
        reinstate_user(self.viewer, user_id)
        return Response(UserDetailSerializer(get_user(user_id)).data)


class AuditLogView(SignedInView):
    permission = IsOrganizer

    @extend_schema(
        operation_id="audit_log_list",
        parameters=[AuditLogQuerySerializer],
        responses=build_page_serializer(AuditLogEntrySerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(AuditLogQuerySerializer, request)
        entries = get_audit_log()
        if "subject_user_id" in query:
            entries = entries.filter(subject_user_id=query["subject_user_id"])
        page = paginate(entries, ["-created_at", "id"], query)
        return Response(page.serialize(AuditLogEntrySerializer))
