import unicodedata


def build_gamer_tag_key(gamer_tag: str) -> str:
    """Return a key that is equal for tags that differ only in letter case or Unicode form."""
    visible_text = "".join(filter(str.isprintable, gamer_tag))
    return unicodedata.normalize("NFKC", unicodedata.normalize("NFKC", visible_text).casefold())
