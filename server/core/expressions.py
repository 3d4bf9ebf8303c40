"""SQL expressions that the ORM lacks."""

from typing import Any

from django.db.models import IntegerField, QuerySet, Subquery, Value


class RowCount(Subquery):
    """The number of rows of a queryset, which may be sliced or refer to the outer query."""

    template = "(SELECT COUNT(*) FROM (%(subquery)s) counted_rows)"
    output_field = IntegerField()

    def __init__(self, rows: QuerySet[Any]) -> None:
        super().__init__(rows.values(counted_row=Value(1)))
