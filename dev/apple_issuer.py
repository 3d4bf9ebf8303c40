"""Stands in for Apple's identity service, for one fixed Apple account.

GET  /apple/credential  {identityToken, authorizationCode, nonce}, as the phone's service gives them
GET  /apple/keys        the public key
POST /apple/token       a refresh token, for any authorization code and client secret
POST /apple/revoke      200, as for any token at Apple

The server's APPLE_AUTH_URL ends in /apple.
"""

import hashlib
import time
import uuid

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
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


def build_identity_token(**claims: str) -> str:
    payload = {**ACCOUNT_CLAIMS, **claims, "exp": int(time.time()) + TOKEN_LIFETIME_S}
    return jwt.encode(payload, private_key, "RS256", headers={"kid": key_id})


async def issue_credential(request: Request) -> JSONResponse:
    nonce = str(uuid.uuid4())
    token = build_identity_token(nonce=hashlib.sha256(nonce.encode()).hexdigest())
    code = str(uuid.uuid4())
    return JSONResponse({"identityToken": token, "authorizationCode": code, "nonce": nonce})


async def exchange_code(request: Request) -> JSONResponse:
    return JSONResponse({"id_token": build_identity_token(), "refresh_token": str(uuid.uuid4())})


async def revoke_token(request: Request) -> Response:
    return Response()


APPLE_ROUTES = [
    Route("/apple/credential", issue_credential),
    Route("/apple/keys", list_keys),
    Route("/apple/token", exchange_code, methods=["POST"]),
    Route("/apple/revoke", revoke_token, methods=["POST"]),
]
