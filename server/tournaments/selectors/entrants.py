from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.db.models.functions import Coalesce

from accounts.models import User, UserStatus
from core.pagination import Page, paginate
from players.gamer_tags import build_gamer_tag_key
from tournaments.bracket.structure import MIN_PLAYER_COUNT, build_bracket
from tournaments.choices import RegistrationStatus
from tournaments.models import Registration
from tournaments.selectors.match_rows import Row, RowQuerySet, select_gamer_tag
from tournaments.selectors.tournaments import require_visible_tournament

SCORE_PATH = "player__player_profile__varsity_score"


def get_entrants(tournament_id: UUID) -> QuerySet[Registration]:
    return Registration.objects.exclude_withdrawn().filter(tournament_id=tournament_id)


def build_gamer_tag_condition(user_field: str, text: str) -> Q:
    return Q(
        **{f"{user_field}__player_profile__gamer_tag_key__contains": build_gamer_tag_key(text)}
    )


def select_entrant_rows(registrations: QuerySet[Registration]) -> RowQuerySet:
    return registrations.values(
        "id",
        "player_id",
        "seed",
        "final_place",
        "status",
        "is_disqualified",
        "registered_at",
        gamer_tag=select_gamer_tag("player"),
        varsity_score=F(SCORE_PATH),
    )


def get_entrant_page(viewer: User, tournament_id: UUID, query: dict[str, Any]) -> Page:
    """List by final place once there is one, else by seed, else by registration time."""
    require_visible_tournament(viewer, tournament_id)
    registrations = get_entrants(tournament_id)
    if "q" in query:
        registrations = registrations.filter(build_gamer_tag_condition("player", query["q"]))
    rows = select_entrant_rows(registrations).annotate(
        place_order=Coalesce("final_place", 0), seed_order=Coalesce("seed", 0)
    )
    return paginate(rows, ["place_order", "seed_order", "registered_at", "id"], query)


def get_entrants_in_seed_order(
    tournament_id: UUID, *, checked_in_only: bool
) -> QuerySet[Registration]:
    registrations = get_entrants(tournament_id).filter(player__status=UserStatus.ACTIVE)
    if checked_in_only:
        registrations = registrations.filter(status=RegistrationStatus.CHECKED_IN)
    return registrations.order_by(f"-{SCORE_PATH}", "registered_at", "id")


def get_seeding_preview(viewer: User, tournament_id: UUID, *, checked_in_only: bool) -> Row:
    """Return the first round as seeding would make it now. With too few players it is empty."""
    require_visible_tournament(viewer, tournament_id)
    registrations = get_entrants_in_seed_order(tournament_id, checked_in_only=checked_in_only)
    entrants = {
        row["player_id"]: row | {"seed": seed}
        for seed, row in enumerate(select_entrant_rows(registrations), start=1)
    }
    matches = build_bracket(list(entrants)) if len(entrants) >= MIN_PLAYER_COUNT else []
    pairings = [
        {"entrant_a": entrants[match.player_a_id], "entrant_b": entrants.get(match.player_b_id)}
        for match in matches
        if match.round == 1
    ]
    return {
        "player_count": len(entrants),
        "left_out_count": get_entrants(tournament_id).count() - len(entrants),
        "bye_count": sum(pairing["entrant_b"] is None for pairing in pairings),
        "pairings": pairings,
    }
