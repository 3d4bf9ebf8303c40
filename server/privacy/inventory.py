"""Every relation to a user, with what the export and the purge do to its rows.

A test fails when a model refers to a user and has no entry here.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Model, QuerySet

from accounts.models import AppleGrant, Session
from audit.models import AuditLogEntry
from clips.models import Clip
from messaging.models import Block, Conversation, Message
from moderation.evidence_erasure import erase_author_evidence, erase_match_evidence
from moderation.models import Report
from notifications.models import Notification, NotificationSettings
from players.models import (
    GameEntry,
    PlayerProfile,
    RankEntry,
    SchoolFollow,
    ScoreEvent,
    SearchTerm,
)
from players.ranks import get_rank_entries
from privacy.models import PendingPurge
from recruiting.models import NewMatch, NotifiedPlayer, ProfileView, SavedFilter, SavedPlayer
from schools.models import RecruiterProfile
from tournaments.models import Dispute, Match, Registration, ScoreReport

Purge = Callable[[QuerySet[Any]], object]


def delete_rows(rows: QuerySet[Any]) -> None:
    rows.delete()


def keep_rows(rows: QuerySet[Any]) -> None:
    """The rows belong to other users' history too, and hold only the user's id or messages."""


def clear_columns(*columns: str) -> Purge:
    return lambda rows: rows.update(**dict.fromkeys(columns, ""))


def clear_match_text(matches: QuerySet[Any]) -> None:
    # The audit log holds a copy of each ruling_note.
    AuditLogEntry.objects.filter(target_id__in=matches.values("id")).update(note="")
    matches.update(lobby_details="", ruling_note="")


@dataclass(frozen=True)
class UserRelation:
    model: type[Model]
    field_name: str
    purge: Purge
    # The export's section and its space-separated columns. Without a section nothing is exported.
    section: str | None = None
    columns: str = ""
    # Replaces the filter on field_name where that column has no index.
    find_rows: Callable[[UUID], QuerySet[Any]] | None = None

    def get_rows(self, user_id: UUID) -> QuerySet[Any]:
        if self.find_rows:
            return self.find_rows(user_id)
        return self.model._default_manager.filter(**{self.field_name: user_id})


MATCH_COLUMNS = "id tournament__name round player_a player_b score_a score_b winner state outcome"
MESSAGE_COLUMNS = "conversation_id sequence body sent_at read_at"

EXPORTED_RELATIONS: Sequence[UserRelation] = [
    UserRelation(Session, "user", delete_rows, "sessions", "renewed_at device__platform"),
    UserRelation(
        PlayerProfile,
        "user",
        delete_rows,
        "player_profile",
        "display_name gamer_tag grad_year state gpa gpa_verified bio visibility varsity_score "
        "committed_school__name age_checked_at",
    ),
    UserRelation(
        GameEntry,
        "player",
        delete_rows,
        "game_entries",
        "game__name rank_tier rank_label role stats updated_at",
    ),
    UserRelation(
        ScoreEvent, "player", delete_rows, "score_events", "delta reason description created_at"
    ),
    UserRelation(
        RankEntry,
        "player",
        delete_rows,
        "ranks",
        "national_rank snapshot__computed_at",
        get_rank_entries,
    ),
    UserRelation(
        SchoolFollow, "player", delete_rows, "followed_schools", "school__name created_at"
    ),
    UserRelation(ProfileView, "player", delete_rows, "profile_views", "school__name day"),
    UserRelation(
        Registration,
        "player",
        erase_match_evidence,
        "registrations",
        "tournament__name status seed is_disqualified final_place registered_at",
    ),
    UserRelation(Match, "player_a", clear_match_text, "matches", MATCH_COLUMNS),
    UserRelation(Match, "player_b", clear_match_text, "matches", MATCH_COLUMNS),
    UserRelation(
        ScoreReport, "player", keep_rows, "score_reports", "match_id score_a score_b reported_at"
    ),
    UserRelation(
        Dispute, "player", clear_columns("reason"), "disputes", "match_id reason status created_at"
    ),
    UserRelation(
        RecruiterProfile,
        "user",
        delete_rows,
        "recruiter_profile",
        "display_name title school__name status rejection_reason applied_at",
    ),
    UserRelation(
        SavedFilter, "recruiter", delete_rows, "saved_searches", "name criteria notify created_at"
    ),
    UserRelation(Message, "sender", keep_rows, "sent_messages", MESSAGE_COLUMNS),
    UserRelation(Message, "recipient", keep_rows, "received_messages", MESSAGE_COLUMNS),
    UserRelation(Block, "blocker", delete_rows, "blocked_users", "blocked_id created_at"),
    UserRelation(
        Notification,
        "recipient",
        delete_rows,
        "notifications",
        "kind title body created_at read_at",
    ),
    UserRelation(
        NotificationSettings,
        "user",
        delete_rows,
        "notification_settings",
        "tournament match clip saved_search message message_email",
    ),
    UserRelation(
        Report, "reporter", keep_rows, "filed_reports", "target_type reason status created_at"
    ),
    UserRelation(AuditLogEntry, "organizer", keep_rows, "organizer_actions", "summary created_at"),
]

# privacy.export builds these sections itself: they need signed URLs or leave out some rows.
CUSTOM_EXPORT_RELATIONS: Sequence[UserRelation] = [
    UserRelation(AuditLogEntry, "subject_user", clear_columns("note")),
    UserRelation(Clip, "player", delete_rows),
    UserRelation(SavedPlayer, "recruiter", delete_rows),
    UserRelation(Conversation, "player", keep_rows),
    UserRelation(Conversation, "recruiter", keep_rows),
]

# Not exported, because they are private to another user.
OTHER_USERS_RELATIONS: Sequence[UserRelation] = [
    UserRelation(SavedPlayer, "player", delete_rows),
    # Without the block, the conversation would return to the inbox of the blocker.
    UserRelation(Block, "blocked", keep_rows),
    UserRelation(Notification, "named_users", delete_rows),
    UserRelation(Report, "reported_user", erase_author_evidence),
]

# Not exported, because they are derived from exported data.
DERIVED_RELATIONS: Sequence[UserRelation] = [
    UserRelation(SearchTerm, "player", delete_rows),
    UserRelation(Match, "winner", keep_rows),
    UserRelation(NewMatch, "player", delete_rows),
    UserRelation(NewMatch, "recruiter", delete_rows),
    UserRelation(NotifiedPlayer, "player", delete_rows),
    UserRelation(NotifiedPlayer, "recruiter", delete_rows),
    UserRelation(PendingPurge, "user", delete_rows),
]

# Not exported, because they are credentials. Deletion detaches a grant, and revocation deletes it.
CREDENTIAL_RELATIONS: Sequence[UserRelation] = [UserRelation(AppleGrant, "user", keep_rows)]

USER_RELATIONS = [
    *EXPORTED_RELATIONS,
    *CUSTOM_EXPORT_RELATIONS,
    *OTHER_USERS_RELATIONS,
    *DERIVED_RELATIONS,
    *CREDENTIAL_RELATIONS,
]
