"""What Organizers read. The views restrict all of it to Organizers."""

from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User, UserStatus
from audit.models import AuditLogEntry
from messaging.selectors import PROFILE_RELATIONS
from moderation.models import Report, ReportStatus
from players.search import build_row_condition
from players.search_terms import find_terms_starting_with, split_query
from schools.approval_selectors import get_pending_recruiters, get_requested_schools
from schools.models import RecruiterProfile


def list_profile_relations(*user_fields: str) -> list[str]:
    return [f"{field}__{relation}" for field in user_fields for relation in PROFILE_RELATIONS]


def get_reports() -> QuerySet[Report]:
    return Report.objects.select_related(*list_profile_relations("reporter", "reported_user"))


def get_audit_log() -> QuerySet[AuditLogEntry]:
    return AuditLogEntry.objects.select_related(
        "organizer", *list_profile_relations("subject_user")
    )


def get_users() -> QuerySet[User]:
    return User.objects.exclude(status=UserStatus.DELETED).select_related(*PROFILE_RELATIONS)


def get_user(user_id: UUID) -> User:
    return get_object_or_404(get_users(), id=user_id)


def build_user_search_condition(text: str, row_limit: int) -> Q:
    """Match a whole email address, a player's name or tag, or a recruiter's name or school."""
    if "@" in text:
        return Q(email=text.lower())
    is_matching_player = Q()
    for word in split_query(text):
        is_matching_player &= build_row_condition(find_terms_starting_with(word), row_limit)
    recruiters = RecruiterProfile.objects.filter(
        Q(display_name__icontains=text) | Q(school__name__icontains=text)
    )
    return is_matching_player | Q(id__in=recruiters.values("user_id"))


def count_console_tasks() -> dict[str, int]:
    return {
        "open_reports": Report.objects.filter(status=ReportStatus.OPEN).count(),
        "pending_recruiters": get_pending_recruiters().count(),
        "requested_schools": get_requested_schools().count(),
    }
