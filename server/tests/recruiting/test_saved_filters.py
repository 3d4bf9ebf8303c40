import pytest

from recruiting import saved_filters
from schools.models import RecruiterStatus
from tests.client import create_client
from tests.factories.recruiting import create_filter
from tests.factories.schools import RecruiterFactory

pytestmark = pytest.mark.django_db


def list_filters(client):
    return client.get("/saved-filters").json()["results"]


def test_saved_criteria_are_normalized(recruiter_client, game):
    criteria = {"game_id": game.id, "min_gpa": "3,5", "state": "oh", "grad_year": 2028}

    recruiter_client.post("/saved-filters", {"name": " Ohio ", "criteria": criteria})

    [saved_filter] = list_filters(recruiter_client)
    assert (saved_filter["name"], saved_filter["notify"]) == ("Ohio", True)
    assert saved_filter["criteria"] == {
        "game_id": str(game.id),
        "min_gpa": 3.5,
        "state": "OH",
        "grad_year": [2028],
    }


def test_invalid_criteria_are_refused(recruiter_client):
    body = {"name": "Bad", "criteria": {"min_rank_tier": 11}}

    assert (
        "criteria.min_rank_tier" in recruiter_client.post("/saved-filters", body).json()["fields"]
    )


def test_renaming_keeps_notify(recruiter, recruiter_client):
    saved_filter = create_filter(recruiter, notify=False)

    body = recruiter_client.patch(f"/saved-filters/{saved_filter.id}", {"name": "Renamed"}).json()

    assert (body["name"], body["notify"]) == ("Renamed", False)


def test_empty_change_is_accepted(recruiter, recruiter_client):
    path = f"/saved-filters/{create_filter(recruiter).id}"

    assert recruiter_client.patch(path, {}).status_code == 200


def test_deleted_filter_leaves_the_list(recruiter, recruiter_client):
    recruiter_client.delete(f"/saved-filters/{create_filter(recruiter).id}")

    assert list_filters(recruiter_client) == []


def test_filter_past_the_limit_is_refused(recruiter, recruiter_client, monkeypatch):
    monkeypatch.setattr(saved_filters, "MAX_SAVED_FILTERS", 1)
    create_filter(recruiter)

    response = recruiter_client.post("/saved-filters", {"name": "Second", "criteria": {}})

    assert response.json()["code"] == "saved_filter_limit"


def test_pending_recruiter_cannot_save_a_filter_for_followers():
    client = create_client(RecruiterFactory(status=RecruiterStatus.PENDING))

    response = client.post("/saved-filters", {"name": "Fans", "criteria": {"interested": True}})

    assert response.status_code == 403


def test_filter_of_a_colleague_is_not_listed(recruiter, recruiter_client):
    create_filter(RecruiterFactory(school=recruiter.school))

    assert list_filters(recruiter_client) == []


def test_filter_of_another_recruiter_cannot_be_renamed(recruiter_client):
    saved_filter = create_filter(RecruiterFactory(), name="Theirs")

    response = recruiter_client.patch(f"/saved-filters/{saved_filter.id}", {"name": "Mine"})

    saved_filter.refresh_from_db()
    assert (response.status_code, saved_filter.name) == (404, "Theirs")
