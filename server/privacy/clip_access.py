"""Decides whether a signed clip URL still works for the viewer to whom it was issued."""

from uuid import UUID

from django.db.models import Exists

from accounts.models import Role, User, UserStatus
from clips.models import Clip
from clips.selectors import get_visible_clips
from moderation.models import Report


def is_reported_clip(clip_id: UUID) -> bool:
    return Clip.objects.filter(
        Exists(Report.objects.filter(target_id=clip_id)), id=clip_id
    ).exists()


def can_view_clip_files(viewer_id: UUID, clip_id: UUID) -> bool:
    active_users = User.objects.filter(status=UserStatus.ACTIVE)
    viewer = active_users.select_related("recruiter_profile").filter(id=viewer_id).first()
    if viewer is None:
        return False
    if get_visible_clips(viewer).filter(id=clip_id).exists():
        return True
    # An Organizer still reviews a reported clip after its owner is suspended or deleted.
    return viewer.role == Role.ORGANIZER and is_reported_clip(clip_id)
