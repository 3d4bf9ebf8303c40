"""Access rules that the pipeline and saved filters share."""

from collections.abc import Sequence
from typing import Any

from django.db.models import Exists, OuterRef

from accounts.models import User
from players.cards import build_player_cards
from players.selectors import get_visible_players
from schools.models import RecruiterProfile


def lock_recruiter(viewer: User) -> None:
    """Serialize changes to the viewer's saved records until the transaction ends."""
    RecruiterProfile.objects.select_for_update(no_key=True).get(user_id=viewer.id)


def build_visibility_condition(viewer: User) -> Exists:
    """Return the condition that viewer may see the player in a row's player_id column."""
    return Exists(get_visible_players(viewer).filter(user_id=OuterRef("player_id")))


def attach_player_cards(viewer: User, rows: Sequence[dict[str, Any]]) -> list[dict[str, Any]]:
    """Add the card of each row's player_id as "player". Rows of hidden players are dropped."""
    cards = build_player_cards(viewer, [row["player_id"] for row in rows])
    return [{**row, "player": cards[row["player_id"]]} for row in rows if row["player_id"] in cards]
