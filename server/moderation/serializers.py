from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import Role, User, UserStatus
from accounts.serializers import CurrentUserSerializer
from audit.models import AuditLogEntry
from clips.models import Clip
from clips.serializers import ClipSerializer, serialize_clip
from core.fields import build_missing_messages
from core.pagination import PageQuerySerializer
from messaging.selectors import get_display_name
from moderation.content_removal import can_remove_content
from moderation.models import Report, ReportStatus, TargetType
from moderation.reports import can_suspend_user

MISSING_REASON_MESSAGE = "Give a reason. The user will see it."


class UserSummarySerializer(serializers.ModelSerializer[User]):
    name = serializers.SerializerMethodField()

    class Meta:
        model = User
        fields = ["id", "name", "role", "status"]
        read_only_fields = fields

    def get_name(self, user: User) -> str:
        if user.role in (Role.PLAYER, Role.RECRUITER) or user.status == UserStatus.DELETED:
            return get_display_name(user)
        # Sign in with Apple can create an account without an email.
        return user.email or "New user"


class UserSerializer(CurrentUserSerializer):
    class Meta(CurrentUserSerializer.Meta):
        fields = [*CurrentUserSerializer.Meta.fields, "suspension_reason"]
        read_only_fields = fields


class UserDetailSerializer(UserSerializer):
    report_count = serializers.IntegerField(source="received_reports.count")

    class Meta(UserSerializer.Meta):
        fields = [*UserSerializer.Meta.fields, "report_count"]


class UserQuerySerializer(PageQuerySerializer):
    q = serializers.CharField(required=False, max_length=254)
    status = serializers.ChoiceField([UserStatus.ACTIVE, UserStatus.SUSPENDED], required=False)


class SuspensionSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(
        max_length=500, error_messages=build_missing_messages(MISSING_REASON_MESSAGE)
    )


class NewReportSerializer(serializers.Serializer[Any]):
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    reason = serializers.CharField(
        max_length=1000,
        error_messages=build_missing_messages("Tell us what's wrong."),
    )


class FiledReportSerializer(serializers.ModelSerializer[Report]):
    """A report as its reporter sees it."""

    reporter_id = serializers.UUIDField()

    class Meta:
        model = Report
        fields = ["id", "reporter_id", "target_type", "target_id", "reason", "status", "created_at"]
        read_only_fields = fields


class ReportSerializer(FiledReportSerializer):
    reporter = UserSummarySerializer()
    reported_user = UserSummarySerializer(allow_null=True)
    title = serializers.CharField(source="evidence.title")

    class Meta(FiledReportSerializer.Meta):
        fields = [
            *FiledReportSerializer.Meta.fields,
            "reporter",
            "reported_user",
            "title",
            "is_content_removed",
            "is_user_suspended",
            "resolution_note",
            "resolved_at",
        ]
        read_only_fields = fields


class EvidenceMessageSerializer(serializers.Serializer[Any]):
    body = serializers.CharField(allow_blank=True)
    sent_at = serializers.DateTimeField()
    is_from_reporter = serializers.BooleanField()
    is_reported = serializers.BooleanField()


class EvidenceSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    subtitle = serializers.CharField(allow_blank=True)
    text = serializers.CharField(allow_blank=True)
    messages = EvidenceMessageSerializer(many=True)


class ReportDetailSerializer(ReportSerializer):
    evidence = EvidenceSerializer()
    clip = serializers.SerializerMethodField()
    can_remove_content = serializers.SerializerMethodField()
    can_suspend_user = serializers.SerializerMethodField()

    class Meta(ReportSerializer.Meta):
        fields = [
            *ReportSerializer.Meta.fields,
            "evidence",
            "clip",
            "can_remove_content",
            "can_suspend_user",
        ]

    @extend_schema_field(ClipSerializer(allow_null=True))
    def get_clip(self, report: Report) -> dict[str, Any] | None:
        clip = Clip.objects.filter(id=report.target_id).first()
        return serialize_clip(clip, self.context["viewer_id"]) if clip else None

    def get_can_remove_content(self, report: Report) -> bool:
        return can_remove_content(report)

    def get_can_suspend_user(self, report: Report) -> bool:
        return can_suspend_user(report)


class ReportQuerySerializer(PageQuerySerializer):
    status = serializers.ChoiceField(ReportStatus.choices, required=False)
    reported_user_id = serializers.UUIDField(required=False)


class ReportResolutionSerializer(serializers.Serializer[Any]):
    removes_content = serializers.BooleanField(default=False)
    suspends_user = serializers.BooleanField(default=False)
    note = serializers.CharField(max_length=500, allow_blank=True, default="")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["removes_content"] or attrs["suspends_user"]) and not attrs["note"]:
            raise serializers.ValidationError({"note": MISSING_REASON_MESSAGE})
        return attrs


class AuditLogEntrySerializer(serializers.ModelSerializer[AuditLogEntry]):
    organizer = UserSummarySerializer()
    subject_user = UserSummarySerializer(allow_null=True)

    class Meta:
        model = AuditLogEntry
        fields = [
            "id",
            "organizer",
            "action",
            "target_id",
            "summary",
            "note",
            "subject_user",
            "created_at",
        ]
        read_only_fields = fields


class AuditLogQuerySerializer(PageQuerySerializer):
    subject_user_id = serializers.UUIDField(required=False)


class ConsoleCountsSerializer(serializers.Serializer[Any]):
    open_reports = serializers.IntegerField()
    pending_recruiters = serializers.IntegerField()
    requested_schools = serializers.IntegerField()
