from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import Role, User, UserStatus
from accounts.sessions import end_all_sessions
from audit.services import record_organizer_action
from core.errors import ConflictError
from notifications.services import delete_notifications_naming
from players.services import mark_player_changed
from tournaments.services.entrants import remove_player_from_tournaments


def lock_user(user_id: UUID) -> User:
    users = User.objects.exclude(status=UserStatus.DELETED).select_for_update(no_key=True)
    return get_object_or_404(users, id=user_id)


def deactivate_user(user: User, status: UserStatus) -> None:
    """Hide user everywhere and end their sessions. Suspension and deletion share this."""
    remove_player_from_tournaments(user.id)
    user.status = status
    user.save(update_fields=["status"])
    mark_player_changed(user.id, is_active=False)
    delete_notifications_naming(user)
    end_all_sessions(user)


@transaction.atomic
def suspend_user(organizer: User, user_id: UUID, reason: str) -> None:
    user = lock_user(user_id)
    if user.role == Role.ORGANIZER:
        raise ConflictError("An organizer can't be suspended.")
    if user.status == UserStatus.SUSPENDED:
        raise ConflictError("This account is already suspended.")
    deactivate_user(user, UserStatus.SUSPENDED)
    user.suspension_reason = reason
    user.save(update_fields=["suspension_reason"])
    record_organizer_action(
        organizer,
        "user.suspend",
        user.id,
        "Suspended an account",
        note=reason,
        subject_user_id=user.id,
    )


@transaction.atomic
def reinstate_user(organizer: User, user_id: UUID) -> None:
    """End a suspension. Matches forfeited because of it stand."""
    user = lock_user(user_id)
    if user.status != UserStatus.SUSPENDED:
        raise ConflictError("This account isn't suspended.")
    user.status = UserStatus.ACTIVE
    user.suspension_reason = ""
    user.save(update_fields=["status", "suspension_reason"])
    mark_player_changed(user.id, is_active=True)
    record_organizer_action(
        organizer, "user.reinstate", user.id, "Reinstated an account", subject_user_id=user.id
    )
