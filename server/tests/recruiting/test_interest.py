from datetime import UTC, datetime, timedelta

import pytest

from notifications.models import Notification
from recruiting.models import ProfileView
from schools.models import RecruiterStatus
from tests.client import create_client
from tests.factories.players import GameEntryFactory, PlayerFactory
from tests.factories.recruiting import OpeningFactory
from tests.factories.schools import RecruiterFactory, SchoolFactory
from tests.factories.tournaments import RegistrationFactory
from tournaments.models import ScoutingSchool

pytestmark = pytest.mark.django_db


@pytest.fixture
def player(game):
    return GameEntryFactory(game=game).player


@pytest.fixture
def player_client(player):
    return create_client(player)


def list_results(client, path, **query):
    return client.get(path, query).json()["results"]


def count_interested_players(recruiter):
    return create_client(recruiter).get("/recruiter-home").json()["interested_player_count"]


def test_follower_is_interested_only_in_that_school(recruiter, player_client):
    player_client.put(f"/schools/{recruiter.school_id}/follow")
    player_client.put(f"/schools/{recruiter.school_id}/follow")

    assert count_interested_players(recruiter) == 1
    assert count_interested_players(RecruiterFactory()) == 0


def test_pending_recruiter_sees_no_followers(player_client):
    applicant = RecruiterFactory(status="pending")

    player_client.put(f"/schools/{applicant.school_id}/follow")

    assert count_interested_players(applicant) == 0


def test_unfollowing_ends_the_interest(recruiter, player_client):
    player_client.put(f"/schools/{recruiter.school_id}/follow")

    player_client.delete(f"/schools/{recruiter.school_id}/follow")

    assert count_interested_players(recruiter) == 0


def test_player_lists_followed_schools(player_client):
    followed_school, _ = SchoolFactory.create_batch(2)
    player_client.put(f"/schools/{followed_school.id}/follow")

    [school] = list_results(player_client, "/schools", followed=True)

    assert (school["name"], school["is_followed"]) == (followed_school.name, True)


def test_unverified_school_cannot_be_followed_or_committed_to(player_client):
    school = SchoolFactory(verified=False)

    assert player_client.put(f"/schools/{school.id}/follow").status_code == 404
    assert player_client.put("/me/commitment", {"school_id": school.id}).status_code == 404


def test_search_hides_a_committed_player_unless_asked(recruiter_client, player_client):
    player_client.put("/me/commitment", {"school_id": SchoolFactory().id})

    assert list_results(recruiter_client, "/players") == []
    assert len(list_results(recruiter_client, "/players", include_committed=True)) == 1


def test_withdrawn_commitment_returns_the_player_to_search(recruiter_client, player_client):
    player_client.put("/me/commitment", {"school_id": SchoolFactory().id})

    player_client.delete("/me/commitment")

    assert len(list_results(recruiter_client, "/players")) == 1


def test_commitment_notifies_only_the_schools_verified_recruiters(recruiter, player, player_client):
    RecruiterFactory(school=recruiter.school, status=RecruiterStatus.PENDING)
    RecruiterFactory()

    player_client.put("/me/commitment", {"school_id": recruiter.school_id})

    assert list(Notification.objects.values_list("recipient", "title", "path")) == [
        (recruiter.pk, f"{player.display_name} committed to your school", f"/players/{player.pk}")
    ]


def test_repeated_commitment_notifies_once(recruiter, player_client):
    for _ in range(2):
        player_client.put("/me/commitment", {"school_id": recruiter.school_id})
        player_client.delete("/me/commitment")

    assert Notification.objects.count() == 1


def test_profile_views_are_grouped_by_school_and_day(recruiter, player, time_machine):
    colleague = RecruiterFactory(school=recruiter.school)
    time_machine.move_to(datetime(2027, 1, 10, 12, tzinfo=UTC))
    for viewer, delay_hours in [(recruiter, 0), (colleague, 1), (recruiter, 24)]:
        time_machine.shift(timedelta(hours=delay_hours))
        create_client(viewer).post(f"/players/{player.pk}/views")

    views = list_results(create_client(player), "/me/profile-views")

    assert [view["viewed_at"][:10] for view in views] == ["2027-01-11", "2027-01-10"]


def test_profile_view_names_the_school_with_its_fit(recruiter, player, player_client, game):
    OpeningFactory(school=recruiter.school, game=game)
    create_client(recruiter).post(f"/players/{player.pk}/views")

    [view] = list_results(player_client, "/me/profile-views")

    assert view["school"] == {
        "id": str(recruiter.school_id),
        "name": recruiter.school.name,
        "logo_url": None,
        "fit": {"game_name": "Skyfall", "met_count": 1, "requirement_count": 1},
    }


def test_scouting_lists_only_unfinished_tournaments_that_the_player_entered(player, player_client):
    registrations = [
        RegistrationFactory(player=player.user, tournament__name="Winter Open"),
        RegistrationFactory(player=player.user, status="withdrawn"),
        RegistrationFactory(player=player.user, tournament__state="complete"),
        RegistrationFactory(),
    ]
    for registration in registrations:
        ScoutingSchool.objects.create(tournament=registration.tournament, school=SchoolFactory())

    rows = list_results(player_client, "/me/scouting-schools")

    assert [row["tournament_name"] for row in rows] == ["Winter Open"]


def test_home_shows_the_three_followers_with_the_highest_scores(recruiter, recruiter_client):
    for varsity_score in [1010, 1040, 1020, 1030]:
        follower = PlayerFactory(varsity_score=varsity_score)
        create_client(follower).put(f"/schools/{recruiter.school_id}/follow")

    home = recruiter_client.get("/recruiter-home").json()

    assert [card["varsity_score"] for card in home["interested_players"]] == [1040, 1030, 1020]
    assert home["interested_player_count"] == 4


@pytest.mark.parametrize("path", ["/me/profile-views", "/me/scouting-schools"])
def test_activity_query_count_does_not_grow(player, player_client, path, django_assert_num_queries):
    tournament = RegistrationFactory(player=player.user).tournament
    for school in SchoolFactory.create_batch(3):
        ScoutingSchool.objects.create(tournament=tournament, school=school)
        ProfileView.objects.create(player=player, school=school, day=tournament.starts_at.date())

    with django_assert_num_queries(4):
        assert len(list_results(player_client, path, limit=2)) == 2
