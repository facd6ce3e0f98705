"""A course's full page, and the rewards for reading and comparing courses."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from app.careers.service import list_careers
from app.core.errors import InvalidInputError
from app.courses.listing import CourseListing
from app.courses.models import Course, Requirement
from app.courses.rankings.rules import OVERALL
from app.courses.rules import find_clinical_field, is_selective
from app.courses.schemas import (
    CourseDetail,
    CourseRank,
    EntrantDistribution,
    PointsBand,
    RelatedCareer,
)
from app.courses.search.text import contains_phrase
from app.courses.service import summarize_course
from app.courses.snapshot import CatalogueSnapshot, get_snapshot
from app.courses.statistics import BAND_COUNT, BAND_EDGES, EntrantPoints, compute_quantile
from app.grades.service import get_tariff_points
from app.progression.queries import has_activity
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User

MAX_RELATED_CAREERS = 8


def describe_entrants(entrants: EntrantPoints) -> EntrantDistribution:
    total = sum(entrants.percentages)
    return EntrantDistribution(
        bands=[
            PointsBand(
                min_points=BAND_EDGES[index],
                max_points=BAND_EDGES[index + 1] - 1 if index < BAND_COUNT - 1 else None,
                percentage=round(100 * percentage / total, 1),
            )
            for index, percentage in enumerate(entrants.percentages)
        ],
        median_points=round(compute_quantile(entrants.percentages, 0.5)),
        cohort_size=entrants.cohort_size,
        period=entrants.period,
        is_course_level=entrants.is_course_level,
    )


def list_ranks(snapshot: CatalogueSnapshot, listing: CourseListing) -> list[CourseRank]:
    subjects = snapshot.reference.subjects
    return [
        CourseRank(
            subject_code=code,
            subject_name=subjects[code].name if code in subjects else None,
            rank=rank.rank,
            ranked_count=rank.ranked_count,
            publisher=rank.publisher,
            year=rank.year,
        )
        for code in (*listing.subject_codes, OVERALL)
        if (rank := snapshot.ranks.get((code, listing.provider_ukprn)))
    ]


def list_related_careers(session: Session, listing: CourseListing) -> list[RelatedCareer]:
    """Put first the careers whose main subject this is, and whose main route is a degree."""
    course_codes = {*listing.specialism_codes, *listing.subject_codes}
    careers = [
        row
        for row in list_careers(session)
        if not course_codes.isdisjoint(row.course_subject_codes)
        and (
            not row.course_title_phrases
            or any(contains_phrase(listing.title, phrase) for phrase in row.course_title_phrases)
        )
    ]
    careers.sort(
        key=lambda row: (
            row.course_subject_codes[0] not in course_codes,
            row.routes[0].kind != "university",
        )
    )
    return [RelatedCareer.model_validate(row) for row in careers[:MAX_RELATED_CAREERS]]


def get_course_detail(session: Session, user: User, course_id: str) -> CourseDetail:
    snapshot = get_snapshot(session)
    listing = snapshot.get_listing(course_id)
    course = session.get_one(Course, course_id)
    statistics = course.statistics
    points = get_tariff_points(session, user)
    clinical_field = find_clinical_field(course.title, course.award)
    return CourseDetail.model_validate(
        {
            **dict(summarize_course(snapshot, listing, points)),
            "student_points": points,
            "subject_names": listing.specialism_names,
            "year_abroad": course.year_abroad,
            "url": course.url,
            "provider_website": snapshot.providers[course.provider_ukprn].website,
            "is_selective": is_selective(course.provider_ukprn, clinical_field),
            "requirement": session.get(Requirement, course_id),
            "entrants": statistics.entrants and describe_entrants(statistics.entrants),
            "continuation": statistics.continuation,
            "employment": statistics.employment,
            "skilled_work": statistics.skilled_work,
            "earnings": statistics.earnings,
            "ranks": list_ranks(snapshot, listing),
            "related_careers": list_related_careers(session, listing),
            "is_explored": has_activity(session, user.id, ActivityKind.COURSE_EXPLORED, course_id),
        }
    )


def record_exploration(
    session: Session, user: User, course_id: str, occurred_at: datetime
) -> Reward | None:
    listing = get_snapshot(session).get_listing(course_id)
    return record_activity(
        session, user, ActivityKind.COURSE_EXPLORED, course_id, listing.full_title, occurred_at
    )


def record_comparison(
    session: Session, user: User, course_ids: Sequence[str], occurred_at: datetime
) -> Reward | None:
    snapshot = get_snapshot(session)
    listings = [snapshot.get_listing(course_id) for course_id in dict.fromkeys(course_ids)]
    if len(listings) < 2:
        raise InvalidInputError("too_few_courses", "Pick two or three courses to compare.")
    title = f"Compared {len(listings)} courses"
    return record_activity(session, user, ActivityKind.COURSES_COMPARED, "", title, occurred_at)
