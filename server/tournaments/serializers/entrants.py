from typing import Any

from rest_framework import serializers

from core.pagination import PageQuerySerializer
from tournaments.choices import RegistrationStatus


class EntrantQuerySerializer(PageQuerySerializer):
    q = serializers.CharField(required=False, max_length=40, help_text="Part of a gamer tag.")


class ParticipantSerializer(serializers.Serializer[Any]):
    """An entrant as every viewer sees them."""

    player_id = serializers.UUIDField()
    gamer_tag = serializers.CharField()
    seed = serializers.IntegerField(allow_null=True)
    final_place = serializers.IntegerField(allow_null=True)


class EntrantSerializer(ParticipantSerializer):
    """An entrant as Organizers see them."""

    status = serializers.ChoiceField(RegistrationStatus.choices)
    is_disqualified = serializers.BooleanField()
    varsity_score = serializers.IntegerField(allow_null=True)


class SeedingSerializer(serializers.Serializer[Any]):
    checked_in_only = serializers.BooleanField(default=False)


class PairingSerializer(serializers.Serializer[Any]):
    entrant_a = EntrantSerializer()
    entrant_b = EntrantSerializer(allow_null=True, help_text="Null for a bye.")


class SeedingPreviewSerializer(serializers.Serializer[Any]):
    player_count = serializers.IntegerField()
    left_out_count = serializers.IntegerField()
    bye_count = serializers.IntegerField()
    pairings = PairingSerializer(many=True)
