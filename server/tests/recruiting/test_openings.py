from decimal import Decimal
from itertools import product

import pytest

from recruiting.school_editing import MAX_OPENINGS
from tests.client import create_client
from tests.factories.games import GameFactory
from tests.factories.players import GameEntryFactory, PlayerFactory
from tests.factories.recruiting import OpeningFactory
from tests.factories.schools import SchoolFactory

pytestmark = pytest.mark.django_db

REQUIREMENTS = {
    "role": "Support",
    "grad_years": [2028, 2029],
    "min_rank_tier": 7,
    "min_gpa": Decimal("3.00"),
}


@pytest.fixture
def path(recruiter):
    return f"/schools/{recruiter.school_id}/openings"


def get_first_opening(viewer, school):
    return create_client(viewer).get(f"/schools/{school.id}").json()["openings"][0]


def test_new_opening_adds_its_game_to_the_school(recruiter, recruiter_client, path, game):
    response = recruiter_client.post(path, {"game_id": game.id})

    assert response.status_code == 201
    assert list(recruiter.school.games.all()) == [game]


def test_typed_values_are_normalized(recruiter_client, path, game):
    body = {"game_id": game.id, "min_gpa": " 3,5 ", "grad_years": [2029, 2028, 2029]}

    opening = recruiter_client.post(path, body).json()

    assert (opening["min_gpa"], opening["grad_years"]) == (3.5, [2028, 2029])


@pytest.mark.parametrize(
    "fields",
    [{"role": "Goalie"}, {"min_rank_tier": 11}, {"min_gpa": 4.5}, {"grad_years": [1999]}],
    ids=lambda fields: next(iter(fields)),
)
def test_invalid_requirement_is_refused(recruiter_client, path, game, fields):
    response = recruiter_client.post(path, {"game_id": game.id, **fields})

    assert response.json()["fields"].keys() == fields.keys()


def test_opening_past_the_limit_is_refused(recruiter, recruiter_client, path, game):
    OpeningFactory.create_batch(MAX_OPENINGS, school=recruiter.school, game=game)

    assert recruiter_client.post(path, {"game_id": game.id}).json()["code"] == "opening_limit"


def test_replacing_an_opening_clears_omitted_requirements(recruiter, recruiter_client, path, game):
    opening = OpeningFactory(school=recruiter.school, game=game, **REQUIREMENTS)

    response = recruiter_client.put(f"{path}/{opening.id}", {"game_id": game.id})

    assert [each["text"] for each in response.json()["requirements"]] == ["Plays Skyfall"]


def test_closed_opening_leaves_the_profile(recruiter, recruiter_client, path):
    recruiter_client.delete(f"{path}/{OpeningFactory(school=recruiter.school).id}")

    assert not recruiter.school.openings.exists()


def test_opening_of_another_school_is_not_found_under_own_school(recruiter_client, path):
    assert recruiter_client.delete(f"{path}/{OpeningFactory().id}").status_code == 404


def test_player_sees_each_requirement_as_met_or_not(game):
    opening = OpeningFactory(game=game, **REQUIREMENTS)
    entry = GameEntryFactory(game=game, rank_tier=7, role="Duelist", player__gpa="3.60")

    requirements = get_first_opening(entry.player, opening.school)["requirements"]

    assert [(each["text"], each["is_met"], each["player_value"]) for each in requirements] == [
        ("Class of 2028 or 2029", True, "2028"),
        ("Tier 7 or higher", True, "Tier 7"),
        ("GPA 3.00 or higher", True, "3.60"),
        ("Support", False, "You play Duelist"),
    ]


def test_rank_and_role_in_another_game_do_not_count(game):
    opening = OpeningFactory(game=game, min_rank_tier=2, role="Support")
    entry = GameEntryFactory(rank_tier=10, role="Support")

    requirements = get_first_opening(entry.player, opening.school)["requirements"]

    assert [each["is_met"] for each in requirements] == [False, False]


def test_player_without_games_or_gpa_meets_neither(game):
    opening = OpeningFactory(game=game, min_gpa=0)

    requirements = get_first_opening(PlayerFactory(), opening.school)["requirements"]

    assert [each["is_met"] for each in requirements] == [False, False]


def test_opening_search_finds_exactly_the_players_who_meet_everything(
    recruiter, recruiter_client, game
):
    school = OpeningFactory(school=recruiter.school, game=game, **REQUIREMENTS).school
    players = [
        GameEntryFactory(
            game=game, rank_tier=tier, role=role, player__gpa=gpa, player__grad_year=year
        ).player
        for tier, role, gpa, year in product(
            [6, 7], ["Support", ""], [None, "2.99", "3.00"], [2027, 2029]
        )
    ]
    fitting_ids = [
        str(player.pk)
        for player in players
        if all(each["is_met"] for each in get_first_opening(player, school)["requirements"])
    ]
    criteria = {**get_first_opening(recruiter, school)["criteria"], "grad_year": "2028,2029"}

    results = recruiter_client.get("/players", criteria).json()["results"]

    assert len(fitting_ids) == 1
    assert [card["id"] for card in results] == fitting_ids


def test_sort_by_fit_pages_from_best_opening_to_no_shared_game(game):
    player = GameEntryFactory(game=game, rank_tier=5).player
    OpeningFactory(school__name="A other game", game=GameFactory())
    SchoolFactory(name="B shared game").games.add(game)
    OpeningFactory(school__name="C none met", game=game, min_rank_tier=9)
    OpeningFactory(school__name="D half met", game=game, min_gpa=3)
    best_school = OpeningFactory(school__name="E all met", game=game, min_rank_tier=9).school
    OpeningFactory(school=best_school, game=game, grad_years=[2028])
    client = create_client(player)

    schools, query = [], {"sort": "fit", "limit": 2, "cursor": ""}
    while query["cursor"] is not None:
        page = client.get("/schools", query).json()
        schools += page["results"]
        query["cursor"] = page["next"]

    assert [school["name"][0] for school in schools] == ["E", "D", "C", "B", "A"]
    assert schools[0]["fit"] == {"game_name": "Skyfall", "met_count": 2, "requirement_count": 2}


def test_requirements_that_an_opening_does_not_ask_are_not_counted(game):
    OpeningFactory(game=game, grad_years=[2029])
    player = GameEntryFactory(game=game, role="", player__gpa="3.00").player

    [school] = create_client(player).get("/schools").json()["results"]

    assert (school["fit"]["met_count"], school["fit"]["requirement_count"]) == (1, 2)


def test_other_players_of_the_game_do_not_affect_the_fit(game):
    OpeningFactory(game=game, min_rank_tier=7)
    GameEntryFactory(game=game, rank_tier=10)
    player = GameEntryFactory(game=game, rank_tier=6).player

    [school] = create_client(player).get("/schools").json()["results"]

    assert school["fit"]["met_count"] == 0


def test_player_sees_openings_whose_rank_is_met_first(game):
    school = OpeningFactory(game=game, min_rank_tier=9, grad_years=[2028], min_gpa=2).school
    OpeningFactory(school=school, game=game, min_rank_tier=2)
    player = GameEntryFactory(game=game, rank_tier=5, player__gpa="3.00").player

    assert get_first_opening(player, school)["min_rank_tier"] == 2


def test_recruiter_cannot_sort_by_fit(recruiter_client):
    assert "sort" in recruiter_client.get("/schools", {"sort": "fit"}).json()["fields"]
