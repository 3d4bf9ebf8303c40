from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from accounts.models import Role, Session, User, UserStatus
from core.events import get_user_group, publish_frame, publish_frames
from notifications.models import Device, Notification, NotificationKind, NotificationSettings
from notifications.selectors import get_notification_settings
from notifications.serializers import NotificationSerializer


@dataclass(frozen=True)
class NotificationDraft:
    recipient_id: UUID
    kind: NotificationKind
    title: str
    body: str = ""
    path: str = ""
    named_user_ids: Sequence[UUID] = ()


def filter_deliverable_drafts(drafts: Sequence[NotificationDraft]) -> list[NotificationDraft]:
    """Return the drafts whose recipient is active and has not turned their kind off."""
    recipient_ids = {draft.recipient_id for draft in drafts}
    active_users = User.objects.filter(id__in=recipient_ids, status=UserStatus.ACTIVE)
    settings_by_user_id = {
        user.id: get_notification_settings(user)
        for user in active_users.select_related("notification_settings")
    }
    return [
        draft
        for draft in drafts
        if draft.recipient_id in settings_by_user_id
        and settings_by_user_id[draft.recipient_id].is_enabled(draft.kind)
    ]


def send_notifications(drafts: Sequence[NotificationDraft]) -> None:
    """Store drafts in a fixed number of queries and publish each as notification.new."""
    drafts = filter_deliverable_drafts(drafts)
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
    publish_frames(
        (get_user_group(draft.recipient_id), {"type": "notification.new", "notification": body})
        for draft, body in zip(drafts, bodies, strict=True)
    )


def notify_organizers(kind: NotificationKind, title: str, *, body: str = "", path: str) -> None:
    organizer_ids = User.objects.filter(role=Role.ORGANIZER).values_list("id", flat=True)
    send_notifications(
        [NotificationDraft(organizer_id, kind, title, body, path) for organizer_id in organizer_ids]
    )


def mark_notifications_read(user: User, created_until: datetime) -> None:
    unread_notifications = user.notifications.filter(read_at=None, created_at__lte=created_until)
    if unread_notifications.update(read_at=timezone.now()):
        publish_frame(get_user_group(user.id), {"type": "notification.read"})


def update_notification_settings(user: User, toggles: dict[str, bool]) -> NotificationSettings:
    settings, _ = NotificationSettings.objects.update_or_create(user=user, defaults=toggles)
    return settings


@transaction.atomic
def register_device(session: Session, token: str, platform: str) -> None:
    """Store token for session. A token moves to whoever last signed in on that phone."""
    Device.objects.filter(Q(session=session) | Q(token=token)).delete()
    device = Device(session=session, token=token, platform=platform)
    # A conflict means that a concurrent request has just registered the same phone.
    Device.objects.bulk_create([device], ignore_conflicts=True)


def delete_notifications_naming(user: User) -> None:
    Notification.objects.filter(named_users=user).delete()
