from pathlib import Path
from typing import Any
from uuid import uuid4
from zipfile import ZipFile

import pytest
from sqlalchemy import func, select
from sqlalchemy.orm import Session
from typer.testing import CliRunner

from app.cli import cli
from app.courses.importing import archive_tables
from app.courses.importing.archive_tables import ArchiveError
from app.courses.models import Course
from tests.courses.factories import (
    LAW,
    LEEDS,
    SAMPLE_COURSES,
    SampleCourse,
    Table,
    build_tables,
    get_course_id,
    import_file,
    import_sample_courses,
    write_archive,
)
from tests.support.client import UserClient


@pytest.fixture
def tables() -> dict[str, Table]:
    return build_tables(list(SAMPLE_COURSES.values()))


@pytest.fixture
def archive_path(tmp_path: Path) -> Path:
    return tmp_path / "release.zip"


def get_course(student: UserClient, code: str) -> Any:
    return student.get(f"/courses/{get_course_id(code)}").json()


def count_courses(session: Session) -> int | None:
    return session.scalar(select(func.count()).where(~Course.is_withdrawn))


def test_the_command_prints_a_summary_with_unknown_providers(
    database: None, archive_path: Path, tables: dict[str, Table]
) -> None:
    result = CliRunner().invoke(
        cli, ["courses", "import", str(write_archive(archive_path, tables))]
    )

    assert f"Imported {len(SAMPLE_COURSES)} courses at 9 providers." in result.stdout
    assert "10999999 Glen Institute Limited" in result.stdout


def test_the_command_fails_with_the_cause(database: None, archive_path: Path) -> None:
    archive_path.write_text("<html>Not found</html>")

    result = CliRunner().invoke(cli, ["courses", "import", str(archive_path)])

    assert (result.exit_code, "is not a zip archive" in result.stderr) == (1, True)


def test_only_the_course_and_institution_tables_are_required(
    session: Session, archive_path: Path, tables: dict[str, Table]
) -> None:
    required_tables = {name: tables[name] for name in ("KISCOURSE", "INSTITUTION")}

    summary = import_file(session, write_archive(archive_path, required_tables))

    assert summary.course_count == len(SAMPLE_COURSES)
    assert "TARIFF" in summary.missing_tables


def test_tables_are_found_in_a_directory_of_the_archive(
    session: Session, archive_path: Path, tables: dict[str, Table]
) -> None:
    import_file(session, write_archive(archive_path, tables, directory="on_2026_02_01/"))

    assert count_courses(session) == len(SAMPLE_COURSES)


def test_a_missing_required_table_is_named(
    session: Session, archive_path: Path, tables: dict[str, Table]
) -> None:
    del tables["INSTITUTION"]

    with pytest.raises(ArchiveError, match=r"no INSTITUTION\.csv"):
        import_file(session, write_archive(archive_path, tables))


def test_a_missing_column_is_named(
    session: Session, archive_path: Path, tables: dict[str, Table]
) -> None:
    for row in tables["KISCOURSE"]:
        del row["TITLE"]

    with pytest.raises(ArchiveError, match=r"KISCOURSE\.csv lacks the columns TITLE"):
        import_file(session, write_archive(archive_path, tables))


@pytest.mark.parametrize(
    ("table", "column", "value"),
    [
        ("GOSALARY", "GOINSTMED", "29,000"),
        ("KISCOURSE", "KISMODE", "2.0"),
        ("SBJ", "PUBUKPRN", "1.0007795E+07"),
    ],
)
def test_a_number_that_a_spreadsheet_reformatted_is_refused(
    session: Session,
    archive_path: Path,
    tables: dict[str, Table],
    table: str,
    column: str,
    value: str,
) -> None:
    tables[table][0][column] = value

    with pytest.raises(ArchiveError, match=rf"{table}\.csv line 2: {column} is"):
        import_file(session, write_archive(archive_path, tables))


def test_spaces_around_a_course_code_do_not_change_its_id(
    session: Session, archive_path: Path
) -> None:
    course = SampleCourse("law", LEEDS, "Law")
    tables = build_tables([course])
    tables["KISCOURSE"][0]["KISCOURSEID"] = " law "

    import_file(session, write_archive(archive_path, tables))

    assert session.get_one(Course, course.id).title == "Law"


def test_a_corrupt_table_is_named(
    session: Session, archive_path: Path, tables: dict[str, Table]
) -> None:
    with ZipFile(write_archive(archive_path, tables)) as archive:
        data_offset = archive.getinfo("KISCOURSE.csv").header_offset + 80
    data = bytearray(archive_path.read_bytes())
    data[data_offset : data_offset + 20] = b"\xff" * 20
    archive_path.write_bytes(data)

    with pytest.raises(ArchiveError, match=r"KISCOURSE\.csv is damaged"):
        import_file(session, archive_path)


def test_an_archive_that_unpacks_past_the_limit_is_refused(
    session: Session, tmp_path: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(archive_tables, "MAX_UNPACKED_BYTES", 1000)

    with pytest.raises(ArchiveError, match="the limit is 1,000"):
        import_sample_courses(session, tmp_path)


@pytest.mark.usefixtures("courses")
def test_a_failed_import_changes_nothing(session: Session, archive_path: Path) -> None:
    write_archive(archive_path, build_tables([SampleCourse("new", LEEDS, "Geology")]))
    with ZipFile(archive_path, "a") as archive:
        archive.writestr("GOSALARY.csv", "PUBUKPRN,KISCOURSEID,KISMODE,GOINSTMED\n10007795,new")

    CliRunner().invoke(cli, ["courses", "import", str(archive_path)])

    assert count_courses(session) == len(SAMPLE_COURSES)


@pytest.mark.usefixtures("courses")
def test_a_second_import_adds_and_withdraws_nothing(session: Session, tmp_path: Path) -> None:
    summary = import_sample_courses(session, tmp_path)

    assert (summary.added_count, summary.withdrawn_count) == (0, 0)


@pytest.mark.usefixtures("courses")
def test_a_vanished_course_leaves_search_and_keeps_its_page(
    session: Session, student: UserClient, tmp_path: Path
) -> None:
    student.get("/courses")

    import_sample_courses(session, tmp_path, without_code="forestry")

    assert student.get("/courses", params={"query": "forestry"}).json()["totalCount"] == 0
    assert get_course(student, "forestry")["isWithdrawn"]


def test_a_course_that_returns_is_no_longer_withdrawn(
    courses: None, session: Session, student: UserClient, tmp_path: Path
) -> None:
    import_sample_courses(session, tmp_path, without_code="forestry")

    import_sample_courses(session, tmp_path)

    assert not get_course(student, "forestry")["isWithdrawn"]


@pytest.mark.usefixtures("courses")
def test_a_pin_still_opens_its_course_after_an_import(
    session: Session, student: UserClient, tmp_path: Path
) -> None:
    student.put(f"/pins/{uuid4()}", json={"kind": "course", "refId": get_course_id("design")})

    import_sample_courses(session, tmp_path)

    (pin,) = student.get("/pins").json()["items"]
    assert student.get(f"/courses/{pin['refId']}").json()["title"] == pin["title"] == "Design"


def test_a_course_without_a_subject_takes_its_namesakes(
    session: Session, archive_path: Path
) -> None:
    classified = SampleCourse("old", LEEDS, "Legal Practice", (LAW,))
    unclassified = SampleCourse("new", LEEDS, "Legal Practice")

    import_file(session, write_archive(archive_path, build_tables([classified, unclassified])))

    assert session.get_one(Course, unclassified.id).specialism_codes == [LAW]


def test_three_stages_of_a_medical_degree_are_not_shown_as_years(
    session: Session, archive_path: Path
) -> None:
    course = SampleCourse("medicine", LEEDS, "Medicine", award="MBChB")
    tables = build_tables([course])
    tables["KISCOURSE"][0]["NUMSTAGE"] = 3

    import_file(session, write_archive(archive_path, tables))

    assert session.get_one(Course, course.id).year_count is None
