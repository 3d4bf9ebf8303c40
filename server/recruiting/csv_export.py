"""The pipeline as a CSV file for spreadsheets."""

import csv
import re
from collections import defaultdict
from collections.abc import Iterable
from io import StringIO
from typing import Any
from uuid import UUID

from accounts.models import User
from core.states import STATE_NAMES
from games.models import Game
from players.cards import get_interested_player_ids
from players.models import GameEntry
from recruiting.models import SavedPlayer, Stage
from recruiting.pipeline import SAVED_PLAYER_ORDERING, get_saved_players

COLUMNS = [
    "player_id",
    "player__display_name",
    "player__gamer_tag",
    "player__grad_year",
    "player__state",
    "player__gpa",
    "player__gpa_verified",
    "player__varsity_score",
    "player__committed_school__name",
    "stage",
    "note",
    "note_has_contact_info",
    "created_at",
]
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
STAGE_LABELS = dict(Stage.choices)
WITHHELD_NOTE = "This note holds contact details, so it stays in FirstPick."
# A cell starts at the beginning and, where Excel's list separator is ";", after each ";".
# Some locales also read the full-width forms of = + - @ as the start of a formula.
FORMULA_START_PATTERN = re.compile(r"(?:^|(?<=;))(?=[\s\"]*[=+\-@＝＋－＠])")


def escape_formula(text: str) -> str:
    return FORMULA_START_PATTERN.sub("'", text)


def describe_games(player_ids: Iterable[UUID]) -> dict[UUID, list[str]]:
    """Map each of player_ids to texts such as "Valorant (Diamond, Duelist)", highest tier first."""
    games_by_name = {game.name: game for game in Game.objects.all()}
    entries = GameEntry.objects.filter(player_id__in=player_ids).order_by(
        "-rank_tier", "game__name"
    )
    texts_by_player_id = defaultdict(list)
    for player_id, game_name, rank_tier, role in entries.values_list(
        "player_id", "game__name", "rank_tier", "role"
    ):
        tier_name = games_by_name[game_name].get_tier_name(rank_tier)
        details = f"{tier_name}, {role}" if role else tier_name
        texts_by_player_id[player_id].append(f"{game_name} ({details})")
    return texts_by_player_id


def build_cells(row: dict[str, Any], game_texts: list[str], is_interested: bool) -> list[object]:
    gpa = row["player__gpa"]
    gpa_status = "Verified" if row["player__gpa_verified"] else "Self-reported"
    return [
        row["player__display_name"],
        row["player__gamer_tag"],
        STAGE_LABELS[row["stage"]],
        row["player__grad_year"],
        STATE_NAMES[row["player__state"]],
        "" if gpa is None else gpa,
        "" if gpa is None else gpa_status,
        row["player__varsity_score"],
        " / ".join(game_texts),
        "Yes" if is_interested else "No",
        row["player__committed_school__name"] or "",
        WITHHELD_NOTE if row["note_has_contact_info"] else row["note"],
        row["created_at"].date(),
    ]


def export_pipeline(viewer: User) -> bytes:
    rows = get_saved_players(viewer).order_by(*SAVED_PLAYER_ORDERING).values(*COLUMNS)
    # A subquery, because the ORM converts each id of a list. Only rows decides who is exported.
    saved_ids = SavedPlayer.objects.filter(recruiter_id=viewer.id).values_list("player", flat=True)
    game_texts = describe_games(saved_ids)
    interested_ids = get_interested_player_ids(viewer, saved_ids)

    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADER)
    stages = Stage.values
    for row in sorted(rows, key=lambda row: stages.index(row["stage"])):
        player_id = row["player_id"]
        cells = build_cells(row, game_texts[player_id], player_id in interested_ids)
        writer.writerow(escape_formula(cell) if isinstance(cell, str) else cell for cell in cells)
    # Without the byte order mark, Excel reads the file in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")
