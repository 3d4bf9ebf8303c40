import pytest
from django.db.models import OuterRef

from core.expressions import RowCount
from players.models import GameEntry, PlayerProfile
from tests.factories.players import GameEntryFactory, PlayerFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("entry_count", "row_limit", "expected_count"), [(0, None, 0), (3, None, 3), (3, 2, 2)]
)
def test_row_count_counts_the_outer_rows_entries(entry_count, row_limit, expected_count):
    player = PlayerFactory()
    GameEntryFactory.create_batch(entry_count, player=player)
    GameEntryFactory()
    entries = GameEntry.objects.filter(player=OuterRef("pk"))[:row_limit]

    players = PlayerProfile.objects.annotate(entry_count=RowCount(entries))

    assert players.get(pk=player.pk).entry_count == expected_count
