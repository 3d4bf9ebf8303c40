"""Refuses oversized and unauthenticated request bodies before Django reads them.

Django spools the whole body to disk before any view, and therefore any authentication, runs.
"""

import re
from dataclasses import dataclass

from channels.db import database_sync_to_async
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from accounts.sessions import get_active_session
from clips.models import MAX_CLIP_SIZE_BYTES
from clips.serializers import CLIP_TOO_LARGE_MESSAGE
from core.errors import BodyTooLargeError, RefusalError
from core.media import build_refusal_response
from schools.logos import LOGO_TOO_LARGE_MESSAGE, MAX_LOGO_BYTES

KILOBYTE = 1024
MULTIPART_OVERHEAD_BYTES = 64 * KILOBYTE


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    message: str


JSON_LIMIT = BodyLimit(256 * KILOBYTE, "That's too much to send at once. The limit is 256 KB.")
UPLOAD_LIMITS = {
    re.compile(r"/clips"): BodyLimit(
        MAX_CLIP_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES, CLIP_TOO_LARGE_MESSAGE
    ),
    re.compile(r"/schools/[^/]+/logo"): BodyLimit(
        MAX_LOGO_BYTES + MULTIPART_OVERHEAD_BYTES, LOGO_TOO_LARGE_MESSAGE
    ),
}


def get_body_limit(path: str, headers: Headers) -> BodyLimit:
    if headers.get("content-type", "").startswith("multipart/form-data"):
        for path_pattern, limit in UPLOAD_LIMITS.items():
            if path_pattern.fullmatch(path):
                return limit
    return JSON_LIMIT


def limit_received_bytes(receive: Receive, limit: BodyLimit) -> Receive:
    """Wrap receive to enforce limit on a chunked body, which declares no Content-Length."""
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        message = await receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes > limit.max_bytes:
            raise BodyTooLargeError(limit.message)
        return message

    return receive_within_limit


class BodyLimitMiddleware:
    def __init__(self, application: ASGIApp) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = Headers(scope=scope)
        limit = get_body_limit(scope["path"], headers)
        try:
            if limit is not JSON_LIMIT:
                token = headers.get("authorization", "").removeprefix("Bearer ")
                await database_sync_to_async(get_active_session)(token)
            if int(headers.get("content-length", 0)) > limit.max_bytes:
                raise BodyTooLargeError(limit.message)
            await self.application(scope, limit_received_bytes(receive, limit), send)
        except RefusalError as error:
            await build_refusal_response(error)(scope, receive, send)
