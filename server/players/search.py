"""The one implementation of player filters. Search, saved searches and openings all use it."""

import math
from collections.abc import Mapping
from typing import Any

from django.db.models import Exists, F, OuterRef, Q, QuerySet
from rest_framework import serializers

from accounts.models import User
from core.errors import ForbiddenError
from core.fields import StateField
from players.cards import get_visible_follows
from players.entry_copies import COPY_PREFIX
from players.fields import GpaField, RankTierField
from players.models import GameEntry, PlayerProfile, SchoolFollow
from players.search_terms import split_query
from players.selectors import build_visibility_condition, get_visible_players
from schools.permissions import is_verified_recruiter

SEARCH_ORDERING = ["-varsity_score", "user_id"]
MAX_SCORE_FILTER = 1_000_000
# Tunes the choice of query plan only. It limits nothing.
EXPECTED_PLAYER_COUNT = 250_000

LOOKUP_BY_PROFILE_CRITERION = {
    "min_gpa": "gpa__gte",
    "grad_year": "grad_year__in",
    "state": "state",
    "min_score": "varsity_score__gte",
    "max_score": "varsity_score__lte",
}
LOOKUP_BY_ENTRY_CRITERION = {
    "game_id": "game_id",
    "min_rank_tier": "rank_tier__gte",
    "role": "role",
}


class GradYearListField(serializers.ListField):
    """Reads [2027, 2028], "2027,2028" or a single year."""

    child = serializers.IntegerField(min_value=1900, max_value=2999)

    def to_internal_value(self, data: Any) -> list[int]:
        years = data if isinstance(data, list) else str(data).split(",")
        return sorted(set(super().to_internal_value(years)))


class SearchCriteriaSerializer(serializers.Serializer[Any]):
    """Every criterion is optional, and a player must meet all that are given."""

    q = serializers.CharField(required=False, allow_blank=True, max_length=80)
    game_id = serializers.UUIDField(required=False)
    min_rank_tier = RankTierField(required=False)
    role = serializers.CharField(required=False, allow_blank=True, max_length=40)
    min_gpa = GpaField(required=False)
    grad_year = GradYearListField(required=False, max_length=12)
    state = StateField(required=False)
    min_score = serializers.IntegerField(required=False, min_value=0, max_value=MAX_SCORE_FILTER)
    max_score = serializers.IntegerField(required=False, min_value=0, max_value=MAX_SCORE_FILTER)
    interested = serializers.BooleanField(required=False)
    include_committed = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("min_score", 0) > attrs.get("max_score", MAX_SCORE_FILTER):
            raise serializers.ValidationError(
                {"max_score": "The highest score can't be below the lowest."}
            )
        return attrs


def build_lookups(criteria: Mapping[str, Any], lookup_by_name: dict[str, str]) -> dict[str, Any]:
    return {
        lookup: criteria[name]
        for name, lookup in lookup_by_name.items()
        if criteria.get(name) not in (None, "", [])
    }


def list_query_words(criteria: Mapping[str, Any]) -> list[str]:
    name_query = criteria.get("q")
    # A query without letters or digits stays as it is, and matches no name.
    return (split_query(name_query) or [name_query]) if name_query else []


def build_profile_condition(criteria: Mapping[str, Any], *, prefix: str = "") -> Q:
    """Return the condition on the profile's columns, or with prefix on an entry's copies."""
    lookups = list(build_lookups(criteria, LOOKUP_BY_PROFILE_CRITERION).items())
    lookups += [("name_words__contains", f" {word}") for word in list_query_words(criteria)]
    if not criteria.get("include_committed"):
        lookups.append(("committed_school_id", None))
    return Q(*((f"{prefix}{lookup}", value) for lookup, value in lookups))


def get_school_follows(viewer: User) -> QuerySet[SchoolFollow]:
    if not is_verified_recruiter(viewer):
        raise ForbiddenError("Only verified recruiters can see who follows their school.")
    return get_visible_follows(viewer)


def list_required_rows(viewer: User, criteria: Mapping[str, Any]) -> list[QuerySet[Any]]:
    """Return querysets of related rows. A matching player has at least one row in each."""
    required_rows: list[QuerySet[Any]] = []
    # One queryset, so that the tier and the role come from the same game.
    if entry_lookups := build_lookups(criteria, LOOKUP_BY_ENTRY_CRITERION):
        required_rows.append(GameEntry.objects.filter(**entry_lookups))
    if criteria.get("interested"):
        required_rows.append(get_school_follows(viewer))
    return required_rows


def build_row_condition(rows: QuerySet[Any], row_limit: int | None) -> Q:
    """Return the condition "has one of rows", in the form that gives SQLite the faster plan.

    IN visits the player of every row. EXISTS visits players in index order until row_limit match.
    Their costs are equal at about sqrt(row_limit * player count) rows.
    """
    if row_limit and not rows[math.isqrt(row_limit * EXPECTED_PLAYER_COUNT) :].exists():
        return Q(pk__in=rows.values("player_id"))
    return Q(Exists(rows.filter(player_id=OuterRef("pk"))))


def build_search_condition(
    viewer: User, criteria: Mapping[str, Any], row_limit: int | None = None
) -> Q:
    """Return the condition "meets criteria". It does not check that viewer may see the player."""
    conditions = [
        build_row_condition(rows, row_limit) for rows in list_required_rows(viewer, criteria)
    ]
    return Q(build_profile_condition(criteria), *conditions)


def filter_players(
    viewer: User, criteria: Mapping[str, Any], *, row_limit: int | None = None
) -> QuerySet[PlayerProfile]:
    """Return the players whom viewer may see and who meet criteria.

    criteria is the validated data of a SearchCriteriaSerializer, or its JSON form. A caller that
    reads only the first row_limit players says so: one more query for each related table then
    chooses the plan. The players are the same either way.
    """
    return get_visible_players(viewer).filter(build_search_condition(viewer, criteria, row_limit))


def filter_game_entries(viewer: User, criteria: Mapping[str, Any]) -> QuerySet[GameEntry]:
    """Return one entry for each player of filter_players. criteria must have a game_id."""
    entries = GameEntry.objects.alias(player_user_id=F("player_id")).filter(
        build_visibility_condition(viewer, prefix=COPY_PREFIX),
        build_profile_condition(criteria, prefix=COPY_PREFIX),
        **build_lookups(criteria, LOOKUP_BY_ENTRY_CRITERION),
    )
    if criteria.get("interested"):
        return entries.filter(player__in=get_school_follows(viewer).values("player_id"))
    return entries
