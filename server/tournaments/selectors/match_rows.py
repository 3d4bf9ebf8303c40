"""Matches as dictionaries of their public fields, which are the same for every viewer."""

from typing import Any

from django.db.models import Case, F, OuterRef, QuerySet, Subquery, Value, When

from accounts.models import DELETED_USER_NAME, UserStatus
from tournaments.bracket.structure import get_match_number, get_round_name
from tournaments.models import Match, Registration

Row = dict[str, Any]
# The result of QuerySet.values.
RowQuerySet = QuerySet[Any, Any]

PUBLIC_COLUMNS = [
    "id",
    "round",
    "slot",
    "player_a",
    "player_b",
    "score_a",
    "score_b",
    "winner",
    "state",
    "outcome",
    "is_on_hold",
    "scheduled_at",
    "version",
    "updated_at",
]


def select_gamer_tag(user_field: str) -> Case:
    return Case(
        When(**{f"{user_field}__status": UserStatus.DELETED}, then=Value(DELETED_USER_NAME)),
        default=F(f"{user_field}__player_profile__gamer_tag"),
    )


def select_seed(user_field: str) -> Subquery:
    registrations = Registration.objects.filter(
        tournament=OuterRef("tournament"), player=OuterRef(user_field)
    )
    return Subquery(registrations.values("seed"))


def select_match_rows(matches: QuerySet[Match], *extra_columns: str) -> RowQuerySet:
    """Select the public fields and extra_columns. Pass each fetched row to add_round_labels."""
    rows: RowQuerySet = matches.values(
        *PUBLIC_COLUMNS,
        *extra_columns,
        gamer_tag_a=select_gamer_tag("player_a"),
        gamer_tag_b=select_gamer_tag("player_b"),
        seed_a=select_seed("player_a"),
        seed_b=select_seed("player_b"),
        round_count=F("tournament__round_count"),
    )
    return rows


def add_round_labels(row: Row) -> Row:
    round_count = row.pop("round_count")
    row["number"] = get_match_number(row["round"], row["slot"], round_count)
    row["round_name"] = get_round_name(row["round"], round_count)
    return row


def list_public_matches(matches: QuerySet[Match]) -> list[Row]:
    return [add_round_labels(row) for row in select_match_rows(matches).order_by("round", "slot")]
