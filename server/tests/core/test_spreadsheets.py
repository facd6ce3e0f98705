from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given, strategies

from app.core.spreadsheets import (
    SpreadsheetError,
    parse_uk_date,
    read_spreadsheet,
    write_spreadsheet,
)

COLUMNS = {"provider": ["university"], "date": [], "note": []}


@pytest.mark.parametrize(
    "text",
    [
        "provider,date\nLeeds,03/04/2027\n",
        "\ufeffprovider,date\r\nLeeds,03/04/2027\r\n",
        "Open days, 2027;;\n;;\n UNIVERSITY ;Extra;Date\nLeeds;x;03/04/2027\n;;\n",
        "Date\tProvider\n\n03/04/2027\t Leeds\n",
        'sep=,\n"provider", "date"\n"Leeds", "03/04/2027"',
    ],
)
def test_layouts_that_people_save_give_the_same_row(text: str) -> None:
    (row,) = read_spreadsheet(text, COLUMNS, ["provider", "date"])

    assert row.values == {"provider": "Leeds", "date": "03/04/2027", "note": ""}


def test_a_missing_required_column_is_named() -> None:
    with pytest.raises(SpreadsheetError, match="columns: date"):
        read_spreadsheet("provider\nLeeds\n", COLUMNS, ["provider", "date"])


def test_an_unquoted_delimiter_is_reported_with_its_line() -> None:
    with pytest.raises(SpreadsheetError, match="Line 2"):
        read_spreadsheet("provider,date\nGoldsmiths, London,03/04/2027\n", COLUMNS)


@given(strategies.text(alphabet='ab,;\t"\r\n\0 '))
def test_any_text_is_read_or_refused(text: str) -> None:
    with suppress(SpreadsheetError):
        read_spreadsheet(f"provider,date\n{text}", COLUMNS)


@pytest.mark.parametrize(
    "text", ["03/04/2027", "3.4.27", "2027-04-03", "2027-04-03 00:00:00", "Sat 3rd April 2027"]
)
def test_dates_are_read_the_uk_way(text: str) -> None:
    assert parse_uk_date(text) == date(2027, 4, 3)


@pytest.mark.parametrize("text", ["04/13/2027", "April 2027", "3 April", "31/02/2027", "", "46480"])
def test_incomplete_and_month_first_dates_are_refused(text: str) -> None:
    with pytest.raises(SpreadsheetError):
        parse_uk_date(text)


def test_a_name_that_looks_like_a_formula_is_exported_as_text() -> None:
    assert write_spreadsheet(["Name", "XP"], [["=1+1", -5]]) == "\ufeffName,XP\r\n'=1+1,-5\r\n"
