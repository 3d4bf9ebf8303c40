"""Signed, expiring URLs for stored files, and the responses that serve them."""

import os
import time
from urllib.parse import quote, urlencode
from uuid import UUID

from django.conf import settings
from django.core.files.storage import FileSystemStorage, storages
from django.core.signing import Signer
from django.utils.crypto import constant_time_compare
from starlette.requests import Request
from starlette.responses import FileResponse, JSONResponse, RedirectResponse, Response

from core.errors import ForbiddenError, NotFoundError, RefusalError

MEDIA_PATH_PREFIX = "/media/"
# All URLs built from the same arguments within one period are equal, so that image caches hit.
# Each URL expires at the end of the following period.
URL_PERIOD_SECONDS = 30 * 60


def build_signature(file_name: str, parameters: dict[str, str]) -> str:
    return Signer(salt="media").signature(urlencode([("", file_name), *sorted(parameters.items())]))


def build_media_url(file_name: str | None, **ids: UUID) -> str | None:
    """Return the URL of file_name in the default storage, or None if file_name is empty.

    ids become query parameters, which the signature covers.
    """
    if not file_name:
        return None
    expires = (int(time.time()) // URL_PERIOD_SECONDS + 2) * URL_PERIOD_SECONDS
    parameters = {name: str(value) for name, value in {"expires": expires, **ids}.items()}
    query = urlencode({**parameters, "signature": build_signature(file_name, parameters)})
    return f"{settings.PUBLIC_URL}{MEDIA_PATH_PREFIX}{quote(file_name)}?{query}"


def verify_media_url(request: Request) -> str:
    """Return the file name in the URL of request, or refuse an edited or expired URL."""
    file_name: str = request.scope["path"].removeprefix(MEDIA_PATH_PREFIX)
    parameters = dict(request.query_params)
    signature = parameters.pop("signature", "")
    if not constant_time_compare(signature, build_signature(file_name, parameters)):
        raise NotFoundError
    if int(parameters["expires"]) <= time.time():
        raise ForbiddenError("This link has expired.", code="expired")
    return file_name


def build_file_response(file_name: str, *, cache_control: str) -> Response:
    """Serve a local file, or redirect to the presigned URL of a file in a bucket."""
    storage = storages["default"]
    if not isinstance(storage, FileSystemStorage):
        return RedirectResponse(storage.url(file_name), headers={"Cache-Control": "no-store"})

    path = storage.path(file_name)
    if not os.path.isfile(path):
        raise NotFoundError
    # Django's FileResponse ignores Range, which iOS requires, and buffers the file under ASGI.
    return FileResponse(
        path, headers={"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}
    )


def build_refusal_response(refusal: RefusalError) -> Response:
    return JSONResponse(refusal.get_body(), refusal.status_code)
