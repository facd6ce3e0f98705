"""Course search and suggestions, with each course's fit for the student."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from app.careers.service import get_career
from app.courses.content import SubjectContent
from app.courses.listing import CourseListing
from app.courses.rules import classify_fit
from app.courses.schemas import (
    CourseFilters,
    CoursePage,
    CourseSubject,
    CourseSummary,
    FitGroup,
    StrongestFits,
)
from app.courses.search.schema import SearchRequest
from app.courses.snapshot import CatalogueSnapshot, get_snapshot
from app.courses.suggestions import match_school_subjects, suggest_courses
from app.grades.service import get_grades, get_tariff_points
from app.users.models import User


def summarize_course(
    snapshot: CatalogueSnapshot, listing: CourseListing, student_points: int | None
) -> CourseSummary:
    return CourseSummary(
        id=listing.id,
        title=listing.title,
        award=listing.award,
        provider_ukprn=listing.provider_ukprn,
        provider_name=listing.provider_name,
        towns=list(listing.towns),
        region_codes=list(listing.region_codes),
        art=snapshot.get_art(listing),
        study_mode=listing.study_mode,
        year_count=listing.year_count,
        placement_year=listing.placement_year,
        foundation_year=listing.foundation_year,
        is_distance_only=listing.is_distance_only,
        tariff=listing.tariff,
        is_tariff_estimated=listing.is_tariff_estimated,
        fit=classify_fit(student_points, listing.tariff),
        rank=listing.rank,
        median_earnings=listing.median_earnings,
        is_withdrawn=listing.is_withdrawn,
    )


def get_course_summaries(
    session: Session, user: User, course_ids: Sequence[str]
) -> list[CourseSummary]:
    """Return the courses in the order of `course_ids`, or raise NotFoundError."""
    snapshot = get_snapshot(session)
    points = get_tariff_points(session, user)
    return [summarize_course(snapshot, snapshot.get_listing(id_), points) for id_ in course_ids]


def search_courses(session: Session, user: User, filters: CourseFilters) -> CoursePage:
    snapshot = get_snapshot(session)
    points = get_tariff_points(session, user)
    career = get_career(session, filters.career_id) if filters.career_id else None
    request = SearchRequest(
        text=filters.query,
        subject_code=filters.subject_code,
        career_subject_codes=tuple(career.course_subject_codes) if career else None,
        career_title_phrases=tuple(career.course_title_phrases) if career else (),
        region_code=filters.region_code,
        provider_ukprn=filters.provider_ukprn,
        min_tariff=filters.min_tariff,
        max_tariff=filters.max_tariff,
        study_mode=filters.study_mode,
        has_placement_year=filters.has_placement_year,
        sort=filters.sort,
        student_points=points,
        offset=filters.offset,
        limit=filters.limit,
    )
    result = snapshot.index.search(request)
    return CoursePage(
        items=[summarize_course(snapshot, listing, points) for listing in result.listings],
        total_count=result.total_count,
        student_points=points,
    )


def describe_subject(snapshot: CatalogueSnapshot, subject: SubjectContent) -> CourseSubject:
    return CourseSubject(
        code=subject.code,
        name=subject.name,
        art=subject.art,
        course_count=snapshot.course_counts[subject.code],
        has_league_table=subject.code in snapshot.league_table_codes,
    )


def list_subjects(session: Session) -> list[CourseSubject]:
    snapshot = get_snapshot(session)
    subjects = sorted(snapshot.reference.subjects.values(), key=lambda subject: subject.name)
    return [describe_subject(snapshot, subject) for subject in subjects]


def find_strongest_fits(session: Session, user: User) -> StrongestFits:
    """Suggest a good fit, a safe course and a reach in each of the student's best subjects."""
    sheet = get_grades(session, user)
    points = sheet.tariff_points
    if points is None:
        return StrongestFits(student_points=None, groups=[])
    snapshot = get_snapshot(session)
    grades = sorted(sheet.grades, key=lambda grade: -(grade.points or 0))
    matches: Sequence[tuple[str | None, SubjectContent | None]] = match_school_subjects(
        [grade.subject for grade in grades], list(snapshot.reference.subjects.values())
    )
    groups = [
        FitGroup(
            school_subject=school_subject,
            subject=describe_subject(snapshot, subject) if subject else None,
            courses=[summarize_course(snapshot, listing, points) for listing in listings],
        )
        for school_subject, subject in matches or [(None, None)]
        if (listings := suggest_courses(snapshot.index, subject, points, user.region_code))
    ]
    return StrongestFits(student_points=points, groups=groups)
