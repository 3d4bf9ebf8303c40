from datetime import timedelta

import pytest
import time_machine
from django.core.management import call_command
from django.utils import timezone

from config.celery import app
from players.models import PlayerProfile, RankEntry
from players.ranks import get_published_snapshots
from scores import ranking
from scores.models import RankHistoryShard
from scores.ranking import recompute_national_ranks
from tests.client import create_client
from tests.factories.players import RankablePlayerFactory

pytestmark = pytest.mark.django_db


def list_ranked_ids():
    entries = get_published_snapshots()[0].entries.order_by("national_rank")
    return list(entries.values_list("player_id", flat=True))


def get_rank_change(player):
    return create_client(player).get("/me/score").data["ranking"]["rank_change"]


def recompute_days_ago(day_count):
    with time_machine.travel(timezone.now() - timedelta(days=day_count)):
        recompute_national_ranks()


def test_order_is_score_then_achievement_time_then_id():
    now = timezone.now()
    tied_players = RankablePlayerFactory.create_batch(3, score_reached_at=now)
    earlier_player = RankablePlayerFactory(score_reached_at=now - timedelta(seconds=1))
    best_player = RankablePlayerFactory(varsity_score=1020)

    recompute_national_ranks()

    tied_ids = sorted(player.pk for player in tied_players)
    assert list_ranked_ids() == [best_player.pk, earlier_player.pk, *tied_ids]


@pytest.mark.parametrize("fields", [{"completed_match_count": 0}, {"is_active": False}])
def test_player_is_not_ranked(fields):
    RankablePlayerFactory(**fields)

    assert recompute_national_ranks() == 0


def test_profile_shows_the_current_rank():
    player = RankablePlayerFactory()
    client = create_client(player)
    ranks = [client.get(f"/players/{player.pk}").data["national_rank"]]

    for _ in range(2):
        recompute_national_ranks()
        ranks.append(client.get(f"/players/{player.pk}").data["national_rank"])
        RankablePlayerFactory(varsity_score=2000)

    assert ranks == [None, 1, 2]


def test_interrupted_run_leaves_the_current_ranks_in_place(monkeypatch):
    player = RankablePlayerFactory()
    recompute_national_ranks()
    RankablePlayerFactory(varsity_score=2000)
    write_entries = ranking.write_entries

    def write_first_entry_and_fail(snapshot, ranked_players):
        write_entries(snapshot, ranked_players[:1])
        raise InterruptedError

    monkeypatch.setattr(ranking, "write_entries", write_first_entry_and_fail)
    with pytest.raises(InterruptedError):
        recompute_national_ranks()

    assert list_ranked_ids() == [player.pk]


def test_only_two_snapshots_are_kept(monkeypatch):
    monkeypatch.setattr(ranking, "ENTRY_BATCH_SIZE", 2)
    monkeypatch.setattr(ranking, "DELETION_BATCH_SIZE", 2)
    RankablePlayerFactory.create_batch(3)

    for _ in range(4):
        recompute_national_ranks()

    assert sorted(RankEntry.objects.values_list("national_rank", flat=True)) == [1, 1, 2, 2, 3, 3]


def test_change_compares_with_the_rank_of_30_days_ago():
    player = RankablePlayerFactory()
    for day_count in [31, 30, 29]:
        RankablePlayerFactory(varsity_score=1100)
        recompute_days_ago(day_count)
    PlayerProfile.objects.filter(pk=player.pk).update(varsity_score=1200)

    recompute_national_ranks()

    assert get_rank_change(player) == 3 - 1


def test_change_compares_with_a_first_rank_from_earlier_today():
    RankablePlayerFactory(varsity_score=900)
    recompute_national_ranks()
    player = RankablePlayerFactory()
    recompute_national_ranks()
    RankablePlayerFactory(varsity_score=1100)

    recompute_national_ranks()

    assert get_rank_change(player) == -1


def test_history_older_than_30_days_is_deleted():
    RankablePlayerFactory()

    for day_count in [31, 30, 0]:
        recompute_days_ago(day_count)

    assert RankHistoryShard.objects.count() == 2


def test_command_reports_the_player_count(capsys):
    RankablePlayerFactory()

    call_command("recompute_national_ranks")

    assert capsys.readouterr().out == "Ranked players: 1\n"


def test_scheduled_task_ranks_players(settings):
    player = RankablePlayerFactory()
    app.loader.import_default_modules()

    app.tasks[settings.CELERY_BEAT_SCHEDULE["recompute-national-ranks"]["task"]].delay()

    assert list_ranked_ids() == [player.pk]
