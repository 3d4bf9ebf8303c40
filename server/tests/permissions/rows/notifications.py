from django.utils import timezone

from notifications.unsubscribe import build_unsubscribe_url
from tests.permissions.table import EVERYONE, ONBOARDED, Call, add_row


def build_unsubscribe_call(world):
    return Call(build_unsubscribe_url(world.player.user))


add_row("GET", "/notifications", allow=ONBOARDED)
add_row("GET", "/notifications/unread", allow=ONBOARDED)
add_row(
    "POST",
    "/notifications/read",
    allow=ONBOARDED,
    build_call=lambda world: Call(data={"created_until": timezone.now()}),
)
add_row("GET", "/me/notification-settings", allow=ONBOARDED)
add_row(
    "PATCH",
    "/me/notification-settings",
    allow=ONBOARDED,
    build_call=lambda world: Call(data={"match": False}),
)
add_row(
    "POST",
    "/devices",
    allow=ONBOARDED,
    build_call=lambda world: Call(data={"token": "push-token", "platform": "ios"}),
)
add_row("GET", "/unsubscribe/<str:token>", allow=EVERYONE, build_call=build_unsubscribe_call)
add_row("POST", "/unsubscribe/<str:token>", allow=EVERYONE, build_call=build_unsubscribe_call)
