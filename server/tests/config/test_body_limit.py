import json

import httpx
import pytest

from config.asgi import application
from tests.client import create_token
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db(transaction=True)

CHUNK = b" " * 64 * 1024
MEGABYTE = 1024 * 1024
MULTIPART = {"Content-Type": "multipart/form-data; boundary=x"}
JSON = {"Content-Type": "application/json"}


class EndlessBody:
    """A request body that counts the chunks which the server reads."""

    def __init__(self):
        self.chunk_count = 0

    async def __aiter__(self):
        while True:
            self.chunk_count += 1
            yield CHUNK


@pytest.fixture
def authorization():
    return {"Authorization": f"Bearer {create_token(PlayerFactory())}"}


async def post_body(path, content, headers):
    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        return await client.post(path, content=content, headers=headers)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer expired"}])
async def test_upload_without_a_session_is_refused_unread(headers):
    body = EndlessBody()

    reply = await post_body("/clips", body, {**MULTIPART, **headers})

    assert (reply.status_code, body.chunk_count) == (401, 0)


@pytest.mark.parametrize(
    ("path", "content_type", "size_bytes", "expected_limit"),
    [
        ("/clips", MULTIPART, 201 * MEGABYTE, "200 MB"),
        ("/schools/1/logo", MULTIPART, 6 * MEGABYTE, "5 MB"),
        ("/clips", JSON, 256 * 1024 + 1, "256 KB"),
        ("/reports", MULTIPART, MEGABYTE, "256 KB"),
    ],
)
async def test_oversized_body_is_refused_unread(
    authorization, path, content_type, size_bytes, expected_limit
):
    body = EndlessBody()
    headers = {**content_type, **authorization, "Content-Length": str(size_bytes)}

    reply = await post_body(path, body, headers)

    assert (reply.status_code, body.chunk_count) == (413, 0)
    assert expected_limit in reply.json()["message"]


async def test_chunked_body_is_cut_off_at_the_limit(authorization):
    body = EndlessBody()

    reply = await post_body("/clips", body, {**JSON, **authorization})

    assert (reply.status_code, body.chunk_count) == (413, 5)


async def test_body_at_the_limit_reaches_the_view(authorization):
    content = json.dumps({"title": "Ace"}).ljust(256 * 1024)

    reply = await post_body("/clips", content, {**JSON, **authorization})

    assert "game_id" in reply.json()["fields"]
