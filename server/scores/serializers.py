from typing import Any

from rest_framework import serializers

from core.fields import StateField
from core.pagination import PageQuerySerializer
from players.models import ScoreEvent


class RankingsQuerySerializer(PageQuerySerializer):
    game_id = serializers.UUIDField(required=False)
    grad_year = serializers.IntegerField(required=False, min_value=1900, max_value=2999)
    state = StateField(required=False)


class RankingRowSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    national_rank = serializers.IntegerField()
    varsity_score = serializers.IntegerField()
    display_name = serializers.CharField()
    gamer_tag = serializers.CharField()
    grad_year = serializers.IntegerField()
    state = serializers.CharField()
    game_name = serializers.CharField(allow_null=True)


class RankingsPageSerializer(serializers.Serializer[Any]):
    results = RankingRowSerializer(many=True)
    next = serializers.CharField(allow_null=True)
    computed_at = serializers.DateTimeField(allow_null=True)


class OwnRankingSerializer(serializers.Serializer[Any]):
    national_rank = serializers.IntegerField()
    varsity_score = serializers.IntegerField(help_text="The score when the rank was computed.")
    rank_change = serializers.IntegerField(help_text="Over 30 days. Positive is an improvement.")


class ScorePointSerializer(serializers.Serializer[Any]):
    at = serializers.DateTimeField()
    score = serializers.IntegerField()


class ProfileBonusSerializer(serializers.Serializer[Any]):
    is_granted = serializers.BooleanField()
    has_gpa = serializers.BooleanField()
    has_game_entry = serializers.BooleanField()
    has_ready_clip = serializers.BooleanField()


class ScoreSummarySerializer(serializers.Serializer[Any]):
    varsity_score = serializers.IntegerField()
    completed_match_count = serializers.IntegerField()
    ranking = OwnRankingSerializer(allow_null=True)
    history = ScorePointSerializer(many=True)
    bonus = ProfileBonusSerializer()
    starting_score = serializers.IntegerField()
    points_by_reason = serializers.DictField(child=serializers.IntegerField())


class ScoreEventSerializer(serializers.ModelSerializer[ScoreEvent]):
    class Meta:
        model = ScoreEvent
        fields = [
            "id",
            "delta",
            "reason",
            "description",
            "source_match",
            "source_tournament",
            "created_at",
        ]
        read_only_fields = fields
