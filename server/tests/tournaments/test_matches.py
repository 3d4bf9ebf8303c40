from uuid import uuid4

import pytest

from audit.models import AuditLogEntry
from core import events
from core.events import get_tournament_group
from notifications.models import Notification
from tests.tournaments.driver import BracketDriver, dump_tables, get_body, get_refusal

pytestmark = pytest.mark.django_db

FIRST, SECOND, FINAL = (1, 0), (1, 1), (2, 0)


@pytest.fixture
def bracket():
    """Seed 1 plays 4 in FIRST, and 2 plays 3 in SECOND."""
    return BracketDriver(4)


def test_start_makes_a_ready_match_live(bracket):
    match = get_body(bracket.post(FIRST, "start"))

    assert (match["state"], match["score_a"], match["score_b"]) == ("live", 0, 0)


def test_starting_all_leaves_pending_matches_alone(bracket):
    matches = get_body(bracket.client.post(f"{bracket.path}/start-matches"))["matches"]

    assert [match["state"] for match in matches] == ["live", "live", "pending"]


def test_running_score_may_be_tied_and_pays_nothing(bracket):
    match = get_body(bracket.post(FIRST, "running-score", score_a=1, score_b=1))

    assert (match["state"], match["score_a"], match["score_b"]) == ("live", 1, 1)
    assert bracket.list_scores() == [1000] * 4


def test_result_pays_points_and_counts_the_match(bracket):
    bracket.record_result(FIRST, 2, 1)

    assert bracket.list_scores() == [1020, 1000, 1000, 995]
    assert bracket.list_player_values("completed_match_count") == [1, 0, 0, 1]
    assert bracket.players[1].score_events.get().description.endswith("· Semifinal")


def test_result_notifies_both_players(bracket):
    bracket.record_result(FIRST, 1, 2)

    assert bracket.list_notice_titles(1)[-1] == "You lost 1–2"
    assert bracket.list_notice_titles(4)[-1] == "You won 2–1"


def test_forfeit_pays_nothing_and_is_no_completed_match(bracket):
    bracket.record_forfeit(FIRST, "b")

    assert bracket.list_scores() == [1000] * 4
    assert bracket.list_player_values("completed_match_count") == [0] * 4


@pytest.mark.parametrize(
    ("position", "body", "expected_refusal"),
    [
        (FIRST, {"score_a": 1, "score_b": 1}, (400, "tie")),
        (FIRST, {"score_a": -1, "score_b": 1}, (400, "invalid")),
        (FIRST, {"score_a": 1.5, "score_b": 1}, (400, "invalid")),
        (FIRST, {"score_a": 100000, "score_b": 1}, (400, "invalid")),
        (FINAL, {"score_a": 2, "score_b": 1}, (409, "match_pending")),
    ],
)
def test_invalid_result_changes_nothing(bracket, position, body, expected_refusal):
    tables = dump_tables()

    assert get_refusal(bracket.post(position, "result", **body)) == expected_refusal
    assert dump_tables() == tables


def test_different_result_for_a_done_match_changes_nothing(bracket):
    bracket.record_result(FIRST, 2, 0)
    tables = dump_tables()

    response = bracket.post(FIRST, "result", score_a=0, score_b=2)

    assert get_refusal(response) == (409, "match_finished")
    assert dump_tables() == tables


def test_result_for_a_pairing_that_has_since_changed_is_refused(bracket):
    bracket.record_result(FIRST)
    bracket.record_result(SECOND)
    seen_version = bracket.get_match(*FINAL)["version"]
    bracket.resolve_match(FIRST, score_a=0, score_b=2)
    tables = dump_tables()

    response = bracket.post(FINAL, "result", score_a=2, score_b=0, version=seen_version)

    assert get_refusal(response) == (409, "stale_match")
    assert dump_tables() == tables


def test_repeated_final_result_changes_nothing(bracket):
    bracket.play_to_end()
    tables = dump_tables()

    bracket.record_result(FINAL)

    assert dump_tables() == tables


@pytest.mark.parametrize("path", ["/matches/{}/start", "/tournaments/{}/close"])
def test_change_to_a_missing_row_returns_404(organizer_client, path):
    assert organizer_client.post(path.format(uuid4())).status_code == 404


def test_result_publishes_both_changed_matches_as_the_bracket_shows_them(bracket, published_frames):
    bracket.client.patch(bracket.get_match_path(*FIRST), {"lobby_details": "Password 1234"})
    published_frames.clear()

    bracket.record_result(FIRST)

    assert published_frames[get_tournament_group(bracket.tournament.id)] == [
        {"type": "match.updated", "tournament_id": str(bracket.tournament.id), "match": match}
        for match in [bracket.get_match(*FIRST), bracket.get_match(*FINAL)]
    ]


def test_champions_last_notice_is_the_award(bracket):
    bracket.play_to_end()

    assert bracket.list_notice_titles(1)[-1] == f"You won {bracket.tournament.name}"


def test_completion_publishes_bracket_changed(bracket, published_frames):
    bracket.play_to_end()

    frames = published_frames[get_tournament_group(bracket.tournament.id)]
    assert frames[-1] == {"type": "bracket.changed", "tournament_id": str(bracket.tournament.id)}


def test_change_to_many_matches_publishes_one_event(published_frames):
    bracket = BracketDriver(64)
    published_frames.clear()

    bracket.client.post(f"{bracket.path}/start-matches")

    frames = published_frames[get_tournament_group(bracket.tournament.id)]
    assert [frame["type"] for frame in frames] == ["bracket.changed"]


def test_result_is_saved_when_publishing_fails(bracket, monkeypatch):
    async def fail_to_send(group, message):
        raise ConnectionError

    monkeypatch.setattr(events, "send_to_group", fail_to_send)

    assert bracket.record_result(FIRST)["state"] == "done"


def test_lobby_details_reach_only_the_two_players(bracket):
    bracket.client.patch(bracket.get_match_path(*FIRST), {"lobby_details": "Password 1234"})

    lobbies = [bracket.get_detail(FIRST, seed)["lobby_details"] for seed in [1, 4, 2]]

    assert lobbies == ["Password 1234", "Password 1234", None]
    assert bracket.list_notice_titles(4)[-1] == "Your lobby details were updated"


def test_rescheduling_raises_the_version(bracket):
    body = {"scheduled_at": "2099-01-01T19:00:00Z"}

    match = get_body(bracket.client.patch(bracket.get_match_path(*FIRST), body))

    assert (match["scheduled_at"], match["version"]) == (body["scheduled_at"], 2)


def test_finished_match_cannot_be_rescheduled(bracket):
    bracket.record_result(FIRST)

    response = bracket.client.patch(bracket.get_match_path(*FIRST), {"lobby_details": "Room 2"})

    assert get_refusal(response) == (409, "match_finished")


@pytest.mark.parametrize(("score_b", "expected_status"), [(1, "agreed"), (3, "conflicting")])
def test_two_reports_are_compared(bracket, score_b, expected_status):
    first_report = get_body(bracket.post(FIRST, "score-report", 1, score_a=2, score_b=1))

    match = get_body(bracket.post(FIRST, "score-report", 4, score_a=2, score_b=score_b))

    assert (first_report["report_status"], match["report_status"]) == ("partial", expected_status)
    assert (match["state"], match["version"]) == ("ready", 1)


def test_new_report_replaces_the_earlier_one(bracket):
    bracket.post(FIRST, "score-report", 1, score_a=2, score_b=1)

    match = get_body(bracket.post(FIRST, "score-report", 1, score_a=2, score_b=0))

    assert [report["score_b"] for report in match["score_reports"]] == [0]


def test_reports_are_hidden_from_other_players(bracket):
    bracket.post(FIRST, "score-report", 1, score_a=2, score_b=1)

    match = bracket.get_detail(FIRST, seed=2)

    assert (match["score_reports"], match["report_status"]) == ([], None)
    assert not match["can_report_score"]


def test_tied_report_is_refused(bracket):
    assert get_refusal(bracket.post(FIRST, "score-report", 1, score_a=1, score_b=1)) == (400, "tie")


def test_match_actions_are_audited(bracket):
    bracket.post(FIRST, "start")
    bracket.record_result(FIRST, 2, 1)
    bracket.resolve_match(FIRST, forfeit="a")

    entries = AuditLogEntry.objects.filter(action__startswith="match.").order_by("created_at")

    assert [entry.summary.removesuffix(f" of {bracket.tournament.name}") for entry in entries] == [
        "Started match 1",
        "Recorded 2–1 for match 1",
        "Corrected the result to a forfeit in match 1",
    ]


def test_each_placement_award_is_announced_to_its_player():
    bracket = BracketDriver(8)
    bracket.play_to_end()

    notices = Notification.objects.filter(body__endswith="Varsity Score").order_by("title")

    name = bracket.tournament.name
    assert list(notices.values_list("title", "body")) == [
        (f"You finished second in {name}", "+50 Varsity Score"),
        (f"You reached the semifinals of {name}", "+25 Varsity Score"),
        (f"You reached the semifinals of {name}", "+25 Varsity Score"),
        (f"You won {name}", "+100 Varsity Score"),
    ]
