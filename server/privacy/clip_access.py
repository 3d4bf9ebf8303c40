"""Decides whether a signed clip URL still works for the viewer to whom it was issued."""

from uuid import UUID

from accounts.models import Role, User, UserStatus
from clips.models import Clip
from clips.selectors import get_visible_clips
from moderation.models import Report


def is_reported_clip(clip_id: UUID) -> bool:
    reports = Report.objects.filter(target_id=clip_id)
    owner_ids = Clip.objects.filter(id=clip_id).values("player_id")
    return reports.filter(reported_user__in=owner_ids).exists()


def can_view_clip_files(viewer_id: UUID, clip_id: UUID) -> bool:
    active_users = User.objects.filter(status=UserStatus.ACTIVE)
    viewer = active_users.select_related("recruiter_profile").filter(id=viewer_id).first()
    if viewer is None:
        return False
    if get_visible_clips(viewer).filter(id=clip_id).exists():
        return True
    # An Organizer still reviews a reported clip after its owner is suspended or deleted.
    return viewer.role == Role.ORGANIZER and is_reported_clip(clip_id)
