from django.db import models
from django.utils import timezone

from accounts.models import User
from core.models import UuidModel


class TargetType(models.TextChoices):
    USER = "user"
    MESSAGE = "message"
    CLIP = "clip"
    MATCH = "match"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    RESOLVED = "resolved"


class Report(UuidModel):
    reporter = models.ForeignKey(User, models.PROTECT, related_name="filed_reports")
    target_type = models.CharField(max_length=16, choices=TargetType)
    target_id = models.UUIDField(db_index=True)
    reason = models.CharField(max_length=1000)
    # The author of the target. Null for a match.
    reported_user = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="received_reports"
    )
    # A moderation.evidence.Evidence, copied at filing so that later edits cannot change it.
    evidence = models.JSONField()
    status = models.CharField(max_length=16, choices=ReportStatus, default=ReportStatus.OPEN)
    created_at = models.DateTimeField(default=timezone.now)

    # A resolved report with neither outcome was dismissed.
    is_content_removed = models.BooleanField(default=False)
    is_user_suspended = models.BooleanField(default=False)
    resolution_note = models.CharField(max_length=500, blank=True)
    resolved_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["status", "created_at", "id"], name="report_queue")]
