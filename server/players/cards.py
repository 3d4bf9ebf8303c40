"""Player cards: the summary that every list of players shows."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from django.db.models import Exists, F, OuterRef, QuerySet
from rest_framework import serializers

from accounts.models import User
from players.models import PlayerProfile, SchoolFollow
from players.selectors import get_visible_players
from schools.permissions import is_verified_recruiter

Card = dict[str, Any]

GAME_COLUMNS = ["game_id", "game_name", "tier_names", "rank_tier", "role"]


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


def get_visible_follows(viewer: User) -> QuerySet[SchoolFollow]:
    """Return the follows of the viewer's school. Only a verified recruiter sees any."""
    if not is_verified_recruiter(viewer):
        return SchoolFollow.objects.none()
    # While a school is unlisted, its followers have no page on which to unfollow it.
    return SchoolFollow.objects.filter(
        school_id=viewer.recruiter_profile.school_id, school__verified=True
    )


def get_interested_player_ids(viewer: User, player_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of player_ids who follow the school of viewer, a verified recruiter."""
    follows = get_visible_follows(viewer).filter(player_id__in=player_ids)
    return set(follows.values_list("player_id", flat=True))


def select_card_rows(viewer: User, player_ids: Sequence[UUID]) -> QuerySet[PlayerProfile, Any]:
    """Return a row for each game entry, and one with null game columns for a player without any."""
    players = get_visible_players(viewer).filter(user_id__in=player_ids)
    return players.values(
        "display_name",
        "gamer_tag",
        "grad_year",
        "state",
        "gpa",
        "gpa_verified",
        "varsity_score",
        "ready_clip_count",
        id=F("user_id"),
        committed_school_name=F("committed_school__name"),
        is_interested=Exists(get_visible_follows(viewer).filter(player_id=OuterRef("pk"))),
        game_id=F("game_entries__game_id"),
        game_name=F("game_entries__game__name"),
        tier_names=F("game_entries__game__tier_names"),
        rank_tier=F("game_entries__rank_tier"),
        role=F("game_entries__role"),
    )


def build_player_cards(viewer: User, player_ids: Sequence[UUID]) -> dict[UUID, Card]:
    """Map each of player_ids that viewer may see to its card, in one query."""
    cards: dict[UUID, Card] = {}
    for row in select_card_rows(viewer, player_ids):
        game = {column: row.pop(column) for column in GAME_COLUMNS}
        card = cards.setdefault(row["id"], {**row, "game_entries": []})
        if game["game_id"] is not None:
            game["tier_name"] = game.pop("tier_names")[game["rank_tier"] - 1]
            card["game_entries"].append(game)
    for card in cards.values():
        card["game_entries"].sort(key=lambda game: (-game["rank_tier"], game["game_name"]))
    return cards
