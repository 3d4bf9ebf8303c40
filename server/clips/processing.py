"""Takes a clip from processing to ready or failed. Running it twice for one clip is harmless."""

from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from clips.files import (
    CLIPS_DIRECTORY,
    TEMPORARY_DIRECTORY_PREFIX,
    build_file_name,
    delete_files_after_commit,
)
from clips.models import Clip, ClipStatus
from clips.services import save_status_change
from clips.video import UnusableVideoError, convert_video
from notifications.models import NotificationKind
from notifications.services import NotificationDraft, send_notifications
from players.ledger import lock_player


def lock_current_clip(clip: Clip) -> Clip | None:
    """Return clip's row, or None if it has since been finished, replaced or deleted."""
    lock_player(clip.player_id)
    return Clip.objects.filter(
        id=clip.id, status=clip.status, original_name=clip.original_name
    ).first()


def finish_clip(clip: Clip, status: ClipStatus) -> None:
    delete_files_after_commit([clip.original_name])
    clip.original_name = ""
    clip.status = status
    save_status_change(clip)


@transaction.atomic
def fail_clip(clip: Clip, reason: str) -> None:
    current_clip = lock_current_clip(clip)
    if current_clip is None:
        return
    current_clip.failure_reason = reason
    finish_clip(current_clip, ClipStatus.FAILED)
    notification = NotificationDraft(
        recipient_id=clip.player_id,
        kind=NotificationKind.CLIP,
        title=f"“{current_clip.title}” wasn't added",
        body=reason,
        path=f"/players/{clip.player_id}/clips",
    )
    send_notifications([notification])


@transaction.atomic
def mark_clip_ready(clip: Clip, duration_s: int, video_name: str, thumbnail_name: str) -> None:
    current_clip = lock_current_clip(clip)
    if current_clip is None:
        delete_files_after_commit([video_name, thumbnail_name])
        return
    current_clip.duration_s = duration_s
    current_clip.video_name = video_name
    current_clip.thumbnail_name = thumbnail_name
    finish_clip(current_clip, ClipStatus.READY)


def store_output(clip_id: UUID, path: Path) -> str:
    with path.open("rb") as content:
        file_name = build_file_name(CLIPS_DIRECTORY, clip_id, path.suffix)
        return default_storage.save(file_name, File(content))


def process_clip(clip_id: UUID) -> None:
    clips = Clip.objects.filter(id=clip_id, status=ClipStatus.PROCESSING)
    clips.update(attempt_count=F("attempt_count") + 1, progressed_at=timezone.now())
    clip = clips.first()
    if clip is None:
        return

    with TemporaryDirectory(prefix=TEMPORARY_DIRECTORY_PREFIX) as output_directory:
        video_path = Path(output_directory, "video.mp4")
        thumbnail_path = Path(output_directory, "thumbnail.jpg")
        try:
            with default_storage.open(clip.original_name) as original:
                duration_s = convert_video(original, video_path, thumbnail_path)
        except UnusableVideoError as error:
            fail_clip(clip, str(error))
            return
        video_name = store_output(clip.id, video_path)
        thumbnail_name = store_output(clip.id, thumbnail_path)
        mark_clip_ready(clip, duration_s, video_name, thumbnail_name)
