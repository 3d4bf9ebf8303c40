import uuid

from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Game",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("name", models.CharField(max_length=60, unique=True)),
                ("team_size", models.PositiveSmallIntegerField()),
                ("tier_names", models.JSONField()),
                ("roles", models.JSONField(default=list)),
                ("suggested_stats", models.JSONField(default=list)),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
