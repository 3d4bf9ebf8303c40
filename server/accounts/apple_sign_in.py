"""Sign-in with an Apple identity token."""

import hashlib
from dataclasses import dataclass
from functools import cache

import jwt
from django.conf import settings
from django.db import transaction
from limits import RateLimitItemPerDay

from accounts.apple_api import APPLE_ISSUER, REQUEST_TIMEOUT_SECONDS
from accounts.models import User
from accounts.tasks import fetch_apple_grant
from core.errors import RefusalError, UnavailableError
from core.jobs import enqueue_after_commit
from core.rate_limits import RateLimit

KEY_CACHE_SECONDS = 3600
CLOCK_SKEW_SECONDS = 30
INVALID_TOKEN_MESSAGE = "Apple couldn't confirm it's you. Try again, or use your email."
# A nonce signs in once, so a copy of the request is refused for as long as its token is valid.
NONCE_LIMIT = RateLimit("apple-nonces", RateLimitItemPerDay(1), INVALID_TOKEN_MESSAGE)


class InvalidAppleTokenError(RefusalError):
    code = "apple_token_invalid"
    message = INVALID_TOKEN_MESSAGE


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    bundle_id: str
    verified_email: str | None


@cache
def get_key_client(keys_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(keys_url, lifespan=KEY_CACHE_SECONDS, timeout=REQUEST_TIMEOUT_SECONDS)


def verify_identity_token(identity_token: str, nonce: str) -> AppleIdentity:
    """Check identity_token, whose nonce claim must be the SHA-256 hex digest of nonce."""
    key_client = get_key_client(f"{settings.APPLE_AUTH_URL}/keys")
    try:
        claims = jwt.decode(
            identity_token,
            key_client.get_signing_key_from_jwt(identity_token),
            algorithms=["RS256"],
            issuer=APPLE_ISSUER,
            audience=settings.APPLE_BUNDLE_IDS,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub", "nonce"]},
        )
    except jwt.PyJWKClientConnectionError:
        raise UnavailableError(
            "We couldn't reach Apple. Try again, or use your email.", code="apple_unavailable"
        ) from None
    except jwt.PyJWTError:
        raise InvalidAppleTokenError from None

    if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
        raise InvalidAppleTokenError
    NONCE_LIMIT.enforce(claims["nonce"])
    # Apple sends email_verified as either a boolean or a string.
    is_email_verified = "email" in claims and claims.get("email_verified") in (True, "true")
    verified_email = claims["email"].lower() if is_email_verified else None
    return AppleIdentity(claims["sub"], claims["aud"], verified_email)


@transaction.atomic
def get_or_create_apple_user(identity: AppleIdentity) -> User:
    """Find the user by subject, then by verified email, and otherwise create one."""
    if user := User.objects.filter(apple_subject=identity.subject).first():
        return user
    if identity.verified_email is None:
        return User.objects.get_or_create(apple_subject=identity.subject)[0]
    return User.objects.update_or_create(
        email=identity.verified_email, defaults={"apple_subject": identity.subject}
    )[0]


def sign_in_with_apple(*, identity_token: str, nonce: str, authorization_code: str = "") -> User:
    identity = verify_identity_token(identity_token, nonce)
    user = get_or_create_apple_user(identity)
    if authorization_code:
        enqueue_after_commit(fetch_apple_grant, identity.bundle_id, authorization_code)
    return user
