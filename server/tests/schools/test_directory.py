import pytest

from tests.client import create_client
from tests.factories.accounts import UserFactory
from tests.factories.schools import SchoolFactory

pytestmark = pytest.mark.django_db


def search_names(query):
    response = create_client(UserFactory()).get("/school-directory", {"q": query})
    return [school["name"] for school in response.json()["results"]]


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("ohio st", "Ohio State University-Main Campus"),
        ("  The OHIO State  university ", "Ohio State University-Main Campus"),
        ("OSU", "Ohio State University-Main Campus"),
        ("Cinematografia", "Colegio de Cinematografía Artes y Television"),
        ("bayamón", "Universidad Central de Bayamon"),
        ("st marys", "Saint Mary's College"),
        ("St. Mary’s", "Saint Mary's College"),
        ("saint olaf", "St Olaf College"),
        ("alabama a&m", "Alabama A & M University"),
        ("william and mary", "William & Mary"),
    ],
)
def test_finds_a_name_as_people_type_it(query, name):
    SchoolFactory(name=name, state="MI", verified=False)
    SchoolFactory(name="Harlow Tech", state="MI")

    assert search_names(query) == [name]


@pytest.mark.parametrize("query", ["hit", "harlow tech kent", "harlow ohio", "harlow, OH"])
def test_finds_by_alias_city_and_state(query):
    SchoolFactory(name="Harlow Institute", aliases="HIT|Harlow Tech", city="Kent", state="OH")
    SchoolFactory(name="Harlow College", state="MI")

    assert search_names(query) == ["Harlow Institute"]


def test_orders_by_match_quality_then_size():
    SchoolFactory(name="Kent College", city="Lakemont", size_category=5)
    SchoolFactory(name="North Lakemont College", size_category=5)
    SchoolFactory(name="Lakemont College", size_category=1)
    SchoolFactory(name="University of Lakemont", size_category=4)

    assert search_names("lakemont") == [
        "University of Lakemont",
        "Lakemont College",
        "North Lakemont College",
        "Kent College",
    ]


def test_renamed_school_is_found_by_its_new_name():
    school = SchoolFactory(name="Harlow College")
    school.name = "Lakemont College"
    school.save(update_fields=["name"])

    assert search_names("lakemont") == ["Lakemont College"]


def test_omits_rejected_requests():
    SchoolFactory(name="Pinnacle Academy", verified=False, rejected=True)

    assert search_names("pinnacle") == []


@pytest.mark.parametrize("query", ["", "  ", "%", "_"])
def test_query_without_words_finds_nothing(query):
    SchoolFactory()

    assert search_names(query) == []


def test_returns_at_most_25_matches():
    SchoolFactory.create_batch(26)

    assert len(search_names("college")) == 25
