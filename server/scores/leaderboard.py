"""Reads pages of the national rankings."""

from typing import Any

from django.db.models import Exists, F, OuterRef, QuerySet

from accounts.models import User
from core.errors import InvalidFieldError
from core.pagination import paginate
from players.models import GameEntry, RankEntry, RankSnapshot
from players.ranks import get_published_snapshots
from players.selectors import build_visibility_condition

CURSOR_SEPARATOR = "."


def filter_rank_entries(
    viewer: User, snapshot: RankSnapshot, query: dict[str, Any]
) -> QuerySet[RankEntry]:
    # Visibility is read from the profile, so hiding a player takes effect before the next snapshot.
    entries = snapshot.entries.filter(build_visibility_condition(viewer, prefix="player__"))
    if "grad_year" in query:
        entries = entries.filter(grad_year=query["grad_year"])
    if "state" in query:
        entries = entries.filter(state=query["state"])
    if "game_id" in query:
        game_entries = GameEntry.objects.filter(game_id=query["game_id"])
        entries = entries.filter(Exists(game_entries.filter(player_id=OuterRef("player_id"))))
    return entries


def get_cursor_snapshot(snapshot_id: str) -> RankSnapshot:
    for snapshot in get_published_snapshots():
        if str(snapshot.id) == snapshot_id:
            return snapshot
    raise InvalidFieldError("cursor", "These rankings are out of date. Refresh them.")


def add_game_names(rows: list[dict[str, Any]], query: dict[str, Any]) -> None:
    """Name the filtered game on each of rows, or else the player's highest-tier game."""
    entries = GameEntry.objects.filter(player_id__in=[row["id"] for row in rows])
    # A player's last entry wins: the highest tier, and then the first name.
    games = entries.order_by("rank_tier", "-game__name").values_list(
        "player_id", "game_id", "game__name"
    )
    # Filtered here, because SQLite would scan all of the game's entries.
    names = {
        player_id: name
        for player_id, game_id, name in games
        if query.get("game_id") in (None, game_id)
    }
    for row in rows:
        row["game_name"] = names.get(row["id"])


def get_rankings_page(viewer: User, query: dict[str, Any]) -> dict[str, Any]:
    """Return one page. Its cursor names the snapshot, so a new one never repeats a player."""
    if "cursor" in query:
        snapshot_id, _, page_cursor = query["cursor"].partition(CURSOR_SEPARATOR)
        snapshot: RankSnapshot | None = get_cursor_snapshot(snapshot_id)
        query = {**query, "cursor": page_cursor}
    else:
        snapshot = get_published_snapshots().first()
    if snapshot is None:
        return {"results": [], "next": None, "computed_at": None}

    rows = filter_rank_entries(viewer, snapshot, query).values(
        "player_id",
        "national_rank",
        "varsity_score",
        "grad_year",
        "state",
        display_name=F("player__display_name"),
        gamer_tag=F("player__gamer_tag"),
    )
    page = paginate(rows, ["national_rank"], query)
    for row in page.rows:
        row["id"] = row.pop("player_id")
    add_game_names(page.rows, query)
    return {
        "results": page.rows,
        "next": page.next_cursor and f"{snapshot.id}{CURSOR_SEPARATOR}{page.next_cursor}",
        "computed_at": snapshot.computed_at,
    }
