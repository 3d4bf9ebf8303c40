from uuid import UUID

from django.db.models import Q, QuerySet

from accounts.models import Role, User
from core.errors import NotFoundError
from players.models import PlayerProfile, Visibility
from schools.permissions import is_verified_recruiter

PLAYER_NOT_FOUND_MESSAGE = "This profile is private, or the player has left FirstPick."


def can_view_hidden_profiles(viewer: User) -> bool:
    return viewer.role == Role.ORGANIZER or is_verified_recruiter(viewer)


def build_visibility_condition(viewer: User, *, prefix: str = "") -> Q:
    """Return the condition "viewer may see the player". prefix is the path to PlayerProfile."""
    is_active = Q((f"{prefix}is_active", True))
    if can_view_hidden_profiles(viewer):
        return is_active
    is_public = Q((f"{prefix}visibility", Visibility.PUBLIC))
    return is_active & (is_public | Q((f"{prefix}user_id", viewer.id)))


def get_visible_players(viewer: User) -> QuerySet[PlayerProfile]:
    return PlayerProfile.objects.filter(build_visibility_condition(viewer))


def get_visible_player(viewer: User, player_id: UUID) -> PlayerProfile:
    """Return the player. A hidden player raises the same NotFoundError as a missing one."""
    player = get_visible_players(viewer).filter(user_id=player_id).first()
    if player is None:
        raise NotFoundError(PLAYER_NOT_FOUND_MESSAGE)
    return player
