from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import Role, User
from core.errors import ConflictError
from core.events import get_user_group, publish_frame


def announce_account_change(user_id: UUID) -> None:
    """Tell the user's open apps to fetch /me again."""
    publish_frame(get_user_group(user_id), {"type": "account.updated"})


def complete_onboarding(user: User, role: Role) -> None:
    """Give user a role and record the acceptance of the terms. Only the first call succeeds."""
    users_without_role = User.objects.filter(id=user.id, role=None)
    if not users_without_role.update(role=role, terms_accepted_at=timezone.now()):
        raise ConflictError("Your account is already set up.", code="already_onboarded")
    user.refresh_from_db()


@transaction.atomic
def create_organizer(email: str) -> User:
    user, _ = User.objects.get_or_create(email=email)
    if user.role not in (None, Role.ORGANIZER):
        raise ConflictError(f"{email} already belongs to a {user.role} account.")
    user.role = Role.ORGANIZER
    user.save(update_fields=["role"])
    return user
