"""Random tournaments, driven through the services and checked after every step."""

from collections import Counter
from contextlib import suppress

import pytest
from django.db import transaction
from django.db.models import Sum
from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from core.errors import ConflictError
from players.models import PlayerProfile
from tests.factories.accounts import OrganizerFactory
from tests.factories.players import PlayerFactory
from tests.factories.tournaments import create_live_tournament
from tournaments.bracket.transitions import Score
from tournaments.choices import PLAYABLE_MATCH_STATES, UNFINISHED_MATCH_STATES, ForfeitSide
from tournaments.services.disputes import Ruling, dispute_result, resolve_match
from tournaments.services.entrants import disqualify_entrant
from tournaments.services.matches import record_match_result, start_match

RANDOM_SEED = 20270314
AWARD_BY_PLACE = {1: 100, 2: 50, 3: 25}

indexes = st.integers(0, 31)
scores = st.sampled_from([Score(2, 0), Score(2, 1), Score(0, 2), Score(1, 2)])
forfeits = st.sampled_from(ForfeitSide)
rulings = st.one_of(st.builds(Ruling, scores | forfeits), st.just(Ruling(replay=True)))


def list_player_ids(match):
    return [player_id for player_id in (match.player_a_id, match.player_b_id) if player_id]


class TournamentMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.savepoint = transaction.savepoint()
        self.tournament = None

    @initialize(player_count=st.integers(2, 13))
    def seed_field(self, player_count):
        self.organizer = OrganizerFactory()
        self.players = PlayerFactory.create_batch(player_count)
        self.tournament = create_live_tournament(self.players, capacity=16)

    def list_matches(self, *states):
        matches = self.tournament.matches.order_by("round", "slot")
        return list(matches.filter(state__in=states) if states else matches)

    def pick_matches(self, index, *states):
        """Return a list of one match with two players in states, or an empty list."""
        matches = [
            match for match in self.list_matches(*states) if len(list_player_ids(match)) == 2
        ]
        return [matches[index % len(matches)]] if matches else []

    @rule(index=indexes)
    def start_one_match(self, index):
        for match in self.pick_matches(index, "ready"):
            start_match(self.organizer, match.id)

    @rule(index=indexes, result=scores | forfeits)
    def record_one_result(self, index, result):
        for match in self.pick_matches(index, *PLAYABLE_MATCH_STATES):
            record_match_result(self.organizer, match.id, result, match.version)

    @rule(score=scores)
    def play_all_playable_matches(self, score):
        for match in self.list_matches(*PLAYABLE_MATCH_STATES):
            record_match_result(self.organizer, match.id, score)

    @rule(index=indexes, is_player_a=st.booleans())
    def dispute_one_result(self, index, is_player_a):
        for match in self.pick_matches(index, "done"):
            player = match.player_a if is_player_a else match.player_b
            if not match.disputes.filter(player=player).exists():
                dispute_result(player, match.id, "Wrong score")

    @rule(index=indexes)
    def uphold_one_result(self, index):
        for match in self.pick_matches(index, "disputed"):
            resolve_match(self.organizer, match.id, Ruling(), note="Upheld")

    @rule(index=indexes, ruling=rulings, is_confirmed=st.booleans())
    def correct_one_result(self, index, ruling, is_confirmed):
        for match in self.pick_matches(index, "done", "disputed"):
            # Refused when it voids results without confirmation, or replays a disqualified player.
            with suppress(ConflictError):
                resolve_match(
                    self.organizer, match.id, ruling, note="Fixed", void_later_results=is_confirmed
                )

    @rule(index=indexes)
    def disqualify_one_player(self, index):
        self.tournament.refresh_from_db()
        if self.tournament.state == "live":
            player = self.players[index % len(self.players)]
            disqualify_entrant(self.organizer, self.tournament.id, player.pk)

    @invariant()
    def check_no_player_is_in_two_unfinished_matches(self):
        matches = self.list_matches(*UNFINISHED_MATCH_STATES)
        player_ids = [player_id for match in matches for player_id in list_player_ids(match)]
        assert len(player_ids) == len(set(player_ids))

    @invariant()
    def check_each_slot_holds_the_winner_of_its_feeder(self):
        matches = {(match.round, match.slot): match for match in self.list_matches()}
        for (round_number, slot), match in matches.items():
            if next_match := matches.get((round_number + 1, slot // 2)):
                assert [next_match.player_a_id, next_match.player_b_id][slot % 2] == match.winner_id
                assert match.state == "done" or next_match.state not in PLAYABLE_MATCH_STATES

    @invariant()
    def check_open_disputes_are_those_of_disputed_matches(self):
        matches = self.tournament.matches
        assert set(matches.filter(disputes__status="open")) == set(matches.filter(state="disputed"))

    @invariant()
    def check_scores_equal_the_ledger_and_the_bracket(self):
        points, match_counts = Counter(), Counter()
        for match in self.tournament.matches.filter(outcome="played"):
            for player_id in list_player_ids(match):
                points[player_id] += 20 if player_id == match.winner_id else -5
                match_counts[player_id] += 1
        for registration in self.tournament.registrations.filter(player__in=list(match_counts)):
            points[registration.player_id] += AWARD_BY_PLACE.get(registration.final_place, 0)

        for player in PlayerProfile.objects.annotate(total=Sum("score_events__delta", default=0)):
            assert player.varsity_score == 1000 + player.total == 1000 + points[player.pk]
            assert player.completed_match_count == match_counts[player.pk]

    def finish_tournament(self):
        for match in self.list_matches("disputed"):
            resolve_match(self.organizer, match.id, Ruling(), note="Upheld")
        for _ in range(self.tournament.round_count):
            self.play_all_playable_matches(Score(1, 0))
        self.tournament.refresh_from_db()
        assert self.tournament.state == "complete"
        assert not self.tournament.registrations.filter(final_place=None).exists()
        self.check_scores_equal_the_ledger_and_the_bracket()

    def teardown(self):
        try:
            if self.tournament:
                self.finish_tournament()
        finally:
            transaction.savepoint_rollback(self.savepoint)


@pytest.mark.django_db
def test_random_tournaments_stay_consistent_and_can_be_finished():
    run_state_machine_as_test(
        seed(RANDOM_SEED)(TournamentMachine),
        settings=settings(
            max_examples=40,
            stateful_step_count=25,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
