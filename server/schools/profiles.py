"""The profiles of verified schools: who sees them and who edits them."""

from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from accounts.models import Role, User, UserStatus
from audit.services import record_organizer_action
from core.errors import ForbiddenError, NotFoundError
from schools.directory import build_search_condition
from schools.models import RecruiterProfile, RecruiterStatus, School
from schools.permissions import is_verified_recruiter

SCHOOL_NOT_FOUND_MESSAGE = "This school isn't available."
LOOKUP_BY_FILTER = {
    "game_id": "games",
    "state": "state",
    "offers_scholarship": "offers_scholarship",
}


def filter_schools(query: dict[str, Any]) -> QuerySet[School]:
    """Return the verified schools, or with unlisted the rejected ones, that meet query."""
    lookups = {lookup: query[name] for name, lookup in LOOKUP_BY_FILTER.items() if name in query}
    condition = build_search_condition(query.get("q", ""))
    listing = Q(rejected=True) if query.get("unlisted") else Q(verified=True)
    return School.objects.filter(condition, listing, **lookups)


def get_verified_school(school_id: UUID) -> School:
    school = School.objects.filter(id=school_id, verified=True).first()
    if school is None:
        raise NotFoundError(SCHOOL_NOT_FOUND_MESSAGE)
    return school


def get_visible_school(viewer: User, school_id: UUID) -> School:
    """Return the school. An unverified one shows only to its own recruiters and to Organizers."""
    schools = School.objects.filter(id=school_id)
    if viewer.role != Role.ORGANIZER:
        schools = schools.filter(Q(verified=True) | Q(recruiters=viewer.id))
    school = schools.first()
    if school is None:
        raise NotFoundError(SCHOOL_NOT_FOUND_MESSAGE)
    return school


def can_edit_school(viewer: User, school_id: UUID) -> bool:
    if viewer.role == Role.ORGANIZER:
        return True
    return is_verified_recruiter(viewer) and viewer.recruiter_profile.school_id == school_id


def get_editable_school(viewer: User, school_id: UUID) -> School:
    if not can_edit_school(viewer, school_id):
        raise ForbiddenError("Only this school's verified recruiters can edit it.")
    return get_visible_school(viewer, school_id)


def record_school_edit(editor: User, school: School, summary: str) -> None:
    """Audit the edit when editor is an Organizer."""
    if editor.role == Role.ORGANIZER:
        record_organizer_action(editor, "school.update", school.id, summary)


def lock_school(school: School) -> School:
    """Lock the row of school until the transaction ends, and return its current values."""
    return School.objects.select_for_update(no_key=True).get(id=school.id)


def get_school_recruiters(school: School) -> QuerySet[RecruiterProfile]:
    recruiters = school.recruiters.filter(
        status=RecruiterStatus.VERIFIED, user__status=UserStatus.ACTIVE
    )
    return recruiters.order_by("applied_at")
