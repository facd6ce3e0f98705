from datetime import date
from pathlib import Path

import pytest

from app.schools.roster import RosterError, RosterRow, parse_roster

ROSTER_FILES = sorted((Path(__file__).parent / "data" / "rosters").iterdir())
HEADINGS = "First name,Last name,DOB\n"
ZOE = RosterRow("Zoë", "O'Neill", date(2014, 4, 3))


def get_problems(text: str) -> list[str]:
    with pytest.raises(RosterError) as error:
        parse_roster(text)
    return error.value.problems


@pytest.mark.parametrize("path", ROSTER_FILES, ids=lambda path: path.name)
def test_every_export_format_gives_the_same_five_students(path: Path) -> None:
    assert parse_roster(path.read_bytes().decode()) == [
        ZOE,
        RosterRow("Siân", "Davies", date(2013, 11, 21)),
        RosterRow("Mohammed", "Khan", date(2014, 1, 9)),
        RosterRow("Mohammed", "Khan", date(2014, 7, 30)),
        RosterRow("Anna-Marie", "van der Berg", date(2013, 12, 12)),
    ]


@pytest.mark.parametrize(
    "value",
    ["3/4/14", "03.04.2014", "2014/04/03", "2014-04-03 00:00:00", "03-Apr-14", "3rd April 2014"],
)
def test_date_formats_are_read_day_first(value: str) -> None:
    assert parse_roster(f"{HEADINGS}Zoë,O'Neill,{value}") == [ZOE]


def test_a_spreadsheet_serial_number_is_a_date() -> None:
    assert parse_roster(f"{HEADINGS}Zoë,O'Neill,41732") == [ZOE]


def test_a_full_name_without_a_comma_starts_with_the_first_name() -> None:
    assert parse_roster("Pupil name\tDate of birth\nZoë O'Neill\t03/04/2014") == [ZOE]


def test_a_typographic_apostrophe_gives_the_same_name() -> None:
    assert parse_roster(f"{HEADINGS}Zoë,O’Neill,03/04/2014") == [ZOE]


def test_a_repeated_row_counts_once() -> None:
    assert parse_roster(HEADINGS + "Zoë,O'Neill,03/04/2014\n" * 2) == [ZOE]


def test_repeated_headings_and_totals_are_ignored() -> None:
    assert parse_roster(f"{HEADINGS}Zoë,O'Neill,03/04/2014\n{HEADINGS}Total: 1,,") == [ZOE]


@pytest.mark.parametrize("value", ["11/21/2013", "31/02/2014", "April 2014", "2014", "unknown"])
def test_an_invalid_or_incomplete_date_is_reported_with_its_line(value: str) -> None:
    assert get_problems(f"{HEADINGS}Zoë,O'Neill,{value}") == [
        f"Line 2: “{value}” is not a date of birth. Put the day first, like 21/11/2013."
    ]


def test_every_faulty_line_is_reported() -> None:
    assert get_problems(f"{HEADINGS}Zoë,,03/04/2014\n\nSiân,Davies") == [
        "Line 2: a first name and a last name are both needed.",
        "Line 4: the date of birth is missing.",
    ]


@pytest.mark.parametrize(
    "text", ["", "Zoë,O'Neill,03/04/2014", "First name,Last name\nZoë,O'Neill"]
)
def test_a_list_without_the_required_headings_is_rejected(text: str) -> None:
    assert "row of headings" in get_problems(text)[0]


def test_a_list_without_students_is_rejected() -> None:
    assert get_problems(HEADINGS) == ["The list has headings but no students."]


def test_a_ligature_copied_from_a_pdf_becomes_its_letters() -> None:
    (row,) = parse_roster("First name,Last name,DOB\nSo\ufb01a,Khan,09/01/2014")

    assert row.first_name == "Sofia"
