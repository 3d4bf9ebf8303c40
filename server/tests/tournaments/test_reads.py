from datetime import timedelta

import pytest
from django.utils import timezone

from players.ledger import POINTS_BY_REASON
from players.models import PlayerProfile, ScoreReason, Visibility
from tests.client import create_client
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory
from tests.factories.tournaments import (
    RegistrationFactory,
    TournamentFactory,
    create_entrants,
    create_live_tournament,
)
from tests.tournaments.driver import BracketDriver, get_body
from tournaments.models import DISPUTE_WINDOW, Match
from tournaments.selectors.records import MatchRecord, get_head_to_head_wins, get_match_records
from tournaments.serializers.matches import MatchSerializer

pytestmark = pytest.mark.django_db


def list_values(client, path, field_name, **query):
    """Return field_name of every row, following cursors through pages of two."""
    values = []
    while True:
        page = get_body(client.get(path, {**query, "limit": 2}))
        values += [row[field_name] for row in page["results"]]
        if page["next"] is None:
            return values
        query["cursor"] = page["next"]


@pytest.mark.parametrize(
    ("phase", "expected_states"),
    [("upcoming", ["open", "closed"]), ("live", ["live"]), ("past", ["cancelled", "complete"])],
)
def test_phase_lists_its_states_nearest_first(phase, expected_states):
    for state in ["open", "closed", "live", "complete", "cancelled"]:
        TournamentFactory(state=state)
    TournamentFactory(state="draft", reg_opens=timezone.now() + timedelta(days=1))

    states = list_values(create_client(PlayerFactory()), "/tournaments", "state", phase=phase)

    assert states == expected_states


def test_list_filters_by_game(organizer_client):
    tournament, _ = TournamentFactory.create_batch(2)

    names = list_values(organizer_client, "/tournaments", "name", game_id=tournament.game_id)

    assert names == [tournament.name]


def test_list_filters_by_the_viewers_registrations():
    player = PlayerFactory()
    registration = RegistrationFactory(player=player.user)
    RegistrationFactory(player=player.user, status="withdrawn")
    RegistrationFactory()

    names = list_values(create_client(player), "/tournaments", "name", registered=True)

    assert names == [registration.tournament.name]


def test_detail_states_the_points_that_the_ledger_pays(organizer_client, monkeypatch):
    monkeypatch.setitem(POINTS_BY_REASON, ScoreReason.TOURNAMENT_WIN, 250)

    detail = get_body(organizer_client.get(f"/tournaments/{TournamentFactory().id}"))

    assert detail["points_by_reason"]["tournament_win"] == 250


def test_list_takes_a_fixed_number_of_queries(django_assert_num_queries):
    player = PlayerFactory()
    RegistrationFactory.create_batch(10, player=player.user)
    client = create_client(player)

    with django_assert_num_queries(4):
        client.get("/tournaments?phase=upcoming")


@pytest.mark.parametrize("player_count", [4, 256])
def test_bracket_takes_a_fixed_number_of_queries(player_count, django_assert_num_queries):
    bracket = BracketDriver(player_count)

    with django_assert_num_queries(3):
        assert len(bracket.list_matches()) == player_count - 1


def test_bracket_rows_have_exactly_the_documented_fields():
    [match] = BracketDriver(2).list_matches()

    assert set(match) == set(MatchSerializer().fields)


def test_bracket_is_the_same_for_every_viewer_even_with_hidden_profiles():
    bracket = BracketDriver(4)
    PlayerProfile.objects.update(visibility=Visibility.RECRUITERS)
    clients = [bracket.client, bracket.get_client(1), create_client(RecruiterFactory())]

    assert len({client.get(f"{bracket.path}/bracket").content for client in clients}) == 1


def test_participants_show_no_profile_field():
    tournament = TournamentFactory()
    [player] = create_entrants(tournament, 1)

    page = get_body(create_client(player).get(f"/tournaments/{tournament.id}/participants"))

    assert page["results"] == [
        {
            "player_id": str(player.pk),
            "gamer_tag": player.gamer_tag,
            "seed": None,
            "final_place": None,
        }
    ]


def test_participants_of_a_complete_tournament_are_the_standings():
    bracket = BracketDriver(5)
    bracket.record_result((1, 1), 0, 2)
    bracket.record_result((2, 0), 0, 2)
    bracket.play_to_end()

    assert list_values(bracket.client, f"{bracket.path}/participants", "seed") == [2, 5, 1, 3, 4]


def test_entrants_are_found_by_part_of_a_gamer_tag(organizer_client):
    tournament = TournamentFactory()
    for gamer_tag in ["IronLotus", "kestrel"]:
        RegistrationFactory(tournament=tournament, player=PlayerFactory(gamer_tag=gamer_tag).user)

    path = f"/tournaments/{tournament.id}/entrants"
    assert list_values(organizer_client, path, "gamer_tag", q="LOTUS") == ["IronLotus"]


def test_history_sums_wins_and_points_after_corrections():
    bracket = BracketDriver(4)
    bracket.play_to_end()
    bracket.resolve_match((2, 0), score_a=0, score_b=2)

    response = bracket.client.get(f"/players/{bracket.players[1].pk}/tournaments")

    [entry] = get_body(response)["results"]
    expected = {"final_place": 2, "player_count": 4, "win_count": 1, "loss_count": 1, "points": 65}
    assert {name: entry[name] for name in expected} == expected


def test_history_pages_through_seeded_tournaments_newest_first():
    player = PlayerFactory()
    tournaments = [create_live_tournament([player, PlayerFactory()]) for _ in range(3)]
    RegistrationFactory(player=player.user)

    names = list_values(create_client(player), f"/players/{player.pk}/tournaments", "name")

    assert names == [tournament.name for tournament in reversed(tournaments)]


def test_history_of_a_hidden_profile_returns_404():
    hidden_player = PlayerFactory(visibility=Visibility.RECRUITERS)

    response = create_client(PlayerFactory()).get(f"/players/{hidden_player.pk}/tournaments")

    assert response.status_code == 404


def test_upcoming_matches_put_playable_before_pending_and_skip_cancelled():
    player = PlayerFactory()
    create_live_tournament([player, *PlayerFactory.create_batch(2)])
    create_live_tournament([player, PlayerFactory()])
    create_live_tournament([player, PlayerFactory()])
    cancelled = create_live_tournament([player, PlayerFactory()])
    cancelled.state = "cancelled"
    cancelled.save()

    states = list_values(create_client(player), "/me/matches", "state")

    assert states == ["ready", "ready", "pending"]


def test_own_matches_keep_a_loss_only_while_it_can_be_disputed():
    bracket = BracketDriver(4)
    bracket.record_result((1, 0))
    assert list_values(bracket.get_client(4), "/me/matches", "state") == ["done"]
    assert list_values(bracket.get_client(1), "/me/matches", "state") == ["pending"]

    Match.objects.filter(state="done").update(completed_at=timezone.now() - DISPUTE_WINDOW)

    assert list_values(bracket.get_client(4), "/me/matches", "state") == []


def test_own_matches_include_a_disputed_one():
    bracket = BracketDriver(2)
    bracket.record_result((1, 0))
    bracket.dispute_result((1, 0), seed=2)

    assert list_values(bracket.get_client(1), "/me/matches", "state") == ["disputed"]


@pytest.fixture
def busy_bracket():
    """Matches 1 to 8 are disputed, conflicting, agreed, live, done, and three times ready."""
    bracket = BracketDriver(16)
    bracket.record_result((1, 0))
    bracket.dispute_result((1, 0), seed=16)
    for position, seed, score_b in [
        ((1, 1), 8, 0),
        ((1, 1), 9, 3),
        ((1, 2), 4, 0),
        ((1, 2), 13, 0),
    ]:
        get_body(bracket.post(position, "score-report", seed, score_a=2, score_b=score_b))
    bracket.post((1, 3), "start")
    bracket.record_result((1, 4))
    return bracket


def test_queues_and_their_counts_agree(busy_bracket):
    counts = get_body(busy_bracket.client.get("/matches/counts"))

    numbers = {
        queue: list_values(busy_bracket.client, "/matches", "number", queue=queue)
        for queue in counts
    }

    assert numbers == {
        "disputed": [1],
        "conflicting": [2],
        "agreed": [3],
        "ready": [2, 3, 6, 7, 8],
        "live": [4],
        "done": [5],
    }
    assert counts == {queue: len(numbers[queue]) for queue in numbers}


def test_queue_takes_a_fixed_number_of_queries(busy_bracket, django_assert_num_queries):
    with django_assert_num_queries(4):
        busy_bracket.client.get("/matches")


def test_queue_filters_by_tournament_and_gamer_tag():
    player = PlayerFactory(gamer_tag="IronLotus")
    tournament = create_live_tournament([*PlayerFactory.create_batch(2), player, PlayerFactory()])
    bracket = BracketDriver(2)
    create_live_tournament([player, PlayerFactory()])

    numbers = list_values(
        bracket.client, "/matches", "number", tournament_id=tournament.id, q="lot"
    )

    assert numbers == [2]


def test_dispute_in_a_complete_tournament_is_queued():
    bracket = BracketDriver(4)
    bracket.play_to_end()

    bracket.dispute_result((1, 0), seed=4)

    assert list_values(bracket.client, "/matches", "number", queue="disputed") == [1]


def test_records_count_only_played_matches():
    bracket = BracketDriver(4)
    bracket.record_forfeit((1, 0), "b")
    bracket.play_to_end()
    first_id, second_id, _, fourth_id = [player.pk for player in bracket.players.values()]

    assert get_match_records([first_id, second_id, fourth_id]) == {
        first_id: MatchRecord(1, 0),
        second_id: MatchRecord(1, 1),
        fourth_id: MatchRecord(0, 0),
    }
    assert get_head_to_head_wins([first_id, second_id, fourth_id]) == {(first_id, second_id): 1}
