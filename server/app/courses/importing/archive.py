"""Joins the tables of HESA's Discover Uni dataset into course records."""

import re
from collections import defaultdict
from collections.abc import Iterator
from functools import lru_cache
from pathlib import Path

from rich.progress import Progress

from app.courses.importing.archive_tables import (
    ArchiveError,
    ArchiveTables,
    CellFormat,
    open_archive,
)
from app.courses.importing.records import (
    CourseRecord,
    ProviderRecord,
    Release,
    normalize_url,
)
from app.courses.models import CODE_LENGTH, NAME_LENGTH, UKPRN_LENGTH
from app.courses.rules import Availability, StudyMode, find_clinical_field
from app.courses.statistics import (
    BAND_EDGES,
    EARNINGS_STEP,
    EntrantPoints,
    Figure,
    pool_entrants,
    pool_figures,
)

Row = dict[str, str]
CourseKey = tuple[str, str, StudyMode]

KEY_COLUMNS = ("PUBUKPRN", "KISCOURSEID", "KISMODE")
BAND_COLUMNS = ("T001", *(f"T{edge:03}" for edge in BAND_EDGES[1:-1]))
REQUIRED_TABLES = ("KISCOURSE", "INSTITUTION")
# CourseStatistics attribute: (table, prefix of its common columns, value column).
FIGURE_SOURCES = {
    "continuation": ("CONTINUATION", "CONT", "UCONT"),
    "employment": ("EMPLOYMENT", "EMP", "WORKSTUDY"),
    "skilled_work": ("JOBTYPE", "JOB", "PROFMAN"),
    "earnings": ("GOSALARY", "GOSAL", "GOINSTMED"),
}
OPTIONAL_TABLES = (
    *("KISAIM", "SBJ", "LOCATION", "COURSELOCATION", "TARIFF"),
    *(table for table, _, _ in FIGURE_SOURCES.values()),
)
MIN_CLINICAL_YEARS = 4
NATIONS = {"XF": "England", "XG": "Northern Ireland", "XH": "Scotland", "XI": "Wales"}
AVAILABILITIES = {"1": Availability.OPTIONAL, "2": Availability.COMPULSORY}

INTEGER_COLUMNS = (
    *("KISMODE", "KISLEVEL", "KISAIMCODE", "NUMSTAGE", "SANDWICH", "YEARABROAD", "FOUNDATION"),
    *("DISTANCE", "TARPOP", *BAND_COLUMNS),
    *(column for _, _, column in FIGURE_SOURCES.values()),
    *(f"{prefix}POP" for _, prefix, _ in FIGURE_SOURCES.values()),
)
# A cell without a digit is a suppressed value, such as "NA".
INTEGER_FORMAT = CellFormat(re.compile(r"[0-9]{1,9}|\D*"), "a whole number")
UKPRN_FORMAT = CellFormat(re.compile(f"[0-9]{{{UKPRN_LENGTH}}}"), f"{UKPRN_LENGTH} digits")
CELL_FORMATS = {"PUBUKPRN": UKPRN_FORMAT, **dict.fromkeys(INTEGER_COLUMNS, INTEGER_FORMAT)}


def read_archive(path: Path, progress: Progress) -> Release:
    with open_archive(path, CELL_FORMATS, progress) as tables:
        for table in REQUIRED_TABLES:
            if not tables.has_table(table):
                raise ArchiveError(
                    f"{path.name} has no {table}.csv, so it is not a Discover Uni dataset."
                )
        providers = read_providers(tables)
        courses = read_courses(tables)
        add_subjects(tables, courses)
        add_locations(tables, courses)
        add_entrants(tables, courses)
        add_figures(tables, courses)
        missing_tables = [table for table in OPTIONAL_TABLES if not tables.has_table(table)]
    if not courses:
        raise ArchiveError("KISCOURSE.csv lists no courses.")
    for course in courses.values():
        providers.setdefault(course.ukprn, ProviderRecord(course.ukprn, f"UKPRN {course.ukprn}"))
    return Release(providers, list(courses.values()), missing_tables)


@lru_cache(maxsize=4096)
def parse_integer(text: str) -> int | None:
    """Return None for a blank or suppressed value, such as "NA"."""
    return int(text) if text.isdecimal() else None


def collapse_spaces(text: str) -> str:
    return " ".join(text.split())


def get_course_key(row: Row) -> CourseKey:
    study_mode = StudyMode.PART_TIME if parse_integer(row["KISMODE"]) == 2 else StudyMode.FULL_TIME
    return row["PUBUKPRN"], row["KISCOURSEID"], study_mode


def parse_year_count(row: Row, award: str) -> int | None:
    """Read NUMSTAGE as years, unless it is too few for a clinical degree."""
    stage_count = parse_integer(row.get("NUMSTAGE", ""))
    if stage_count and stage_count < MIN_CLINICAL_YEARS and find_clinical_field("", award):
        return None
    return stage_count


def read_providers(tables: ArchiveTables) -> dict[str, ProviderRecord]:
    return {
        row["PUBUKPRN"]: ProviderRecord(
            ukprn=row["PUBUKPRN"],
            legal_name=collapse_spaces(row["LEGAL_NAME"])[:NAME_LENGTH],
            nation=NATIONS.get(row.get("PUBUKPRNCOUNTRY") or row.get("COUNTRY", "")),
            website=normalize_url(row.get("PROVURL", "")),
        )
        for row in tables.read_rows("INSTITUTION", ("PUBUKPRN", "LEGAL_NAME"))
        if row["LEGAL_NAME"]
    }


def read_courses(tables: ArchiveTables) -> dict[CourseKey, CourseRecord]:
    awards = {
        parse_integer(row["KISAIMCODE"]): collapse_spaces(row["KISAIMLABEL"])
        for row in tables.read_rows("KISAIM", ("KISAIMCODE", "KISAIMLABEL"))
    }
    courses = {}
    for row in tables.read_rows("KISCOURSE", (*KEY_COLUMNS, "TITLE")):
        ukprn, code, study_mode = key = get_course_key(row)
        title = collapse_spaces(row["TITLE"]) or collapse_spaces(row.get("TITLEW", ""))
        if not 0 < len(code) <= CODE_LENGTH or not title:
            raise ArchiveError(
                f"KISCOURSE.csv has an invalid course: PUBUKPRN={ukprn!r}, "
                f"KISCOURSEID={code!r}, TITLE={title!r}."
            )
        award = awards.get(parse_integer(row.get("KISAIMCODE", "")), "")
        courses[key] = CourseRecord(
            ukprn=ukprn,
            code=code,
            study_mode=study_mode,
            title=title[:NAME_LENGTH],
            award=award,
            is_first_degree=parse_integer(row.get("KISLEVEL", "")) != 4,
            year_count=parse_year_count(row, award),
            placement_year=AVAILABILITIES.get(row.get("SANDWICH", ""), Availability.NONE),
            year_abroad=AVAILABILITIES.get(row.get("YEARABROAD", ""), Availability.NONE),
            foundation_year=AVAILABILITIES.get(row.get("FOUNDATION", ""), Availability.NONE),
            is_distance_only=row.get("DISTANCE") == "1",
            url=normalize_url(row.get("CRSEURL", "")),
        )
    return courses


def join_rows(
    tables: ArchiveTables, courses: dict[CourseKey, CourseRecord], table: str, *columns: str
) -> Iterator[tuple[CourseKey, Row]]:
    """Yield the rows of a child table that belong to a listed course."""
    for row in tables.read_rows(table, (*KEY_COLUMNS, *columns)):
        key = get_course_key(row)
        if key in courses:
            yield key, row


def add_subjects(tables: ArchiveTables, courses: dict[CourseKey, CourseRecord]) -> None:
    for key, row in join_rows(tables, courses, "SBJ", "SBJ"):
        if row["SBJ"]:
            courses[key].specialism_codes.append(row["SBJ"])


def add_locations(tables: ArchiveTables, courses: dict[CourseKey, CourseRecord]) -> None:
    location_names = {
        (row["UKPRN"], row["LOCID"]): collapse_spaces(row["LOCNAME"])
        for row in tables.read_rows("LOCATION", ("UKPRN", "LOCID", "LOCNAME"))
    }
    for key, row in join_rows(tables, courses, "COURSELOCATION", "UKPRN", "LOCID"):
        if location_name := location_names.get((row["UKPRN"], row["LOCID"])):
            courses[key].location_names.append(location_name)


def get_sample(row: Row, prefix: str) -> tuple[int, str, bool]:
    """Return a row's cohort size, period and whether it describes the course alone."""
    return (
        parse_integer(row.get(f"{prefix}POP", "")) or 0,
        row.get(f"{prefix}AGGYEAR", ""),
        row.get(f"{prefix}AGG", "").endswith("4"),
    )


def add_entrants(tables: ArchiveTables, courses: dict[CourseKey, CourseRecord]) -> None:
    rows_by_course = defaultdict(list)
    subject_codes = defaultdict(list)
    for key, row in join_rows(tables, courses, "TARIFF", *BAND_COLUMNS):
        percentages = tuple(parse_integer(row[column]) or 0 for column in BAND_COLUMNS)
        rows_by_course[key].append(EntrantPoints(percentages, *get_sample(row, "TAR")))
        if row.get("TARSBJ"):
            subject_codes[key].append(row["TARSBJ"])
    for key, rows in rows_by_course.items():
        course = courses[key]
        course.statistics.entrants = pool_entrants(rows)
        # SBJ.csv can lag behind KISCOURSE.csv; a pooled figure names the course's subject too.
        course.specialism_codes = course.specialism_codes or subject_codes[key]


def add_figures(tables: ArchiveTables, courses: dict[CourseKey, CourseRecord]) -> None:
    for attribute, (table, prefix, column) in FIGURE_SOURCES.items():
        rows_by_course = defaultdict(list)
        for key, row in join_rows(tables, courses, table, column):
            if (value := parse_integer(row[column])) is not None:
                rows_by_course[key].append(Figure(value, *get_sample(row, prefix)))
        for key, rows in rows_by_course.items():
            step = EARNINGS_STEP if attribute == "earnings" else 1
            setattr(courses[key].statistics, attribute, pool_figures(rows, step))
