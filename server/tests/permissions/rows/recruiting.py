from tests.factories.games import GameFactory
from tests.factories.recruiting import (
    OpeningFactory,
    SavedPlayerFactory,
    build_logo_upload,
    create_filter,
)
from tests.permissions.table import (
    ONBOARDED,
    PLAYERS,
    RECRUITERS,
    UNVERIFIED_RECRUITERS,
    Call,
    add_row,
)

VERIFIED = ["verified_recruiter"]
SCHOOL_EDITORS = [*VERIFIED, "organizer"]
SCHOOL = "/schools/<uuid:school_id>"


def call_school(suffix="", build_data=lambda: None, **options):
    return lambda world: Call(f"/schools/{world.school.id}{suffix}", build_data(), **options)


def build_opening_data():
    return {"game_id": GameFactory().id}


def call_opening(world):
    opening = OpeningFactory(school=world.school)
    return Call(f"/schools/{world.school.id}/openings/{opening.id}", build_opening_data())


def save_for_verified_recruiter(world, player):
    return SavedPlayerFactory(recruiter=world.verified_recruiter, player=player).player_id


def call_saved_player(world):
    return Call(f"/saved-players/{save_for_verified_recruiter(world, world.player)}")


def call_comparison(world):
    ids = [save_for_verified_recruiter(world, each) for each in (world.player, world.other_player)]
    return Call(data={"player_ids": ",".join(map(str, ids))})


def call_saved_filter(world):
    return Call(f"/saved-filters/{create_filter(world.verified_recruiter).id}", {"name": "New"})


def add_owner_row(method, route, build_call):
    """Add a row for a record of the verified recruiter, which other recruiters cannot find."""
    add_row(method, route, allow=VERIFIED, not_found=UNVERIFIED_RECRUITERS, build_call=build_call)


add_row("GET", "/schools", allow=ONBOARDED)
add_row("GET", SCHOOL, allow=ONBOARDED, build_call=call_school())
add_row(
    "PATCH", SCHOOL, allow=SCHOOL_EDITORS, build_call=call_school("", lambda: {"city": "Lakemont"})
)
add_row(
    "POST",
    f"{SCHOOL}/logo",
    allow=SCHOOL_EDITORS,
    build_call=call_school("/logo", build_logo_upload, format="multipart"),
)
add_row("DELETE", f"{SCHOOL}/logo", allow=SCHOOL_EDITORS, build_call=call_school("/logo"))
add_row(
    "POST",
    f"{SCHOOL}/openings",
    allow=VERIFIED,
    build_call=call_school("/openings", build_opening_data),
)
for method in ["PUT", "DELETE"]:
    add_row(method, f"{SCHOOL}/openings/<uuid:opening_id>", allow=VERIFIED, build_call=call_opening)
    add_row(method, f"{SCHOOL}/follow", allow=PLAYERS, build_call=call_school("/follow"))
    add_row(
        method,
        "/me/commitment",
        allow=PLAYERS,
        build_call=lambda world: Call(data={"school_id": world.school.id}),
    )
    add_row(
        method, "/saved-players/<uuid:player_id>", allow=RECRUITERS, build_call=call_saved_player
    )

add_row("GET", "/me/profile-views", allow=PLAYERS)
add_row("GET", "/me/scouting-schools", allow=PLAYERS)
add_row(
    "POST",
    "/players/<uuid:player_id>/views",
    allow=VERIFIED,
    build_call=lambda world: Call(f"/players/{world.player.pk}/views"),
)

for route in [
    "/recruiter-home",
    "/saved-players",
    "/pipeline",
    "/pipeline/export",
    "/saved-filters",
    "/new-matches",
]:
    add_row("GET", route, allow=RECRUITERS)
add_row(
    "POST",
    "/saved-filters",
    allow=RECRUITERS,
    build_call=lambda world: Call(data={"name": "Ohio", "criteria": {"state": "OH"}}),
)
add_row(
    "POST",
    "/new-matches/seen",
    allow=RECRUITERS,
    build_call=lambda world: Call(data={"last_match_id": 0}),
)
add_owner_row("GET", "/saved-players/<uuid:player_id>", call_saved_player)
add_owner_row("GET", "/pipeline/comparison", call_comparison)
add_owner_row("PATCH", "/saved-filters/<uuid:saved_filter_id>", call_saved_filter)
add_owner_row("DELETE", "/saved-filters/<uuid:saved_filter_id>", call_saved_filter)
