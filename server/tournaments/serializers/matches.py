from typing import Any

from rest_framework import serializers

from tournaments.choices import (
    DisputeStatus,
    MatchOutcome,
    MatchState,
    ScoreReportStatus,
    TournamentState,
)


class MatchSerializer(serializers.Serializer[Any]):
    """The public fields of a match, as in the bracket and in match.updated."""

    id = serializers.UUIDField()
    round = serializers.IntegerField(help_text="From 1.")
    slot = serializers.IntegerField(help_text="From 0. The winner moves to slot // 2.")
    number = serializers.IntegerField()
    round_name = serializers.CharField()
    player_a = serializers.UUIDField(allow_null=True)
    player_b = serializers.UUIDField(allow_null=True)
    gamer_tag_a = serializers.CharField(allow_null=True)
    gamer_tag_b = serializers.CharField(allow_null=True)
    seed_a = serializers.IntegerField(allow_null=True)
    seed_b = serializers.IntegerField(allow_null=True)
    score_a = serializers.IntegerField(allow_null=True)
    score_b = serializers.IntegerField(allow_null=True)
    winner = serializers.UUIDField(allow_null=True)
    state = serializers.ChoiceField(MatchState.choices)
    outcome = serializers.ChoiceField(MatchOutcome.choices, allow_null=True)
    is_on_hold = serializers.BooleanField()
    scheduled_at = serializers.DateTimeField(allow_null=True)
    version = serializers.IntegerField()
    updated_at = serializers.DateTimeField()


class BracketSerializer(serializers.Serializer[Any]):
    matches = MatchSerializer(many=True)


class ScoreReportSerializer(serializers.Serializer[Any]):
    player_id = serializers.UUIDField()
    score_a = serializers.IntegerField()
    score_b = serializers.IntegerField()


class DisputeSerializer(serializers.Serializer[Any]):
    player_id = serializers.UUIDField()
    reason = serializers.CharField(allow_null=True, help_text="Null for the opponent.")
    status = serializers.ChoiceField(DisputeStatus.choices)
    created_at = serializers.DateTimeField()


class MatchDetailSerializer(MatchSerializer):
    """From lobby_details on, fields are null or empty except for the players and Organizers."""

    tournament_id = serializers.UUIDField()
    tournament_name = serializers.CharField()
    tournament_state = serializers.ChoiceField(TournamentState.choices)
    game_id = serializers.UUIDField()
    game_name = serializers.CharField()
    completed_at = serializers.DateTimeField(allow_null=True)
    can_report_score = serializers.BooleanField()
    dispute_deadline = serializers.DateTimeField(
        allow_null=True, help_text="Null unless the viewer may dispute now."
    )
    lobby_details = serializers.CharField(allow_null=True, allow_blank=True)
    ruling_note = serializers.CharField(allow_null=True, allow_blank=True)
    report_status = serializers.ChoiceField(ScoreReportStatus.choices, allow_null=True)
    score_reports = ScoreReportSerializer(many=True)
    disputes = DisputeSerializer(many=True)


class RulingPreviewSerializer(serializers.Serializer[Any]):
    voided_matches = MatchSerializer(many=True)


class QueueCountsSerializer(serializers.Serializer[Any]):
    disputed = serializers.IntegerField()
    conflicting = serializers.IntegerField()
    agreed = serializers.IntegerField()
    ready = serializers.IntegerField()
    live = serializers.IntegerField()
    done = serializers.IntegerField()
