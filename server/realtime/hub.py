"""Delivers channel layer events to the sockets of this process.

The process joins each group once, however many of its sockets listen to it, and writes the same
encoded frame to each. A channel per socket would decode and dispatch an event once per socket.
"""

import asyncio
import itertools
import logging
import time
from collections.abc import Coroutine
from typing import Any, Protocol
from uuid import UUID, uuid4

from channels.layers import get_channel_layer
from django.db import DatabaseError
from redis import RedisError

from core.events import send_to_group
from core.layer_connections import get_connection_count
from realtime.operations import find_ended_session_ids

PROBE_INTERVAL_SECONDS = 0.5
PROBE_OVERDUE_SECONDS = 5
SESSION_SWEEP_INTERVAL_SECONDS = 10
# A result publishes several frames. Those dispatched together cost one write per socket.
BURST_WAIT_SECONDS = 0.005
LARGE_GROUP_SIZE = 100
LAYER_TIMEOUT_SECONDS = 2
LAYER_ERRORS = (RedisError, OSError)

logger = logging.getLogger(__name__)


class Subscriber(Protocol):
    session_id: UUID

    async def send_text(self, text: str) -> None: ...

    async def verify_session(self) -> None: ...


class Hub:
    def __init__(self) -> None:
        self.layer: Any = get_channel_layer()
        self.channel_name: str | None = None
        self.subscribers_by_group: dict[str, set[Subscriber]] = {}
        self.events: asyncio.Queue[dict[str, Any]] = asyncio.Queue()
        self.probe_group = f"probe.{uuid4()}"
        # Groups that Redis has not accepted yet. The probe loop retries them.
        self.pending_groups = {self.probe_group}
        # Increases whenever events may have been lost.
        self.gap_count = 0
        self.last_probe_number = 0
        self.last_probe_time = 0.0
        self.last_connection_count = 0
        self.tasks: set[asyncio.Task[None]] = set()
        self.start_lock = asyncio.Lock()

    @property
    def is_interrupted(self) -> bool:
        return time.monotonic() - self.last_probe_time > PROBE_OVERDUE_SECONDS

    def start_task(self, coroutine: Coroutine[Any, Any, None]) -> None:
        task = asyncio.create_task(coroutine)
        self.tasks.add(task)
        task.add_done_callback(self.tasks.discard)

    async def start(self) -> None:
        """Start the background tasks on the first call. Daphne has no start-up hook."""
        async with self.start_lock:
            if self.tasks:
                return
            await self.send_probe(1)
            self.last_probe_time = time.monotonic()
            self.last_connection_count = get_connection_count()
            self.start_task(self.run_dispatch_loop())
            self.start_task(self.run_probe_loop())
            self.start_task(self.run_session_sweep_loop())

    async def join(self, group: str, subscriber: Subscriber) -> None:
        self.subscribers_by_group.setdefault(group, set()).add(subscriber)
        if self.channel_name is None:
            self.pending_groups.add(group)
            return
        try:
            async with asyncio.timeout(LAYER_TIMEOUT_SECONDS):
                await self.layer.group_add(group, self.channel_name)
        except LAYER_ERRORS:
            self.pending_groups.add(group)

    async def leave(self, group: str, subscriber: Subscriber) -> None:
        subscribers = self.subscribers_by_group[group]
        subscribers.remove(subscriber)
        if subscribers:
            return
        del self.subscribers_by_group[group]
        self.pending_groups.discard(group)
        if self.channel_name is None:
            return
        try:
            async with asyncio.timeout(LAYER_TIMEOUT_SECONDS):
                await self.layer.group_discard(group, self.channel_name)
        except LAYER_ERRORS:
            logger.warning("Redis is unavailable; could not leave group %s", group)

    async def run_receive_loop(self) -> None:
        while True:
            self.events.put_nowait(await self.layer.receive(self.channel_name))

    async def run_dispatch_loop(self) -> None:
        while True:
            event = await self.events.get()
            if len(self.subscribers_by_group.get(event["group"], ())) >= LARGE_GROUP_SIZE:
                await asyncio.sleep(BURST_WAIT_SECONDS)
            await self.dispatch_event(event)
            while not self.events.empty():
                await self.dispatch_event(self.events.get_nowait())

    async def dispatch_event(self, event: dict[str, Any]) -> None:
        subscribers = tuple(self.subscribers_by_group.get(event["group"], ()))
        match event["type"]:
            case "socket.frame":
                for subscriber in subscribers:
                    await subscriber.send_text(event["text"])
            case "session.ended":
                for subscriber in subscribers:
                    self.start_task(subscriber.verify_session())
            case "probe":
                self.record_probe(event["number"])

    async def run_probe_loop(self) -> None:
        """Publish numbered probes to this process. Their arrival shows that events arrive."""
        for number in itertools.count(2):
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)
            await self.send_probe(number)

    async def send_probe(self, number: int) -> None:
        try:
            await self.join_pending_groups()
            await send_to_group(self.probe_group, {"type": "probe", "number": number})
        except LAYER_ERRORS:
            logger.debug("Redis is unavailable; probe %d was not sent", number)

    async def join_pending_groups(self) -> None:
        if not self.pending_groups:
            return
        async with asyncio.timeout(LAYER_TIMEOUT_SECONDS):
            if self.channel_name is None:
                self.channel_name = await self.layer.new_channel()
                self.start_task(self.run_receive_loop())
            while self.pending_groups:
                group = next(iter(self.pending_groups))
                await self.layer.group_add(group, self.channel_name)
                self.pending_groups.discard(group)
                self.gap_count += 1

    def record_probe(self, number: int) -> None:
        is_probe_missing = number != self.last_probe_number + 1
        has_reconnected = get_connection_count() != self.last_connection_count
        if is_probe_missing or has_reconnected:
            self.gap_count += 1
        self.last_connection_count = get_connection_count()
        self.last_probe_number = number
        self.last_probe_time = time.monotonic()

    async def run_session_sweep_loop(self) -> None:
        """Close the sockets of ended sessions whose session.ended event was lost."""
        while True:
            await asyncio.sleep(SESSION_SWEEP_INTERVAL_SECONDS)
            subscribers: set[Subscriber] = set().union(*self.subscribers_by_group.values())
            try:
                ended_ids = await find_ended_session_ids({each.session_id for each in subscribers})
            except DatabaseError:
                logger.exception("Could not check the sessions of open sockets")
                continue
            for subscriber in subscribers:
                if subscriber.session_id in ended_ids:
                    self.start_task(subscriber.verify_session())
