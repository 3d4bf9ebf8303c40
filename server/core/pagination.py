"""Keyset pagination. A page costs the same at any depth, however many rows are tied."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from django.core import signing
from django.db.models import Model, Q, QuerySet
from drf_spectacular.utils import inline_serializer
from rest_framework import serializers

from core.errors import InvalidFieldError

DEFAULT_PAGE_SIZE = 25
MAX_PAGE_SIZE = 100


class PageQuerySerializer(serializers.Serializer[Any]):
    """The base of every list's query parameters."""

    cursor = serializers.CharField(required=False)
    limit = serializers.IntegerField(
        min_value=1,
        max_value=MAX_PAGE_SIZE,
        default=DEFAULT_PAGE_SIZE,
        error_messages={"max_value": f"A page holds at most {MAX_PAGE_SIZE} rows."},
    )


@dataclass(frozen=True)
class Page:
    rows: list[Any]
    next_cursor: str | None

    def serialize(
        self, serializer_class: type[serializers.BaseSerializer[Any]], **context: Any
    ) -> dict[str, Any]:
        results = serializer_class(self.rows, many=True, context=context).data
        return {"results": results, "next": self.next_cursor}


@cache
def build_page_serializer(serializer_class: type[serializers.BaseSerializer[Any]]) -> Any:
    """Return the {results, next} response schema for rows of serializer_class."""
    return inline_serializer(
        f"{serializer_class.__name__.removesuffix('Serializer')}Page",
        {"results": serializer_class(many=True), "next": serializers.CharField(allow_null=True)},
    )


def get_cursor_signer(model: type[Model], ordering: Sequence[str]) -> signing.Signer:
    # The salt makes a cursor from one list invalid in every other list.
    return signing.Signer(salt=f"cursor:{model._meta.label}:{','.join(ordering)}")


def read_cursor(cursor: str, model: type[Model], ordering: Sequence[str]) -> list[str]:
    """Return the sort key of the row that cursor follows."""
    try:
        return list(get_cursor_signer(model, ordering).unsign_object(cursor))
    except signing.BadSignature:
        raise InvalidFieldError("cursor", "This list is out of date. Refresh it.") from None


def get_sort_key(row: Any, ordering: Sequence[str]) -> list[str]:
    attributes = row if isinstance(row, dict) else vars(row)
    return [str(attributes[term.removeprefix("-")]) for term in ordering]


def build_ranges_after(sort_key: Sequence[str], ordering: Sequence[str]) -> list[Q]:
    """Return the conditions that select the rows after sort_key, in list order.

    For ("-score", "id") these are `score = s AND id > i`, then `score < s`. Each is one index
    range. Joined with OR, they would scan every tied row before the cursor.
    """
    ranges: list[Q] = []
    equal_prefix = Q()
    for term, value in zip(ordering, sort_key, strict=True):
        column = term.removeprefix("-")
        lookup = "lt" if term.startswith("-") else "gt"
        ranges.insert(0, equal_prefix & Q(**{f"{column}__{lookup}": value}))
        equal_prefix &= Q(**{column: value})
    return ranges


def read_page(
    queryset: QuerySet[Any, Any], ordering: Sequence[str], ranges: Sequence[Q], limit: int
) -> Page:
    """Return the first limit rows of queryset that lie in ranges, which are in list order."""
    rows: list[Any] = []
    for condition in ranges:
        rows += queryset.filter(condition).order_by(*ordering)[: limit + 1 - len(rows)]
        if len(rows) > limit:
            signer = get_cursor_signer(queryset.model, ordering)
            return Page(rows[:limit], signer.sign_object(get_sort_key(rows[limit - 1], ordering)))
    return Page(rows, None)


def paginate(queryset: QuerySet[Any, Any], ordering: Sequence[str], query: dict[str, Any]) -> Page:
    """Return one page of queryset, whose rows are model instances or `values()` dictionaries.

    ordering names non-null columns or annotations that are unique together. query is the
    validated data of a PageQuerySerializer.
    """
    ranges = [Q()]
    if "cursor" in query:
        sort_key = read_cursor(query["cursor"], queryset.model, ordering)
        ranges = build_ranges_after(sort_key, ordering)
    return read_page(queryset, ordering, ranges, query["limit"])
