"""Keeps the score ledger and completed_match_count equal to what the bracket says."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from django.db.models import F

from players.ledger import award_points, reverse_events
from players.models import PlayerProfile, ScoreEvent, ScoreReason
from tournaments.bracket.structure import BracketMatch
from tournaments.models import Match, Tournament
from tournaments.notices import describe_round, notify_award_winner

AWARD_BY_FINAL_PLACE = {
    1: ScoreReason.TOURNAMENT_WIN,
    2: ScoreReason.RUNNER_UP,
    3: ScoreReason.SEMIFINAL,
}


def lock_existing_players(player_ids: Iterable[UUID]) -> list[UUID]:
    """Lock profiles in id order, so that two tournaments cannot deadlock, and return their ids.

    A purged player has no profile, and so no score.
    """
    players = PlayerProfile.objects.select_for_update(no_key=True).filter(user_id__in=player_ids)
    return list(players.order_by("user_id").values_list("user_id", flat=True))


def add_completed_matches(player_ids: Sequence[UUID], match_count: int) -> None:
    PlayerProfile.objects.filter(user_id__in=player_ids).update(
        completed_match_count=F("completed_match_count") + match_count
    )


def update_match_points(match: Match, before: BracketMatch, after: BracketMatch) -> None:
    if before.has_same_decision(after):
        return
    if before.is_played:
        reverse_events(ScoreEvent.objects.filter(source_match=match.id))
        add_completed_matches(before.player_ids, -1)
    if after.is_played:
        for player_id in lock_existing_players(after.player_ids):
            award_points(
                player_id,
                ScoreReason.MATCH_WIN if player_id == after.winner_id else ScoreReason.MATCH_LOSS,
                description=describe_round(match.tournament, match.round),
                source_match=match.id,
                source_tournament=match.tournament_id,
            )
        add_completed_matches(after.player_ids, 1)


def update_placement_awards(
    tournament: Tournament, matches: Sequence[BracketMatch], places: dict[UUID, int]
) -> None:
    """Reverse the standing awards that places no longer earns, and pay those that are missing."""
    played_ids = {
        player_id for match in matches if match.is_played for player_id in match.player_ids
    }
    earned_awards = {
        player_id: AWARD_BY_FINAL_PLACE[final_place]
        for player_id, final_place in places.items()
        if final_place in AWARD_BY_FINAL_PLACE and player_id in played_ids
    }
    standing_awards = ScoreEvent.objects.filter(
        source_tournament=tournament.id, reason__in=AWARD_BY_FINAL_PLACE.values(), reversal=None
    )
    paid_awards = dict(standing_awards.values_list("player_id", "reason"))
    outdated_ids = [
        player_id
        for player_id in paid_awards
        if paid_awards[player_id] != earned_awards.get(player_id)
    ]
    unpaid_ids = [
        player_id
        for player_id in earned_awards
        if earned_awards[player_id] != paid_awards.get(player_id)
    ]

    reverse_events(standing_awards.filter(player_id__in=outdated_ids))
    for player_id in lock_existing_players(unpaid_ids):
        award_points(
            player_id,
            earned_awards[player_id],
            description=tournament.name,
            source_tournament=tournament.id,
        )
        notify_award_winner(tournament, player_id, earned_awards[player_id])
