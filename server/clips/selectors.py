from uuid import UUID

from django.db.models import Q, QuerySet

from accounts.models import User
from clips.models import Clip, ClipStatus
from core.errors import ForbiddenError, NotFoundError
from players.selectors import build_visibility_condition, get_visible_player

CLIP_NOT_FOUND_MESSAGE = "This clip isn't available."


def get_listed_clips(viewer: User) -> QuerySet[Clip]:
    """Return the ready clips and the viewer's own, without regard to profile visibility."""
    is_listed = Q(status=ClipStatus.READY) | Q(player_id=viewer.id)
    return Clip.objects.filter(is_listed).select_related("game")


def get_player_clips(viewer: User, player_id: UUID) -> QuerySet[Clip]:
    return get_listed_clips(viewer).filter(player=get_visible_player(viewer, player_id))


def get_visible_clips(viewer: User) -> QuerySet[Clip]:
    return get_listed_clips(viewer).filter(build_visibility_condition(viewer, prefix="player__"))


def get_visible_clip(viewer: User, clip_id: UUID) -> Clip:
    """Return the clip. A hidden player's clip raises the same NotFoundError as a missing one."""
    clip = get_visible_clips(viewer).filter(id=clip_id).first()
    if clip is None:
        raise NotFoundError(CLIP_NOT_FOUND_MESSAGE)
    return clip


def get_own_clip(viewer: User, clip_id: UUID) -> Clip:
    clip = get_visible_clip(viewer, clip_id)
    if clip.player_id != viewer.id:
        raise ForbiddenError("You can only change your own clips.")
    return clip
