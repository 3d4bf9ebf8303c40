"""Running a match. Where version is given, a match that has changed since is refused."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from audit.services import record_organizer_action
from core.errors import ConflictError, ForbiddenError, NotFoundError
from tournaments.bracket import transitions
from tournaments.bracket.structure import BracketMatch, get_match_number
from tournaments.bracket.transitions import Result, Score
from tournaments.choices import BRACKET_STATES, MatchState, ScoreReportStatus, TournamentState
from tournaments.events import publish_match_updates
from tournaments.lifecycle import lock_tournament, require_state
from tournaments.models import Match
from tournaments.notices import notify_match_players
from tournaments.selectors.matches import MATCH_NOT_FOUND_MESSAGE
from tournaments.services.progression import advance_bracket, convert_to_bracket_match


def lock_match(match_id: UUID) -> Match:
    """Lock the match's tournament, and return the match as it is under that lock."""
    tournament_id = (
        Match.objects.filter(id=match_id).values_list("tournament_id", flat=True).first()
    )
    if tournament_id is None:
        raise NotFoundError(MATCH_NOT_FOUND_MESSAGE)
    tournament = lock_tournament(tournament_id)
    require_state(tournament, BRACKET_STATES)
    return tournament.matches.get(id=match_id)


def require_version(match: Match, version: int | None) -> None:
    if version is not None and version != match.version:
        raise ConflictError(
            "This match changed after you opened it. Check it and try again.", code="stale_match"
        )


def require_match_player(match: Match, user: User) -> None:
    if user.id not in (match.player_a_id, match.player_b_id):
        raise ForbiddenError("Only the two players of this match can do that.")


def record_match_action(
    organizer: User, match: Match, action: str, summary: str, note: str = ""
) -> None:
    tournament = match.tournament
    number = get_match_number(match.round, match.slot, tournament.round_count)
    full_summary = f"{summary} match {number} of {tournament.name}"
    record_organizer_action(organizer, f"match.{action}", match.id, full_summary, note=note)


def describe_entered_result(result: Result) -> str:
    if isinstance(result, Score):
        return f"{result.score_a}–{result.score_b}"
    return "a forfeit"


def apply_edit(match: Match, edited_match: BracketMatch, version: int | None) -> bool:
    """Store edited_match and return True. A repeated request changes nothing and returns False."""
    if edited_match == convert_to_bracket_match(match):
        return False
    require_version(match, version)
    advance_bracket(match.tournament, [edited_match])
    return True


@transaction.atomic
def start_match(organizer: User, match_id: UUID, version: int | None = None) -> None:
    match = lock_match(match_id)
    if apply_edit(match, transitions.start_match(convert_to_bracket_match(match)), version):
        record_match_action(organizer, match, "start", "Started")


@transaction.atomic
def start_ready_matches(organizer: User, tournament_id: UUID) -> None:
    tournament = lock_tournament(tournament_id)
    require_state(tournament, [TournamentState.LIVE])
    edits = [
        transitions.start_match(convert_to_bracket_match(match))
        for match in tournament.matches.filter(state=MatchState.READY)
    ]
    if edits:
        advance_bracket(tournament, edits)
        summary = f"Started all ready matches of {tournament.name}"
        record_organizer_action(organizer, "tournament.start_matches", tournament.id, summary)


@transaction.atomic
def post_running_score(
    organizer: User, match_id: UUID, score: Score, version: int | None = None
) -> None:
    match = lock_match(match_id)
    edited_match = transitions.set_running_score(convert_to_bracket_match(match), score)
    if apply_edit(match, edited_match, version):
        summary = f"Posted a running score of {describe_entered_result(score)} for"
        record_match_action(organizer, match, "running_score", summary)


@transaction.atomic
def record_match_result(
    organizer: User, match_id: UUID, result: Result, version: int | None = None
) -> None:
    match = lock_match(match_id)
    finished_match = transitions.finish_match(convert_to_bracket_match(match), result)
    if apply_edit(match, finished_match, version):
        summary = f"Recorded {describe_entered_result(result)} for"
        record_match_action(organizer, match, "result", summary)


@transaction.atomic
def update_match_details(organizer: User, match_id: UUID, **fields: Any) -> None:
    """Set scheduled_at and lobby_details, where given."""
    match = lock_match(match_id)
    changes = {name: value for name, value in fields.items() if getattr(match, name) != value}
    if not changes:
        return
    if convert_to_bracket_match(match).is_finished:
        raise ConflictError("This match already has a result.", code="match_finished")
    Match.objects.filter(id=match.id).update(
        **changes, version=match.version + 1, updated_at=timezone.now()
    )
    publish_match_updates(match.tournament_id, [match.id])
    is_rescheduled = "scheduled_at" in changes
    notify_match_players(
        match, "Your match has a new time" if is_rescheduled else "Your lobby details were updated"
    )
    record_match_action(organizer, match, "update", "Changed the time or lobby of")


def compare_reports(match: Match) -> ScoreReportStatus:
    scores = list(match.score_reports.values_list("score_a", "score_b"))
    if len(scores) < 2:
        return ScoreReportStatus.PARTIAL
    return ScoreReportStatus.AGREED if scores[0] == scores[1] else ScoreReportStatus.CONFLICTING


@transaction.atomic
def report_score(player: User, match_id: UUID, score: Score) -> None:
    """Store the player's report, replacing their earlier one."""
    match = lock_match(match_id)
    require_match_player(match, player)
    transitions.require_winner(score)
    transitions.require_playable(convert_to_bracket_match(match))
    match.score_reports.update_or_create(
        player=player,
        defaults={
            "score_a": score.score_a,
            "score_b": score.score_b,
            "reported_at": timezone.now(),
        },
    )
    match.report_status = compare_reports(match)
    match.save(update_fields=["report_status"])
    publish_match_updates(match.tournament_id, [match.id])
