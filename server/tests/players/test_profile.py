import pytest

from audit.models import AuditLogEntry
from core.errors import NotFoundError
from notifications.models import Notification
from players.services import update_profile
from tests.client import create_client
from tests.factories.accounts import OrganizerFactory
from tests.factories.games import GameFactory
from tests.factories.players import GameEntryFactory, PlayerFactory
from tests.factories.schools import RecruiterFactory

pytestmark = pytest.mark.django_db


def patch_profile(player, **changes):
    return create_client(player).patch(f"/players/{player.pk}", changes)


def post_entry(player, game, **fields):
    body = {"game_id": game.id, "rank_tier": 5, **fields}
    return create_client(player).post(f"/players/{player.pk}/game-entries", body)


def post_verification(player, **body):
    return create_client(OrganizerFactory()).post(f"/players/{player.pk}/gpa-verification", body)


def test_profile_lists_games_by_tier_with_their_tier_names():
    player = PlayerFactory()
    GameEntryFactory(player=player, rank_tier=3)
    GameEntryFactory(player=player, rank_tier=9)

    response = create_client(RecruiterFactory()).get(f"/players/{player.pk}")

    assert [entry["tier_name"] for entry in response.data["game_entries"]] == ["Tier 9", "Tier 3"]


def test_profile_holds_no_email_address():
    player = PlayerFactory()

    response = create_client(RecruiterFactory()).get(f"/players/{player.pk}")

    assert player.user.email not in response.content.decode()


def test_inactive_profile_is_not_found():
    player = PlayerFactory(is_active=False)

    assert create_client(OrganizerFactory()).get(f"/players/{player.pk}").status_code == 404


def test_patch_changes_only_the_given_fields():
    player = PlayerFactory(gpa="3.60", bio="Before")

    response = patch_profile(player, bio="Line one\r\nLine two")

    assert (response.data["bio"], response.data["gpa"]) == ("Line one\nLine two", 3.6)


@pytest.mark.parametrize(("gpa", "is_verified"), [("3.7", False), (None, False), ("3,6", True)])
def test_only_a_different_gpa_clears_verification(gpa, is_verified):
    player = PlayerFactory(gpa="3.60", gpa_verified=True)

    assert patch_profile(player, gpa=gpa).data["gpa_verified"] is is_verified


def test_player_may_change_the_case_of_their_own_tag():
    assert patch_profile(PlayerFactory(gamer_tag="nova"), gamer_tag="Nova").status_code == 200


def test_taken_tag_changes_nothing():
    PlayerFactory(gamer_tag="nova")
    player = PlayerFactory(bio="Before")

    response = patch_profile(player, gamer_tag="NOVA", bio="After")

    player.refresh_from_db()
    assert (response.data["code"], player.bio) == ("gamer_tag_taken", "Before")


def test_update_of_a_deleted_player_is_refused():
    player = PlayerFactory(is_active=False, gamer_tag_key=None)

    with pytest.raises(NotFoundError):
        update_profile(player.pk, {"bio": "After"})


def test_second_entry_for_a_game_replaces_the_first():
    entry = GameEntryFactory(rank_tier=3, stats={"K/D": 1})

    response = post_entry(entry.player, entry.game, rank_tier=7, stats={" ACS ": 262})

    [saved_entry] = response.data["game_entries"]
    assert (saved_entry["rank_tier"], saved_entry["stats"]) == (7, {"ACS": 262})


def test_saving_an_entry_advances_changed_at():
    player = PlayerFactory()
    previous_changed_at = player.changed_at

    post_entry(player, GameFactory())

    player.refresh_from_db()
    assert player.changed_at > previous_changed_at


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"role": "Goalkeeper"}, "role"),
        ({"rank_label": "snap: maya"}, "rank_label"),
        ({"stats": {f"Stat {index}": 1 for index in range(21)}}, "stats"),
        ({"stats": {"K/D": "high"}}, "stats.K/D"),
        ({"stats": {"Rating": 6145550142}}, "stats"),
        ({"stats": {"maya@example.com": 1}}, "stats"),
        ({"stats": {"ACS": 1, "acs ": 2}}, "stats"),
        ({"stats": {" ": 1}}, "stats"),
        ({"game_id": "valorant"}, "game_id"),
    ],
)
def test_invalid_entry_field_is_named(fields, expected_path):
    assert list(post_entry(PlayerFactory(), GameFactory(), **fields).data["fields"]) == [
        expected_path
    ]


def test_deleting_an_entry_keeps_the_others():
    entry = GameEntryFactory()
    other_entry = GameEntryFactory(player=entry.player)

    response = create_client(entry.player).delete(
        f"/players/{entry.player_id}/game-entries/{entry.game_id}"
    )

    assert [row["id"] for row in response.data["game_entries"]] == [str(other_entry.id)]


@pytest.mark.parametrize(
    ("gpa_verified", "expected_action"),
    [(True, "player.verify_gpa"), (False, "player.unverify_gpa")],
)
def test_gpa_verification_is_audited_and_announced(gpa_verified, expected_action):
    player = PlayerFactory(gpa="3.60", gpa_verified=not gpa_verified)

    response = post_verification(player, gpa=3.6, gpa_verified=gpa_verified)

    assert response.data["gpa_verified"] is gpa_verified
    assert AuditLogEntry.objects.get().action == expected_action
    assert Notification.objects.get().recipient_id == player.pk


def test_repeated_verification_is_not_audited():
    post_verification(PlayerFactory(gpa="3.60", gpa_verified=True), gpa=3.6, gpa_verified=True)

    assert not AuditLogEntry.objects.exists()


def test_verifying_a_gpa_that_has_changed_returns_409():
    player = PlayerFactory(gpa="4.00")

    response = post_verification(player, gpa=3.6, gpa_verified=True)

    player.refresh_from_db()
    assert (response.status_code, player.gpa_verified) == (409, False)
