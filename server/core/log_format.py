"""Keeps users' data and secrets out of the log, also when a library writes the record."""

import logging
import traceback
from types import TracebackType

from django.db import IntegrityError, OperationalError, ProgrammingError
from django.http import HttpRequest
from redis import RedisError

# The first line of these errors describes code or infrastructure. Any other text of an exception
# can quote a value: PostgreSQL's DETAIL line holds the row, and an SMTP error the recipient.
DESCRIBED_ERROR_TYPES = (
    AssertionError,
    AttributeError,
    ConnectionError,
    FileNotFoundError,
    ImportError,
    IntegrityError,
    NameError,
    OperationalError,
    PermissionError,
    ProgrammingError,
    RedisError,
    TimeoutError,
    TypeError,
)

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


def describe_error(error: BaseException) -> str:
    type_name = type(error).__qualname__
    first_line = str(error).partition("\n")[0]
    return f"{type_name}: {first_line}" if isinstance(error, DESCRIBED_ERROR_TYPES) else type_name


def list_error_chain(error: BaseException | None) -> list[BaseException]:
    """Return error and the errors that led to it, earliest first."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.insert(0, error)
        error = error.__cause__ or (None if error.__suppress_context__ else error.__context__)
    return chain


class RedactingFormatter(logging.Formatter):
    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        request = getattr(record, "request", None)
        if isinstance(request, HttpRequest):
            # A path can hold a token. Its route cannot.
            route = request.resolver_match.route if request.resolver_match else "<unresolved>"
            record.message = record.message.replace(request.path, f"/{route}")
        if record.exc_info and (error := record.exc_info[1]):
            # Celery and Django's on_commit repeat the exception in their message.
            for error_text in filter(None, [repr(error), str(error)]):
                record.message = record.message.replace(error_text, type(error).__qualname__)
        return super().formatMessage(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        return "\n".join(
            "Traceback (most recent call last):\n"
            + "".join(traceback.format_tb(error.__traceback__))
            + describe_error(error)
            for error in list_error_chain(exception_info[1])
        )
