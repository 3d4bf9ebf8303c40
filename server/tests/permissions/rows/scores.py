from tests.permissions.table import ONBOARDED, PLAYERS, add_row

add_row("GET", "/rankings", allow=ONBOARDED)
add_row("GET", "/me/score", allow=PLAYERS)
add_row("GET", "/me/score-events", allow=PLAYERS)
