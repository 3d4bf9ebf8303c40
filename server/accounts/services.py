from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import Role, User
from accounts.sessions import end_all_sessions, require_active
from accounts.tasks import revoke_apple_grants
from core.errors import ConflictError
from core.events import get_user_group, publish_frame
from core.jobs import enqueue_after_commit


def announce_account_change(user_id: UUID) -> None:
    """Tell the user's open apps to fetch /me again."""
    publish_frame(get_user_group(user_id), {"type": "account.updated"})


def lock_active_user(user_id: UUID) -> User:
    """Lock the user's row against suspension and deletion, or refuse if either came first.

    Take this lock before any tournament's or player's.
    """
    return require_active(User.objects.select_for_update(no_key=True).filter(id=user_id).first())


@transaction.atomic
def complete_onboarding(user: User, role: Role) -> None:
    """Give user a role and record the acceptance of the terms. Only the first call succeeds."""
    if lock_active_user(user.id).role is not None:
        raise ConflictError("Your account is already set up.", code="already_onboarded")
    User.objects.filter(id=user.id).update(role=role, terms_accepted_at=timezone.now())
    user.refresh_from_db()


@transaction.atomic
def erase_new_account(user: User) -> None:
    """Erase user at once, unless onboarding is complete."""
    if lock_active_user(user.id).role is None:
        end_all_sessions(user)
        User.objects.filter(id=user.id).delete()
        enqueue_after_commit(revoke_apple_grants)


@transaction.atomic
def create_organizer(email: str) -> User:
    user, _ = User.objects.get_or_create(email=email)
    if user.role not in (None, Role.ORGANIZER):
        raise ConflictError(f"{email} already belongs to a {user.role} account.")
    user.role = Role.ORGANIZER
    user.save(update_fields=["role"])
    return user
