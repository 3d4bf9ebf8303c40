"""Reads the IPEDS institutional directory, the CSV file named HD<year>."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from schools.models import SCHOOL_STATE_NAMES

REQUIRED_COLUMNS = [
    "UNITID", "INSTNM", "CITY", "STABBR", "SECTOR", "CYACTIVE", "DEGGRANT", "UGOFFER",
]  # fmt: skip
DELIMITERS = ",;\t|"
# Four-year and two-year institutions.
PUBLIC_AND_NON_PROFIT_SECTORS = {1, 2, 4, 5}
FOR_PROFIT_SECTORS = {3, 6}
MAX_LENGTHS = {"INSTNM": 120, "CITY": 60, "WEBADDR": 200}
# What an accented letter becomes when a spreadsheet opens UTF-8 with a legacy code page.
GARBLED_LETTER_PATTERN = re.compile("Ã[\xa1-\xbf]|√[°©≠≥∫±º]|\ufffd")


class DirectoryFileError(Exception):
    """The file cannot be imported. The message names the cause."""


@dataclass(frozen=True)
class College:
    """The School fields that the directory provides."""

    ipeds_id: int
    name: str
    city: str
    state: str
    aliases: str
    website: str
    size_category: int


@dataclass(frozen=True)
class Directory:
    colleges: list[College]
    skipped_row_count: int


@dataclass(frozen=True)
class Row:
    line_number: int
    cells: dict[str, str]

    def build_error(self, column: str, requirement: str) -> DirectoryFileError:
        value = self.cells[column]
        return DirectoryFileError(f"line {self.line_number}: {column} {requirement}, got {value!r}")

    def get_integer(self, column: str) -> int:
        # A spreadsheet's number format can add ".0" or ",00".
        match = re.fullmatch(r"(-?[0-9]{1,9})([.,]00?)?", self.cells[column])
        if match is None:
            raise self.build_error(column, "must be an integer without separators")
        return int(match[1])

    def get_text(self, column: str) -> str:
        text = self.cells.get(column, "")
        if GARBLED_LETTER_PATTERN.search(text):
            raise self.build_error(
                column, "has garbled accents; open the original file as UTF-8 and save it again"
            )
        if len(text) > MAX_LENGTHS.get(column, len(text)):
            raise self.build_error(column, f"must have at most {MAX_LENGTHS[column]} characters")
        return text


def clean_cell(cell: str) -> str:
    return re.sub(r"[\s\x00-\x1f]+", " ", unicodedata.normalize("NFC", cell)).strip()


def read_lines(path: Path) -> list[str]:
    try:
        return io.StringIO(path.read_text(encoding="utf-8-sig")).readlines()
    except UnicodeDecodeError:
        raise DirectoryFileError('the file is not UTF-8 text; save it as "CSV UTF-8"') from None
    except OSError as error:
        raise DirectoryFileError(f"the file cannot be read: {error.strerror}") from None


def find_header_index(lines: list[str]) -> int:
    """Return the index of the header, below any title rows."""
    for index, line in enumerate(lines):
        if "UNITID" in line.upper() and "INSTNM" in line.upper():
            return index
    raise DirectoryFileError(
        'no row names the columns UNITID and INSTNM; use the IPEDS "HD" file, as "CSV UTF-8"'
    )


def read_rows(path: Path) -> Iterator[Row]:
    lines = read_lines(path)
    header_index = find_header_index(lines)
    delimiter = max(DELIMITERS, key=lines[header_index].count)
    reader = csv.reader(
        lines[header_index:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    try:
        columns = [clean_cell(cell).upper() for cell in next(reader)]
        for column in REQUIRED_COLUMNS:
            if (count := columns.count(column)) != 1:
                raise DirectoryFileError(f"the header must name {column} once, got {count} times")
        for raw_cells in reader:
            line_number = header_index + reader.line_num
            cells = [clean_cell(cell) for cell in raw_cells]
            if not any(cells):
                continue
            if len(cells) < len(columns) or any(cells[len(columns) :]):
                raise DirectoryFileError(
                    f"line {line_number}: expected {len(columns)} cells, got {len(cells)}"
                )
            yield Row(line_number, dict(zip(columns, cells, strict=False)))
    except csv.Error as error:
        line_number = header_index + reader.line_num
        raise DirectoryFileError(f"line {line_number}: invalid CSV: {error}") from None


def is_eligible(row: Row, sectors: set[int]) -> bool:
    """Return whether row is an active college in sectors that grants undergraduate degrees."""
    flags = [row.get_integer(column) for column in ("CYACTIVE", "DEGGRANT", "UGOFFER")]
    return row.get_integer("SECTOR") in sectors and flags == [1, 1, 1]


def parse_college(row: Row) -> College:
    state = row.cells["STABBR"].upper()
    if state not in SCHOOL_STATE_NAMES:
        raise row.build_error("STABBR", "must be a two-letter state code")
    if not row.cells["INSTNM"]:
        raise row.build_error("INSTNM", "must not be empty")
    if row.get_integer("UNITID") <= 0:
        raise row.build_error("UNITID", "must be positive")
    return College(
        ipeds_id=row.get_integer("UNITID"),
        name=row.get_text("INSTNM"),
        city=row.get_text("CITY"),
        state=state,
        aliases=row.get_text("IALIAS"),
        website=row.get_text("WEBADDR"),
        # IPEDS writes a negative code for an unknown size.
        size_category=max(row.get_integer("INSTSIZE"), 0) if row.cells.get("INSTSIZE") else 0,
    )


def read_directory(path: Path, *, include_for_profit: bool) -> Directory:
    sectors = PUBLIC_AND_NON_PROFIT_SECTORS | (FOR_PROFIT_SECTORS if include_for_profit else set())
    rows = list(read_rows(path))
    colleges_by_id: dict[int, College] = {}
    for row in rows:
        if is_eligible(row, sectors):
            college = parse_college(row)
            if colleges_by_id.setdefault(college.ipeds_id, college) != college:
                raise row.build_error("UNITID", "repeats an earlier row with different values")
    if not colleges_by_id:
        raise DirectoryFileError(f"none of the file's {len(rows)} rows is an eligible college")
    return Directory(list(colleges_by_id.values()), len(rows) - len(colleges_by_id))
