import pytest
from limits import RateLimitItemPerMinute

from accounts.throttling import USER_REQUEST_LIMIT
from core.errors import RateLimitError
from core.rate_limits import RateLimit
from tests.client import create_client
from tests.factories.players import PlayerFactory


@pytest.mark.django_db
def test_601st_request_in_a_minute_is_refused():
    player = PlayerFactory()
    client = create_client(player)
    for _ in range(599):
        USER_REQUEST_LIMIT.enforce(player.pk)

    assert [client.get("/me").status_code for _ in range(2)] == [200, 429]


def test_limit_still_applies_while_redis_is_down(settings):
    settings.RATE_LIMIT_STORAGE_URL = f"redis+{settings.REDIS_URL}"
    limit = RateLimit("test", RateLimitItemPerMinute(1), "Slow down.")
    limit.enforce("subject")

    with pytest.raises(RateLimitError):
        limit.enforce("subject")
