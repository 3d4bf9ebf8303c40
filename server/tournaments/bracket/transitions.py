"""The match state machine. Each function returns the changed match or raises a refusal.

    pending -> ready -> live -> done <-> disputed

`settle_bracket` makes the transitions that follow from other matches: pending to ready, the hold
of a dispute, byes, walkovers and voiding.
"""

from collections.abc import Sequence, Set
from dataclasses import dataclass, replace
from uuid import UUID

from core.errors import ConflictError, RefusalError
from tournaments.bracket.structure import BracketMatch
from tournaments.choices import ForfeitSide, MatchOutcome, MatchState


@dataclass(frozen=True)
class Score:
    score_a: int
    score_b: int


Result = Score | ForfeitSide


def require_playable(match: BracketMatch) -> None:
    if match.is_finished:
        raise ConflictError("This match already has a result.", code="match_finished")
    if match.is_on_hold:
        raise ConflictError(
            "This match is on hold until an earlier dispute is resolved.", code="match_on_hold"
        )
    if match.state == MatchState.PENDING:
        raise ConflictError("This match is still waiting for its players.", code="match_pending")


def require_contested_result(match: BracketMatch) -> None:
    if not match.is_finished:
        raise ConflictError("This match has no result yet.", code="match_unfinished")
    if len(match.player_ids) < 2:
        raise ConflictError("This match had no opponent.", code="match_uncontested")


def require_winner(score: Score) -> None:
    if score.score_a == score.score_b:
        raise RefusalError("A match can't end in a tie. The winner needs more points.", code="tie")


def clear_result(match: BracketMatch) -> BracketMatch:
    return BracketMatch(match.round, match.slot, match.player_a_id, match.player_b_id)


def apply_result(match: BracketMatch, result: Result) -> BracketMatch:
    done_match = replace(clear_result(match), state=MatchState.DONE)
    if isinstance(result, Score):
        require_winner(result)
        return replace(
            done_match,
            outcome=MatchOutcome.PLAYED,
            score_a=result.score_a,
            score_b=result.score_b,
            winner_id=match.player_a_id if result.score_a > result.score_b else match.player_b_id,
        )
    if result == ForfeitSide.BOTH:
        return replace(done_match, outcome=MatchOutcome.DOUBLE_FORFEIT)
    winner_id = match.player_b_id if result == ForfeitSide.A else match.player_a_id
    return replace(done_match, outcome=MatchOutcome.FORFEIT, winner_id=winner_id)


def set_running_score(match: BracketMatch, score: Score) -> BracketMatch:
    require_playable(match)
    return replace(match, state=MatchState.LIVE, score_a=score.score_a, score_b=score.score_b)


def start_match(match: BracketMatch) -> BracketMatch:
    """Make the match live. One that was interrupted by a hold resumes from its running score."""
    return set_running_score(match, Score(match.score_a or 0, match.score_b or 0))


def finish_match(match: BracketMatch, result: Result) -> BracketMatch:
    """Return the match with result. A repeat of the stored result returns it unchanged."""
    finished_match = apply_result(match, result)
    if replace(finished_match, state=match.state) == match:
        return match
    require_playable(match)
    return finished_match


def dispute_match(match: BracketMatch) -> BracketMatch:
    require_contested_result(match)
    if match.state == MatchState.DISPUTED:
        raise ConflictError("An organizer is already reviewing this match.", code="match_disputed")
    return replace(match, state=MatchState.DISPUTED)


def uphold_result(match: BracketMatch) -> BracketMatch:
    if match.state != MatchState.DISPUTED:
        raise ConflictError("This match has no open dispute.", code="no_dispute")
    return replace(match, state=MatchState.DONE)


def correct_result(match: BracketMatch, result: Result) -> BracketMatch:
    require_contested_result(match)
    return apply_result(match, result)


def reopen_match(match: BracketMatch) -> BracketMatch:
    require_contested_result(match)
    return clear_result(match)


def decide_without_play(match: BracketMatch, eligible_ids: Sequence[UUID]) -> BracketMatch:
    """Finish a match in which fewer than two of the players are eligible."""
    winner_id = eligible_ids[0] if eligible_ids else None
    if len(match.player_ids) == 2:
        outcome = MatchOutcome.FORFEIT if winner_id else MatchOutcome.DOUBLE_FORFEIT
    elif winner_id:
        outcome = MatchOutcome.BYE if match.round == 1 else MatchOutcome.WALKOVER
    else:
        outcome = MatchOutcome.NO_CONTEST
    return replace(clear_result(match), state=MatchState.DONE, outcome=outcome, winner_id=winner_id)


def settle_match(
    match: BracketMatch,
    feeders: Sequence[BracketMatch],
    is_on_hold: bool,
    disqualified_ids: Set[UUID],
) -> BracketMatch:
    """Return the match as feeders, the two matches that supply its players, now determine it."""
    are_feeders_finished = all(feeder.is_finished for feeder in feeders)
    if feeders:
        pairing = BracketMatch(match.round, match.slot, feeders[0].winner_id, feeders[1].winner_id)
        if not (are_feeders_finished and match.has_same_players(pairing)):
            match = pairing
    if match.is_finished:
        return match
    if is_on_hold or not are_feeders_finished:
        return replace(match, state=MatchState.PENDING, is_on_hold=is_on_hold)

    eligible_ids = [
        player_id for player_id in match.player_ids if player_id not in disqualified_ids
    ]
    if len(eligible_ids) < 2:
        return decide_without_play(match, eligible_ids)
    if match.state == MatchState.PENDING:
        return replace(match, state=MatchState.READY, is_on_hold=False)
    return match


def settle_bracket(
    matches: Sequence[BracketMatch], disqualified_ids: Set[UUID] = frozenset()
) -> list[BracketMatch]:
    """Carry every result forward. matches is ordered by round and slot."""
    settled: dict[tuple[int, int], BracketMatch] = {}
    # Finished matches that are disputed or follow from a disputed one.
    contested_positions: set[tuple[int, int]] = set()
    for match in matches:
        feeder_slots = [] if match.round == 1 else [2 * match.slot, 2 * match.slot + 1]
        feeders = [settled[match.round - 1, slot] for slot in feeder_slots]
        follows_dispute = any(feeder.position in contested_positions for feeder in feeders)
        settled_match = settle_match(match, feeders, follows_dispute, disqualified_ids)
        settled[match.position] = settled_match
        is_disputed = settled_match.state == MatchState.DISPUTED
        if settled_match.is_finished and (is_disputed or follows_dispute):
            contested_positions.add(match.position)
    return list(settled.values())
