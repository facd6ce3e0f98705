"""Reads a class list as school systems export it, and keeps only names and birth dates."""

import csv
import io
import re
import unicodedata
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil import parser as date_parser

MAX_NAME_LENGTH = 60
DELIMITERS = ",\t;|"

# Headings without spaces or punctuation. The first one present in a file is used.
FIRST_NAME_HEADINGS = (
    "preferredforename",
    "preferredfirstname",
    "firstname",
    "firstnames",
    "forename",
    "forenames",
    "givenname",
    "legalfirstname",
    "legalforename",
)
LAST_NAME_HEADINGS = (
    "preferredsurname",
    "preferredlastname",
    "lastname",
    "surname",
    "familyname",
    "legallastname",
    "legalsurname",
)
FULL_NAME_HEADINGS = ("name", "fullname", "surnameforename", "student", "pupil")
BIRTH_DATE_HEADINGS = ("birthdate", "dateofbirth", "dob", "birthday", "born")

SPREADSHEET_EPOCH = date(1899, 12, 30)
NUMERIC_DATE = re.compile(r"(\d{1,4})[/. -]+(\d{1,2})[/. -]+(\d{1,4})(?:[ T]\d{1,2}:.*)?")


@dataclass(frozen=True)
class RosterRow:
    first_name: str
    last_name: str
    birth_date: date


class RosterError(ValueError):
    """The list cannot be imported. `problems` holds one sentence for the teacher per fault."""

    def __init__(self, problems: list[str]) -> None:
        super().__init__(" ".join(problems))
        self.problems = problems


@dataclass(frozen=True)
class _Columns:
    names: tuple[int, ...]
    """The first and last name columns, or the single full name column."""
    birth_date: int


def parse_roster(text: str) -> list[RosterRow]:
    """Return the students of `text` in order. Rows that repeat a name and birth date count once.

    Raises `RosterError` that lists every faulty line, so that no student is skipped silently.
    """
    columns, rows = _read_table(text)
    students: list[RosterRow] = []
    problems: list[str] = []
    for line_number, cells in rows:
        try:
            students.append(_parse_row(cells, columns))
        except ValueError as error:
            problems.append(f"Line {line_number}: {error}")
    if problems:
        raise RosterError(problems)
    if not students:
        raise RosterError(["The list has headings but no students."])
    return list(dict.fromkeys(students))


def _read_table(text: str) -> tuple[_Columns, list[tuple[int, list[str]]]]:
    """Return the columns of the heading row, and each student row below it with its line number."""
    for delimiter in DELIMITERS:
        rows = _read_rows(text, delimiter)
        for index, (_, cells) in enumerate(rows):
            if columns := _find_columns(cells):
                return columns, [row for row in rows[index + 1 :] if _is_student_row(row[1])]
    raise RosterError(
        ["Start the list with a row of headings, such as First name, Last name, Date of birth."]
    )


def _read_rows(text: str, delimiter: str) -> list[tuple[int, list[str]]]:
    source = io.StringIO(unicodedata.normalize("NFC", text).lstrip("\ufeff"), newline=None)
    reader = csv.reader(source, delimiter=delimiter, skipinitialspace=True)
    return [(reader.line_num, [_clean_cell(cell) for cell in cells]) for cells in reader]


def _clean_cell(cell: str) -> str:
    """Unify spaces and apostrophes, so that a name matches itself in a later import."""
    return " ".join(re.sub(r"[\x00-\x1f]", " ", cell).replace("’", "'").split())


def _is_student_row(cells: list[str]) -> bool:
    """Exclude blank rows, headings repeated on each printed page and closing totals."""
    is_total = re.match(r"(total|count|printed)\b|\d+ (students|pupils)", " ".join(cells), re.I)
    return any(cells) and not is_total and _find_columns(cells) is None


def _find_columns(cells: list[str]) -> _Columns | None:
    headings = [
        re.sub(r"\(.{0,30}\)|[^a-z]|^(student|pupil)(?=.*(name|birth|dob))", "", cell.lower())
        for cell in cells
    ]

    def find_column(candidates: tuple[str, ...]) -> int | None:
        return next((headings.index(name) for name in candidates if name in headings), None)

    first_name, last_name = find_column(FIRST_NAME_HEADINGS), find_column(LAST_NAME_HEADINGS)
    full_name, birth_date = find_column(FULL_NAME_HEADINGS), find_column(BIRTH_DATE_HEADINGS)
    if birth_date is None:
        return None
    if first_name is not None and last_name is not None:
        return _Columns((first_name, last_name), birth_date)
    if full_name is not None:
        return _Columns((full_name,) if last_name is None else (full_name, last_name), birth_date)
    return None


def _parse_row(cells: list[str], columns: _Columns) -> RosterRow:
    def get_cell(index: int) -> str:
        return cells[index] if index < len(cells) else ""

    names = [get_cell(index) for index in columns.names]
    first_name, last_name = names if len(names) == 2 else _split_full_name(names[0])
    if not first_name or not last_name:
        raise ValueError("a first name and a last name are both needed.")
    if max(len(first_name), len(last_name)) > MAX_NAME_LENGTH:
        raise ValueError(f"a name can have up to {MAX_NAME_LENGTH} letters.")
    return RosterRow(first_name, last_name, _parse_birth_date(get_cell(columns.birth_date)))


def _split_full_name(full_name: str) -> list[str]:
    """Split "Last, First" or "First Last" into the first and last name."""
    if "," in full_name:
        last_name, _, first_name = full_name.partition(",")
    else:
        first_name, _, last_name = full_name.partition(" ")
    return [first_name.strip(), last_name.strip()]


def _parse_birth_date(value: str) -> date:
    if not value:
        raise ValueError("the date of birth is missing.")
    try:
        if re.fullmatch(r"\d{5}(\.0+)?", value):
            return SPREADSHEET_EPOCH + timedelta(days=int(value[:5]))
        if match := NUMERIC_DATE.fullmatch(value):
            return _parse_numeric_date(*match.groups())
        return _parse_written_date(value)
    except (ValueError, OverflowError):
        raise ValueError(
            f"“{value}” is not a date of birth. Put the day first, like 21/11/2013."
        ) from None


def _parse_numeric_date(first: str, month: str, last: str) -> date:
    """Read year-month-day or day-month-year. dateutil would swap day and month row by row."""
    year, day = (first, last) if len(first) == 4 else (last, first)
    if len(year) not in (2, 4):
        raise ValueError(f"year {year!r} must have 2 or 4 digits")
    return date(int(year if len(year) == 4 else f"20{year}"), int(month), int(day))


def _parse_written_date(value: str) -> date:
    """Read a date such as "3 April 2014" or "03-Apr-14", which must name all three parts."""
    if re.fullmatch(r"20\d{6}", value):
        return date.fromisoformat(value)
    if len(re.findall(r"\d+", value)) != 2 or not re.search(r"[A-Za-z]{3}", value):
        raise ValueError(f"value {value!r} must have a day, a month name and a year")
    return date_parser.parse(value, dayfirst=True).date()
