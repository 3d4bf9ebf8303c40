import pytest
from celery.schedules import crontab
from django.conf import settings

from config.celery import app


def get_queue_name(task_name):
    return app.amqp.router.route({}, task_name)["queue"].name


@pytest.mark.parametrize("entry_name", settings.CELERY_BEAT_SCHEDULE)
def test_periodic_task_uses_the_batch_queue_unless_it_runs_every_minute(entry_name):
    entry = settings.CELERY_BEAT_SCHEDULE[entry_name]
    expected_queue_name = "celery" if entry["schedule"] == crontab() else "batch"

    assert get_queue_name(entry["task"]) == expected_queue_name


@pytest.mark.parametrize(
    "task_name",
    [
        "clips.tasks.process_clip",
        "notifications.tasks.send_account_email",
        "recruiting.tasks.refresh_recruiter_filters",
        "tournaments.tasks.send_seeding_notices",
    ],
)
def test_task_that_a_user_waits_for_uses_the_default_queue(task_name):
    assert get_queue_name(task_name) == "celery"
