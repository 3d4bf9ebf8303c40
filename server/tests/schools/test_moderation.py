import pytest

from audit.models import AuditLogEntry
from notifications.models import Notification
from schools.models import RecruiterStatus
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory, SchoolFactory

pytestmark = pytest.mark.django_db

REASON = {"reason": "The page breaks the community rules."}


@pytest.fixture
def client():
    return create_client(OrganizerFactory())


@pytest.fixture
def unlisted_school():
    return SchoolFactory(verified=False, rejected=True)


def list_school_ids(client, **query):
    return [row["id"] for row in client.get("/schools", query).json()["results"]]


def list_audit_entries():
    return list(AuditLogEntry.objects.values_list("action", "summary", "note"))


def test_organizer_edits_text_name_and_state_with_an_audit_entry(client):
    school = SchoolFactory(looking_for="Rude text")
    changes = {"name": "Lakemont State", "state": "VT", "looking_for": ""}

    response = client.patch(f"/schools/{school.id}", changes)

    assert changes.items() <= response.json().items()
    assert list_audit_entries() == [("school.update", "Edited the page of Lakemont State", "")]


def test_organizer_removes_a_logo_with_an_audit_entry(client):
    school = SchoolFactory(name="Lakemont State", logo="logos/rude.png")

    client.delete(f"/schools/{school.id}/logo")

    assert client.get(f"/schools/{school.id}").json()["logo_url"] is None
    assert list_audit_entries() == [("school.update", "Removed the logo of Lakemont State", "")]


def test_recruiter_edit_is_not_audited():
    recruiter = RecruiterFactory()

    response = create_client(recruiter).patch(f"/schools/{recruiter.school_id}", {"city": "Ada"})

    assert response.status_code == 200
    assert list_audit_entries() == []


def test_unlisted_school_is_hidden_from_players_and_the_directory(client):
    school = SchoolFactory(name="Lakemont State")
    player_client = create_client(PlayerFactory())

    client.post(f"/schools/{school.id}/unlist", REASON)

    assert list_school_ids(player_client) == []
    assert player_client.get(f"/schools/{school.id}").status_code == 404
    assert player_client.get("/school-directory", {"q": "lakemont"}).json()["results"] == []


def test_unlisting_is_audited_and_tells_the_recruiters_why(client):
    recruiter = RecruiterFactory(school__name="Lakemont State")

    client.post(f"/schools/{recruiter.school_id}/unlist", REASON)

    assert list_audit_entries() == [("school.unlist", "Unlisted Lakemont State", REASON["reason"])]
    assert Notification.objects.get(recipient=recruiter.user).body == REASON["reason"]


def test_only_organizers_list_unlisted_schools(client, unlisted_school):
    recruiter_client = create_client(RecruiterFactory())

    assert list_school_ids(client, unlisted=True) == [str(unlisted_school.id)]
    assert recruiter_client.get("/schools", {"unlisted": True}).status_code == 403


def test_relisted_school_is_listed_again(client, unlisted_school):
    client.post(f"/schools/{unlisted_school.id}/relist")

    assert list_school_ids(create_client(PlayerFactory())) == [str(unlisted_school.id)]


def test_relisting_notifies_the_schools_recruiters(client, unlisted_school):
    recruiter = RecruiterFactory(school=unlisted_school)

    client.post(f"/schools/{unlisted_school.id}/relist")

    assert recruiter.user.notifications.get().title == "Your school's page is listed again"


def test_repeated_decision_returns_409(client, unlisted_school):
    assert client.post(f"/schools/{unlisted_school.id}/unlist", REASON).status_code == 409
    assert client.post(f"/schools/{SchoolFactory().id}/relist").status_code == 409


def test_approving_a_recruiter_does_not_relist_the_school(client, unlisted_school):
    applicant = RecruiterFactory(school=unlisted_school, status=RecruiterStatus.PENDING)

    assert client.post(f"/recruiters/{applicant.pk}/approve").status_code == 200
    assert list_school_ids(client) == []


def test_verified_recruiter_of_an_unlisted_school_changes_title(unlisted_school):
    recruiter = RecruiterFactory(school=unlisted_school)
    changes = {"title": "Director", "school_id": unlisted_school.id}

    create_client(recruiter).patch(f"/recruiters/{recruiter.pk}", changes)

    recruiter.refresh_from_db()
    assert (recruiter.title, recruiter.status) == ("Director", RecruiterStatus.VERIFIED)
