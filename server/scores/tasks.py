from celery import shared_task

from scores import ranking


@shared_task
def recompute_national_ranks() -> None:
    ranking.recompute_national_ranks()
