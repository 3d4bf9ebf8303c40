"""Player cards: the summary that every list of players shows."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet
from rest_framework import serializers

from accounts.models import User
from players.models import GameEntry, PlayerProfile, SchoolFollow
from players.selectors import get_visible_players
from schools.permissions import is_verified_recruiter

Card = dict[str, Any]


class CardGameSerializer(serializers.Serializer[Any]):
    game_id = serializers.UUIDField()
    game_name = serializers.CharField()
    rank_tier = serializers.IntegerField()
    tier_name = serializers.CharField()
    role = serializers.CharField()


class PlayerCardSerializer(serializers.Serializer[Any]):
    """The schema of a card. Cards are built as dictionaries and need no serialization."""

    id = serializers.UUIDField()
    display_name = serializers.CharField()
    gamer_tag = serializers.CharField()
    grad_year = serializers.IntegerField()
    state = serializers.CharField()
    gpa = serializers.FloatField(allow_null=True)
    gpa_verified = serializers.BooleanField()
    varsity_score = serializers.IntegerField()
    ready_clip_count = serializers.IntegerField()
    committed_school_name = serializers.CharField(allow_null=True)
    is_interested = serializers.BooleanField(help_text="The player follows the viewer's school.")
    game_entries = CardGameSerializer(many=True, help_text="Highest tier first.")


def select_card_columns(players: QuerySet[PlayerProfile]) -> QuerySet[PlayerProfile, Any]:
    return players.values(
        "user_id",
        "display_name",
        "gamer_tag",
        "grad_year",
        "state",
        "gpa",
        "gpa_verified",
        "varsity_score",
        "ready_clip_count",
        committed_school_name=F("committed_school__name"),
    )


def get_card_games(player_ids: Sequence[UUID]) -> dict[UUID, list[dict[str, Any]]]:
    """Map each of player_ids to its games, highest tier first."""
    entries = GameEntry.objects.filter(player_id__in=player_ids).values(
        "player_id",
        "game_id",
        "rank_tier",
        "role",
        game_name=F("game__name"),
        tier_names=F("game__tier_names"),
    )
    games_by_player_id = defaultdict(list)
    for entry in sorted(entries, key=lambda entry: (-entry["rank_tier"], entry["game_name"])):
        game: dict[str, Any] = dict(entry)
        game["tier_name"] = game.pop("tier_names")[game["rank_tier"] - 1]
        games_by_player_id[game.pop("player_id")].append(game)
    return games_by_player_id


def get_interested_player_ids(viewer: User, player_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of player_ids who follow the school of viewer, a verified recruiter."""
    if not is_verified_recruiter(viewer):
        return set()
    follows = SchoolFollow.objects.filter(
        school_id=viewer.recruiter_profile.school_id, player_id__in=player_ids
    )
    return set(follows.values_list("player_id", flat=True))


def complete_cards(viewer: User, rows: list[Card]) -> list[Card]:
    """Turn rows of select_card_columns into cards, in place."""
    player_ids = [row["user_id"] for row in rows]
    games_by_player_id = get_card_games(player_ids)
    interested_player_ids = get_interested_player_ids(viewer, player_ids)
    for row in rows:
        row["id"] = row.pop("user_id")
        row["is_interested"] = row["id"] in interested_player_ids
        row["game_entries"] = games_by_player_id[row["id"]]
    return rows


def build_player_cards(viewer: User, player_ids: Sequence[UUID]) -> dict[UUID, Card]:
    """Map each of player_ids that viewer may see to its card, in at most three queries."""
    rows = list(select_card_columns(get_visible_players(viewer).filter(user_id__in=player_ids)))
    return {card["id"]: card for card in complete_cards(viewer, rows)}
