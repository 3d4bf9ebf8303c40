"""JSON encoding for HTTP replies and socket frames."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any

import orjson
from rest_framework.renderers import BaseRenderer


def convert_decimal(value: object) -> float:
    if isinstance(value, Decimal):
        return float(value)
    raise TypeError(f"value of type {type(value).__name__} is not JSON serializable")


def encode_json(data: object) -> bytes:
    """Encode data, which may hold UUID, datetime and Decimal values, as QuerySet.values gives."""
    return orjson.dumps(data, default=convert_decimal, option=orjson.OPT_UTC_Z)


class OrjsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else encode_json(data)
