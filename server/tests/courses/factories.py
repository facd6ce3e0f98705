"""A small Discover Uni archive. The providers are real; the courses and figures are made up."""

import csv
import io
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

from rich.progress import Progress
from sqlalchemy.orm import Session

from app.courses.importing.archive import BAND_COLUMNS
from app.courses.importing.importer import ImportSummary, import_courses
from app.courses.importing.records import CourseRecord
from app.courses.rules import StudyMode
from app.courses.statistics import BAND_EDGES
from tests.support.client import UserClient

Table = list[dict[str, object]]

LEEDS = "10007795"
KINGS = "10003645"
GOLDSMITHS = "10002718"
NORTHUMBRIA = "10001282"
COVENTRY = "10001726"
LSE = "10004063"
OXFORD = "10007774"
CAMBRIDGE = "10007788"
UNKNOWN_PROVIDER = "10999999"
LEGAL_NAMES = {
    NORTHUMBRIA: "University of Northumbria at Newcastle",
    UNKNOWN_PROVIDER: "Glen Institute Limited",
}

LAW = "CAH16-01-01"
PSYCHOLOGY = "CAH04-01-01"
MEDICINE = "CAH01-01-02"
AWARD_CODES = {"BA": "000", "BSc": "021", "MBChB": "054"}


@dataclass(frozen=True)
class SampleCourse:
    """`tariff` is the estimate that the course's entrants give: a multiple of 8 from 56."""

    code: str
    ukprn: str
    title: str
    subjects: tuple[str, ...] = ()
    tariff: int | None = None
    outcome_percentage: int | None = None
    award: str = "BSc"
    study_mode: StudyMode = StudyMode.FULL_TIME
    has_placement_year: bool = False
    location_name: str = "Main campus"

    @property
    def id(self) -> str:
        return CourseRecord(self.ukprn, self.code, self.study_mode, self.title).id


SAMPLE_COURSES = {
    course.code: course
    for course in [
        SampleCourse("law-lse", LSE, "Law", (LAW,), 168, 98),
        SampleCourse("law-kings", KINGS, "Law", (LAW,), 152, 95),
        SampleCourse("law-leeds", LEEDS, "Law", (LAW,), 128, 90),
        SampleCourse(
            "law-northumbria", NORTHUMBRIA, "Law", (LAW,), 112, 85, has_placement_year=True
        ),
        SampleCourse("law-coventry", COVENTRY, "Law", (LAW,), 104, 80),
        SampleCourse("law-part-time", COVENTRY, "Law", (LAW,), study_mode=StudyMode.PART_TIME),
        SampleCourse("french-law", LEEDS, "French with Law", (LAW, "CAH19-04-01"), 136),
        SampleCourse("psychology-leeds", LEEDS, "Psychology", (PSYCHOLOGY,), 144),
        SampleCourse("psychology-kings", KINGS, "Psychology", (PSYCHOLOGY,), 152),
        SampleCourse("design", GOLDSMITHS, "Design", ("CAH25-01-03",), 120, award="BA"),
        SampleCourse("ai", KINGS, "Artificial Intelligence", ("CAH11-01-05",), 160),
        SampleCourse("software", NORTHUMBRIA, "Software Engineering", ("CAH11-01-04",), 120),
        SampleCourse("pe", NORTHUMBRIA, "Physical Education", ("CAH03-02-01",), 112),
        SampleCourse("performance", GOLDSMITHS, "Performance", ("CAH25-02-03",), 120),
        SampleCourse("maths-oxford", OXFORD, "Mathematics", ("CAH09-01-01",), 168),
        SampleCourse("maths-cambridge", CAMBRIDGE, "Mathematics", ("CAH09-01-01",), 168),
        SampleCourse(
            "fashion", COVENTRY, "Fashion", ("CAH25-01-03",), location_name="London Campus"
        ),
        SampleCourse("forestry", UNKNOWN_PROVIDER, "Forestry"),
        *(
            SampleCourse(f"medicine-{index}", ukprn, "Medicine", (MEDICINE,), award="MBChB")
            for index, ukprn in enumerate([LEEDS, KINGS, OXFORD, NORTHUMBRIA, COVENTRY])
        ),
    ]
}


def get_course_id(code: str) -> str:
    return SAMPLE_COURSES[code].id


def build_bands(tariff: int) -> dict[str, int]:
    """Put the 33rd percentile in the middle of `tariff`'s band, or on its lower edge."""
    band_index = max(index for index, edge in enumerate(BAND_EDGES) if edge <= tariff)
    percentages = dict.fromkeys(BAND_COLUMNS, 0)
    if tariff == BAND_EDGES[band_index]:
        percentages |= {BAND_COLUMNS[band_index - 1]: 33, BAND_COLUMNS[band_index]: 67}
    else:
        percentages |= {BAND_COLUMNS[band_index]: 66, BAND_COLUMNS[band_index + 1]: 34}
    return percentages


def build_tables(courses: Sequence[SampleCourse]) -> dict[str, Table]:
    tables: dict[str, Table] = {
        "KISAIM": [{"KISAIMCODE": code, "KISAIMLABEL": name} for name, code in AWARD_CODES.items()]
    }

    def add_row(table: str, row: Mapping[str, object]) -> None:
        tables.setdefault(table, []).append(dict(row))

    for course in courses:
        provider = {"PUBUKPRN": course.ukprn, "UKPRN": course.ukprn}
        mode = "02" if course.study_mode is StudyMode.PART_TIME else "01"
        key = {**provider, "KISCOURSEID": course.code, "KISMODE": mode}
        legal_name = LEGAL_NAMES.get(course.ukprn, "Legal Name")
        details = {"LEGAL_NAME": legal_name, "PROVURL": "example.ac.uk", "PUBUKPRNCOUNTRY": "XH"}
        add_row("INSTITUTION", provider | details)
        add_row(
            "KISCOURSE",
            {
                **key,
                "TITLE": course.title,
                "KISAIMCODE": AWARD_CODES[course.award],
                "SANDWICH": int(course.has_placement_year),
                "CRSEURL": f"https://example.ac.uk/{course.code}",
            },
        )
        add_row("LOCATION", {**provider, "LOCID": course.code, "LOCNAME": course.location_name})
        add_row("COURSELOCATION", {**key, "LOCID": course.code})
        for subject in course.subjects:
            add_row("SBJ", {**key, "SBJ": subject})
        if course.tariff is not None:
            add_row("TARIFF", {**key, "TARPOP": 50, "TARAGG": 14, **build_bands(course.tariff)})
        if (percentage := course.outcome_percentage) is not None:
            add_row("CONTINUATION", {**key, "CONTPOP": 50, "UCONT": percentage})
            add_row("EMPLOYMENT", {**key, "EMPPOP": 50, "WORKSTUDY": percentage})
            add_row("GOSALARY", {**key, "GOSALPOP": 50, "GOINSTMED": percentage * 300})
    return tables


def write_archive(path: Path, tables: Mapping[str, Table], directory: str = "") -> Path:
    with ZipFile(path, "w", ZIP_DEFLATED) as archive:
        for name, rows in tables.items():
            text = io.StringIO()
            writer = csv.DictWriter(text, list(rows[0]))
            writer.writeheader()
            writer.writerows(rows)
            archive.writestr(f"{directory}{name}.csv", text.getvalue())
    return path


def import_file(session: Session, path: Path) -> ImportSummary:
    summary = import_courses(session, path, Progress(disable=True))
    session.commit()
    return summary


def import_sample_courses(
    session: Session, directory: Path, without_code: str | None = None
) -> ImportSummary:
    courses = [course for course in SAMPLE_COURSES.values() if course.code != without_code]
    return import_file(session, write_archive(directory / "courses.zip", build_tables(courses)))


def save_120_points(student: UserClient) -> None:
    subjects = ["Law", "Psychology", "Maths"]
    grades = [{"subject": name, "qualificationId": "a-level", "grade": "B"} for name in subjects]
    student.put("/grades", json={"grades": grades}).raise_for_status()
