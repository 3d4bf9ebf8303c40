from celery import shared_task

from tournaments.services.schedule import announce_open_check_ins, store_current_states


@shared_task
def advance_tournaments() -> None:
    store_current_states()
    announce_open_check_ins()
