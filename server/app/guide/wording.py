"""Normalises what students type, and finds known phrases in it."""

import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from app.careers.search import split_words

MAX_PHRASE_WORD_COUNT = 4
# Shorter words are one typo away from too many others.
MIN_LENGTH_FOR_ONE_TYPO = 8
MIN_LENGTH_FOR_TWO_TYPOS = 11
MIN_WORD_LENGTH_FOR_TYPO = 5


def normalize_text(text: str) -> str:
    """Return the lower-case words of `text`, without apostrophes or punctuation."""
    return " ".join(split_words(re.sub("['\u2019]", "", text)))


def build_phrase_key(text: str) -> str:
    """Return the form under which a phrase and its plural are looked up."""
    return " ".join(_build_word_key(word) for word in normalize_text(text).split())


def _build_word_key(word: str) -> str:
    """Fold the plural, and the endings that sound alike: "doctors" and "docter" share a key."""
    return re.sub(r"(?<=\w{3})[ao]r$", "er", word.removesuffix("s") or word)


@dataclass(frozen=True)
class _Span:
    start: int
    end: int


@dataclass(frozen=True)
class Mention:
    """A known phrase, with the normalised text on each side of it."""

    key: str
    text_before: str
    text_after: str


def find_mentions(text: str, keys: Collection[str]) -> list[Mention]:
    """Return each phrase of `keys` that `text` holds, in order. The longest wins an overlap."""
    words = normalize_text(text).split()
    key_words = [_build_word_key(word) for word in words]
    mentions_by_start: dict[int, Mention] = {}
    used_indexes: set[int] = set()
    for span in _list_spans(len(words)):
        indexes = set(range(span.start, span.end))
        if used_indexes.isdisjoint(indexes) and (
            key := _match_key(key_words[span.start : span.end], keys)
        ):
            mentions_by_start[span.start] = Mention(
                key, " ".join(words[: span.start]), " ".join(words[span.end :])
            )
            used_indexes |= indexes
    return [mentions_by_start[start] for start in sorted(mentions_by_start)]


def _list_spans(word_count: int) -> list[_Span]:
    return [
        _Span(start, start + length)
        for length in range(MAX_PHRASE_WORD_COUNT, 0, -1)
        for start in range(word_count - length + 1)
    ]


def _match_key(words: Sequence[str], keys: Collection[str]) -> str | None:
    phrase = " ".join(words)
    if phrase in keys:
        return phrase
    # With a short word in it, a phrase could match a name by dropping that word.
    if len(phrase) < MIN_LENGTH_FOR_ONE_TYPO or min(map(len, words)) < 3:
        return None
    max_typo_count = 1 if len(phrase) < MIN_LENGTH_FOR_TWO_TYPOS else 2
    match = process.extractOne(phrase, list(keys), scorer=OSA.distance, score_cutoff=max_typo_count)
    # "psychology" and "engineering" are subjects, not misspelt job titles.
    if match is None or phrase.endswith(("ogy", "ing")):
        return None
    # A short word that differs is another word: "car designer" is not "cake designer".
    key: str = match[0]
    short_words = {word for word in words if len(word) < MIN_WORD_LENGTH_FOR_TYPO}
    is_split_word = key == "".join(words)
    return key if is_split_word or short_words <= set(key.split()) else None


def join_words(items: Sequence[str]) -> str:
    """Return "a, b and c"."""
    return " and ".join(filter(None, [", ".join(items[:-1]), *items[-1:]]))
