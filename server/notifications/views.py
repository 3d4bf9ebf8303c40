from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from core.pagination import PageQuerySerializer, build_page_serializer, paginate
from core.validation import validate_data, validate_query
from notifications.selectors import count_unread_notifications, get_notification_settings
from notifications.serializers import (
    DeviceSerializer,
    MarkNotificationsReadSerializer,
    NotificationSerializer,
    NotificationSettingsSerializer,
    UnreadNotificationsSerializer,
)
from notifications.services import (
    mark_notifications_read,
    register_device,
    update_notification_settings,
)


class NotificationListView(SignedInView):
    @extend_schema(
        operation_id="notifications_list",
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(NotificationSerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(PageQuerySerializer, request)
        page = paginate(self.viewer.notifications.all(), ["-created_at", "id"], query)
        return Response(page.serialize(NotificationSerializer))


class UnreadNotificationsView(SignedInView):
    @extend_schema(responses=UnreadNotificationsSerializer)
    def get(self, request: Request) -> Response:
        return Response({"unread_count": count_unread_notifications(self.viewer)})


class MarkNotificationsReadView(SignedInView):
    @extend_schema(request=MarkNotificationsReadSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        data = validate_data(MarkNotificationsReadSerializer, request.data)
        mark_notifications_read(self.viewer, data["created_until"])
        return Response(status=204)


class NotificationSettingsView(SignedInView):
    @extend_schema(responses=NotificationSettingsSerializer)
    def get(self, request: Request) -> Response:
        return Response(NotificationSettingsSerializer(get_notification_settings(self.viewer)).data)

    @extend_schema(request=NotificationSettingsSerializer, responses=NotificationSettingsSerializer)
    def patch(self, request: Request) -> Response:
        toggles = validate_data(NotificationSettingsSerializer, request.data, partial=True)
        settings = update_notification_settings(self.viewer, toggles)
        return Response(NotificationSettingsSerializer(settings).data)


class DeviceListView(SignedInView):
    @extend_schema(request=DeviceSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        register_device(self.session, **validate_data(DeviceSerializer, request.data))
        return Response(status=204)
