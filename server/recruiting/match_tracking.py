"""Keeps NewMatch equal to "matches a saved filter now, and did not when the recruiter looked".

Looking stores the filter's whole result as its baseline. After that, only players whose
changed_at has moved can enter or leave the result, so only those are evaluated again.

A transaction blocks every other writer on SQLite, so a refresh evaluates players and reads
baselines outside of one. It starts again if a filter's revision has changed meanwhile.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import BooleanField, ExpressionWrapper, F, Q, QuerySet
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


@dataclass(frozen=True)
class Evaluation:
    """The result of evaluating saved_filters against the players who changed before started_at."""

    started_at: datetime
    saved_filters: Sequence[SavedFilter]
    players: QuerySet[PlayerProfile]
    matches: set[MatchPair]
    # Those of matches that are not in their filter's baseline.
    unseen_matches: set[MatchPair]


def build_filter_condition(viewer: User, saved_filter: SavedFilter) -> Q:
    if saved_filter.criteria.get("interested") and not is_verified_recruiter(viewer):
        return Q(pk__in=[])
    return build_search_condition(viewer, saved_filter.criteria)


def list_matching_ids(viewer: User, saved_filter: SavedFilter) -> list[UUID]:
    players = get_visible_players(viewer).filter(build_filter_condition(viewer, saved_filter))
    return list(players.values_list("user_id", flat=True))


@transaction.atomic
def store_baseline(viewer: User, saved_filter: SavedFilter, baseline: IdSet) -> None:
    """Replace the baseline of saved_filter, unless the filter was deleted meanwhile."""
    lock_recruiter(viewer)
    is_updated = SavedFilter.objects.filter(id=saved_filter.id).update(
        is_baseline_verified=is_verified_recruiter(viewer), revision=F("revision") + 1
    )
    if is_updated:
        FilterBaseline(saved_filter=saved_filter, packed_player_ids=baseline.packed_keys).save()


def replace_outdated_baselines(viewer: User) -> None:
    """Take a new baseline for each filter whose baseline predates a change of verification.

    Verification reveals profiles that matched all along. They are not new.
    """
    outdated_filters = SavedFilter.objects.filter(
        recruiter_id=viewer.id, is_baseline_verified=not is_verified_recruiter(viewer)
    )
    for saved_filter in outdated_filters:
        if saved_filter.criteria.get("interested"):
            # These matches name the followers of a school that viewer no longer represents.
            saved_filter.new_matches.all().delete()
        baseline = IdSet.from_members(list_matching_ids(viewer, saved_filter))
        store_baseline(viewer, saved_filter, baseline)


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


def exclude_baseline_matches(matches: set[MatchPair]) -> set[MatchPair]:
    rows = FilterBaseline.objects.filter(pk__in={filter_id for filter_id, _ in matches})
    baselines = {row.pk: IdSet(bytes(row.packed_player_ids)) for row in rows}
    return {
        (filter_id, player_id)
        for filter_id, player_id in matches
        if filter_id in baselines and player_id not in baselines[filter_id]
    }


def update_match_rows(viewer: User, evaluation: Evaluation) -> None:
    stored_rows = NewMatch.objects.filter(
        recruiter_id=viewer.id, player__in=evaluation.players
    ).values_list("id", "saved_filter_id", "player_id")
    row_ids = {(filter_id, player_id): row_id for row_id, filter_id, player_id in stored_rows}
    if removed_pairs := row_ids.keys() - evaluation.matches:
        NewMatch.objects.filter(id__in=[row_ids[pair] for pair in removed_pairs]).delete()
    NewMatch.objects.bulk_create(
        (
            NewMatch(saved_filter_id=filter_id, player_id=player_id, recruiter_id=viewer.id)
            for filter_id, player_id in evaluation.unseen_matches - row_ids.keys()
        ),
        # A player who has changed again is no longer among evaluation.players, but may have a row.
        ignore_conflicts=True,
    )


@transaction.atomic
def store_evaluation(viewer: User, evaluation: Evaluation) -> bool:
    """Return False, and store nothing, if a filter was added, deleted or given a new baseline."""
    lock_recruiter(viewer)
    filter_rows = SavedFilter.objects.filter(recruiter_id=viewer.id)
    expected_revisions = {each.id: each.revision for each in evaluation.saved_filters}
    if dict(filter_rows.values_list("id", "revision")) != expected_revisions:
        return False
    # No row is updated if a later evaluation has been stored already.
    if filter_rows.filter(checked_at__lte=evaluation.started_at).update(
        checked_at=evaluation.started_at
    ):
        update_match_rows(viewer, evaluation)
    return True


def refresh_new_matches(viewer: User, *, max_backlog: int | None = None) -> None:
    """Bring the viewer's NewMatch rows up to date, unless over max_backlog players changed."""
    replace_outdated_baselines(viewer)
    while saved_filters := list(SavedFilter.objects.filter(recruiter_id=viewer.id)):
        started_at = timezone.now()
        since = min(each.checked_at for each in saved_filters) - COMMIT_MARGIN
        changed_players = PlayerProfile.objects.filter(changed_at__range=(since, started_at))
        backlog = changed_players.count()
        if backlog == 0 or (max_backlog is not None and backlog > max_backlog):
            return
        matches = find_matches(viewer, saved_filters, changed_players)
        evaluation = Evaluation(
            started_at, saved_filters, changed_players, matches, exclude_baseline_matches(matches)
        )
        if store_evaluation(viewer, evaluation):
            return


def mark_filter_seen(viewer: User, saved_filter: SavedFilter, last_match_id: int) -> None:
    """Record that viewer looked at saved_filter. Matches after last_match_id stay new."""
    matching_ids = list_matching_ids(viewer, saved_filter)
    # Gives a row to each player who entered the result since the viewer's list was loaded.
    refresh_new_matches(viewer)
    unseen_matches = saved_filter.new_matches.filter(id__gt=last_match_id)
    unseen_ids = set(unseen_matches.values_list("player_id", flat=True))
    baseline = IdSet.from_members(each for each in matching_ids if each not in unseen_ids)
    store_baseline(viewer, saved_filter, baseline)
    saved_filter.new_matches.filter(id__lte=last_match_id).delete()
