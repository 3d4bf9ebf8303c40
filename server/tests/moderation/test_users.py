import pytest

from core.events import get_user_group
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory, UserFactory
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory
from tests.factories.tournaments import RegistrationFactory

pytestmark = pytest.mark.django_db


def suspend_account(organizer_client, account):
    return organizer_client.post(f"/users/{account.pk}/suspend", {"reason": "Cheating"})


def find_user_ids(organizer_client, **query):
    return [row["id"] for row in organizer_client.get("/users", query).json()["results"]]


def test_suspended_user_is_told_why_and_how_to_appeal(organizer_client, settings):
    player = PlayerFactory()
    player_client = create_client(player)
    suspend_account(organizer_client, player)

    refusal = player_client.get("/me").json()

    assert refusal["code"] == "account_suspended"
    assert "Cheating" in refusal["message"]
    assert settings.SUPPORT_EMAIL in refusal["message"]


def test_suspension_tells_open_sockets_to_close(organizer_client, published_frames):
    player = PlayerFactory()

    suspend_account(organizer_client, player)

    assert {"type": "session.ended"} in published_frames[get_user_group(player.pk)]


def test_suspended_player_leaves_search(organizer_client):
    suspend_account(organizer_client, PlayerFactory())

    assert create_client(RecruiterFactory()).get("/players").json()["results"] == []


def test_suspended_player_is_withdrawn_from_upcoming_tournaments(organizer_client):
    registration = RegistrationFactory()

    suspend_account(organizer_client, registration.player)

    registration.refresh_from_db()
    assert registration.status == "withdrawn"


def test_reinstated_player_returns_to_search(organizer_client):
    player = PlayerFactory()
    suspend_account(organizer_client, player)

    organizer_client.post(f"/users/{player.pk}/reinstate")

    assert len(create_client(RecruiterFactory()).get("/players").json()["results"]) == 1


def test_reinstatement_does_not_revive_old_sessions(organizer_client):
    player = PlayerFactory()
    player_client = create_client(player)
    suspend_account(organizer_client, player)

    organizer_client.post(f"/users/{player.pk}/reinstate")

    assert player_client.get("/me").status_code == 401


def test_organizer_cannot_be_suspended(organizer_client):
    assert suspend_account(organizer_client, OrganizerFactory()).status_code == 409


def test_second_suspension_is_refused(organizer_client):
    player = PlayerFactory()
    suspend_account(organizer_client, player)

    assert suspend_account(organizer_client, player).status_code == 409


def test_reinstating_an_active_user_is_refused(organizer_client):
    assert organizer_client.post(f"/users/{PlayerFactory().pk}/reinstate").status_code == 409


def test_audit_log_lists_a_users_entries_newest_first(organizer_client):
    player = PlayerFactory()
    suspend_account(organizer_client, player)
    suspend_account(organizer_client, PlayerFactory())
    organizer_client.post(f"/users/{player.pk}/reinstate")

    entries = organizer_client.get("/audit-log", {"subject_user_id": player.pk}).json()["results"]

    assert [entry["action"] for entry in entries] == ["user.reinstate", "user.suspend"]


@pytest.mark.parametrize("text", ["maya", "MAYFLICK", "maya ort", " Maya@Example.com "])
def test_player_is_found_by_name_tag_or_email(organizer_client, text):
    PlayerFactory()
    player = PlayerFactory(
        display_name="Maya Ortiz", gamer_tag="mayflick", user__email="maya@example.com"
    )

    assert find_user_ids(organizer_client, q=text) == [str(player.pk)]


@pytest.mark.parametrize("text", ["bell", "lakemont"])
def test_recruiter_is_found_by_name_or_school(organizer_client, text):
    RecruiterFactory()
    recruiter = RecruiterFactory(display_name="Rosa Bell", school__name="Lakemont State")

    assert find_user_ids(organizer_client, q=text) == [str(recruiter.pk)]


def test_suspended_users_can_be_listed(organizer_client):
    suspended_player, _ = PlayerFactory.create_batch(2)
    suspend_account(organizer_client, suspended_player)

    assert find_user_ids(organizer_client, status="suspended") == [str(suspended_player.pk)]


def test_audit_log_names_a_user_without_email_or_profile():
    user = UserFactory(email=None, apple_subject="apple-1")
    client = create_client(OrganizerFactory())
    client.post(f"/users/{user.id}/suspend", {"reason": "Spam"})

    [entry] = client.get("/audit-log").json()["results"]

    assert entry["subject_user"]["name"] == "New user"
