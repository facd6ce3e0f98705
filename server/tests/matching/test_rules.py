from hypothesis import given
from hypothesis import strategies as st

from app.matching.rules import (
    MATCH_COUNT,
    Candidate,
    CardAnswer,
    Interest,
    MatchStrength,
    find_top_interests,
    rank_careers,
    score_answers,
    select_best_matches,
    select_surprises,
)


def build_scores(default: float = 1, **scores: float) -> dict[Interest, float]:
    return {interest: scores.get(interest, default) for interest in Interest}


NURSE = Candidate("nurse", "healthcare", build_scores(social=7, investigative=5))
TEACHER = Candidate("teacher", "education", build_scores(social=7, artistic=5))
WELDER = Candidate("welder", "engineering", build_scores(realistic=7))


def build_helping_careers(sector_count: int) -> list[Candidate]:
    return [
        Candidate(f"career-{sector}-{index}", f"sector-{sector}", build_scores(social=7))
        for sector in range(sector_count)
        for index in range(3)
    ]


def test_score_is_the_mean_of_an_interests_cards() -> None:
    answers = [(interest, CardAnswer.MAYBE) for interest in Interest]

    scores = score_answers([*answers, (Interest.SOCIAL, CardAnswer.YES)])

    assert scores == build_scores(50, social=75)


def test_top_interests_are_ordered_strongest_first() -> None:
    scores = build_scores(0, artistic=75, social=100)

    assert find_top_interests(scores) == [Interest.SOCIAL, Interest.ARTISTIC]


def test_career_with_the_closest_profile_ranks_first() -> None:
    ranking = rank_careers(build_scores(0, social=100, artistic=75), [NURSE, TEACHER])

    assert [match.career_id for match in ranking] == ["teacher", "nurse"]


def test_close_profile_is_a_great_match() -> None:
    [match] = rank_careers(build_scores(0, social=100, artistic=75), [TEACHER])

    assert match.strength is MatchStrength.GREAT


def test_career_without_a_shared_interest_is_not_ranked() -> None:
    assert rank_careers(build_scores(0, social=100), [WELDER]) == []


def test_equal_scores_rank_no_careers() -> None:
    assert rank_careers(build_scores(100), [NURSE, TEACHER, WELDER]) == []


def test_best_matches_include_at_most_two_careers_of_a_sector() -> None:
    ranking = rank_careers(build_scores(0, social=100), build_helping_careers(sector_count=6))

    sector_ids = [match.sector_id for match in select_best_matches(ranking)]

    assert len(sector_ids) == MATCH_COUNT
    assert max(sector_ids.count(sector_id) for sector_id in sector_ids) == 2


def test_surprises_come_from_two_sectors_outside_the_best_matches() -> None:
    ranking = rank_careers(build_scores(0, social=100), build_helping_careers(sector_count=6))

    surprises = select_surprises(ranking, select_best_matches(ranking))

    assert [match.sector_id for match in surprises] == ["sector-4", "sector-5"]


@given(st.fixed_dictionaries({interest: st.integers(0, 50) for interest in Interest}))
def test_ranking_ignores_how_readily_a_student_says_yes(scores: dict[Interest, int]) -> None:
    doubled_scores = {interest: score * 2 for interest, score in scores.items()}
    candidates = [NURSE, TEACHER, WELDER]

    assert rank_careers(doubled_scores, candidates) == rank_careers(scores, candidates)
