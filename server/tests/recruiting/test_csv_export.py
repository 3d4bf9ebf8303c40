import codecs
import csv
from io import StringIO

import pytest

from recruiting.csv_export import WITHHELD_NOTE
from tests.client import create_client
from tests.factories.players import GameEntryFactory
from tests.factories.recruiting import SavedPlayerFactory

pytestmark = pytest.mark.django_db


def export_text(client):
    return client.get("/pipeline/export").content.decode("utf-8-sig")


def export_rows(client):
    return list(csv.DictReader(StringIO(export_text(client), newline="")))


def test_row_holds_the_player_in_words(recruiter, recruiter_client, game):
    saved = SavedPlayerFactory(recruiter=recruiter, stage="offered", player__gpa="3.6")
    GameEntryFactory(player=saved.player, game=game, role="Duelist")

    [row] = export_rows(recruiter_client)

    expected_cells = {
        "Stage": "Offered",
        "State": "Ohio",
        "GPA": "3.60",
        "GPA status": "Self-reported",
        "Games": "Skyfall (Tier 5, Duelist)",
    }
    assert {name: row[name] for name in expected_cells} == expected_cells


def test_accented_names_are_utf8_with_a_byte_order_mark(recruiter, recruiter_client):
    SavedPlayerFactory(recruiter=recruiter, player__display_name="Zoë Nguyễn")

    content = recruiter_client.get("/pipeline/export").content

    assert content.startswith(codecs.BOM_UTF8)
    assert "Zoë Nguyễn".encode() in content


def test_note_with_commas_quotes_and_lines_stays_one_cell(recruiter, recruiter_client):
    note = 'Said "yes", then\nasked about housing'
    SavedPlayerFactory(recruiter=recruiter, note=note)

    assert export_rows(recruiter_client)[0]["Note"] == note


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+1", "@ SUM(1)", "\t=1", " =1", "＝1"])
def test_cell_never_starts_a_formula(recruiter, recruiter_client, text):
    SavedPlayerFactory(
        recruiter=recruiter, note=text, player__display_name=text, player__gamer_tag=text
    )

    [row] = export_rows(recruiter_client)

    assert [row["Name"], row["Gamer tag"], row["Note"]] == [f"'{text}"] * 3


def test_semicolon_separator_starts_no_formula_either(recruiter, recruiter_client):
    SavedPlayerFactory(recruiter=recruiter, player__display_name="Al;=1+1")

    assert export_rows(recruiter_client)[0]["Name"] == "Al;'=1+1"


def test_export_holds_no_email_address(recruiter, recruiter_client):
    SavedPlayerFactory(recruiter=recruiter)

    assert "@" not in export_text(recruiter_client)


def test_note_with_contact_information_is_withheld(recruiter, recruiter_client):
    SavedPlayerFactory(recruiter=recruiter, note="Her dad: 614-555-0142")

    assert export_rows(recruiter_client)[0]["Note"] == WITHHELD_NOTE


@pytest.mark.parametrize(
    ("old_note", "new_note", "expected_cell"),
    [("Calm", "Her dad: 614-555-0142", WITHHELD_NOTE), ("Her dad: 614-555-0142", "Calm", "Calm")],
)
def test_edited_note_is_checked_again(
    recruiter, recruiter_client, old_note, new_note, expected_cell
):
    saved = SavedPlayerFactory(recruiter=recruiter, note=old_note)

    recruiter_client.put(f"/saved-players/{saved.player_id}", {"note": new_note})

    assert export_rows(recruiter_client)[0]["Note"] == expected_cell


def test_games_are_listed_highest_tier_first(recruiter, recruiter_client, game):
    player = SavedPlayerFactory(recruiter=recruiter).player
    GameEntryFactory(player=player, game__name="Arena", rank_tier=2)
    GameEntryFactory(player=player, game=game, rank_tier=9)

    assert export_rows(recruiter_client)[0]["Games"] == "Skyfall (Tier 9) / Arena (Tier 2)"


def test_row_tells_whether_the_player_follows_the_school(recruiter, recruiter_client):
    follower = SavedPlayerFactory(recruiter=recruiter, stage="prospect").player
    SavedPlayerFactory(recruiter=recruiter, stage="offered")
    create_client(follower).put(f"/schools/{recruiter.school_id}/follow")

    assert [row["Follows your school"] for row in export_rows(recruiter_client)] == ["Yes", "No"]
