from typing import Any

from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from realtime.consumer import SocketConsumer
from realtime.hub import Hub


def build_socket_application() -> URLRouter:
    """Any Origin is accepted: a socket authenticates with its first frame, never with a cookie."""
    consumer: Any = SocketConsumer.as_asgi(hub=Hub())
    denier: Any = WebsocketDenier.as_asgi()
    routes: list[Any] = [path("ws", consumer), re_path("", denier)]
    return URLRouter(routes)
