"""A damaged file is read, or refused with the importer's own error. It never causes a crash."""

from contextlib import suppress

import pytest
from hypothesis import given, strategies
from rich.progress import Progress

from app.careers.content import CareerContent
from app.catalogue.reader import ContentReader
from app.core.settings import CONTENT_DIRECTORY
from app.core.spreadsheets import SpreadsheetError, parse_uk_date
from app.courses.importing.archive import read_archive
from app.courses.importing.archive_tables import ArchiveError
from app.courses.importing.course_sheet import read_course_sheet
from app.schools.roster import RosterError, parse_roster
from dev.courses import STARTER_FILE
from tests.courses.factories import SAMPLE_COURSES, build_tables, write_archive

ROSTER_TEXT = 'Forename,Surname,DOB\nAda,Quill,21/11/2012\n"Li, Jr",Wen,3 March 2013\n'
CAREER_TEXT = (CONTENT_DIRECTORY / "careers/care.yaml").read_text(encoding="utf-8")
COURSE_SHEET_TEXT = "\n".join(STARTER_FILE.read_text(encoding="utf-8").splitlines()[:3])
COURSES = list(SAMPLE_COURSES.values())[:3]

FRAGMENTS = strategies.one_of(
    strategies.text(max_size=8),
    strategies.text("0123456789/-.:,;% \t\r\n\"'[]{}&*!?|>#", max_size=12),
    strategies.sampled_from(["0", "²", "٣", "9" * 30, "9" * 5000, "http://[", "1e999", "nan"]),
)


@strategies.composite
def mutate(draw, original, fragments=FRAGMENTS):
    """Replace up to three short spans of `original`, which is text or bytes."""
    for _ in range(draw(strategies.integers(1, 3))):
        start = draw(strategies.integers(0, len(original)))
        end = start + draw(strategies.integers(0, 6))
        original = original[:start] + draw(fragments) + original[end:]
    return original


@pytest.fixture
def archive_path(tmp_path):
    return write_archive(tmp_path / "courses.zip", build_tables(COURSES))


@given(mutate(ROSTER_TEXT))
def test_roster(text):
    with suppress(RosterError):
        assert all(row.first_name and row.last_name for row in parse_roster(text))


@given(mutate("Sat 3rd April 2027 09:30") | mutate("03/04/2027"))
def test_date(text):
    with suppress(SpreadsheetError):
        parse_uk_date(text)


@given(mutate(CAREER_TEXT[:4000].rpartition("\n- id")[0]))
def test_catalogue_file(tmp_path, text):
    (tmp_path / "careers.yaml").write_text(text, encoding="utf-8")
    reader = ContentReader(tmp_path)

    assert reader.read_items("careers.yaml", CareerContent) or reader.problems


@given(mutate(COURSE_SHEET_TEXT))
def test_course_sheet(tmp_path, text):
    path = tmp_path / "courses.csv"
    path.write_text(text, encoding="utf-8")

    with suppress(SpreadsheetError):
        read_course_sheet(path)


@given(strategies.data())
def test_course_archive_with_damaged_bytes(archive_path, data):
    content = bytearray(archive_path.read_bytes())
    for _ in range(10):
        content[data.draw(strategies.sampled_from(range(len(content))))] = data.draw(
            strategies.integers(0, 255)
        )
    damaged_path = archive_path.with_name("damaged.zip")
    damaged_path.write_bytes(content)

    with suppress(ArchiveError):
        read_archive(damaged_path, Progress(disable=True))


@given(strategies.data())
def test_course_archive_with_unexpected_cells(tmp_path, data):
    tables = build_tables(COURSES)
    cells = [(row, column) for rows in tables.values() for row in rows for column in row]
    for index in data.draw(
        strategies.lists(strategies.sampled_from(range(len(cells))), min_size=4)
    ):
        row, column = cells[index]
        row[column] = data.draw(FRAGMENTS)

    with suppress(ArchiveError):
        read_archive(write_archive(tmp_path / "courses.zip", tables), Progress(disable=True))
