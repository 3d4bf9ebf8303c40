"""Text normalization for search."""

import re

from anyascii import anyascii


def normalize_search_text(text: str) -> str:
    """Return text as lower-case ASCII words, separated by single spaces.

    Apply it to both the stored text and the query: "St. Mary's-Díaz" gives "st marys diaz".
    """
    ascii_text = anyascii(text).lower().replace("'", "")
    return " ".join(re.findall(r"[a-z0-9]+", ascii_text))
