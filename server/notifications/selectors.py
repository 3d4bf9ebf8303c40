from accounts.models import User
from notifications.models import NotificationSettings


def get_notification_settings(user: User) -> NotificationSettings:
    try:
        return user.notification_settings
    except NotificationSettings.DoesNotExist:
        return NotificationSettings(user_id=user.id)


def count_unread_notifications(user: User) -> int:
    return user.notifications.filter(read_at=None).count()
