import pytest

from accounts.models import User, UserStatus
from core.errors import ForbiddenError
from players.models import Visibility
from schools.models import RecruiterProfile, RecruiterStatus
from tests.client import create_client
from tests.factories.messaging import create_message
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory


@pytest.fixture
def blocker_client(conversation):
    """The client of a player who received one message and then blocked its sender."""
    create_message(conversation)
    client = create_client(conversation.player)
    client.post("/blocks", {"user_id": conversation.recruiter_id})
    return client


def test_block_hides_the_conversation_from_the_blocker(conversation, blocker_client):
    assert blocker_client.get("/conversations").json()["results"] == []
    assert blocker_client.get("/conversations/unread").json() == {"unread_count": 0}
    assert blocker_client.get(f"/conversations/{conversation.id}/messages").status_code == 404


def test_blocked_user_keeps_the_conversation_and_is_not_told_why(conversation, blocker_client):
    body = create_client(conversation.recruiter).get(f"/conversations/{conversation.id}").json()

    assert body["send_refusal"] == "This account can't receive messages."


@pytest.mark.parametrize("side", ["player", "recruiter"])
def test_nobody_can_send_while_a_block_stands(conversation, blocker_client, send, side):
    with pytest.raises(ForbiddenError):
        send(getattr(conversation, side))


def test_starting_again_does_not_bypass_a_block(conversation, blocker_client):
    client = create_client(conversation.recruiter)

    assert client.post("/conversations", {"member_id": conversation.player_id}).status_code == 403


def test_unblocking_restores_the_conversation(conversation, blocker_client, send):
    blocker_client.delete(f"/blocks/{conversation.recruiter_id}")
    send(conversation.recruiter)

    assert blocker_client.get("/conversations").json()["results"][0]["unread_count"] == 2


def test_unblocking_leaves_the_other_sides_block(conversation, blocker_client, send):
    create_client(conversation.recruiter).post("/blocks", {"user_id": conversation.player_id})

    blocker_client.delete(f"/blocks/{conversation.recruiter_id}")

    with pytest.raises(ForbiddenError):
        send(conversation.player)


def test_blocking_twice_lists_the_user_once(conversation, blocker_client):
    blocker_client.post("/blocks", {"user_id": conversation.recruiter_id})

    [block] = blocker_client.get("/blocks").json()["results"]
    assert block["user"]["id"] == str(conversation.recruiter_id)


def test_list_omits_a_deleted_user(conversation, blocker_client):
    User.objects.filter(id=conversation.recruiter_id).update(status=UserStatus.DELETED)

    assert blocker_client.get("/blocks").json()["results"] == []


def test_revoked_recruiter_can_be_blocked(conversation):
    RecruiterProfile.objects.update(status=RecruiterStatus.REJECTED)
    client = create_client(conversation.player)

    assert client.post("/blocks", {"user_id": conversation.recruiter_id}).status_code == 201


def test_blocking_does_not_reveal_a_hidden_player(conversation):
    hidden_player = PlayerFactory(visibility=Visibility.RECRUITERS)
    client = create_client(conversation.player)

    assert client.post("/blocks", {"user_id": hidden_player.pk}).status_code == 404


@pytest.mark.django_db
def test_list_does_not_name_a_blocked_stranger_whose_profile_became_hidden():
    client = create_client(RecruiterFactory(status="pending"))
    player = PlayerFactory()
    client.post("/blocks", {"user_id": player.pk})

    create_client(player).patch(f"/players/{player.pk}", {"visibility": "recruiters"})

    assert client.get("/blocks").json()["results"] == []
