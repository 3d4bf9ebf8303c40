"""Deletion hides a user at once. The daily purge then erases their data."""

from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone

from accounts.models import SignInCode, UserStatus
from accounts.tasks import revoke_apple_grants
from clips.services import delete_player_clips
from core.events import get_user_group, publish_frame
from core.jobs import enqueue_after_commit
from messaging.models import Conversation
from messaging.selectors import get_member_conversations
from moderation.suspension import deactivate_user, lock_user
from players.models import PlayerProfile
from privacy.inventory import USER_RELATIONS
from privacy.models import PendingPurge


@transaction.atomic
def delete_account(user_id: UUID) -> None:
    """Hide the user everywhere, and free their email and gamer tag."""
    user = lock_user(user_id)
    deactivate_user(user, UserStatus.DELETED)
    PlayerProfile.objects.filter(user=user).update(gamer_tag_key=None)
    SignInCode.objects.filter(email=user.email).delete()
    user.email = None
    user.apple_subject = None
    user.suspension_reason = ""
    user.deleted_at = timezone.now()
    user.save()
    PendingPurge.objects.create(user=user)
    if user.apple_grants.update(user=None):
        enqueue_after_commit(revoke_apple_grants)

    for player_id, recruiter_id in get_member_conversations(user).values_list(
        "player", "recruiter"
    ):
        other_member_id = recruiter_id if player_id == user.id else player_id
        publish_frame(get_user_group(other_member_id), {"type": "conversations.changed"})


@transaction.atomic
def purge_user(user_id: UUID) -> None:
    """Erase a deleted user's data. The blank User row stays, for brackets and conversations."""
    if PlayerProfile.objects.filter(user_id=user_id).exists():
        delete_player_clips(user_id)
    for relation in USER_RELATIONS:
        relation.purge(relation.get_rows(user_id))
    Conversation.objects.filter(player=user_id, recruiter__status=UserStatus.DELETED).delete()
    Conversation.objects.filter(recruiter=user_id, player__status=UserStatus.DELETED).delete()


def truncate_write_ahead_log() -> None:
    """Empty SQLite's log file, which holds earlier versions of the erased rows."""
    if connection.vendor == "sqlite":
        with connection.cursor() as cursor:
            cursor.execute("PRAGMA wal_checkpoint(TRUNCATE)")
