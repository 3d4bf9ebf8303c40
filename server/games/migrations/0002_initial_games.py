"""Adds the initial games.

Rank names follow public guides to each ladder. Their grouping into ten tiers, the roles and the
suggested stats are model-labelled. Organizers edit them in the app.
"""

import json
from pathlib import Path

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def create_games(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    game_model = apps.get_model("games", "Game")
    games = json.loads(Path(__file__).with_name("initial_games.json").read_bytes())
    game_model.objects.bulk_create(game_model(**game) for game in games)


class Migration(migrations.Migration):
    dependencies = [("games", "0001_initial")]
    operations = [migrations.RunPython(create_games)]
