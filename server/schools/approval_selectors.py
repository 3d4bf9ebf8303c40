"""The Organizers' approval queues."""

from django.db.models import Prefetch, QuerySet

from accounts.models import UserStatus
from schools.directory import get_directory
from schools.models import RecruiterProfile, RecruiterStatus, School


def get_pending_recruiters() -> QuerySet[RecruiterProfile]:
    return RecruiterProfile.objects.filter(
        status=RecruiterStatus.PENDING, user__status=UserStatus.ACTIVE
    ).select_related("user", "school")


def get_requested_schools() -> QuerySet[School]:
    """Return the requested schools that await a decision, each with its pending_recruiters."""
    pending_recruiters = Prefetch(
        "recruiters", get_pending_recruiters().order_by("applied_at"), "pending_recruiters"
    )
    requested_schools = get_directory().filter(ipeds_id=None, verified=False)
    return requested_schools.prefetch_related(pending_recruiters)
