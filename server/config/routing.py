"""Composes the ASGI application that both uvicorn and Daphne serve."""

from typing import Any

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from starlette.middleware.cors import CORSMiddleware
from starlette.types import Receive, Scope, Send

from config.body_limit import BodyLimitMiddleware
from config.media import media_application
from config.no_store import NoStoreMiddleware
from core.media import MEDIA_PATH_PREFIX
from realtime.routing import build_socket_application


def build_application(django_application: Any) -> ProtocolTypeRouter:
    api_application = NoStoreMiddleware(django_application)

    async def route_http(scope: Scope, receive: Receive, send: Send) -> None:
        is_media = scope["path"].startswith(MEDIA_PATH_PREFIX)
        await (media_application if is_media else api_application)(scope, receive, send)

    http_application: Any = CORSMiddleware(
        BodyLimitMiddleware(route_http),
        allow_origin_regex=settings.CORS_ALLOWED_ORIGIN_REGEX,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return ProtocolTypeRouter({"http": http_application, "websocket": build_socket_application()})
