from app.courses.rankings.rules import OVERALL, RankedCourse, Standing, compute_league_tables
from app.courses.statistics import CourseStatistics, Figure

LAW = "CAH16-01"


def build_course(
    ukprn: str, percentage: int, subject_code: str = LAW, cohort_size: int = 40, pay: int = 300
) -> RankedCourse:
    rate = Figure(percentage, cohort_size, "2022-23", is_course_level=True)
    earnings = Figure(percentage * pay, cohort_size, "2022-23", is_course_level=False)
    statistics = CourseStatistics(continuation=rate, employment=rate, earnings=earnings)
    return RankedCourse(ukprn, subject_code, statistics)


def build_field(subject_code: str = LAW, pay: int = 300) -> list[RankedCourse]:
    percentages = {"a": 95, "b": 90, "c": 90, "d": 80, "e": 70}
    return [build_course(key, value, subject_code, pay=pay) for key, value in percentages.items()]


def get_ranks(standings: list[Standing]) -> dict[str, int]:
    return {standing.outcomes.ukprn: standing.rank for standing in standings}


def test_better_outcomes_rank_higher_and_ties_share_a_rank() -> None:
    tables = compute_league_tables(build_field())

    assert get_ranks(tables[LAW]) == {"a": 1, "b": 2, "c": 2, "d": 4, "e": 5}


def test_a_small_cohort_is_unranked() -> None:
    tables = compute_league_tables([*build_field(), build_course("f", 100, cohort_size=10)])

    assert "f" not in get_ranks(tables[LAW])


def test_a_figure_shared_by_several_courses_counts_once() -> None:
    small_course = build_course("f", 100, cohort_size=10)

    tables = compute_league_tables([*build_field(), small_course, small_course])

    assert "f" not in get_ranks(tables[LAW])


def test_a_provider_that_lacks_a_measure_is_unranked() -> None:
    course = build_course("f", 100)
    course.statistics.earnings = None

    assert "f" not in get_ranks(compute_league_tables([*build_field(), course])[LAW])


def test_a_subject_with_four_providers_has_no_table() -> None:
    assert compute_league_tables(build_field()[:4]) == {}


def test_the_overall_table_leaves_out_a_provider_ranked_in_few_subjects() -> None:
    courses = [course for index in range(5) for course in build_field(f"subject-{index}")]

    tables = compute_league_tables([*courses, build_course("f", 100, "subject-0")])

    assert list(get_ranks(tables[OVERALL])) == ["a", "b", "c", "d", "e"]
