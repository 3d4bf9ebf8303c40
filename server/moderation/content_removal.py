"""Removes the target of a report."""

import secrets
from uuid import UUID

from accounts.models import Role
from accounts.services import announce_account_change
from clips.models import Clip
from clips.services import delete_clip
from messaging.models import Message
from messaging.services import remove_message
from moderation.models import Report, TargetType
from notifications.models import NotificationKind
from notifications.services import (
    NotificationDraft,
    delete_notifications_naming,
    send_notifications,
)
from players.ledger import lock_player
from players.services import save_profile

NOTICE_TITLES: dict[str, str] = {
    TargetType.USER: "We reset your name, gamer tag and bio",
    TargetType.MESSAGE: "We removed one of your messages",
    TargetType.CLIP: "We removed one of your clips",
}


def can_remove_content(report: Report) -> bool:
    """Return whether the target still exists and is of a kind that can be removed."""
    match report.target_type:
        case TargetType.MESSAGE:
            return Message.objects.filter(id=report.target_id).exclude(body="").exists()
        case TargetType.CLIP:
            return Clip.objects.filter(id=report.target_id).exists()
        case _:
            user = report.reported_user
            return user is not None and user.role == Role.PLAYER and user.deleted_at is None


def reset_profile_text(player_id: UUID) -> None:
    player = lock_player(player_id)
    player.gamer_tag = f"player-{secrets.token_hex(5)}"
    player.display_name = "Player"
    player.bio = ""
    save_profile(player)
    delete_notifications_naming(player.user)
    announce_account_change(player_id)


def remove_content(report: Report, reason: str) -> None:
    """Remove the target, for which can_remove_content holds, and tell its author the reason."""
    assert report.reported_user_id is not None, f"report {report.id} has no reported_user"
    match report.target_type:
        case TargetType.MESSAGE:
            remove_message(Message.objects.get(id=report.target_id))
        case TargetType.CLIP:
            delete_clip(Clip.objects.get(id=report.target_id))
        case _:
            reset_profile_text(report.target_id)
    title = NOTICE_TITLES[report.target_type]
    send_notifications(
        [NotificationDraft(report.reported_user_id, NotificationKind.ACCOUNT, title, reason)]
    )
