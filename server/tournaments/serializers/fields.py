from datetime import datetime

from django.utils import timezone
from rest_framework import serializers

MAX_SCORE = 9999
YEAR_RANGE = range(2000, 2200)


class InstantField(serializers.DateTimeField):
    """A date and time with its UTC offset. Without one, a local time would be stored as UTC."""

    default_error_messages = {
        "naive": "Include the time zone.",
        "year": "Check the year.",
    }

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            self.fail("naive")
        if value.year not in YEAR_RANGE:
            self.fail("year")
        return super().enforce_timezone(value)


def build_score_field(*, required: bool = True) -> serializers.IntegerField:
    return serializers.IntegerField(
        min_value=0,
        max_value=MAX_SCORE,
        required=required,
        error_messages={
            "invalid": "A score is a whole number.",
            "min_value": "A score can't be negative.",
            "max_value": f"A score can't be above {MAX_SCORE}.",
        },
    )
