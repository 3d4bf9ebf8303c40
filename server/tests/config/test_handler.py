import asyncio
import threading

import httpx
import pytest
from django.http import HttpResponse
from django.urls import path

from config.handler import ThreadPoolHandler

pytestmark = pytest.mark.urls(__name__)

served_threads = []
barrier = threading.Barrier(2, timeout=10)


def record_thread(request):
    served_threads.append(threading.current_thread())
    return HttpResponse()


def wait_for_second_request(request):
    barrier.wait()
    return HttpResponse()


urlpatterns = [path("thread", record_thread), path("barrier", wait_for_second_request)]


@pytest.fixture
async def client(transactional_db):
    transport = httpx.ASGITransport(ThreadPoolHandler())
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


async def test_thread_outlives_its_request(client):
    await client.get("/thread")

    assert served_threads[-1].is_alive()


async def test_blocked_request_does_not_block_another(client):
    replies = await asyncio.gather(client.get("/barrier"), client.get("/barrier"))

    assert [reply.status_code for reply in replies] == [200, 200]


async def test_middleware_runs(client):
    reply = await client.get("/thread")

    assert reply.headers["X-Frame-Options"] == "DENY"
