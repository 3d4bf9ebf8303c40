import logging
from collections.abc import Iterator
from contextlib import contextmanager

logger = logging.getLogger(__name__)


@contextmanager
def isolate_failure(operation: str, row_id: object) -> Iterator[None]:
    """Log and suppress an exception, so that a periodic task continues with its next row."""
    try:
        yield
    except Exception:
        logger.exception("%s failed for id %s", operation, row_id)
