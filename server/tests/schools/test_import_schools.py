import io
import unicodedata

import pytest
from django.core.management import CommandError, call_command

from schools.models import School

pytestmark = pytest.mark.django_db

HEADER = "UNITID,INSTNM,IALIAS,CITY,STABBR,WEBADDR,SECTOR,UGOFFER,DEGGRANT,CYACTIVE,INSTSIZE"
LAKEMONT = "100001,Lakemont State University,LSU,Lakemont,MI,www.lakemont.example/,1,1,1,1,5"
BAHIA = "100002,Universidad de Bahía,,San Germán,PR,,2,1,1,1,-2"
FOR_PROFIT = "100003,Colegio de Cinematografía,,Bayamon,PR,,6,1,1,1,1"
CLEAN_TEXT = f"{HEADER}\n{LAKEMONT}\n{BAHIA}\n"
EXPECTED_SCHOOLS = [
    (100001, "Lakemont State University", "Lakemont", "MI", 5),
    (100002, "Universidad de Bahía", "San Germán", "PR", 0),
]


@pytest.fixture
def import_file(tmp_path):
    def run(content, *options):
        path = tmp_path / "hd.csv"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        output = io.StringIO()
        call_command("import_schools", str(path), *options, stdout=output)
        return output.getvalue().strip()

    return run


def list_schools():
    columns = ["ipeds_id", "name", "city", "state", "size_category"]
    return list(School.objects.order_by("ipeds_id").values_list(*columns))


def test_reports_counts(import_file):
    output = import_file(f"{CLEAN_TEXT}{FOR_PROFIT}\n")

    assert output == "2 colleges: 2 added, 0 updated, 0 unchanged. 1 other rows skipped."


def test_imported_school_is_unverified_and_claims_no_program(import_file):
    import_file(CLEAN_TEXT)

    assert set(School.objects.values_list("verified", "offers_scholarship", "games")) == {
        (False, False, None)
    }


@pytest.mark.parametrize("codes", ["3,1,1,1", "7,1,1,1", "1,2,1,1", "1,1,2,1", "1,1,1,3"])
def test_skips_ineligible_institutions(import_file, codes):
    import_file(f"{CLEAN_TEXT}100009,Other,,Kent,OH,,{codes},1\n")

    assert list_schools() == EXPECTED_SCHOOLS


def test_option_includes_for_profit_colleges(import_file):
    import_file(f"{HEADER}\n{FOR_PROFIT}\n", "--include-for-profit")

    assert School.objects.get().name == "Colegio de Cinematografía"


def test_keeps_colleges_that_share_a_name(import_file):
    import_file(f"{HEADER}\n{LAKEMONT}\n{LAKEMONT.replace('100001', '100005')}\n")

    assert School.objects.count() == 2


def test_keeps_colleges_in_the_freely_associated_states(import_file):
    import_file(f"{HEADER}\n{LAKEMONT.replace(',MI,', ',PW,')}\n")

    assert School.objects.get().state == "PW"


def test_second_run_changes_nothing(import_file):
    import_file(CLEAN_TEXT)
    rows_before = list(School.objects.order_by("id").values())

    assert "0 added, 0 updated, 2 unchanged" in import_file(CLEAN_TEXT)
    assert list(School.objects.order_by("id").values()) == rows_before


def test_newer_file_renames_an_unverified_entry(import_file):
    import_file(CLEAN_TEXT)

    assert "1 updated" in import_file(CLEAN_TEXT.replace("Lakemont State", "Harlow"))
    assert School.objects.get(ipeds_id=100001).search_name == "harlow university"


@pytest.mark.parametrize("review_field", ["verified", "rejected"])
def test_never_overwrites_a_recruiters_edits(import_file, review_field):
    import_file(CLEAN_TEXT)
    edits = {review_field: True, "name": "Lakemont Esports", "looking_for": "Calm players"}
    School.objects.filter(ipeds_id=100001).update(**edits)

    import_file(CLEAN_TEXT)

    assert School.objects.values(*edits).get(ipeds_id=100001) == edits


SAVED_VARIANTS = {
    "byte order mark": f"\ufeff{CLEAN_TEXT}",
    "CRLF": CLEAN_TEXT.replace("\n", "\r\n"),
    "CR": CLEAN_TEXT.replace("\n", "\r"),
    "semicolons": CLEAN_TEXT.replace(",", ";"),
    "tabs": CLEAN_TEXT.replace(",", "\t"),
    "title rows": f"sep=,\nCollege directory\n\n{CLEAN_TEXT}",
    "empty rows": f"{CLEAN_TEXT}\n,,,,,,,,,,\n",
    "padded cells": CLEAN_TEXT.replace(",", " , "),
    "NUL padding": CLEAN_TEXT.replace(",MI,", "\0,MI,"),
    "lower-case header": CLEAN_TEXT.replace(HEADER, HEADER.lower()),
    "decimal numbers": CLEAN_TEXT.replace("1,", "1.0,"),
    "decomposed accents": unicodedata.normalize("NFD", CLEAN_TEXT),
    "repeated row": f"{CLEAN_TEXT}{BAHIA}\n",
}


@pytest.mark.parametrize("variant", SAVED_VARIANTS)
def test_file_as_spreadsheets_save_it_gives_the_same_schools(import_file, variant):
    import_file(SAVED_VARIANTS[variant])

    assert list_schools() == EXPECTED_SCHOOLS


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (CLEAN_TEXT.encode("cp1252"), 'save it as "CSV UTF-8"'),
        (CLEAN_TEXT.encode("utf-16"), 'save it as "CSV UTF-8"'),
        (CLEAN_TEXT.encode().decode("cp1252"), "line 3: INSTNM has garbled accents"),
        ("", "no row names the columns UNITID and INSTNM"),
        (f"{HEADER}\n", "none of the file's 0 rows"),
        (CLEAN_TEXT.replace("SECTOR", "KIND"), "must name SECTOR once"),
        (CLEAN_TEXT[:-12], "line 3: expected 11 cells, got 6"),
        (f'{CLEAN_TEXT}100003,"Unclosed', "line 4: invalid CSV"),
        (CLEAN_TEXT.replace("100002", "1.00E+05"), "line 3: UNITID must be an integer"),
        (CLEAN_TEXT.replace("100002", "-2"), "line 3: UNITID must be positive"),
        (CLEAN_TEXT.replace("100002", "100001"), "line 3: UNITID repeats"),
        (CLEAN_TEXT.replace(",PR,", ",Puerto Rico,"), "line 3: STABBR must be"),
        (CLEAN_TEXT.replace("Universidad de Bahía", ""), "line 3: INSTNM must not be empty"),
        (CLEAN_TEXT.replace("Bahía", "a" * 120), "line 3: INSTNM must have at most 120"),
    ],
    ids=lambda value: value if isinstance(value, str) and len(value) < 50 else "",
)
def test_unusable_file_names_the_cause_and_changes_nothing(import_file, content, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_file(content)

    assert not School.objects.exists()


def test_missing_file_names_the_cause(tmp_path):
    with pytest.raises(CommandError, match="No such file"):
        call_command("import_schools", str(tmp_path / "missing.csv"))
