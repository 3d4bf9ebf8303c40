import time
from threading import Event

import pytest
from django.db import transaction

from moderation.game_editing import apply_role_changes
from players.ledger import award_points
from players.models import GameEntry, PlayerProfile, ScoreReason
from tests.concurrency import run_concurrently
from tests.factories.games import GameFactory
from tests.factories.players import GameEntryFactory, PlayerFactory
from tournaments.services.points import lock_existing_players

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize("winner_index", [0, 1])
def test_role_rename_does_not_deadlock_with_a_result(winner_index):
    game = GameFactory(roles=["Duelist"])
    player_ids = sorted(player.pk for player in PlayerFactory.create_batch(2))
    for player in PlayerProfile.objects.order_by("user_id"):
        GameEntryFactory(player=player, game=game, role="Duelist")
    winner_id, loser_id = player_ids[winner_index], player_ids[1 - winner_index]
    is_winner_paid = Event()

    @transaction.atomic
    def pay_points():
        lock_existing_players([winner_id, loser_id])
        award_points(winner_id, ScoreReason.MATCH_WIN)
        is_winner_paid.set()
        # Lets the rename reach the rows that this transaction holds.
        time.sleep(0.3)
        award_points(loser_id, ScoreReason.MATCH_LOSS)

    def rename_role():
        assert is_winner_paid.wait(30)
        with transaction.atomic():
            apply_role_changes(game, {"Duelist": "Entry"})

    run_concurrently([pay_points, rename_role])

    assert set(GameEntry.objects.values_list("role", "player_varsity_score")) == {
        ("Entry", 1020),
        ("Entry", 995),
    }
