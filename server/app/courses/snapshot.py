"""Each process's in-memory copy of the course catalogue, rebuilt from MySQL when that changes."""

import logging
import threading
from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session, defer

from app.core.database import open_transaction
from app.core.errors import NotFoundError, UnavailableError
from app.core.import_versions import clear_import_versions
from app.courses.content import COURSE_REFERENCE, CourseReference, get_subject_codes
from app.courses.listing import CourseListing
from app.courses.models import Course, Requirement
from app.courses.providers import ProviderProfile, load_providers
from app.courses.rankings.queries import LeagueRank, load_ranks
from app.courses.rankings.rules import OVERALL
from app.courses.search.index import CourseIndex
from app.courses.state import get_catalogue_version

logger = logging.getLogger(__name__)

LOAD_BATCH_SIZE = 2000
DEFAULT_ART = "graduation_cap"


@dataclass(frozen=True)
class CatalogueSnapshot:
    """`listings` includes withdrawn courses; `index` and `course_counts` do not."""

    version: UUID | None
    reference: CourseReference
    providers: dict[str, ProviderProfile]
    ranks: dict[tuple[str, str], LeagueRank]
    league_table_codes: set[str]
    listings: dict[str, CourseListing]
    course_counts: Counter[str]
    # The providers with a current course, by subject code.
    ukprns_by_subject: dict[str, set[str]]
    index: CourseIndex

    def get_listing(self, course_id: str) -> CourseListing:
        if course_id not in self.listings:
            raise NotFoundError("course_not_found", "We couldn't find that course.")
        return self.listings[course_id]

    def get_art(self, listing: CourseListing) -> str:
        subjects = (self.reference.subjects.get(code) for code in listing.subject_codes)
        return next((subject.art for subject in subjects if subject), DEFAULT_ART)


_snapshot: CatalogueSnapshot | None = None
_build_lock = threading.Lock()


def get_snapshot(session: Session) -> CatalogueSnapshot:
    """Return the current snapshot. While one request rebuilds it, others get the previous one."""
    global _snapshot
    previous = _snapshot
    if previous and (previous.version == get_catalogue_version(session) or _build_lock.locked()):
        return previous
    with _build_lock:
        # The snapshot must not pair a new version with the course reference of an old one.
        clear_import_versions()
        version = get_catalogue_version(session)
        if _snapshot is None or _snapshot.version != version:
            _snapshot = build_snapshot(session, version)
        return _snapshot


def preload_snapshot() -> None:
    """Build the snapshot ahead of the first request, which builds it itself if this fails."""
    try:
        with open_transaction() as session:
            get_snapshot(session)
    except (SQLAlchemyError, UnavailableError) as error:
        logger.warning("Could not preload the course catalogue: %s", error)


def build_snapshot(session: Session, version: UUID | None) -> CatalogueSnapshot:
    reference = COURSE_REFERENCE.get(session)
    providers = load_providers(session, reference)
    ranks = load_ranks(session)
    statement = (
        select(Course, Requirement.points)
        .outerjoin(Requirement)
        .options(defer(Course.statistics), defer(Course.url))
        .execution_options(yield_per=LOAD_BATCH_SIZE)
    )
    listings = {
        course.id: build_listing(course, points, providers[course.provider_ukprn], reference, ranks)
        for course, points in session.execute(statement)
    }
    current_listings = [listing for listing in listings.values() if not listing.is_withdrawn]
    ukprns_by_subject: dict[str, set[str]] = {}
    for listing in current_listings:
        for code in (OVERALL, *listing.subject_codes):
            ukprns_by_subject.setdefault(code, set()).add(listing.provider_ukprn)
    return CatalogueSnapshot(
        version=version,
        reference=reference,
        providers=providers,
        ranks=ranks,
        league_table_codes={subject_code for subject_code, _ in ranks},
        listings=listings,
        course_counts=Counter(code for item in current_listings for code in item.subject_codes),
        ukprns_by_subject=ukprns_by_subject,
        index=CourseIndex(current_listings, reference.synonyms),
    )


def build_listing(
    course: Course,
    required_points: int | None,
    provider: ProviderProfile,
    reference: CourseReference,
    ranks: dict[tuple[str, str], LeagueRank],
) -> CourseListing:
    places = provider.locate_course(course.location_names)
    subject_codes = get_subject_codes(course.specialism_codes)
    league_rank = ranks.get((subject_codes[0], provider.ukprn)) if subject_codes else None
    specialism_names = map(reference.find_specialism_name, course.specialism_codes)
    return CourseListing(
        id=course.id,
        title=course.title,
        award=course.award,
        provider_ukprn=provider.ukprn,
        provider_name=provider.name,
        provider_other_names=provider.other_names,
        towns=tuple(place.town for place in places),
        region_codes=tuple(dict.fromkeys(place.region for place in places if place.region)),
        subject_codes=subject_codes,
        specialism_codes=tuple(course.specialism_codes),
        specialism_names=tuple(filter(None, specialism_names)),
        study_mode=course.study_mode,
        year_count=course.year_count,
        placement_year=course.placement_year,
        foundation_year=course.foundation_year,
        is_distance_only=course.is_distance_only,
        tariff=course.estimated_tariff if required_points is None else required_points,
        is_tariff_estimated=required_points is None and course.estimated_tariff is not None,
        rank=league_rank.rank if league_rank else None,
        median_earnings=course.median_earnings,
        is_withdrawn=course.is_withdrawn,
    )
