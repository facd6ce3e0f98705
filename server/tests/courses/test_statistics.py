from app.courses.statistics import (
    BAND_EDGES,
    EntrantPoints,
    Figure,
    compute_quantile,
    estimate_tariff,
    pool_entrants,
    pool_figures,
)


def build_entrants(percentage_by_edge: dict[int, int], cohort_size: int = 50) -> EntrantPoints:
    percentages = tuple(percentage_by_edge.get(edge, 0) for edge in BAND_EDGES[:-1])
    return EntrantPoints(percentages, cohort_size, "2023-24", is_course_level=True)


def test_a_quantile_is_interpolated_within_its_band() -> None:
    assert compute_quantile(build_entrants({112: 100}).percentages, 0.25) == 116


def test_a_quantile_uses_the_actual_band_total() -> None:
    assert compute_quantile(build_entrants({96: 30, 128: 30}).percentages, 0.75) == 136


def test_the_estimate_is_the_33rd_percentile_rounded_to_8() -> None:
    assert estimate_tariff(build_entrants({96: 20, 112: 40, 160: 40})) == 120


def test_the_estimate_is_capped_at_three_top_a_levels() -> None:
    assert estimate_tariff(build_entrants({208: 50, 240: 50})) == 168


def test_there_is_no_estimate_without_entrant_data() -> None:
    assert estimate_tariff(None) is None


def test_entrant_rows_are_weighted_by_cohort_size() -> None:
    pooled = pool_entrants([build_entrants({0: 100}, 30), build_entrants({48: 100}, 10)])

    assert pooled is not None
    assert pooled.percentages[:2] == (75, 25)


def test_a_mostly_suppressed_distribution_is_dropped() -> None:
    assert pool_entrants([build_entrants({112: 45}), build_entrants({})]) is None


def test_pooled_figures_span_the_periods_of_their_rows() -> None:
    rows = [Figure(24000, 10, "2021-22", True), Figure(27000, 30, "2022-23", False)]

    assert pool_figures(rows, step=500) == Figure(26500, 40, "2021-23", False)
