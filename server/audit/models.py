from django.db import models
from django.utils import timezone

from accounts.models import User
from core.models import UuidModel


class AuditLogEntry(UuidModel):
    """One Organizer action. Rows are append-only, except that the purge erases note."""

    organizer = models.ForeignKey(User, models.PROTECT, related_name="audit_log_entries")
    # "<target type>.<verb>", such as "recruiter.approve".
    action = models.CharField(max_length=64)
    target_id = models.UUIDField(db_index=True)
    # A sentence for Organizers. It names no user: subject_user does, so that deletion hides it.
    summary = models.CharField(max_length=200)
    note = models.TextField(blank=True)
    subject_user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["-created_at", "id"], name="audit_newest_first")]
