"""Text normalization for display and for search."""

import re
import unicodedata

from anyascii import anyascii

# Unicode classes these as letters or symbols, and fonts draw nothing for them.
BLANK_GLYPHS = "\u115f\u1160\u2800\u3164\uffa0"
# Joiners and variation selectors. They are invisible, but Persian, Indic and emoji text needs them.
MODIFIER_PATTERN = re.compile("[\u034f\u200c\u200d\ufe00-\ufe0f\U000e0100-\U000e01ef]")


def is_displayable(character: str) -> bool:
    if character.isspace() or MODIFIER_PATTERN.match(character):
        return True
    return character not in BLANK_GLYPHS and unicodedata.category(character) not in ("Cc", "Cf")


def remove_modifiers(text: str) -> str:
    return MODIFIER_PATTERN.sub("", text)


def normalize_display_text(text: str) -> str:
    """Return text in NFC without invisible characters, or "" if it would display nothing."""
    text = unicodedata.normalize("NFC", "".join(filter(is_displayable, text))).strip()
    return text if remove_modifiers(text).strip() else ""


def normalize_search_text(text: str) -> str:
    """Return text as lower-case ASCII words, separated by single spaces.

    Apply it to both the stored text and the query: "St. Mary's-Díaz" gives "st marys diaz".
    """
    ascii_text = anyascii(text).lower().replace("'", "")
    return " ".join(re.findall(r"[a-z0-9]+", ascii_text))
