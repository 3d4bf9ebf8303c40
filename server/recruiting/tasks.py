import time
from collections.abc import Iterator

from celery import shared_task

from accounts.models import User, UserStatus
from core.events import get_user_group, publish_frame
from core.failures import isolate_failure
from recruiting.match_notices import send_new_match_notice
from recruiting.match_tracking import refresh_new_matches
from recruiting.models import NewMatch, SavedFilter

# A blocked SQLite writer retries at least every 100 ms, so each gets the lock during a pause.
PAUSE_SECONDS = 0.1


def iterate_filter_owners() -> Iterator[User]:
    """Yield the active recruiters who have saved filters, pausing while the write lock is free."""
    owners = User.objects.filter(
        status=UserStatus.ACTIVE, id__in=SavedFilter.objects.values("recruiter_id")
    )
    for index, owner in enumerate(owners.select_related("recruiter_profile")):
        if index > 0:
            time.sleep(PAUSE_SECONDS)
        yield owner


@shared_task
def refresh_saved_filters() -> None:
    """Work through the player changes, of which a read handles only MAX_READ_BACKLOG."""
    for owner in iterate_filter_owners():
        with isolate_failure("refresh_new_matches", owner.id):
            refresh_new_matches(owner)


@shared_task
def refresh_recruiter_filters(recruiter_id: str) -> None:
    """Work through one recruiter's player changes, and tell their app if that changed anything."""
    owner = User.objects.filter(id=recruiter_id, status=UserStatus.ACTIVE).first()
    if owner is None:
        return
    match_ids = NewMatch.objects.filter(recruiter_id=owner.id).values_list("id", flat=True)
    previous_match_ids = set(match_ids.all())
    refresh_new_matches(owner)
    if set(match_ids.all()) != previous_match_ids:
        publish_frame(get_user_group(owner.id), {"type": "new_matches.changed"})


@shared_task
def send_saved_filter_notices() -> None:
    for owner in iterate_filter_owners():
        with isolate_failure("send_new_match_notice", owner.id):
            refresh_new_matches(owner)
            send_new_match_notice(owner)
