"""One WebSocket connection. docs/realtime.md describes the protocol."""

import asyncio
import logging
import time
from collections import deque
from typing import Any
from uuid import UUID

from autobahn.exception import Disconnected
from channels.generic.websocket import AsyncWebsocketConsumer

from core.encoding import encode_json
from core.errors import (
    RateLimitError,
    RefusalError,
    ServerError,
    UnauthenticatedError,
    convert_to_refusal,
)
from core.events import get_tournament_group, get_user_group
from core.validation import validate_data
from realtime import operations
from realtime.frames import (
    AuthFrameSerializer,
    InvalidFrameError,
    SubscriptionFrameSerializer,
    build_error_frame,
    parse_frame,
)
from realtime.hub import Hub

AUTH_TIMEOUT_SECONDS = 10
MAX_FRAMES_PER_MINUTE = 600
MAX_TOURNAMENT_SUBSCRIPTIONS = 20
# A close code is this number plus the HTTP status of the refusal: 4401 for an ended session.
CLOSE_CODE_BASE = 4000

logger = logging.getLogger(__name__)


class AuthTimeoutError(RefusalError):
    status_code = 408
    code = "auth_timeout"
    message = "The connection took too long to sign in."


class SocketConsumer(AsyncWebsocketConsumer):
    # No layer has this alias, so Channels opens no channel per socket. Events come from the hub.
    channel_layer_alias = "none"

    session_id: UUID

    def __init__(self, hub: Hub) -> None:
        super().__init__()
        self.hub = hub
        self.token = ""
        self.joined_groups: set[str] = set()
        self.reported_gap_count = 0
        self.frame_times: deque[float] = deque(maxlen=MAX_FRAMES_PER_MINUTE)
        self.is_closed = False
        self.auth_timeout_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        finally:
            self.is_closed = True
            self.cancel_auth_timeout()
            for group in list(self.joined_groups):
                await self.leave_group(group)

    async def connect(self) -> None:
        await self.accept()
        # Started only now, because its error frame cannot be sent before the accept.
        self.auth_timeout_task = asyncio.create_task(self.close_after_auth_timeout())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.is_closed:
            return
        if self.is_flooding():
            await self.close_with(RateLimitError("Too many frames. The limit is 600 a minute."))
            return

        frame: dict[str, Any] = {}
        try:
            frame = parse_frame(text_data)
            await self.handle_frame(frame)
        except Exception as error:
            refusal = convert_to_refusal(error)
            if refusal is None:
                logger.exception("Unhandled error in a socket frame")
                refusal = ServerError()
            if not self.token or isinstance(refusal, UnauthenticatedError):
                await self.close_with(refusal)
            else:
                await self.send_frame(build_error_frame(refusal, frame))

    def is_flooding(self) -> bool:
        now = time.monotonic()
        is_full = len(self.frame_times) == MAX_FRAMES_PER_MINUTE and now - self.frame_times[0] < 60
        self.frame_times.append(now)
        return is_full

    async def handle_frame(self, frame: dict[str, Any]) -> None:
        if not self.token:
            await self.authenticate(frame)
            return
        match frame["type"]:
            case "ping":
                await self.send_pong()
            case "message.send":
                message = await operations.store_message(self.token, frame)
                await self.send_frame(
                    {"type": "message.ack", "client_id": frame["client_id"], "message": message}
                )
            case "subscribe":
                await self.subscribe(**validate_data(SubscriptionFrameSerializer, frame))
            case "unsubscribe":
                await self.unsubscribe(**validate_data(SubscriptionFrameSerializer, frame))
            case _:
                raise InvalidFrameError("That frame type is not supported.")

    async def authenticate(self, frame: dict[str, Any]) -> None:
        if frame["type"] != "auth":
            raise UnauthenticatedError()
        self.cancel_auth_timeout()
        token = validate_data(AuthFrameSerializer, frame)["token"]
        session = await operations.load_session(token)
        await self.hub.start()
        self.token = token
        self.session_id = session.id
        self.reported_gap_count = self.hub.gap_count
        await self.join_group(get_user_group(session.user_id))
        await self.send_frame({"type": "ready"})

    async def verify_session(self) -> None:
        try:
            await operations.load_session(self.token)
        except UnauthenticatedError as refusal:
            await self.close_with(refusal)

    async def send_pong(self) -> None:
        should_refetch = self.hub.is_interrupted or self.hub.gap_count != self.reported_gap_count
        self.reported_gap_count = self.hub.gap_count
        await self.send_frame({"type": "pong", "should_refetch": should_refetch})

    async def subscribe(self, tournament_id: UUID) -> None:
        group = get_tournament_group(tournament_id)
        # joined_groups also holds the user's own group.
        if len(self.joined_groups - {group}) > MAX_TOURNAMENT_SUBSCRIPTIONS:
            raise RateLimitError(
                f"You can follow {MAX_TOURNAMENT_SUBSCRIPTIONS} tournaments at once."
            )
        await operations.require_tournament_access(self.token, tournament_id)
        await self.join_group(group)
        await self.send_frame({"type": "subscribed", "tournament_id": tournament_id})

    async def unsubscribe(self, tournament_id: UUID) -> None:
        group = get_tournament_group(tournament_id)
        if group in self.joined_groups:
            await self.leave_group(group)

    async def join_group(self, group: str) -> None:
        self.joined_groups.add(group)
        await self.hub.join(group, self)

    async def leave_group(self, group: str) -> None:
        self.joined_groups.remove(group)
        await self.hub.leave(group, self)

    async def send_frame(self, frame: dict[str, Any]) -> None:
        await self.send_text(encode_json(frame).decode())

    async def send_text(self, text: str) -> None:
        if self.is_closed:
            return
        try:
            await self.send(text_data=text)
        except (Disconnected, OSError):
            # The peer has begun to close, and the disconnect event is still on its way.
            self.is_closed = True

    async def close_after_auth_timeout(self) -> None:
        await asyncio.sleep(AUTH_TIMEOUT_SECONDS)
        await self.close_with(AuthTimeoutError())

    def cancel_auth_timeout(self) -> None:
        if self.auth_timeout_task:
            self.auth_timeout_task.cancel()

    async def close_with(self, refusal: RefusalError) -> None:
        await self.send_frame(build_error_frame(refusal, {}))
        if not self.is_closed:
            self.is_closed = True
            await self.close(CLOSE_CODE_BASE + refusal.status_code)
