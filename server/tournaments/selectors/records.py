"""What a player has achieved. Only played matches count: not byes, walkovers or forfeits."""

from collections import Counter
from collections.abc import Collection
from dataclasses import asdict, dataclass
from typing import Any
from uuid import UUID

from django.db.models import Count, F, OuterRef, Q, QuerySet, Sum

from accounts.models import User
from core.expressions import RowCount
from core.pagination import Page, paginate
from players.models import ScoreEvent
from players.selectors import get_visible_player
from tournaments.choices import MatchOutcome
from tournaments.models import Match, Registration
from tournaments.selectors.match_rows import Row, RowQuerySet
from tournaments.selectors.matches import filter_by_player


@dataclass(frozen=True)
class MatchRecord:
    win_count: int
    loss_count: int


def get_played_matches() -> QuerySet[Match]:
    return Match.objects.filter(outcome=MatchOutcome.PLAYED)


def get_match_records(player_ids: Collection[UUID]) -> dict[UUID, MatchRecord]:
    match_counts: Counter[UUID] = Counter()
    win_counts: Counter[UUID] = Counter()
    for side in ("player_a", "player_b"):
        matches = get_played_matches().filter(**{f"{side}__in": player_ids}).values_list(side)
        for player_id, match_count, win_count in matches.annotate(
            total=Count("id"), wins=Count("id", filter=Q(winner=F(side)))
        ):
            match_counts[player_id] += match_count
            win_counts[player_id] += win_count
    return {
        player_id: MatchRecord(
            win_counts[player_id], match_counts[player_id] - win_counts[player_id]
        )
        for player_id in player_ids
    }


def get_head_to_head_wins(player_ids: Collection[UUID]) -> Counter[tuple[UUID, UUID]]:
    """Count the matches among player_ids by (winner id, loser id)."""
    matches = get_played_matches().filter(player_a__in=player_ids, player_b__in=player_ids)
    return Counter(
        (winner_id, player_b_id if winner_id == player_a_id else player_a_id)
        for winner_id, player_a_id, player_b_id in matches.values_list(
            "winner", "player_a", "player_b"
        )
    )


def select_history_rows(player_id: UUID) -> RowQuerySet:
    tournament = OuterRef("tournament")
    return Registration.objects.filter(player_id=player_id, seed__isnull=False).values(
        "tournament_id",
        "seed",
        "final_place",
        name=F("tournament__name"),
        state=F("tournament__state"),
        starts_at=F("tournament__starts_at"),
        game_id=F("tournament__game_id"),
        game_name=F("tournament__game__name"),
        player_count=RowCount(
            Registration.objects.filter(tournament=tournament, seed__isnull=False)
        ),
    )


def add_history_totals(player_id: UUID, rows: list[Row]) -> None:
    """Add win_count, loss_count and points. As subqueries they would scan each row's bracket."""
    matches = filter_by_player(get_played_matches(), player_id).values_list("tournament_id")
    match_counts = matches.annotate(total=Count("id"), wins=Count("id", filter=Q(winner=player_id)))
    records = {
        tournament_id: MatchRecord(wins, total - wins)
        for tournament_id, total, wins in match_counts
    }
    events = ScoreEvent.objects.filter(player_id=player_id)
    points = dict(events.values_list("source_tournament").annotate(Sum("delta")))
    for row in rows:
        row |= asdict(records.get(row["tournament_id"], MatchRecord(0, 0)))
        row["points"] = points.get(row["tournament_id"], 0)


def get_history_page(viewer: User, player_id: UUID, query: dict[str, Any]) -> Page:
    player = get_visible_player(viewer, player_id)
    page = paginate(select_history_rows(player.user_id), ["-starts_at", "tournament_id"], query)
    add_history_totals(player.user_id, page.rows)
    return page
