"""Session tokens: issuing, checking and ending them."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.conf import settings
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from accounts.models import Session, User, UserStatus
from core.errors import UnauthenticatedError
from core.events import get_user_group, send_after_commit

SESSION_LIFETIME = timedelta(days=30)
SESSION_ENDED_MESSAGE = "Your session has ended. Sign in again."


class SessionToken(Token):
    token_type = "session"
    lifetime = SESSION_LIFETIME


def issue_token(session: Session) -> str:
    token = SessionToken.for_user(session.user)
    token["session_id"] = str(session.id)
    return str(token)


def require_active(user: User | None) -> User:
    """Return user, or raise UnauthenticatedError if the account is suspended, deleted or gone."""
    if user is None or user.status == UserStatus.DELETED:
        raise UnauthenticatedError(SESSION_ENDED_MESSAGE)
    if user.status == UserStatus.SUSPENDED:
        raise UnauthenticatedError(
            f"Your account is suspended. Reason: {user.suspension_reason}\n"
            f"To appeal, email {settings.SUPPORT_EMAIL}.",
            code="account_suspended",
        )
    return user


def start_session(user: User) -> str:
    """Create a session for user and return its token."""
    require_active(user)
    return issue_token(Session.objects.create(user=user))


def renew_session(session: Session) -> str:
    Session.objects.filter(id=session.id).update(renewed_at=timezone.now())
    return issue_token(session)


def get_active_session(raw_token: Any) -> Session:
    """Return the session of raw_token, with its user, or raise UnauthenticatedError."""
    if raw_token is None:
        # Given None, SessionToken would issue a new token instead of checking one.
        raise UnauthenticatedError
    try:
        token = SessionToken(raw_token)
    except TokenError:
        raise UnauthenticatedError(SESSION_ENDED_MESSAGE) from None

    session = Session.objects.select_related("user").filter(id=token["session_id"]).first()
    # Suspension deletes the user's sessions, and the refusal must still give its reason.
    require_active(session.user if session else User.objects.filter(id=token["user_id"]).first())
    if session is None:
        raise UnauthenticatedError(SESSION_ENDED_MESSAGE)
    return session


def announce_session_end(user_id: UUID) -> None:
    """Make each of the user's open sockets check its token again, and close if it has ended."""
    send_after_commit([(get_user_group(user_id), {"type": "session.ended"})])


def end_session(session: Session) -> None:
    session.delete()
    announce_session_end(session.user_id)


def end_all_sessions(user: User) -> None:
    user.sessions.all().delete()
    announce_session_end(user.id)
