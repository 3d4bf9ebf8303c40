from functools import partial

import pytest

from players.models import PlayerProfile
from tests.client import create_client
from tests.concurrency import run_concurrently
from tests.factories.accounts import OrganizerFactory
from tests.factories.players import PlayerFactory
from tests.factories.tournaments import create_live_tournament
from tests.tournaments.driver import BracketDriver

pytestmark = pytest.mark.django_db(transaction=True)


def build_result_request(path, score_a, score_b):
    client = create_client(OrganizerFactory())
    return partial(client.post, f"{path}/result", {"score_a": score_a, "score_b": score_b})


def test_one_of_two_opposite_results_is_saved():
    bracket = BracketDriver(4)
    path = bracket.get_match_path(1, 0)

    responses = run_concurrently(
        [build_result_request(path, 2, 0), build_result_request(path, 0, 2)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert sorted(bracket.list_scores()) == [995, 1000, 1000, 1020]


def test_finals_of_the_same_players_in_opposite_slots_do_not_deadlock():
    players = PlayerFactory.create_batch(2)
    finals = [create_live_tournament(order).matches.get() for order in [players, players[::-1]] * 5]

    responses = run_concurrently(
        [build_result_request(f"/matches/{final.id}", 2, 0) for final in finals]
    )

    assert {response.status_code for response in responses} == {200}
    assert list(PlayerProfile.objects.values_list("varsity_score", flat=True)) == [1825, 1825]
