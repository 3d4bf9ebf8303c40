"""A recruiter's own changes: applying, editing the profile and applying again."""

from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from limits import RateLimitItemPerDay

from accounts.models import Role, User
from accounts.services import announce_account_change, complete_onboarding
from core.errors import InvalidFieldError
from core.rate_limits import RateLimit
from notifications.models import Notification, NotificationKind
from notifications.services import notify_organizers
from schools.directory import get_directory, get_or_request_school
from schools.models import RecruiterProfile, RecruiterStatus, School

DEFAULT_DISPLAY_NAME = "Coach"
SCHOOL_REQUEST_LIMIT = RateLimit(
    "school-requests",
    RateLimitItemPerDay(5),
    "You've requested 5 schools today. Pick one from the list, or try again tomorrow.",
)


class SchoolRequest(TypedDict):
    name: str
    state: str


def delete_saved_search_notices(recruiter: RecruiterProfile) -> None:
    """Call when recruiter loses verification: these notices can name recruiters-only players."""
    Notification.objects.filter(
        recipient_id=recruiter.pk, kind=NotificationKind.SAVED_SEARCH
    ).delete()


def announce_application(school: School) -> None:
    notify_organizers(
        NotificationKind.ACCOUNT, "A recruiter applied", body=school.name, path="/approvals"
    )


def resolve_school(
    user: User, school_id: UUID | None, school_request: SchoolRequest | None
) -> School:
    if school_request is not None:
        SCHOOL_REQUEST_LIMIT.enforce(user.id)
        return get_or_request_school(**school_request)
    # The lock orders this against an Organizer who is rejecting the school.
    school = (
        get_directory().select_for_update(no_key=True).filter(id=school_id).first()
        if school_id
        else None
    )
    if school is None:
        raise InvalidFieldError("school_id", "Pick your school from the list, or request it.")
    return school


@transaction.atomic
def create_recruiter(
    user: User,
    *,
    title: str,
    display_name: str = DEFAULT_DISPLAY_NAME,
    school_id: UUID | None = None,
    school_request: SchoolRequest | None = None,
) -> RecruiterProfile:
    complete_onboarding(user, Role.RECRUITER)
    school = resolve_school(user, school_id, school_request)
    announce_application(school)
    return RecruiterProfile.objects.create(
        user=user, school=school, display_name=display_name, title=title
    )


@transaction.atomic
def update_recruiter(
    user: User,
    *,
    title: str | None = None,
    display_name: str | None = None,
    school_id: UUID | None = None,
    school_request: SchoolRequest | None = None,
) -> RecruiterProfile:
    """Save the given fields. A new name or school, or any save after a rejection, applies again."""
    recruiter = RecruiterProfile.objects.select_for_update(no_key=True).get(user=user)
    is_same_school = school_request is None and school_id in (None, recruiter.school_id)
    if is_same_school and recruiter.status == RecruiterStatus.VERIFIED:
        # Its page may be unlisted, which takes it out of the directory.
        school = recruiter.school
    else:
        # Without a new school, this refuses an application to a school that has been rejected.
        school = resolve_school(user, school_id or recruiter.school_id, school_request)
    display_name = display_name or recruiter.display_name
    is_new_identity = (display_name, school.id) != (recruiter.display_name, recruiter.school_id)
    if is_new_identity or recruiter.status == RecruiterStatus.REJECTED:
        if recruiter.status != RecruiterStatus.PENDING:
            announce_application(school)
        recruiter.status = RecruiterStatus.PENDING
        recruiter.rejection_reason = ""
        recruiter.applied_at = timezone.now()
        delete_saved_search_notices(recruiter)
    recruiter.school = school
    recruiter.title = title or recruiter.title
    recruiter.display_name = display_name
    recruiter.save()
    announce_account_change(user.id)
    return recruiter
