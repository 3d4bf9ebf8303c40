"""Reads a page or the count of a search, from the index that suits its criteria."""

import math
from collections.abc import Mapping
from typing import Any

from django.db.models import F, Model, Q, QuerySet

from accounts.models import User
from core.pagination import read_cursor, read_page
from players.cards import build_player_cards
from players.models import SearchTerm
from players.search import (
    EXPECTED_PLAYER_COUNT,
    SEARCH_ORDERING,
    filter_game_entries,
    filter_players,
    list_query_words,
)
from players.search_terms import find_terms_starting_with

MAX_SEARCH_COUNT = 1000
# The largest value of a PositiveIntegerField.
MAX_STORED_SCORE = 2**31 - 1
# The number of index rows that SQLite scans in the time of one lookup by player id.
LOOKUP_COST = 25


def find_rare_terms(criteria: Mapping[str, Any], row_limit: int) -> QuerySet[SearchTerm] | None:
    """Return the terms that match one query word, if looking up their players beats a scan.

    With n terms, the lookups cost n * LOOKUP_COST, and the scan row_limit * player count / n.
    """
    max_term_count = math.isqrt(row_limit * EXPECTED_PLAYER_COUNT // LOOKUP_COST)
    for terms in map(find_terms_starting_with, list_query_words(criteria)):
        if not terms[max_term_count:].exists():
            return terms
    return None


def find_search_rows(
    viewer: User, criteria: Mapping[str, Any], *, row_limit: int | None = None
) -> QuerySet[Any, Any]:
    """Return the {varsity_score, user_id} of each player of filter_players, but faster."""
    if criteria.get("game_id"):
        entries = filter_game_entries(viewer, criteria)
        return entries.values(varsity_score=F("player_varsity_score"), user_id=F("player_id"))

    players = filter_players(viewer, criteria, row_limit=row_limit)
    if row_limit and (terms := find_rare_terms(criteria, row_limit)) is not None:
        players = players.filter(pk__in=terms.values("player_id"))
    return players.values("varsity_score", "user_id")


def build_score_ranges(query: Mapping[str, Any], model: type[Model]) -> list[Q]:
    """Return the index ranges that lie after the cursor and within min_score and max_score.

    Each range bounds the score once on each side. Given two bounds, SQLite may scan from the wider.
    """
    min_score = query.get("min_score", 0)
    max_score = query.get("max_score", MAX_STORED_SCORE)
    ranges = []
    if "cursor" in query:
        score_text, user_id = read_cursor(query["cursor"], model, SEARCH_ORDERING)
        score = int(score_text)
        if min_score <= score <= max_score:
            ranges.append(Q(varsity_score=score, user_id__gt=user_id))
        max_score = min(max_score, score - 1)
    return [*ranges, Q(varsity_score__range=(min_score, max_score))]


def get_search_page(viewer: User, query: dict[str, Any]) -> dict[str, Any]:
    """query is the validated data of a SearchQuerySerializer."""
    criteria = query | {"min_score": None, "max_score": None}
    rows = find_search_rows(viewer, criteria, row_limit=query["limit"])
    page = read_page(rows, SEARCH_ORDERING, build_score_ranges(query, rows.model), query["limit"])
    player_ids = [row["user_id"] for row in page.rows]
    # This checks visibility on the profile itself, so a player hidden meanwhile has no card.
    cards = build_player_cards(viewer, player_ids)
    results = [cards[player_id] for player_id in player_ids if player_id in cards]
    return {"results": results, "next": page.next_cursor}


def count_search_results(viewer: User, criteria: Mapping[str, Any]) -> dict[str, Any]:
    rows = find_search_rows(viewer, criteria, row_limit=MAX_SEARCH_COUNT)
    count = rows[: MAX_SEARCH_COUNT + 1].count()
    return {"count": min(count, MAX_SEARCH_COUNT), "is_capped": count > MAX_SEARCH_COUNT}
