from tests.factories.moderation import create_message_report
from tests.factories.players import PlayerFactory
from tests.permissions.table import ONBOARDED, Call, add_row

ORGANIZER = ["organizer"]


def build_report_call(world):
    return Call(data={"target_type": "user", "target_id": PlayerFactory().pk, "reason": "Spam"})


add_row("GET", "/console", allow=ORGANIZER)
add_row("GET", "/audit-log", allow=ORGANIZER)
add_row("GET", "/reports", allow=ORGANIZER)
add_row("POST", "/reports", allow=ONBOARDED, build_call=build_report_call)
add_row(
    "GET",
    "/reports/<uuid:report_id>",
    allow=ORGANIZER,
    build_call=lambda world: Call(f"/reports/{create_message_report().id}"),
)
add_row(
    "POST",
    "/reports/<uuid:report_id>/resolve",
    allow=ORGANIZER,
    build_call=lambda world: Call(f"/reports/{create_message_report().id}/resolve", {}),
)
add_row("GET", "/users", allow=ORGANIZER)
add_row(
    "GET",
    "/users/<uuid:user_id>",
    allow=ORGANIZER,
    build_call=lambda world: Call(f"/users/{world.player.pk}"),
)
add_row(
    "POST",
    "/users/<uuid:user_id>/suspend",
    allow=ORGANIZER,
    build_call=lambda world: Call(f"/users/{world.player.pk}/suspend", {"reason": "Cheating"}),
)
add_row(
    "POST",
    "/users/<uuid:user_id>/reinstate",
    allow=ORGANIZER,
    build_call=lambda world: Call(f"/users/{world.suspended.pk}/reinstate"),
)
