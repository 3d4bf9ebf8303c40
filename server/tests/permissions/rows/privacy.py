from tests.permissions.table import SIGNED_IN, add_row

add_row("GET", "/me", allow=SIGNED_IN)
