from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from app.core.tables import Base, PydanticJson
from app.courses.rules import Availability, StudyMode
from app.courses.statistics import CourseStatistics

COURSE_ID_LENGTH = 36
UKPRN_LENGTH = 8
SUBJECT_CODE_LENGTH = 8
CODE_LENGTH = 64
NAME_LENGTH = 255
URL_LENGTH = 1000


def provider_ukprn_column(*, primary_key: bool = False) -> MappedColumn[str]:
    return mapped_column(ForeignKey("course_providers.ukprn"), primary_key=primary_key)


def course_id_column(*, primary_key: bool = False) -> MappedColumn[str]:
    """Declare a reference to a course. Courses are withdrawn, never deleted."""
    return mapped_column(ForeignKey("courses.id"), primary_key=primary_key)


class Provider(Base):
    """What the dataset says. The name and town that students see are editor content."""

    __tablename__ = "course_providers"

    ukprn: Mapped[str] = mapped_column(String(UKPRN_LENGTH), primary_key=True)
    legal_name: Mapped[str] = mapped_column(String(NAME_LENGTH))
    nation: Mapped[str | None] = mapped_column(String(20))
    website: Mapped[str | None] = mapped_column(String(URL_LENGTH))


class Course(Base):
    __tablename__ = "courses"

    id: Mapped[str] = mapped_column(String(COURSE_ID_LENGTH), primary_key=True)
    provider_ukprn: Mapped[str] = provider_ukprn_column()
    code: Mapped[str] = mapped_column(String(CODE_LENGTH))
    title: Mapped[str] = mapped_column(String(NAME_LENGTH))
    award: Mapped[str] = mapped_column(String(CODE_LENGTH))
    study_mode: Mapped[StudyMode]
    is_first_degree: Mapped[bool]
    year_count: Mapped[int | None]
    placement_year: Mapped[Availability]
    year_abroad: Mapped[Availability]
    foundation_year: Mapped[Availability]
    is_distance_only: Mapped[bool]
    url: Mapped[str | None] = mapped_column(String(URL_LENGTH))
    specialism_codes: Mapped[list[str]] = mapped_column(PydanticJson(list[str]))
    location_names: Mapped[list[str]] = mapped_column(PydanticJson(list[str]))
    statistics: Mapped[CourseStatistics] = mapped_column(PydanticJson(CourseStatistics))
    # Derived from `statistics`, so that building the search index need not parse it.
    estimated_tariff: Mapped[int | None]
    median_earnings: Mapped[int | None]
    is_withdrawn: Mapped[bool]


class Requirement(Base):
    """An entry requirement that the provider published and an editor loaded."""

    __tablename__ = "course_requirements"

    course_id: Mapped[str] = course_id_column(primary_key=True)
    points: Mapped[int]
    grades: Mapped[str | None] = mapped_column(String(NAME_LENGTH))
    required_subjects: Mapped[str | None] = mapped_column(String(NAME_LENGTH))
    entry_year: Mapped[int]
    source: Mapped[str] = mapped_column(String(NAME_LENGTH))


class CatalogueState(Base):
    """One row. Each API process rebuilds its search index when `version` changes."""

    __tablename__ = "course_catalogue_state"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    version: Mapped[UUID]
    # SHA-256 of the archive that was imported last.
    archive_digest: Mapped[str | None] = mapped_column(String(64))


class LeagueEntry(Base):
    """An imported entry has a publisher and year; a computed one has a score and figures."""

    __tablename__ = "league_entries"

    subject_code: Mapped[str] = mapped_column(String(SUBJECT_CODE_LENGTH), primary_key=True)
    is_imported: Mapped[bool] = mapped_column(primary_key=True)
    provider_ukprn: Mapped[str] = provider_ukprn_column(primary_key=True)
    rank: Mapped[int]

    publisher: Mapped[str | None] = mapped_column(String(NAME_LENGTH))
    year: Mapped[int | None]

    period: Mapped[str | None] = mapped_column(String(20))
    score: Mapped[float | None]
    continuation: Mapped[int | None]
    employment: Mapped[int | None]
    earnings: Mapped[int | None]
