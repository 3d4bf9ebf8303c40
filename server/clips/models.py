import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone

from core.models import UuidModel
from games.models import Game
from players.models import PlayerProfile

MAX_CLIP_SIZE_BYTES = 200 * 1024 * 1024
MAX_CLIP_DURATION_SECONDS = 180
MAX_CLIPS_PER_PLAYER = 30


class ClipSource(models.TextChoices):
    UPLOAD = "upload"
    LINK = "link"


class ClipStatus(models.TextChoices):
    UPLOADING = "uploading"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


UNFINISHED_STATUSES = [ClipStatus.UPLOADING, ClipStatus.PROCESSING]


class Clip(UuidModel):
    player = models.ForeignKey(PlayerProfile, models.CASCADE, related_name="clips")
    # Chosen by the app and repeated on a retry, so that a retry adds no second clip.
    client_id = models.UUIDField(default=uuid.uuid4)
    game = models.ForeignKey(Game, models.PROTECT, related_name="clips")
    title = models.CharField(max_length=80)
    source = models.CharField(max_length=16, choices=ClipSource)
    # Empty for an upload.
    url = models.URLField(max_length=500, blank=True)
    duration_s = models.PositiveSmallIntegerField(null=True)
    status = models.CharField(max_length=16, choices=ClipStatus)
    # Written for the player. Empty unless status is failed.
    failure_reason = models.CharField(max_length=200, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    # Names in the default storage. The original exists only until processing ends.
    original_name = models.CharField(max_length=100, blank=True)
    video_name = models.CharField(max_length=100, blank=True)
    thumbnail_name = models.CharField(max_length=100, blank=True)

    # How often a worker has started on the original, and when the clip last made progress.
    attempt_count = models.PositiveSmallIntegerField(default=0)
    progressed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["player", "client_id"], name="one_clip_per_client_id"),
        ]
        indexes = [
            models.Index(
                fields=["progressed_at"],
                condition=Q(status__in=UNFINISHED_STATUSES),
                name="unfinished_clips",
            ),
        ]

    def get_file_names(self) -> list[str]:
        return [name for name in (self.original_name, self.video_name, self.thumbnail_name) if name]
