"""Signed, expiring URLs for stored files, and the ASGI application that serves them."""

import os
import time
from urllib.parse import quote

from django.conf import settings
from django.core.files.storage import FileSystemStorage, storages
from django.core.signing import Signer
from django.utils.crypto import constant_time_compare
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import FileResponse, JSONResponse, RedirectResponse, Response
from starlette.routing import Route

from core.errors import ForbiddenError, NotFoundError, RefusalError

MEDIA_PATH_PREFIX = "/media/"
SERVED_DIRECTORIES = ("clips/", "logos/")
# All URLs built for a file within one period are equal, so that image caches hit. Each URL
# expires at the end of the following period.
URL_PERIOD_SECONDS = 30 * 60


def build_signature(file_name: str, expires: str) -> str:
    return Signer(salt="media").signature(f"{expires}:{file_name}")


def build_media_url(file_name: str | None) -> str | None:
    """Return the URL of file_name in the default storage, or None if file_name is empty.

    Anyone who holds the URL can fetch the file, so check the viewer's access first.
    """
    if not file_name:
        return None
    expires = str((int(time.time()) // URL_PERIOD_SECONDS + 2) * URL_PERIOD_SECONDS)
    query = f"expires={expires}&signature={build_signature(file_name, expires)}"
    return f"{settings.PUBLIC_URL}{MEDIA_PATH_PREFIX}{quote(file_name)}?{query}"


def build_refusal_response(refusal: RefusalError) -> Response:
    return JSONResponse(refusal.get_body(), refusal.status_code)


def serve_media(request: Request) -> Response:
    file_name = request.path_params["file_name"]
    expires = request.query_params.get("expires", "")
    signature = request.query_params.get("signature", "")
    is_signed = constant_time_compare(signature, build_signature(file_name, expires))
    if not is_signed or not file_name.startswith(SERVED_DIRECTORIES):
        return build_refusal_response(NotFoundError())

    remaining_seconds = int(expires) - int(time.time())
    if remaining_seconds <= 0:
        return build_refusal_response(ForbiddenError("This link has expired.", code="expired"))

    storage = storages["default"]
    if not isinstance(storage, FileSystemStorage):
        return RedirectResponse(storage.url(file_name))

    path = storage.path(file_name)
    if not os.path.isfile(path):
        return build_refusal_response(NotFoundError())
    # Django's FileResponse ignores Range, which iOS requires, and buffers the file under ASGI.
    return FileResponse(
        path,
        headers={
            "Cache-Control": f"private, max-age={remaining_seconds}",
            "X-Content-Type-Options": "nosniff",
        },
    )


media_application = Starlette(routes=[Route(MEDIA_PATH_PREFIX + "{file_name:path}", serve_media)])
