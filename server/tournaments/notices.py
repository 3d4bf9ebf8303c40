"""The text of tournament and match notifications. None names another user."""

from collections.abc import Iterable
from uuid import UUID

from notifications.models import NotificationKind
from notifications.services import NotificationDraft, notify_organizers, send_notifications
from players.ledger import POINTS_BY_REASON
from players.models import ScoreReason
from tournaments.bracket.structure import BracketMatch, get_round_name
from tournaments.choices import MatchOutcome, MatchState
from tournaments.models import Match, Tournament

AWARD_TITLES = {
    ScoreReason.TOURNAMENT_WIN: "You won {name}",
    ScoreReason.RUNNER_UP: "You finished second in {name}",
    ScoreReason.SEMIFINAL: "You reached the semifinals of {name}",
}


def describe_round(tournament: Tournament, round_number: int) -> str:
    return f"{tournament.name} · {get_round_name(round_number, tournament.round_count)}"


def notify_players(
    tournament: Tournament, player_ids: Iterable[UUID], title: str, body: str
) -> None:
    path = f"/tournaments/{tournament.id}"
    send_notifications(
        [
            NotificationDraft(player_id, NotificationKind.TOURNAMENT, title, body, path)
            for player_id in player_ids
        ]
    )


def notify_entrants(tournament: Tournament, title: str, body: str) -> None:
    player_ids = tournament.registrations.exclude_withdrawn().values_list("player_id", flat=True)
    notify_players(tournament, player_ids, title, body)


def build_match_draft(match: Match, recipient_id: UUID, title: str) -> NotificationDraft:
    body = describe_round(match.tournament, match.round)
    return NotificationDraft(
        recipient_id, NotificationKind.MATCH, title, body, f"/matches/{match.id}"
    )


def notify_match_players(match: Match, title: str) -> None:
    player_ids = filter(None, [match.player_a_id, match.player_b_id])
    send_notifications([build_match_draft(match, player_id, title) for player_id in player_ids])


def announce_dispute(match: Match) -> None:
    notify_organizers(
        NotificationKind.MATCH,
        "A player disputed a result",
        body=describe_round(match.tournament, match.round),
        path=f"/matches/{match.id}",
    )


def notify_award_winner(tournament: Tournament, player_id: UUID, award: ScoreReason) -> None:
    title = AWARD_TITLES[award].format(name=tournament.name)
    notify_players(tournament, [player_id], title, f"+{POINTS_BY_REASON[award]} Varsity Score")


def describe_result(match: BracketMatch, player_id: UUID) -> str:
    is_winner = match.winner_id == player_id
    if match.is_played:
        low_score, high_score = sorted([match.score_a or 0, match.score_b or 0])
        if is_winner:
            return f"You won {high_score}–{low_score}"
        return f"You lost {low_score}–{high_score}"
    if not is_winner:
        return "You forfeited your match"
    if match.outcome == MatchOutcome.BYE:
        return "You have a bye"
    return "You won by walkover" if match.outcome == MatchOutcome.WALKOVER else "You won by forfeit"


def describe_change(before: BracketMatch, after: BracketMatch, player_id: UUID) -> str | None:
    """Return the title that tells player_id of the change, or None when it needs no notice."""
    is_still_playing = player_id in after.player_ids
    had_result = before.is_finished and player_id in before.player_ids
    if had_result and not (after.is_finished and is_still_playing):
        return "Your result was voided"
    if not is_still_playing:
        return None
    if after.state == MatchState.DISPUTED:
        return "Your match is disputed"
    if after.is_finished:
        result = describe_result(after, player_id)
        if not had_result:
            return result
        is_upheld = before.has_same_decision(after) and describe_result(before, player_id) == result
        return f"{'Result upheld' if is_upheld else 'Result corrected'}: {result}"
    if after.is_on_hold and not before.is_on_hold:
        return "Your match is on hold for a dispute"
    return "Your match is ready" if after.state == MatchState.READY else None


def build_change_drafts(
    match: Match, before: BracketMatch, after: BracketMatch
) -> list[NotificationDraft]:
    return [
        build_match_draft(match, player_id, title)
        for player_id in dict.fromkeys(before.player_ids + after.player_ids)
        if (title := describe_change(before, after, player_id))
    ]
