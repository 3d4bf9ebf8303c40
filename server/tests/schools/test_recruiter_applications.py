import uuid

import pytest

from accounts.models import User
from notifications.models import Notification, NotificationKind
from schools.models import RecruiterStatus, School
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory, UserFactory
from tests.factories.schools import RecruiterFactory, SchoolFactory

pytestmark = pytest.mark.django_db

SCHOOL_REQUEST = {"name": "Harlow Tech", "state": "OH"}


def post_application(**fields):
    body = {"title": "Head coach", "accepts_terms": True, **fields}
    return create_client(UserFactory()).post("/recruiters", body)


def patch_profile(recruiter, **fields):
    return create_client(recruiter).patch(f"/recruiters/{recruiter.pk}", fields)


def test_applicant_is_pending_even_at_a_verified_school():
    school = SchoolFactory()

    user = post_application(school_id=school.id, display_name="Rae Bell", status="verified").json()

    assert user["role"] == "recruiter"
    assert user["recruiter"] == {
        "display_name": "Rae Bell",
        "title": "Head coach",
        "status": "pending",
        "rejection_reason": "",
        "school": {"id": str(school.id), "name": school.name, "state": "OH"},
    }


def test_application_notifies_organizers():
    organizer = OrganizerFactory()

    post_application(school_request=SCHOOL_REQUEST)

    assert organizer.notifications.values_list("body", "path").get() == (
        "Harlow Tech",
        "/approvals",
    )


def test_applying_again_notifies_organizers_once():
    organizer = OrganizerFactory()
    recruiter = RecruiterFactory(status=RecruiterStatus.REJECTED)

    patch_profile(recruiter, title="Director")
    patch_profile(recruiter, school_id=SchoolFactory().id)

    assert organizer.notifications.count() == 1


def test_display_name_defaults_to_coach():
    user = post_application(school_request=SCHOOL_REQUEST).json()

    assert user["recruiter"]["display_name"] == "Coach"


def test_request_adds_an_unverified_school():
    post_application(school_request=SCHOOL_REQUEST)

    assert School.objects.values_list("name", "verified").get() == ("Harlow Tech", False)


def test_request_for_a_listed_school_uses_its_entry():
    school = SchoolFactory(name="Harlow Tech")

    user = post_application(school_request={"name": " harlow  TECH ", "state": "OH"}).json()

    assert user["recruiter"]["school"]["id"] == str(school.id)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({}, "school_id"),
        ({"school_id": uuid.uuid4()}, "school_id"),
        ({"school_id": uuid.uuid4(), "school_request": SCHOOL_REQUEST}, "school_id"),
        ({"school_request": {"name": "Harlow", "state": "ZZ"}}, "school_request.state"),
        ({"school_request": SCHOOL_REQUEST, "title": " "}, "title"),
        ({"school_request": SCHOOL_REQUEST, "title": "Coach, call 614-555-0142"}, "title"),
        ({"school_request": SCHOOL_REQUEST, "accepts_terms": False}, "accepts_terms"),
    ],
)
def test_invalid_application_changes_nothing(fields, expected_field):
    response = post_application(**fields)

    assert list(response.json()["fields"]) == [expected_field]
    assert User.objects.get().role is None
    assert not School.objects.exists()


def test_verified_recruiter_stays_verified_after_a_new_title():
    recruiter = RecruiterFactory()

    profile = patch_profile(recruiter, title="Director", school_id=recruiter.school_id).json()

    assert (profile["recruiter"]["title"], profile["recruiter"]["status"]) == (
        "Director",
        "verified",
    )


def test_change_of_school_needs_a_new_approval():
    response = patch_profile(RecruiterFactory(), school_id=SchoolFactory().id)

    assert response.json()["recruiter"]["status"] == "pending"


def test_change_of_school_deletes_notices_that_may_name_hidden_players():
    recruiter = RecruiterFactory()
    Notification.objects.create(recipient=recruiter.user, kind=NotificationKind.SAVED_SEARCH)

    patch_profile(recruiter, school_id=SchoolFactory().id)

    assert not Notification.objects.exists()


def test_rejected_recruiter_applies_again_by_saving():
    recruiter = RecruiterFactory(status=RecruiterStatus.REJECTED, rejection_reason="Not on staff")

    profile = patch_profile(recruiter, title="Assistant coach").json()["recruiter"]

    assert (profile["status"], profile["rejection_reason"]) == ("pending", "")


def test_applying_again_to_a_rejected_school_is_refused():
    school = SchoolFactory(verified=False, rejected=True)
    recruiter = RecruiterFactory(school=school, status=RecruiterStatus.REJECTED)

    assert list(patch_profile(recruiter, title="Coach").json()["fields"]) == ["school_id"]


def test_incomplete_school_request_is_refused():
    response = patch_profile(RecruiterFactory(), school_request={"name": "Harlow Tech"})

    assert list(response.json()["fields"]) == ["school_request"]


def test_sixth_school_request_in_a_day_is_refused():
    recruiter = RecruiterFactory()

    responses = [patch_profile(recruiter, school_request=SCHOOL_REQUEST) for _ in range(6)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]


def test_change_of_name_needs_a_new_approval():
    response = patch_profile(RecruiterFactory(display_name="Rae Bell"), display_name="Jun Ito")

    assert response.json()["recruiter"]["status"] == "pending"


def test_same_name_with_other_spacing_keeps_the_verification():
    response = patch_profile(RecruiterFactory(display_name="Rae Bell"), display_name=" Rae  Bell")

    assert response.json()["recruiter"]["status"] == "verified"


def test_name_loses_line_breaks_and_invisible_characters():
    name = "Rae\n\N{RIGHT-TO-LEFT OVERRIDE}Bell"

    user = post_application(school_request=SCHOOL_REQUEST, display_name=name).json()

    assert user["recruiter"]["display_name"] == "Rae Bell"
