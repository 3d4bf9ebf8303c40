"""A search in one game reads the profile columns that game entries copy."""

import pytest

from moderation.suspension import reinstate_user, suspend_user
from players.ledger import award_points
from players.models import GameEntry, SchoolFollow, ScoreReason
from players.search import filter_players
from players.search_results import find_search_rows
from recruiting.interest import commit_to_school, withdraw_commitment
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory, UserFactory
from tests.factories.games import GameFactory
from tests.factories.players import GameEntryFactory, PlayerFactory, build_new_player_body
from tests.factories.schools import RecruiterFactory, SchoolFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def game():
    return GameFactory()


@pytest.fixture
def player(game):
    return GameEntryFactory(game=game).player


@pytest.fixture
def count_players(game):
    """Counts the players of game, as another player sees them."""
    client = create_client(PlayerFactory())
    return lambda **query: client.get("/players/count", {"game_id": game.id, **query}).data["count"]


@pytest.mark.parametrize(
    "criteria",
    [
        {"min_rank_tier": 6},
        {"role": "Duelist"},
        {"min_gpa": 3.5},
        {"grad_year": [2029]},
        {"state": "TX"},
        {"min_score": 1100},
        {"q": "zoe nu"},
        {"interested": True},
    ],
    ids=str,
)
def test_entries_and_profiles_give_the_same_player(game, criteria):
    recruiter = RecruiterFactory()
    player = PlayerFactory(
        display_name="Zoë Núñez", gpa="3.50", grad_year=2029, state="TX", varsity_score=1100
    )
    GameEntryFactory(game=game, player=player, rank_tier=6, role="Duelist")
    GameEntryFactory(game=game, player__display_name="Zoe Adams", player__gpa="3.49")
    SchoolFollow.objects.create(player=player, school=recruiter.school)
    criteria = {"game_id": game.id, **criteria}

    rows = find_search_rows(recruiter.user, criteria)

    assert list(rows) == [{"varsity_score": 1100, "user_id": player.pk}]
    assert list(filter_players(recruiter.user, criteria)) == [player]


@pytest.mark.parametrize(
    ("changes", "query"),
    [
        ({"gpa": "3.9"}, {"min_gpa": 3.9}),
        ({"grad_year": 2029}, {"grad_year": 2029}),
        ({"state": "TX"}, {"state": "TX"}),
        ({"gamer_tag": "renamed"}, {"q": "renam"}),
    ],
)
def test_profile_edit_takes_effect(player, count_players, changes, query):
    create_client(player).patch(f"/players/{player.pk}", changes)

    assert count_players(**query) == 1


def test_hidden_profile_is_counted_only_for_its_owner(game, player, count_players):
    client = create_client(player)

    client.patch(f"/players/{player.pk}", {"visibility": "recruiters"})

    assert count_players() == 0
    assert client.get("/players/count", {"game_id": game.id}).data["count"] == 1


def test_score_change_takes_effect(player, count_players):
    award_points(player.pk, ScoreReason.MATCH_WIN)

    assert count_players(min_score=1020) == 1


def test_suspended_player_is_left_out_until_reinstated(player, count_players):
    organizer = OrganizerFactory()

    suspend_user(organizer, player.pk, "Cheating")
    suspended_count = count_players()
    reinstate_user(organizer, player.pk)

    assert (suspended_count, count_players()) == (0, 1)


def test_committed_player_is_left_out_until_withdrawing(player, count_players):
    commit_to_school(player.user, SchoolFactory(verified=True).id)
    committed_counts = (count_players(), count_players(include_committed="true"))
    withdraw_commitment(player.user)

    assert (committed_counts, count_players()) == ((0, 1), 1)


def test_added_entry_has_the_current_profile(game, count_players):
    player = PlayerFactory(display_name="Maya", varsity_score=1200)

    entry = {"game_id": game.id, "rank_tier": 5}
    create_client(player).post(f"/players/{player.pk}/game-entries", entry)

    assert count_players(q="maya", min_score=1200) == 1


def test_onboarding_entry_has_the_new_profile(game, count_players):
    entries = [{"game_id": game.id, "rank_tier": 5}]
    body = build_new_player_body(display_name="Maya", visibility="public", game_entries=entries)

    create_client(UserFactory(role=None)).post("/players", body)

    assert count_players(q="maya") == 1


def test_page_checks_visibility_on_the_profile(game):
    GameEntryFactory(game=game, player__visibility="recruiters")
    GameEntry.objects.update(player_visibility="public")

    response = create_client(PlayerFactory()).get("/players", {"game_id": game.id})

    assert response.data["results"] == []
