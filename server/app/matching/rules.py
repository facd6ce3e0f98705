"""Scores the interest quiz and ranks careers. Answers and O*NET scores are the only inputs."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property
from statistics import correlation, fmean

MATCH_COUNT = 8
SURPRISE_COUNT = 2
MAX_MATCHES_PER_SECTOR = 2
TOP_INTEREST_COUNT = 3
# The midpoint of O*NET's scale of 1 to 7.
MIN_CAREER_INTEREST_SCORE = 4.0
GOOD_FIT_CORRELATION = 0.5
GREAT_FIT_CORRELATION = 0.8


class Interest(StrEnum):
    """Holland's six interests, in the order of his hexagon."""

    REALISTIC = "realistic"
    INVESTIGATIVE = "investigative"
    ARTISTIC = "artistic"
    SOCIAL = "social"
    ENTERPRISING = "enterprising"
    CONVENTIONAL = "conventional"


class CardAnswer(StrEnum):
    NO = "no"
    MAYBE = "maybe"
    YES = "yes"


class MatchStrength(StrEnum):
    GREAT = "great"
    GOOD = "good"
    POSSIBLE = "possible"


ANSWER_POINTS = {CardAnswer.NO: 0, CardAnswer.MAYBE: 50, CardAnswer.YES: 100}

InterestScores = Mapping[Interest, float]


@dataclass(frozen=True)
class Candidate:
    career_id: str
    sector_id: str
    scores: InterestScores

    @cached_property
    def ordered_scores(self) -> list[float]:
        return [self.scores[interest] for interest in Interest]

    @cached_property
    def main_interests(self) -> list[Interest]:
        top_interests = find_top_interests(self.scores)
        return [key for key in top_interests if self.scores[key] >= MIN_CAREER_INTEREST_SCORE]


@dataclass(frozen=True)
class Match:
    career_id: str
    sector_id: str
    correlation: float
    # The student's top interests that the career also uses, the career's strongest first.
    shared_interests: list[Interest]

    @property
    def strength(self) -> MatchStrength:
        if self.correlation >= GREAT_FIT_CORRELATION:
            return MatchStrength.GREAT
        if self.correlation >= GOOD_FIT_CORRELATION:
            return MatchStrength.GOOD
        return MatchStrength.POSSIBLE


def score_answers(answers: Sequence[tuple[Interest, CardAnswer]]) -> dict[Interest, int]:
    """Return each interest's mean, from 0 to 100. `answers` must cover every interest."""
    return {
        interest: round(fmean(ANSWER_POINTS[answer] for key, answer in answers if key == interest))
        for interest in Interest
    }


def find_top_interests(scores: InterestScores) -> list[Interest]:
    """Return up to three interests above the student's own mean, and none for equal scores."""
    mean_score = fmean(scores.values())
    ranked_interests = sorted(Interest, key=lambda interest: -scores[interest])
    return [key for key in ranked_interests[:TOP_INTEREST_COUNT] if scores[key] > mean_score]


def rank_careers(scores: InterestScores, candidates: Iterable[Candidate]) -> list[Match]:
    """Rank the careers that share a top interest by the Pearson correlation of the six scores.

    Correlation compares the shape of two profiles, so it does not matter how readily the student
    says yes.
    """
    top_interests = find_top_interests(scores)
    ordered_scores = [scores[interest] for interest in Interest]
    matches = []
    for candidate in candidates:
        shared_interests = [key for key in candidate.main_interests if key in top_interests]
        if shared_interests:
            fit = correlation(ordered_scores, candidate.ordered_scores)
            matches.append(Match(candidate.career_id, candidate.sector_id, fit, shared_interests))
    return sorted(matches, key=lambda match: (-match.correlation, match.career_id))


def select_best_matches(ranking: Sequence[Match]) -> list[Match]:
    return _select_across_sectors(ranking, MATCH_COUNT, MAX_MATCHES_PER_SECTOR)


def select_surprises(ranking: Sequence[Match], best_matches: Sequence[Match]) -> list[Match]:
    """Return the best fits from sectors that `best_matches` does not include."""
    listed_sector_ids = {match.sector_id for match in best_matches}
    remaining_matches = [match for match in ranking if match.sector_id not in listed_sector_ids]
    return _select_across_sectors(remaining_matches, SURPRISE_COUNT, max_per_sector=1)


def _select_across_sectors(
    ranking: Sequence[Match], match_count: int, max_per_sector: int
) -> list[Match]:
    sector_counts: Counter[str] = Counter()
    matches = []
    for match in ranking:
        sector_counts[match.sector_id] += 1
        if sector_counts[match.sector_id] <= max_per_sector:
            matches.append(match)
    return matches[:match_count]
