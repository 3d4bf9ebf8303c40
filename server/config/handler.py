"""Runs each request's middleware and view in one call, on a pool of long-lived threads.

Django's own handler changes threads twice for each middleware, and starts a thread for each
request. A database connection belongs to its thread, so every request would open SQLite again
and parse its schema.
"""

from concurrent.futures import ThreadPoolExecutor

from channels.db import database_sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase

# Far more than the cores need, because a request may wait for the write lock or the mail server.
THREAD_COUNT = 40


class ThreadPoolHandler(ASGIHandler):
    def __init__(self) -> None:
        self.load_middleware(is_async=False)
        self.get_response_in_thread = database_sync_to_async(
            self.get_response, thread_sensitive=False, executor=ThreadPoolExecutor(THREAD_COUNT)
        )

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await self.get_response_in_thread(request)
