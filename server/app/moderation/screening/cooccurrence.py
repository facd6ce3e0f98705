"""Rules that match when several concepts occur near each other, in any order."""

import re
from collections.abc import Iterable

from app.moderation.screening.normalization import compile_phrases

# Concepts that are far apart in a long text, such as a CV, are unrelated. A chat message usually
# fits in one window. Consecutive windows overlap by half.
WINDOW_WORD_COUNT = 24
WINDOW_STRIDE = WINDOW_WORD_COUNT // 2

Concept = str | re.Pattern[str]


class Rule:
    """Matches a window that contains every one of `concepts` and does not contain `unless`.

    A concept is a result of `compile_phrases`, or a single phrase in its notation.
    """

    def __init__(self, *concepts: Concept, unless: Concept | None = None) -> None:
        self._patterns = [_compile_concept(concept) for concept in concepts]
        self._guard = None if unless is None else _compile_concept(unless)

    def matches_window(self, window: str) -> bool:
        if not all(pattern.search(window) for pattern in self._patterns):
            return False
        return self._guard is None or self._guard.search(window) is None


def matches_any_rule(rules: Iterable[Rule], words: str) -> bool:
    windows = _split_into_windows(words)
    return any(rule.matches_window(window) for rule in rules for window in windows)


def _compile_concept(concept: Concept) -> re.Pattern[str]:
    return compile_phrases(concept) if isinstance(concept, str) else concept


def _split_into_windows(words: str) -> list[str]:
    tokens = words.split()
    starts = range(0, max(len(tokens) - WINDOW_STRIDE, 1), WINDOW_STRIDE)
    return [" ".join([*tokens[start : start + WINDOW_WORD_COUNT], ""]) for start in starts]
