"""The database work behind socket frames. Each function runs in a worker thread."""

from collections.abc import Callable, Coroutine
from typing import Any, ParamSpec, TypeVar
from uuid import UUID

from channels.db import database_sync_to_async

from accounts.models import Session, User, UserStatus
from accounts.sessions import get_active_session
from accounts.throttling import USER_REQUEST_LIMIT
from core.errors import ForbiddenError
from core.validation import validate_data
from messaging.policy import HasInbox
from messaging.serializers import MessageSerializer, SendMessageSerializer
from messaging.services import send_message
from tournaments.selectors.tournaments import require_visible_tournament

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result],
) -> Callable[Parameters, Coroutine[Any, Any, Result]]:
    # By default all calls share one thread, where a wait for the write lock stalls every socket.
    return database_sync_to_async(function, thread_sensitive=False)


def get_requesting_user(token: str) -> User:
    """Check token again and count the frame as one of the user's requests."""
    user = get_active_session(token).user
    USER_REQUEST_LIMIT.enforce(user.id)
    return user


@run_in_thread
def load_session(token: str) -> Session:
    return get_active_session(token)


@run_in_thread
def find_ended_session_ids(session_ids: set[UUID]) -> set[UUID]:
    active_sessions = Session.objects.filter(id__in=session_ids, user__status=UserStatus.ACTIVE)
    return session_ids.difference(active_sessions.values_list("id", flat=True))


@run_in_thread
def store_message(token: str, frame: dict[str, Any]) -> dict[str, Any]:
    sender = get_requesting_user(token)
    if not HasInbox().is_allowed(sender):
        raise ForbiddenError(HasInbox.message)
    message = send_message(sender, **validate_data(SendMessageSerializer, frame))
    return MessageSerializer(message).data


@run_in_thread
def require_tournament_access(token: str, tournament_id: UUID) -> None:
    require_visible_tournament(get_requesting_user(token), tournament_id)
