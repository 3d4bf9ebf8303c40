"""Publishes socket events to channel layer groups once the current transaction commits."""

import asyncio
import time
from collections.abc import Iterable, Sequence
from contextvars import ContextVar
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

from core.encoding import encode_json

PUBLISH_TIMEOUT_SECONDS = 2

GroupMessage = tuple[str, dict[str, Any]]

# When a batch of this request or worker thread last timed out, by time.monotonic().
last_timeout_time: ContextVar[float] = ContextVar("last_timeout_time", default=0)


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_tournament_group(tournament_id: UUID) -> str:
    return f"tournament.{tournament_id}"


async def send_to_group(group: str, message: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None, "CHANNEL_LAYERS has no default layer"
    async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
        # A socket process receives all of its groups on one channel, and routes by this key.
        await channel_layer.group_send(group, {**message, "group": group})


def send_after_commit(messages: Sequence[GroupMessage]) -> None:
    """Send messages in order. A failure ends the batch.

    A timeout also drops the transaction's later batches, so a hung Redis costs one timeout.
    """
    queued_time = time.monotonic()

    async def send_messages() -> None:
        for group, message in messages:
            await send_to_group(group, message)

    def send_batch() -> None:
        if queued_time < last_timeout_time.get():
            return
        try:
            async_to_sync(send_messages)()
        except TimeoutError:
            last_timeout_time.set(time.monotonic())
            raise

    # With robust=True a Redis failure is logged and the committed request still succeeds.
    transaction.on_commit(send_batch, robust=True)


def publish_frames(frames: Iterable[GroupMessage]) -> None:
    """Send each (group, frame), encoded once, to every socket in its group."""
    send_after_commit(
        [
            (group, {"type": "socket.frame", "text": encode_json(frame).decode()})
            for group, frame in frames
        ]
    )


def publish_frame(group: str, frame: dict[str, Any]) -> None:
    publish_frames([(group, frame)])
