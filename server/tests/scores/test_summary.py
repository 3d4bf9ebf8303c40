from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from players.ledger import award_points
from players.models import ScoreReason
from tests.client import create_client
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db


def get_summary(player):
    return create_client(player).get("/me/score").data


def test_new_player_is_unranked_at_1000():
    summary = get_summary(PlayerFactory())

    assert (summary["varsity_score"], summary["ranking"]) == (1000, None)


def test_history_starts_from_the_score_of_30_days_ago():
    now = timezone.now()
    player = PlayerFactory(user__created_at=now - timedelta(days=90))
    for day_count, reason in [(40, "tournament_win"), (20, "match_win"), (10, "match_loss")]:
        with time_machine.travel(now - timedelta(days=day_count)):
            award_points(player.pk, ScoreReason(reason))

    assert [point["score"] for point in get_summary(player)["history"]] == [1100, 1120, 1115]


def test_bonus_lists_the_conditions_that_are_met():
    assert get_summary(PlayerFactory(gpa="0"))["bonus"] == {
        "is_granted": False,
        "has_gpa": True,
        "has_game_entry": False,
        "has_ready_clip": False,
    }


def test_events_are_the_viewers_own_and_newest_first():
    player, other_player = PlayerFactory.create_batch(2)
    award_points(player.pk, ScoreReason.MATCH_WIN)
    award_points(other_player.pk, ScoreReason.RUNNER_UP)
    award_points(player.pk, ScoreReason.MATCH_LOSS)

    response = create_client(player).get("/me/score-events")

    assert [event["delta"] for event in response.data["results"]] == [-5, 20]
