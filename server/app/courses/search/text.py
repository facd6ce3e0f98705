"""Turns text into index terms, and a typed word into the terms that it may stand for."""

import re
import unicodedata
from bisect import bisect_left
from collections import Counter
from collections.abc import Iterable
from heapq import nlargest

from rapidfuzz import process
from rapidfuzz.distance import OSA

STOP_WORDS = frozenset(
    {"a", "an", "and", "at", "course", "courses", "degree", "for", "in", "of", "the", "to", "with"}
)
# A term this frequent is taken as a whole word: "art" does not complete to "artificial".
COMMON_TERM_FREQUENCY = 100
MIN_INFLECTED_LENGTH = 3
MAX_COMPLETIONS = 8
MAX_CORRECTIONS = 3
MIN_CORRECTABLE_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 7

WORD_PATTERN = re.compile(r"c\+\+|c#|[a-z0-9]+")
# Removed rather than split on: combining accents, and the apostrophe in "King's".
IGNORED_PATTERN = re.compile("[\u0300-\u036f'‘’]")


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(
        IGNORED_PATTERN.sub("", unicodedata.normalize("NFKD", text)).lower()
    )


def extract_terms(text: str) -> list[str]:
    return [word for word in split_words(text) if word not in STOP_WORDS]


def contains_phrase(text: str, phrase: str) -> bool:
    """Return whether the terms of `phrase` are adjacent and in order among the terms of `text`."""
    return f" {' '.join(extract_terms(phrase))} " in f" {' '.join(extract_terms(text))} "


def build_name_key(terms: Iterable[str]) -> str:
    """Return one term for a whole name, equal for "Leeds University" and "University of Leeds"."""
    return "_".join(sorted(terms))


class Vocabulary:
    """Every indexed term with its frequency."""

    def __init__(self, frequencies: Counter[str]) -> None:
        self._frequencies = frequencies
        self._terms = sorted(frequencies)

    def is_common(self, word: str) -> bool:
        return self._frequencies[word] >= COMMON_TERM_FREQUENCY

    def find_forms(self, word: str) -> list[str]:
        """Return `word` and its plural or singular, where they are indexed."""
        other_form = word.removesuffix("s") if word.endswith("s") else word + "s"
        forms = [word, other_form] if len(word) >= MIN_INFLECTED_LENGTH else [word]
        return [form for form in forms if form in self._frequencies]

    def find_completions(self, prefix: str) -> list[str]:
        """Return the most frequent longer terms that start with `prefix`."""
        start = bisect_left(self._terms, prefix + "\0")
        end = bisect_left(self._terms, prefix + "\x7f")
        return nlargest(MAX_COMPLETIONS, self._terms[start:end], key=self._frequencies.__getitem__)

    def find_corrections(self, word: str) -> list[str]:
        """Return the most frequent terms at the smallest edit distance from `word`."""
        if len(word) < MIN_CORRECTABLE_LENGTH:
            return []
        max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
        matches = process.extract(
            word, self._terms, scorer=OSA.distance, score_cutoff=max_distance, limit=None
        )
        closest_terms = [term for term, distance, _ in matches if distance == matches[0][1]]
        return nlargest(MAX_CORRECTIONS, closest_terms, key=self._frequencies.__getitem__)
