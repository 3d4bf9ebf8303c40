from tests.factories.messaging import ConversationFactory, create_message
from tests.factories.schools import RecruiterFactory
from tests.permissions.table import PLAYERS, RECRUITERS, UNVERIFIED_RECRUITERS, Call, add_row

WITH_INBOX = [*PLAYERS, *RECRUITERS]
MEMBERS = ["player", "verified_recruiter"]
OUTSIDERS = ["other_player", *UNVERIFIED_RECRUITERS]


def add_conversation_row(method, suffix, data=None):
    def build_call(world):
        conversation = ConversationFactory(
            player=world.player.user, recruiter=world.verified_recruiter.user
        )
        create_message(conversation)
        return Call(f"/conversations/{conversation.id}{suffix}", data)

    route = f"/conversations/<uuid:conversation_id>{suffix}"
    add_row(method, route, allow=MEMBERS, not_found=OUTSIDERS, build_call=build_call)


add_row("GET", "/conversations", allow=WITH_INBOX)
add_row(
    "POST",
    "/conversations",
    allow=["verified_recruiter"],
    not_found=["player"],
    build_call=lambda world: Call(data={"member_id": world.player.pk}),
)
add_row("GET", "/conversations/unread", allow=WITH_INBOX)
add_conversation_row("GET", "")
add_conversation_row("GET", "/messages")
add_conversation_row("POST", "/read", {"sequence": 1})
add_row("GET", "/blocks", allow=WITH_INBOX)
add_row(
    "POST",
    "/blocks",
    allow=WITH_INBOX,
    build_call=lambda world: Call(data={"user_id": RecruiterFactory().pk}),
)
add_row(
    "DELETE",
    "/blocks/<uuid:user_id>",
    allow=WITH_INBOX,
    build_call=lambda world: Call(f"/blocks/{RecruiterFactory().pk}"),
)
