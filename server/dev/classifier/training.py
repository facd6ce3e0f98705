"""Fits the classifier's weights. The same examples give the same weights."""

from collections.abc import Sequence

import numpy as np
from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression
from threadpoolctl import threadpool_limits

from app.moderation.screening.classifier import INTERCEPT, WEIGHT_SCALE, WeightRow
from app.moderation.screening.features import extract_features
from dev.classifier.corpus import LABELS, Example

INVERSE_REGULARIZATION_STRENGTH = 5
MIN_EXAMPLE_COUNT_PER_FEATURE = 2
# Bounds the size of the weights file and the memory of an API process.
MAX_FEATURE_COUNT = 50_000


def train_weights(examples: Sequence[Example]) -> list[WeightRow]:
    vectorizer = DictVectorizer()
    matrix = vectorizer.fit_transform(extract_features(example.tokens) for example in examples)
    example_counts = matrix.getnnz(axis=0)
    is_frequent = example_counts >= MIN_EXAMPLE_COUNT_PER_FEATURE
    features = vectorizer.get_feature_names_out()[is_frequent]
    example_counts = example_counts[is_frequent]

    # Scaling by inverse document frequency regularises rare features less. The scale is multiplied
    # into the weights afterwards, so inference does not need it.
    scales = 1 + np.log(len(examples) / example_counts)
    scales /= np.average(scales, weights=example_counts)
    model = LogisticRegression(C=INVERSE_REGULARIZATION_STRENGTH, max_iter=1000)
    # The order of a parallel sum, and so its rounding, depends on the thread count.
    with threadpool_limits(1):
        model.fit(
            matrix[:, is_frequent].multiply(scales),
            [LABELS.index(example.label) for example in examples],
        )

    # The ordinary class is last. Subtracting it gives log odds against ordinary text.
    weights = ((model.coef_[:-1] - model.coef_[-1]) * scales).T
    intercepts = model.intercept_[:-1] - model.intercept_[-1]
    importances = np.abs(weights).max(axis=1) * np.sqrt(example_counts)
    kept_indexes = sorted(np.argsort(-importances, kind="stable")[:MAX_FEATURE_COUNT])
    rows = [(INTERCEPT, intercepts), *((features[index], weights[index]) for index in kept_indexes)]
    return [(name, [round(weight * WEIGHT_SCALE) for weight in row]) for name, row in rows]
