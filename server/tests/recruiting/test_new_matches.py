from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from django.utils import timezone

from core.events import get_user_group
from notifications.models import Notification
from players.ledger import award_points
from players.models import ScoreReason, Visibility
from players.services import delete_game_entry, save_game_entry, update_profile
from recruiting import saved_filter_views
from recruiting.id_sets import IdSet
from recruiting.models import NewMatch
from recruiting.tasks import refresh_saved_filters, send_saved_filter_notices
from schools.models import RecruiterStatus
from tests.client import create_client
from tests.factories.players import GameEntryFactory, PlayerFactory
from tests.factories.recruiting import SavedPlayerFactory, create_filter
from tests.factories.schools import RecruiterFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def player(game):
    """A player one tier below tier_filter, last changed long before it was saved."""
    changed_at = timezone.now() - timedelta(days=1)
    return GameEntryFactory(game=game, rank_tier=6, player__changed_at=changed_at).player


@pytest.fixture
def tier_filter(recruiter, game, player):
    return create_filter(recruiter, {"game_id": game.id, "min_rank_tier": 7}, name="Tier 7")


def list_matches(client, **query):
    return client.get("/new-matches", query).json()["results"]


def list_new_ids(client, **query):
    return [UUID(match["player_id"]) for match in list_matches(client, **query)]


def mark_seen(client, **query):
    last_match_id = next((match["id"] for match in list_matches(client, **query)), 0)
    client.post("/new-matches/seen", {"last_match_id": last_match_id, **query})


def test_id_set_holds_exactly_its_members():
    members, others = [uuid4() for _ in range(200)], [uuid4() for _ in range(200)]

    id_set = IdSet.from_members(members)

    assert [each for each in [*members, *others] if each in id_set] == members


def test_player_who_ranks_up_is_new(recruiter_client, tier_filter, player, game):
    save_game_entry(player.pk, game, rank_tier=7)

    assert list_new_ids(recruiter_client) == [player.pk]


def test_player_whose_score_passes_the_minimum_is_new(recruiter, recruiter_client, player):
    create_filter(recruiter, {"min_score": 1010})

    award_points(player.pk, ScoreReason.MATCH_WIN)

    assert list_new_ids(recruiter_client) == [player.pk]


def test_new_follower_is_new(recruiter, recruiter_client, player):
    create_filter(recruiter, {"interested": True})

    create_client(player).put(f"/schools/{recruiter.school_id}/follow")

    assert list_new_ids(recruiter_client) == [player.pk]


def test_player_who_already_matched_is_not_new_after_an_edit(recruiter, recruiter_client, player):
    create_filter(recruiter, {"state": "OH"})

    update_profile(player.pk, {"bio": "Edited"})

    assert list_new_ids(recruiter_client) == []


def test_seen_player_is_not_new_after_ranking_up_again(recruiter_client, tier_filter, player, game):
    save_game_entry(player.pk, game, rank_tier=7)
    mark_seen(recruiter_client)

    save_game_entry(player.pk, game, rank_tier=8)

    assert list_new_ids(recruiter_client) == []


def test_player_who_stops_matching_is_no_longer_new(
    recruiter_client, tier_filter, player, game, time_machine
):
    save_game_entry(player.pk, game, rank_tier=7)
    time_machine.move_to(timezone.now() + timedelta(hours=1))
    refresh_saved_filters()

    delete_game_entry(player.pk, game.id)

    assert list_new_ids(recruiter_client) == []


def test_player_who_was_absent_at_the_last_look_is_new_again(
    recruiter_client, tier_filter, player, game
):
    for rank_tier in [7, 6]:
        save_game_entry(player.pk, game, rank_tier=rank_tier)
        mark_seen(recruiter_client, saved_filter_id=tier_filter.id)

    save_game_entry(player.pk, game, rank_tier=7)

    assert list_new_ids(recruiter_client) == [player.pk]


def test_player_who_matches_after_the_list_loaded_stays_new(recruiter, recruiter_client):
    create_filter(recruiter)
    PlayerFactory()
    [shown_match] = list_matches(recruiter_client)
    later_player = PlayerFactory()

    recruiter_client.post("/new-matches/seen", {"last_match_id": shown_match["id"]})

    assert list_new_ids(recruiter_client) == [later_player.pk]


def test_player_who_matches_two_filters_is_listed_once(recruiter, recruiter_client):
    create_filter(recruiter, {"state": "OH"}, name="Ohio")
    create_filter(recruiter, {"grad_year": [2028]}, name="Juniors")
    PlayerFactory()
    refresh_saved_filters()

    home = recruiter_client.get("/recruiter-home").json()

    assert [match["filter_names"] for match in home["new_matches"]] == [["Juniors", "Ohio"]]
    assert home["new_player_count"] == 1
    assert [each["new_player_count"] for each in home["saved_filters"]] == [1, 1]


def test_looking_at_one_filter_leaves_the_other_new(recruiter, recruiter_client):
    seen_filter = create_filter(recruiter, name="Seen")
    create_filter(recruiter, name="Unseen")
    PlayerFactory()

    mark_seen(recruiter_client, saved_filter_id=seen_filter.id)

    assert [match["filter_names"] for match in list_matches(recruiter_client)] == [["Unseen"]]


def test_verification_does_not_make_existing_players_new():
    recruiter = RecruiterFactory(status=RecruiterStatus.PENDING)
    PlayerFactory(visibility=Visibility.RECRUITERS)
    create_filter(recruiter)

    recruiter.status = RecruiterStatus.VERIFIED
    recruiter.save()

    assert list_new_ids(create_client(recruiter)) == []


def test_periodic_task_stores_matches(tier_filter, player, game):
    save_game_entry(player.pk, game, rank_tier=7)

    refresh_saved_filters()

    assert NewMatch.objects.get().player == player


def test_long_backlog_waits_for_the_periodic_task(recruiter, recruiter_client, monkeypatch):
    monkeypatch.setattr(saved_filter_views, "MAX_READ_BACKLOG", 1)
    create_filter(recruiter)
    PlayerFactory.create_batch(2)
    assert list_matches(recruiter_client) == []

    refresh_saved_filters()

    assert len(list_matches(recruiter_client)) == 2


def test_opening_home_finds_new_players_for_the_next_fetch(recruiter, recruiter_client):
    create_filter(recruiter)
    PlayerFactory.create_batch(2)

    recruiter_client.get("/recruiter-home")

    assert recruiter_client.get("/recruiter-home").json()["new_player_count"] == 2


def test_app_is_told_to_refetch_home_only_after_a_change(
    recruiter, recruiter_client, published_frames
):
    create_filter(recruiter)
    PlayerFactory()

    for _ in range(2):
        recruiter_client.get("/recruiter-home")

    assert published_frames[get_user_group(recruiter.pk)] == [{"type": "new_matches.changed"}]


def test_home_query_count_does_not_grow(
    recruiter, recruiter_client, django_assert_max_num_queries, monkeypatch
):
    # Tests run tasks inside the request, which would add the worker's queries to the count.
    monkeypatch.setattr("recruiting.home.enqueue_after_commit", lambda *arguments: None)
    for grad_year in range(2026, 2034):
        create_filter(recruiter, {"grad_year": [grad_year, 2028]})
    SavedPlayerFactory.create_batch(8, recruiter=recruiter)

    with django_assert_max_num_queries(22):
        recruiter_client.get("/recruiter-home")


@pytest.mark.parametrize(
    ("names", "expected_title", "expected_body"),
    [
        (["Ana"], "1 new player matches your saved searches", "Ana"),
        (["Ana", "Bo"], "2 new players match your saved searches", "Ana and Bo"),
        (list("ABCDE"), "5 new players match your saved searches", "A, B, C and 2 more"),
    ],
)
def test_one_notice_covers_all_players_and_filters(recruiter, names, expected_title, expected_body):
    create_filter(recruiter)
    create_filter(recruiter, {"state": "OH"})
    for name in names:
        PlayerFactory(display_name=name)

    send_saved_filter_notices()

    notice = Notification.objects.get(recipient=recruiter.user)
    assert (notice.title, notice.body) == (expected_title, expected_body)


def test_player_is_not_named_again_for_another_filter(recruiter):
    create_filter(recruiter, {"state": "OH"})
    create_filter(recruiter, {"state": "TX"})
    player = PlayerFactory()
    send_saved_filter_notices()

    update_profile(player.pk, {"state": "TX"})
    send_saved_filter_notices()

    assert Notification.objects.count() == 1


def test_filter_without_notify_sends_no_notice(recruiter):
    create_filter(recruiter, notify=False)
    PlayerFactory()

    send_saved_filter_notices()

    assert not Notification.objects.exists()


def test_notice_to_a_pending_recruiter_names_nobody():
    create_filter(RecruiterFactory(status=RecruiterStatus.PENDING))
    PlayerFactory()

    send_saved_filter_notices()

    assert Notification.objects.get().body == ""
