from collections.abc import Callable
from pathlib import Path
from typing import Any

import pytest
from sqlalchemy.orm import Session
from typer.testing import CliRunner, Result

from app.cli import cli
from app.core.vocabulary import Region
from dev.courses import STARTER_FILE
from tests.courses.factories import (
    SAMPLE_COURSES,
    get_course_id,
    import_file,
    import_sample_courses,
    save_120_points,
)
from tests.support.client import UserClient

ImportSheet = Callable[[str, str], Result]

COURSE_URL = f"/courses/{get_course_id('law-leeds')}"
REQUIREMENTS_HEADER = "provider,course,points,grades,entry_year,source\n"
RANKINGS_HEADER = "provider,subject,rank,publisher,year\n"
OPEN_DAYS_HEADER = "provider,date,start_time,end_time,url\n"


@pytest.fixture
def import_sheet(courses: None, tmp_path: Path) -> ImportSheet:
    def run_command(group: str, text: str) -> Result:
        path = tmp_path / "sheet.csv"
        path.write_text(text, encoding="utf-8", newline="")
        return CliRunner().invoke(cli, [group, "import", str(path)], catch_exceptions=False)

    return run_command


def list_open_days(student: UserClient) -> Any:
    return student.get(f"{COURSE_URL}/open-days").json()["items"]


def test_a_published_140_replaces_the_estimate_and_is_a_reach_for_120(
    import_sheet: ImportSheet, student: UserClient
) -> None:
    save_120_points(student)

    import_sheet("requirements", REQUIREMENTS_HEADER + "10007795,law-leeds,140,,2027,Prospectus")

    course = student.get(COURSE_URL).json()
    assert (course["tariff"], course["isTariffEstimated"], course["fit"]) == (140, False, "reach")


def test_a_level_grades_supply_missing_points(
    import_sheet: ImportSheet, student: UserClient
) -> None:
    import_sheet("requirements", REQUIREMENTS_HEADER + "10007795,law-leeds,,A*AB,2027,Prospectus")

    assert student.get(COURSE_URL).json()["tariff"] == 144


def test_a_title_and_award_name_only_the_full_time_course(import_sheet: ImportSheet) -> None:
    result = import_sheet(
        "requirements", REQUIREMENTS_HEADER + "Coventry University,Law BSc,96,,2027,Web"
    )

    assert "Courses: 1." in result.stdout


def test_a_requirement_survives_a_new_release(
    import_sheet: ImportSheet, student: UserClient, session: Session, tmp_path: Path
) -> None:
    import_sheet("requirements", REQUIREMENTS_HEADER + "10007795,law-leeds,140,,2027,Prospectus")

    import_sample_courses(session, tmp_path)

    assert student.get(COURSE_URL).json()["tariff"] == 140


def test_a_sheet_is_read_as_a_spreadsheet_saves_it(
    import_sheet: ImportSheet, student: UserClient
) -> None:
    import_sheet(
        "requirements",
        "\ufeffOffers 2027;;;;\r\n\r\nUniversity;Code;UCAS points;Year;Source\r\n"
        " The University of Leeds ;LAW-LEEDS;136,0;2027;Prospectus\r\n;;;;\r\n",
    )

    assert student.get(COURSE_URL).json()["tariff"] == 136


@pytest.mark.parametrize(
    ("group", "text", "expected_message"),
    [
        (
            "requirements",
            REQUIREMENTS_HEADER + "LSE,law-lse,112-128,,2027,Web",
            "points is '112-128'",
        ),
        ("requirements", REQUIREMENTS_HEADER + "LSE,law-lse,,DDD,2027,Web", "Line 2: points"),
        ("requirements", REQUIREMENTS_HEADER + "LSE,X999,120,,2027,Web", "course is 'X999'"),
        ("requirements", REQUIREMENTS_HEADER + "LSE,law-lse,120,,2027,", "Line 2: source"),
        ("requirements", REQUIREMENTS_HEADER, "has no rows"),
        (
            "rankings",
            RANKINGS_HEADER + "University of Leads,,1,Guide,2027",
            "'University of Leeds'",
        ),
        ("rankings", RANKINGS_HEADER + "LSE,Wizardry,1,Guide,2027", "subject is 'Wizardry'"),
        (
            "rankings",
            RANKINGS_HEADER + "LSE,,1,Guide,2027\nLSE,,2,Guide,2027",
            "Line 3: an earlier",
        ),
        ("open-days", OPEN_DAYS_HEADER + "LSE,06/19/2027,,,", "day/month/year"),
        ("open-days", OPEN_DAYS_HEADER + "LSE,19/06/2027,10:00,4:00,", "end_time is '4:00'"),
        ("open-days", OPEN_DAYS_HEADER + "LSE,19/06/2027,,,javascript:a.b", "a web address"),
        ("open-days", "university,when\nLSE,19/06/2027", "these columns: date"),
    ],
)
def test_a_bad_sheet_names_its_cause(
    import_sheet: ImportSheet, group: str, text: str, expected_message: str
) -> None:
    result = import_sheet(group, text)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_one_bad_row_keeps_the_good_rows_out(
    import_sheet: ImportSheet, student: UserClient
) -> None:
    import_sheet("open-days", OPEN_DAYS_HEADER + "10007795,19/06/2027,,,\n10007795,soon,,,")

    assert list_open_days(student) == []


def test_open_days_read_uk_dates_and_12_hour_times(
    import_sheet: ImportSheet, student: UserClient
) -> None:
    import_sheet("open-days", OPEN_DAYS_HEADER + "Leeds University,03/07/2027,9.30am,4 PM,")

    (event,) = list_open_days(student)
    assert [event[key] for key in ("day", "startTime", "endTime", "isSample")] == [
        "2027-07-03",
        "09:30:00",
        "16:00:00",
        False,
    ]


def test_a_corrected_open_day_replaces_the_earlier_one(
    import_sheet: ImportSheet, student: UserClient
) -> None:
    import_sheet("open-days", OPEN_DAYS_HEADER + "10007795,19/06/2027,,,")

    import_sheet("open-days", OPEN_DAYS_HEADER + "10007795,26/06/2027,,,")

    assert [event["day"] for event in list_open_days(student)] == ["2027-06-26"]


def test_an_imported_ranking_replaces_our_own_table(
    import_sheet: ImportSheet, student: UserClient
) -> None:
    import_sheet(
        "rankings", RANKINGS_HEADER + "10007795,Law,=1,A Guide,2027\nLSE,law,1st,A Guide,2027"
    )

    table = student.get("/league-tables/CAH16-01").json()

    assert (table["publisher"], [row["rank"] for row in table["items"]]) == ("A Guide", [1, 1])
    assert student.get(COURSE_URL).json()["rank"] == 1


def test_a_course_sheet_adds_courses_and_withdraws_none(
    import_sheet: ImportSheet, student: UserClient
) -> None:
    import_sheet("courses", "ukprn,provider,course_code,title\n10007795,Leeds,F600,Geology")

    assert student.get("/courses").json()["totalCount"] == len(SAMPLE_COURSES) + 1


def test_the_starter_file_covers_every_subject(session: Session, student: UserClient) -> None:
    import_file(session, STARTER_FILE)

    assert all(item["courseCount"] for item in student.get("/course-subjects").json()["items"])


def test_the_starter_file_covers_every_region(session: Session, student: UserClient) -> None:
    import_file(session, STARTER_FILE)

    for region in Region:
        assert student.get("/courses", params={"regionCode": region.value}).json()["totalCount"] > 0
