"""The fields of the search index, and the requests that it answers."""

from dataclasses import dataclass
from enum import StrEnum

from tantivy import Schema, SchemaBuilder

from app.courses.rules import StudyMode


class CourseSort(StrEnum):
    RELEVANCE = "relevance"
    BEST_FIT = "best_fit"
    RANK = "rank"
    EARNINGS = "earnings"


@dataclass(frozen=True, slots=True)
class SearchRequest:
    """`career_subject_codes` holds CAH level 2 or level 3 codes; a course needs any one of them.

    If `career_title_phrases` is not empty, its title must also contain one of those.
    """

    text: str = ""
    subject_code: str | None = None
    career_subject_codes: tuple[str, ...] | None = None
    career_title_phrases: tuple[str, ...] = ()
    region_code: str | None = None
    provider_ukprn: str | None = None
    min_tariff: int | None = None
    max_tariff: int | None = None
    study_mode: StudyMode | None = None
    has_placement_year: bool = False
    sort: CourseSort = CourseSort.RELEVANCE
    student_points: int | None = None
    offset: int = 0
    limit: int = 20


def build_schema() -> Schema:
    builder = SchemaBuilder()
    for name in ("title", "provider", "subject", "place", "award"):
        builder.add_text_field(name, tokenizer_name="whitespace")
    for name in ("title_key", "provider_key", "subject_code", "region_code", "ukprn", "study_mode"):
        builder.add_text_field(name, tokenizer_name="raw", index_option="basic")
    builder.add_boolean_field("has_placement_year", indexed=True)
    for name in ("position", "tariff", "rank_order", "earnings_order"):
        builder.add_unsigned_field(name, fast=True)
    return builder.build()


SCHEMA = build_schema()
