"""Parsing of the frames that a client sends."""

import json
from typing import Any

from rest_framework import serializers

from core.errors import BodyTooLargeError, RefusalError

MAX_FRAME_BYTES = 16 * 1024


class InvalidFrameError(RefusalError):
    code = "invalid_frame"


class AuthFrameSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()


class SubscriptionFrameSerializer(serializers.Serializer[Any]):
    tournament_id = serializers.UUIDField()


def parse_frame(text: str | None) -> dict[str, Any]:
    """Return the JSON object in text, which is None for a binary frame."""
    if text is None:
        raise InvalidFrameError("Frames must be text, not binary.")
    if len(text.encode()) > MAX_FRAME_BYTES:
        raise BodyTooLargeError("That's too much to send at once. The limit is 16 KB.")
    try:
        frame = json.loads(text)
    except (ValueError, RecursionError):
        raise InvalidFrameError("Frames must be valid JSON.") from None
    if not isinstance(frame, dict) or not isinstance(frame.get("type"), str):
        raise InvalidFrameError('Frames must be JSON objects with a "type".')
    return frame


def build_error_frame(refusal: RefusalError, request_frame: dict[str, Any]) -> dict[str, Any]:
    """Return the reply to request_frame, with the id by which the client matches the two."""
    request_ids = {
        key: value
        for key in ("client_id", "tournament_id")
        if isinstance(value := request_frame.get(key), str) and value.isascii()
    }
    return {"type": "error", **request_ids, **refusal.get_body()}
