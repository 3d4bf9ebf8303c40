"""Access rules that the pipeline and saved filters share."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import Q

from accounts.models import User
from players.cards import Card, build_player_cards
from players.selectors import build_visibility_condition
from schools.models import RecruiterProfile

Row = dict[str, Any]


def lock_recruiter(viewer: User) -> RecruiterProfile:
    """Serialize changes to the viewer's saved records, and return the current profile."""
    return RecruiterProfile.objects.select_for_update(no_key=True).get(user_id=viewer.id)


def build_visible_row_condition(viewer: User) -> Q:
    """Return the condition that viewer may see the player of a row."""
    return build_visibility_condition(viewer, prefix="player__")


def join_cards(rows: Sequence[Row], cards: dict[UUID, Card]) -> list[Row]:
    """Add the card of each row's player_id as "player". Rows without a card are dropped."""
    return [{**row, "player": cards[row["player_id"]]} for row in rows if row["player_id"] in cards]


def attach_player_cards(viewer: User, rows: Sequence[Row]) -> list[Row]:
    return join_cards(rows, build_player_cards(viewer, [row["player_id"] for row in rows]))
