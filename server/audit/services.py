from uuid import UUID

from accounts.models import User
from audit.models import AuditLogEntry


def record_organizer_action(
    organizer: User,
    action: str,
    target_id: UUID,
    summary: str,
    *,
    note: str = "",
    subject_user_id: UUID | None = None,
) -> None:
    """Append to the audit log. Call this inside the transaction of the action."""
    AuditLogEntry.objects.create(
        organizer=organizer,
        action=action,
        target_id=target_id,
        summary=summary,
        note=note,
        subject_user_id=subject_user_id,
    )
