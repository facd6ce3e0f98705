"""What the archive reader and the spreadsheet reader both hand to the importer."""

import uuid
from dataclasses import dataclass, field

from app.courses.models import URL_LENGTH
from app.courses.rules import Availability, StudyMode
from app.courses.statistics import CourseStatistics

COURSE_ID_NAMESPACE = uuid.UUID("5d0c6f0e-6a57-4d0b-9a3c-2f6f1f0b7c41")


@dataclass(frozen=True, slots=True)
class ProviderRecord:
    ukprn: str
    legal_name: str
    nation: str | None = None
    website: str | None = None


@dataclass(slots=True)
class CourseRecord:
    ukprn: str
    code: str
    study_mode: StudyMode
    title: str
    award: str = ""
    is_first_degree: bool = True
    year_count: int | None = None
    placement_year: Availability = Availability.NONE
    year_abroad: Availability = Availability.NONE
    foundation_year: Availability = Availability.NONE
    is_distance_only: bool = False
    url: str | None = None
    specialism_codes: list[str] = field(default_factory=list)
    location_names: list[str] = field(default_factory=list)
    statistics: CourseStatistics = field(default_factory=CourseStatistics)

    @property
    def id(self) -> str:
        """Derived from HESA's course key, so every import gives a course the same id."""
        return str(uuid.uuid5(COURSE_ID_NAMESPACE, f"{self.ukprn}/{self.code}/{self.study_mode}"))


@dataclass(slots=True)
class Release:
    providers: dict[str, ProviderRecord]
    courses: list[CourseRecord]
    missing_tables: list[str] = field(default_factory=list)


def normalize_url(text: str) -> str | None:
    """Return a web address with a scheme, or None when `text` is not a web address."""
    url = text.strip()
    if url.lower().startswith(("http://", "https://")):
        return url if len(url) <= URL_LENGTH else None
    host = url.split("/")[0]
    if "." not in host or ":" in host or " " in url:
        return None
    return normalize_url(f"https://{url}")
