"""Sign-in with an Apple identity token."""

import hashlib
from dataclasses import dataclass
from functools import cache

import jwt
from django.conf import settings
from django.db import transaction
from limits import RateLimitItemPerDay

from accounts.models import User
from core.errors import RefusalError, UnavailableError
from core.rate_limits import RateLimit

APPLE_ISSUER = "https://appleid.apple.com"
KEY_FETCH_TIMEOUT_SECONDS = 5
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
    verified_email: str | None


@cache
def get_key_client(keys_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(keys_url, lifespan=KEY_CACHE_SECONDS, timeout=KEY_FETCH_TIMEOUT_SECONDS)


def verify_identity_token(identity_token: str, nonce: str) -> AppleIdentity:
    """Check identity_token, whose nonce claim must be the SHA-256 hex digest of nonce."""
    try:
        claims = jwt.decode(
            identity_token,
            get_key_client(settings.APPLE_KEYS_URL).get_signing_key_from_jwt(identity_token),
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
    return AppleIdentity(claims["sub"], claims["email"].lower() if is_email_verified else None)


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
