"""Copies a report's target as the reporter sees it. A target hidden from them gives 404."""

from dataclasses import dataclass, field
from typing import TypedDict
from uuid import UUID

from accounts.models import Role, User
from clips.selectors import get_visible_clip
from core.errors import NotFoundError
from messaging.models import Message
from messaging.selectors import get_display_name, get_known_user
from moderation.models import TargetType
from tournaments.selectors.matches import get_match_detail

NEIGHBOR_MESSAGE_COUNT = 5


class EvidenceMessage(TypedDict):
    body: str
    sent_at: str
    is_from_reporter: bool
    is_reported: bool


@dataclass(frozen=True)
class Evidence:
    title: str
    subtitle: str = ""
    text: str = ""
    messages: list[EvidenceMessage] = field(default_factory=list)
    # For a match, the players whom title names.
    player_ids: list[str] = field(default_factory=list)


def collect_user_evidence(reporter: User, user_id: UUID) -> tuple[User, Evidence]:
    user = get_known_user(reporter, user_id)
    name = get_display_name(user)
    if user.deleted_at is not None:
        return user, Evidence(name)
    if user.role == Role.PLAYER:
        return user, Evidence(name, user.player_profile.gamer_tag, user.player_profile.bio)
    recruiter = user.recruiter_profile
    return user, Evidence(name, f"{recruiter.title} · {recruiter.school.name}")


def collect_message_evidence(reporter: User, message_id: UUID) -> tuple[User, Evidence]:
    # A block does not matter here: people often block first and report afterwards.
    message = Message.objects.filter(id=message_id, recipient=reporter).first()
    if message is None:
        raise NotFoundError("This message isn't available.")
    neighbors = message.conversation.messages.filter(
        sequence__gte=message.sequence - NEIGHBOR_MESSAGE_COUNT,
        sequence__lte=message.sequence + NEIGHBOR_MESSAGE_COUNT,
    )
    messages = [
        EvidenceMessage(
            body=neighbor.body,
            sent_at=neighbor.sent_at.isoformat(),
            is_from_reporter=neighbor.sender_id == reporter.id,
            is_reported=neighbor.id == message.id,
        )
        for neighbor in neighbors.order_by("sequence")
    ]
    return message.sender, Evidence(get_display_name(message.sender), messages=messages)


def collect_clip_evidence(reporter: User, clip_id: UUID) -> tuple[User, Evidence]:
    clip = get_visible_clip(reporter, clip_id)
    return clip.player.user, Evidence(clip.title, clip.game.name, clip.url)


def collect_match_evidence(reporter: User, match_id: UUID) -> tuple[None, Evidence]:
    match = get_match_detail(reporter, match_id)
    title = " vs ".join(match[key] or "To be decided" for key in ("gamer_tag_a", "gamer_tag_b"))
    score = "" if match["score_a"] is None else f"Score {match['score_a']}–{match['score_b']}"
    subtitle = f"{match['tournament_name']} · {match['round_name']}"
    player_ids = [str(match[key]) for key in ("player_a", "player_b") if match[key]]
    return None, Evidence(title, subtitle, score, player_ids=player_ids)


def collect_evidence(
    reporter: User, target_type: str, target_id: UUID
) -> tuple[User | None, Evidence]:
    """Return the target's author and the evidence."""
    match target_type:
        case TargetType.USER:
            return collect_user_evidence(reporter, target_id)
        case TargetType.MESSAGE:
            return collect_message_evidence(reporter, target_id)
        case TargetType.CLIP:
            return collect_clip_evidence(reporter, target_id)
        case _:
            return collect_match_evidence(reporter, target_id)
