"""Organizers' decisions on recruiters and schools."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User, UserStatus
from accounts.services import announce_account_change
from audit.services import record_organizer_action
from core.errors import ConflictError
from notifications.models import NotificationKind
from notifications.services import NotificationDraft, send_notifications
from notifications.tasks import enqueue_account_email
from schools.models import RecruiterProfile, RecruiterStatus, School
from schools.profiles import get_school_recruiters, get_visible_school, lock_school
from schools.recruiter_services import delete_saved_search_notices

STATUS_CONFLICT_MESSAGES = {
    RecruiterStatus.PENDING: "This application has already been reviewed.",
    RecruiterStatus.VERIFIED: "This recruiter isn't verified.",
}


def lock_recruiter(recruiter_id: UUID, expected_status: RecruiterStatus) -> RecruiterProfile:
    recruiters = RecruiterProfile.objects.exclude(user__status=UserStatus.DELETED)
    recruiter = get_object_or_404(
        recruiters.select_for_update(of=["self"], no_key=True), pk=recruiter_id
    )
    if recruiter.status != expected_status:
        raise ConflictError(STATUS_CONFLICT_MESSAGES[expected_status], code="already_reviewed")
    return recruiter


def lock_requested_school(school_id: UUID) -> School:
    school = get_object_or_404(
        School.objects.select_for_update(no_key=True), id=school_id, ipeds_id=None
    )
    if school.verified or school.rejected:
        raise ConflictError("This school has already been reviewed.", code="already_reviewed")
    return school


def notify_recruiter(recruiter: RecruiterProfile, title: str, body: str) -> None:
    draft = NotificationDraft(recruiter.pk, NotificationKind.ACCOUNT, title, body, path="/")
    send_notifications([draft])
    # A review can take days, and a closed app shows no notice.
    enqueue_account_email(
        recruiter.pk, "An update on your FirstPick account", f"{title}\n\n{body}\n"
    )
    announce_account_change(recruiter.pk)


def mark_recruiter_rejected(recruiter: RecruiterProfile, title: str, reason: str) -> None:
    recruiter.status = RecruiterStatus.REJECTED
    recruiter.rejection_reason = reason
    recruiter.save(update_fields=["status", "rejection_reason"])
    notify_recruiter(recruiter, title, reason)


def record_recruiter_decision(
    organizer: User, recruiter: RecruiterProfile, verb: str, summary: str
) -> None:
    record_organizer_action(
        organizer,
        f"recruiter.{verb}",
        recruiter.pk,
        f"{summary} at {recruiter.school.name}",
        note=recruiter.rejection_reason,
        subject_user_id=recruiter.pk,
    )


@transaction.atomic
def approve_recruiter(
    organizer: User,
    recruiter_id: UUID,
    *,
    school_id: UUID | None = None,
    display_name: str | None = None,
) -> RecruiterProfile:
    """Verify the recruiter and their school. The keywords are what the Organizer saw."""
    recruiter = lock_recruiter(recruiter_id, RecruiterStatus.PENDING)
    if school_id not in (None, recruiter.school_id):
        raise ConflictError("This recruiter has changed their school. Review them again.")
    if display_name not in (None, recruiter.display_name):
        raise ConflictError("This recruiter has changed their name. Review them again.")
    School.objects.filter(id=recruiter.school_id, rejected=False).update(verified=True)
    recruiter.status = RecruiterStatus.VERIFIED
    recruiter.save(update_fields=["status"])
    record_recruiter_decision(organizer, recruiter, "approve", "Approved a recruiter")
    notify_recruiter(
        recruiter, "You're verified", f"You can now message players for {recruiter.school.name}."
    )
    return recruiter


@transaction.atomic
def reject_recruiter(organizer: User, recruiter_id: UUID, *, reason: str) -> RecruiterProfile:
    recruiter = lock_recruiter(recruiter_id, RecruiterStatus.PENDING)
    mark_recruiter_rejected(recruiter, "We couldn't verify you", reason)
    record_recruiter_decision(organizer, recruiter, "reject", "Rejected a recruiter")
    return recruiter


@transaction.atomic
def revoke_recruiter(organizer: User, recruiter_id: UUID, *, reason: str) -> RecruiterProfile:
    recruiter = lock_recruiter(recruiter_id, RecruiterStatus.VERIFIED)
    delete_saved_search_notices(recruiter)
    mark_recruiter_rejected(recruiter, "Your verification was removed", reason)
    record_recruiter_decision(organizer, recruiter, "revoke", "Revoked a recruiter's verification")
    return recruiter


@transaction.atomic
def approve_school(organizer: User, school_id: UUID) -> School:
    """Verify a requested school. Its recruiters still need their own approval."""
    school = lock_requested_school(school_id)
    school.verified = True
    school.save(update_fields=["verified"])
    record_organizer_action(organizer, "school.approve", school.id, f"Approved {school.name}")
    for recruiter in school.recruiters.filter(status=RecruiterStatus.PENDING):
        notify_recruiter(
            recruiter, f"{school.name} was added", "We're still reviewing your own application."
        )
    return school


@transaction.atomic
def reject_school(organizer: User, school_id: UUID, *, reason: str) -> School:
    """Remove a requested school from the directory and reject its pending recruiters."""
    pending_recruiters = RecruiterProfile.objects.filter(
        school_id=school_id, status=RecruiterStatus.PENDING
    )
    # Recruiters are locked before their school, as approve_recruiter and update_recruiter do.
    list(pending_recruiters.select_for_update(no_key=True).order_by("pk"))
    school = lock_requested_school(school_id)
    school.rejected = True
    school.save(update_fields=["rejected"])
    record_organizer_action(
        organizer, "school.reject", school.id, f"Rejected {school.name}", note=reason
    )
    for recruiter in pending_recruiters:
        mark_recruiter_rejected(recruiter, f"We couldn't add {school.name}", reason)
    return school


@transaction.atomic
def unlist_school(organizer: User, school_id: UUID, *, reason: str) -> School:
    """Hide a verified school's page and directory entry. Its recruiters stay verified."""
    school = lock_school(get_visible_school(organizer, school_id))
    if not school.verified:
        raise ConflictError("This school isn't listed.", code="already_reviewed")
    school.verified, school.rejected = False, True
    school.save(update_fields=["verified", "rejected"])
    record_organizer_action(
        organizer, "school.unlist", school.id, f"Unlisted {school.name}", note=reason
    )
    for recruiter in get_school_recruiters(school):
        notify_recruiter(recruiter, "Your school's page was unlisted", reason)
    return school


@transaction.atomic
def relist_school(organizer: User, school_id: UUID) -> School:
    """Verify a school that was unlisted or rejected."""
    school = lock_school(get_visible_school(organizer, school_id))
    if not school.rejected:
        raise ConflictError("This school isn't unlisted.", code="already_reviewed")
    school.verified, school.rejected = True, False
    school.save(update_fields=["verified", "rejected"])
    record_organizer_action(organizer, "school.relist", school.id, f"Relisted {school.name}")
    for recruiter in get_school_recruiters(school):
        notify_recruiter(
            recruiter, "Your school's page is listed again", f"Players can find {school.name}."
        )
    return school
