"""Builds tantivy queries. User text only ever becomes terms, never query syntax."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from tantivy import FieldType, Occur, Query

from app.courses.rules import FIT_MARGIN, NEAR_FIT_MARGIN
from app.courses.search.schema import SCHEMA, CourseSort, SearchRequest
from app.courses.search.text import (
    STOP_WORDS,
    Vocabulary,
    build_name_key,
    extract_terms,
    split_words,
)

MAX_WORD_COUNT = 12
# Scores are constant per field, so equally good matches keep the index's default order.
FIELD_WEIGHTS = {"place": 4.5, "title": 4.0, "provider": 3.0, "subject": 1.0, "award": 1.0}
WHOLE_TITLE_BONUS = 6.0
WHOLE_PROVIDER_BONUS = 12.0
COMPLETION_WEIGHT = 0.5
# Exceeds any text score, so fit decides the order and relevance breaks its ties.
FIT_TIER_SCORE = 1000.0

Phrase = tuple[str, ...]


@dataclass(frozen=True, slots=True)
class Reading:
    """What one typed word may mean: `phrases` outrank `completions`, best first in each."""

    phrases: list[Phrase]
    completions: list[str]

    def get_likeliest_terms(self) -> list[Phrase]:
        return self.phrases or [(term,) for term in self.completions[:1]]


def read_words(
    text: str, vocabulary: Vocabulary, synonyms: Mapping[str, Sequence[Phrase]]
) -> list[Reading]:
    all_words = split_words(text)[:MAX_WORD_COUNT]
    # A lone stop word is the start of something longer: "the" of "theatre".
    words = [word for word in all_words if word not in STOP_WORDS] or all_words[-1:]
    readings = []
    for word in words:
        phrases = [*synonyms.get(word, ()), *((form,) for form in vocabulary.find_forms(word))]
        is_whole_word = word in synonyms or vocabulary.is_common(word)
        completions = [] if is_whole_word else vocabulary.find_completions(word)
        if not phrases and not completions:
            phrases = [(term,) for term in vocabulary.find_corrections(word)]
        readings.append(Reading(phrases, completions))
    return readings


def score_constant(query: Query, score: float) -> Query:
    return Query.const_score_query(query, score)


def match_phrase(field: str, phrase: Phrase) -> Query:
    if len(phrase) == 1:
        return Query.term_query(SCHEMA, field, phrase[0], "basic")
    return Query.phrase_query(SCHEMA, field, list(phrase))


def match_any(queries: Sequence[Query]) -> Query:
    return Query.boolean_query([(Occur.Should, query) for query in queries])


def match_terms(field: str, terms: Iterable[str]) -> Query:
    # For a few terms, a union is several times faster than Query.term_set_query.
    return match_any([match_phrase(field, (term,)) for term in terms])


def match_tariff(minimum: int | None, maximum: int | None) -> Query:
    if maximum is not None and maximum < max(minimum or 0, 0):
        return Query.empty_query()
    return Query.range_query(SCHEMA, "tariff", FieldType.Unsigned, max(minimum or 0, 0), maximum)


def build_word_query(reading: Reading) -> Query:
    """Match a word in any field and score it by the best one."""
    alternatives = []
    for field, weight in FIELD_WEIGHTS.items():
        if reading.phrases:
            phrases = [match_phrase(field, phrase) for phrase in reading.phrases]
            alternatives.append(score_constant(match_any(phrases), weight))
        if reading.completions:
            completions = match_terms(field, reading.completions)
            alternatives.append(score_constant(completions, weight * COMPLETION_WEIGHT))
    return Query.disjunction_max_query(alternatives) if alternatives else Query.empty_query()


def build_name_bonuses(readings: Sequence[Reading]) -> list[Query]:
    """Reward a course whose whole title, or whole provider name, is a run of the typed words."""
    likeliest = [reading.get_likeliest_terms() for reading in readings]
    terms = [options[0] if options else () for options in likeliest]
    keys = {
        build_name_key(term for phrase in run for term in phrase)
        for split_index in range(len(terms))
        for run in (terms[split_index:], terms[:split_index])
        if run
    }
    if len(readings) == 1:
        keys.update(build_name_key(phrase) for phrase in likeliest[0])
    return [
        score_constant(match_terms(field, keys), bonus)
        for field, bonus in (
            ("title_key", WHOLE_TITLE_BONUS),
            ("provider_key", WHOLE_PROVIDER_BONUS),
        )
    ]


def build_filters(request: SearchRequest) -> list[Query]:
    term_filters = {
        "subject_code": request.subject_code,
        "region_code": request.region_code,
        "ukprn": request.provider_ukprn,
        "study_mode": request.study_mode,
        "has_placement_year": request.has_placement_year,
    }
    filters = [
        Query.term_query(SCHEMA, field, value, "basic")
        for field, value in term_filters.items()
        if value
    ]
    if request.career_subject_codes is not None:
        filters.append(match_terms("subject_code", request.career_subject_codes))
    if request.career_title_phrases:
        phrases = [tuple(extract_terms(phrase)) for phrase in request.career_title_phrases]
        filters.append(match_any([match_phrase("title", phrase) for phrase in phrases if phrase]))
    if request.min_tariff is not None or request.max_tariff is not None:
        filters.append(match_tariff(request.min_tariff, request.max_tariff))
    return filters


def build_fit_tiers(points: int) -> list[Query]:
    """Score good fits highest, then near safe, near reach and the remaining safe courses."""
    tariff_ranges = [
        (None, points - NEAR_FIT_MARGIN - 1),
        (points + FIT_MARGIN + 1, points + NEAR_FIT_MARGIN),
        (points - NEAR_FIT_MARGIN, points - FIT_MARGIN - 1),
        (points - FIT_MARGIN, points + FIT_MARGIN),
    ]
    return [
        score_constant(match_tariff(minimum, maximum), tier * FIT_TIER_SCORE)
        for tier, (minimum, maximum) in enumerate(tariff_ranges, start=1)
    ]


def build_query(
    request: SearchRequest, vocabulary: Vocabulary, synonyms: Mapping[str, Sequence[Phrase]]
) -> Query:
    readings = read_words(request.text, vocabulary, synonyms)
    if request.text.strip() and not readings:
        return Query.empty_query()
    required = [build_word_query(reading) for reading in readings]
    required += [score_constant(query, 0.0) for query in build_filters(request)]
    optional = build_name_bonuses(readings) if readings else []
    if request.sort is CourseSort.BEST_FIT and request.student_points is not None:
        optional += build_fit_tiers(request.student_points)
    return Query.boolean_query(
        [(Occur.Must, query) for query in required or [Query.all_query()]]
        + [(Occur.Should, query) for query in optional]
    )
