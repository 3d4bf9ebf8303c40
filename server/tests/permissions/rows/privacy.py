from tests.permissions.table import EVERYONE, SIGNED_IN, Call, add_row

add_row("GET", "/me", allow=SIGNED_IN)
add_row("DELETE", "/me", allow=SIGNED_IN)
add_row("GET", "/me/export", allow=SIGNED_IN)
add_row("GET", "/legal/contact", allow=EVERYONE)
add_row("GET", "/legal/terms", allow=EVERYONE)
add_row("GET", "/legal/privacy", allow=EVERYONE)
add_row("GET", "/legal/community-rules", allow=EVERYONE)
add_row("GET", "/legal/delete-account", allow=EVERYONE)
add_row(
    "POST",
    "/legal/delete-account",
    allow=EVERYONE,
    build_call=lambda world: Call(data={"email": "player@example.com"}, format="multipart"),
)
