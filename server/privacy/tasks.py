from celery import shared_task
from django.db import transaction

from core.failures import isolate_failure
from privacy.deletion import purge_user, truncate_write_ahead_log
from privacy.models import PendingPurge


@shared_task
def purge_deleted_users() -> None:
    for user_id in list(PendingPurge.objects.values_list("user_id", flat=True)):
        with isolate_failure("purge_user", user_id):
            purge_user(user_id)
    transaction.on_commit(truncate_write_ahead_log)
