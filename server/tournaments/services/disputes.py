"""A player's dispute, and an Organizer's ruling on a result."""

from dataclasses import dataclass, replace
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from core.errors import ConflictError
from tournaments.bracket import transitions
from tournaments.bracket.structure import BracketMatch, get_match_number, get_round_name
from tournaments.bracket.transitions import Result
from tournaments.choices import DisputeStatus, MatchState
from tournaments.models import DISPUTE_WINDOW, Match
from tournaments.notices import announce_dispute
from tournaments.services.matches import (
    describe_entered_result,
    lock_match,
    record_match_action,
    require_match_player,
    require_version,
)
from tournaments.services.progression import (
    BracketPlan,
    advance_bracket,
    commit_plan,
    convert_to_bracket_match,
    plan_bracket,
)


@dataclass(frozen=True)
class Ruling:
    """A corrected result, a replay, or with neither, the decision to uphold."""

    result: Result | None = None
    replay: bool = False

    def apply(self, match: BracketMatch) -> BracketMatch:
        if self.replay:
            return transitions.reopen_match(match)
        if self.result is None:
            return transitions.uphold_result(match)
        return transitions.correct_result(match, self.result)

    def describe_correction(self) -> str:
        if self.result is None:
            return "Ordered a replay of"
        return f"Corrected the result to {describe_entered_result(self.result)} in"


@transaction.atomic
def dispute_result(player: User, match_id: UUID, reason: str) -> None:
    match = lock_match(match_id)
    require_match_player(match, player)
    if match.disputes.filter(player=player).exists():
        raise ConflictError("You've already disputed this match.", code="already_disputed")
    disputed_match = transitions.dispute_match(convert_to_bracket_match(match))
    if match.completed_at and timezone.now() > match.completed_at + DISPUTE_WINDOW:
        raise ConflictError(
            f"A result can only be disputed within {DISPUTE_WINDOW.seconds // 60} minutes.",
            code="dispute_window_closed",
        )
    match.disputes.create(player=player, reason=reason)
    advance_bracket(match.tournament, [disputed_match])
    announce_dispute(match)


def list_voided_matches(plan: BracketPlan) -> list[Match]:
    return [change.match for change in plan.changes if change.voids_result]


def require_no_voided_results(plan: BracketPlan) -> None:
    round_count = plan.tournament.round_count
    names = [
        f"match {get_match_number(match.round, match.slot, round_count)} "
        f"({get_round_name(match.round, round_count)})"
        for match in list_voided_matches(plan)
    ]
    if names:
        raise ConflictError(
            f"This voids later results: {', '.join(names)}. Confirm to go on.", code="later_results"
        )


def require_replayable(plan: BracketPlan, reopened_match: BracketMatch) -> None:
    for match in plan.settled_matches:
        if match.position == reopened_match.position and match.is_finished:
            raise ConflictError(
                "A disqualified player can't replay. Lift the disqualification first.",
                code="player_disqualified",
            )


@transaction.atomic
def preview_ruling(match_id: UUID, ruling: Ruling) -> list[UUID]:
    """Return the ids of the later matches whose results the ruling would void."""
    match = lock_match(match_id)
    plan = plan_bracket(match.tournament, [ruling.apply(convert_to_bracket_match(match))])
    return [voided_match.id for voided_match in list_voided_matches(plan)]


@transaction.atomic
def resolve_match(
    organizer: User,
    match_id: UUID,
    ruling: Ruling,
    *,
    note: str,
    void_later_results: bool = False,
    version: int | None = None,
) -> None:
    match = lock_match(match_id)
    stored_match = convert_to_bracket_match(match)
    ruled_match = ruling.apply(stored_match)
    if ruled_match == stored_match:
        return
    require_version(match, version)
    plan = plan_bracket(match.tournament, [ruled_match])
    if ruling.replay:
        require_replayable(plan, ruled_match)
    if not void_later_results:
        require_no_voided_results(plan)

    commit_plan(plan)
    Match.objects.filter(id=match.id).update(ruling_note=note)
    open_disputes = match.disputes.filter(status=DisputeStatus.OPEN)
    if ruled_match == replace(stored_match, state=MatchState.DONE):
        open_disputes.update(status=DisputeStatus.UPHELD)
        record_match_action(organizer, match, "uphold", "Upheld the result of", note)
    else:
        open_disputes.update(status=DisputeStatus.CORRECTED)
        record_match_action(organizer, match, "correct", ruling.describe_correction(), note)
