"""Imports the entry requirements that providers publish."""

import re
from collections import defaultdict
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.courses.importing.importer import upsert_rows
from app.courses.importing.provider_lookup import PROVIDER_COLUMN, ProviderLookup
from app.courses.importing.sheets import Cells, parse_sheet
from app.courses.models import Course, Requirement
from app.courses.rules import Availability, StudyMode
from app.courses.state import mark_catalogue_changed
from app.grades.content import QUALIFICATIONS

MAX_REQUIRED_POINTS = 400
A_LEVEL_ID = "a-level"
A_LEVEL_GRADE = r"A\*|[A-E]"

COLUMNS = {
    **PROVIDER_COLUMN,
    "course": ("course code", "kiscourseid", "code", "course title", "title"),
    "points": ("tariff", "tariff points", "ucas points"),
    "grades": ("offer", "typical offer", "a levels"),
    "required_subjects": ("subjects",),
    "entry_year": ("year",),
    "source": (),
}
REQUIRED_COLUMNS = ("provider", "course", "entry_year", "source")


def parse_points(cells: Cells, a_level_points: Mapping[str, int]) -> int:
    """Return the `points` cell or, when it is blank, the total of A level `grades`."""
    if (points := cells.find_number("points", 0, MAX_REQUIRED_POINTS)) is not None:
        return points
    grades = (cells.find_text("grades") or "").replace(" ", "").upper()
    # A BTEC profile such as "DDD" reads like A levels but is worth twice as much.
    if not re.fullmatch(f"({A_LEVEL_GRADE}){{2,4}}", grades) or set(grades) == {"D"}:
        raise cells.build_error("points", "a number, unless grades holds A levels such as A*AB")
    return sum(a_level_points[grade] for grade in re.findall(A_LEVEL_GRADE, grades))


def index_courses(session: Session) -> dict[tuple[str, str], set[str]]:
    """Return course ids by UKPRN and by code or name ("Law LLB"), in lower case."""
    statement = select(
        Course.id,
        Course.provider_ukprn,
        Course.code,
        Course.title,
        Course.award,
        Course.study_mode,
        Course.foundation_year,
    )
    course_ids = defaultdict(set)
    for course in session.execute(statement):
        course_ids[course.provider_ukprn, course.code.casefold()].add(course.id)
        # Part-time and foundation-year courses share the name but ask for other grades.
        if (
            course.study_mode is StudyMode.FULL_TIME
            and course.foundation_year is not Availability.COMPULSORY
        ):
            name = f"{course.title} {course.award}".strip()
            course_ids[course.provider_ukprn, name.casefold()].add(course.id)
    return course_ids


def import_requirements(session: Session, path: Path) -> int:
    """Add or replace requirements, and return the number of courses that they cover."""
    mark_catalogue_changed(session)
    providers = ProviderLookup(session)
    a_level = next(item for item in QUALIFICATIONS.get(session).items if item.id == A_LEVEL_ID)
    a_level_points = {item.grade: item.points for item in a_level.grades}
    course_ids = index_courses(session)

    def parse_row(cells: Cells) -> dict[str, dict[str, Any]]:
        key = (providers.get_ukprn(cells), cells.get_text("course").casefold())
        if key not in course_ids:
            raise cells.build_error(
                "course", "one of the provider's course codes, or a title and award"
            )
        values = {
            "points": parse_points(cells, a_level_points),
            "grades": cells.find_text("grades"),
            "required_subjects": cells.find_text("required_subjects"),
            "entry_year": cells.get_year("entry_year"),
            "source": cells.get_text("source"),
        }
        return {course_id: {"course_id": course_id, **values} for course_id in course_ids[key]}

    rows = parse_sheet(path, COLUMNS, REQUIRED_COLUMNS, parse_row)
    upsert_rows(session, Requirement, list(rows.values()), replace_existing=True)
    return len(rows)
