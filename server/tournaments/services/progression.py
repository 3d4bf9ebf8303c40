"""Settles a bracket after a change and stores all that follows: matches, points and notices."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from accounts.models import UserStatus
from notifications.services import send_notifications
from tournaments.bracket.structure import BracketMatch, get_final_places
from tournaments.bracket.transitions import settle_bracket
from tournaments.choices import MatchState, ScoreReportStatus, TournamentState
from tournaments.events import publish_bracket_changed, publish_match_updates
from tournaments.lifecycle import change_state
from tournaments.models import Match, Tournament
from tournaments.notices import build_change_drafts
from tournaments.services.points import (
    lock_existing_players,
    update_match_points,
    update_placement_awards,
)

BRACKET_FIELD_NAMES = [field.name for field in fields(BracketMatch)]


@dataclass(frozen=True)
class MatchChange:
    match: Match
    before: BracketMatch
    after: BracketMatch
    # False for a match that changed only because an earlier one did.
    is_direct: bool

    @property
    def voids_result(self) -> bool:
        is_replaced = self.before.is_finished and not self.before.has_same_decision(self.after)
        return is_replaced and not self.is_direct


@dataclass(frozen=True)
class BracketPlan:
    tournament: Tournament
    settled_matches: list[BracketMatch]
    changes: list[MatchChange]

    @property
    def affects_standings(self) -> bool:
        is_final_done = self.settled_matches[-1].state == MatchState.DONE
        return is_final_done or self.tournament.state == TournamentState.COMPLETE

    @property
    def affected_player_ids(self) -> set[UUID]:
        matches = [match for change in self.changes for match in (change.before, change.after)]
        if self.affects_standings:
            # The semifinals and the final hold every player who gets an award.
            matches += self.settled_matches[-3:]
        return {player_id for match in matches for player_id in match.player_ids}


def convert_to_bracket_match(match: Match) -> BracketMatch:
    return BracketMatch(**{name: getattr(match, name) for name in BRACKET_FIELD_NAMES})


def load_matches(
    tournament: Tournament, positions: Sequence[tuple[int, int]]
) -> dict[tuple[int, int], Match]:
    """Return matches by position. Those at positions are among them."""
    matches = tournament.matches.filter(
        round__in={round_number for round_number, _ in positions},
        slot__in={slot for _, slot in positions},
    )
    return {(match.round, match.slot): match for match in matches}


def plan_bracket(tournament: Tournament, edits: Sequence[BracketMatch] = ()) -> BracketPlan:
    """Return what would change if edits replaced the matches at their positions."""
    rows = tournament.matches.order_by("round", "slot").values_list(*BRACKET_FIELD_NAMES)
    stored_matches = [BracketMatch(*row) for row in rows]
    edits_by_position = {edit.position: edit for edit in edits}
    ineligible = tournament.registrations.filter(
        Q(is_disqualified=True) | ~Q(player__status=UserStatus.ACTIVE)
    )
    settled_matches = settle_bracket(
        [edits_by_position.get(stored.position, stored) for stored in stored_matches],
        set(ineligible.values_list("player_id", flat=True)),
    )
    changed_pairs = [
        (before, after)
        for before, after in zip(stored_matches, settled_matches, strict=True)
        if before != after
    ]
    matches = load_matches(tournament, [before.position for before, _ in changed_pairs])
    changes = [
        MatchChange(matches[before.position], before, after, before.position in edits_by_position)
        for before, after in changed_pairs
    ]
    return BracketPlan(tournament, settled_matches, changes)


def set_match_times(match: Match, before: BracketMatch, after: BracketMatch, now: datetime) -> None:
    match.updated_at = now
    if not before.has_same_decision(after):
        match.completed_at = now if after.is_finished else None
    if after.state == MatchState.READY and match.scheduled_at is None:
        match.scheduled_at = max(now, match.tournament.starts_at)


def clear_pairing_records(change: MatchChange) -> None:
    """Delete what belonged to a pairing that no longer stands, or to a result that is replayed."""
    match, before, after = change.match, change.before, change.after
    has_lost_player = not set(before.player_ids) <= set(after.player_ids)
    if has_lost_player:
        match.lobby_details = ""
    if has_lost_player or (before.is_finished and not after.is_finished):
        match.report_status = ScoreReportStatus.NONE
        match.ruling_note = ""
        match.scheduled_at = None
        match.score_reports.all().delete()
        match.disputes.all().delete()


def save_change(change: MatchChange, now: datetime) -> None:
    match = change.match
    for name, value in vars(change.after).items():
        setattr(match, name, value)
    clear_pairing_records(change)
    set_match_times(match, change.before, change.after, now)
    match.version += 1
    match.save()


def update_standings(tournament: Tournament, matches: list[BracketMatch]) -> None:
    """Keep the tournament complete, with places and awards, exactly while its final is done."""
    is_complete = matches[-1].state == MatchState.DONE
    new_state = TournamentState.COMPLETE if is_complete else TournamentState.LIVE
    if tournament.state != new_state:
        change_state(tournament, new_state)

    places = get_final_places(matches) if is_complete else {}
    tournament.registrations.update(final_place=None)
    for final_place in set(places.values()):
        player_ids = [player_id for player_id in places if places[player_id] == final_place]
        tournament.registrations.filter(player_id__in=player_ids).update(final_place=final_place)
    update_placement_awards(tournament, matches, places)


def commit_plan(plan: BracketPlan) -> None:
    """Store plan. The caller has held the tournament's lock since before making it."""
    tournament, changes = plan.tournament, plan.changes
    if not changes:
        return
    lock_existing_players(plan.affected_player_ids)

    now = timezone.now()
    drafts = []
    for change in changes:
        save_change(change, now)
        update_match_points(change.match, change.before, change.after)
        drafts += build_change_drafts(change.match, change.before, change.after)
    publish_match_updates(tournament.id, [change.match.id for change in changes])
    send_notifications(drafts)
    if plan.affects_standings:
        update_standings(tournament, plan.settled_matches)
        publish_bracket_changed(tournament.id)


def advance_bracket(tournament: Tournament, edits: Sequence[BracketMatch] = ()) -> None:
    commit_plan(plan_bracket(tournament, edits))
