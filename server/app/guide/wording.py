"""Normalises what students type, and finds known phrases in it."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import TypeVar

from rapidfuzz import process
from rapidfuzz.distance import OSA

from app.careers.search import split_words

MAX_PHRASE_WORD_COUNT = 4
# Shorter words are one typo away from too many others.
MIN_LENGTH_FOR_ONE_TYPO = 8
MIN_LENGTH_FOR_TWO_TYPOS = 11

ValueT = TypeVar("ValueT")


def normalize_text(text: str) -> str:
    """Return the lower-case words of `text`, without apostrophes or punctuation."""
    return " ".join(split_words(re.sub("['\u2019]", "", text)))


def build_phrase_key(text: str) -> str:
    """Return the form under which a phrase and its plural are looked up."""
    return " ".join(word.removesuffix("s") for word in normalize_text(text).split())


@dataclass(frozen=True)
class _Span:
    start: int
    end: int


def find_phrases(text: str, values_by_key: Mapping[str, ValueT]) -> list[ValueT]:
    """Return the value of each known phrase in `text`, in order. The longest wins an overlap."""
    words = build_phrase_key(text).split()
    values_by_start: dict[int, ValueT] = {}
    used_indexes: set[int] = set()
    for span in _list_spans(len(words)):
        indexes = set(range(span.start, span.end))
        if used_indexes.isdisjoint(indexes) and (
            key := _match_key(words[span.start : span.end], values_by_key)
        ):
            values_by_start[span.start] = values_by_key[key]
            used_indexes |= indexes
    return list(dict.fromkeys(values_by_start[start] for start in sorted(values_by_start)))


def _list_spans(word_count: int) -> list[_Span]:
    return [
        _Span(start, start + length)
        for length in range(MAX_PHRASE_WORD_COUNT, 0, -1)
        for start in range(word_count - length + 1)
    ]


def _match_key(words: Sequence[str], values_by_key: Mapping[str, object]) -> str | None:
    phrase = " ".join(words)
    if phrase in values_by_key:
        return phrase
    # With a short word in it, a phrase could match a name by dropping that word.
    if len(phrase) < MIN_LENGTH_FOR_ONE_TYPO or min(map(len, words)) < 3:
        return None
    max_typo_count = 1 if len(phrase) < MIN_LENGTH_FOR_TWO_TYPOS else 2
    match = process.extractOne(
        phrase, values_by_key.keys(), scorer=OSA.distance, score_cutoff=max_typo_count
    )
    # "psychology" and "engineering" are subjects, not misspelt job titles.
    return match[0] if match and not phrase.endswith(("ogy", "ing")) else None


def join_words(items: Sequence[str]) -> str:
    """Return "a, b and c"."""
    return " and ".join(filter(None, [", ".join(items[:-1]), *items[-1:]]))
