"""Interest in both directions: follows and commitments, profile views and scouting."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from notifications.models import Notification, NotificationKind
from notifications.services import NotificationDraft, send_notifications
from players.models import SchoolFollow
from players.selectors import get_visible_player
from players.services import mark_player_changed
from recruiting.fit import get_best_fits
from recruiting.models import ProfileView
from recruiting.school_pages import get_viewing_player, summarize_school
from schools.models import School
from schools.profiles import get_school_recruiters, get_verified_school
from tournaments.choices import UNFINISHED_STATES
from tournaments.models import Registration, ScoutingSchool

PROFILE_VIEW_ORDERING = ["-viewed_at", "id"]
SCOUTING_ORDERING = ["-created_at", "id"]
# The columns that summarize_school reads.
SCHOOL_SUMMARY_COLUMNS = ["school__name", "school__logo"]


@transaction.atomic
def follow_school(viewer: User, school_id: UUID) -> None:
    SchoolFollow.objects.get_or_create(player_id=viewer.id, school=get_verified_school(school_id))
    mark_player_changed(viewer.id)


@transaction.atomic
def unfollow_school(viewer: User, school_id: UUID) -> None:
    SchoolFollow.objects.filter(player_id=viewer.id, school_id=school_id).delete()
    mark_player_changed(viewer.id)


def announce_commitment(player: User, school: School) -> None:
    """Notify each verified recruiter of school once, however often player commits."""
    kind, path = NotificationKind.SAVED_SEARCH, f"/players/{player.id}"
    earlier_notices = Notification.objects.filter(named_users=player, kind=kind, path=path)
    recruiters = get_school_recruiters(school).exclude(pk__in=earlier_notices.values("recipient"))
    title = f"{player.player_profile.display_name} committed to your school"
    send_notifications(
        [
            NotificationDraft(recruiter.pk, kind, title, path=path, named_user_ids=[player.id])
            for recruiter in recruiters
        ]
    )


@transaction.atomic
def commit_to_school(viewer: User, school_id: UUID) -> None:
    school = get_verified_school(school_id)
    mark_player_changed(viewer.id, committed_school=school)
    announce_commitment(viewer, school)


def withdraw_commitment(viewer: User) -> None:
    mark_player_changed(viewer.id, committed_school=None)


def record_profile_view(viewer: User, player_id: UUID) -> None:
    """Record that the school of viewer, a verified recruiter, viewed the profile today."""
    ProfileView.objects.get_or_create(
        player=get_visible_player(viewer, player_id),
        school_id=viewer.recruiter_profile.school_id,
        day=timezone.localdate(),
    )


def get_profile_views(viewer: User) -> QuerySet[ProfileView]:
    """Include unlisted schools, whose recruiters can still open the profile."""
    views = ProfileView.objects.filter(player_id=viewer.id)
    return views.select_related("school").only("viewed_at", *SCHOOL_SUMMARY_COLUMNS)


def get_scouting_schools(viewer: User) -> QuerySet[ScoutingSchool]:
    """Return the schools that scout the unfinished tournaments which viewer has entered."""
    registrations = Registration.objects.exclude_withdrawn().filter(
        player_id=viewer.id, tournament__state__in=UNFINISHED_STATES
    )
    scouting_schools = ScoutingSchool.objects.filter(
        tournament_id__in=registrations.values("tournament_id"), school__verified=True
    )
    return scouting_schools.select_related("school", "tournament").only(
        "created_at", "tournament__name", *SCHOOL_SUMMARY_COLUMNS
    )


def summarize_schools_with_fit(
    viewer: User, rows: list[ProfileView | ScoutingSchool]
) -> dict[UUID, dict[str, Any]]:
    """Map the school_id of each of rows to the school's summary."""
    player = get_viewing_player(viewer)
    fits = get_best_fits(player, [row.school_id for row in rows]) if player else {}
    return {
        row.school_id: {**summarize_school(row.school), "fit": fits.get(row.school_id)}
        for row in rows
    }
