import math
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from accounts.serializers import AcceptsTermsField
from core.fields import ProfileTextField, StateField
from core.pagination import PageQuerySerializer
from games.fields import GameField, validate_game_role
from players.fields import (
    GpaField,
    RankTierField,
    validate_grad_year,
)
from players.models import GameEntry, PlayerProfile, Visibility
from players.search import SearchCriteriaSerializer

MAX_STAT_COUNT = 20
MAX_STAT_NAME_LENGTH = 40
MAX_STAT_MAGNITUDE = 1_000_000_000
MAX_GAME_ENTRY_COUNT = 50


class SearchQuerySerializer(SearchCriteriaSerializer, PageQuerySerializer):
    pass


class SearchCountSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
    is_capped = serializers.BooleanField(help_text="More players match than count says.")


class GameEntryInputSerializer(serializers.Serializer[Any]):
    game_id = GameField(source="game")
    rank_tier = RankTierField(error_messages={"required": "Choose your rank."})
    rank_label = ProfileTextField(max_length=40, allow_blank=True, default="")
    role = serializers.CharField(max_length=40, allow_blank=True, allow_null=True, default="")
    stats = serializers.DictField(
        child=serializers.FloatField(error_messages={"invalid": "Enter a number."}), default=dict
    )

    def validate_role(self, role: str | None) -> str:
        return role or ""

    def validate_stats(self, stats: dict[str, float]) -> dict[str, float]:
        if len(stats) > MAX_STAT_COUNT:
            raise serializers.ValidationError(f"Keep it to {MAX_STAT_COUNT} stats per game.")
        if not all(math.fabs(value) <= MAX_STAT_MAGNITUDE for value in stats.values()):
            raise serializers.ValidationError("A stat must be a number up to one billion.")
        name_field = ProfileTextField(
            min_length=1,
            max_length=MAX_STAT_NAME_LENGTH,
            error_messages={"blank": "Give each stat a name."},
        )
        names = [name_field.run_validation(name) for name in stats]
        if len({name.casefold() for name in names}) < len(names):
            raise serializers.ValidationError("Two stats have the same name.")
        return dict(zip(names, stats.values(), strict=True))

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_game_role(attrs["game"], attrs["role"])
        return attrs


class ProfileInputSerializer(serializers.Serializer[Any]):
    display_name = ProfileTextField(
        min_length=2, max_length=40, error_messages={"blank": "Enter your name."}
    )
    gamer_tag = ProfileTextField(
        min_length=3, max_length=24, error_messages={"blank": "Enter your gamer tag."}
    )
    grad_year = serializers.IntegerField(validators=[validate_grad_year])
    state = StateField()
    gpa = GpaField(required=False, allow_null=True)
    bio = ProfileTextField(required=False, allow_blank=True, max_length=500, is_multiline=True)
    visibility = serializers.ChoiceField(Visibility.choices, required=False)


class BirthDateSerializer(serializers.Serializer[Any]):
    birth_year = serializers.IntegerField(
        min_value=1900, error_messages={"min_value": "Enter the year with four digits."}
    )
    birth_month = serializers.IntegerField(min_value=1, max_value=12)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        today = timezone.now()
        if (attrs["birth_year"], attrs["birth_month"]) > (today.year, today.month):
            raise serializers.ValidationError({"birth_year": "That date is in the future."})
        return attrs


class NewPlayerSerializer(ProfileInputSerializer, BirthDateSerializer):
    accepts_terms = AcceptsTermsField()
    game_entries = serializers.ListField(
        child=GameEntryInputSerializer(), max_length=MAX_GAME_ENTRY_COUNT, default=list
    )

    def validate_game_entries(self, entries: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({entry["game"] for entry in entries}) < len(entries):
            raise serializers.ValidationError("Add each game only once.")
        return entries


class GpaVerificationSerializer(serializers.Serializer[Any]):
    gpa = GpaField(help_text="The GPA that the Organizer saw.")
    gpa_verified = serializers.BooleanField()


class GameEntrySerializer(serializers.ModelSerializer[GameEntry]):
    game_id = serializers.UUIDField()
    game_name = serializers.CharField(source="game.name")
    tier_name = serializers.SerializerMethodField()
    stats = serializers.DictField(child=serializers.FloatField())

    class Meta:
        model = GameEntry
        fields = [
            "id",
            "game_id",
            "game_name",
            "rank_tier",
            "tier_name",
            "rank_label",
            "role",
            "stats",
            "updated_at",
        ]
        read_only_fields = fields

    def get_tier_name(self, entry: GameEntry) -> str:
        return entry.game.get_tier_name(entry.rank_tier)


class CommittedSchoolSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()


class PlayerProfileSerializer(serializers.ModelSerializer[PlayerProfile]):
    """Serializes the result of players.profiles.get_profile."""

    id = serializers.UUIDField(source="user_id")
    gpa = serializers.FloatField(allow_null=True)
    national_rank = serializers.IntegerField(allow_null=True)
    is_interested = serializers.BooleanField(help_text="The player follows the viewer's school.")
    committed_school = CommittedSchoolSerializer(allow_null=True)
    game_entries = GameEntrySerializer(many=True)

    class Meta:
        model = PlayerProfile
        fields = [
            "id",
            "display_name",
            "gamer_tag",
            "grad_year",
            "state",
            "gpa",
            "gpa_verified",
            "bio",
            "visibility",
            "varsity_score",
            "national_rank",
            "ready_clip_count",
            "completed_match_count",
            "is_interested",
            "committed_school",
            "game_entries",
        ]
        read_only_fields = fields
