"""Stands in for Apple on loopback: its keys, and the token and revoke endpoints as documented."""

import hashlib
import json
import secrets
import time
from dataclasses import dataclass, field
from functools import cache
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from django.conf import settings

ISSUER = "https://appleid.apple.com"
KEY_ID = "test-key"
DEVELOPER_TEAM_ID = "TEAM123456"
DEVELOPER_KEY_ID = "KEY1234567"
DEVELOPER_KEY = ec.generate_private_key(ec.SECP256R1())


def generate_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@dataclass
class AppleIssuer:
    private_key: rsa.RSAPrivateKey
    url: str = ""
    claims_by_code: dict = field(default_factory=dict)
    # Maps each refresh token that is issued and not revoked to its client id.
    active_tokens: dict = field(default_factory=dict)
    # How many of the next POST requests get a 503.
    failure_count: int = 0

    def list_keys(self):
        jwk = jwt.algorithms.RSAAlgorithm.to_jwk(self.private_key.public_key(), as_dict=True)
        return 200, {"keys": [{**jwk, "kid": KEY_ID, "alg": "RS256"}]}

    def exchange_code(self, form):
        claims = self.claims_by_code.pop(form["code"], {})
        if form["grant_type"] != "authorization_code" or claims.get("aud") != form["client_id"]:
            return 400, {"error": "invalid_grant"}
        refresh_token = f"refresh-{secrets.token_hex()}"
        self.active_tokens[refresh_token] = form["client_id"]
        id_token = jwt.encode(claims, self.private_key, "RS256")
        return 200, {"id_token": id_token, "refresh_token": refresh_token}

    def revoke_token(self, form):
        """Reply 200 without a body, also for an unknown token."""
        is_own_token = self.active_tokens.get(form["token"]) == form["client_id"]
        if is_own_token and form["token_type_hint"] == "refresh_token":
            del self.active_tokens[form["token"]]
        return 200, None

    def handle_form(self, path, form):
        if self.failure_count:
            self.failure_count -= 1
            return 503, None
        if not is_client_secret_valid(form["client_secret"], form["client_id"]):
            return 400, {"error": "invalid_client"}
        return {"/token": self.exchange_code, "/revoke": self.revoke_token}[path](form)


def is_client_secret_valid(client_secret, client_id):
    try:
        jwt.decode(
            client_secret,
            DEVELOPER_KEY.public_key(),
            algorithms=["ES256"],
            issuer=DEVELOPER_TEAM_ID,
            audience=ISSUER,
            subject=client_id,
            options={"require": ["iat", "exp", "sub"]},
        )
    except jwt.PyJWTError:
        return False
    return jwt.get_unverified_header(client_secret)["kid"] == DEVELOPER_KEY_ID


@cache
def start_issuer():
    """Start the stand-in for the rest of the run."""
    issuer = AppleIssuer(generate_private_key())

    class RequestHandler(BaseHTTPRequestHandler):
        def send_json(self, status, body):
            self.send_response(status)
            self.end_headers()
            self.wfile.write(json.dumps(body).encode() if body else b"")

        def do_GET(self):
            self.send_json(*(issuer.list_keys() if self.path == "/keys" else (503, None)))

        def do_POST(self):
            assert self.headers["Content-Type"] == "application/x-www-form-urlencoded"
            body = self.rfile.read(int(self.headers["Content-Length"])).decode()
            self.send_json(*issuer.handle_form(self.path, dict(parse_qsl(body))))

    server = HTTPServer(("127.0.0.1", 0), RequestHandler)
    Thread(target=server.serve_forever, daemon=True).start()
    issuer.url = f"http://127.0.0.1:{server.server_port}"
    return issuer


def build_apple_credential(*, key=None, algorithm="RS256", key_id=KEY_ID, **claim_overrides):
    """Point the server at the issuer and return a body for POST /auth/apple. None omits a claim."""
    issuer = start_issuer()
    settings.APPLE_AUTH_URL = issuer.url
    nonce = secrets.token_hex()
    claims = {
        "iss": ISSUER,
        "aud": settings.APPLE_BUNDLE_IDS[0],
        "exp": int(time.time()) + 600,
        "sub": "001234.abcdef.5678",
        "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
        "email": "maya@example.com",
        "email_verified": True,
        **claim_overrides,
    }
    payload = {name: value for name, value in claims.items() if value is not None}
    token = jwt.encode(payload, key or issuer.private_key, algorithm, headers={"kid": key_id})
    code = f"code-{secrets.token_hex()}"
    issuer.claims_by_code[code] = payload
    return {"identity_token": token, "nonce": nonce, "authorization_code": code}
