from uuid import uuid4

import pytest

from accounts.models import User, UserStatus
from players.models import PlayerProfile
from tests.factories.tournaments import RegistrationFactory
from tests.tournaments.driver import BracketDriver, get_body, get_refusal
from tournaments.services.entrants import remove_player_from_tournaments

pytestmark = pytest.mark.django_db

FIRST, SECOND, FINAL = (1, 0), (1, 1), (2, 0)


@pytest.fixture
def bracket():
    return BracketDriver(4)


def purge_player(player):
    remove_player_from_tournaments(player.pk)
    User.objects.filter(id=player.pk).update(status=UserStatus.DELETED)
    PlayerProfile.objects.filter(pk=player.pk).delete()


def test_disqualified_player_forfeits_the_current_match(bracket):
    bracket.disqualify_player(1)

    assert bracket.get_match(*FIRST)["outcome"] == "forfeit"
    assert bracket.list_pairs(2) == [(4, None)]


def test_disqualified_player_forfeits_the_next_match_once_it_has_an_opponent(bracket):
    bracket.record_result(FIRST)
    bracket.disqualify_player(1)
    assert bracket.get_match(*FINAL)["state"] == "pending"

    bracket.record_result(SECOND)

    assert bracket.get_match(*FINAL)["outcome"] == "forfeit"
    assert bracket.get_match(*FIRST)["outcome"] == "played"
    assert bracket.list_places() == [2, 1, 3, 3]


def test_disqualified_player_takes_no_walkover(bracket):
    bracket.record_result(FIRST)
    bracket.disqualify_player(1)

    bracket.record_forfeit(SECOND, "both")

    assert bracket.get_match(*FINAL)["outcome"] == "no_contest"
    assert get_body(bracket.client.get(bracket.path))["champion_gamer_tag"] is None


def test_champion_who_played_no_match_gets_no_award(bracket):
    bracket.record_forfeit(FIRST, "b")
    bracket.record_result(SECOND)

    bracket.record_forfeit(FINAL, "b")

    assert bracket.list_places() == [1, 2, 3, 3]
    assert bracket.list_scores() == [1000, 1070, 1020, 1000]


def test_replay_needs_the_disqualification_lifted(bracket):
    bracket.disqualify_player(1)
    response = bracket.post(FIRST, "resolve", replay=True, note="Wrong player")
    assert get_refusal(response) == (409, "player_disqualified")

    get_body(bracket.client.delete(bracket.get_disqualification_path(1)))

    assert bracket.resolve_match(FIRST, replay=True)["state"] == "ready"


def test_deleted_player_cannot_be_reinstated(bracket):
    purge_player(bracket.players[1])

    response = bracket.client.delete(bracket.get_disqualification_path(1))

    assert get_refusal(response) == (409, "player_inactive")


def test_disqualifying_a_non_entrant_returns_404(bracket):
    response = bracket.client.post(f"{bracket.path}/entrants/{uuid4()}/disqualification")

    assert response.status_code == 404


def test_removal_withdraws_from_upcoming_and_forfeits_live_tournaments(bracket):
    upcoming_registration = RegistrationFactory(player=bracket.players[1].user)

    remove_player_from_tournaments(bracket.players[1].pk)

    upcoming_registration.refresh_from_db()
    assert upcoming_registration.status == "withdrawn"
    assert bracket.get_match(*FIRST)["outcome"] == "forfeit"


def test_purged_champion_shows_as_deleted_user(bracket):
    bracket.play_to_end()

    purge_player(bracket.players[1])

    [champion, *_] = get_body(bracket.client.get(f"{bracket.path}/participants"))["results"]
    assert champion["gamer_tag"] == "Deleted user"
    assert bracket.get_match(*FINAL)["gamer_tag_a"] == "Deleted user"
    assert get_body(bracket.client.get(bracket.path))["champion_gamer_tag"] == "Deleted user"


def test_result_of_a_purged_player_can_be_corrected(bracket):
    bracket.play_to_end()
    purge_player(bracket.players[4])

    bracket.resolve_match(FIRST, score_a=0, score_b=2, void_later_results=True)

    assert bracket.list_places() == [3, 1, 3, 2]
    assert bracket.list_scores() == [1020, 1120, 1020, None]
