"""The pipeline as a CSV file for spreadsheets."""

import csv
import re
from io import StringIO
from typing import Any

from rest_framework.serializers import ValidationError

from accounts.models import User
from core.contact_info import validate_no_contact_info
from core.states import STATE_NAMES
from recruiting.access import attach_player_cards
from recruiting.models import Stage
from recruiting.pipeline import SAVED_PLAYER_COLUMNS, SAVED_PLAYER_ORDERING, get_saved_players

HEADER = [
    "Name",
    "Gamer tag",
    "Stage",
    "Class",
    "State",
    "GPA",
    "GPA status",
    "Varsity Score",
    "Games",
    "Follows your school",
    "Committed to",
    "Note",
    "Saved on",
]
WITHHELD_NOTE = "This note holds contact details, so it stays in FirstPick."
# A cell starts at the beginning and, where Excel's list separator is ";", after each ";".
# Some locales also read the full-width forms of = + - @ as the start of a formula.
FORMULA_START_PATTERN = re.compile(r"(^|;)(?=[\s\"]*[=+\-@＝＋－＠])")


def escape_formula(text: str) -> str:
    return FORMULA_START_PATTERN.sub(r"\1'", text)


def withhold_contact_info(note: str) -> str:
    try:
        validate_no_contact_info(note)
    except ValidationError:
        return WITHHELD_NOTE
    return note


def format_game(entry: dict[str, Any]) -> str:
    details = ", ".join(filter(None, [entry["tier_name"], entry["role"]]))
    return f"{entry['game_name']} ({details})"


def build_cells(saved_player: dict[str, Any]) -> list[object]:
    player = saved_player["player"]
    gpa_status = "Verified" if player["gpa_verified"] else "Self-reported"
    return [
        player["display_name"],
        player["gamer_tag"],
        Stage(saved_player["stage"]).label,
        player["grad_year"],
        STATE_NAMES[player["state"]],
        "" if player["gpa"] is None else player["gpa"],
        "" if player["gpa"] is None else gpa_status,
        player["varsity_score"],
        " / ".join(map(format_game, player["game_entries"])),
        "Yes" if player["is_interested"] else "No",
        player["committed_school_name"] or "",
        withhold_contact_info(saved_player["note"]),
        saved_player["created_at"].date(),
    ]


def export_pipeline(viewer: User) -> bytes:
    saved_players = get_saved_players(viewer).order_by(*SAVED_PLAYER_ORDERING)
    rows = attach_player_cards(viewer, list(saved_players.values(*SAVED_PLAYER_COLUMNS)))
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADER)
    stages = Stage.values
    for row in sorted(rows, key=lambda row: stages.index(row["stage"])):
        writer.writerow(escape_formula(str(cell)) for cell in build_cells(row))
    # Without the byte order mark, Excel reads the file in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")
