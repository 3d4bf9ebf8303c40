"""Everything stored about a user, and nothing that is private to another."""

from collections import defaultdict
from typing import Any

from django.utils import timezone
from limits import RateLimitItemPerHour

from accounts.models import Role, User
from audit.models import AuditLogEntry
from clips.models import Clip
from clips.serializers import ClipSerializer
from core.rate_limits import RateLimit
from messaging.selectors import get_display_name, get_member_conversations
from privacy.inventory import EXPORTED_RELATIONS
from recruiting.pipeline import get_saved_players

EXPORT_LIMIT = RateLimit(
    "exports", RateLimitItemPerHour(10), "You can export your data 10 times an hour."
)
ACCOUNT_COLUMNS = ["id", "email", "apple_subject", "role", "terms_accepted_at", "created_at"]
# The columns that get_display_name reads.
NAME_COLUMNS_BY_SIDE = {
    "player": ["role", "status", "player_profile__display_name"],
    "recruiter": ["role", "status", "recruiter_profile__display_name", "recruiter_profile__title"],
}

Row = dict[str, Any]


def export_conversations(user: User) -> list[Row]:
    side = "recruiter" if user.role == Role.PLAYER else "player"
    conversations = (
        get_member_conversations(user)
        .exclude(last_message_at=None)
        .select_related(f"{side}__{side}_profile")
        .only("player", "recruiter", *(f"{side}__{name}" for name in NAME_COLUMNS_BY_SIDE[side]))
    )
    return [
        {"id": conversation.id, "with": get_display_name(conversation.get_other_member(user))}
        for conversation in conversations
    ]


def export_clips(user: User) -> list[Row]:
    clips = Clip.objects.filter(player_id=user.id).select_related("game")
    return list(ClipSerializer(clips, many=True, context={"viewer_id": user.id}).data)


def export_saved_players(user: User) -> list[Any]:
    return list(get_saved_players(user).values("player__gamer_tag", "stage", "note", "created_at"))


def export_account_actions(user: User) -> list[Any]:
    """Leave out the handling of reports: its times and subjects would identify the reporter."""
    entries = AuditLogEntry.objects.filter(subject_user=user).exclude(action__startswith="report.")
    return list(entries.values("summary", "created_at"))


def export_user_data(user: User) -> dict[str, Any]:
    """Return the account and each non-empty section, as a list of rows."""
    EXPORT_LIMIT.enforce(user.id)
    sections: dict[str, list[Row]] = defaultdict(
        list,
        actions_on_your_account=export_account_actions(user),
        clips=export_clips(user),
        conversations=export_conversations(user),
        saved_players=export_saved_players(user),
    )
    for relation in EXPORTED_RELATIONS:
        rows = relation.get_rows(user.id).values(*relation.columns.split())
        sections[str(relation.section)] += rows
    return {
        "exported_at": timezone.now(),
        "account": {column: getattr(user, column) for column in ACCOUNT_COLUMNS},
        "sections": {name: rows for name, rows in sections.items() if rows},
    }
