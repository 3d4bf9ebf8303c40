from rest_framework import serializers

from games.models import Game


class GameSerializer(serializers.ModelSerializer[Game]):
    tier_names = serializers.ListField(child=serializers.CharField())
    roles = serializers.ListField(child=serializers.CharField())
    suggested_stats = serializers.ListField(child=serializers.CharField())

    class Meta:
        model = Game
        fields = ["id", "name", "team_size", "tier_names", "roles", "suggested_stats"]
