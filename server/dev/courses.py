"""Fills the development course catalogue."""

import sys
from pathlib import Path

from pydantic_settings import BaseSettings
from sqlalchemy import select

from app.core.database import open_transaction
from app.core.settings import CONTENT_DIRECTORY, SERVER_DIRECTORY, Settings
from app.courses.cli import import_course_file
from app.courses.importing.importer import compute_digest
from app.courses.models import Course
from app.courses.state import get_archive_digest

STARTER_FILE = CONTENT_DIRECTORY / "courses" / "starter.csv"


class CourseSettings(BaseSettings):
    model_config = Settings.model_config

    discover_uni_archive: Path | None = None


def find_full_archive() -> Path | None:
    """Return DISCOVER_UNI_ARCHIVE. A relative path starts at the repository's root."""
    path = CourseSettings().discover_uni_archive
    return SERVER_DIRECTORY.parent / path.expanduser() if path else None


def load_courses() -> None:
    """Import the named archive unless it was the last one imported, or else the starter file."""
    archive = find_full_archive()
    if archive is not None and not archive.is_file():
        sys.exit(f"DISCOVER_UNI_ARCHIVE names {archive}, which is not a file.")
    with open_transaction() as session:
        has_courses = session.scalar(select(Course.id).limit(1)) is not None
        imported_digest = get_archive_digest(session)
    if archive is not None and compute_digest(archive) != imported_digest:
        import_course_file(archive)
    elif not has_courses:
        import_course_file(STARTER_FILE)
