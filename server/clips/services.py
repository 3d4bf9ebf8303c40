"""Changes to clips. Each takes the player's row lock first, so one player's changes are serial."""

from uuid import UUID

from django.db import transaction

from clips.files import delete_files_after_commit
from clips.models import MAX_CLIPS_PER_PLAYER, Clip, ClipSource, ClipStatus
from clips.serializers import serialize_clip
from core.errors import ConflictError, NotFoundError
from core.events import get_user_group, publish_frame
from games.models import Game
from players.ledger import grant_profile_bonus_if_earned, lock_player
from players.models import PlayerProfile


def update_ready_clip_count(player_id: UUID) -> None:
    ready_clip_count = Clip.objects.filter(player_id=player_id, status=ClipStatus.READY).count()
    PlayerProfile.objects.filter(user_id=player_id).update(ready_clip_count=ready_clip_count)


def save_status_change(clip: Clip) -> None:
    """Save clip, apply what follows from its status and tell the owner's devices."""
    clip.save()
    if clip.status == ClipStatus.READY:
        update_ready_clip_count(clip.player_id)
        grant_profile_bonus_if_earned(clip.player_id)
    frame = {"type": "clip.updated", "clip": serialize_clip(clip, viewer_id=clip.player_id)}
    publish_frame(get_user_group(clip.player_id), frame)


def require_below_clip_limit(player_id: UUID, client_id: UUID) -> None:
    other_clips = Clip.objects.filter(player_id=player_id).exclude(client_id=client_id)
    if other_clips.count() >= MAX_CLIPS_PER_PLAYER:
        raise ConflictError(
            f"You have {MAX_CLIPS_PER_PLAYER} clips, which is the limit. "
            "Delete one to add another.",
            code="clip_limit",
        )


def lock_clip_for_attempt(player_id: UUID, client_id: UUID) -> tuple[Clip, bool]:
    """Return the clip of client_id, and whether an earlier attempt already delivered it.

    An undelivered clip is returned blank and unsaved, with the id of any attempt that it replaces.
    """
    player = lock_player(player_id)
    previous_clip = player.clips.filter(client_id=client_id).first()
    clip = Clip(player=player, client_id=client_id)
    if previous_clip is None:
        require_below_clip_limit(player_id, client_id)
        return clip, False
    if previous_clip.status in (ClipStatus.PROCESSING, ClipStatus.READY):
        return previous_clip, True
    delete_files_after_commit(previous_clip.get_file_names())
    clip.id = previous_clip.id
    previous_clip.delete()
    return clip, False


@transaction.atomic
def add_link_clip(player_id: UUID, *, client_id: UUID, title: str, game: Game, url: str) -> Clip:
    clip, is_delivered = lock_clip_for_attempt(player_id, client_id)
    if not is_delivered:
        clip.title, clip.game, clip.url = title, game, url
        clip.source, clip.status = ClipSource.LINK, ClipStatus.READY
        save_status_change(clip)
    return clip


@transaction.atomic
def update_clip(clip: Clip, changes: dict[str, object]) -> Clip:
    """Apply changes, which may hold title and game."""
    lock_player(clip.player_id)
    Clip.objects.filter(id=clip.id).update(**changes)
    updated_clip = Clip.objects.select_related("game").filter(id=clip.id).first()
    if updated_clip is None:
        raise NotFoundError
    return updated_clip


@transaction.atomic
def delete_clips(player_id: UUID, **filters: object) -> None:
    lock_player(player_id)
    clips = Clip.objects.filter(player_id=player_id, **filters)
    delete_files_after_commit([name for clip in clips for name in clip.get_file_names()])
    clips.delete()
    update_ready_clip_count(player_id)


def delete_clip(clip: Clip) -> None:
    """Delete clip with its files. A profile bonus that it earned stands."""
    delete_clips(clip.player_id, id=clip.id)


def delete_player_clips(player_id: UUID) -> None:
    """Delete all of a player's clips with their files. The PlayerProfile must still exist."""
    delete_clips(player_id)
