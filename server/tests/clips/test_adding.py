import uuid

import pytest
from django.core.files.storage import FileSystemStorage

from clips import serializers, video
from clips.models import Clip, ClipStatus
from clips.services import delete_clip
from core.events import get_user_group
from tests.factories.clips import ClipFactory

pytestmark = pytest.mark.django_db

CLIENT_ID = str(uuid.uuid4())


def test_upload_becomes_ready_with_signed_urls(client, upload_clip):
    reply = upload_clip()

    clip = client.get(f"/clips/{reply.data['id']}").data
    assert (reply.status_code, reply.data["status"]) == (201, "processing")
    assert (clip["status"], clip["duration_s"], clip["source"]) == ("ready", 2, "upload")
    assert ".mp4?expires=" in clip["url"]
    assert ".jpg?expires=" in clip["thumbnail_url"]


def test_original_is_deleted_after_processing(upload_clip, list_stored_files):
    upload_clip()

    clip = Clip.objects.get()
    assert list_stored_files() == sorted([clip.video_name, clip.thumbnail_name])


def test_owner_gets_a_frame_for_each_status(upload_clip, player, published_frames):
    upload_clip()

    frames = published_frames[get_user_group(player.pk)]
    statuses = [frame["clip"]["status"] for frame in frames if frame["type"] == "clip.updated"]
    assert statuses == ["uploading", "processing", "ready"]


def test_processing_works_on_a_storage_without_paths(upload_clip, settings):
    settings.STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}

    upload_clip()

    assert Clip.objects.get().status == ClipStatus.READY


def test_empty_file_is_refused(upload_clip):
    reply = upload_clip(b"")

    assert reply.data["fields"] == {"file": "That file is empty. Pick another clip."}
    assert not Clip.objects.exists()


def test_file_one_byte_over_the_limit_is_refused(upload_clip, video_content, monkeypatch):
    monkeypatch.setattr(serializers, "MAX_CLIP_SIZE_BYTES", len(video_content) - 1)

    assert upload_clip().status_code == 413


def test_non_video_fails_and_leaves_no_file(upload_clip, list_stored_files):
    upload_clip(b"Not a video. " * 100)

    clip = Clip.objects.get()
    assert (clip.status, clip.failure_reason) == (ClipStatus.FAILED, video.UNREADABLE_MESSAGE)
    assert list_stored_files() == []


def test_failure_notifies_the_player(upload_clip, player):
    upload_clip(b"Not a video.")

    assert player.user.notifications.get().body == video.UNREADABLE_MESSAGE


def test_storage_failure_marks_the_clip_failed(upload_clip, monkeypatch):
    def raise_disk_full(*args):
        raise OSError("no space left on device")

    monkeypatch.setattr(FileSystemStorage, "save", raise_disk_full)

    with pytest.raises(OSError, match="no space"):
        upload_clip()

    assert Clip.objects.get().status == ClipStatus.FAILED


def test_clip_deleted_while_being_stored_leaves_no_file(
    upload_clip, list_stored_files, monkeypatch
):
    save = FileSystemStorage.save

    def delete_clip_then_save(*args):
        Clip.objects.all().delete()
        return save(*args)

    monkeypatch.setattr(FileSystemStorage, "save", delete_clip_then_save)

    assert upload_clip().status_code == 409
    assert list_stored_files() == []


def test_retry_after_a_lost_reply_adds_no_duplicate(upload_clip, list_stored_files):
    first_reply = upload_clip(client_id=CLIENT_ID)

    second_reply = upload_clip(client_id=CLIENT_ID)

    assert second_reply.data["id"] == first_reply.data["id"]
    assert len(list_stored_files()) == 2


def test_retry_replaces_the_failed_clip(upload_clip):
    upload_clip(b"Not a video.", client_id=CLIENT_ID)

    upload_clip(client_id=CLIENT_ID)

    clip = Clip.objects.get()
    assert (clip.status, clip.failure_reason) == (ClipStatus.READY, "")


def test_client_id_of_another_player_is_independent(add_link, player):
    ClipFactory(client_id=CLIENT_ID)

    assert add_link(client_id=CLIENT_ID).data["player_id"] == str(player.pk)


def test_link_is_ready_at_once(add_link):
    clip = add_link(url="youtu.be/aB3_dE6-gH9").data

    assert (clip["status"], clip["source"], clip["site_name"]) == ("ready", "link", "YouTube")
    assert clip["url"] == "https://youtu.be/aB3_dE6-gH9"


def test_repeated_link_adds_no_duplicate(add_link):
    add_link(client_id=CLIENT_ID)
    add_link(client_id=CLIENT_ID)

    assert Clip.objects.count() == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"title": "a" * 81},
        {"title": "Ace, email maya@example.com"},
        {"game_id": uuid.UUID(int=1)},
        {"game_id": "valorant"},
        {"url": "https://video.example/1"},
    ],
)
def test_invalid_field_is_named(add_link, fields):
    assert add_link(**fields).data["fields"].keys() == fields.keys()


def test_file_with_link_is_refused(upload_clip):
    reply = upload_clip(url="https://vimeo.com/123")

    assert reply.data["message"] == "Add either a video file or a link."


def test_clip_past_the_limit_is_refused(upload_clip, player, game, list_stored_files):
    ClipFactory.create_batch(30, player=player, game=game)

    reply = upload_clip()

    assert (reply.status_code, reply.data["code"]) == (409, "clip_limit")
    assert list_stored_files() == []


def test_failed_clip_can_be_retried_at_the_limit(upload_clip, player, game):
    ClipFactory.create_batch(29, player=player, game=game)
    ClipFactory(player=player, client_id=CLIENT_ID, status=ClipStatus.FAILED)

    assert upload_clip(client_id=CLIENT_ID).status_code == 201


def test_check_refuses_a_title_with_contact_information(client, game):
    reply = client.post("/clips/check", {"title": "maya@example.com", "game_id": game.id})

    assert reply.data["fields"].keys() == {"title"}


def test_check_refuses_a_clip_past_the_limit(client, player, game):
    ClipFactory.create_batch(30, player=player, game=game)

    reply = client.post("/clips/check", {"title": "Ace", "game_id": game.id})

    assert reply.data["code"] == "clip_limit"


def test_first_ready_clip_grants_the_bonus(upload_clip, player):
    upload_clip()

    player.refresh_from_db()
    assert (player.varsity_score, player.ready_clip_count) == (1050, 1)


def test_failed_clip_grants_no_bonus(upload_clip, player):
    upload_clip(b"Not a video.")

    player.refresh_from_db()
    assert (player.varsity_score, player.ready_clip_count) == (1000, 0)


def test_deleting_a_clip_and_adding_another_grants_no_second_bonus(add_link, player):
    add_link()
    delete_clip(Clip.objects.get())

    add_link()

    player.refresh_from_db()
    assert player.varsity_score == 1050
