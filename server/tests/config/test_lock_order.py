"""Changes of different packages that lock the same rows. On PostgreSQL a wrong order deadlocks."""

import time
from functools import partial

import pytest
from django.db import connection

from moderation.models import Report
from schools.models import RecruiterStatus
from tests.client import create_client
from tests.concurrency import run_concurrently
from tests.factories.accounts import OrganizerFactory
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory
from tests.factories.tournaments import create_live_tournament

pytestmark = pytest.mark.django_db(transaction=True)

ROUND_COUNT = 3


def pause_after_lock(execute, sql, params, many, context):
    """Widen the interval between two locks, so that the other transaction runs inside it."""
    result = execute(sql, params, many, context)
    if " FOR " in sql:
        time.sleep(0.03)
    return result


def race(*requests):
    """Send each (account, method, path, body) at once, and return the status codes."""

    def send(client, method, path, body):
        with connection.execute_wrapper(pause_after_lock):
            return getattr(client, method)(path, body).status_code

    return run_concurrently([partial(send, create_client(user), *rest) for user, *rest in requests])


def build_suspension(player):
    return OrganizerFactory(), "post", f"/users/{player.pk}/suspend", {"reason": "Cheating"}


@pytest.mark.parametrize("_round", range(ROUND_COUNT))
def test_suspending_players_who_face_the_same_opponents(_round):
    players = PlayerFactory.create_batch(2)
    opponents = PlayerFactory.create_batch(3)
    for player in players:
        for opponent in opponents:
            create_live_tournament([player, opponent])

    assert set(race(*map(build_suspension, players))) <= {200, 204}


def test_deleting_an_account_while_its_result_is_entered():
    players = PlayerFactory.create_batch(2)
    final = create_live_tournament(players).matches.get()

    deletion_status, result_status = race(
        (players[0], "delete", "/me", None),
        (OrganizerFactory(), "post", f"/matches/{final.id}/result", {"score_a": 2, "score_b": 0}),
    )

    assert deletion_status == 204
    assert result_status in (200, 409)


def test_rejecting_a_school_while_its_recruiter_is_approved():
    recruiter = RecruiterFactory(status=RecruiterStatus.PENDING, school__verified=False)

    statuses = race(
        (OrganizerFactory(), "post", f"/schools/{recruiter.school_id}/reject", {"reason": "Fake"}),
        (OrganizerFactory(), "post", f"/recruiters/{recruiter.pk}/approve", {}),
    )

    assert sorted(statuses) == [200, 409]


def test_report_sent_many_times_at_once_is_stored_once():
    body = {"target_type": "user", "target_id": PlayerFactory().pk, "reason": "Spam"}

    race(*[(PlayerFactory(), "post", "/reports", body)] * 6)

    assert Report.objects.count() == 1
