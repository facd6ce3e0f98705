from typing import Annotated

from pydantic import Field, StringConstraints

from app.core.pagination import MAX_OFFSET, MAX_PAGE_SIZE, Page
from app.core.schemas import ApiModel, RequestModel, Slug
from app.core.vocabulary import Region
from app.courses.models import COURSE_ID_LENGTH, UKPRN_LENGTH
from app.courses.rules import MAX_COMPARED_COURSES, Availability, Fit, StudyMode
from app.courses.search.schema import CourseSort

MAX_QUERY_LENGTH = 200
MAX_POINTS = 1000

CourseId = Annotated[str, StringConstraints(min_length=1, max_length=COURSE_ID_LENGTH)]


class CourseFilters(ApiModel):
    query: str = Field("", max_length=MAX_QUERY_LENGTH)
    subject_code: str | None = Field(None, max_length=20)
    career_id: Slug | None = None
    region_code: Region | None = None
    provider_ukprn: str | None = Field(None, max_length=UKPRN_LENGTH)
    min_tariff: int | None = Field(None, ge=0, le=MAX_POINTS)
    max_tariff: int | None = Field(None, ge=0, le=MAX_POINTS)
    study_mode: StudyMode | None = None
    has_placement_year: bool = False
    sort: CourseSort = CourseSort.RELEVANCE
    limit: int = Field(20, ge=1, le=MAX_PAGE_SIZE)
    offset: int = Field(0, ge=0, le=MAX_OFFSET)


class CourseSummary(ApiModel):
    id: str
    title: str
    award: str
    provider_ukprn: str
    provider_name: str
    towns: list[str]
    region_codes: list[Region]
    art: str
    study_mode: StudyMode
    year_count: int | None
    placement_year: Availability
    foundation_year: Availability
    is_distance_only: bool
    tariff: int | None
    is_tariff_estimated: bool
    fit: Fit
    rank: int | None
    median_earnings: int | None
    is_withdrawn: bool


class CoursePage(Page[CourseSummary]):
    student_points: int | None


class CourseSubject(ApiModel):
    code: str
    name: str
    art: str
    course_count: int
    has_league_table: bool


class FitGroup(ApiModel):
    """Both subjects are null when none of the student's subjects leads to a course subject."""

    school_subject: str | None
    subject: CourseSubject | None
    courses: list[CourseSummary]


class StrongestFits(ApiModel):
    student_points: int | None
    groups: list[FitGroup]


class CourseRequirement(ApiModel):
    points: int
    grades: str | None
    required_subjects: str | None
    entry_year: int
    source: str


class CourseFigure(ApiModel):
    value: int
    cohort_size: int
    period: str
    is_course_level: bool


class PointsBand(ApiModel):
    min_points: int
    max_points: int | None
    percentage: float


class EntrantDistribution(ApiModel):
    bands: list[PointsBand]
    median_points: int
    cohort_size: int
    period: str
    is_course_level: bool


class CourseRank(ApiModel):
    """`subject_name` is null for the overall table, and `publisher` for the app's own tables."""

    subject_code: str
    subject_name: str | None
    rank: int
    ranked_count: int
    publisher: str | None
    year: int | None


class RelatedCareer(ApiModel):
    id: str
    title: str
    art: str


class CourseDetail(CourseSummary):
    student_points: int | None
    subject_names: list[str]
    year_abroad: Availability
    url: str | None
    provider_website: str | None
    is_selective: bool
    requirement: CourseRequirement | None
    entrants: EntrantDistribution | None
    continuation: CourseFigure | None
    employment: CourseFigure | None
    skilled_work: CourseFigure | None
    earnings: CourseFigure | None
    ranks: list[CourseRank]
    related_careers: list[RelatedCareer]
    is_explored: bool


class ComparisonRequest(RequestModel):
    course_ids: list[CourseId] = Field(min_length=2, max_length=MAX_COMPARED_COURSES)
