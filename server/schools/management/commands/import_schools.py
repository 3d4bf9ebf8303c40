from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from schools.directory_import import import_colleges
from schools.ipeds import DirectoryFileError, read_directory


class Command(BaseCommand):
    help = "Add the active public and non-profit colleges of an IPEDS directory file (HD<year>)."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument(
            "--include-for-profit", action="store_true", help="Also add for-profit colleges."
        )

    def handle(self, *args: Any, file: Path, include_for_profit: bool, **options: Any) -> None:
        try:
            directory = read_directory(file, include_for_profit=include_for_profit)
        except DirectoryFileError as error:
            raise CommandError(f"{file}: {error}. Nothing was changed.") from None
        counts = import_colleges(directory.colleges)
        self.stdout.write(
            f"{len(directory.colleges):,} colleges: {counts.added:,} added, "
            f"{counts.updated:,} updated, {counts.unchanged:,} unchanged. "
            f"{directory.skipped_row_count:,} other rows skipped."
        )
