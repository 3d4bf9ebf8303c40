"""Refusals. Every error reply is {code, message, fields}, with message written for the user."""

from collections.abc import Iterator
from typing import Any

from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings


class RefusalError(Exception):
    """Raised by services and selectors. HTTP views and the socket both report it to the user."""

    status_code = 400
    code = "invalid"
    message = "We couldn't read that request."

    def __init__(
        self,
        message: str | None = None,
        *,
        code: str | None = None,
        fields: dict[str, str] | None = None,
    ) -> None:
        self.message = message or self.message
        self.code = code or self.code
        self.fields = fields or {}
        super().__init__(self.code)

    def get_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "fields": self.fields}


class InvalidFieldError(RefusalError):
    def __init__(self, field_name: str, message: str, *, code: str | None = None) -> None:
        super().__init__(message, code=code, fields={field_name: message})


class UnauthenticatedError(RefusalError):
    status_code = 401
    code = "unauthenticated"
    message = "Sign in to continue."


class ForbiddenError(RefusalError):
    status_code = 403
    code = "forbidden"
    message = "Your account can't do that."


class NotFoundError(RefusalError):
    status_code = 404
    code = "not_found"
    message = "We couldn't find that. It may have been removed."


class ConflictError(RefusalError):
    status_code = 409
    code = "conflict"
    message = "That has changed since you opened it. Refresh and try again."


class BodyTooLargeError(RefusalError):
    status_code = 413
    code = "too_large"


class RateLimitError(RefusalError):
    status_code = 429
    code = "rate_limited"


class ServerError(RefusalError):
    status_code = 500
    code = "server_error"
    message = "Something went wrong on our side. Try again in a moment."


class UnavailableError(RefusalError):
    status_code = 503
    code = "unavailable"


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted field path, first message), such as ("game_entries.0.rank_tier", "...")."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            is_object_error = key == api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_field_errors(child, path if is_object_error else (*path, str(key)))
    elif isinstance(detail, str):
        yield ".".join(path), str(detail)
    elif detail and isinstance(detail[0], str):
        yield ".".join(path), str(detail[0])
    else:
        for index, child in enumerate(detail):
            yield from flatten_field_errors(child, (*path, str(index)))


def replace_lone_surrogates(text: str) -> str:
    return text.encode(errors="replace").decode()


def convert_validation_error(error: exceptions.ValidationError) -> RefusalError:
    # Paths and messages can quote the input, whose JSON escapes need not be valid Unicode.
    fields = {
        replace_lone_surrogates(path): replace_lone_surrogates(message)
        for path, message in flatten_field_errors(error.detail)
    }
    message = fields.pop("", None)
    if message is None:
        message = next(iter(fields.values())) if len(fields) == 1 else "Check the marked fields."
    return RefusalError(message, fields=fields)


def convert_to_refusal(error: Exception) -> RefusalError | None:
    """Return the refusal for an expected error, or None for a fault in the server."""
    match error:
        case RefusalError():
            return error
        case exceptions.ValidationError():
            return convert_validation_error(error)
        case exceptions.NotAuthenticated():
            return UnauthenticatedError()
        case exceptions.PermissionDenied():
            return ForbiddenError(str(error.detail), code=str(error.get_codes()))
        case Http404():
            return NotFoundError()
        case exceptions.APIException():
            refusal = RefusalError(code=error.default_code)
            refusal.status_code = error.status_code
            return refusal
    return None


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    refusal = convert_to_refusal(error)
    if refusal is None:
        return None
    headers = {"WWW-Authenticate": "Bearer"} if refusal.status_code == 401 else None
    return Response(refusal.get_body(), status=refusal.status_code, headers=headers)


def render_refusal(refusal: RefusalError) -> JsonResponse:
    return JsonResponse(refusal.get_body(), status=refusal.status_code)


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_refusal(RefusalError())


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_refusal(NotFoundError())


def render_server_error(request: HttpRequest) -> JsonResponse:
    return render_refusal(ServerError())
