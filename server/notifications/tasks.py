from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.core.mail import send_mail
from django.utils import timezone

from accounts.models import User, UserStatus
from core.jobs import enqueue_after_commit
from notifications.models import Notification

RETENTION_PERIOD = timedelta(days=90)
DELETE_BATCH_SIZE = 500


@shared_task
def delete_old_notifications() -> None:
    """Delete in batches, so that no transaction holds SQLite's write lock for long."""
    expired = Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD)
    while batch_ids := list(expired.values_list("id", flat=True)[:DELETE_BATCH_SIZE]):
        Notification.objects.filter(id__in=batch_ids).delete()


@shared_task(autoretry_for=[OSError], retry_backoff=60)
def send_account_email(user_id: str, subject: str, body: str) -> None:
    user = User.objects.filter(id=user_id, status=UserStatus.ACTIVE).first()
    if user and user.email:
        send_mail(subject, body, from_email=None, recipient_list=[user.email])


def enqueue_account_email(user_id: UUID, subject: str, body: str) -> None:
    enqueue_after_commit(send_account_email, str(user_id), subject, body)
