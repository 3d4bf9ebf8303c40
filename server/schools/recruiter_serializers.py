from typing import Any

from rest_framework import serializers

from accounts.serializers import AcceptsTermsField
from core.fields import ProfileTextField, StateField, build_missing_messages
from schools.models import RecruiterProfile, School


def build_name_field(missing_message: str, max_length: int, **options: Any) -> ProfileTextField:
    return ProfileTextField(
        min_length=2,
        max_length=max_length,
        error_messages=build_missing_messages(missing_message),
        **options,
    )


class DirectoryQuerySerializer(serializers.Serializer[Any]):
    q = serializers.CharField(max_length=120, default="", allow_blank=True)


class DirectorySchoolSerializer(serializers.ModelSerializer[School]):
    class Meta:
        model = School
        fields = ["id", "name", "city", "state", "ipeds_id", "website", "verified"]
        read_only_fields = fields


class SchoolRequestSerializer(serializers.Serializer[Any]):
    name = build_name_field("Enter the school's full name.", 120)
    state = StateField(error_messages={"invalid_choice": "Pick the school's state."})


class UpdateRecruiterSerializer(serializers.Serializer[Any]):
    display_name = build_name_field("Enter your name.", 40, required=False)
    title = build_name_field("Enter your job title.", 60)
    school_id = serializers.UUIDField(required=False)
    school_request = SchoolRequestSerializer(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "school_id" in attrs and "school_request" in attrs:
            message = "Pick a school or request one, not both."
            raise serializers.ValidationError({"school_id": message})
        if "school_request" in attrs and len(attrs["school_request"]) < 2:
            # A partial update makes the nested fields optional too.
            message = "Enter the school's name and state."
            raise serializers.ValidationError({"school_request": message})
        return attrs


class CreateRecruiterSerializer(UpdateRecruiterSerializer):
    accepts_terms = AcceptsTermsField()


class RecruiterApplicationSerializer(serializers.ModelSerializer[RecruiterProfile]):
    """For the recruiter and Organizers only, because it holds the email address."""

    id = serializers.UUIDField(source="pk")
    email = serializers.EmailField(source="user.email", allow_null=True)
    school = DirectorySchoolSerializer()

    class Meta:
        model = RecruiterProfile
        fields = [
            "id",
            "email",
            "display_name",
            "title",
            "status",
            "rejection_reason",
            "applied_at",
            "school",
        ]
        read_only_fields = fields


class RequestedSchoolSerializer(serializers.ModelSerializer[School]):
    pending_recruiters = RecruiterApplicationSerializer(many=True)

    class Meta:
        model = School
        fields = ["id", "name", "state", "created_at", "pending_recruiters"]
        read_only_fields = fields


class ApproveRecruiterSerializer(serializers.Serializer[Any]):
    school_id = serializers.UUIDField(
        required=False, help_text="When given, the recruiter must still be at this school."
    )
    display_name = serializers.CharField(
        required=False, help_text="When given, the recruiter must still have this name."
    )


class RejectionSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(
        max_length=500, error_messages=build_missing_messages("Say why. The recruiter will see it.")
    )
