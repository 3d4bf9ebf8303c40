import json
import uuid

import pytest
from channels.testing import WebsocketCommunicator

from realtime import consumer, operations
from realtime.routing import build_socket_application
from schools.models import RecruiterProfile, RecruiterStatus
from tests.factories.accounts import OrganizerFactory

PONG = {"type": "pong", "should_refetch": False}


@pytest.fixture
def organizer(transactional_db):
    return OrganizerFactory()


async def test_message_is_acknowledged_and_delivered_to_every_device(connect, conversation):
    sender = await connect(conversation.recruiter)
    devices = [await connect(conversation.player), await connect(conversation.player)]

    ack = await sender.send_message(conversation, "  Hi Maya\n")

    assert (ack["type"], ack["message"]["body"]) == ("message.ack", "Hi Maya")
    assert ack["client_id"] == ack["message"]["client_id"]
    for device in devices:
        assert (await device.receive_frame())["message"] == ack["message"]


async def test_2000_emoji_fit_in_a_frame(connect, conversation):
    sender, recipient = await connect(conversation.player), await connect(conversation.recruiter)
    ids = {"client_id": str(uuid.uuid4()), "conversation_id": str(conversation.id)}
    frame = {"type": "message.send", **ids, "body": "🎮" * 2000}

    await sender.send_to(json.dumps(frame, ensure_ascii=False))

    assert (await recipient.receive_frame())["message"]["body"] == frame["body"]


@pytest.mark.parametrize(
    "body",
    [" \n", "x" * 2001, "a\x00b", "\ud83d", ["x"]],
    ids=["blank", "too_long", "null_character", "lone_surrogate", "list"],
)
async def test_invalid_body_is_refused_with_its_client_id(connect, conversation, body):
    socket = await connect(conversation.player)

    reply = await socket.send_message(conversation, body)

    assert (reply["type"], list(reply["fields"])) == ("error", ["body"])
    assert "client_id" in reply


async def test_revoked_recruiters_next_send_is_refused(connect, conversation):
    socket = await connect(conversation.recruiter)
    await RecruiterProfile.objects.aupdate(status=RecruiterStatus.REJECTED)

    assert (await socket.send_message(conversation))["code"] == "sender_not_verified"


async def test_organizer_cannot_send(connect, conversation, organizer):
    socket = await connect(organizer)

    assert (await socket.send_message(conversation))["code"] == "forbidden"


@pytest.mark.parametrize(
    ("data", "code"),
    [
        ({"bytes_data": b"\x01"}, "invalid_frame"),
        ({"text_data": "{"}, "invalid_frame"),
        ({"text_data": "[" * 10_000}, "invalid_frame"),
        ({"text_data": "[]"}, "invalid_frame"),
        ({"text_data": '{"type": 1}'}, "invalid_frame"),
        ({"text_data": '{"type": "dance", "client_id": "\\ud83d"}'}, "invalid_frame"),
        ({"text_data": '{"type": "subscribe", "tournament_id": "x"}'}, "invalid"),
        ({"text_data": json.dumps({"type": "ping", "padding": "x" * 16_384})}, "too_large"),
    ],
    ids=["binary", "truncated", "nested", "array", "no_type", "unknown", "bad_id", "oversized"],
)
async def test_bad_frame_is_refused_and_the_socket_stays_open(connect, conversation, data, code):
    socket = await connect(conversation.player)

    await socket.send_to(**data)

    assert (await socket.receive_frame())["code"] == code
    assert await socket.request({"type": "ping"}) == PONG


async def test_server_fault_is_reported_and_the_socket_stays_open(
    connect, conversation, monkeypatch
):
    monkeypatch.setattr(operations, "send_message", lambda *args, **kwargs: 1 / 0)
    socket = await connect(conversation.player)

    assert (await socket.send_message(conversation))["code"] == "server_error"
    assert await socket.request({"type": "ping"}) == PONG


@pytest.mark.parametrize(
    ("frame", "close_code"),
    [
        ({"type": "ping"}, 4401),
        ({"type": "auth", "token": "wrong"}, 4401),
        ({"type": "auth"}, 4400),
        ([], 4400),
    ],
)
async def test_first_frame_without_a_valid_token_closes_the_socket(connect, frame, close_code):
    socket = await connect()

    assert (await socket.request(frame))["type"] == "error"
    assert await socket.receive_close_code() == close_code


async def test_silent_socket_closes_after_the_auth_timeout(connect, monkeypatch):
    monkeypatch.setattr(consumer, "AUTH_TIMEOUT_SECONDS", 0)
    socket = await connect()

    assert (await socket.receive_frame())["code"] == "auth_timeout"
    assert await socket.receive_close_code() == 4408


async def test_flood_closes_only_the_flooding_socket(connect, conversation, monkeypatch):
    monkeypatch.setattr(consumer, "MAX_FRAMES_PER_MINUTE", 3)
    flooder, bystander = await connect(conversation.player), await connect(conversation.player)

    replies = [await flooder.request({"type": "ping"}) for _ in range(3)]

    assert [reply["type"] for reply in replies] == ["pong", "pong", "error"]
    assert await flooder.receive_close_code() == 4429
    assert await bystander.request({"type": "ping"}) == PONG


async def test_other_path_is_denied(transactional_db):
    is_connected, _ = await WebsocketCommunicator(build_socket_application(), "/other").connect()

    assert not is_connected
