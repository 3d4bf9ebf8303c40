from dataclasses import asdict
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from limits import RateLimitItemPerHour

from accounts.models import User, UserStatus
from audit.models import AuditLogEntry
from audit.services import record_organizer_action
from core.errors import ConflictError, RefusalError
from core.rate_limits import RateLimit
from moderation.content_removal import can_remove_content, remove_content
from moderation.evidence import collect_evidence
from moderation.models import Report, ReportStatus, TargetType
from moderation.suspension import lock_user, suspend_user
from notifications.models import NotificationKind
from notifications.services import NotificationDraft, notify_organizers, send_notifications

REPORT_LIMIT = RateLimit(
    "reports",
    RateLimitItemPerHour(60),
    "You've sent 60 reports in the last hour. We're on it. Try again later.",
)
READ_MESSAGES_ACTION = "report.read_messages"


def file_report(reporter: User, *, target_type: str, target_id: UUID, reason: str) -> Report:
    """Store a report with its evidence. Repeating an open report returns that report."""
    reported_user, evidence = collect_evidence(reporter, target_type, target_id)
    if reported_user == reporter:
        raise RefusalError("You can't report your own content.")
    REPORT_LIMIT.enforce(reporter.id)

    fields = {"target_type": target_type, "target_id": target_id, "reason": reason}
    with transaction.atomic():
        lock_user(reporter.id)
        if report := reporter.filed_reports.filter(status=ReportStatus.OPEN, **fields).first():
            return report
        report = reporter.filed_reports.create(
            reported_user=reported_user, evidence=asdict(evidence), **fields
        )
        title = f"A {target_type} was reported"
        notify_organizers(NotificationKind.ACCOUNT, title, path=f"/reports/{report.id}")
    return report


def record_evidence_access(organizer: User, report: Report) -> None:
    """Log the first time that organizer reads the private messages in report."""
    earlier_entries = AuditLogEntry.objects.filter(
        subject_user=report.reported_user,
        organizer=organizer,
        action=READ_MESSAGES_ACTION,
        target_id=report.id,
    )
    if report.target_type == TargetType.MESSAGE and not earlier_entries.exists():
        record_organizer_action(
            organizer,
            READ_MESSAGES_ACTION,
            report.id,
            "Read the messages in a report",
            subject_user_id=report.reported_user_id,
        )


def can_suspend_user(report: Report) -> bool:
    return report.reported_user is not None and report.reported_user.status == UserStatus.ACTIVE


def announce_resolution(organizer: User, report: Report) -> None:
    if report.is_content_removed:
        action, summary = "report.remove_content", "Removed reported content"
    elif report.is_user_suspended:
        action, summary = "report.uphold", f"Upheld a report about a {report.target_type}"
    else:
        action, summary = "report.dismiss", f"Dismissed a report about a {report.target_type}"
    record_organizer_action(
        organizer,
        action,
        report.id,
        summary,
        note=report.resolution_note,
        subject_user_id=report.reported_user_id,
    )
    outcome = (
        "We took action. Thank you for telling us."
        if report.is_content_removed or report.is_user_suspended
        else "We didn't find a rule break this time. You can still block anyone who bothers you."
    )
    title = "We reviewed your report"
    send_notifications(
        [NotificationDraft(report.reporter_id, NotificationKind.ACCOUNT, title, outcome)]
    )


@transaction.atomic
def resolve_report(
    organizer: User, report_id: UUID, *, removes_content: bool, suspends_user: bool, note: str
) -> None:
    """Close a report. With neither action it is dismissed. The reported user sees note."""
    report = get_object_or_404(Report.objects.select_for_update(no_key=True), id=report_id)
    if report.status != ReportStatus.OPEN:
        raise ConflictError("This report has already been resolved.", code="already_resolved")
    if removes_content and not can_remove_content(report):
        raise ConflictError("There's no content left to remove.")

    if suspends_user:
        if report.reported_user_id is None or not can_suspend_user(report):
            raise ConflictError("There's no active account to suspend.")
        suspend_user(organizer, report.reported_user_id, note)
    if removes_content:
        remove_content(report, note)

    report.status = ReportStatus.RESOLVED
    report.is_content_removed = removes_content
    report.is_user_suspended = suspends_user
    report.resolution_note = note
    report.resolved_at = timezone.now()
    report.save()
    announce_resolution(organizer, report)
