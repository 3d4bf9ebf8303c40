"""A recruiter's saved players, with their stages and notes."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Count, QuerySet

from accounts.models import User
from core.errors import ConflictError, NotFoundError
from players.selectors import get_visible_player
from recruiting.access import build_visible_row_condition, lock_recruiter
from recruiting.models import SavedPlayer, Stage

MAX_SAVED_PLAYERS = 2000
NOT_SAVED_MESSAGE = "That player isn't in your saved list."
SAVED_PLAYER_ORDERING = ["-created_at", "id"]
SAVED_PLAYER_COLUMNS = ["id", "player_id", "stage", "note", "created_at"]


def get_saved_players(viewer: User) -> QuerySet[SavedPlayer]:
    """Return the viewer's saved players, without those whom the viewer can no longer see."""
    return SavedPlayer.objects.filter(build_visible_row_condition(viewer), recruiter_id=viewer.id)


def get_saved_player(viewer: User, player_id: UUID) -> SavedPlayer:
    saved_player = get_saved_players(viewer).filter(player_id=player_id).first()
    if saved_player is None:
        raise NotFoundError(NOT_SAVED_MESSAGE)
    return saved_player


def count_stages(viewer: User) -> dict[str, int]:
    counts = get_saved_players(viewer).values_list("stage").annotate(Count("id"))
    return dict.fromkeys(Stage.values, 0) | dict(counts)


@transaction.atomic
def save_player(viewer: User, player_id: UUID, changes: dict[str, Any]) -> SavedPlayer:
    """Save the player if needed, then apply changes, which may hold stage and note."""
    player = get_visible_player(viewer, player_id)
    lock_recruiter(viewer)
    saved_player, is_created = SavedPlayer.objects.update_or_create(
        recruiter_id=viewer.id, player=player, defaults=changes
    )
    if is_created and get_saved_players(viewer).count() > MAX_SAVED_PLAYERS:
        raise ConflictError(
            f"You can save up to {MAX_SAVED_PLAYERS:,} players. Remove one first.",
            code="saved_player_limit",
        )
    return saved_player


def remove_saved_player(viewer: User, player_id: UUID) -> None:
    SavedPlayer.objects.filter(recruiter_id=viewer.id, player_id=player_id).delete()


def mark_player_contacted(recruiter_id: UUID, player_id: UUID) -> None:
    """Move the player from Prospect to Contacted. Call this when the recruiter sends a message."""
    SavedPlayer.objects.filter(
        recruiter_id=recruiter_id, player_id=player_id, stage=Stage.PROSPECT
    ).update(stage=Stage.CONTACTED)
