"""A recruiter's saved filters, and the players who newly match them."""

from collections import defaultdict
from typing import Any
from uuid import UUID

import orjson
from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet

from accounts.models import User
from core.encoding import encode_json
from core.errors import ConflictError, NotFoundError
from core.expressions import RowCount
from players.search import filter_players
from recruiting.access import build_visible_row_condition, lock_recruiter
from recruiting.id_sets import IdSet
from recruiting.match_tracking import mark_filter_seen, store_baseline
from recruiting.models import NewMatch, SavedFilter

MAX_SAVED_FILTERS = 50
# Counting stops here, and the app shows "99+".
MAX_COUNTED_PLAYERS = 100
SAVED_FILTER_ORDERING = ["-created_at", "id"]
SAVED_FILTER_COLUMNS = ["id", "name", "criteria", "notify", "new_player_count"]
NEW_MATCH_ORDERING = ["-id"]


def get_saved_filters(viewer: User) -> QuerySet[SavedFilter]:
    """Return the viewer's saved filters, each with its new_player_count."""
    new_matches = NewMatch.objects.filter(
        build_visible_row_condition(viewer), saved_filter_id=OuterRef("id")
    )
    return SavedFilter.objects.filter(recruiter_id=viewer.id).annotate(
        new_player_count=RowCount(new_matches[:MAX_COUNTED_PLAYERS])
    )


def get_saved_filter(viewer: User, saved_filter_id: UUID) -> SavedFilter:
    saved_filter = get_saved_filters(viewer).filter(id=saved_filter_id).first()
    if saved_filter is None:
        raise NotFoundError("That saved search no longer exists.")
    return saved_filter


def create_saved_filter(
    viewer: User, *, name: str, criteria: dict[str, Any], notify: bool
) -> SavedFilter:
    saved_filter = SavedFilter(
        recruiter_id=viewer.id,
        name=name,
        criteria=orjson.loads(encode_json(criteria)),
        notify=notify,
    )
    # Built before the transaction, which blocks every other writer on SQLite.
    baseline = IdSet.from_members(
        filter_players(viewer, criteria).values_list("user_id", flat=True)
    )
    with transaction.atomic():
        lock_recruiter(viewer)
        if SavedFilter.objects.filter(recruiter_id=viewer.id).count() >= MAX_SAVED_FILTERS:
            raise ConflictError(
                f"You can save up to {MAX_SAVED_FILTERS} searches. Delete one first.",
                code="saved_filter_limit",
            )
        saved_filter.save(force_insert=True)
        store_baseline(viewer, saved_filter, baseline)
    return get_saved_filter(viewer, saved_filter.id)


def update_saved_filter(
    viewer: User, saved_filter_id: UUID, changes: dict[str, Any]
) -> SavedFilter:
    SavedFilter.objects.filter(id=saved_filter_id, recruiter_id=viewer.id).update(**changes)
    return get_saved_filter(viewer, saved_filter_id)


@transaction.atomic
def delete_saved_filter(viewer: User, saved_filter_id: UUID) -> None:
    lock_recruiter(viewer)
    get_saved_filter(viewer, saved_filter_id).delete()


def get_new_matches(viewer: User, saved_filter_id: UUID | None = None) -> QuerySet[NewMatch, Any]:
    """Return one {id, player_id} row for each new player, of one filter or of all."""
    matches = NewMatch.objects.filter(recruiter_id=viewer.id)
    if saved_filter_id is None:
        later_matches = matches.filter(player_id=OuterRef("player_id"), id__gt=OuterRef("id"))
        matches = matches.filter(~Exists(later_matches))
    else:
        matches = matches.filter(saved_filter=get_saved_filter(viewer, saved_filter_id))
    return matches.filter(build_visible_row_condition(viewer)).values("id", "player_id")


def add_filter_names(viewer: User, rows: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Add the matched filter_names to rows of get_new_matches."""
    matches = NewMatch.objects.filter(
        recruiter_id=viewer.id, player_id__in=[row["player_id"] for row in rows]
    )
    names_by_player_id = defaultdict(list)
    for player_id, name in matches.values_list("player_id", "saved_filter__name"):
        names_by_player_id[player_id].append(name)
    return [{**row, "filter_names": sorted(names_by_player_id[row["player_id"]])} for row in rows]


def mark_matches_seen(
    viewer: User, *, last_match_id: int, saved_filter_id: UUID | None = None
) -> None:
    """Record a look at one filter, or at every filter that has new players."""
    if saved_filter_id is None:
        matches = NewMatch.objects.filter(saved_filter_id=OuterRef("id"))
        saved_filters = list(SavedFilter.objects.filter(Exists(matches), recruiter_id=viewer.id))
    else:
        saved_filters = [get_saved_filter(viewer, saved_filter_id)]
    for saved_filter in saved_filters:
        mark_filter_seen(viewer, saved_filter, last_match_id)
