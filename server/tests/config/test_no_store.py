import httpx
import pytest

from config.asgi import application
from tests.client import create_token
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def authorization():
    return {"Authorization": f"Bearer {create_token(PlayerFactory())}"}


async def test_api_response_forbids_caching(authorization):
    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        response = await client.get("/me", headers=authorization)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
