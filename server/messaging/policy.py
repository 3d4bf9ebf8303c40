"""Who may message whom, and how often. No messaging rule is decided anywhere else."""

from collections.abc import Collection
from uuid import UUID

from limits import RateLimitItemPerDay, RateLimitItemPerMinute

from accounts.models import Role, User, UserStatus
from accounts.permissions import IsSignedIn
from core.errors import ForbiddenError
from core.rate_limits import RateLimit
from messaging.models import Block
from schools.models import RecruiterStatus
from schools.permissions import is_verified_recruiter

MESSAGE_LIMIT = RateLimit(
    "messages",
    RateLimitItemPerMinute(30),
    "You can send 30 messages a minute. Wait a moment, then try again.",
)
NEW_CONVERSATION_LIMITS = {
    role.value: RateLimit(
        "conversations",
        RateLimitItemPerDay(count),
        f"You can start {count} new conversations a day. Try again tomorrow.",
    )
    for role, count in [(Role.RECRUITER, 100), (Role.PLAYER, 30)]
}


class HasInbox(IsSignedIn):
    message = "Messages are for players and recruiters."

    def is_allowed(self, user: User) -> bool:
        return user.role in (Role.PLAYER, Role.RECRUITER)


def require_sender_status(sender: User) -> None:
    if sender.role == Role.PLAYER or is_verified_recruiter(sender):
        return
    if sender.role == Role.RECRUITER and sender.recruiter_profile.status == RecruiterStatus.PENDING:
        message = "Awaiting verification. You can message players once you're approved."
    else:
        message = "Only verified recruiters can message players."
    raise ForbiddenError(message, code="sender_not_verified")


def require_recipient_status(sender: User, recipient: User) -> None:
    if recipient.status == UserStatus.DELETED:
        raise ForbiddenError("This account was deleted.", code="recipient_unavailable")
    if recipient.status != UserStatus.ACTIVE:
        raise ForbiddenError("This account can't receive messages.", code="recipient_unavailable")
    if {sender.role, recipient.role} != {Role.PLAYER, Role.RECRUITER}:
        raise ForbiddenError("Messages go between a player and a recruiter.", code="messaging_off")
    if recipient.role == Role.RECRUITER and not is_verified_recruiter(recipient):
        raise ForbiddenError(
            "This recruiter is no longer verified, so you can't message them.",
            code="recipient_unavailable",
        )


def get_blocker_ids(member_ids: Collection[UUID]) -> set[UUID]:
    """Return those of the two member_ids who block the other."""
    blocks = Block.objects.filter(blocker_id__in=member_ids, blocked_id__in=member_ids)
    return set(blocks.values_list("blocker_id", flat=True))


def require_no_block(sender: User, recipient: User) -> None:
    blocker_ids = get_blocker_ids([sender.id, recipient.id])
    if sender.id in blocker_ids:
        raise ForbiddenError(
            "You blocked this person. You can unblock them in Settings.", code="blocked"
        )
    if blocker_ids:
        # The same refusal as for a suspended account, so that it does not reveal the block.
        raise ForbiddenError("This account can't receive messages.", code="recipient_unavailable")


def require_can_message(sender: User, recipient: User) -> None:
    """Raise ForbiddenError unless sender may message recipient at this moment."""
    require_sender_status(sender)
    require_recipient_status(sender, recipient)
    require_no_block(sender, recipient)


def get_send_refusal(sender: User, recipient: User) -> str | None:
    """Return the reason that a message from sender would be refused, or None."""
    try:
        require_can_message(sender, recipient)
    except ForbiddenError as refusal:
        return refusal.message
    return None
