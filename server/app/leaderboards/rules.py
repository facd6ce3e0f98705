from collections.abc import Mapping, Sequence


def rank_scores(descending_scores: Sequence[int]) -> list[int]:
    """Return each score's rank. Ties share one: 120, 90, 90, 40 rank 1, 2, 2, 4."""
    return [descending_scores.index(score) + 1 for score in descending_scores]


def compute_rank(score: int, score_counts: Mapping[int, int]) -> int:
    return 1 + sum(count for other_score, count in score_counts.items() if other_score > score)
