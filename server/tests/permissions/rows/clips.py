from players.models import Visibility
from tests.factories.clips import ClipFactory
from tests.factories.games import GameFactory
from tests.permissions.table import PLAYERS, UNVERIFIED_RECRUITERS, Call, add_row

HIDDEN_PROFILE_ACCESS = {
    "allow": ["player", "verified_recruiter", "organizer"],
    "not_found": ["other_player", *UNVERIFIED_RECRUITERS],
}


def create_hidden_clip(world):
    world.player.visibility = Visibility.RECRUITERS
    world.player.save()
    return ClipFactory(player=world.player)


def build_change_call(world):
    return Call(f"/clips/{ClipFactory(player=world.player).id}", {"title": "Retake"})


add_row(
    "POST",
    "/clips",
    allow=PLAYERS,
    build_call=lambda world: Call(
        data={"title": "Ace", "game_id": GameFactory().id, "url": "https://vimeo.com/123"}
    ),
)
add_row(
    "POST",
    "/clips/check",
    allow=PLAYERS,
    build_call=lambda world: Call(data={"title": "Ace", "game_id": GameFactory().id}),
)
add_row(
    "GET",
    "/clips/<uuid:clip_id>",
    **HIDDEN_PROFILE_ACCESS,
    build_call=lambda world: Call(f"/clips/{create_hidden_clip(world).id}"),
)
add_row(
    "GET",
    "/players/<uuid:player_id>/clips",
    **HIDDEN_PROFILE_ACCESS,
    build_call=lambda world: Call(f"/players/{create_hidden_clip(world).player_id}/clips"),
)
add_row("PATCH", "/clips/<uuid:clip_id>", allow=["player"], build_call=build_change_call)
add_row("DELETE", "/clips/<uuid:clip_id>", allow=["player"], build_call=build_change_call)
