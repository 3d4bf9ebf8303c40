import pytest
from celery.schedules import crontab
from django.conf import settings

from config.celery import app

# Requests queue these, and expect them to start at once.
ON_DEMAND_TASK_NAMES = [
    "accounts.tasks.fetch_apple_grant",
    "accounts.tasks.revoke_apple_grants",
    "clips.tasks.process_clip",
    "notifications.tasks.send_account_email",
    "recruiting.tasks.refresh_recruiter_filters",
    "tournaments.tasks.send_seeding_notices",
]
SCHEDULE_BY_TASK_NAME = {
    entry["task"]: entry["schedule"]
    for entry in settings.CELERY_BEAT_SCHEDULE.values()
    if entry["task"] not in ON_DEMAND_TASK_NAMES
}


def get_queue_name(task_name):
    return app.amqp.router.route({}, task_name)["queue"].name


@pytest.mark.parametrize("task_name", SCHEDULE_BY_TASK_NAME)
def test_periodic_task_uses_the_batch_queue_unless_it_runs_every_minute(task_name):
    expected_queue_name = "celery" if SCHEDULE_BY_TASK_NAME[task_name] == crontab() else "batch"

    assert get_queue_name(task_name) == expected_queue_name


@pytest.mark.parametrize("task_name", ON_DEMAND_TASK_NAMES)
def test_on_demand_task_uses_the_default_queue(task_name):
    assert get_queue_name(task_name) == "celery"
