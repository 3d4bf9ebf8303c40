from channels.db import database_sync_to_async

from accounts.models import Session, User, UserStatus
from accounts.sessions import end_all_sessions, end_session, get_active_session
from realtime import hub


async def test_sign_out_closes_only_that_devices_socket(connect, conversation):
    signed_out, other_device = (
        await connect(conversation.player),
        await connect(conversation.player),
    )

    await database_sync_to_async(lambda: end_session(get_active_session(signed_out.token)))()

    assert (await signed_out.receive_frame())["code"] == "unauthenticated"
    assert await signed_out.receive_close_code() == 4401
    assert (await other_device.send_message(conversation))["type"] == "message.ack"


async def test_suspension_closes_the_socket_with_its_reason(connect, conversation):
    socket = await connect(conversation.player)
    await User.objects.filter(id=conversation.player_id).aupdate(
        status=UserStatus.SUSPENDED, suspension_reason="Spam"
    )

    await database_sync_to_async(end_all_sessions)(conversation.player)

    assert "Reason: Spam" in (await socket.receive_frame())["message"]
    assert await socket.receive_close_code() == 4401


async def test_sweep_closes_a_session_whose_event_was_lost(connect, conversation, monkeypatch):
    monkeypatch.setattr(hub, "SESSION_SWEEP_INTERVAL_SECONDS", 0.05)
    socket = await connect(conversation.player)

    await Session.objects.all().adelete()

    assert (await socket.receive_frame())["code"] == "unauthenticated"
    assert await socket.receive_close_code() == 4401


async def test_send_checks_the_session_again(connect, conversation):
    socket = await connect(conversation.player)
    await Session.objects.all().adelete()

    assert (await socket.send_message(conversation))["code"] == "unauthenticated"
    assert not await conversation.messages.aexists()
