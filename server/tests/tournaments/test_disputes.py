from datetime import datetime, timedelta

import pytest

from tests.tournaments.driver import BracketDriver, dump_tables, get_body, get_refusal

pytestmark = pytest.mark.django_db

FIRST, SECOND, FINAL = (1, 0), (1, 1), (2, 0)


@pytest.fixture
def bracket():
    """Seed 1 has beaten 4 in FIRST and 2 has beaten 3 in SECOND, so FINAL is ready."""
    bracket = BracketDriver(4)
    bracket.record_result(FIRST)
    bracket.record_result(SECOND)
    return bracket


def get_hold(bracket, position):
    match = bracket.get_match(*position)
    return match["state"], match["is_on_hold"]


def test_dispute_holds_the_next_match(bracket):
    match = bracket.dispute_result(FIRST, seed=4)

    assert match["state"] == "disputed"
    assert get_hold(bracket, FINAL) == ("pending", True)
    assert get_refusal(bracket.post(FINAL, "start")) == (409, "match_on_hold")


def test_dispute_notifies_the_opponent_the_held_player_and_organizers(bracket):
    bracket.dispute_result(FIRST, seed=4)

    assert "Your match is disputed" in bracket.list_notice_titles(1)
    assert bracket.list_notice_titles(2)[-1] == "Your match is on hold for a dispute"
    assert bracket.organizer.notifications.get().path == bracket.get_match_path(*FIRST)


def test_held_match_stays_pending_when_its_other_player_arrives():
    bracket = BracketDriver(4)
    bracket.record_result(FIRST)
    bracket.dispute_result(FIRST, seed=4)

    bracket.record_result(SECOND)

    assert get_hold(bracket, FINAL) == ("pending", True)


def test_dispute_holds_the_first_unfinished_match_on_the_path_and_no_other():
    bracket = BracketDriver(8)
    for position in [(1, 0), (1, 1), (1, 2), (1, 3), (2, 0)]:
        bracket.record_result(position)

    bracket.dispute_result((1, 0), seed=8)

    assert [get_hold(bracket, position) for position in [(2, 0), (2, 1), (3, 0)]] == [
        ("done", False),
        ("ready", False),
        ("pending", True),
    ]


def test_hold_lasts_until_both_disputes_are_resolved(bracket):
    bracket.dispute_result(FIRST, seed=4)
    bracket.dispute_result(SECOND, seed=3)

    bracket.resolve_match(FIRST)
    assert get_hold(bracket, FINAL) == ("pending", True)
    bracket.resolve_match(SECOND)
    assert get_hold(bracket, FINAL) == ("ready", False)


def test_held_live_match_resumes_from_its_running_score(bracket):
    bracket.post(FINAL, "running-score", score_a=1, score_b=0)
    bracket.dispute_result(FIRST, seed=4)
    bracket.resolve_match(FIRST)

    match = get_body(bracket.post(FINAL, "start"))

    assert (match["score_a"], match["score_b"]) == (1, 0)


def test_dispute_is_accepted_until_its_deadline(bracket, time_machine):
    match = bracket.get_detail(FIRST, seed=4)
    deadline = datetime.fromisoformat(match["dispute_deadline"])
    assert deadline - datetime.fromisoformat(match["completed_at"]) == timedelta(minutes=15)

    time_machine.move_to(deadline - timedelta(seconds=1), tick=False)

    assert bracket.dispute_result(FIRST, seed=4)["dispute_deadline"] is None


def test_late_dispute_changes_nothing(bracket, time_machine):
    time_machine.move_to(timedelta(minutes=15, seconds=1))
    tables = dump_tables()

    response = bracket.post(FIRST, "dispute", 4, reason="Lag")

    assert get_refusal(response) == (409, "dispute_window_closed")
    assert bracket.get_detail(FIRST, seed=4)["dispute_deadline"] is None
    assert dump_tables() == tables


@pytest.mark.parametrize(
    ("position", "seed", "reason", "expected_refusal"),
    [
        (FIRST, 3, "Lag", (403, "forbidden")),
        (FIRST, 4, " ", (400, "invalid")),
        (FINAL, 1, "Lag", (409, "match_unfinished")),
    ],
)
def test_invalid_dispute_changes_nothing(bracket, position, seed, reason, expected_refusal):
    tables = dump_tables()

    assert get_refusal(bracket.post(position, "dispute", seed, reason=reason)) == expected_refusal
    assert dump_tables() == tables


def test_bye_cannot_be_disputed():
    response = BracketDriver(3).post(FIRST, "dispute", 1, reason="I wanted to play")

    assert get_refusal(response) == (409, "match_uncontested")


def test_player_disputes_a_match_once(bracket):
    bracket.dispute_result(FIRST, seed=4)
    bracket.resolve_match(FIRST)

    assert get_refusal(bracket.post(FIRST, "dispute", 4, reason="No")) == (409, "already_disputed")


def test_open_dispute_blocks_a_second(bracket):
    bracket.dispute_result(FIRST, seed=4)

    assert get_refusal(bracket.post(FIRST, "dispute", 1, reason="No")) == (409, "match_disputed")


def test_new_loser_may_dispute_a_correction(bracket, time_machine):
    bracket.dispute_result(FIRST, seed=4)
    time_machine.move_to(timedelta(minutes=30))
    bracket.resolve_match(FIRST, score_a=0, score_b=2)

    match = bracket.dispute_result(FIRST, seed=1)

    assert [dispute["status"] for dispute in match["disputes"]] == ["corrected", "open"]


def test_reason_is_readable_by_its_author_and_organizers_only(bracket):
    bracket.dispute_result(FIRST, seed=4)

    reasons = [
        [dispute["reason"] for dispute in bracket.get_detail(FIRST, seed)["disputes"]]
        for seed in [None, 4, 1, 2]
    ]

    assert reasons == [["The score is wrong"], ["The score is wrong"], [None], []]


def test_upholding_keeps_the_points_and_tells_the_players(bracket):
    bracket.dispute_result(FIRST, seed=4)

    match = bracket.resolve_match(FIRST, score_a=2, score_b=0)

    assert (match["state"], match["disputes"][0]["status"]) == ("done", "upheld")
    assert match["ruling_note"] == "Checked the replay"
    assert bracket.list_scores() == [1020, 1020, 995, 995]
    assert bracket.list_notice_titles(4)[-1] == "Result upheld: You lost 0–2"


def test_disputed_final_suspends_completion_until_upheld(bracket):
    bracket.record_result(FINAL)

    bracket.dispute_result(FINAL, seed=2)
    assert (bracket.get_state(), bracket.list_scores()) == ("live", [1040, 1015, 995, 995])

    bracket.resolve_match(FINAL)
    assert (bracket.get_state(), bracket.list_scores()) == ("complete", [1140, 1065, 1020, 1020])


def test_corrected_final_swaps_the_top_two_awards(bracket):
    bracket.record_result(FINAL)

    bracket.resolve_match(FINAL, score_a=1, score_b=2)

    assert bracket.list_places() == [2, 1, 3, 3]
    assert bracket.list_scores() == [1065, 1140, 1020, 1020]
    assert bracket.players[3].score_events.count() == 2


def test_replay_returns_the_match_to_ready(bracket):
    match = bracket.resolve_match(FIRST, replay=True)

    assert (match["state"], match["winner"], match["score_a"]) == ("ready", None, None)
    assert bracket.list_pairs(2) == [(None, 2)]
    assert bracket.list_scores() == [1000, 1020, 995, 1000]


def test_replaced_player_loses_the_next_match_and_its_lobby(bracket):
    bracket.client.patch(bracket.get_match_path(*FINAL), {"lobby_details": "Password 1234"})
    bracket.post(FINAL, "score-report", 1, score_a=2, score_b=0)

    bracket.resolve_match(FIRST, score_a=0, score_b=2)

    final = bracket.get_detail(FINAL)
    assert (final["lobby_details"], final["score_reports"]) == ("", [])


def test_preview_lists_every_dependent_result_and_changes_nothing():
    bracket = BracketDriver(8)
    bracket.play_to_end()
    tables = dump_tables()

    preview = get_body(bracket.post(FIRST, "resolve/preview", score_a=0, score_b=2))

    assert [match["round_name"] for match in preview["voided_matches"]] == ["Semifinal", "Final"]
    assert dump_tables() == tables


def test_voided_result_notifies_its_players(bracket):
    bracket.record_result(FINAL)

    bracket.resolve_match(FIRST, score_a=0, score_b=2, void_later_results=True)

    assert "Your result was voided" in bracket.list_notice_titles(1)
    assert bracket.list_notice_titles(2)[-1] == "Your result was voided"


@pytest.mark.parametrize(
    ("body", "expected_refusal"),
    [
        ({"score_a": 0, "score_b": 2}, (400, "invalid")),
        ({"score_a": 0, "note": "Typo"}, (400, "invalid")),
        ({"forfeit": "a", "replay": True, "note": "Typo"}, (400, "invalid")),
        ({"score_a": 1, "score_b": 1, "note": "Typo"}, (400, "tie")),
        ({"note": "Upheld"}, (409, "no_dispute")),
        ({"score_a": 0, "score_b": 2, "note": "Typo", "version": 1}, (409, "stale_match")),
    ],
)
def test_invalid_ruling_changes_nothing(bracket, body, expected_refusal):
    tables = dump_tables()

    assert get_refusal(bracket.post(FIRST, "resolve", **body)) == expected_refusal
    assert dump_tables() == tables


def test_repeated_correction_changes_nothing(bracket):
    bracket.resolve_match(FIRST, score_a=0, score_b=2, version=2)
    tables = dump_tables()

    bracket.resolve_match(FIRST, score_a=0, score_b=2, version=2)

    assert dump_tables() == tables
