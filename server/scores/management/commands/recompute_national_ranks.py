from typing import Any

from django.core.management.base import BaseCommand

from scores.ranking import recompute_national_ranks


class Command(BaseCommand):
    help = "Recompute the national ranks now. Celery beat does this every hour."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Ranked players: {recompute_national_ranks():,}")
