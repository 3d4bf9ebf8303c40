import pytest

from players.ledger import award_points
from players.models import ScoreReason
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.tournaments import TournamentFactory, create_entrants
from tests.tournaments.driver import BracketDriver, dump_tables, get_body, get_refusal
from tournaments.services.seeding import announce_seeding, seed_bracket
from tournaments.tasks import advance_tournaments

pytestmark = pytest.mark.django_db


@pytest.fixture
def tournament():
    return TournamentFactory(state="closed")


def get_seed_path(tournament):
    return f"/tournaments/{tournament.id}/seed"


def list_seeded_ids(tournament):
    registrations = tournament.registrations.exclude(seed=None).order_by("seed")
    return list(registrations.values_list("player_id", flat=True))


def test_seeds_follow_score_then_registration_time(organizer_client, tournament):
    first, second, third = create_entrants(tournament, 3)
    award_points(third.pk, ScoreReason.MATCH_WIN)

    organizer_client.post(get_seed_path(tournament))

    assert list_seeded_ids(tournament) == [third.pk, first.pk, second.pk]


def test_preview_changes_nothing_and_equals_the_seeded_first_round(organizer_client, tournament):
    create_entrants(tournament, 6)
    tables = dump_tables()

    preview = get_body(organizer_client.get(get_seed_path(tournament)))

    assert dump_tables() == tables
    assert (preview["player_count"], preview["bye_count"]) == (6, 2)
    matches = get_body(organizer_client.post(get_seed_path(tournament)))["matches"]
    assert [
        (pairing["entrant_a"]["player_id"], (pairing["entrant_b"] or {}).get("player_id"))
        for pairing in preview["pairings"]
    ] == [(match["player_a"], match["player_b"]) for match in matches[:4]]


def test_seeding_checked_in_players_withdraws_and_notifies_the_rest(organizer_client, tournament):
    absent, *present = create_entrants(tournament, 3)
    tournament.registrations.exclude(player=absent.user).update(status="checked_in")
    options = {"checked_in_only": True}
    assert get_body(organizer_client.get(get_seed_path(tournament), options))["left_out_count"] == 1

    organizer_client.post(get_seed_path(tournament), options)

    assert list_seeded_ids(tournament) == [player.pk for player in present]
    assert absent.user.registrations.get().status == "withdrawn"
    assert absent.user.notifications.get().title == f"{tournament.name} started without you"


def test_seeding_needs_two_players(organizer_client, tournament):
    create_entrants(tournament, 1)

    assert get_body(organizer_client.get(get_seed_path(tournament)))["pairings"] == []
    assert get_refusal(organizer_client.post(get_seed_path(tournament))) == (409, "too_few_players")


def test_open_tournament_cannot_be_seeded(organizer_client):
    tournament = TournamentFactory()
    create_entrants(tournament, 2)

    assert get_refusal(organizer_client.post(get_seed_path(tournament))) == (409, "tournament_open")


def test_second_seeding_is_refused():
    bracket = BracketDriver(2)

    assert get_refusal(bracket.client.post(f"{bracket.path}/seed")) == (409, "tournament_live")


def test_seeding_tells_players_of_their_match_or_bye():
    bracket = BracketDriver(3)

    assert bracket.list_notice_titles(1) == ["You have a bye"]
    assert bracket.list_notice_titles(2) == ["Your match is ready"]
    assert bracket.players[2].user.notifications.get().path == bracket.get_match_path(1, 1)


def test_seeding_request_queues_the_notices(organizer_client, tournament):
    player, _ = create_entrants(tournament, 2)

    organizer_client.post(get_seed_path(tournament))

    assert player.user.notifications.get().title == "Your match is ready"


def test_periodic_task_sends_the_notices_of_a_lost_task_once(tournament):
    player, _ = create_entrants(tournament, 2)
    seed_bracket(OrganizerFactory(), tournament.id)

    for _ in range(2):
        advance_tournaments()

    assert player.user.notifications.get().title == "Your match is ready"


def test_overlapping_tasks_announce_a_seeding_once(tournament):
    player, _ = create_entrants(tournament, 2)
    seed_bracket(OrganizerFactory(), tournament.id)

    for _ in range(2):
        announce_seeding(tournament.id)

    assert player.user.notifications.count() == 1


def test_tournament_cancelled_before_the_task_announces_no_match(organizer_client, tournament):
    player, _ = create_entrants(tournament, 2)
    seed_bracket(OrganizerFactory(), tournament.id)
    organizer_client.post(f"/tournaments/{tournament.id}/cancel")

    advance_tournaments()

    assert not player.user.notifications.filter(kind="match").exists()


def test_first_matches_are_scheduled_for_the_start():
    bracket = BracketDriver(4)

    times = bracket.tournament.matches.order_by("round").values_list("scheduled_at", flat=True)

    assert list(times) == [bracket.tournament.starts_at, bracket.tournament.starts_at, None]


def test_removed_entrant_is_not_seeded(organizer_client, tournament):
    removed, *others = create_entrants(tournament, 3)

    get_body(organizer_client.delete(f"/tournaments/{tournament.id}/entrants/{removed.pk}"))
    organizer_client.post(get_seed_path(tournament))

    assert list_seeded_ids(tournament) == [player.pk for player in others]


def test_removed_entrant_cannot_register_again(organizer_client):
    tournament = TournamentFactory()
    [player] = create_entrants(tournament, 1)
    organizer_client.delete(f"/tournaments/{tournament.id}/entrants/{player.pk}")

    response = create_client(player).post(f"/tournaments/{tournament.id}/registration")

    assert get_refusal(response) == (409, "removed")


def test_entrant_cannot_be_removed_after_seeding():
    bracket = BracketDriver(2)

    response = bracket.client.delete(f"{bracket.path}/entrants/{bracket.players[1].pk}")

    assert get_refusal(response) == (409, "tournament_live")
