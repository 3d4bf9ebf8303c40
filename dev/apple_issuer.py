"""Stands in for Apple's identity service, for one fixed Apple account.

GET /apple/keys        the public key, for the server's APPLE_KEYS_URL
GET /apple/credential  {identityToken, nonce}, as the phone's service returns them
"""

import hashlib
import time
import uuid

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm
from starlette.requests import Request
from starlette.responses import JSONResponse
from starlette.routing import Route

TOKEN_LIFETIME_S = 600
ACCOUNT_CLAIMS = {
    "iss": "https://appleid.apple.com",
    "aud": "app.firstpick.mobile",
    "sub": "000001.firstpick.dev",
    "email": "apple.user@firstpick.example",
    "email_verified": True,
}

key_id = str(uuid.uuid4())
private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)


async def list_keys(request: Request) -> JSONResponse:
    public_jwk = RSAAlgorithm.to_jwk(private_key.public_key(), as_dict=True)
    return JSONResponse({"keys": [{**public_jwk, "kid": key_id, "alg": "RS256"}]})


async def issue_credential(request: Request) -> JSONResponse:
    expires_at = int(time.time()) + TOKEN_LIFETIME_S
    nonce = str(uuid.uuid4())
    nonce_digest = hashlib.sha256(nonce.encode()).hexdigest()
    claims = {**ACCOUNT_CLAIMS, "nonce": nonce_digest, "exp": expires_at}
    token = jwt.encode(claims, private_key, "RS256", headers={"kid": key_id})
    return JSONResponse({"identityToken": token, "nonce": nonce})


APPLE_ROUTES = [Route("/apple/keys", list_keys), Route("/apple/credential", issue_credential)]
