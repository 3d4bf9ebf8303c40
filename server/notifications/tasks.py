from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from notifications.models import Notification

RETENTION_PERIOD = timedelta(days=90)
DELETE_BATCH_SIZE = 500


@shared_task
def delete_old_notifications() -> None:
    """Delete in batches, so that no transaction holds SQLite's write lock for long."""
    expired = Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD)
    while batch_ids := list(expired.values_list("id", flat=True)[:DELETE_BATCH_SIZE]):
        Notification.objects.filter(id__in=batch_ids).delete()
