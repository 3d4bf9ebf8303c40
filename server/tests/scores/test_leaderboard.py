import pytest

from players.ledger import award_points
from players.models import PlayerProfile, ScoreReason
from scores.ranking import recompute_national_ranks
from tests.client import create_client
from tests.factories.players import GameEntryFactory, PlayerFactory, RankablePlayerFactory
from tests.factories.schools import RecruiterFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def ranked_players():
    """The players ranked 1, 2 and 3."""
    players = [
        RankablePlayerFactory(varsity_score=1300),
        RankablePlayerFactory(varsity_score=1200, state="TX"),
        RankablePlayerFactory(varsity_score=1100, grad_year=2030),
    ]
    recompute_national_ranks()
    return players


def get_page(viewer=None, **query):
    return create_client(viewer or PlayerFactory()).get("/rankings", query).data


def list_ranks(viewer=None, **query):
    return [row["national_rank"] for row in get_page(viewer, **query)["results"]]


def test_rankings_are_empty_before_the_first_computation():
    assert get_page() == {"results": [], "next": None, "computed_at": None}


@pytest.mark.parametrize(
    ("query", "expected"), [({"state": "TX"}, [2]), ({"grad_year": 2030}, [3])]
)
def test_filter_keeps_national_numbers(ranked_players, query, expected):
    assert list_ranks(**query) == expected


def test_game_filter_names_that_game_on_the_row(ranked_players):
    entry = GameEntryFactory(player=ranked_players[1], rank_tier=2)
    GameEntryFactory(player=ranked_players[1], rank_tier=9)

    [row] = get_page(game_id=entry.game_id)["results"]

    assert (row["national_rank"], row["game_name"]) == (2, entry.game.name)


def test_row_shows_the_score_of_the_last_computation(ranked_players):
    award_points(ranked_players[0].pk, ScoreReason.MATCH_WIN)

    assert get_page()["results"][0]["varsity_score"] == 1300


@pytest.mark.parametrize("changes", [{"visibility": "recruiters"}, {"is_active": False}])
def test_player_disappears_before_the_next_computation(ranked_players, changes):
    PlayerProfile.objects.filter(pk=ranked_players[1].pk).update(**changes)

    assert list_ranks() == [1, 3]


def test_hidden_player_is_listed_for_the_owner_and_verified_recruiters(ranked_players):
    PlayerProfile.objects.filter(pk=ranked_players[1].pk).update(visibility="recruiters")

    assert list_ranks(ranked_players[1]) == list_ranks(RecruiterFactory()) == [1, 2, 3]


def test_paging_continues_in_its_snapshot_after_a_new_computation(ranked_players):
    cursor = get_page(limit=2)["next"]
    RankablePlayerFactory(varsity_score=2000)
    recompute_national_ranks()

    assert [row["id"] for row in get_page(cursor=cursor)["results"]] == [ranked_players[2].pk]


def test_cursor_of_a_deleted_snapshot_asks_for_a_refresh(ranked_players):
    cursor = get_page(limit=2)["next"]
    recompute_national_ranks()
    recompute_national_ranks()

    assert "Refresh" in get_page(cursor=cursor)["message"]


@pytest.mark.parametrize("limit", [1, 3])
def test_query_count_does_not_grow_with_page_size(ranked_players, limit, django_assert_num_queries):
    client = create_client(PlayerFactory())

    with django_assert_num_queries(4):
        client.get("/rankings", {"limit": limit})
