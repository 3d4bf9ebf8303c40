"""The names and the removal of clip files."""

import secrets
import shutil
import tempfile
from collections.abc import Iterable
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from clips.models import Clip

# config.media serves CLIPS_DIRECTORY and never ORIGINALS_DIRECTORY.
CLIPS_DIRECTORY = "clips"
ORIGINALS_DIRECTORY = "originals"
TEMPORARY_DIRECTORY_PREFIX = "firstpick-clip-"
# A younger file may belong to an upload or a worker that has not saved its row yet.
ORPHAN_MIN_AGE = timedelta(hours=1)


def build_file_name(directory: str, clip_id: UUID, suffix: str = "") -> str:
    """Return a new name each time, so that two attempts at one clip never share a file."""
    return f"{directory}/{clip_id}-{secrets.token_hex(4)}{suffix}"


def delete_files_after_commit(file_names: Iterable[str]) -> None:
    def delete_files() -> None:
        for file_name in file_names:
            default_storage.delete(file_name)

    # With robust=True a storage failure is logged, and delete_orphan_files removes the rest.
    transaction.on_commit(delete_files, robust=True)


def list_file_names(directory: str) -> list[str]:
    try:
        return [f"{directory}/{name}" for name in default_storage.listdir(directory)[1]]
    except FileNotFoundError:
        return []


def delete_orphan_files() -> None:
    """Delete the files that a killed process or a failed deletion left without a clip."""
    cutoff = timezone.now() - ORPHAN_MIN_AGE
    orphan_names = {*list_file_names(CLIPS_DIRECTORY), *list_file_names(ORIGINALS_DIRECTORY)}
    rows = Clip.objects.values_list("original_name", "video_name", "thumbnail_name")
    for file_names in rows.iterator():
        orphan_names.difference_update(file_names)
    for file_name in orphan_names:
        if (
            default_storage.exists(file_name)
            and default_storage.get_modified_time(file_name) < cutoff
        ):
            default_storage.delete(file_name)

    for directory in Path(tempfile.gettempdir()).glob(f"{TEMPORARY_DIRECTORY_PREFIX}*"):
        if directory.stat().st_mtime < cutoff.timestamp():
            shutil.rmtree(directory)
