from typing import Any

from rest_framework import serializers

from core.fields import ProfileTextField, StateField
from core.pagination import PageQuerySerializer
from games.fields import GameField, validate_game_role
from players.fields import GpaField, RankTierField, validate_grad_year
from schools.models import SCHOOL_STATE_NAMES

MAX_OPENING_YEARS = 10


class SchoolQuerySerializer(PageQuerySerializer):
    q = serializers.CharField(required=False, allow_blank=True, max_length=120)
    game_id = serializers.UUIDField(required=False)
    state = StateField(SCHOOL_STATE_NAMES, required=False)
    offers_scholarship = serializers.BooleanField(required=False)
    followed = serializers.BooleanField(default=False)
    unlisted = serializers.BooleanField(default=False, help_text="Organizers only.")
    sort = serializers.ChoiceField(["name", "fit"], default="name")


class FitSerializer(serializers.Serializer[Any]):
    game_name = serializers.CharField()
    met_count = serializers.IntegerField()
    requirement_count = serializers.IntegerField()


class SchoolSummarySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    logo_url = serializers.URLField(allow_null=True)
    fit = FitSerializer(allow_null=True, help_text="The viewing player's best opening.")


class SchoolCardSerializer(SchoolSummarySerializer):
    city = serializers.CharField()
    state = serializers.CharField()
    verified = serializers.BooleanField()
    offers_scholarship = serializers.BooleanField()
    games = serializers.ListField(child=serializers.UUIDField())
    game_names = serializers.ListField(child=serializers.CharField())
    opening_count = serializers.IntegerField()
    is_followed = serializers.BooleanField()
    is_committed = serializers.BooleanField()


class RequirementSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(["grad_year", "rank", "gpa", "role"])
    text = serializers.CharField()
    is_met = serializers.BooleanField(allow_null=True, help_text="Null unless a player asks.")
    player_value = serializers.CharField(allow_null=True)


class OpeningSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    game_id = serializers.UUIDField()
    game_name = serializers.CharField()
    role = serializers.CharField()
    grad_years = serializers.ListField(child=serializers.IntegerField())
    min_rank_tier = serializers.IntegerField(allow_null=True)
    min_gpa = serializers.FloatField(allow_null=True)
    requirements = RequirementSerializer(many=True)
    criteria = serializers.DictField(help_text="Parameters of GET /players for a full fit.")


class SchoolRecruiterSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    title = serializers.CharField()


class SchoolProfileSerializer(SchoolCardSerializer):
    scholarship_note = serializers.CharField()
    looking_for = serializers.CharField()
    openings = OpeningSerializer(many=True)
    recruiters = SchoolRecruiterSerializer(many=True)
    is_unlisted = serializers.BooleanField()
    can_edit = serializers.BooleanField()


class SchoolChangesSerializer(serializers.Serializer[Any]):
    name = ProfileTextField(min_length=2, max_length=120, help_text="Organizers only.")
    state = StateField(SCHOOL_STATE_NAMES, help_text="Organizers only.")
    city = ProfileTextField(max_length=60, allow_blank=True)
    games = serializers.ListField(child=GameField(), max_length=100)
    offers_scholarship = serializers.BooleanField()
    scholarship_note = ProfileTextField(max_length=500, allow_blank=True, is_multiline=True)
    looking_for = ProfileTextField(max_length=1000, allow_blank=True, is_multiline=True)


class OpeningInputSerializer(serializers.Serializer[Any]):
    game_id = GameField(source="game")
    role = serializers.CharField(max_length=40, allow_blank=True, default="")
    grad_years = serializers.ListField(
        child=serializers.IntegerField(), max_length=MAX_OPENING_YEARS, default=list
    )
    min_rank_tier = RankTierField(allow_null=True, default=None)
    min_gpa = GpaField(allow_null=True, default=None)

    def validate_grad_years(self, grad_years: list[int]) -> list[int]:
        for grad_year in grad_years:
            validate_grad_year(grad_year)
        return sorted(set(grad_years))

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_game_role(attrs["game"], attrs["role"])
        return attrs


class CommitmentSerializer(serializers.Serializer[Any]):
    school_id = serializers.UUIDField()


class ProfileViewSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    school = SchoolSummarySerializer()
    viewed_at = serializers.DateTimeField()


class ScoutingActivitySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    school = SchoolSummarySerializer()
    tournament_id = serializers.UUIDField()
    tournament_name = serializers.CharField()
