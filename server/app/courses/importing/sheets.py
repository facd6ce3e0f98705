"""Typed access to the cells of the editors' course spreadsheets."""

import re
from collections.abc import Callable, Collection, Mapping, Sequence
from datetime import date, time
from pathlib import Path
from typing import TypeVar

from app.core.spreadsheets import SpreadsheetError, parse_uk_date, read_spreadsheet
from app.courses.importing.records import normalize_url
from app.courses.models import NAME_LENGTH, URL_LENGTH

MAX_SHEET_BYTES = 20_000_000
MAX_REPORTED_PROBLEMS = 20
MIN_YEAR = 2000
MAX_YEAR = 2100
BLANK_MARKERS = frozenset({"-", "n/a", "#n/a", "na", "null", "tbc"})
# A whole number as spreadsheets show it: "£27,000", "95%", "120.0", "=4" or "4th".
NUMBER_PATTERN = re.compile(
    r"[=£#]? ?(?P<digits>\d{1,3}(,\d{3})+|\d{1,9})([.,]00?)? ?(%|=|st|nd|rd|th)?", re.ASCII
)
TIME_PATTERN = re.compile(r"(\d{1,2})(?:[:.](\d\d))?(?::00)? ?([ap]m)?", re.ASCII)

KeyT = TypeVar("KeyT")
ValueT = TypeVar("ValueT")


def normalize_choice(text: str) -> str:
    return "".join(character for character in text.casefold() if character.isalnum())


class Cells:
    """One row. Each `find_` method returns None for a blank cell; `get_` requires a value."""

    def __init__(self, values: Mapping[str, str]) -> None:
        self._values = {
            column: " ".join(value.replace("\0", " ").split()) for column, value in values.items()
        }

    def build_error(self, column: str, expectation: str) -> SpreadsheetError:
        return SpreadsheetError(f"{column} is {self._values[column]!r}; expected {expectation}.")

    def find_text(self, column: str, max_length: int = NAME_LENGTH) -> str | None:
        text = self._values[column]
        if len(text) > max_length:
            raise SpreadsheetError(f"{column} is longer than {max_length} characters.")
        return None if not text or text.lower() in BLANK_MARKERS else text

    def get_text(self, column: str, max_length: int = NAME_LENGTH) -> str:
        if (text := self.find_text(column, max_length)) is None:
            raise self.build_error(column, "a value")
        return text

    def find_number(self, column: str, minimum: int, maximum: int) -> int | None:
        return None if self.find_text(column) is None else self.get_number(column, minimum, maximum)

    def get_number(self, column: str, minimum: int, maximum: int) -> int:
        match = NUMBER_PATTERN.fullmatch(self._values[column].lower())
        if match and minimum <= (number := int(match["digits"].replace(",", ""))) <= maximum:
            return number
        raise self.build_error(column, f"one whole number from {minimum} to {maximum}")

    def get_year(self, column: str) -> int:
        return self.get_number(column, MIN_YEAR, MAX_YEAR)

    def get_choice(self, column: str, choices: Mapping[str, ValueT], default: ValueT) -> ValueT:
        if (text := self.find_text(column)) is None:
            return default
        for name, value in choices.items():
            if normalize_choice(name) == normalize_choice(text):
                return value
        raise self.build_error(column, f"one of {', '.join(choices)}")

    def get_date(self, column: str) -> date:
        return parse_uk_date(self.get_text(column))

    def find_time(self, column: str) -> time | None:
        if (text := self.find_text(column)) is None:
            return None
        match = TIME_PATTERN.fullmatch(text.lower())
        # A bare hour, such as "3", could be morning or afternoon.
        if match and (match[2] or match[3]):
            hour, minute = int(match[1]), int(match[2] or 0)
            if hour <= (12 if match[3] else 23) and minute <= 59:
                return time({"am": hour % 12, "pm": hour % 12 + 12}.get(match[3], hour), minute)
        raise self.build_error(column, "a time such as 09:30 or 4pm")

    def find_url(self, column: str) -> str | None:
        if (text := self.find_text(column, URL_LENGTH)) is None:
            return None
        if (url := normalize_url(text)) is None:
            raise self.build_error(column, "a web address")
        return url


def parse_sheet(
    path: Path,
    columns: Mapping[str, Sequence[str]],
    required: Collection[str],
    parse_row: Callable[[Cells], Mapping[KeyT, ValueT]],
) -> dict[KeyT, ValueT]:
    """Merge the entries that `parse_row` returns, or raise one error that lists the bad lines.

    A repeated row is accepted; two rows that disagree about one key are not.
    """
    if path.stat().st_size > MAX_SHEET_BYTES:
        raise SpreadsheetError(f"{path.name} is larger than {MAX_SHEET_BYTES:,} bytes.")
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise SpreadsheetError(f"{path.name} is not UTF-8 text. Save it as CSV UTF-8.") from error
    values: dict[KeyT, ValueT] = {}
    problems = []
    for row in read_spreadsheet(text, columns, required):
        try:
            for key, value in parse_row(Cells(row.values)).items():
                if values.setdefault(key, value) != value:
                    raise SpreadsheetError("an earlier line gives this entry different values.")
        except SpreadsheetError as error:
            problems.append(f"Line {row.line_number}: {error}")
    if len(problems) > MAX_REPORTED_PROBLEMS:
        problems[MAX_REPORTED_PROBLEMS:] = [f"And {len(problems) - MAX_REPORTED_PROBLEMS} more."]
    if problems or not values:
        raise SpreadsheetError("\n".join(problems) or f"{path.name} has no rows below its header.")
    return values
