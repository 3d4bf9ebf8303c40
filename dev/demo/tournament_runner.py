"""Runs a demo tournament through the real services, at any time in the past."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

import time_machine

from demo.world import World
from players.models import GameEntry, PlayerProfile
from tournaments.bracket.transitions import Score, finish_match
from tournaments.choices import MatchState
from tournaments.models import Match, Registration, ScoutingSchool
from tournaments.services.progression import advance_bracket, convert_to_bracket_match
from tournaments.services.seeding import announce_seeding, seed_bracket
from tournaments.services.tournaments import close_registration, create_tournament

RULES = """\
Matches are best of three. The higher seed hosts the lobby and picks the first map.

Join the lobby within 10 minutes of your match time, or you forfeit.

Both players report the score. Keep a screenshot of each result, and dispute within 15 minutes if \
the recorded result is wrong.

Play on your own account. Cheating or harassment means disqualification."""
REGISTRATION_DURATION = timedelta(days=14)
ROUND_DURATION = timedelta(minutes=40)
# The spread of a player's form on one day, in rank tiers.
FORM_DEVIATION = 1.2


class TournamentRunner:
    def __init__(
        self, world: World, name: str, game_name: str, capacity: int, starts_at: datetime
    ) -> None:
        self.world = world
        game = world.games[game_name]
        reg_closes = starts_at - timedelta(hours=2)
        reg_opens = reg_closes - REGISTRATION_DURATION
        with time_machine.travel(min(reg_opens, world.now)):
            self.tournament = create_tournament(
                world.organizer,
                id=world.generate_id(),
                name=name,
                game=game,
                capacity=capacity,
                reg_opens=reg_opens,
                reg_closes=reg_closes,
                starts_at=starts_at,
                rules=RULES,
            )
        entries = GameEntry.objects.filter(game=game, player__in=world.players).order_by("id")
        self.rank_tiers: dict[UUID, int] = dict(entries.values_list("player_id", "rank_tier"))

    def generate_form(self, player_id: UUID) -> float:
        return self.world.random.gauss(self.rank_tiers[player_id], FORM_DEVIATION)

    def add_entrants(self, player_count: int, included: Sequence[PlayerProfile] = ()) -> None:
        """Register included, then the players in best form, world.player aside."""
        player_ids = [player.pk for player in included]
        excluded_ids = {self.world.player.pk, *player_ids}
        candidate_ids = [id_ for id_ in self.rank_tiers if id_ not in excluded_ids]
        candidate_ids.sort(key=self.generate_form, reverse=True)
        player_ids += candidate_ids[: player_count - len(player_ids)]
        Registration.objects.bulk_create(
            Registration(
                tournament=self.tournament,
                player_id=player_id,
                registered_at=self.tournament.reg_opens + timedelta(minutes=20 * index),
            )
            for index, player_id in enumerate(player_ids)
        )

    def add_scouts(self, school_count: int, *, includes_main_school: bool = False) -> None:
        main_school = self.world.recruiter.school
        other_schools = [school for school in self.world.schools if school != main_school]
        schools = self.world.random.sample(other_schools, min(school_count, len(other_schools)))
        ScoutingSchool.objects.bulk_create(
            ScoutingSchool(tournament=self.tournament, school=school)
            for school in ([main_school, *schools[1:]] if includes_main_school else schools)
        )

    def seed_bracket(self) -> None:
        with time_machine.travel(self.tournament.starts_at - timedelta(minutes=10)):
            close_registration(self.world.organizer, self.tournament.id)
            seed_bracket(self.world.organizer, self.tournament.id)
            announce_seeding(self.tournament.id)
        self.tournament.refresh_from_db()

    def list_ready_matches(self, round_number: int) -> list[Match]:
        matches = self.tournament.matches.filter(round=round_number, state=MatchState.READY)
        return list(matches.order_by("slot"))

    def generate_score(self, match: Match, main_player_win_count: int) -> Score:
        """The higher tier usually wins. world.player wins exactly main_player_win_count rounds."""
        if self.world.player.pk in (match.player_a_id, match.player_b_id):
            is_main_player_winner = match.round <= main_player_win_count
            is_a_winner = is_main_player_winner == (match.player_a_id == self.world.player.pk)
        else:
            form_a, form_b = map(self.generate_form, [match.player_a_id, match.player_b_id])
            is_a_winner = form_a > form_b
        loser_score = self.world.random.randint(0, 1)
        return Score(2, loser_score) if is_a_winner else Score(loser_score, 2)

    def play_matches(self, matches: Sequence[Match], main_player_win_count: int) -> None:
        """Record results for matches of one round in a single pass over the bracket."""
        edits = [
            finish_match(
                convert_to_bracket_match(match), self.generate_score(match, main_player_win_count)
            )
            for match in matches
        ]
        with time_machine.travel(self.tournament.starts_at + matches[0].round * ROUND_DURATION):
            advance_bracket(self.tournament, edits)

    def play_to_end(self, main_player_win_count: int) -> None:
        for round_number in range(1, self.tournament.round_count + 1):
            self.play_matches(self.list_ready_matches(round_number), main_player_win_count)
