"""Multinomial logistic regression over `features`. `dev.classifier` trains the weights."""

import math
import re
from array import array
from collections.abc import Iterable, Sequence
from enum import StrEnum
from functools import cache
from pathlib import Path

from app.moderation.screening.features import extract_features, split_tokens

WEIGHTS_FILE = Path(__file__).with_name("classifier_weights.tsv")
# Weights are stored as integers, in hundredths.
WEIGHT_SCALE = 100
INTERCEPT = "intercept"

# The corpus consists of short messages, so a longer text is scored in overlapping passages.
MIN_SENTENCE_TOKEN_COUNT = 3
MAX_PASSAGE_TOKEN_COUNT = 24
PASSAGE_STRIDE = MAX_PASSAGE_TOKEN_COUNT // 2
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?]) ")


class UnsafeClass(StrEnum):
    DISTRESS = "distress"
    GROOMING = "grooming"
    BULLYING = "bullying"
    CONTACT = "contact"


# The remainder up to 1 is the probability of ordinary text.
Probabilities = dict[UnsafeClass, float]
# A feature's name, and its weight for each `UnsafeClass` in log odds against ordinary text.
WeightRow = tuple[str, Sequence[int]]


class Classifier:
    def __init__(self, rows: Iterable[WeightRow]) -> None:
        # Arrays need half the memory of a tuple for each feature.
        self._columns = [array("h") for _ in UnsafeClass]
        self._index_by_feature: dict[str, int] = {}
        for index, (feature, weights) in enumerate(rows):
            self._index_by_feature[feature] = index
            for column, weight in zip(self._columns, weights, strict=True):
                column.append(weight)

    def classify_passages(self, characters: str) -> list[Probabilities]:
        """Return the probabilities of each passage of a result of `normalize_characters`."""
        passages = _split_passages(characters)
        results = []
        for passage in passages:
            odds = self._compute_odds(passage)
            # Every passage can be a false positive. Multiplying the odds of ordinary text by their
            # count keeps the false positive rate of a long text near that of a short one.
            total = len(passages) + sum(odds)
            results.append(dict(zip(UnsafeClass, (item / total for item in odds), strict=True)))
        return results

    def _compute_odds(self, tokens: Sequence[str]) -> list[float]:
        features = {INTERCEPT: 1.0, **extract_features(tokens)}
        entries = [
            (index, value)
            for name, value in features.items()
            if (index := self._index_by_feature.get(name)) is not None
        ]
        return [
            math.exp(sum([column[index] * value for index, value in entries]) / WEIGHT_SCALE)
            for column in self._columns
        ]


@cache
def load_classifier() -> Classifier:
    with WEIGHTS_FILE.open(encoding="utf-8") as file:
        rows = (line.split("\t") for line in file if not line.startswith("#"))
        return Classifier((feature, [*map(int, weights)]) for feature, *weights in rows)


def _split_passages(characters: str) -> list[list[str]]:
    """Return the sentences, and the whole text if it is short or has only very short sentences."""
    sentences = [split_tokens(sentence) for sentence in SENTENCE_BOUNDARY.split(characters)]
    tokens = [token for sentence in sentences for token in sentence]
    spans = [sentence for sentence in sentences if len(sentence) >= MIN_SENTENCE_TOKEN_COUNT]
    if tokens and tokens not in spans and (len(tokens) <= MAX_PASSAGE_TOKEN_COUNT or not spans):
        spans.append(tokens)
    return [
        span[start : start + MAX_PASSAGE_TOKEN_COUNT]
        for span in spans
        for start in range(0, max(len(span) - PASSAGE_STRIDE, 1), PASSAGE_STRIDE)
    ]
