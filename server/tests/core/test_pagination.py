import pytest

from core.errors import InvalidFieldError
from core.pagination import paginate
from players.models import PlayerProfile
from tests.client import create_client
from tests.factories.players import PlayerFactory

pytestmark = pytest.mark.django_db

ORDERING = ["-varsity_score", "user_id"]


@pytest.mark.parametrize("limit", [1, 2, 3, 7, 8])
def test_pages_hold_each_row_once_and_in_order_across_ties(limit):
    for score in [1000, 1020, 1000, 995, 1000, 1020, 1000]:
        PlayerFactory(varsity_score=score)
    players = PlayerProfile.objects.all()

    page = paginate(players, ORDERING, {"limit": limit})
    rows = page.rows
    while page.next_cursor:
        page = paginate(players, ORDERING, {"limit": limit, "cursor": page.next_cursor})
        rows += page.rows

    assert rows == list(players.order_by(*ORDERING))


def test_cursor_of_another_list_is_refused():
    PlayerFactory.create_batch(2)
    players = PlayerProfile.objects.all()
    cursor = paginate(players, ORDERING, {"limit": 1}).next_cursor

    with pytest.raises(InvalidFieldError):
        paginate(players, ["gamer_tag", "user_id"], {"limit": 1, "cursor": cursor})


def test_limit_above_100_is_refused_with_the_cause():
    response = create_client(PlayerFactory()).get("/games?limit=101")

    assert response.status_code == 400
    assert response.json()["message"] == "A page holds at most 100 rows."
