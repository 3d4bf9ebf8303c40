"""Keeps NewMatch equal to "matches a saved filter now, and did not when the recruiter looked".

Looking stores the filter's whole result as its baseline. After that, only players whose
changed_at has moved can enter or leave the result, so only those are evaluated again.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import BooleanField, ExpressionWrapper, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from players.models import PlayerProfile
from players.search import build_search_condition
from players.selectors import build_visibility_condition, get_visible_players
from recruiting.access import lock_recruiter
from recruiting.id_sets import IdSet
from recruiting.models import FilterBaseline, NewMatch, SavedFilter
from schools.permissions import is_verified_recruiter

# changed_at is set before its transaction commits, so each check overlaps the previous one.
COMMIT_MARGIN = timedelta(seconds=30)
# A read evaluates at most this many changed players. A longer backlog waits for the periodic task.
MAX_READ_BACKLOG = 100

# (saved filter id, player id)
MatchPair = tuple[UUID, UUID]


def build_filter_condition(viewer: User, saved_filter: SavedFilter) -> Q:
    if saved_filter.criteria.get("interested") and not is_verified_recruiter(viewer):
        return Q(pk__in=[])
    return build_search_condition(viewer, saved_filter.criteria)


def list_matching_ids(viewer: User, saved_filter: SavedFilter) -> list[UUID]:
    players = get_visible_players(viewer).filter(build_filter_condition(viewer, saved_filter))
    return list(players.values_list("user_id", flat=True))


def store_baseline(viewer: User, saved_filter: SavedFilter, matching_ids: list[UUID]) -> None:
    """Make matching_ids the baseline of saved_filter, unless it was deleted meanwhile."""
    baseline = IdSet.from_members(matching_ids)
    with transaction.atomic():
        lock_recruiter(viewer)
        filter_rows = SavedFilter.objects.filter(id=saved_filter.id)
        if filter_rows.update(is_baseline_verified=is_verified_recruiter(viewer)):
            FilterBaseline(saved_filter=saved_filter, packed_player_ids=baseline.packed_keys).save()


def find_matches(
    viewer: User, saved_filters: Sequence[SavedFilter], players: QuerySet[PlayerProfile]
) -> set[MatchPair]:
    """Evaluate each of saved_filters against players, in one query."""
    conditions = [
        ExpressionWrapper(build_filter_condition(viewer, saved_filter), BooleanField())
        for saved_filter in saved_filters
    ]
    visible_players = players.filter(build_visibility_condition(viewer))
    return {
        (saved_filter.id, player_id)
        for player_id, *results in visible_players.values_list("user_id", *conditions)
        for saved_filter, is_match in zip(saved_filters, results, strict=True)
        if is_match
    }


def add_new_matches(viewer: User, matches: set[MatchPair]) -> None:
    """Store those of matches that are not in their filter's baseline."""
    rows = FilterBaseline.objects.filter(pk__in={filter_id for filter_id, _ in matches})
    baselines = {row.pk: IdSet(bytes(row.packed_player_ids)) for row in rows}
    NewMatch.objects.bulk_create(
        (
            NewMatch(saved_filter_id=filter_id, player_id=player_id, recruiter_id=viewer.id)
            for filter_id, player_id in matches
            if filter_id in baselines and player_id not in baselines[filter_id]
        ),
        ignore_conflicts=True,
    )


def apply_player_changes(
    viewer: User, saved_filters: Sequence[SavedFilter], max_backlog: int | None
) -> None:
    started_at = timezone.now()
    since: datetime = min(each.checked_at for each in saved_filters) - COMMIT_MARGIN
    changed_players = PlayerProfile.objects.filter(changed_at__range=(since, started_at))
    backlog = changed_players.count()
    if backlog == 0 or (max_backlog is not None and backlog > max_backlog):
        return
    matches = find_matches(viewer, saved_filters, changed_players)

    with transaction.atomic():
        lock_recruiter(viewer)
        stored_rows = NewMatch.objects.filter(
            recruiter_id=viewer.id, player__in=changed_players
        ).values_list("id", "saved_filter_id", "player_id")
        row_ids = {(filter_id, player_id): row_id for row_id, filter_id, player_id in stored_rows}
        NewMatch.objects.filter(
            id__in=[row_ids[pair] for pair in row_ids.keys() - matches]
        ).delete()
        add_new_matches(viewer, matches - row_ids.keys())
        filter_ids = [saved_filter.id for saved_filter in saved_filters]
        SavedFilter.objects.filter(id__in=filter_ids).update(checked_at=started_at)


def refresh_new_matches(viewer: User, *, max_backlog: int | None = None) -> None:
    """Bring the viewer's NewMatch rows up to date, unless over max_backlog players changed."""
    saved_filters = list(SavedFilter.objects.filter(recruiter_id=viewer.id))
    if not saved_filters:
        return
    for saved_filter in saved_filters:
        # Verification reveals profiles that matched all along. They are not new.
        if saved_filter.is_baseline_verified != is_verified_recruiter(viewer):
            if saved_filter.criteria.get("interested"):
                # These matches name the followers of a school that viewer no longer represents.
                saved_filter.new_matches.all().delete()
            store_baseline(viewer, saved_filter, list_matching_ids(viewer, saved_filter))
    apply_player_changes(viewer, saved_filters, max_backlog)


def mark_filter_seen(viewer: User, saved_filter: SavedFilter, last_match_id: int) -> None:
    """Record that viewer looked at saved_filter. Matches after last_match_id stay new."""
    matching_ids = list_matching_ids(viewer, saved_filter)
    # Gives a row to each player who entered the result since the viewer's list was loaded.
    refresh_new_matches(viewer)
    unseen_matches = saved_filter.new_matches.filter(id__gt=last_match_id)
    unseen_ids = set(unseen_matches.values_list("player_id", flat=True))
    store_baseline(viewer, saved_filter, [each for each in matching_ids if each not in unseen_ids])
    saved_filter.new_matches.filter(id__lte=last_match_id).delete()
