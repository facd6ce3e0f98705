"""Discover Uni's figures for one course, and the tariff estimate derived from them."""

from collections.abc import Sequence
from dataclasses import dataclass

# Band i holds entrants with BAND_EDGES[i] <= points < BAND_EDGES[i + 1]. The last band is
# open-ended in the dataset; it is given the common width for interpolation.
BAND_EDGES = (0, *range(48, 257, 16))
BAND_COUNT = len(BAND_EDGES) - 1
# Published percentages are rounded and suppressed, so their total is rarely 100.
MIN_BAND_TOTAL = 50

ESTIMATE_QUANTILE = 0.33
ESTIMATE_STEP = 8
ESTIMATE_CAP = 168
EARNINGS_STEP = 500


@dataclass(frozen=True, slots=True)
class Figure:
    """`is_course_level` is false when HESA pooled the provider's courses in the subject."""

    value: int
    cohort_size: int
    period: str
    is_course_level: bool


@dataclass(frozen=True, slots=True)
class EntrantPoints:
    percentages: tuple[float, ...]
    cohort_size: int
    period: str
    is_course_level: bool


@dataclass(slots=True)
class CourseStatistics:
    entrants: EntrantPoints | None = None
    continuation: Figure | None = None
    employment: Figure | None = None
    skilled_work: Figure | None = None
    earnings: Figure | None = None


def compute_weighted_mean(values: Sequence[float], weights: Sequence[int]) -> float:
    """Return the mean of `values`; a weight of 0 (unpublished cohort size) counts as 1."""
    positive_weights = [max(weight, 1) for weight in weights]
    total = sum(value * weight for value, weight in zip(values, positive_weights, strict=True))
    return total / sum(positive_weights)


def round_to_step(value: float, step: int) -> int:
    """Round half up; the built-in `round` rounds half to even."""
    return int(value / step + 0.5) * step


def merge_periods(periods: Sequence[str]) -> str:
    """Return the span of academic years such as "2021-22" and "2022-23": "2021-23"."""
    known_periods = [period for period in periods if period]
    if not known_periods:
        return ""
    return f"{min(known_periods)[:4]}-{max(period[-2:] for period in known_periods)}"


def pool_figures(rows: Sequence[Figure], step: int) -> Figure:
    """Combine a course's rows, one per subject, weighted by cohort size and rounded to `step`."""
    if len(rows) == 1:
        return rows[0]
    cohort_sizes = [row.cohort_size for row in rows]
    mean = compute_weighted_mean([row.value for row in rows], cohort_sizes)
    return Figure(
        value=round_to_step(mean, step),
        cohort_size=sum(cohort_sizes),
        period=merge_periods([row.period for row in rows]),
        is_course_level=all(row.is_course_level for row in rows),
    )


def pool_entrants(rows: Sequence[EntrantPoints]) -> EntrantPoints | None:
    """Combine a course's rows, leaving out those whose distribution is mostly suppressed."""
    published_rows = [row for row in rows if sum(row.percentages) >= MIN_BAND_TOTAL]
    if len(published_rows) < 2:
        return next(iter(published_rows), None)
    cohort_sizes = [row.cohort_size for row in published_rows]
    percentages = [
        compute_weighted_mean(band, cohort_sizes)
        for band in zip(*(row.percentages for row in published_rows), strict=True)
    ]
    return EntrantPoints(
        percentages=tuple(round(percentage, 2) for percentage in percentages),
        cohort_size=sum(cohort_sizes),
        period=merge_periods([row.period for row in published_rows]),
        is_course_level=all(row.is_course_level for row in published_rows),
    )


def compute_quantile(percentages: Sequence[float], quantile: float) -> float:
    """Return the points at `quantile` (0 to 1), interpolated within its band."""
    remainder = quantile * sum(percentages)
    for band_index, percentage in enumerate(percentages):
        if percentage > 0 and remainder <= percentage:
            lower_edge, upper_edge = BAND_EDGES[band_index : band_index + 2]
            return lower_edge + (upper_edge - lower_edge) * remainder / percentage
        remainder -= percentage
    return BAND_EDGES[-1]


def estimate_tariff(entrants: EntrantPoints | None) -> int | None:
    """Estimate an offer from the points that entrants held, which usually exceed the offer."""
    if entrants is None:
        return None
    points = compute_quantile(entrants.percentages, ESTIMATE_QUANTILE)
    return min(ESTIMATE_CAP, round_to_step(points, ESTIMATE_STEP))
