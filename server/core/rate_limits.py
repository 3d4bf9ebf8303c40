"""Atomic rate limits, shared by all processes through Redis."""

import logging
from dataclasses import dataclass
from functools import cache

from django.conf import settings
from limits import RateLimitItem
from limits.errors import StorageError
from limits.storage import MemoryStorage, storage_from_string
from limits.strategies import MovingWindowRateLimiter

from core.errors import RateLimitError

REDIS_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)
process_limiter = MovingWindowRateLimiter(MemoryStorage())


@cache
def get_shared_limiter() -> MovingWindowRateLimiter:
    storage = storage_from_string(
        settings.RATE_LIMIT_STORAGE_URL,
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return MovingWindowRateLimiter(storage)


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: RateLimitItem
    message: str

    def enforce(self, subject: object) -> None:
        """Count one use by subject, or raise RateLimitError when subject has reached the rate."""
        try:
            is_allowed = get_shared_limiter().hit(self.rate, self.name, str(subject))
        except StorageError:
            logger.warning("Redis is unavailable; counting rate limit %s per process", self.name)
            is_allowed = process_limiter.hit(self.rate, self.name, str(subject))
        if not is_allowed:
            raise RateLimitError(self.message)
