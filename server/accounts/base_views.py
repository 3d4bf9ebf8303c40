from collections.abc import Sequence
from typing import cast

from rest_framework.permissions import BasePermission
from rest_framework.views import APIView

from accounts.models import Session, User
from accounts.permissions import IsOnboarded


class SignedInView(APIView):
    """The base of every route that needs a session."""

    permission: type[BasePermission] = IsOnboarded
    # Replaces permission for single HTTP methods, such as {"POST": IsOrganizer}.
    method_permissions: dict[str, type[BasePermission]] = {}

    def get_permissions(self) -> Sequence[BasePermission]:
        method = "GET" if self.request.method == "HEAD" else str(self.request.method)
        return [self.method_permissions.get(method, self.permission)()]

    @property
    def viewer(self) -> User:
        return cast(User, self.request.user)

    @property
    def session(self) -> Session:
        return cast(Session, self.request.auth)


class PublicView(APIView):
    """The base of every route that needs no session."""

    authentication_classes = []
    permission_classes = []
