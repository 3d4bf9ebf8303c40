from uuid import UUID

from accounts.models import Role, User


def list_organizer_ids() -> list[UUID]:
    return list(User.objects.filter(role=Role.ORGANIZER).values_list("id", flat=True))
