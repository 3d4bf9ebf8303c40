from celery import shared_task

from tournaments.services.schedule import announce_open_check_ins, store_current_states
from tournaments.services.seeding import announce_pending_seedings


@shared_task
def advance_tournaments() -> None:
    store_current_states()
    announce_open_check_ins()
    # Covers a send_seeding_notices task that a Redis or worker failure lost.
    announce_pending_seedings()


@shared_task
def send_seeding_notices() -> None:
    announce_pending_seedings()
