from typing import Any

from rest_framework import serializers

from core.fields import build_missing_messages
from core.pagination import PageQuerySerializer
from tournaments.bracket.transitions import Score
from tournaments.choices import ForfeitSide, MatchQueue
from tournaments.serializers.fields import InstantField, build_score_field
from tournaments.services.disputes import Ruling


class QueueScopeSerializer(serializers.Serializer[Any]):
    tournament_id = serializers.UUIDField(required=False)


class QueueQuerySerializer(QueueScopeSerializer, PageQuerySerializer):
    queue = serializers.ChoiceField(MatchQueue.choices, required=False)
    q = serializers.CharField(required=False, max_length=40, help_text="Part of a gamer tag.")


class MatchVersionSerializer(serializers.Serializer[Any]):
    version = serializers.IntegerField(
        required=False, help_text="The version that the Organizer saw. Any other is refused."
    )


class MatchScoreSerializer(serializers.Serializer[Any]):
    score_a = build_score_field()
    score_b = build_score_field()


class MatchResultSerializer(MatchScoreSerializer, MatchVersionSerializer):
    pass


class ForfeitSerializer(MatchVersionSerializer):
    forfeit = serializers.ChoiceField(ForfeitSide.choices, help_text="Who forfeits.")


class MatchUpdateSerializer(serializers.Serializer[Any]):
    scheduled_at = InstantField(required=False)
    lobby_details = serializers.CharField(max_length=500, allow_blank=True, required=False)


class DisputeInputSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(
        max_length=500, error_messages=build_missing_messages("Say what went wrong.")
    )


class RulingSerializer(serializers.Serializer[Any]):
    """Both scores, a forfeit or a replay. With none of them, the result is upheld."""

    score_a = build_score_field(required=False)
    score_b = build_score_field(required=False)
    forfeit = serializers.ChoiceField(ForfeitSide.choices, required=False)
    replay = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        scores = [attrs.pop(name) for name in ["score_a", "score_b"] if name in attrs]
        forfeit, replay = attrs.pop("forfeit", None), attrs.pop("replay", False)
        if len(scores) == 1:
            raise serializers.ValidationError("Enter both scores.")
        if sum(map(bool, [scores, forfeit, replay])) > 1:
            raise serializers.ValidationError("Choose a score, a forfeit or a replay.")
        result = Score(*scores) if scores else forfeit and ForfeitSide(forfeit)
        return attrs | {"ruling": Ruling(result, replay)}


class ResolutionSerializer(RulingSerializer, MatchVersionSerializer):
    note = serializers.CharField(
        max_length=500,
        error_messages=build_missing_messages("Add a note for the players."),
    )
    void_later_results = serializers.BooleanField(required=False)
