from typing import TYPE_CHECKING

from limits import RateLimitItemPerMinute
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.rate_limits import RateLimit

if TYPE_CHECKING:
    # Importing rest_framework.views loads this module, through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView

USER_REQUEST_LIMIT = RateLimit(
    "requests", RateLimitItemPerMinute(600), "You're going too fast. Try again in a minute."
)


class UserRequestThrottle(BaseThrottle):
    def allow_request(self, request: Request, view: "APIView") -> bool:
        if request.user.is_authenticated:
            USER_REQUEST_LIMIT.enforce(request.user.pk)
        return True
