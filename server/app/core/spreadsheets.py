"""Reads CSV as people and spreadsheets save it, and writes CSV that opens safely."""

import csv
import io
import re
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from itertools import islice

from dateutil import parser as date_parser

DELIMITERS = ",;\t|"
MAX_TITLE_ROW_COUNT = 20
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
# They differ in every part, which reveals a part that a parsed text lacks.
DATE_DEFAULTS = (datetime(2000, 1, 1), datetime(2004, 3, 3))  # noqa: DTZ001


class SpreadsheetError(ValueError):
    pass


@dataclass(frozen=True)
class SpreadsheetRow:
    """`values` has every requested column, stripped. An absent column or cell is empty."""

    line_number: int
    values: dict[str, str]


def read_spreadsheet(
    text: str, columns: Mapping[str, Sequence[str]], required: Collection[str] = ()
) -> list[SpreadsheetRow]:
    """Return the non-empty rows below the header.

    `columns` maps each column name to its aliases. Headings match without case, spaces or
    punctuation; when several match, the name wins, then the earliest alias.
    """
    text = text.removeprefix("\ufeff")
    delimiter, header_index, header = _find_header(text, columns, required)
    positions = _match_columns(header, columns)
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    rows = []
    try:
        for raw_cells in islice(reader, header_index + 1, None):
            cells = [cell.strip() for cell in raw_cells]
            if not any(cells) or cells == header:
                continue
            if any(cells[len(header) :]):
                raise SpreadsheetError(
                    f"Line {reader.line_num} has more cells than the header. "
                    f"Put quotes around a value that contains {delimiter!r}."
                )
            cells += [""] * (len(header) - len(cells))
            values = {name: cells[positions[name]] if name in positions else "" for name in columns}
            rows.append(SpreadsheetRow(reader.line_num, values))
    except csv.Error as error:
        raise SpreadsheetError(f"Line {reader.line_num} is not valid CSV: {error}") from error
    return rows


def parse_uk_date(text: str) -> date:
    """Parse a complete date. It is day first unless it starts with a four-digit year."""
    is_year_first = re.match(r"\s*\d{4}", text) is not None
    message = f"{text!r} is not a date. Write it as day/month/year, such as 31/01/2027."
    try:
        first, second = (
            date_parser.parse(text, default=default, dayfirst=not is_year_first, ignoretz=True)
            for default in DATE_DEFAULTS
        )
    except (ValueError, ArithmeticError) as error:
        raise SpreadsheetError(message) from error
    # dateutil falls back to month first. In such a file the other dates would be misread.
    leading_number = re.match(r"\s*(\d{1,2})[/.-]\d", text)
    if first != second or (leading_number and int(leading_number[1]) != first.day):
        raise SpreadsheetError(message)
    return first.date()


def write_spreadsheet(header: Sequence[str], rows: Iterable[Sequence[object]]) -> str:
    """Return CSV in which no text cell runs as a formula. The BOM makes Excel read UTF-8."""
    output = io.StringIO()
    writer = csv.writer(output)
    for row in (header, *rows):
        writer.writerow(_escape_formula(cell) for cell in row)
    return "\ufeff" + output.getvalue()


def _escape_formula(cell: object) -> object:
    if isinstance(cell, str) and cell.lstrip(" ").startswith(FORMULA_PREFIXES):
        return f"'{cell}"
    return cell


def _find_header(
    text: str, columns: Mapping[str, Sequence[str]], required: Collection[str]
) -> tuple[str, int, list[str]]:
    """Return the delimiter, index and cells of the early row that names the most columns."""
    best_positions: dict[str, int] = {}
    best_header: tuple[str, int, list[str]] | None = None
    for delimiter in DELIMITERS:
        reader = csv.reader(
            io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True
        )
        try:
            early_rows = list(islice(reader, MAX_TITLE_ROW_COUNT + 1))
        except csv.Error:
            continue
        for index, cells in enumerate(early_rows):
            positions = _match_columns(cells, columns)
            if len(positions) > len(best_positions):
                best_positions = positions
                best_header = (delimiter, index, [cell.strip() for cell in cells])
    missing_names = [name for name in required if name not in best_positions]
    if best_header is None or missing_names:
        raise SpreadsheetError(
            f"No header row has these columns: {', '.join(missing_names or columns)}."
        )
    return best_header


def _match_columns(cells: Sequence[str], columns: Mapping[str, Sequence[str]]) -> dict[str, int]:
    headings = [_normalize_heading(cell) for cell in cells]
    positions: dict[str, int] = {}
    for name, aliases in columns.items():
        for heading in map(_normalize_heading, (name, *aliases)):
            if heading in headings:
                positions.setdefault(name, headings.index(heading))
    return positions


def _normalize_heading(heading: str) -> str:
    return "".join(character for character in heading.casefold() if character.isalnum())
