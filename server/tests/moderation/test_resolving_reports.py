import pytest

from audit.models import AuditLogEntry
from clips.models import Clip
from messaging.models import Message
from moderation.reports import file_report
from privacy.deletion import delete_account
from tests.client import create_client
from tests.factories.clips import ClipFactory
from tests.factories.moderation import create_message_report
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db

REMOVAL = {"removes_content": True, "note": "Against the rules"}


def create_report(target_type, target_id):
    reporter = PlayerFactory().user
    return file_report(reporter, target_type=target_type, target_id=target_id, reason="Not OK")


def list_notifications(user):
    return create_client(user).get("/notifications").json()["results"]


def test_queue_lists_open_reports_oldest_first(organizer_client):
    first, resolved, last = [create_message_report() for _ in range(3)]
    organizer_client.post(f"/reports/{resolved.id}/resolve", {})

    rows = organizer_client.get("/reports?status=open").json()["results"]

    assert [row["id"] for row in rows] == [str(first.id), str(last.id)]


def test_queue_query_count_is_fixed(organizer_client, django_assert_num_queries):
    for _ in range(5):
        create_message_report()

    with django_assert_num_queries(2):
        organizer_client.get("/reports?status=open")


def test_console_counts_open_reports(organizer_client):
    create_message_report()

    assert organizer_client.get("/console").json()["open_reports"] == 1


def test_dismissal_tells_only_the_reporter(organizer_client):
    report = create_message_report()

    organizer_client.post(f"/reports/{report.id}/resolve", {})

    assert list_notifications(report.reporter)[0]["title"] == "We reviewed your report"
    assert list_notifications(report.reported_user) == []


def test_removing_a_message_erases_its_body(organizer_client):
    report = create_message_report()

    organizer_client.post(f"/reports/{report.id}/resolve", REMOVAL)

    assert Message.objects.get().body == ""


def test_removing_a_clip_deletes_it(organizer_client):
    report = create_report("clip", ClipFactory().id)

    organizer_client.post(f"/reports/{report.id}/resolve", REMOVAL)

    assert not Clip.objects.exists()


def test_removing_profile_content_resets_name_tag_and_bio(organizer_client):
    player = PlayerFactory(display_name="Offensive", gamer_tag="offensive", bio="Offensive")

    organizer_client.post(f"/reports/{create_report('user', player.pk).id}/resolve", REMOVAL)

    assert "offensive" not in organizer_client.get(f"/players/{player.pk}").text.lower()


def test_removal_tells_the_author_why(organizer_client):
    report = create_message_report()

    organizer_client.post(f"/reports/{report.id}/resolve", REMOVAL)

    assert list_notifications(report.reported_user)[0]["body"] == "Against the rules"


def test_removing_content_that_is_gone_is_refused(organizer_client):
    report = create_report("clip", ClipFactory().id)
    Clip.objects.all().delete()

    assert organizer_client.post(f"/reports/{report.id}/resolve", REMOVAL).status_code == 409


def test_resolution_can_suspend_the_author(organizer_client):
    report = create_message_report()

    response = organizer_client.post(
        f"/reports/{report.id}/resolve", {"suspends_user": True, "note": "Unsafe messages"}
    )

    assert response.json()["reported_user"]["status"] == "suspended"


def test_suspending_a_deleted_author_is_refused(organizer_client):
    report = create_message_report()
    delete_account(report.reported_user_id)

    response = organizer_client.post(
        f"/reports/{report.id}/resolve", {"suspends_user": True, "note": "Unsafe messages"}
    )

    assert response.status_code == 409


def test_action_without_a_note_is_refused(organizer_client):
    report = create_message_report()

    response = organizer_client.post(f"/reports/{report.id}/resolve", {"removes_content": True})

    assert list(response.json()["fields"]) == ["note"]


def test_second_resolution_is_refused(organizer_client):
    report = create_message_report()
    organizer_client.post(f"/reports/{report.id}/resolve", {})

    assert organizer_client.post(f"/reports/{report.id}/resolve", REMOVAL).status_code == 409


def test_resolution_is_in_the_audit_log(organizer_client):
    report = create_message_report()
    organizer_client.post(f"/reports/{report.id}/resolve", REMOVAL)

    [entry] = organizer_client.get("/audit-log").json()["results"]

    assert (entry["action"], entry["note"]) == ("report.remove_content", "Against the rules")


def test_reading_reported_messages_is_logged_once(organizer_client):
    report = create_message_report()

    for _ in range(2):
        organizer_client.get(f"/reports/{report.id}")

    assert AuditLogEntry.objects.get().action == "report.read_messages"
