from datetime import timedelta

import pytest
from django.db import IntegrityError
from django.utils import timezone

from audit.models import AuditLogEntry
from tests.client import create_client
from tests.factories.games import GameFactory
from tests.factories.players import PlayerFactory
from tests.factories.tournaments import TournamentFactory, create_entrants
from tests.tournaments.driver import BracketDriver, dump_tables, get_body, get_refusal
from tournaments.models import Tournament
from tournaments.tasks import advance_tournaments

pytestmark = pytest.mark.django_db


def get_time(**offset):
    return timezone.now() + timedelta(**offset)


def build_body(**fields):
    return {
        "name": "Winter Open",
        "game_id": GameFactory().id,
        "capacity": 16,
        "reg_opens": get_time(days=1),
        "reg_closes": get_time(days=2),
        "starts_at": get_time(days=3),
        **fields,
    }


def create_draft():
    return TournamentFactory(state="draft", reg_opens=get_time(days=1))


@pytest.mark.parametrize(("opening_days", "expected_state"), [(1, "draft"), (-1, "open")])
def test_new_tournament_takes_its_state_from_reg_opens(
    organizer_client, opening_days, expected_state
):
    body = build_body(reg_opens=get_time(days=opening_days))

    response = organizer_client.post("/tournaments", body)

    assert (response.status_code, response.json()["state"]) == (201, expected_state)


@pytest.mark.parametrize(
    ("field_name", "value", "expected_text"),
    [
        ("capacity", 12, "Capacity must be"),
        ("capacity", 2, "Capacity must be"),
        ("capacity", 512, "Capacity must be"),
        ("reg_closes", "2020-01-01T00:00Z", "close after it opens"),
        ("starts_at", "2020-01-01T00:00Z", "before registration closes"),
        ("starts_at", "2099-01-01T19:00", "time zone"),
        ("starts_at", "0001-01-01T00:00Z", "year"),
        ("name", "  ", "name"),
        ("game_id", "00000000-0000-4000-8000-000000000000", "Choose a game"),
    ],
)
def test_invalid_field_is_refused_by_name(organizer_client, field_name, value, expected_text):
    response = organizer_client.post("/tournaments", build_body(**{field_name: value}))

    assert response.status_code == 400
    assert expected_text in response.json()["fields"][field_name]
    assert not Tournament.objects.exists()


@pytest.mark.parametrize("fields", [{"capacity": 6}, {"starts_at": "2020-01-01T00:00Z"}])
def test_database_rejects_an_invalid_tournament(fields):
    with pytest.raises(IntegrityError):
        TournamentFactory(**fields)


@pytest.mark.parametrize("suffix", ["", "/bracket", "/participants", "/scouting"])
def test_draft_is_hidden_from_players(suffix):
    response = create_client(PlayerFactory()).get(f"/tournaments/{create_draft().id}{suffix}")

    assert response.status_code == 404


def test_cancelled_draft_stays_hidden(organizer_client):
    get_body(organizer_client.post(f"/tournaments/{create_draft().id}/cancel"))

    assert get_body(create_client(PlayerFactory()).get("/tournaments"))["results"] == []


@pytest.mark.parametrize(("days", "expected_state"), [(2, "open"), (3.5, "closed")])
def test_state_follows_the_clock_without_the_task(time_machine, days, expected_state):
    tournament = create_draft()

    time_machine.move_to(get_time(days=days))

    detail = get_body(create_client(PlayerFactory()).get(f"/tournaments/{tournament.id}"))
    assert detail["state"] == expected_state


def test_task_stores_the_current_state(time_machine):
    tournament = create_draft()
    time_machine.move_to(get_time(days=2))

    advance_tournaments()

    tournament.refresh_from_db()
    assert tournament.state == "open"


def test_task_announces_check_in_once(time_machine):
    tournament = TournamentFactory()
    [player] = create_entrants(tournament, 1)
    advance_tournaments()
    assert not player.user.notifications.exists()

    time_machine.move_to(tournament.check_in_opens)
    advance_tournaments()
    advance_tournaments()

    notification = player.user.notifications.get()
    assert notification.title == "Check-in is open"
    assert notification.path == f"/tournaments/{tournament.id}"


def test_new_start_time_notifies_entrants_and_resets_the_check_in_notice(organizer_client):
    tournament = TournamentFactory(is_check_in_announced=True)
    [player] = create_entrants(tournament, 1)

    organizer_client.patch(f"/tournaments/{tournament.id}", {"starts_at": get_time(days=9)})

    tournament.refresh_from_db()
    assert player.user.notifications.get().title == "Start time changed"
    assert not tournament.is_check_in_announced


@pytest.mark.parametrize(
    ("field_name", "build_value"),
    [
        ("capacity", lambda: 4),
        ("game_id", lambda: GameFactory().id),
        ("reg_opens", lambda: get_time(hours=1)),
        ("starts_at", lambda: get_time(hours=1)),
    ],
)
def test_edit_that_conflicts_with_open_registration_is_refused(
    organizer_client, field_name, build_value
):
    tournament = TournamentFactory()
    create_entrants(tournament, 5)
    tables = dump_tables()

    response = organizer_client.patch(f"/tournaments/{tournament.id}", {field_name: build_value()})

    assert list(response.json()["fields"]) == [field_name]
    assert dump_tables() == tables


def test_shrinking_capacity_to_the_entrant_count_closes_registration(organizer_client):
    tournament = TournamentFactory()
    create_entrants(tournament, 4)

    response = organizer_client.patch(f"/tournaments/{tournament.id}", {"capacity": 4})

    assert get_body(response)["state"] == "closed"


def test_live_tournament_takes_new_rules_but_no_new_capacity():
    bracket = BracketDriver(2)

    assert bracket.client.patch(bracket.path, {"capacity": 8}).status_code == 400
    assert get_body(bracket.client.patch(bracket.path, {"rules": "Bo3"}))["rules"] == "Bo3"


def test_closing_early_records_the_closing_time(organizer_client):
    tournament = TournamentFactory()

    response = organizer_client.post(f"/tournaments/{tournament.id}/close")

    tournament.refresh_from_db()
    assert get_body(response)["state"] == "closed"
    assert tournament.reg_closes <= timezone.now()


def test_later_closing_time_reopens_registration(organizer_client):
    path = f"/tournaments/{TournamentFactory().id}"
    organizer_client.post(f"{path}/close")

    response = organizer_client.patch(path, {"reg_closes": get_time(hours=5)})

    assert get_body(response)["state"] == "open"


def test_full_tournament_does_not_reopen(organizer_client):
    tournament = TournamentFactory(capacity=4, state="closed")
    create_entrants(tournament, 4)

    response = organizer_client.patch(
        f"/tournaments/{tournament.id}", {"reg_closes": get_time(hours=5)}
    )

    assert "Every spot is taken" in response.json()["fields"]["capacity"]


def test_cancelling_keeps_match_points_and_pays_no_awards():
    bracket = BracketDriver(4)
    bracket.record_result((1, 0))

    detail = get_body(bracket.client.post(f"{bracket.path}/cancel", {"reason": "Servers are down"}))

    assert (detail["state"], detail["cancellation_reason"]) == ("cancelled", "Servers are down")
    assert bracket.list_scores() == [1020, 1000, 1000, 995]
    assert bracket.list_notice_titles(2)[-1] == f"{bracket.tournament.name} was cancelled"


def test_cancelled_tournament_takes_no_result():
    bracket = BracketDriver(2)
    bracket.client.post(f"{bracket.path}/cancel")

    response = bracket.post((1, 0), "result", score_a=1, score_b=0)

    assert get_refusal(response) == (409, "tournament_cancelled")


def test_complete_tournament_cannot_be_cancelled():
    bracket = BracketDriver(2)
    bracket.play_to_end()

    assert get_refusal(bracket.client.post(f"{bracket.path}/cancel")) == (
        409,
        "tournament_complete",
    )


def test_organizer_actions_are_audited(organizer_client):
    created = get_body(organizer_client.post("/tournaments", build_body(reg_opens=get_time())))
    path = f"/tournaments/{created['id']}"
    organizer_client.patch(path, {"rules": "Bo3"})
    organizer_client.post(f"{path}/close")
    organizer_client.post(f"{path}/close")
    organizer_client.post(f"{path}/cancel")

    assert list(AuditLogEntry.objects.order_by("created_at").values_list("action", flat=True)) == [
        "tournament.create",
        "tournament.update",
        "tournament.close",
        "tournament.cancel",
    ]
