from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from accounts.models import Role, User

if TYPE_CHECKING:
    # Importing rest_framework.views loads this module, through DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


class IsSignedIn(BasePermission):
    """The base of every permission. A subclass narrows is_allowed and words the refusal."""

    code = "forbidden"

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return isinstance(request.user, User) and self.is_allowed(request.user)

    def is_allowed(self, user: User) -> bool:
        return True


class IsOnboarded(IsSignedIn):
    message = "Finish setting up your account first."

    def is_allowed(self, user: User) -> bool:
        return user.role is not None


class IsNotOnboarded(IsSignedIn):
    code = "already_onboarded"
    message = "Your account is already set up."

    def is_allowed(self, user: User) -> bool:
        return user.role is None


class IsPlayer(IsSignedIn):
    message = "Only players can do that."

    def is_allowed(self, user: User) -> bool:
        return user.role == Role.PLAYER


class IsRecruiter(IsSignedIn):
    message = "Only recruiters can do that."

    def is_allowed(self, user: User) -> bool:
        return user.role == Role.RECRUITER


class IsOrganizer(IsSignedIn):
    message = "Only FirstPick organizers can do that."

    def is_allowed(self, user: User) -> bool:
        return user.role == Role.ORGANIZER
