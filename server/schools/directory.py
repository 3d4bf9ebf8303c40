"""The college directory that recruiters pick their school from."""

from django.db.models import Case, Q, QuerySet, When
from django.db.models.functions import Length

from core.text import normalize_search_text
from schools.models import STOP_WORDS, School

MAX_RESULT_COUNT = 25
# Spellings that a word's prefix match does not find.
WORD_SYNONYMS = {"st": "saint", "saint": "st", "mt": "mount", "mount": "mt", "ft": "fort"}


def get_directory() -> QuerySet[School]:
    return School.objects.filter(rejected=False)


def build_search_condition(query: str) -> Q:
    """Match the schools where each word of query starts a word of the name, aliases or location."""
    words = normalize_search_text(query).split()
    condition = Q()
    for word in [word for word in words if word not in STOP_WORDS] or words:
        word_condition = Q(search_text__contains=f" {word}")
        if word in WORD_SYNONYMS:
            word_condition |= Q(search_text__contains=f" {WORD_SYNONYMS[word]} ")
        condition &= word_condition
    return condition


def search_directory(query: str) -> list[School]:
    """Return the best matches for query by name, alias, city or state. Larger schools win ties."""
    phrase = normalize_search_text(query).removeprefix("the ")
    if not phrase:
        return []
    # "penn st" gives ^(the )?penn\w* st. The phrase holds only letters, digits and spaces.
    abbreviation_pattern = "^(the )?" + r"\w* ".join(phrase.split())
    match_rank = Case(
        When(search_name__in=[phrase, f"the {phrase}"], then=0),
        When(search_name__regex=abbreviation_pattern, then=1),
        When(search_name__regex=f" of {phrase}( |$)", then=1),
        When(search_aliases__contains=f" {phrase} ", then=1),
        When(search_name__contains=f" {phrase}", then=2),
        default=3,
    )
    matches = get_directory().filter(build_search_condition(phrase))
    ordered_matches = matches.order_by(match_rank, "-size_category", Length("name"), "name", "id")
    return list(ordered_matches[:MAX_RESULT_COUNT])


def get_or_request_school(name: str, state: str) -> School:
    """Return the directory's entry with this name and state, adding a request if it has none."""
    same_schools = get_directory().filter(search_name=normalize_search_text(name), state=state)
    return same_schools.first() or School.objects.create(name=name, state=state)
