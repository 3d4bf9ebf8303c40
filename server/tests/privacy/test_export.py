import pytest
from django.utils import timezone

from messaging.selectors import get_display_name
from privacy.deletion import delete_account
from privacy.export import export_conversations
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.messaging import ConversationFactory
from tests.factories.moderation import create_message_report

pytestmark = pytest.mark.django_db


def get_export(account):
    return create_client(account).get("/me/export")


@pytest.mark.parametrize(
    "expected_text",
    [
        "zephyrine@example.com",
        "Zephyrine's bio",
        "3.87",
        "Zephyrine's rank",
        "clips/video.mp4",
        "Come to our tryout",
        "I would love to",
        "Zephyrine's reason",
        "Verified a GPA",
    ],
)
def test_player_export_holds_their_data(player, expected_text):
    assert expected_text in get_export(player).text


@pytest.mark.parametrize("private_text", ["Private note", "bell@example.edu"])
def test_player_export_holds_nothing_private_of_a_recruiter(player, private_text):
    assert private_text not in get_export(player).text


@pytest.mark.usefixtures("player")
def test_recruiter_export_holds_their_notes(recruiter):
    [saved_player] = get_export(recruiter).json()["sections"]["saved_players"]

    assert saved_player["note"] == "Private note on Zephyrine"


def test_recruiter_export_does_not_name_a_deleted_player(player, recruiter):
    delete_account(player.pk)

    assert "zephyrine" not in get_export(recruiter).text.lower()


def test_11th_export_in_an_hour_is_refused(recruiter):
    statuses = [get_export(recruiter).status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]


def test_export_does_not_tell_a_user_that_they_were_reported():
    report = create_message_report()
    organizer_client = create_client(OrganizerFactory())
    organizer_client.get(f"/reports/{report.id}")
    organizer_client.post(f"/reports/{report.id}/resolve")

    assert "report" not in get_export(report.reported_user).text


def test_export_does_not_name_a_recruiter_who_opened_a_conversation_and_sent_nothing():
    conversation = ConversationFactory()

    assert "conversations" not in get_export(conversation.player).json()["sections"]


@pytest.mark.parametrize(("side", "other_side"), [("player", "recruiter"), ("recruiter", "player")])
def test_conversations_are_named_in_one_query(side, other_side, django_assert_num_queries):
    conversation = ConversationFactory(last_message_at=timezone.now())
    other_name = get_display_name(getattr(conversation, other_side))

    with django_assert_num_queries(1):
        rows = export_conversations(getattr(conversation, side))

    assert rows == [{"id": conversation.id, "with": other_name}]
