import pytest

from accounts.models import User, UserStatus
from core.events import get_user_group
from messaging.models import Conversation
from players.models import Visibility
from schools.models import RecruiterProfile, RecruiterStatus
from tests.client import create_client
from tests.factories.messaging import ConversationFactory, create_message
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory

pytestmark = pytest.mark.django_db


def start_conversation(client, member):
    return client.post("/conversations", {"member_id": member.pk})


def test_both_sides_start_the_same_conversation():
    player, recruiter = PlayerFactory(visibility=Visibility.RECRUITERS), RecruiterFactory()

    first = start_conversation(create_client(recruiter), player)
    second = start_conversation(create_client(player), recruiter)

    assert (first.status_code, second.status_code) == (201, 200)
    assert first.json()["id"] == second.json()["id"]
    assert second.json()["member"]["recruiter"]["school_name"] == recruiter.school.name


def test_pending_recruiter_is_told_that_verification_is_awaited():
    recruiter = RecruiterFactory(status=RecruiterStatus.PENDING)

    response = start_conversation(create_client(recruiter), PlayerFactory())

    assert response.status_code == 403
    assert response.json()["message"].startswith("Awaiting verification")


@pytest.mark.parametrize("factory", [PlayerFactory, RecruiterFactory])
def test_two_users_of_one_role_cannot_start_a_conversation(factory):
    response = start_conversation(create_client(factory()), factory())

    assert (response.status_code, response.json()["code"]) == (403, "messaging_off")


def test_hidden_player_is_not_found_by_another_player():
    hidden_player = PlayerFactory(visibility=Visibility.RECRUITERS)

    assert start_conversation(create_client(PlayerFactory()), hidden_player).status_code == 404


def test_pending_recruiter_is_not_found_by_a_player():
    recruiter = RecruiterFactory(status=RecruiterStatus.PENDING)

    assert start_conversation(create_client(PlayerFactory()), recruiter).status_code == 404


@pytest.mark.parametrize(
    ("starter_factory", "member_factory", "limit"),
    [(PlayerFactory, RecruiterFactory, 30), (RecruiterFactory, PlayerFactory, 100)],
)
def test_daily_limit_refuses_only_new_conversations(starter_factory, member_factory, limit):
    client = create_client(starter_factory())
    members = member_factory.create_batch(limit + 1)

    statuses = [start_conversation(client, member).status_code for member in members]

    assert statuses == [201] * limit + [429]
    assert Conversation.objects.count() == limit
    assert start_conversation(client, members[0]).status_code == 200


def test_conversation_without_messages_is_in_neither_inbox(conversation):
    for member in [conversation.player, conversation.recruiter]:
        assert create_client(member).get("/conversations").json()["results"] == []


def test_inbox_pages_by_newest_message(conversation):
    other = ConversationFactory(player=conversation.player)
    create_message(conversation)
    create_message(other)
    create_message(conversation, body="Newest")
    client = create_client(conversation.player)

    first_page = client.get("/conversations?limit=1").json()
    second_page = client.get("/conversations", {"cursor": first_page["next"]}).json()

    [row] = first_page["results"]
    assert (row["last_message"]["body"], row["unread_count"]) == ("Newest", 2)
    assert [row["id"] for row in second_page["results"]] == [str(other.id)]


@pytest.mark.parametrize("conversation_count", [1, 20])
def test_inbox_takes_four_queries(conversation_count, django_assert_num_queries):
    player = PlayerFactory().user
    for conversation in ConversationFactory.create_batch(conversation_count, player=player):
        create_message(conversation)
    client = create_client(player)

    with django_assert_num_queries(4):
        client.get("/conversations")


def test_messages_page_backwards(conversation):
    for _ in range(3):
        create_message(conversation)
    client, path = create_client(conversation.player), f"/conversations/{conversation.id}/messages"

    first_page = client.get(path, {"limit": 2}).json()
    second_page = client.get(path, {"limit": 2, "cursor": first_page["next"]}).json()

    messages = first_page["results"] + second_page["results"]
    assert [message["sequence"] for message in messages] == [3, 2, 1]
    assert second_page["next"] is None


def test_deleted_member_has_no_name_or_school(conversation):
    User.objects.filter(id=conversation.recruiter_id).update(status=UserStatus.DELETED)

    body = create_client(conversation.player).get(f"/conversations/{conversation.id}").json()

    assert body["member"]["display_name"] == "Deleted user"
    assert body["member"]["recruiter"] is None
    assert body["send_refusal"] == "This account was deleted."


def test_inbox_lists_a_member_whose_profile_was_purged(conversation):
    create_message(conversation, conversation.player)
    User.objects.filter(id=conversation.player_id).update(status=UserStatus.DELETED)
    conversation.player.player_profile.delete()

    [row] = create_client(conversation.recruiter).get("/conversations").json()["results"]

    assert row["member"]["display_name"] == "Deleted user"


def test_revoked_recruiter_is_not_shown_as_verified(conversation):
    RecruiterProfile.objects.update(status=RecruiterStatus.REJECTED)

    body = create_client(conversation.player).get(f"/conversations/{conversation.id}").json()

    assert body["member"]["recruiter"] is None


def test_marking_read_leaves_newer_and_own_messages_unread(conversation):
    own, seen, newer = (
        create_message(conversation, sender)
        for sender in [conversation.player, conversation.recruiter, conversation.recruiter]
    )
    client = create_client(conversation.player)

    client.post(f"/conversations/{conversation.id}/read", {"sequence": seen.sequence})

    assert set(conversation.messages.filter(read_at=None)) == {own, newer}
    assert client.get("/conversations/unread").json() == {"unread_count": 1}


def test_marking_read_tells_both_members_once(conversation, published_frames):
    create_message(conversation)
    client = create_client(conversation.player)

    for _ in range(2):
        client.post(f"/conversations/{conversation.id}/read", {"sequence": 10**30})

    for member_id in conversation.member_ids:
        [frame] = published_frames[get_user_group(member_id)]
        assert (frame["type"], frame["sequence"]) == ("message.read", 1)
        assert frame["reader_id"] == str(conversation.player_id)


def test_conversation_holds_its_member_ids_and_last_message_time():
    conversation = ConversationFactory()
    create_message(conversation)

    body = create_client(conversation.player).get(f"/conversations/{conversation.id}").json()

    assert body["member_ids"] == [str(conversation.player_id), str(conversation.recruiter_id)]
    assert body["last_message_at"] == body["last_message"]["sent_at"]
