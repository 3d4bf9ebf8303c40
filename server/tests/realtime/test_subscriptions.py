import asyncio
from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from django.utils import timezone

from core.events import get_tournament_group, get_user_group, publish_frame, publish_frames
from realtime import consumer, hub
from tests.factories.accounts import UserFactory
from tests.factories.players import PlayerFactory
from tests.factories.tournaments import TournamentFactory

FRAME = {"type": "bracket.changed"}
publish = database_sync_to_async(publish_frame)


@pytest.fixture
def player(transactional_db):
    return PlayerFactory()


@pytest.fixture
def tournament(transactional_db):
    return TournamentFactory()


@pytest.fixture
def break_layer(monkeypatch):
    """Makes the channel layer fail as it does while Redis is down. Returns the repair function."""
    monkeypatch.setattr(hub, "PROBE_INTERVAL_SECONDS", 0.01)
    failure_patch = pytest.MonkeyPatch()
    has_failed = asyncio.Event()

    async def fail(*args):
        has_failed.set()
        raise ConnectionError

    def apply_failure():
        for name in ["new_channel", "group_add", "group_send", "group_discard"]:
            failure_patch.setattr(get_channel_layer(), name, fail)
        return repair

    async def repair():
        await has_failed.wait()
        failure_patch.undo()

    return apply_failure


async def subscribe(socket, tournament):
    return await socket.request({"type": "subscribe", "tournament_id": str(tournament.id)})


async def wait_for_refetch_request(socket):
    async with asyncio.timeout(10):
        while not (await socket.request({"type": "ping"}))["should_refetch"]:
            await asyncio.sleep(0.05)


async def test_spectators_share_one_subscription(connect, player, tournament):
    spectators = [await connect(player) for _ in range(3)]
    for spectator in spectators:
        assert (await subscribe(spectator, tournament))["type"] == "subscribed"
    group = get_tournament_group(tournament.id)

    await publish(group, FRAME)

    assert [await spectator.receive_frame() for spectator in spectators] == [FRAME] * 3
    assert len(get_channel_layer().groups[group]) == 1


async def test_burst_reaches_a_large_group_in_order(connect, player, tournament, monkeypatch):
    monkeypatch.setattr(hub, "LARGE_GROUP_SIZE", 1)
    spectator = await connect(player)
    await subscribe(spectator, tournament)
    frames = [{"type": "match.updated", "number": number} for number in range(3)]

    await database_sync_to_async(publish_frames)(
        [(get_tournament_group(tournament.id), frame) for frame in frames]
    )

    assert [await spectator.receive_frame() for _ in frames] == frames


async def test_unsubscribing_affects_only_that_socket(connect, player, tournament):
    leaver, spectator = await connect(player), await connect(player)
    for socket in [leaver, spectator]:
        await subscribe(socket, tournament)
    await leaver.send_json_to({"type": "unsubscribe", "tournament_id": str(tournament.id)})
    await leaver.request({"type": "ping"})

    await publish(get_tournament_group(tournament.id), FRAME)

    assert await spectator.receive_frame() == FRAME
    assert await leaver.receive_nothing()


async def test_last_disconnect_leaves_the_groups(connect, player, tournament):
    socket = await connect(player)
    await subscribe(socket, tournament)

    await socket.disconnect()

    assert get_tournament_group(tournament.id) not in get_channel_layer().groups
    assert get_user_group(player.pk) not in get_channel_layer().groups


async def test_draft_is_not_found(connect, player):
    reg_opens = timezone.now() + timedelta(days=1)
    draft = await database_sync_to_async(TournamentFactory)(state="draft", reg_opens=reg_opens)

    reply = await subscribe(await connect(player), draft)

    assert (reply["code"], reply["tournament_id"]) == ("not_found", str(draft.id))


async def test_user_without_a_role_cannot_subscribe(connect, tournament):
    socket = await connect(await database_sync_to_async(UserFactory)())

    assert (await subscribe(socket, tournament))["code"] == "not_found"


async def test_subscription_past_the_limit_is_refused(connect, player, tournament, monkeypatch):
    monkeypatch.setattr(consumer, "MAX_TOURNAMENT_SUBSCRIPTIONS", 1)
    other_tournament = await database_sync_to_async(TournamentFactory)()
    socket = await connect(player)
    await subscribe(socket, tournament)

    assert (await subscribe(socket, other_tournament))["code"] == "rate_limited"
    assert (await subscribe(socket, tournament))["type"] == "subscribed"


async def test_heartbeat_asks_for_one_refetch_after_an_outage(connect, player, break_layer):
    socket = await connect(player)
    repair_layer = break_layer()

    await repair_layer()

    await wait_for_refetch_request(socket)
    assert not (await socket.request({"type": "ping"}))["should_refetch"]


@pytest.mark.parametrize("is_first_socket", [True, False])
async def test_socket_opened_during_an_outage_receives_after_it(
    connect, conversation, break_layer, is_first_socket
):
    if not is_first_socket:
        await connect(conversation.recruiter)
    repair_layer = break_layer()
    socket = await connect(conversation.player)
    assert (await socket.send_message(conversation))["type"] == "message.ack"
    await repair_layer()
    await wait_for_refetch_request(socket)

    await publish(get_user_group(conversation.player_id), FRAME)

    assert await socket.receive_frame() == FRAME
