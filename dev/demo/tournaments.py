"""Two months of finished tournaments, and one or more in every other state."""

from datetime import datetime, timedelta

import time_machine

from demo.people import create_game_entry
from demo.tournament_runner import TournamentRunner
from demo.world import World
from notifications.models import Notification, NotificationKind
from tournaments.bracket.transitions import Score
from tournaments.choices import ForfeitSide, RegistrationStatus
from tournaments.models import Match
from tournaments.services.disputes import dispute_result
from tournaments.services.matches import (
    post_running_score,
    record_match_result,
    report_score,
    update_match_details,
)
from tournaments.services.schedule import announce_check_in
from tournaments.services.tournaments import cancel_tournament

# Days ago, name, game, capacity, and the rounds that world.player wins (None: not entered).
PAST_TOURNAMENTS = [
    (60, "Season Opener", "Valorant", 32, 1),
    (55, "Rift Rivals Cup", "League of Legends", 32, None),
    (47, "Aerial Invitational", "Rocket League", 16, 0),
    (40, "Payload Classic", "Overwatch", 32, None),
    (33, "Midterm Mayhem", "Valorant", 32, 0),
    (26, "Campus Clash", "Rocket League", 32, 1),
    (19, "Fall Showcase", "Valorant", 16, 4),
    (12, "Baron Bowl", "League of Legends", 16, None),
    (5, "Friday Night Duels", "Valorant", 32, 1),
]
NATIONAL_PLAYER_COUNT = 256


def get_evening(world: World, day_offset: int) -> datetime:
    """Return an hour that is in the afternoon or evening across the US."""
    day = world.now + timedelta(days=day_offset)
    return day.replace(hour=23, minute=0, second=0, microsecond=0)


def get_time_from_now(world: World, minutes: int) -> datetime:
    """Return the time minutes from now, rounded down to five minutes."""
    time = world.now + timedelta(minutes=minutes)
    return time.replace(minute=time.minute // 5 * 5, second=0, microsecond=0)


def load_past_tournaments(world: World) -> None:
    for days_ago, name, game_name, capacity, win_count in PAST_TOURNAMENTS:
        runner = TournamentRunner(world, name, game_name, capacity, get_evening(world, -days_ago))
        runner.add_entrants(capacity, [] if win_count is None else [world.player])
        runner.add_scouts(world.random.randint(3, 9))
        runner.seed_bracket()
        runner.play_to_end(win_count or 0)

    runner = TournamentRunner(world, "Holiday Havoc", "Overwatch", 16, get_evening(world, -16))
    runner.add_entrants(11)
    with time_machine.travel(runner.tournament.reg_closes):
        reason = "The game's servers were down for maintenance."
        cancel_tournament(world.organizer, runner.tournament.id, reason)


def report_scores(match: Match, score_of_a: Score, score_of_b: Score) -> None:
    report_score(match.player_a, match.id, score_of_a)
    report_score(match.player_b, match.id, score_of_b)


def dispute_new_result(world: World, match: Match, reason: str) -> None:
    record_match_result(world.organizer, match.id, Score(2, 1))
    dispute_result(match.player_b, match.id, reason)


def split_main_match(world: World, matches: list[Match]) -> tuple[Match, list[Match]]:
    """Return world.player's match and the others."""
    [main_match] = [
        match for match in matches if world.player.pk in (match.player_a_id, match.player_b_id)
    ]
    return main_match, [match for match in matches if match != main_match]


def load_national_open(world: World) -> None:
    """A full-size bracket, most of the way through its first round."""
    game = world.games["Rocket League"]
    entered_ids = set(game.entries.values_list("player_id", flat=True))
    newcomers = [player for player in world.players if player.pk not in entered_ids]
    missing_count = NATIONAL_PLAYER_COUNT - (len(world.players) - len(newcomers))
    for player in newcomers[:missing_count]:
        create_game_entry(world, player, game, world.random.randint(2, 6))

    starts_at = get_time_from_now(world, -45)
    runner = TournamentRunner(world, "National Open", game.name, NATIONAL_PLAYER_COUNT, starts_at)
    runner.add_entrants(NATIONAL_PLAYER_COUNT, [world.player])
    runner.add_scouts(11)
    runner.seed_bracket()
    main_match, matches = split_main_match(world, runner.list_ready_matches(1))
    world.random.shuffle(matches)
    # The match that supplies world.player's next opponent stays unplayed.
    matches.sort(key=lambda match: match.slot // 2 != main_match.slot // 2)
    runner.play_matches([main_match, *matches[20:]], main_player_win_count=1)
    for match in matches[:3]:
        post_running_score(world.organizer, match.id, Score(1, 0))
    for match in matches[3:7]:
        report_scores(match, Score(2, 1), Score(2, 1))
    report_scores(matches[7], Score(2, 0), Score(1, 2))
    record_match_result(world.organizer, matches[8].id, ForfeitSide.B)
    record_match_result(world.organizer, matches[9].id, ForfeitSide.BOTH)
    dispute_new_result(world, matches[10], "My opponent left game 3, and it counted as their win.")


def load_winter_open(world: World) -> None:
    """Quarterfinals that are done, live (world.player's), disputed and ready."""
    runner = TournamentRunner(world, "Winter Open", "Valorant", 16, get_time_from_now(world, -70))
    runner.add_entrants(15, world.players[:2])
    runner.add_scouts(7, includes_main_school=True)
    runner.seed_bracket()
    runner.play_matches(runner.list_ready_matches(1), main_player_win_count=1)
    main_match, others = split_main_match(world, runner.list_ready_matches(2))
    others.sort(key=lambda match: match.slot // 2 != main_match.slot // 2)
    done_match, disputed_match, ready_match = others
    lobby_details = "Custom game WINTER-QF, code 7KX2QD. Chicago server."
    update_match_details(world.organizer, main_match.id, lobby_details=lobby_details)
    post_running_score(world.organizer, main_match.id, Score(1, 1))
    record_match_result(world.organizer, done_match.id, Score(2, 0))
    dispute_new_result(world, disputed_match, "I won map 3 13–11. The score was entered backwards.")
    update_match_details(world.organizer, ready_match.id, scheduled_at=get_time_from_now(world, 25))


def load_upcoming_tournaments(world: World) -> None:
    runner = TournamentRunner(world, "Rising Stars", "Valorant", 16, get_time_from_now(world, 50))
    runner.add_entrants(13, [world.player])
    runner.add_scouts(5)
    others = runner.tournament.registrations.exclude(player=world.player.user)
    checked_in = others.filter(id__in=others.order_by("registered_at")[:9])
    checked_in.update(status=RegistrationStatus.CHECKED_IN)
    announce_check_in(runner.tournament.id)

    runner = TournamentRunner(world, "Kickoff Cup", "Rocket League", 32, get_evening(world, 2))
    runner.add_entrants(19, [world.player])
    runner.add_scouts(4)

    runner = TournamentRunner(world, "Spring Showcase", "Valorant", 64, get_evening(world, 6))
    runner.add_entrants(51)
    runner.add_scouts(9, includes_main_school=True)

    runner = TournamentRunner(
        world, "Midlane Masters", "League of Legends", 16, get_evening(world, 11)
    )
    runner.add_entrants(6)
    runner.add_scouts(2)

    TournamentRunner(world, "State Finals Qualifier", "Overwatch", 128, get_evening(world, 30))


def load_tournaments(world: World) -> None:
    load_past_tournaments(world)
    tournament_kinds = [NotificationKind.TOURNAMENT, NotificationKind.MATCH]
    Notification.objects.filter(kind__in=tournament_kinds).delete()
    load_national_open(world)
    load_winter_open(world)
    load_upcoming_tournaments(world)
