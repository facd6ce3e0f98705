"""A course as lists show it: everything that search needs, with no database session."""

from dataclasses import dataclass

from app.core.vocabulary import Region
from app.courses.rules import Availability, StudyMode


@dataclass(frozen=True, slots=True)
class CourseListing:
    """The first of `towns` and of `subject_codes` is the main one; `rank` is in that subject."""

    id: str
    title: str
    award: str
    provider_ukprn: str
    provider_name: str
    provider_other_names: tuple[str, ...]
    towns: tuple[str, ...]
    region_codes: tuple[Region, ...]
    subject_codes: tuple[str, ...]
    specialism_codes: tuple[str, ...]
    specialism_names: tuple[str, ...]
    study_mode: StudyMode
    year_count: int | None
    placement_year: Availability
    foundation_year: Availability
    is_distance_only: bool
    tariff: int | None
    is_tariff_estimated: bool
    rank: int | None
    median_earnings: int | None
    is_withdrawn: bool

    @property
    def full_title(self) -> str:
        return f"{self.title} at {self.provider_name}"
