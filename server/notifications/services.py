from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from core.events import get_user_group, publish_frame
from notifications.models import Notification, NotificationKind
from notifications.serializers import NotificationSerializer


@dataclass(frozen=True)
class NotificationDraft:
    recipient_id: UUID
    kind: NotificationKind
    title: str
    body: str = ""
    path: str = ""
    named_user_ids: Sequence[UUID] = ()


def send_notifications(drafts: Sequence[NotificationDraft]) -> None:
    """Store drafts in a fixed number of queries and publish each as notification.new."""
    notifications = Notification.objects.bulk_create(
        Notification(
            recipient_id=draft.recipient_id,
            kind=draft.kind,
            title=draft.title,
            body=draft.body,
            path=draft.path,
        )
        for draft in drafts
    )
    named_user_model = Notification.named_users.through
    named_user_model.objects.bulk_create(
        named_user_model(notification_id=notification.id, user_id=user_id)
        for notification, draft in zip(notifications, drafts, strict=True)
        for user_id in set(draft.named_user_ids)
    )
    bodies = NotificationSerializer(notifications, many=True).data
    for notification, body in zip(notifications, bodies, strict=True):
        frame = {"type": "notification.new", "notification": body}
        publish_frame(get_user_group(notification.recipient_id), frame)
