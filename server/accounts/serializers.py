import re
from typing import Any

from django.utils.encoding import punycode
from rest_framework import serializers

from accounts.models import User


class NormalizedEmailField(serializers.EmailField):
    default_error_messages = {
        "blank": "Enter your email.",
        "invalid": "That doesn't look like an email address.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        local_part, separator, domain = super().to_internal_value(data).lower().rpartition("@")
        try:
            # SMTP needs the ASCII form of a domain, and one mailbox must map to one account.
            return f"{local_part}{separator}{punycode(domain)}"
        except UnicodeError:
            self.fail("invalid")


class AcceptsTermsField(serializers.BooleanField):
    default_error_messages = {"required": "Accept the terms and community rules to continue."}

    def to_internal_value(self, data: Any) -> bool:
        if not super().to_internal_value(data):
            self.fail("required")
        return True


class SendCodeSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()


class VerifyCodeSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()
    code = serializers.CharField()

    def validate_code(self, value: str) -> str:
        code = re.sub(r"[\s-]", "", value)
        if not re.fullmatch(r"[0-9]{6}", code):
            raise serializers.ValidationError("Enter the 6-digit code from the email.")
        return code


class AppleSignInSerializer(serializers.Serializer[Any]):
    identity_token = serializers.CharField(max_length=4096)
    nonce = serializers.CharField(
        max_length=256, help_text="The value whose SHA-256 hex digest was given to Apple."
    )
    authorization_code = serializers.CharField(
        required=False, max_length=1024, help_text="Lets account deletion revoke the sign-in."
    )


class CurrentPlayerSerializer(serializers.Serializer[Any]):
    display_name = serializers.CharField()
    gamer_tag = serializers.CharField()
    varsity_score = serializers.IntegerField()
    visibility = serializers.ChoiceField(["public", "recruiters"])


class CurrentSchoolSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    state = serializers.CharField()


class CurrentRecruiterSerializer(serializers.Serializer[Any]):
    display_name = serializers.CharField()
    title = serializers.CharField()
    status = serializers.ChoiceField(["pending", "verified", "rejected"])
    rejection_reason = serializers.CharField()
    school = CurrentSchoolSerializer()


class CurrentUserSerializer(serializers.ModelSerializer[User]):
    player = CurrentPlayerSerializer(source="player_profile", allow_null=True)
    recruiter = CurrentRecruiterSerializer(source="recruiter_profile", allow_null=True)

    class Meta:
        model = User
        fields = ["id", "email", "role", "status", "created_at", "player", "recruiter"]
        read_only_fields = fields


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = CurrentUserSerializer()
