from typing import Any

from rest_framework import serializers

from games.models import TIER_COUNT, Game

MAX_TEAM_SIZE = 12
MAX_LABEL_LENGTH = 40
MAX_LIST_LENGTH = 20


class GameSerializer(serializers.ModelSerializer[Game]):
    tier_names = serializers.ListField(child=serializers.CharField())
    roles = serializers.ListField(child=serializers.CharField())
    suggested_stats = serializers.ListField(child=serializers.CharField())

    class Meta:
        model = Game
        fields = ["id", "name", "team_size", "tier_names", "roles", "suggested_stats"]


class LabelListField(serializers.ListField):
    """Names that players choose between, so no two may be the same."""

    default_error_messages = {
        "duplicate": "“{label}” is listed twice.",
        "max_length": "List {max_length} or fewer.",
        "min_length": "List all {min_length}.",
    }
    child = serializers.CharField(
        max_length=MAX_LABEL_LENGTH, error_messages={"blank": "Enter a name."}
    )

    def to_internal_value(self, data: Any) -> list[Any]:
        labels = super().to_internal_value(data)
        seen_labels = set()
        for label in labels:
            if label.casefold() in seen_labels:
                self.fail("duplicate", label=label)
            seen_labels.add(label.casefold())
        return labels


class CreateGameSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=60, error_messages={"blank": "Enter the game's name."})
    team_size = serializers.IntegerField(min_value=1, max_value=MAX_TEAM_SIZE)
    tier_names = LabelListField(min_length=TIER_COUNT, max_length=TIER_COUNT)
    roles = LabelListField(max_length=MAX_LIST_LENGTH)
    suggested_stats = LabelListField(max_length=MAX_LIST_LENGTH)


class UpdateGameSerializer(CreateGameSerializer):
    renamed_roles = serializers.DictField(
        child=serializers.CharField(), default=dict, help_text="Maps old names to entries of roles."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not set(attrs["renamed_roles"].values()) <= set(attrs["roles"]):
            message = "A role's new name must be in the list of roles."
            raise serializers.ValidationError({"renamed_roles": message})
        return attrs
