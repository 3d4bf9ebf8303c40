import pytest

from clips.models import Clip, ClipStatus
from clips.services import delete_player_clips, update_clip
from core.errors import NotFoundError
from players.models import Visibility
from schools.models import RecruiterStatus
from tests.client import create_client
from tests.factories.clips import ClipFactory
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory

pytestmark = pytest.mark.django_db


def list_titles(viewer, player):
    reply = create_client(viewer).get(f"/players/{player.pk}/clips")
    return [clip["title"] for clip in reply.data["results"]]


def test_owner_sees_clips_of_every_status_newest_first(player):
    for status in ClipStatus:
        ClipFactory(player=player, status=status, title=status)

    assert list_titles(player, player) == ["failed", "ready", "processing", "uploading"]


def test_others_see_only_ready_clips(player):
    for status in ClipStatus:
        ClipFactory(player=player, status=status, title=status)

    assert list_titles(RecruiterFactory(), player) == ["ready"]


def test_list_query_count_does_not_grow(client, player, django_assert_num_queries):
    ClipFactory.create_batch(5, player=player)

    with django_assert_num_queries(3):
        client.get(f"/players/{player.pk}/clips")


@pytest.mark.parametrize(
    ("create_viewer", "expected_status"),
    [
        (PlayerFactory, 404),
        (lambda: RecruiterFactory(status=RecruiterStatus.PENDING), 404),
        (RecruiterFactory, 200),
    ],
    ids=["player", "pending recruiter", "verified recruiter"],
)
def test_hidden_profile_clips_reach_only_verified_recruiters(create_viewer, expected_status):
    clip = ClipFactory(player__visibility=Visibility.RECRUITERS)
    viewer_client = create_client(create_viewer())

    assert viewer_client.get(f"/clips/{clip.id}").status_code == expected_status
    assert viewer_client.get(f"/players/{clip.player_id}/clips").status_code == expected_status


def test_clip_of_an_inactive_player_returns_404(client):
    clip = ClipFactory(player__is_active=False)

    assert client.get(f"/clips/{clip.id}").status_code == 404


def test_rename_changes_only_the_title(client, player):
    clip = ClipFactory(player=player)

    reply = client.patch(f"/clips/{clip.id}", {"title": " Retake ", "status": "failed"})

    assert (reply.data["title"], reply.data["status"]) == ("Retake", "ready")


def test_rename_of_a_clip_deleted_meanwhile_is_refused():
    clip = ClipFactory()
    Clip.objects.all().delete()

    with pytest.raises(NotFoundError):
        update_clip(clip, {"title": "Retake"})


def test_delete_removes_the_files_and_lowers_the_count(
    client, player, upload_clip, list_stored_files
):
    clip_id = upload_clip().data["id"]

    client.delete(f"/clips/{clip_id}")

    player.refresh_from_db()
    assert (player.ready_clip_count, list_stored_files()) == (0, [])


def test_deleting_a_players_clips_keeps_those_of_others(
    player, upload_clip, list_stored_files, django_capture_on_commit_callbacks
):
    upload_clip()
    other_clip = ClipFactory()

    with django_capture_on_commit_callbacks(execute=True):
        delete_player_clips(player.pk)

    assert (list(Clip.objects.all()), list_stored_files()) == ([other_clip], [])
