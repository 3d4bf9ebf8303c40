import pytest

from schools.approval_services import unlist_school
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def follower(recruiter):
    """A player who followed the recruiter's school before it was unlisted."""
    player = PlayerFactory()
    create_client(player).put(f"/schools/{recruiter.school_id}/follow")
    unlist_school(OrganizerFactory(), recruiter.school_id, reason="Not a college")
    return player


def test_interested_filter_finds_no_follower(recruiter, follower):
    response = create_client(recruiter).get("/players", {"interested": True})

    assert response.json()["results"] == []


def test_card_does_not_mark_the_follower(recruiter, follower):
    [card] = create_client(recruiter).get("/players").json()["results"]

    assert not card["is_interested"]


def test_player_still_sees_the_schools_view(recruiter, follower):
    create_client(recruiter).post(f"/players/{follower.pk}/views")

    [view] = create_client(follower).get("/me/profile-views").json()["results"]
    assert view["school"]["name"] == recruiter.school.name
