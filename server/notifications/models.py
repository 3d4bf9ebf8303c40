from django.db import models
from django.utils import timezone

from accounts.models import User
from core.models import UuidModel


class NotificationKind(models.TextChoices):
    ACCOUNT = "account"
    TOURNAMENT = "tournament"
    MATCH = "match"
    CLIP = "clip"
    SAVED_SEARCH = "saved_search"
    RECRUITING = "recruiting"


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
