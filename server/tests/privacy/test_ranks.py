import pytest

from players.models import RankEntry
from privacy.deletion import delete_account, purge_user
from scores.ranking import recompute_national_ranks
from tests.client import create_client
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def runner_up():
    """Ranked second in two snapshots."""
    PlayerFactory(varsity_score=1100, completed_match_count=1)
    player = PlayerFactory(completed_match_count=1)
    recompute_national_ranks()
    recompute_national_ranks()
    return player


def test_export_holds_the_rank_of_each_snapshot(runner_up):
    ranks = create_client(runner_up).get("/me/export").json()["sections"]["ranks"]

    assert [rank["national_rank"] for rank in ranks] == [2, 2]


def test_purge_deletes_only_the_players_rank_entries(runner_up):
    delete_account(runner_up.pk)

    purge_user(runner_up.pk)

    assert list(RankEntry.objects.values_list("national_rank", flat=True)) == [1, 1]
