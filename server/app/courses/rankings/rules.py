"""The app's own league table method. The app's explanation of it is built from these constants."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from app.courses.statistics import CourseStatistics, compute_weighted_mean

OVERALL = "overall"
MIN_COHORT_SIZE = 15
MIN_PROVIDER_COUNT = 5
MIN_SUBJECT_COUNT = 5
MEASURES = ("continuation", "employment", "earnings")


@dataclass(frozen=True, slots=True)
class RankedCourse:
    ukprn: str
    subject_code: str
    statistics: CourseStatistics


@dataclass(frozen=True, slots=True)
class Outcomes:
    """One provider's figures in one table. `values` follows the order of MEASURES."""

    ukprn: str
    values: tuple[float, ...]
    cohort_size: int


@dataclass(frozen=True, slots=True)
class Standing:
    outcomes: Outcomes
    score: float
    rank: int


def compute_league_tables(courses: Iterable[RankedCourse]) -> dict[str, list[Standing]]:
    """Return the standings per subject code, and under OVERALL."""
    grouped: dict[tuple[str, str], list[CourseStatistics]] = defaultdict(list)
    for course in courses:
        grouped[course.subject_code, course.ukprn].append(course.statistics)

    outcomes_by_subject = defaultdict(list)
    for (subject_code, ukprn), statistics in grouped.items():
        if outcomes := summarize_outcomes(ukprn, statistics):
            outcomes_by_subject[subject_code].append(outcomes)

    tables = {
        subject_code: assign_ranks(score_outcomes(outcomes))
        for subject_code, outcomes in outcomes_by_subject.items()
        if len(outcomes) >= MIN_PROVIDER_COUNT
    }
    overall_scores = score_overall(tables.values())
    if len(overall_scores) >= MIN_PROVIDER_COUNT:
        tables[OVERALL] = assign_ranks(overall_scores)
    return tables


def summarize_outcomes(ukprn: str, statistics: Sequence[CourseStatistics]) -> Outcomes | None:
    """Average each measure over a provider's courses; None when any measure is too thin."""
    values = []
    cohort_sizes = []
    for measure in MEASURES:
        # Courses that share a pooled figure repeat it, so each distinct figure counts once.
        figures = list({getattr(item, measure) for item in statistics} - {None})
        weights = [figure.cohort_size for figure in figures]
        if sum(weights) < MIN_COHORT_SIZE:
            return None
        values.append(compute_weighted_mean([figure.value for figure in figures], weights))
        cohort_sizes.append(sum(weights))
    return Outcomes(ukprn, tuple(values), min(cohort_sizes))


def compute_percentile(sorted_values: Sequence[float], value: float) -> float:
    """Return the percentage of `sorted_values` below `value`, counting ties as half."""
    midpoint = (bisect_left(sorted_values, value) + bisect_right(sorted_values, value)) / 2
    return 100 * midpoint / len(sorted_values)


def score_outcomes(table: Sequence[Outcomes]) -> list[tuple[Outcomes, float]]:
    """Score each provider by its mean percentile across the measures."""
    columns = [sorted(column) for column in zip(*(row.values for row in table), strict=True)]
    return [
        (row, sum(map(compute_percentile, columns, row.values)) / len(MEASURES)) for row in table
    ]


def score_overall(subject_tables: Iterable[Sequence[Standing]]) -> list[tuple[Outcomes, float]]:
    """Average subject scores, so that teaching well-paid subjects is no advantage."""
    standings_by_provider = defaultdict(list)
    for table in subject_tables:
        for standing in table:
            standings_by_provider[standing.outcomes.ukprn].append(standing)

    scores = []
    for ukprn, standings in standings_by_provider.items():
        if len(standings) < MIN_SUBJECT_COUNT:
            continue
        weights = [standing.outcomes.cohort_size for standing in standings]
        columns = zip(*(standing.outcomes.values for standing in standings), strict=True)
        values = tuple(compute_weighted_mean(column, weights) for column in columns)
        score = compute_weighted_mean([standing.score for standing in standings], weights)
        scores.append((Outcomes(ukprn, values, sum(weights)), score))
    return scores


def assign_ranks(scores: Sequence[tuple[Outcomes, float]]) -> list[Standing]:
    """Rank by the score as displayed, to one decimal place. Equal scores share a rank."""
    rounded_scores = [(outcomes, round(score, 1)) for outcomes, score in scores]
    standings = [
        Standing(outcomes, score, 1 + sum(other > score for _, other in rounded_scores))
        for outcomes, score in rounded_scores
    ]
    return sorted(standings, key=lambda standing: (standing.rank, standing.outcomes.ukprn))
