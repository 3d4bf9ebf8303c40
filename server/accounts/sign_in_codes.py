"""Sign-in with a one-time code sent by email."""

import logging
import secrets
from datetime import timedelta

from django.core.mail import EmailMessage, get_connection
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from limits import RateLimitItemPerHour

from accounts.models import SignInCode, User
from core.errors import InvalidFieldError, UnavailableError
from core.rate_limits import RateLimit

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
EMAIL_LIMIT = RateLimit(
    "codes-per-email",
    RateLimitItemPerHour(5),
    "We've sent 5 codes to this email in the last hour. Use the latest one, or try again later.",
)
IP_ADDRESS_LIMIT = RateLimit(
    "codes-per-ip-address",
    RateLimitItemPerHour(300),
    "Too many codes were requested from this network. Try again later.",
)

logger = logging.getLogger(__name__)


def hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def build_code_email(email: str, code: str) -> EmailMessage:
    return EmailMessage(
        subject=f"{code} is your FirstPick code",
        body=(
            f"Your FirstPick sign-in code is {code}.\n\n"
            f"It works for {CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
        to=[email],
    )


def send_sign_in_code(email: str, ip_address: str) -> None:
    """Email a new code. It replaces the previous one only once the mail server accepts it."""
    IP_ADDRESS_LIMIT.enforce(ip_address)
    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        with get_connection() as connection:
            # Counted once connected, so that retries during an SMTP outage lock nobody out.
            EMAIL_LIMIT.enforce(email)
            connection.send_messages([build_code_email(email, code)])
    except OSError as error:
        # The text of an SMTP error can hold the recipient's address.
        logger.error("Sending a sign-in code failed with %s", type(error).__name__)
        raise UnavailableError(
            "We couldn't send the email. Check the address, or try again in a few minutes.",
            code="email_unavailable",
        ) from None
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )


def verify_sign_in_code(email: str, code: str) -> User:
    """Consume code and return the user of email, creating the user on first sign-in."""
    valid_codes = SignInCode.objects.filter(email=email, expires_at__gt=timezone.now())
    # One conditional UPDATE claims the attempt, so parallel requests share the same 5.
    unspent_codes = valid_codes.filter(attempt_count__lt=MAX_ATTEMPT_COUNT)
    if not unspent_codes.update(attempt_count=F("attempt_count") + 1):
        if valid_codes.exists():
            message = "Too many wrong tries. Ask for a new code."
            raise InvalidFieldError("code", message, code="code_locked")
        message = "That code has expired. Ask for a new one."
        raise InvalidFieldError("code", message, code="code_expired")

    deleted_count, _ = valid_codes.filter(code_hash=hash_code(email, code)).delete()
    if not deleted_count:
        message = "That code isn't right. Check the latest email and try again."
        raise InvalidFieldError("code", message, code="code_incorrect")
    user, _ = User.objects.get_or_create(email=email)
    return user
