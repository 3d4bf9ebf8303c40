import uuid

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async
from channels.layers import channel_layers
from channels.testing import WebsocketCommunicator

from realtime.routing import build_socket_application
from tests.client import create_token
from tests.factories.messaging import ConversationFactory

RECEIVE_TIMEOUT_SECONDS = 10


class Socket(WebsocketCommunicator):
    # Channels' versions keep database connections open, which exhausts PostgreSQL's pool.
    send_input = ApplicationCommunicator.send_input
    receive_output = ApplicationCommunicator.receive_output

    async def receive_frame(self):
        return await self.receive_json_from(RECEIVE_TIMEOUT_SECONDS)

    async def receive_close_code(self):
        return (await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]

    async def request(self, frame):
        await self.send_json_to(frame)
        return await self.receive_frame()

    async def send_message(self, conversation, body="Hello"):
        """Send a message and return its ack or refusal, skipping the sender's message.new."""
        frame = {"type": "message.send", "conversation_id": str(conversation.id), "body": body}
        reply = await self.request({**frame, "client_id": str(uuid.uuid4())})
        return await self.receive_frame() if reply["type"] == "message.new" else reply


@pytest.fixture
def conversation(transactional_db):
    return ConversationFactory()


@pytest.fixture
async def connect(transactional_db):
    """Opens a socket to one shared application, signed in as account unless that is None."""
    channel_layers.backends.clear()
    application = build_socket_application()
    sockets = []

    async def open_socket(account=None):
        socket = Socket(application, "/ws")
        sockets.append(socket)
        await socket.connect(RECEIVE_TIMEOUT_SECONDS)
        if account is not None:
            socket.token = await database_sync_to_async(create_token)(account)
            assert await socket.request({"type": "auth", "token": socket.token}) == {
                "type": "ready"
            }
        return socket

    yield open_socket
    for socket in sockets:
        if not socket.future.done():
            await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)
