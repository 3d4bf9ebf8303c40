"""Tells a recruiter about new matches: one notification a run, and each player only once."""

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils.text import get_text_list

from accounts.models import User
from notifications.models import NotificationKind
from notifications.services import NotificationDraft, send_notifications
from players.models import PlayerProfile
from players.selectors import get_visible_players
from recruiting.access import lock_recruiter
from recruiting.models import NewMatch, NotifiedPlayer
from schools.permissions import is_verified_recruiter

MAX_NAMED_PLAYERS = 3


def format_names(names: list[str], player_count: int) -> str:
    """Return text such as "Ana and Bo" or "Ana, Bo, Cy and 2 more"."""
    unnamed_count = player_count - len(names)
    return get_text_list([*names, f"{unnamed_count:,} more"] if unnamed_count else names, "and")


def get_unannounced_players(viewer: User) -> QuerySet[PlayerProfile]:
    """Return the new players of the viewer's notifying filters whom no notice has covered."""
    matches = NewMatch.objects.filter(recruiter_id=viewer.id, saved_filter__notify=True)
    notices = NotifiedPlayer.objects.filter(recruiter_id=viewer.id, player_id=OuterRef("user_id"))
    return get_visible_players(viewer).filter(
        ~Exists(notices), user_id__in=matches.values("player_id")
    )


@transaction.atomic
def announce_new_players(viewer: User) -> None:
    # The task loaded viewer earlier, and a revocation may have come since.
    viewer.recruiter_profile = lock_recruiter(viewer)
    players = list(
        get_unannounced_players(viewer)
        .order_by("-varsity_score", "display_name")
        .values_list("user_id", "display_name")
    )
    if not players:
        return

    NotifiedPlayer.objects.bulk_create(
        NotifiedPlayer(recruiter_id=viewer.id, player_id=player_id) for player_id, _ in players
    )
    # A notification outlives a profile's visibility, and only verified recruiters see them all.
    named_players = dict(players[:MAX_NAMED_PLAYERS]) if is_verified_recruiter(viewer) else {}
    subject = "1 new player matches" if len(players) == 1 else f"{len(players):,} new players match"
    draft = NotificationDraft(
        recipient_id=viewer.id,
        kind=NotificationKind.SAVED_SEARCH,
        title=f"{subject} your saved searches",
        body=format_names(list(named_players.values()), len(players)) if named_players else "",
        path="/new-matches",
        named_user_ids=list(named_players),
    )
    send_notifications([draft])


def send_new_match_notice(viewer: User) -> None:
    # Checked first outside the transaction, which blocks every other writer on SQLite.
    if get_unannounced_players(viewer).exists():
        announce_new_players(viewer)
