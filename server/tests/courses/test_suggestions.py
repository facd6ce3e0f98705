from pathlib import Path

import pytest
from sqlalchemy.orm import Session

from app.core.vocabulary import Region
from app.courses.snapshot import get_snapshot
from app.courses.suggestions import suggest_courses
from tests.courses.factories import (
    LAW,
    LEEDS,
    NORTHUMBRIA,
    SampleCourse,
    build_tables,
    import_file,
    write_archive,
)

GLASGOW = "10007794"


@pytest.fixture(autouse=True)
def law_courses(session: Session, tmp_path: Path) -> None:
    courses = [
        SampleCourse("good-fit-leeds", LEEDS, "Law", (LAW,), 120),
        SampleCourse("good-fit-glasgow", GLASGOW, "Scots Law", (LAW,), 120),
        SampleCourse("safe-northumbria", NORTHUMBRIA, "Law", (LAW,), 104),
    ]
    import_file(session, write_archive(tmp_path / "courses.zip", build_tables(courses)))


def suggest_providers(session: Session, home_region: Region) -> list[str]:
    listings = suggest_courses(get_snapshot(session).index, None, 120, home_region)
    return [listing.provider_ukprn for listing in listings]


def test_a_student_in_scotland_gets_a_scottish_course_first(session: Session) -> None:
    assert suggest_providers(session, Region.SCOTLAND)[0] == GLASGOW


def test_a_fit_without_a_scottish_course_comes_from_elsewhere(session: Session) -> None:
    assert suggest_providers(session, Region.SCOTLAND)[1] == NORTHUMBRIA
