"""Reads a class list as school systems export it, and keeps only names and birth dates."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import date, timedelta

from app.core.spreadsheets import SpreadsheetError, parse_uk_date, read_spreadsheet

MAX_NAME_LENGTH = 60
SPREADSHEET_EPOCH = date(1899, 12, 30)

COLUMNS = {
    "first_name": [
        "Preferred forename",
        "Preferred first name",
        "Forename",
        "Forename(s)",
        "First names",
        "Given name",
        "Legal first name",
        "Legal forename",
        "Student first name",
        "Pupil first name",
    ],
    "last_name": [
        "Preferred surname",
        "Preferred last name",
        "Surname",
        "Family name",
        "Legal last name",
        "Legal surname",
        "Student last name",
        "Pupil surname",
    ],
    "full_name": ["Name", "Student name", "Pupil name", "Surname Forename", "Student", "Pupil"],
    "birth_date": ["Date of birth", "DOB", "Birthday", "Born", "Date of birth (DD/MM/YYYY)"],
}
MISSING_HEADINGS_PROBLEM = (
    "Start the list with a row of headings, such as First name, Last name, Date of birth."
)
SUMMARY_ROW = re.compile(r"(total|count|printed)\b|\d+ (students|pupils)", re.IGNORECASE)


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


def parse_roster(text: str) -> list[RosterRow]:
    """Return the students of `text` in order. Rows that repeat a name and birth date count once.

    Raises `RosterError` that lists every faulty line, so that no student is skipped silently.
    """
    try:
        rows = read_spreadsheet(unicodedata.normalize("NFKC", text), COLUMNS, ["birth_date"])
    except SpreadsheetError as error:
        has_line_number = str(error).startswith("Line")
        raise RosterError([str(error) if has_line_number else MISSING_HEADINGS_PROBLEM]) from error
    students: list[RosterRow] = []
    problems: list[str] = []
    for row in rows:
        values = {name: _clean_value(value) for name, value in row.values.items()}
        if SUMMARY_ROW.match(" ".join(values.values()).strip()) and not values["birth_date"]:
            continue
        try:
            students.append(_parse_student(values))
        except ValueError as error:
            problems.append(f"Line {row.line_number}: {error}")
    if problems:
        raise RosterError(problems)
    if not students:
        raise RosterError(["The list has headings but no students."])
    return list(dict.fromkeys(students))


def _clean_value(value: str) -> str:
    """Unify spaces and apostrophes, so that a name matches itself in a later import."""
    return " ".join(re.sub(r"[\x00-\x1f]", " ", value).replace("’", "'").split())


def _parse_student(values: dict[str, str]) -> RosterRow:
    first_name, last_name = values["first_name"], values["last_name"]
    if not first_name:
        # Beside a surname column, "Name" means the first name.
        full_name = values["full_name"]
        first_name, last_name = (full_name, last_name) if last_name else _split_full_name(full_name)
    if not first_name or not last_name:
        raise ValueError("a first name and a last name are both needed.")
    if max(len(first_name), len(last_name)) > MAX_NAME_LENGTH:
        raise ValueError(f"a name can have up to {MAX_NAME_LENGTH} letters.")
    return RosterRow(first_name, last_name, _parse_birth_date(values["birth_date"]))


def _split_full_name(full_name: str) -> tuple[str, str]:
    """Split "Last, First" or "First Last" into the first and last name."""
    if "," in full_name:
        last_name, _, first_name = full_name.partition(",")
    else:
        first_name, _, last_name = full_name.partition(" ")
    return first_name.strip(), last_name.strip()


def _parse_birth_date(value: str) -> date:
    if not value:
        raise ValueError("the date of birth is missing.")
    if re.fullmatch(r"\d{5}(\.0+)?", value):
        return SPREADSHEET_EPOCH + timedelta(days=int(value[:5]))
    try:
        return parse_uk_date(value)
    except SpreadsheetError as error:
        raise ValueError(
            f"“{value}” is not a date of birth. Put the day first, like 21/11/2013."
        ) from error
