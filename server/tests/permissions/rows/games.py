from tests.permissions.table import SIGNED_IN, add_row

add_row("GET", "/games", allow=SIGNED_IN)
