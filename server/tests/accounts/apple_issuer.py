"""Stands in for Apple: signs identity tokens with a generated key and serves it on loopback."""

import hashlib
import json
import secrets
import time
from functools import cache
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.conf import settings

KEY_ID = "test-key"


def generate_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@cache
def start_issuer():
    """Start a key server for the rest of the run. Return the private key and the keys URL."""
    private_key = generate_private_key()
    public_jwk = jwt.algorithms.RSAAlgorithm.to_jwk(private_key.public_key(), as_dict=True)
    body = json.dumps({"keys": [{**public_jwk, "kid": KEY_ID, "alg": "RS256"}]}).encode()

    class KeyHandler(BaseHTTPRequestHandler):
        def do_GET(self):
            self.send_response(200 if self.path == "/keys" else 503)
            self.end_headers()
            self.wfile.write(body)

    server = HTTPServer(("127.0.0.1", 0), KeyHandler)
    Thread(target=server.serve_forever, daemon=True).start()
    return private_key, f"http://127.0.0.1:{server.server_port}/keys"


def build_apple_credential(*, key=None, algorithm="RS256", key_id=KEY_ID, **claim_overrides):
    """Point the server at the issuer and return a body for POST /auth/apple. None omits a claim."""
    private_key, settings.APPLE_KEYS_URL = start_issuer()
    nonce = secrets.token_hex()
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": settings.APPLE_BUNDLE_IDS[0],
        "exp": int(time.time()) + 600,
        "sub": "001234.abcdef.5678",
        "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
        "email": "maya@example.com",
        "email_verified": True,
        **claim_overrides,
    }
    payload = {name: value for name, value in claims.items() if value is not None}
    token = jwt.encode(payload, key or private_key, algorithm, headers={"kid": key_id})
    return {"identity_token": token, "nonce": nonce}
