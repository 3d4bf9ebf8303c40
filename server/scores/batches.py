"""Splits a large write into short transactions, so that other writers never wait long."""

import time
from collections.abc import Iterator, Sequence
from typing import TypeVar

Row = TypeVar("Row")

# A blocked SQLite writer retries at least every 25 ms during its first 128 ms.
PAUSE_SECONDS = 0.026


def iterate_batches(rows: Sequence[Row], batch_size: int) -> Iterator[Sequence[Row]]:
    """Yield slices of rows, pausing between them while the write lock is free."""
    for start_index in range(0, len(rows), batch_size):
        if start_index > 0:
            time.sleep(PAUSE_SECONDS)
        yield rows[start_index : start_index + batch_size]
