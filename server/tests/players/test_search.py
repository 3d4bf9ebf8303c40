import pytest

from players import search, search_results
from players.cards import build_player_cards
from players.models import SchoolFollow
from schools.models import RecruiterStatus
from tests.client import create_client
from tests.factories.games import GameFactory
from tests.factories.players import GameEntryFactory, PlayerFactory, create_players_in_bulk
from tests.factories.schools import RecruiterFactory, SchoolFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def recruiter():
    return RecruiterFactory()


@pytest.fixture(params=[0, search.EXPECTED_PLAYER_COUNT], ids=["index_scan", "lookups"])
def search_tags(request, monkeypatch, recruiter):
    """Searches as recruiter, once with each query plan, and returns the gamer tags found."""
    monkeypatch.setattr(search, "EXPECTED_PLAYER_COUNT", request.param)
    monkeypatch.setattr(search_results, "EXPECTED_PLAYER_COUNT", request.param)
    client = create_client(recruiter)
    return lambda **query: [
        card["gamer_tag"] for card in client.get("/players", query).data["results"]
    ]


def test_results_are_ordered_by_score(search_tags):
    for gamer_tag, score in [("low", 990), ("high", 1200), ("middle", 1000)]:
        PlayerFactory(gamer_tag=gamer_tag, varsity_score=score)

    assert search_tags() == ["high", "middle", "low"]


@pytest.mark.parametrize(
    ("query", "matching_fields", "other_fields"),
    [
        ({"min_gpa": "3,5"}, {"gpa": "3.50"}, {"gpa": "3.49"}),
        ({"min_gpa": 0}, {"gpa": "0"}, {"gpa": None}),
        ({"grad_year": 2029}, {"grad_year": 2029}, {"grad_year": 2028}),
        ({"grad_year": "2027,2029"}, {"grad_year": 2029}, {"grad_year": 2028}),
        ({"grad_year": [2029, 2030]}, {"grad_year": 2029}, {"grad_year": 2028}),
        ({"state": "tx"}, {"state": "TX"}, {"state": "OH"}),
        ({"min_score": 1100}, {"varsity_score": 1100}, {"varsity_score": 1099}),
        ({"max_score": 0}, {"varsity_score": 0}, {"varsity_score": 1}),
    ],
)
def test_profile_filter(search_tags, query, matching_fields, other_fields):
    PlayerFactory(gamer_tag="match", **matching_fields)
    PlayerFactory(**other_fields)

    assert search_tags(**query) == ["match"]


def test_tier_and_role_must_come_from_the_filtered_game(search_tags):
    game = GameFactory()
    GameEntryFactory(player__gamer_tag="match", game=game, rank_tier=8, role="Duelist")
    GameEntryFactory(game=game, rank_tier=9, role="Support")
    low_tier_entry = GameEntryFactory(game=game, rank_tier=7, role="Duelist")
    GameEntryFactory(player=low_tier_entry.player, rank_tier=10, role="Duelist")

    assert search_tags(game_id=game.id, min_rank_tier=8, role="Duelist") == ["match"]


@pytest.mark.parametrize("query", ["zoe", "NÚÑ", "nunez zo", "strike", "xX_Nova", "xxnovas", "99"])
def test_query_matches_the_start_of_any_word(search_tags, query):
    PlayerFactory(display_name="Zoë Núñez", gamer_tag="xX_NovaStrike99")
    PlayerFactory(display_name="Zara Nolan", gamer_tag="other")

    assert search_tags(q=query) == ["xX_NovaStrike99"]


def test_query_matches_a_name_in_another_script(search_tags):
    PlayerFactory(display_name="李明", gamer_tag="match")

    assert search_tags(q="李") == ["match"]


def test_name_with_a_long_transliteration_can_be_saved_and_found(search_tags):
    emoji = [chr(code_point) for code_point in range(0x1F600, 0x1F640)]
    PlayerFactory(display_name="".join(emoji[:40]), gamer_tag="".join(emoji[40:]))

    assert len(search_tags(q=emoji[0])) == 1


@pytest.mark.parametrize("query", ["%", "_", "'", "layer"])
def test_punctuation_or_the_middle_of_a_word_matches_nobody(search_tags, query):
    PlayerFactory(display_name="Player")

    assert search_tags(q=query) == []


def test_renamed_player_is_found_only_by_the_new_name(search_tags):
    player = PlayerFactory(gamer_tag="before")

    create_client(player).patch(f"/players/{player.pk}", {"gamer_tag": "after"})

    assert (search_tags(q="before"), search_tags(q="after")) == ([], ["after"])


def test_committed_players_are_hidden_unless_requested(search_tags):
    PlayerFactory(gamer_tag="signed", committed_school=SchoolFactory())

    assert (search_tags(), search_tags(include_committed="true")) == ([], ["signed"])


def test_interested_means_following_the_viewers_school(search_tags, recruiter):
    SchoolFollow.objects.create(player=PlayerFactory(gamer_tag="match"), school=recruiter.school)
    SchoolFollow.objects.create(player=PlayerFactory(), school=SchoolFactory())

    assert search_tags(interested="true") == ["match"]


def test_pending_recruiter_learns_nothing_about_followers():
    recruiter = RecruiterFactory(status=RecruiterStatus.PENDING)
    SchoolFollow.objects.create(player=PlayerFactory(), school=recruiter.school)
    client = create_client(recruiter)

    assert client.get("/players", {"interested": "true"}).status_code == 403
    assert client.get("/players").data["results"][0]["is_interested"] is False


@pytest.mark.parametrize(
    ("status", "expected_count"), [(RecruiterStatus.VERIFIED, 1), (RecruiterStatus.PENDING, 0)]
)
def test_list_and_count_apply_visibility(status, expected_count):
    PlayerFactory(visibility="recruiters")
    PlayerFactory(is_active=False)
    client = create_client(RecruiterFactory(status=status))

    assert len(client.get("/players").data["results"]) == expected_count
    assert client.get("/players/count").data == {"count": expected_count, "is_capped": False}


def test_count_is_capped(recruiter, monkeypatch):
    monkeypatch.setattr(search_results, "MAX_SEARCH_COUNT", 2)
    PlayerFactory.create_batch(3)

    assert create_client(recruiter).get("/players/count").data == {"count": 2, "is_capped": True}


def test_inverted_score_range_is_refused(recruiter):
    response = create_client(recruiter).get("/players", {"min_score": 1200, "max_score": 1100})

    assert list(response.data["fields"]) == ["max_score"]


@pytest.mark.parametrize("limit", [1, 30])
def test_query_count_does_not_grow_with_page_size(recruiter, limit, django_assert_num_queries):
    game = GameFactory()
    GameEntryFactory.create_batch(30, game=game)
    client = create_client(recruiter)

    with django_assert_num_queries(4):
        response = client.get("/players", {"game_id": game.id, "limit": limit})

    assert len(response.data["results"]) == limit


def test_paging_5000_players_tied_at_1000_returns_each_once(recruiter):
    players = create_players_in_bulk(5000)
    client = create_client(recruiter)

    player_ids, cursor = [], ""
    while cursor is not None:
        page = client.get("/players", {"limit": 100, "cursor": cursor}).data
        player_ids += [card["id"] for card in page["results"]]
        cursor = page["next"]

    assert sorted(player_ids) == sorted(player.pk for player in players)


@pytest.mark.parametrize("has_game", [False, True])
def test_paging_keeps_to_the_score_range(recruiter, has_game):
    game = GameFactory()
    for score in [1200, 1100, 1100, 1050, 990]:
        GameEntryFactory(game=game, player__varsity_score=score)
    query = {"min_score": 1000, "max_score": 1100, "game_id": game.id if has_game else ""}
    client = create_client(recruiter)

    scores, cursor = [], ""
    while cursor is not None:
        page = client.get("/players", {**query, "limit": 1, "cursor": cursor}).data
        scores += [card["varsity_score"] for card in page["results"]]
        cursor = page["next"]

    assert scores == [1100, 1100, 1050]


@pytest.mark.parametrize(
    ("query", "expected_scores"), [({"max_score": 1100}, [1000]), ({"min_score": 1400}, [])]
)
def test_score_range_applies_to_a_cursor_outside_it(recruiter, query, expected_scores):
    for score in [1300, 1300, 1200, 1000]:
        PlayerFactory(varsity_score=score)
    client = create_client(recruiter)
    cursor = client.get("/players", {"limit": 1}).data["next"]

    page = client.get("/players", {**query, "cursor": cursor}).data

    assert [card["varsity_score"] for card in page["results"]] == expected_scores


def test_card_lists_games_highest_tier_first():
    player, player_without_games = PlayerFactory.create_batch(2)
    for rank_tier in [4, 9, 6]:
        GameEntryFactory(player=player, rank_tier=rank_tier)

    cards = build_player_cards(player.user, [player.pk, player_without_games.pk])

    assert [game["rank_tier"] for game in cards[player.pk]["game_entries"]] == [9, 6, 4]
    assert cards[player_without_games.pk]["game_entries"] == []


def test_cards_leave_out_players_whom_the_viewer_may_not_see():
    viewer, public_player = PlayerFactory.create_batch(2)
    hidden_player = PlayerFactory(visibility="recruiters")

    cards = build_player_cards(viewer.user, [public_player.pk, hidden_player.pk])

    assert list(cards) == [public_player.pk]
