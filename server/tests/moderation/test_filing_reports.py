import pytest

from messaging.models import Block
from moderation.models import Report
from moderation.reports import REPORT_LIMIT
from players.models import Visibility
from privacy.deletion import delete_account, purge_user
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.clips import ClipFactory
from tests.factories.messaging import ConversationFactory, create_message
from tests.factories.moderation import create_message_report
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory
from tests.factories.tournaments import TournamentFactory
from tournaments.models import Match

pytestmark = pytest.mark.django_db


def post_report(reporter, target_type, target_id, reason="Not OK"):
    body = {"target_type": target_type, "target_id": target_id, "reason": reason}
    return create_client(reporter).post("/reports", body)


def get_evidence(report_id):
    return create_client(OrganizerFactory()).get(f"/reports/{report_id}").json()["evidence"]


def test_message_evidence_holds_five_neighbors_on_each_side():
    conversation = ConversationFactory()
    messages = [create_message(conversation, body=f"Message {index}") for index in range(20)]

    report = post_report(conversation.player, "message", messages[10].id).json()

    bodies = [message["body"] for message in get_evidence(report["id"])["messages"]]
    assert bodies == [f"Message {index}" for index in range(5, 16)]


def test_message_evidence_marks_the_reported_message_and_the_reporters_own():
    conversation = ConversationFactory()
    create_message(conversation, conversation.player)

    messages = get_evidence(create_message_report(conversation).id)["messages"]

    flags = [(message["is_from_reporter"], message["is_reported"]) for message in messages]
    assert flags == [(True, False), (False, True)]


def test_message_evidence_outlives_the_senders_account():
    report = create_message_report(body="Keep this between us")
    sender_name = report.reported_user.recruiter_profile.display_name

    delete_account(report.reported_user_id)
    purge_user(report.reported_user_id)

    evidence = get_evidence(report.id)
    assert evidence["title"] == sender_name
    assert evidence["messages"][0]["body"] == "Keep this between us"


def test_message_can_be_reported_after_blocking_its_sender():
    conversation = ConversationFactory()
    message = create_message(conversation)
    Block.objects.create(blocker=conversation.player, blocked=conversation.recruiter)

    assert post_report(conversation.player, "message", message.id).status_code == 201


def test_deleted_conversation_partner_can_be_reported():
    conversation = ConversationFactory()
    delete_account(conversation.recruiter_id)
    purge_user(conversation.recruiter_id)

    report = post_report(conversation.player, "user", conversation.recruiter_id).json()

    assert get_evidence(report["id"])["title"] == "Deleted user"


def test_organizer_cannot_open_a_conversation_by_reporting_it():
    message = create_message(ConversationFactory())

    assert post_report(OrganizerFactory(), "message", message.id).status_code == 404


def test_profile_evidence_outlives_an_edit():
    player = PlayerFactory(bio="Original bio")
    report = post_report(PlayerFactory(), "user", player.pk).json()

    create_client(player).patch(f"/players/{player.pk}", {"bio": "Edited bio"})

    assert get_evidence(report["id"])["text"] == "Original bio"


def test_recruiter_evidence_names_title_and_school():
    recruiter = RecruiterFactory(title="Head coach", school__name="Lakemont State")

    report = post_report(PlayerFactory(), "user", recruiter.pk).json()

    assert get_evidence(report["id"])["subtitle"] == "Head coach · Lakemont State"


def test_clip_report_holds_the_clip_for_playback(organizer_client):
    clip = ClipFactory()

    report = post_report(PlayerFactory(), "clip", clip.id).json()

    assert organizer_client.get(f"/reports/{report['id']}").json()["clip"]["url"] == clip.url


def test_match_evidence_names_the_players():
    match = Match.objects.create(
        tournament=TournamentFactory(state="live", round_count=1),
        round=1,
        slot=0,
        player_a=PlayerFactory(gamer_tag="nova").user,
    )

    report = post_report(PlayerFactory(), "match", match.id).json()

    assert get_evidence(report["id"])["title"] == "nova vs To be decided"


def test_hidden_players_clip_cannot_be_reported():
    clip = ClipFactory(player__visibility=Visibility.RECRUITERS)

    assert post_report(PlayerFactory(), "clip", clip.id).status_code == 404


def test_own_clip_cannot_be_reported():
    clip = ClipFactory()

    assert post_report(clip.player, "clip", clip.id).status_code == 400


def test_repeated_request_files_one_report():
    reporter, player = PlayerFactory.create_batch(2)

    for _ in range(2):
        post_report(reporter, "user", player.pk)

    assert Report.objects.count() == 1


def test_61st_report_in_an_hour_is_refused():
    reporter, player = PlayerFactory.create_batch(2)
    for _ in range(60):
        REPORT_LIMIT.enforce(reporter.pk)

    assert post_report(reporter, "user", player.pk).status_code == 429


def test_organizers_are_notified(organizer_client):
    report = create_message_report()

    [notification] = organizer_client.get("/notifications").json()["results"]

    assert notification["path"] == f"/reports/{report.id}"
