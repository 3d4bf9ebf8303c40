from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Case, F, Q, QuerySet, When
from django.db.models.functions import Coalesce
from django.utils import timezone

from accounts.models import Role, User
from core.errors import NotFoundError
from core.pagination import Page, paginate
from tournaments.choices import (
    BRACKET_STATES,
    PLAYABLE_MATCH_STATES,
    UNFINISHED_MATCH_STATES,
    MatchState,
    TournamentState,
)
from tournaments.models import DISPUTE_WINDOW, Dispute, Match, ScoreReport
from tournaments.selectors.match_rows import (
    Row,
    RowQuerySet,
    add_round_labels,
    list_public_matches,
    select_match_rows,
)
from tournaments.selectors.tournaments import require_visible_tournament

MATCH_NOT_FOUND_MESSAGE = "This match isn't available."
PRIVATE_COLUMNS = ["lobby_details", "ruling_note", "report_status"]


def get_bracket(viewer: User, tournament_id: UUID) -> list[Row]:
    require_visible_tournament(viewer, tournament_id)
    return list_public_matches(Match.objects.filter(tournament_id=tournament_id))


def filter_by_player(matches: QuerySet[Match], player_id: UUID) -> QuerySet[Match]:
    return matches.filter(Q(player_a=player_id) | Q(player_b=player_id))


def select_detail_rows(matches: QuerySet[Match]) -> RowQuerySet:
    rows: RowQuerySet = select_match_rows(
        matches, "tournament_id", "completed_at", *PRIVATE_COLUMNS
    ).annotate(
        tournament_name=F("tournament__name"),
        tournament_state=F("tournament__state"),
        game_id=F("tournament__game_id"),
        game_name=F("tournament__game__name"),
    )
    return rows


def get_dispute_deadline(viewer: User, row: Row) -> datetime | None:
    """Return the time until which viewer may dispute the match, or None when they may not."""
    player_ids = [row["player_a"], row["player_b"]]
    is_disputable = (
        viewer.id in player_ids
        and all(player_ids)
        and row["state"] == MatchState.DONE
        and row["tournament_state"] in BRACKET_STATES
        and all(dispute["player_id"] != viewer.id for dispute in row["disputes"])
    )
    if not is_disputable:
        return None
    deadline: datetime = row["completed_at"] + DISPUTE_WINDOW
    return deadline if timezone.now() <= deadline else None


def add_viewer_fields(viewer: User, rows: list[Row]) -> None:
    """Complete rows of select_detail_rows, and blank the fields that viewer may not read."""
    is_organizer = viewer.role == Role.ORGANIZER
    private_rows = {}
    for row in rows:
        add_round_labels(row).update(score_reports=[], disputes=[])
        is_player = viewer.id in (row["player_a"], row["player_b"])
        is_live = row["tournament_state"] == TournamentState.LIVE
        row["can_report_score"] = is_player and is_live and row["state"] in PLAYABLE_MATCH_STATES
        if is_player or is_organizer:
            private_rows[row["id"]] = row
        else:
            row.update(dict.fromkeys(PRIVATE_COLUMNS))

    for report in ScoreReport.objects.filter(match__in=list(private_rows)).order_by("reported_at"):
        private_rows[report.match_id]["score_reports"].append(report)
    for dispute in (
        Dispute.objects.filter(match__in=list(private_rows)).order_by("created_at").values()
    ):
        # Players cannot message each other, so one never reads the other's reason.
        can_read_reason = is_organizer or dispute["player_id"] == viewer.id
        reason = dispute["reason"] if can_read_reason else None
        private_rows[dispute["match_id"]]["disputes"].append({**dispute, "reason": reason})
    for row in rows:
        row["dispute_deadline"] = get_dispute_deadline(viewer, row)


def get_match_detail(viewer: User, match_id: UUID) -> Row:
    row: Row | None = select_detail_rows(Match.objects.filter(id=match_id)).first()
    if row is None:
        raise NotFoundError(MATCH_NOT_FOUND_MESSAGE)
    add_viewer_fields(viewer, [row])
    return row


def get_match_page(
    viewer: User, rows: RowQuerySet, ordering: list[str], query: dict[str, Any]
) -> Page:
    page = paginate(rows, ordering, query)
    add_viewer_fields(viewer, page.rows)
    return page


def get_upcoming_match_page(viewer: User, query: dict[str, Any]) -> Page:
    """List the viewer's unsettled matches: live ones first, then ready, then the others."""
    is_undecided = Q(state__in=[*UNFINISHED_MATCH_STATES, MatchState.DISPUTED])
    is_disputable_loss = Q(completed_at__gte=timezone.now() - DISPUTE_WINDOW) & ~Q(winner=viewer.id)
    matches = filter_by_player(Match.objects.all(), viewer.id).filter(
        is_undecided | is_disputable_loss, tournament__state__in=BRACKET_STATES
    )
    urgency = Case(
        When(state=MatchState.LIVE, then=0), When(state=MatchState.READY, then=1), default=2
    )
    start = Coalesce("scheduled_at", "tournament__starts_at")
    rows = select_detail_rows(matches).annotate(urgency=urgency, start=start)
    return get_match_page(viewer, rows, ["urgency", "start", "id"], query)
