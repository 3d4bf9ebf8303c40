from typing import Any
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q, QuerySet, Subquery, Value
from django.utils import timezone

from accounts.models import Role, User
from core.errors import NotFoundError
from core.expressions import RowCount
from core.pagination import Page, paginate
from players.models import GameEntry
from schools.models import School
from tournaments.choices import (
    CHECK_IN_STATES,
    UPCOMING_STATES,
    Phase,
    RegistrationStatus,
    TournamentState,
)
from tournaments.lifecycle import NOT_FOUND_MESSAGE, annotate_current_state
from tournaments.models import CHECK_IN_WINDOW, Registration, ScoutingSchool, Tournament
from tournaments.selectors.match_rows import Row, RowQuerySet, select_gamer_tag

STATES_BY_PHASE: dict[str, list[TournamentState]] = {
    Phase.UPCOMING: UPCOMING_STATES,
    Phase.LIVE: [TournamentState.LIVE],
    Phase.PAST: [TournamentState.COMPLETE, TournamentState.CANCELLED],
}
CARD_COLUMNS = [
    "id",
    "name",
    "game_id",
    "format",
    "capacity",
    "reg_opens",
    "reg_closes",
    "starts_at",
    "current_state",
    "round_count",
]


def get_visible_tournaments(viewer: User) -> QuerySet[Tournament]:
    """Return the tournaments that viewer may see, annotated with current_state."""
    tournaments = annotate_current_state(Tournament.objects.all())
    if viewer.role == Role.ORGANIZER:
        return tournaments
    return tournaments.exclude(Q(current_state=TournamentState.DRAFT) | Q(is_discarded_draft=True))


def can_view_tournament(viewer: User, tournament_id: UUID) -> bool:
    is_onboarded = viewer.role is not None
    return is_onboarded and get_visible_tournaments(viewer).filter(id=tournament_id).exists()


def require_visible_tournament(viewer: User, tournament_id: UUID) -> None:
    if not can_view_tournament(viewer, tournament_id):
        raise NotFoundError(NOT_FOUND_MESSAGE)


def get_outer_entrants() -> QuerySet[Registration]:
    return Registration.objects.exclude_withdrawn().filter(tournament=OuterRef("id"))


def select_cards(
    viewer: User, tournaments: QuerySet[Tournament], *extra_columns: str
) -> RowQuerySet:
    scouts = ScoutingSchool.objects.filter(tournament=OuterRef("id"), school__verified=True)
    champions = get_outer_entrants().filter(final_place=1).values(tag=select_gamer_tag("player"))
    is_recruiter = viewer.role == Role.RECRUITER
    cards: RowQuerySet = tournaments.values(
        *CARD_COLUMNS,
        *extra_columns,
        game_name=F("game__name"),
        registered_count=RowCount(get_outer_entrants()),
        scouting_count=RowCount(scouts),
        champion_gamer_tag=Subquery(champions),
        is_scouting=Exists(scouts.filter(school=viewer.recruiter_profile.school_id))
        if is_recruiter
        else Value(False),
    )
    return cards


def add_viewer_fields(viewer: User, cards: list[Row]) -> None:
    """Add the viewer's registration to each card, and the actions that the services would allow."""
    is_player = viewer.role == Role.PLAYER
    tournament_ids = [card["id"] for card in cards] if is_player else []
    registrations = {
        registration.tournament_id: registration
        for registration in viewer.registrations.filter(tournament_id__in=tournament_ids)
    }
    for card in cards:
        registration = registrations.get(card["id"])
        status = registration.status if registration else RegistrationStatus.WITHDRAWN
        is_entered = status != RegistrationStatus.WITHDRAWN
        is_removed = registration is not None and registration.is_disqualified
        is_open = card["current_state"] == TournamentState.OPEN
        card["state"] = card["current_state"]
        card["check_in_opens"] = card["starts_at"] - CHECK_IN_WINDOW
        card["registration"] = registration if is_entered else None
        card["can_register"] = is_player and is_open and not is_entered and not is_removed
        card["can_withdraw"] = is_open and is_entered
        card["can_check_in"] = (
            status == RegistrationStatus.REGISTERED
            and card["state"] in CHECK_IN_STATES
            and timezone.now() >= card["check_in_opens"]
        )


def get_tournament_page(viewer: User, query: dict[str, Any]) -> Page:
    tournaments = get_visible_tournaments(viewer)
    if "phase" in query:
        tournaments = tournaments.filter(state__in=STATES_BY_PHASE[query["phase"]])
    if "game_id" in query:
        tournaments = tournaments.filter(game_id=query["game_id"])
    if query["registered"]:
        registrations = Registration.objects.exclude_withdrawn().filter(player=viewer)
        tournaments = tournaments.filter(id__in=registrations.values("tournament_id"))
    start_order = "starts_at" if query.get("phase") == Phase.UPCOMING else "-starts_at"
    ordering = [start_order, "id"]
    # The page comes first, or SQLite would count the entrants of each tournament that it sorts.
    page = paginate(tournaments.values("id", "starts_at"), ordering, query)
    page_tournaments = Tournament.objects.filter(id__in=[row["id"] for row in page.rows])
    cards = list(select_cards(viewer, annotate_current_state(page_tournaments)).order_by(*ordering))
    add_viewer_fields(viewer, cards)
    return Page(cards, page.next_cursor)


def get_tournament_detail(viewer: User, tournament_id: UUID) -> Row:
    tournaments = get_visible_tournaments(viewer).filter(id=tournament_id)
    details = select_cards(viewer, tournaments, "rules", "cancellation_reason").annotate(
        checked_in_count=RowCount(
            get_outer_entrants().filter(status=RegistrationStatus.CHECKED_IN)
        ),
        has_game_entry=Exists(GameEntry.objects.filter(player=viewer.id, game=OuterRef("game"))),
    )
    detail: Row | None = details.first()
    if detail is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    add_viewer_fields(viewer, [detail])
    return detail


def get_scouting_school_page(viewer: User, tournament_id: UUID, query: dict[str, Any]) -> Page:
    require_visible_tournament(viewer, tournament_id)
    schools = School.objects.filter(scouted_tournaments__tournament=tournament_id, verified=True)
    return paginate(schools, ["name", "id"], query)
