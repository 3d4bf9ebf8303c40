from datetime import timedelta

from django.utils import timezone

from tests.factories.games import GameFactory
from tests.factories.players import GameEntryFactory, PlayerFactory
from tests.factories.tournaments import (
    RegistrationFactory,
    TournamentFactory,
    create_entrants,
    create_live_tournament,
)
from tests.permissions.table import ONBOARDED, PLAYERS, Call, add_row
from tournaments.bracket.transitions import Score
from tournaments.choices import TournamentState
from tournaments.services.matches import record_match_result

TOURNAMENT = "/tournaments/<uuid:tournament_id>"
ENTRANT = f"{TOURNAMENT}/entrants/<uuid:player_id>"
MATCH = "/matches/<uuid:match_id>"
ORGANIZER = ["organizer"]
SCORE = {"score_a": 2, "score_b": 1}


def create_open_tournament(world):
    soon = timezone.now() + timedelta(minutes=30)
    tournament = TournamentFactory(reg_closes=soon, starts_at=soon)
    for player in [world.player, world.other_player]:
        GameEntryFactory(player=player, game=tournament.game)
        RegistrationFactory(tournament=tournament, player=player.user)
    return tournament


def create_closed_tournament(world):
    tournament = TournamentFactory(state=TournamentState.CLOSED)
    create_entrants(tournament, 2)
    return tournament


def create_seeded_tournament(world):
    return create_live_tournament([world.player, PlayerFactory()])


def create_ready_match(world):
    return create_seeded_tournament(world).matches.get()


def create_done_match(world):
    match = create_ready_match(world)
    record_match_result(world.organizer, match.id, Score(0, 2))
    return match


def add_tournament_row(method, route, allow, create_tournament=create_open_tournament, data=None):
    def build_call(world):
        path = route.replace("<uuid:tournament_id>", str(create_tournament(world).id))
        return Call(path.replace("<uuid:player_id>", str(world.player.pk)), data)

    add_row(method, route, allow=allow, build_call=build_call)


def add_match_row(method, suffix, allow, create_match=create_ready_match, data=None):
    add_row(
        method,
        f"{MATCH}{suffix}",
        allow=allow,
        build_call=lambda world: Call(f"/matches/{create_match(world).id}{suffix}", data),
    )


def build_creation_call(world):
    return Call(
        data={
            "name": "Winter Open",
            "game_id": GameFactory().id,
            "capacity": 8,
            "reg_opens": "2099-01-01T00:00Z",
            "reg_closes": "2099-01-02T00:00Z",
            "starts_at": "2099-01-03T00:00Z",
        }
    )


add_row("GET", "/tournaments", allow=ONBOARDED)
add_row("POST", "/tournaments", allow=ORGANIZER, build_call=build_creation_call)
add_tournament_row("GET", TOURNAMENT, ONBOARDED)
add_tournament_row("PATCH", TOURNAMENT, ORGANIZER, data={"name": "Renamed"})
add_tournament_row("POST", f"{TOURNAMENT}/close", ORGANIZER)
add_tournament_row("POST", f"{TOURNAMENT}/cancel", ORGANIZER)
add_tournament_row("POST", f"{TOURNAMENT}/registration", PLAYERS)
add_tournament_row("DELETE", f"{TOURNAMENT}/registration", PLAYERS)
add_tournament_row("POST", f"{TOURNAMENT}/check-in", PLAYERS)
add_tournament_row("GET", f"{TOURNAMENT}/scouting", ONBOARDED)
add_tournament_row("POST", f"{TOURNAMENT}/scouting", ["verified_recruiter"])
add_tournament_row("DELETE", f"{TOURNAMENT}/scouting", ["verified_recruiter"])
add_tournament_row("GET", f"{TOURNAMENT}/bracket", ONBOARDED)
add_tournament_row("GET", f"{TOURNAMENT}/participants", ONBOARDED)
add_tournament_row("GET", f"{TOURNAMENT}/entrants", ORGANIZER)
add_tournament_row("GET", f"{TOURNAMENT}/seed", ORGANIZER)
add_tournament_row("POST", f"{TOURNAMENT}/seed", ORGANIZER, create_closed_tournament)
add_tournament_row("POST", f"{TOURNAMENT}/start-matches", ORGANIZER, create_seeded_tournament)
add_tournament_row("DELETE", ENTRANT, ORGANIZER)
add_tournament_row("POST", f"{ENTRANT}/disqualification", ORGANIZER, create_seeded_tournament)
add_tournament_row("DELETE", f"{ENTRANT}/disqualification", ORGANIZER, create_seeded_tournament)
add_tournament_row("GET", "/players/<uuid:player_id>/tournaments", ONBOARDED)

add_row("GET", "/matches", allow=ORGANIZER)
add_row("GET", "/matches/counts", allow=ORGANIZER)
add_row("GET", "/me/matches", allow=PLAYERS)
add_match_row("GET", "", ONBOARDED)
add_match_row("PATCH", "", ORGANIZER, data={"lobby_details": "Room 4"})
add_match_row("POST", "/start", ORGANIZER)
add_match_row("POST", "/running-score", ORGANIZER, data=SCORE)
add_match_row("POST", "/result", ORGANIZER, data=SCORE)
add_match_row("POST", "/forfeit", ORGANIZER, data={"forfeit": "a"})
add_match_row("POST", "/score-report", ["player"], data=SCORE)
add_match_row("POST", "/dispute", ["player"], create_done_match, {"reason": "Wrong score"})
add_match_row("POST", "/resolve", ORGANIZER, create_done_match, {**SCORE, "note": "Typo"})
add_match_row("POST", "/resolve/preview", ORGANIZER, create_done_match, SCORE)
