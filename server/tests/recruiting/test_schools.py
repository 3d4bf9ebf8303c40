import pytest

from accounts.models import UserStatus
from schools.models import RecruiterStatus
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.games import GameFactory
from tests.factories.players import GameEntryFactory, PlayerFactory
from tests.factories.recruiting import OpeningFactory, build_logo_upload
from tests.factories.schools import RecruiterFactory, SchoolFactory

pytestmark = pytest.mark.django_db


def list_school_names(**query):
    response = create_client(PlayerFactory()).get("/schools", query)
    return [school["name"] for school in response.json()["results"]]


def create_school(name, games=(), **fields):
    school = SchoolFactory(name=name, **fields)
    school.games.set(games)
    return school


def test_scholarship_and_game_filters_must_both_hold(game):
    create_school("Both", [game, GameFactory()], offers_scholarship=True)
    create_school("No scholarship", [game])
    create_school("Other game", [GameFactory()], offers_scholarship=True)

    assert list_school_names(game_id=game.id, offers_scholarship=True) == ["Both"]


def test_state_filter():
    create_school("Ohio Tech", state="OH")
    create_school("Texas Poly", state="TX")

    assert list_school_names(state="TX") == ["Texas Poly"]


def test_name_search_ignores_case_and_accents():
    create_school("San José College")
    create_school("Lakemont State")

    assert list_school_names(q=" san JOSE ") == ["San José College"]


def test_unverified_school_is_not_listed():
    create_school("Requested", verified=False)

    assert list_school_names() == []


@pytest.mark.parametrize("sort", ["name", "fit"])
def test_list_query_count_does_not_grow_with_schools(game, sort, django_assert_num_queries):
    client = create_client(GameEntryFactory(game=game).player)
    for opening in OpeningFactory.create_batch(5, game=game):
        opening.school.games.add(game)

    with django_assert_num_queries(7):
        client.get("/schools", {"sort": sort})


def test_unverified_school_shows_only_to_its_recruiter_and_organizers():
    applicant = RecruiterFactory(school__verified=False, status=RecruiterStatus.PENDING)
    viewers = [applicant, OrganizerFactory(), PlayerFactory(), RecruiterFactory()]

    responses = [create_client(each).get(f"/schools/{applicant.school_id}") for each in viewers]

    assert [response.status_code for response in responses] == [200, 200, 404, 404]


def test_profile_lists_only_active_verified_recruiters_without_email(recruiter):
    RecruiterFactory(school=recruiter.school, status=RecruiterStatus.PENDING)
    RecruiterFactory(school=recruiter.school, user__status=UserStatus.DELETED)

    profile = create_client(PlayerFactory()).get(f"/schools/{recruiter.school_id}").json()

    assert profile["recruiters"] == [
        {"id": str(recruiter.pk), "display_name": recruiter.display_name, "title": "Head coach"}
    ]


def test_verified_recruiter_edits_own_school(recruiter, recruiter_client, game):
    changes = {
        "games": [str(game.id)],
        "offers_scholarship": True,
        "scholarship_note": "$2,000 a year",
        "looking_for": "Calm communicators",
    }
    recruiter_client.patch(f"/schools/{recruiter.school_id}", changes)

    profile = recruiter_client.get(f"/schools/{recruiter.school_id}").json()

    assert {name: profile[name] for name in changes} == changes


@pytest.mark.parametrize("is_same_school", [True, False], ids=["pending", "other school"])
def test_pending_or_other_schools_recruiter_cannot_edit(is_same_school, game):
    opening = OpeningFactory()
    school = opening.school
    fields = {"school": school, "status": RecruiterStatus.PENDING} if is_same_school else {}
    client = create_client(RecruiterFactory(**fields))
    path = f"/schools/{school.id}"

    responses = [
        client.patch(path, {"looking_for": "Anyone"}),
        client.post(f"{path}/logo", build_logo_upload(), format="multipart"),
        client.delete(f"{path}/logo"),
        client.post(f"{path}/openings", {"game_id": game.id}),
        client.put(f"{path}/openings/{opening.id}", {"game_id": game.id}),
        client.delete(f"{path}/openings/{opening.id}"),
    ]

    assert {response.status_code for response in responses} == {403}
    assert client.get(path).json()["can_edit"] is False


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "Another University"},
        {"state": "TX"},
        {"looking_for": "Email coach@example.com"},
        {"scholarship_note": "x" * 501},
    ],
    ids=lambda changes: next(iter(changes)),
)
def test_invalid_change_is_refused_beside_its_field(recruiter, recruiter_client, changes):
    response = recruiter_client.patch(f"/schools/{recruiter.school_id}", changes)

    assert response.json()["fields"].keys() == changes.keys()


def test_game_with_an_opening_cannot_be_removed(recruiter, recruiter_client, game):
    OpeningFactory(school=recruiter.school, game=game)

    response = recruiter_client.patch(f"/schools/{recruiter.school_id}", {"games": []})

    assert response.json()["fields"] == {
        "games": "Close your Skyfall opening before you remove Skyfall."
    }
