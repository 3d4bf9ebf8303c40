from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="RankHistoryShard",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("shard", models.PositiveSmallIntegerField()),
                ("day", models.DateField(db_index=True)),
                ("rank_by_player_id", models.JSONField()),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("shard", "day"), name="one_rank_shard_per_day")
                ],
            },
        ),
    ]
