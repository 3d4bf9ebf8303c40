"""No list, count, notice, comparison or export reveals a hidden player or another's note."""

from datetime import timedelta

import pytest
from django.utils import timezone

from notifications.models import Notification
from players.models import PlayerProfile, SchoolFollow, Visibility
from recruiting.interest import follow_school
from recruiting.match_notices import send_new_match_notice
from recruiting.tasks import iterate_filter_owners, refresh_saved_filters, send_saved_filter_notices
from schools import approval_services
from schools.models import RecruiterStatus
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.players import PlayerFactory
from tests.factories.recruiting import SavedPlayerFactory, create_filter
from tests.factories.schools import RecruiterFactory, SchoolFactory

pytestmark = pytest.mark.django_db

READ_PATHS = [
    "/recruiter-home",
    "/saved-players",
    "/pipeline",
    "/pipeline/export",
    "/saved-filters",
    "/new-matches",
]


def deactivate_player(recruiter, player):
    PlayerProfile.objects.filter(pk=player.pk).update(is_active=False)


def revoke_recruiter(recruiter, player):
    recruiter.status = RecruiterStatus.REJECTED
    recruiter.save()


@pytest.fixture(params=[deactivate_player, revoke_recruiter])
def hidden_player(request, recruiter):
    """A saved follower and new match, whom recruiter can no longer see."""
    create_filter(recruiter)
    create_filter(recruiter, {"interested": True})
    player = SavedPlayerFactory(
        recruiter=recruiter, player__display_name="Hidden", player__visibility=Visibility.RECRUITERS
    ).player
    SchoolFollow.objects.create(player=player, school=recruiter.school)
    refresh_saved_filters()
    # Takes the player out of the recent changes, so only the visibility check can hide it.
    PlayerProfile.objects.update(changed_at="2020-01-01T00:00Z")
    request.param(recruiter, player)
    return player


@pytest.mark.parametrize("path", READ_PATHS)
def test_hidden_player_is_in_no_reply(hidden_player, recruiter_client, path):
    response = recruiter_client.get(path)

    assert response.status_code == 200
    assert b"Hidden" not in response.content
    assert str(hidden_player.pk).encode() not in response.content


def test_hidden_player_is_in_no_count(hidden_player, recruiter_client):
    home = recruiter_client.get("/recruiter-home").json()

    counts = [
        home["new_player_count"],
        home["interested_player_count"],
        *home["stage_counts"].values(),
        *(saved_filter["new_player_count"] for saved_filter in home["saved_filters"]),
    ]
    assert set(counts) == {0}


def test_hidden_player_is_in_no_notice(hidden_player):
    send_saved_filter_notices()

    assert not Notification.objects.exists()


def test_hidden_player_cannot_be_read_saved_or_compared(hidden_player, recruiter, recruiter_client):
    player_ids = f"{hidden_player.pk},{SavedPlayerFactory(recruiter=recruiter).player_id}"

    responses = [
        recruiter_client.get(f"/saved-players/{hidden_player.pk}"),
        recruiter_client.put(f"/saved-players/{hidden_player.pk}"),
        recruiter_client.get("/pipeline/comparison", {"player_ids": player_ids}),
    ]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize("path", [*READ_PATHS, "/saved-players/{id}", "/players/{id}"])
def test_note_of_a_colleague_is_in_no_reply(recruiter, path):
    player = SavedPlayerFactory(recruiter=recruiter, note="Private opinion").player
    colleague = RecruiterFactory(school=recruiter.school)
    SavedPlayerFactory(recruiter=colleague, player=player)

    response = create_client(colleague).get(path.format(id=player.pk))

    assert response.status_code == 200
    assert b"Private opinion" not in response.content


def test_followers_of_the_former_school_leave_the_new_matches(recruiter, recruiter_client):
    create_filter(recruiter, {"interested": True})
    follow_school(PlayerFactory().user, recruiter.school_id)
    refresh_saved_filters()
    PlayerProfile.objects.update(changed_at=timezone.now() - timedelta(days=1))

    recruiter_client.patch(f"/recruiters/{recruiter.pk}", {"school_id": SchoolFactory().id})

    assert recruiter_client.get("/new-matches").json()["results"] == []


def test_notice_names_no_hidden_player_to_a_recruiter_revoked_during_the_run(recruiter):
    create_filter(recruiter)
    PlayerFactory(visibility="recruiters")
    refresh_saved_filters()
    [owner] = iterate_filter_owners()
    approval_services.revoke_recruiter(OrganizerFactory(), recruiter.pk, reason="Left the school")

    send_new_match_notice(owner)

    assert not recruiter.user.notifications.filter(kind="saved_search").exists()
