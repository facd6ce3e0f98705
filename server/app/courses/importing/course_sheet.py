"""The editors' CSV format for courses, which the starter file also uses."""

import re
from pathlib import Path

from app.courses.importing.records import CourseRecord, ProviderRecord, Release
from app.courses.importing.sheets import Cells, parse_sheet
from app.courses.models import CODE_LENGTH
from app.courses.rules import Availability, StudyMode
from app.courses.statistics import (
    BAND_COUNT,
    CourseStatistics,
    EntrantPoints,
    Figure,
    pool_entrants,
)

MAX_FIGURE_VALUES = {
    "continuation": 100,
    "employment": 100,
    "skilled_work": 100,
    "earnings": 500_000,
}
MAX_COHORT_SIZE = 1_000_000
MAX_YEAR_COUNT = 10
LOCATION_SEPARATOR = "|"

REQUIRED_COLUMNS = ("ukprn", "provider", "course_code", "title")
COLUMNS: dict[str, tuple[str, ...]] = {
    "ukprn": ("pubukprn",),
    "provider": ("provider name", "university", "institution"),
    "course_code": ("kiscourseid", "code"),
    "title": ("course title", "course"),
    "study_mode": ("mode",),
    "award": ("qualification",),
    **dict.fromkeys(("first_degree", "years", "subjects", "locations", "url"), ()),
    **dict.fromkeys(("placement_year", "year_abroad", "foundation_year", "distance_only"), ()),
    **dict.fromkeys(("provider_website", "nation"), ()),
    **{
        f"{figure}{suffix}": ()
        for figure in ("entrants", *MAX_FIGURE_VALUES)
        for suffix in ("", "_cohort", "_period", "_scope")
    },
}
BOOLEANS = {"yes": True, "no": False, "true": True, "false": False}
AVAILABILITIES = {availability.value: availability for availability in Availability}
STUDY_MODES = {study_mode.value: study_mode for study_mode in StudyMode}
SCOPES = {"course": True, "subject": False}
NATIONS = {name: name for name in ("England", "Scotland", "Wales", "Northern Ireland")}


def read_course_sheet(path: Path) -> Release:
    providers: dict[str, ProviderRecord] = {}

    def parse_row(cells: Cells) -> dict[str, CourseRecord]:
        provider = parse_provider(cells)
        providers.setdefault(provider.ukprn, provider)
        course = parse_course(cells, provider.ukprn)
        return {course.id: course}

    courses = parse_sheet(path, COLUMNS, REQUIRED_COLUMNS, parse_row)
    return Release(providers, list(courses.values()))


def parse_provider(cells: Cells) -> ProviderRecord:
    return ProviderRecord(
        ukprn=str(cells.get_number("ukprn", 10_000_000, 99_999_999)),
        legal_name=cells.get_text("provider"),
        nation=cells.get_choice("nation", NATIONS, "") or None,
        website=cells.find_url("provider_website"),
    )


def parse_course(cells: Cells, ukprn: str) -> CourseRecord:
    subjects = (cells.find_text("subjects") or "").upper().split()
    if not all(re.fullmatch(r"CAH\d\d(-\d\d){1,2}", code) for code in subjects):
        raise cells.build_error("subjects", "CAH codes with spaces between, such as CAH16-01-01")
    locations = (cells.find_text("locations") or "").split(LOCATION_SEPARATOR)
    return CourseRecord(
        ukprn=ukprn,
        code=cells.get_text("course_code", CODE_LENGTH),
        study_mode=cells.get_choice("study_mode", STUDY_MODES, StudyMode.FULL_TIME),
        title=cells.get_text("title"),
        award=cells.find_text("award", CODE_LENGTH) or "",
        is_first_degree=cells.get_choice("first_degree", BOOLEANS, True),
        year_count=cells.find_number("years", 1, MAX_YEAR_COUNT),
        placement_year=cells.get_choice("placement_year", AVAILABILITIES, Availability.NONE),
        year_abroad=cells.get_choice("year_abroad", AVAILABILITIES, Availability.NONE),
        foundation_year=cells.get_choice("foundation_year", AVAILABILITIES, Availability.NONE),
        is_distance_only=cells.get_choice("distance_only", BOOLEANS, False),
        url=cells.find_url("url"),
        specialism_codes=subjects,
        location_names=[name.strip() for name in locations if name.strip()],
        statistics=CourseStatistics(
            entrants=parse_entrants(cells),
            **{name: parse_figure(cells, name) for name in MAX_FIGURE_VALUES},
        ),
    )


def parse_sample(cells: Cells, figure_name: str) -> tuple[int, str, bool]:
    """Return a figure's cohort size, period and scope. A figure without a period is refused."""
    period = cells.get_text(f"{figure_name}_period")
    if not re.fullmatch(r"\d{4}-\d\d", period):
        raise cells.build_error(f"{figure_name}_period", "academic years such as 2022-23")
    return (
        cells.find_number(f"{figure_name}_cohort", 0, MAX_COHORT_SIZE) or 0,
        period,
        cells.get_choice(f"{figure_name}_scope", SCOPES, True),
    )


def parse_figure(cells: Cells, name: str) -> Figure | None:
    value = cells.find_number(name, 0, MAX_FIGURE_VALUES[name])
    return None if value is None else Figure(value, *parse_sample(cells, name))


def parse_entrants(cells: Cells) -> EntrantPoints | None:
    if (text := cells.find_text("entrants")) is None:
        return None
    shares = text.split()
    if len(shares) != BAND_COUNT or not all(re.fullmatch(r"\d{1,3}(\.\d+)?", s) for s in shares):
        raise cells.build_error("entrants", f"{BAND_COUNT} percentages with spaces between")
    return pool_entrants(
        [EntrantPoints(tuple(map(float, shares)), *parse_sample(cells, "entrants"))]
    )
