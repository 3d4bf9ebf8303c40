import unicodedata

from core.text import normalize_display_text, remove_modifiers


def build_gamer_tag_key(gamer_tag: str) -> str:
    """Return a key that is equal for tags that differ only in letter case or Unicode form."""
    visible_text = remove_modifiers(normalize_display_text(gamer_tag))
    return unicodedata.normalize("NFKC", unicodedata.normalize("NFKC", visible_text).casefold())
