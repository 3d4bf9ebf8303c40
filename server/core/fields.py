from typing import Any

from rest_framework import serializers

from core.contact_info import validate_no_contact_info
from core.states import STATE_NAMES
from core.text import normalize_display_text


class ProfileTextField(serializers.CharField):
    """Text that other users read, without invisible characters or contact information."""

    default_error_messages = {
        "max_length": "Use at most {max_length} characters.",
        "min_length": "Use at least {min_length} characters.",
    }

    def __init__(self, *, is_multiline: bool = False, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.is_multiline = is_multiline

    def to_internal_value(self, data: Any) -> str:
        text = normalize_display_text(super().to_internal_value(data))
        if not text and not self.allow_blank:
            self.fail("blank")
        return "\n".join(text.splitlines()) if self.is_multiline else " ".join(text.split())

    def run_validators(self, value: Any) -> None:
        # The length check comes first, so that the patterns never scan an oversized value.
        super().run_validators(value)
        validate_no_contact_info(value)


class StateField(serializers.ChoiceField):
    """Reads a two-letter code of state_names, in any letter case."""

    default_error_messages = {"invalid_choice": "Choose a US state or territory."}

    def __init__(self, state_names: dict[str, str] = STATE_NAMES, **kwargs: Any) -> None:
        super().__init__(choices=list(state_names), **kwargs)

    def to_internal_value(self, data: Any) -> Any:
        return super().to_internal_value(str(data).strip().upper())


def build_missing_messages(message: str) -> dict[str, str]:
    """Return the error_messages that give message for an absent or an empty text field."""
    return {"required": message, "blank": message}
