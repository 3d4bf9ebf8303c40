from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from clips import files, processing
from clips.models import UNFINISHED_STATUSES, Clip, ClipStatus
from core.failures import isolate_failure
from core.jobs import enqueue_after_commit

PROCESSING_TIMEOUT = timedelta(minutes=2)
MAX_PROCESSING_ATTEMPTS = 3
STALLED_MESSAGE = "We couldn't finish that clip. Upload it again, or paste a link to it."


@shared_task(time_limit=int(PROCESSING_TIMEOUT.total_seconds()))
def process_clip(clip_id: str) -> None:
    processing.process_clip(UUID(clip_id))


def enqueue_processing(clip_id: UUID) -> None:
    # If Redis is down, resume_stalled_clips follows up.
    enqueue_after_commit(process_clip, str(clip_id))


def resume_clip(clip: Clip) -> None:
    if clip.status == ClipStatus.UPLOADING or clip.attempt_count >= MAX_PROCESSING_ATTEMPTS:
        processing.fail_clip(clip, STALLED_MESSAGE)
    else:
        Clip.objects.filter(id=clip.id).update(progressed_at=timezone.now())
        enqueue_processing(clip.id)


@shared_task
def resume_stalled_clips() -> None:
    """Requeue each clip whose task was lost, and fail those that cannot finish."""
    stalled_clips = Clip.objects.filter(
        status__in=UNFINISHED_STATUSES, progressed_at__lt=timezone.now() - PROCESSING_TIMEOUT
    )
    for clip in stalled_clips:
        with isolate_failure("resume_clip", clip.id):
            resume_clip(clip)


@shared_task
def delete_orphan_files() -> None:
    files.delete_orphan_files()
