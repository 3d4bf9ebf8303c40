"""The school list and the school profile, as one viewer sees them."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from django.db.models import Count

from accounts.models import Role, User
from core.errors import ForbiddenError, InvalidFieldError
from core.media import build_media_url
from core.pagination import paginate
from games.models import Game
from players.models import PlayerProfile, SchoolFollow
from recruiting.fit import annotate_fit_rank, get_best_fits
from recruiting.models import Opening
from recruiting.openings import describe_openings
from schools.models import School
from schools.profiles import can_edit_school, filter_schools, get_school_recruiters

NAME_ORDERING = ["search_name", "id"]
FIT_ORDERING = ["-fit_rank", *NAME_ORDERING]


def get_viewing_player(viewer: User) -> PlayerProfile | None:
    """Return the viewer's profile, or None for another role."""
    if viewer.role != Role.PLAYER:
        return None
    return PlayerProfile.objects.get(user_id=viewer.id)


def summarize_school(school: School) -> dict[str, Any]:
    return {"id": school.id, "name": school.name, "logo_url": build_media_url(school.logo.name)}


def get_game_names(school_ids: list[UUID]) -> dict[UUID, dict[UUID, str]]:
    """Map each of school_ids to the names of its games by id, in alphabetical order."""
    games = Game.objects.filter(schools__in=school_ids).order_by("name")
    game_names: dict[UUID, dict[UUID, str]] = defaultdict(dict)
    for school_id, game_id, name in games.values_list("schools", "id", "name"):
        game_names[school_id][game_id] = name
    return game_names


def build_school_cards(schools: list[School], player: PlayerProfile | None) -> list[dict[str, Any]]:
    school_ids = [school.id for school in schools]
    game_names = get_game_names(school_ids)
    openings = Opening.objects.filter(school_id__in=school_ids)
    opening_counts = dict(openings.values_list("school_id").annotate(Count("id")))
    fits = get_best_fits(player, school_ids) if player else {}
    follows = SchoolFollow.objects.filter(player=player, school_id__in=school_ids)
    followed_ids = set(follows.values_list("school_id", flat=True)) if player else set()
    return [
        {
            **summarize_school(school),
            "city": school.city,
            "state": school.state,
            "verified": school.verified,
            "offers_scholarship": school.offers_scholarship,
            "games": list(game_names[school.id]),
            "game_names": list(game_names[school.id].values()),
            "opening_count": opening_counts.get(school.id, 0),
            "fit": fits.get(school.id),
            "is_followed": school.id in followed_ids,
            "is_committed": player is not None and player.committed_school_id == school.id,
        }
        for school in schools
    ]


def list_schools(viewer: User, query: dict[str, Any]) -> dict[str, Any]:
    if query["unlisted"] and viewer.role != Role.ORGANIZER:
        raise ForbiddenError("Only organizers can see unlisted schools.")
    player = get_viewing_player(viewer)
    schools, ordering = filter_schools(query), NAME_ORDERING
    if query["followed"]:
        schools = schools.filter(follows__player_id=viewer.id)
    if query["sort"] == "fit":
        if player is None:
            raise InvalidFieldError("sort", "Only players can sort schools by fit.")
        schools, ordering = annotate_fit_rank(schools, player), FIT_ORDERING
    page = paginate(schools, ordering, query)
    return {"results": build_school_cards(page.rows, player), "next": page.next_cursor}


def build_school_profile(viewer: User, school: School) -> dict[str, Any]:
    player = get_viewing_player(viewer)
    return {
        **build_school_cards([school], player)[0],
        "scholarship_note": school.scholarship_note,
        "looking_for": school.looking_for,
        "openings": describe_openings(school, player),
        "recruiters": [
            {"id": recruiter.pk, "display_name": recruiter.display_name, "title": recruiter.title}
            for recruiter in get_school_recruiters(school)
        ],
        "is_unlisted": school.rejected,
        "can_edit": can_edit_school(viewer, school.id),
    }
