import tempfile
from datetime import timedelta

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone
from kombu.exceptions import OperationalError

from clips import processing, tasks
from clips.models import Clip, ClipStatus
from tests.factories.clips import ClipFactory

# After-commit callbacks run as they do in a worker.
pytestmark = pytest.mark.django_db(transaction=True)


def resume_after(time_machine, minutes):
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))
    tasks.resume_stalled_clips()
    return Clip.objects.get()


@pytest.fixture
def stalled_clip(upload_clip, lose_tasks, monkeypatch):
    upload_clip()
    monkeypatch.undo()
    return Clip.objects.get()


def test_lost_task_is_queued_again(stalled_clip, time_machine):
    assert resume_after(time_machine, minutes=3).status == ClipStatus.READY


def test_recent_clip_is_left_to_its_worker(stalled_clip, time_machine):
    assert resume_after(time_machine, minutes=1).status == ClipStatus.PROCESSING


def test_upload_succeeds_while_the_broker_is_down(upload_clip, monkeypatch):
    def refuse_connection(*args, **options):
        raise OperationalError("connection refused")

    monkeypatch.setattr(tasks.process_clip, "apply_async", refuse_connection)

    assert upload_clip().data["status"] == "processing"


def test_clip_that_stopped_three_workers_fails(stalled_clip, time_machine, list_stored_files):
    Clip.objects.update(attempt_count=3)

    clip = resume_after(time_machine, minutes=3)

    assert (clip.status, clip.failure_reason) == (ClipStatus.FAILED, tasks.STALLED_MESSAGE)
    assert list_stored_files() == []


def test_interrupted_upload_fails(time_machine):
    ClipFactory(status=ClipStatus.UPLOADING, original_name="originals/missing")

    assert resume_after(time_machine, minutes=3).status == ClipStatus.FAILED


def test_repeated_task_changes_nothing(upload_clip, list_stored_files):
    clip_id = upload_clip().data["id"]
    file_names = list_stored_files()

    tasks.process_clip(clip_id)

    assert list_stored_files() == file_names


def test_late_failure_leaves_a_ready_clip_ready(stalled_clip):
    processing.process_clip(stalled_clip.id)

    processing.fail_clip(stalled_clip, tasks.STALLED_MESSAGE)

    assert Clip.objects.get().status == ClipStatus.READY


def test_clip_deleted_during_processing_leaves_no_file(
    stalled_clip, client, list_stored_files, monkeypatch
):
    store_output = processing.store_output

    def delete_clip_then_store(*args):
        client.delete(f"/clips/{stalled_clip.id}")
        return store_output(*args)

    monkeypatch.setattr(processing, "store_output", delete_clip_then_store)

    processing.process_clip(stalled_clip.id)

    assert (Clip.objects.count(), list_stored_files()) == (0, [])


class TestOrphanFiles:
    @pytest.fixture(autouse=True)
    def _isolate_temporary_directory(self, monkeypatch, tmp_path):
        monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))

    def test_only_files_without_a_clip_are_deleted(
        self, upload_clip, list_stored_files, time_machine
    ):
        upload_clip()
        file_names = list_stored_files()
        default_storage.save("originals/orphan", ContentFile(b"x"))
        default_storage.save("clips/orphan.mp4", ContentFile(b"x"))
        time_machine.move_to(timezone.now() + timedelta(hours=2))

        tasks.delete_orphan_files()

        assert list_stored_files() == file_names

    def test_recent_file_is_kept(self, list_stored_files):
        default_storage.save("clips/recent.mp4", ContentFile(b"x"))

        tasks.delete_orphan_files()

        assert list_stored_files() == ["clips/recent.mp4"]

    def test_temporary_directory_of_a_killed_worker_is_deleted(self, tmp_path, time_machine):
        directory = tmp_path / "firstpick-clip-abc"
        directory.mkdir()
        time_machine.move_to(timezone.now() + timedelta(hours=2))

        tasks.delete_orphan_files()

        assert not directory.exists()
