"""The word index behind search by name or gamer tag. A query matches the start of any word."""

import re
from collections.abc import Sequence

from anyascii import anyascii
from django.db.models import QuerySet

from core.text import normalize_search_text
from players.models import MAX_SEARCH_TERM_LENGTH, PlayerProfile, SearchTerm

MAX_QUERY_WORD_COUNT = 4
# Transliteration can multiply a name's length, and PostgreSQL limits an index row to 2,704 bytes.
MAX_NAME_WORDS_LENGTH = 2000
# Splits "xX_NovaStrike99" into x, X, Nova, Strike and 99.
WORD_PART_PATTERN = re.compile(r"[A-Z]?[a-z]+|[A-Z]+(?![a-z])|[0-9]+")


def split_words(text: str) -> list[str]:
    return [word[:MAX_SEARCH_TERM_LENGTH] for word in normalize_search_text(text).split()]


def split_query(query: str) -> list[str]:
    return split_words(query)[:MAX_QUERY_WORD_COUNT]


def build_search_terms(player: PlayerProfile) -> set[str]:
    text = f"{player.display_name} {player.gamer_tag}"
    word_parts = [part for part in WORD_PART_PATTERN.findall(anyascii(text)) if len(part) > 1]
    unbroken_tag = "".join(split_words(player.gamer_tag))
    return set(split_words(" ".join([text, unbroken_tag, *word_parts])))


def build_name_words(terms: set[str]) -> str:
    return "".join(f" {term}" for term in sorted(terms))[:MAX_NAME_WORDS_LENGTH]


def index_player_names(players: Sequence[PlayerProfile]) -> None:
    """Write name_words and the search terms. Call after writing display_name or gamer_tag."""
    SearchTerm.objects.filter(player__in=players).delete()
    for player in players:
        terms = build_search_terms(player)
        SearchTerm.objects.bulk_create(SearchTerm(player=player, term=term) for term in terms)
        player.name_words = build_name_words(terms)
        player.save(update_fields=["name_words"])


def find_terms_starting_with(prefix: str) -> QuerySet[SearchTerm]:
    # A range uses the index on SQLite and PostgreSQL alike. LIKE would not.
    return SearchTerm.objects.filter(
        term__range=(prefix, prefix.ljust(MAX_SEARCH_TERM_LENGTH, "z"))
    )
