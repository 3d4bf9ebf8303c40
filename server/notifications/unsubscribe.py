"""The link that turns off emails about unread messages. Its signature replaces a session."""

from django.conf import settings
from django.core import signing
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.csrf import csrf_exempt

from accounts.models import User, UserStatus
from notifications.services import update_notification_settings

SIGNATURE_SALT = "unsubscribe"
TEMPLATE_NAME = "notifications/unsubscribe.html"


def build_unsubscribe_url(user: User) -> str:
    token = signing.Signer(salt=SIGNATURE_SALT).sign(str(user.id))
    return f"{settings.PUBLIC_URL}/unsubscribe/{token}"


def build_unsubscribe_headers(user: User) -> dict[str, str]:
    """Return the RFC 8058 headers for a mail program's one-click unsubscribe button."""
    return {
        "List-Unsubscribe": f"<{build_unsubscribe_url(user)}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }


def find_user(token: str) -> User | None:
    try:
        user_id = signing.Signer(salt=SIGNATURE_SALT).unsign(token)
    except signing.BadSignature:
        return None
    return User.objects.exclude(status=UserStatus.DELETED).filter(id=user_id).first()


@method_decorator(csrf_exempt, name="dispatch")
class UnsubscribeView(View):
    def get(self, request: HttpRequest, token: str) -> HttpResponse:
        """Only ask for confirmation, because mail scanners open every link."""
        if find_user(token) is None:
            return render(request, TEMPLATE_NAME, {"state": "invalid"}, status=404)
        return render(request, TEMPLATE_NAME, {"state": "confirm"})

    def post(self, request: HttpRequest, token: str) -> HttpResponse:
        user = find_user(token)
        if user is None:
            return render(request, TEMPLATE_NAME, {"state": "invalid"}, status=404)
        update_notification_settings(user, {"message_email": False})
        return render(request, TEMPLATE_NAME, {"state": "done"})
