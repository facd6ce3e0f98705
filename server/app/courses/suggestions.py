"""Chooses a balanced set of courses from a student's subjects and points."""

from collections.abc import Sequence

from app.core.vocabulary import Region
from app.courses.content import SubjectContent
from app.courses.listing import CourseListing
from app.courses.rules import FIT_MARGIN, NEAR_FIT_MARGIN, StudyMode
from app.courses.search.index import CourseIndex
from app.courses.search.schema import SearchRequest
from app.courses.search.text import extract_terms

MAX_SUBJECT_COUNT = 3
CANDIDATE_COUNT = 10
REACH_MARGINS = (NEAR_FIT_MARGIN, 2 * NEAR_FIT_MARGIN)
# Students who live in these nations pay lower tuition fees, or none, if they study there.
HOME_FEE_REGIONS = (Region.SCOTLAND, Region.NORTHERN_IRELAND)


def find_course_subject(
    school_subject: str, subjects: Sequence[SubjectContent]
) -> SubjectContent | None:
    """Return the subject whose longest keyword occurs in `school_subject`."""
    terms = set(extract_terms(school_subject))
    matches = [
        (len(extract_terms(keyword)), subject)
        for subject in subjects
        for keyword in subject.school_subjects
        if terms.issuperset(extract_terms(keyword))
    ]
    return max(matches, key=lambda match: match[0])[-1] if matches else None


def match_school_subjects(
    school_subjects: Sequence[str], subjects: Sequence[SubjectContent]
) -> list[tuple[str, SubjectContent]]:
    """Pair the first school subjects with distinct course subjects."""
    matches: dict[str, tuple[str, SubjectContent]] = {}
    for school_subject in school_subjects:
        if subject := find_course_subject(school_subject, subjects):
            matches.setdefault(subject.code, (school_subject, subject))
    return list(matches.values())[:MAX_SUBJECT_COUNT]


def suggest_courses(
    index: CourseIndex, subject: SubjectContent | None, points: int, home_region: Region | None
) -> list[CourseListing]:
    """Return at most one good fit, one safe course and one reach, at different providers."""
    regions = [home_region, None] if home_region in HOME_FEE_REGIONS else [None]
    # Each fit has a preferred range of tariffs, then a wider one.
    tariff_ranges = [
        [(points - FIT_MARGIN, points + FIT_MARGIN)],
        [(points - NEAR_FIT_MARGIN, points - FIT_MARGIN - 1), (0, points - FIT_MARGIN - 1)],
        [(points + FIT_MARGIN + 1, points + margin) for margin in REACH_MARGINS],
    ]
    suggestions: dict[str, CourseListing] = {}
    for preferred_ranges in tariff_ranges:
        candidates = (
            listing
            for region in regions
            for min_tariff, max_tariff in preferred_ranges
            for listing in find_candidates(index, subject, region, min_tariff, max_tariff)
            if listing.provider_ukprn not in suggestions
        )
        if listing := next(candidates, None):
            suggestions[listing.provider_ukprn] = listing
    return list(suggestions.values())


def find_candidates(
    index: CourseIndex,
    subject: SubjectContent | None,
    region: Region | None,
    min_tariff: int,
    max_tariff: int,
) -> list[CourseListing]:
    request = SearchRequest(
        subject_code=subject.code if subject else None,
        region_code=region,
        min_tariff=min_tariff,
        max_tariff=max_tariff,
        study_mode=StudyMode.FULL_TIME,
        limit=CANDIDATE_COUNT,
    )
    return index.search(request).listings
