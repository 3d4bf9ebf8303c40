"""Serializer fields that accept profile values the way people type them."""

from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from games.models import TIER_COUNT

MAX_GPA = Decimal(4)
MAX_YEARS_SINCE_GRADUATION = 2
MAX_YEARS_UNTIL_GRADUATION = 7


class GpaField(serializers.DecimalField):
    """Reads "3,6", " 3.60 " and 3.6 alike, and rounds to two decimal places."""

    default_error_messages = {
        "invalid": "Enter your GPA as a number, like 3.60.",
        "min_value": "A GPA can't be below 0.00.",
        "max_value": "Enter the unweighted GPA, from 0.00 to 4.00.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=3, decimal_places=2, rounding=ROUND_HALF_UP, **kwargs)

    def to_internal_value(self, data: Any) -> Decimal:
        return super().to_internal_value(str(data).replace(",", "."))

    def validate_precision(self, value: Decimal) -> Decimal:
        if value < 0:
            self.fail("min_value")
        if value > MAX_GPA:
            self.fail("max_value")
        return value


class RankTierField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=1, max_value=TIER_COUNT, **kwargs)


def validate_grad_year(grad_year: int) -> None:
    current_year = timezone.now().year
    first_year = current_year - MAX_YEARS_SINCE_GRADUATION
    last_year = current_year + MAX_YEARS_UNTIL_GRADUATION
    if not first_year <= grad_year <= last_year:
        raise serializers.ValidationError(f"Choose a year from {first_year} to {last_year}.")
