"""Stores an uploaded original and hands it to a worker."""

from typing import Any
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction

from clips.files import ORIGINALS_DIRECTORY, build_file_name, delete_files_after_commit
from clips.models import Clip, ClipSource, ClipStatus
from clips.processing import fail_clip, lock_current_clip
from clips.services import lock_clip_for_attempt, save_status_change
from clips.tasks import enqueue_processing
from core.errors import ConflictError
from games.models import Game

STORAGE_FAILURE_MESSAGE = "We couldn't save that upload. Upload the clip again."


def add_uploaded_clip(
    player_id: UUID, *, client_id: UUID, title: str, game: Game, file: File[Any]
) -> Clip:
    with transaction.atomic():
        clip, is_delivered = lock_clip_for_attempt(player_id, client_id)
        if is_delivered:
            return clip
        clip.title, clip.game = title, game
        clip.source, clip.status = ClipSource.UPLOAD, ClipStatus.UPLOADING
        clip.original_name = build_file_name(ORIGINALS_DIRECTORY, clip.id)
        save_status_change(clip)

    # Storing takes seconds on S3, so no transaction is open meanwhile.
    try:
        default_storage.save(clip.original_name, file)
    except Exception:
        fail_clip(clip, STORAGE_FAILURE_MESSAGE)
        raise
    return mark_clip_processing(clip)


def mark_clip_processing(clip: Clip) -> Clip:
    with transaction.atomic():
        current_clip = lock_current_clip(clip)
        if current_clip is not None:
            current_clip.status = ClipStatus.PROCESSING
            save_status_change(current_clip)
            enqueue_processing(current_clip.id)
            return current_clip
    delete_files_after_commit([clip.original_name])
    raise ConflictError("That clip was deleted or replaced while it was uploading.")
