import pytest

from audit.models import AuditLogEntry
from games.models import Game
from recruiting.models import Opening, SavedFilter
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.games import GameFactory, build_game_body
from tests.factories.players import GameEntryFactory
from tests.factories.schools import RecruiterFactory, SchoolFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_client(OrganizerFactory())


@pytest.fixture
def game():
    return GameFactory(roles=["Duelist", "Support"])


def put_game(client, game, **fields):
    return client.put(f"/games/{game.id}", build_game_body(name=game.name, **fields))


def get_role(row):
    row.refresh_from_db()
    return row.role


def test_created_game_is_listed(client):
    game = client.post("/games", build_game_body(name="Splatoon 3")).json()

    assert game in client.get("/games", {"limit": 100}).json()["results"]


def test_creation_is_audited(client):
    client.post("/games", build_game_body(name="Splatoon 3"))

    assert AuditLogEntry.objects.get().summary == "Added Splatoon 3"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": " chess "}, "name"),
        ({"team_size": 0}, "team_size"),
        ({"tier_names": ["Iron"]}, "tier_names"),
        ({"tier_names": [*"ABCDEFGHI", " "]}, "tier_names.9"),
        ({"roles": ["Tank", "tank"]}, "roles"),
        ({"suggested_stats": [str(index) for index in range(21)]}, "suggested_stats"),
    ],
)
def test_invalid_game_is_refused_beside_its_field(client, fields, expected_field):
    GameFactory(name="Chess")

    response = client.post("/games", build_game_body(**fields))

    assert list(response.json()["fields"]) == [expected_field]


def test_renamed_tier_keeps_its_players(client, game):
    entry = GameEntryFactory(game=game, rank_tier=2)

    put_game(client, game, tier_names=list("ABCDEFGHIJ"))

    profile = client.get(f"/players/{entry.player_id}").json()
    assert profile["game_entries"][0]["tier_name"] == "B"


@pytest.mark.parametrize(
    ("fields", "expected_role"),
    [
        ({"roles": ["Entry", "Support"], "renamed_roles": {"Duelist": "Entry"}}, "Entry"),
        ({"roles": ["Support"], "renamed_roles": {"Duelist": "Support"}}, "Support"),
        ({"renamed_roles": {"Duelist": "Support", "Support": "Duelist"}}, "Support"),
        ({"roles": ["Support"]}, ""),
        ({"roles": ["Duelist"]}, "Duelist"),
    ],
    ids=["renamed", "merged", "swapped", "removed", "another role removed"],
)
def test_role_change_reaches_every_row_that_uses_it(client, game, fields, expected_role):
    entry = GameEntryFactory(game=game, role="Duelist")
    opening = Opening.objects.create(school=SchoolFactory(), game=game, role="Duelist")
    saved_filter = SavedFilter.objects.create(
        recruiter=RecruiterFactory(), criteria={"game_id": str(game.id), "role": "Duelist"}
    )

    put_game(client, game, **fields)

    saved_filter.refresh_from_db()
    assert get_role(entry) == get_role(opening) == expected_role
    assert saved_filter.criteria.get("role") == (expected_role or None)


def test_role_change_leaves_other_games_alone(client, game):
    other_entry = GameEntryFactory(role="Duelist")

    put_game(client, game, roles=[])

    assert get_role(other_entry) == "Duelist"


def test_edit_is_audited_with_its_role_changes(client, game):
    put_game(client, game, roles=["Entry"], renamed_roles={"Duelist": "Entry"})

    assert AuditLogEntry.objects.get().note == (
        "Renamed the role Duelist to Entry. Removed the role Support."
    )


@pytest.mark.parametrize(
    ("renamed_roles", "expected_status"), [({"Tank": "Support"}, 409), ({"Duelist": "Tank"}, 400)]
)
def test_rename_of_an_unknown_role_changes_nothing(client, game, renamed_roles, expected_status):
    response = put_game(client, game, roles=["Support"], renamed_roles=renamed_roles)

    assert response.status_code == expected_status
    assert Game.objects.get(id=game.id).roles == ["Duelist", "Support"]
