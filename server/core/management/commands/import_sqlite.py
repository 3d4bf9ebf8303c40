"""Copies a SQLite database into PostgreSQL.

dumpdata and loaddata would cut timestamps to milliseconds, which reorders ties in the ranking.
"""

from pathlib import Path
from typing import Any

from django.apps import apps
from django.contrib.auth import get_user_model
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.core.management.color import no_style
from django.db import connection, connections, transaction
from django.db.migrations.recorder import MigrationRecorder
from django.db.models import Model
from django.db.utils import ConnectionHandler

SOURCE_ALIAS = "source"


def connect_source(path: Path) -> None:
    source_settings = {"ENGINE": "django.db.backends.sqlite3", "NAME": path}
    handler = ConnectionHandler({"default": {}, SOURCE_ALIAS: source_settings})
    connections[SOURCE_ALIAS] = handler[SOURCE_ALIAS]


def list_applied_migrations(alias: str) -> set[tuple[str, str]]:
    return set(MigrationRecorder(connections[alias]).applied_migrations())


def copy_rows(model: type[Model]) -> int:
    """Copy the rows of model as they are, without save() or auto_now, and return their count."""
    fields = model._meta.concrete_fields
    table = connection.ops.quote_name(model._meta.db_table)
    columns = ", ".join(connection.ops.quote_name(str(field.column)) for field in fields)
    rows = model._base_manager.using(SOURCE_ALIAS).values_list(*(each.attname for each in fields))
    with connection.cursor() as cursor, cursor.copy(f"COPY {table} ({columns}) FROM STDIN") as copy:
        for row in rows.iterator():
            pairs = zip(fields, row, strict=True)
            copy.write_row([field.get_db_prep_save(value, connection) for field, value in pairs])
    return rows.count()


@transaction.atomic
def replace_all_rows() -> int:
    models = apps.get_models(include_auto_created=True)
    # Migrations have inserted games and content types, with other ids than the source's.
    tables = [model._meta.db_table for model in models]
    connection.ops.execute_sql_flush(connection.ops.sql_flush(no_style(), tables))
    row_count = sum(copy_rows(model) for model in models)
    with connection.cursor() as cursor:
        for statement in connection.ops.sequence_reset_sql(no_style(), models):
            cursor.execute(statement)
        cursor.execute("ANALYZE")
    return row_count


class Command(BaseCommand):
    help = "Copy a SQLite database into the new, migrated PostgreSQL database of DATABASE_URL."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path, help="the SQLite file, which no process is writing")

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        if connection.vendor != "postgresql":
            raise CommandError("DATABASE_URL must name a PostgreSQL database.")
        if not path.is_file():
            raise CommandError(f"{path} is not a file.")
        connect_source(path)
        if list_applied_migrations(SOURCE_ALIAS) != list_applied_migrations("default"):
            raise CommandError("The databases have different migrations. Run migrate on both.")
        if get_user_model().objects.exists():
            raise CommandError("The database of DATABASE_URL already has users.")
        self.stdout.write(f"Copied {replace_all_rows()} rows.")
