"""Stores a release of courses in the caller's transaction."""

import hashlib
from collections.abc import Sequence
from dataclasses import asdict, dataclass
from pathlib import Path
from typing import Any

from rich.progress import Progress
from sqlalchemy import select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from app.core.tables import Base
from app.courses.content import COURSE_REFERENCE
from app.courses.importing.archive import read_archive
from app.courses.importing.course_sheet import read_course_sheet
from app.courses.importing.records import CourseRecord, ProviderRecord
from app.courses.importing.subjects import assign_subjects
from app.courses.models import Course, Provider
from app.courses.rankings.computation import recompute_league_tables
from app.courses.state import mark_catalogue_changed
from app.courses.statistics import estimate_tariff

WRITE_BATCH_SIZE = 1000


@dataclass(frozen=True)
class ImportSummary:
    course_count: int
    provider_count: int
    added_count: int
    withdrawn_count: int
    estimate_count: int
    unclassified_count: int
    league_table_count: int
    missing_tables: list[str]
    unknown_providers: list[ProviderRecord]


def compute_digest(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def import_courses(session: Session, path: Path, progress: Progress) -> ImportSummary:
    """Import a Discover Uni archive, or add to the catalogue from an editor's CSV file."""
    is_archive = path.suffix.lower() != ".csv"
    release = read_archive(path, progress) if is_archive else read_course_sheet(path)
    reference = COURSE_REFERENCE.get(session)
    assign_subjects(release.courses, reference)
    ukprns = sorted({course.ukprn for course in release.courses})
    providers = [release.providers[ukprn] for ukprn in ukprns]

    mark_catalogue_changed(session, compute_digest(path) if is_archive else None)
    stored_courses = dict(session.execute(select(Course.id, Course.is_withdrawn)).all())
    upsert_rows(session, Provider, [asdict(provider) for provider in providers], is_archive)
    task = progress.add_task("Saving courses", total=len(release.courses))
    imported_ids: set[str] = set()
    for start in range(0, len(release.courses), WRITE_BATCH_SIZE):
        rows = [build_row(course) for course in release.courses[start : start + WRITE_BATCH_SIZE]]
        upsert_rows(session, Course, rows, replace_existing=True)
        imported_ids.update(row["id"] for row in rows)
        progress.advance(task, len(rows))

    current_ids = {id_ for id_, is_withdrawn in stored_courses.items() if not is_withdrawn}
    vanished_ids = current_ids - imported_ids if is_archive else set()
    session.execute(update(Course).where(Course.id.in_(vanished_ids)).values(is_withdrawn=True))
    return ImportSummary(
        course_count=len(imported_ids),
        provider_count=len(providers),
        added_count=len(imported_ids - stored_courses.keys()),
        withdrawn_count=len(vanished_ids),
        estimate_count=sum(course.statistics.entrants is not None for course in release.courses),
        unclassified_count=sum(not course.specialism_codes for course in release.courses),
        league_table_count=recompute_league_tables(session),
        missing_tables=release.missing_tables,
        unknown_providers=[item for item in providers if item.ukprn not in reference.providers],
    )


def upsert_rows(
    session: Session, model: type[Base], rows: Sequence[dict[str, Any]], replace_existing: bool
) -> None:
    statement = insert(model)
    # Assigning only the key, which is each row's first column, leaves an existing row as it is.
    columns = list(rows[0]) if replace_existing else list(rows[0])[:1]
    assignments = {column: statement.inserted[column] for column in columns}
    session.connection().execute(statement.on_duplicate_key_update(assignments), rows)


def build_row(course: CourseRecord) -> dict[str, Any]:
    earnings = course.statistics.earnings
    return {
        "id": course.id,
        "provider_ukprn": course.ukprn,
        "code": course.code,
        "title": course.title,
        "award": course.award,
        "study_mode": course.study_mode,
        "is_first_degree": course.is_first_degree,
        "year_count": course.year_count,
        "placement_year": course.placement_year,
        "year_abroad": course.year_abroad,
        "foundation_year": course.foundation_year,
        "is_distance_only": course.is_distance_only,
        "url": course.url,
        "specialism_codes": course.specialism_codes,
        "location_names": course.location_names,
        "statistics": course.statistics,
        "estimated_tariff": estimate_tariff(course.statistics.entrants),
        "median_earnings": earnings.value if earnings else None,
        "is_withdrawn": False,
    }
