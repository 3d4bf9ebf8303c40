from django.db import models

from core.models import UuidModel

TIER_COUNT = 10


class Game(UuidModel):
    name = models.CharField(max_length=60, unique=True)
    team_size = models.PositiveSmallIntegerField()
    # Index 0 names rank_tier 1.
    tier_names = models.JSONField()
    roles = models.JSONField(default=list)
    suggested_stats = models.JSONField(default=list)

    def get_tier_name(self, rank_tier: int) -> str:
        return str(self.tier_names[rank_tier - 1])
