"""A row that raises must not keep a periodic task from the rows after it."""

from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from clips.tasks import resume_stalled_clips
from privacy.deletion import delete_account
from privacy.tasks import purge_deleted_users
from recruiting.tasks import refresh_saved_filters, send_saved_filter_notices
from tests.factories.clips import ClipFactory
from tests.factories.players import PlayerFactory
from tests.factories.recruiting import create_filter
from tests.factories.schools import RecruiterFactory
from tests.factories.tournaments import TournamentFactory
from tournaments.tasks import advance_tournaments

pytestmark = pytest.mark.django_db


def create_deleted_user():
    delete_account(PlayerFactory().pk)


def create_filter_owner():
    create_filter(RecruiterFactory())


def create_stalled_clip():
    ClipFactory(status="uploading", progressed_at=timezone.now() - timedelta(hours=1))


def create_due_draft():
    TournamentFactory(state="draft")


def create_starting_tournament():
    now = timezone.now()
    TournamentFactory(state="closed", reg_closes=now, starts_at=now)


@pytest.mark.parametrize(
    ("task", "create_row", "row_handler"),
    [
        (purge_deleted_users, create_deleted_user, "privacy.tasks.purge_user"),
        (refresh_saved_filters, create_filter_owner, "recruiting.tasks.refresh_new_matches"),
        (send_saved_filter_notices, create_filter_owner, "recruiting.tasks.send_new_match_notice"),
        (resume_stalled_clips, create_stalled_clip, "clips.processing.fail_clip"),
        (advance_tournaments, create_due_draft, "tournaments.services.schedule.lock_tournament"),
        (
            advance_tournaments,
            create_starting_tournament,
            "tournaments.services.schedule.notify_players",
        ),
    ],
    ids=["purge", "filters", "filter_notices", "clips", "tournament_states", "check_ins"],
)
def test_task_logs_a_failed_row_and_continues(task, create_row, row_handler, caplog):
    create_row()
    create_row()

    with patch(row_handler, side_effect=[ValueError(), None]) as handler:
        task()

    assert handler.call_count == 2
    assert [record.levelname for record in caplog.records] == ["ERROR"]
