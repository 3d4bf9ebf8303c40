import unicodedata


def build_gamer_tag_key(gamer_tag: str) -> str:
    """Return a key that is equal for tags that differ only in letter case or Unicode form."""
    return unicodedata.normalize("NFKC", unicodedata.normalize("NFKC", gamer_tag).casefold())
