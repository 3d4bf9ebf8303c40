from typing import Any
from uuid import UUID

from rest_framework import serializers

from core.media import build_media_url
from core.pagination import PageQuerySerializer
from games.fields import GameField
from games.models import Game
from players.ledger import POINTS_BY_REASON
from schools.models import School
from tournaments.choices import Phase, RegistrationStatus, TournamentFormat, TournamentState
from tournaments.models import CAPACITIES
from tournaments.serializers.fields import InstantField

MAX_RULES_LENGTH = 5000


class TournamentQuerySerializer(PageQuerySerializer):
    phase = serializers.ChoiceField(Phase.choices, required=False)
    game_id = serializers.UUIDField(required=False)
    registered = serializers.BooleanField(
        default=False, help_text="Only tournaments that the viewer has entered."
    )


class TournamentInputSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(
        max_length=60, error_messages={"blank": "Give the tournament a name."}
    )
    game_id = GameField()
    format = serializers.ChoiceField(TournamentFormat.choices, required=False)
    capacity = serializers.ChoiceField(
        CAPACITIES,
        error_messages={"invalid_choice": "Capacity must be 4, 8, 16, 32, 64, 128 or 256."},
    )
    reg_opens = InstantField()
    reg_closes = InstantField()
    starts_at = InstantField()
    rules = serializers.CharField(max_length=MAX_RULES_LENGTH, allow_blank=True, required=False)

    def validate_game_id(self, game: Game) -> UUID:
        return game.id


class OptionalReasonSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=500, allow_blank=True, required=False)


class OwnRegistrationSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(RegistrationStatus.choices)
    seed = serializers.IntegerField(allow_null=True)
    final_place = serializers.IntegerField(allow_null=True)
    is_disqualified = serializers.BooleanField()


class TournamentCardSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    game_id = serializers.UUIDField()
    game_name = serializers.CharField()
    format = serializers.ChoiceField(TournamentFormat.choices)
    state = serializers.ChoiceField(TournamentState.choices)
    capacity = serializers.IntegerField()
    registered_count = serializers.IntegerField()
    scouting_count = serializers.IntegerField()
    round_count = serializers.IntegerField(help_text="0 until the bracket is seeded.")
    reg_opens = serializers.DateTimeField()
    reg_closes = serializers.DateTimeField()
    check_in_opens = serializers.DateTimeField()
    starts_at = serializers.DateTimeField()
    champion_gamer_tag = serializers.CharField(allow_null=True)
    registration = OwnRegistrationSerializer(
        allow_null=True, help_text="The viewer's. Null after withdrawing."
    )
    can_register = serializers.BooleanField()
    can_withdraw = serializers.BooleanField()
    can_check_in = serializers.BooleanField()
    is_scouting = serializers.BooleanField(help_text="Whether the viewer's school is scouting.")


class TournamentSerializer(TournamentCardSerializer):
    rules = serializers.CharField(allow_blank=True)
    cancellation_reason = serializers.CharField(allow_blank=True)
    checked_in_count = serializers.IntegerField()
    has_game_entry = serializers.BooleanField(help_text="Whether the viewer plays the game.")
    points_by_reason = serializers.SerializerMethodField()

    def get_points_by_reason(self, tournament: Any) -> dict[str, int]:
        return {reason.value: points for reason, points in POINTS_BY_REASON.items()}


class ScoutingSchoolSerializer(serializers.ModelSerializer[School]):
    logo_url = serializers.SerializerMethodField()

    class Meta:
        model = School
        fields = ["id", "name", "state", "logo_url", "offers_scholarship"]
        read_only_fields = fields

    def get_logo_url(self, school: School) -> str | None:
        return build_media_url(school.logo.name or "")


class TournamentHistoryEntrySerializer(serializers.Serializer[Any]):
    tournament_id = serializers.UUIDField()
    name = serializers.CharField()
    game_id = serializers.UUIDField()
    game_name = serializers.CharField()
    state = serializers.ChoiceField(TournamentState.choices)
    starts_at = serializers.DateTimeField()
    seed = serializers.IntegerField()
    final_place = serializers.IntegerField(allow_null=True)
    player_count = serializers.IntegerField()
    win_count = serializers.IntegerField()
    loss_count = serializers.IntegerField()
    points = serializers.IntegerField(help_text="The net change of the Varsity Score.")
