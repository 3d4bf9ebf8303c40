from django.db import models
from django.utils import timezone

from accounts.models import Session, User
from core.models import UuidModel


class NotificationKind(models.TextChoices):
    ACCOUNT = "account"
    TOURNAMENT = "tournament"
    MATCH = "match"
    CLIP = "clip"
    SAVED_SEARCH = "saved_search"


class Notification(UuidModel):
    recipient = models.ForeignKey(User, models.CASCADE, related_name="notifications")
    kind = models.CharField(max_length=32, choices=NotificationKind)
    title = models.CharField(max_length=200)
    body = models.TextField(blank=True)
    # The deep link path that a tap opens, such as "/matches/<id>".
    path = models.CharField(max_length=200, blank=True)
    # The other users whom title or body names. Deleting or hiding one removes the notification.
    named_users = models.ManyToManyField(User, related_name="naming_notifications")
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["recipient", "-created_at", "id"], name="notification_list"),
            models.Index(
                fields=["recipient"], condition=models.Q(read_at=None), name="notification_unread"
            ),
        ]


class NotificationSettings(models.Model):
    """A user's toggles. A user without a row has every toggle on."""

    user = models.OneToOneField(
        User, models.CASCADE, primary_key=True, related_name="notification_settings"
    )
    # Each NotificationKind except ACCOUNT, which cannot be turned off, has a field of its name.
    tournament = models.BooleanField(default=True)
    match = models.BooleanField(default=True)
    clip = models.BooleanField(default=True)
    saved_search = models.BooleanField(default=True)
    # The notice for a new message, and the email about one that stays unread.
    message = models.BooleanField(default=True)
    message_email = models.BooleanField(default=True)

    def is_enabled(self, kind: NotificationKind) -> bool:
        return kind == NotificationKind.ACCOUNT or bool(getattr(self, kind))


class DevicePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Device(models.Model):
    """The push token of a signed-in phone. It is deleted with its session."""

    session = models.OneToOneField(Session, models.CASCADE, related_name="device")
    token = models.CharField(max_length=512, unique=True)
    platform = models.CharField(max_length=16, choices=DevicePlatform)
    registered_at = models.DateTimeField(default=timezone.now)
