from tests.factories.games import GameFactory
from tests.factories.players import GameEntryFactory, PlayerFactory, build_new_player_body
from tests.permissions.table import ONBOARDED, UNVERIFIED_RECRUITERS, Call, add_row

PLAYER_ROUTE = "/players/<uuid:player_id>"


def build_hidden_profile_call(world):
    world.player.visibility = "recruiters"
    world.player.save()
    return Call(f"/players/{world.player.pk}")


add_row("GET", "/players", allow=ONBOARDED)
add_row("GET", "/players/count", allow=ONBOARDED)
for route in ["/players", "/players/age-check", "/players/check"]:
    add_row(
        "POST",
        route,
        allow=["not_onboarded"],
        build_call=lambda world: Call(data=build_new_player_body()),
    )
add_row(
    "GET",
    PLAYER_ROUTE,
    allow=["player", "verified_recruiter", "organizer"],
    not_found=["other_player", *UNVERIFIED_RECRUITERS],
    build_call=build_hidden_profile_call,
)
add_row(
    "PATCH",
    PLAYER_ROUTE,
    allow=["player"],
    build_call=lambda world: Call(f"/players/{world.player.pk}", {"bio": "Entry fragger."}),
)
add_row(
    "POST",
    f"{PLAYER_ROUTE}/game-entries",
    allow=["player"],
    build_call=lambda world: Call(
        f"/players/{world.player.pk}/game-entries", {"game_id": GameFactory().id, "rank_tier": 5}
    ),
)
add_row(
    "DELETE",
    f"{PLAYER_ROUTE}/game-entries/<uuid:game_id>",
    allow=["player"],
    build_call=lambda world: Call(
        f"/players/{world.player.pk}/game-entries/{GameEntryFactory(player=world.player).game_id}"
    ),
)
add_row(
    "POST",
    f"{PLAYER_ROUTE}/gpa-verification",
    allow=["organizer"],
    build_call=lambda world: Call(
        f"/players/{PlayerFactory(gpa='3.60').pk}/gpa-verification",
        {"gpa": 3.6, "gpa_verified": True},
    ),
)
