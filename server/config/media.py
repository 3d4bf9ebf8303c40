"""The ASGI application behind media URLs. A directory without a route here is never served."""

from uuid import UUID

from channels.db import database_sync_to_async
from starlette.applications import Starlette
from starlette.concurrency import run_in_threadpool
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route

from core.errors import NotFoundError, RefusalError
from core.media import (
    MEDIA_PATH_PREFIX,
    URL_PERIOD_SECONDS,
    build_file_response,
    build_refusal_response,
    verify_media_url,
)
from privacy.clip_access import can_view_clip_files


def serve_logo(request: Request) -> Response:
    cache_control = f"private, max-age={URL_PERIOD_SECONDS}"
    return build_file_response(verify_media_url(request), cache_control=cache_control)


async def serve_clip_file(request: Request) -> Response:
    """Check the viewer's access on every request, so that a URL stops when the access does."""
    file_name = verify_media_url(request)
    viewer_id, clip_id = (UUID(request.query_params[name]) for name in ("viewer_id", "clip_id"))
    if not await database_sync_to_async(can_view_clip_files)(viewer_id, clip_id):
        raise NotFoundError
    return await run_in_threadpool(build_file_response, file_name, cache_control="no-store")


async def render_refusal(request: Request, error: Exception) -> Response:
    return build_refusal_response(error if isinstance(error, RefusalError) else NotFoundError())


media_application = Starlette(
    routes=[
        Route(MEDIA_PATH_PREFIX + "logos/{name}", serve_logo),
        Route(MEDIA_PATH_PREFIX + "clips/{name}", serve_clip_file),
    ],
    exception_handlers={RefusalError: render_refusal, 404: render_refusal},
)
