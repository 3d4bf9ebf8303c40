from django.db import models


class RankHistoryShard(models.Model):
    """The first rank that each player of one shard held on one UTC day.

    A row per player and day would be 7.5 million rows for 250,000 players over 30 days.
    """

    shard = models.PositiveSmallIntegerField()
    day = models.DateField(db_index=True)
    rank_by_player_id = models.JSONField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["shard", "day"], name="one_rank_shard_per_day"),
        ]
