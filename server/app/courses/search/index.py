"""An immutable in-memory full-text index of the courses on offer."""

from collections import Counter
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from tantivy import Document, Index, Order

from app.courses.listing import CourseListing
from app.courses.rules import Availability, StudyMode
from app.courses.search.queries import Phrase, build_query
from app.courses.search.schema import SCHEMA, CourseSort, SearchRequest
from app.courses.search.text import Vocabulary, build_name_key, extract_terms

WRITER_HEAP_BYTES = 64_000_000
ORDER_FIELDS = {CourseSort.RANK: "rank_order", CourseSort.EARNINGS: "earnings_order"}
UNRANKED = 1_000_000


@dataclass(frozen=True, slots=True)
class SearchResult:
    listings: list[CourseListing]
    total_count: int


def get_default_order(listing: CourseListing) -> tuple[object, ...]:
    """Put first what a school leaver most likely means: a plain, full-time degree with data."""
    return (
        listing.study_mode is StudyMode.PART_TIME,
        listing.tariff is None,
        listing.foundation_year is Availability.COMPULSORY,
        len(listing.title.split()),
        listing.rank or UNRANKED,
        listing.title,
        listing.year_count or 0,
        listing.id,
    )


def order_listings(listings: Sequence[CourseListing]) -> list[CourseListing]:
    """Sort by the default order, with a provider's further variants of a title after the rest."""
    first_variants: dict[tuple[str, str], CourseListing] = {}
    further_variants = []
    for listing in sorted(listings, key=get_default_order):
        if (
            first_variants.setdefault((listing.provider_ukprn, listing.title), listing)
            is not listing
        ):
            further_variants.append(listing)
    return [*first_variants.values(), *further_variants]


def compute_orders(
    listings: Sequence[CourseListing], key: Callable[[CourseListing], int]
) -> list[int]:
    """Return each listing's position when sorted by `key`; ties keep their order."""
    orders = [0] * len(listings)
    for order, position in enumerate(sorted(range(len(listings)), key=lambda i: key(listings[i]))):
        orders[position] = order
    return orders


class CourseIndex:
    def __init__(
        self, listings: Sequence[CourseListing], synonyms: Mapping[str, Sequence[str]]
    ) -> None:
        self._listings = order_listings(listings)
        self._synonyms: dict[str, list[Phrase]] = {
            word: [tuple(extract_terms(phrase)) for phrase in phrases]
            for word, phrases in synonyms.items()
        }
        rank_orders = compute_orders(self._listings, lambda item: item.rank or UNRANKED)
        earnings_orders = compute_orders(self._listings, lambda item: -(item.median_earnings or 0))
        frequencies: Counter[str] = Counter()
        get_terms = cache(extract_terms)

        index = Index(SCHEMA)
        # One thread writes one segment, in which tantivy breaks score ties by insertion order.
        writer = index.writer(WRITER_HEAP_BYTES, num_threads=1)
        for position, listing in enumerate(self._listings):
            document = build_document(listing, get_terms, frequencies)
            document.add_unsigned("position", position)
            document.add_unsigned("rank_order", rank_orders[position])
            document.add_unsigned("earnings_order", earnings_orders[position])
            writer.add_document(document)
        writer.commit()
        writer.wait_merging_threads()
        index.reload()
        self._searcher = index.searcher()
        self._vocabulary = Vocabulary(frequencies)

    def search(self, request: SearchRequest) -> SearchResult:
        result = self._searcher.search(
            build_query(request, self._vocabulary, self._synonyms),
            limit=request.limit,
            offset=min(request.offset, len(self._listings)),
            order_by_field=ORDER_FIELDS.get(request.sort),
            order=Order.Asc,
        )
        addresses = [address for _, address in result.hits]
        positions = self._searcher.fast_field_values("position", addresses)
        return SearchResult(
            [self._listings[int(position)] for position in positions if position is not None],
            result.count,  # type: ignore[attr-defined]  # Missing from tantivy's type stubs.
        )


def build_document(
    listing: CourseListing, get_terms: Callable[[str], list[str]], frequencies: Counter[str]
) -> Document:
    """Return the listing's text and filter fields, and count its terms in `frequencies`."""
    provider_names = (listing.provider_name, *listing.provider_other_names)
    texts = {
        "title": (listing.title,),
        "provider": provider_names,
        "subject": listing.specialism_names,
        "place": (*listing.towns, *listing.region_codes),
        "award": (listing.award,),
    }
    keywords = {
        "title_key": (build_name_key(get_terms(listing.title)),),
        "provider_key": tuple(build_name_key(get_terms(name)) for name in provider_names),
        "subject_code": (*listing.subject_codes, *listing.specialism_codes),
        "region_code": listing.region_codes,
        "ukprn": (listing.provider_ukprn,),
        "study_mode": (listing.study_mode,),
    }
    document = Document()
    for field, values in texts.items():
        for terms in map(get_terms, values):
            document.add_text(field, " ".join(terms))
            frequencies.update(terms)
    for field, values in keywords.items():
        for value in values:
            document.add_text(field, value)
    document.add_boolean("has_placement_year", listing.placement_year is not Availability.NONE)
    if listing.tariff is not None:
        document.add_unsigned("tariff", listing.tariff)
    return document
