"""Calls to the Sign in with Apple REST API."""

import json
import time
from dataclasses import dataclass, field
from http.client import HTTPException
from urllib.error import HTTPError
from urllib.parse import urlencode
from urllib.request import urlopen

import jwt
from django.conf import settings

APPLE_ISSUER = "https://appleid.apple.com"
REQUEST_TIMEOUT_SECONDS = 5
CLIENT_SECRET_LIFETIME_SECONDS = 300


class AppleUnavailableError(Exception):
    """Apple gave no reply, or one with a status other than 200 and 400."""


class AppleRefusalError(Exception):
    """Apple replied 400. The message is its error code, such as invalid_client."""


@dataclass(frozen=True)
class AppleTokens:
    subject: str
    refresh_token: str = field(repr=False)


def build_client_secret(client_id: str) -> str:
    now = int(time.time())
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
        "aud": APPLE_ISSUER,
        "sub": client_id,
    }
    headers = {"kid": settings.APPLE_KEY_ID}
    return jwt.encode(claims, settings.APPLE_PRIVATE_KEY, "ES256", headers=headers)


def post_form(endpoint: str, client_id: str, **fields: str) -> bytes:
    form = {"client_id": client_id, "client_secret": build_client_secret(client_id), **fields}
    url = f"{settings.APPLE_AUTH_URL}/{endpoint}"
    try:
        with urlopen(url, urlencode(form).encode(), REQUEST_TIMEOUT_SECONDS) as response:
            return bytes(response.read())
    except HTTPError as error:
        if error.code == 400:
            raise AppleRefusalError(json.load(error)["error"]) from None
        raise AppleUnavailableError(f"status {error.code}") from None
    except (OSError, HTTPException) as error:
        raise AppleUnavailableError(type(error).__name__) from None


def exchange_authorization_code(client_id: str, code: str) -> AppleTokens:
    body = json.loads(post_form("token", client_id, grant_type="authorization_code", code=code))
    # This id_token comes straight from Apple, so its signature needs no check.
    claims = jwt.decode(body["id_token"], options={"verify_signature": False})
    return AppleTokens(claims["sub"], body["refresh_token"])


def revoke_refresh_token(client_id: str, refresh_token: str) -> None:
    post_form("revoke", client_id, token=refresh_token, token_type_hint="refresh_token")
