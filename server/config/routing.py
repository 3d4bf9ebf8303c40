"""Composes the ASGI application that both uvicorn and Daphne serve."""

from typing import Any

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from starlette.middleware.cors import CORSMiddleware

from config.body_limit import BodyLimitMiddleware


def build_application(django_application: Any) -> ProtocolTypeRouter:
    http_application: Any = CORSMiddleware(
        BodyLimitMiddleware(django_application),
        allow_origin_regex=settings.CORS_ALLOWED_ORIGIN_REGEX,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return ProtocolTypeRouter({"http": http_application})
