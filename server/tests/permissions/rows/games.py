from tests.factories.games import GameFactory, build_game_body
from tests.permissions.table import SIGNED_IN, Call, add_row

add_row("GET", "/games", allow=SIGNED_IN)
add_row(
    "POST", "/games", allow=["organizer"], build_call=lambda world: Call(data=build_game_body())
)
add_row(
    "PUT",
    "/games/<uuid:game_id>",
    allow=["organizer"],
    build_call=lambda world: Call(f"/games/{GameFactory().id}", build_game_body()),
)
