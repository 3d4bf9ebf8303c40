from typing import TYPE_CHECKING, Any

from django.db import transaction

if TYPE_CHECKING:
    from celery import Task


def enqueue_after_commit(task: "Task[..., Any]", *arguments: str) -> None:
    """Queue task once the transaction commits. An unavailable broker is only logged."""
    transaction.on_commit(lambda: task.apply_async(arguments, retry=False), robust=True)
