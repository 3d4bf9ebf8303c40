from django.core import mail

from accounts.sign_in_codes import send_sign_in_code
from tests.accounts.apple_issuer import build_apple_credential
from tests.permissions.table import EVERYONE, SIGNED_IN, Call, add_row

EMAIL = "new@example.com"


def build_verify_call(world):
    send_sign_in_code(EMAIL, ip_address="127.0.0.1")
    return Call(data={"email": EMAIL, "code": mail.outbox[-1].subject[:6]})


add_row("GET", "/health", allow=EVERYONE)
add_row(
    "POST",
    "/auth/code/request",
    allow=EVERYONE,
    build_call=lambda world: Call(data={"email": EMAIL}),
)
add_row("POST", "/auth/code/verify", allow=EVERYONE, build_call=build_verify_call)
add_row(
    "POST",
    "/auth/apple",
    allow=EVERYONE,
    build_call=lambda world: Call(data=build_apple_credential()),
)
add_row("POST", "/auth/renew", allow=SIGNED_IN)
add_row("POST", "/auth/sign-out", allow=SIGNED_IN)
