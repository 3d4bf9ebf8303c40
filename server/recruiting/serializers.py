from typing import Any
from uuid import UUID

from rest_framework import serializers

from core.fields import build_missing_messages
from core.pagination import PageQuerySerializer
from players.cards import PlayerCardSerializer
from players.search import SearchCriteriaSerializer
from players.serializers import PlayerProfileSerializer
from recruiting.comparison import MAX_COMPARED_PLAYERS, MIN_COMPARED_PLAYERS
from recruiting.models import Stage

MAX_MATCH_ID = 2**63 - 1
LENGTH_MESSAGES = {"max_length": "Use at most {max_length} characters."}


class SavedPlayerQuerySerializer(PageQuerySerializer):
    stage = serializers.ChoiceField(Stage.values, required=False)


class SavedPlayerChangesSerializer(serializers.Serializer[Any]):
    stage = serializers.ChoiceField(Stage.values, required=False)
    note = serializers.CharField(
        required=False, allow_blank=True, max_length=2000, error_messages=LENGTH_MESSAGES
    )


class SavedPlayerSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    player_id = serializers.UUIDField()
    stage = serializers.ChoiceField(Stage.values)
    note = serializers.CharField()
    created_at = serializers.DateTimeField()


class SavedPlayerCardSerializer(SavedPlayerSerializer):
    player = PlayerCardSerializer()


class PipelineSerializer(serializers.Serializer[Any]):
    stage_counts = serializers.DictField(child=serializers.IntegerField())
    player_ids = serializers.ListField(child=serializers.UUIDField())


class ComparisonQuerySerializer(serializers.Serializer[Any]):
    player_ids = serializers.CharField(max_length=200, help_text="Separated by commas.")

    def validate_player_ids(self, text: str) -> list[UUID]:
        parse_id = serializers.UUIDField().to_internal_value
        player_ids = list(dict.fromkeys(parse_id(part.strip()) for part in text.split(",")))
        if not MIN_COMPARED_PLAYERS <= len(player_ids) <= MAX_COMPARED_PLAYERS:
            raise serializers.ValidationError("Pick two or three players to compare.")
        return player_ids


class ComparedPlayerSerializer(serializers.Serializer[Any]):
    profile = PlayerProfileSerializer()
    stage = serializers.ChoiceField(Stage.values)
    win_count = serializers.IntegerField()
    loss_count = serializers.IntegerField()


class HeadToHeadSerializer(serializers.Serializer[Any]):
    winner_id = serializers.UUIDField()
    loser_id = serializers.UUIDField()
    match_count = serializers.IntegerField()


class ComparisonSerializer(serializers.Serializer[Any]):
    players = ComparedPlayerSerializer(many=True)
    head_to_head = HeadToHeadSerializer(many=True)


class SavedFilterChangesSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(
        max_length=60,
        error_messages={
            **LENGTH_MESSAGES,
            **build_missing_messages("Name this search."),
        },
    )
    notify = serializers.BooleanField(default=True)


class NewSavedFilterSerializer(SavedFilterChangesSerializer):
    criteria = SearchCriteriaSerializer()


class SavedFilterSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    criteria = serializers.DictField(help_text="Parameters of GET /players.")
    notify = serializers.BooleanField()
    new_player_count = serializers.IntegerField(help_text="At most 100.")


class NewMatchQuerySerializer(PageQuerySerializer):
    saved_filter_id = serializers.UUIDField(required=False)


class NewMatchSerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField()
    player_id = serializers.UUIDField()
    player = PlayerCardSerializer()
    filter_names = serializers.ListField(child=serializers.CharField())


class SeenMatchesSerializer(serializers.Serializer[Any]):
    saved_filter_id = serializers.UUIDField(required=False)
    last_match_id = serializers.IntegerField(
        min_value=0,
        max_value=MAX_MATCH_ID,
        help_text="The id of the newest match shown, or 0. Later matches stay new.",
    )


class RecruiterHomeSerializer(serializers.Serializer[Any]):
    stage_counts = serializers.DictField(child=serializers.IntegerField())
    saved_players = SavedPlayerCardSerializer(many=True)
    saved_filters = SavedFilterSerializer(many=True)
    new_player_count = serializers.IntegerField(help_text="At most 100.")
    new_matches = NewMatchSerializer(many=True)
    interested_player_count = serializers.IntegerField(help_text="At most 100.")
    interested_players = PlayerCardSerializer(many=True)
