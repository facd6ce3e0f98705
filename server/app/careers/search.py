"""Ranks job titles against a query that may be unfinished or misspelt."""

import re
import unicodedata
from collections.abc import Mapping, Sequence
from functools import lru_cache

from rapidfuzz.distance import OSA

MAX_QUERY_WORDS = 6
FILLER_WORDS = frozenset({"a", "an", "and", "the", "of", "in", "job", "jobs", "career", "careers"})
MIN_LENGTH_FOR_ONE_TYPO = 4
MIN_LENGTH_FOR_PREFIX_TYPO = 6
MIN_LENGTH_FOR_TWO_TYPOS = 8
# Spelling a word by its sound counts as one typo, however many letters differ.
PHONETIC_SPELLINGS = (
    (r"^ps", "s"),
    (r"ph", "f"),
    (r"(ci|ti|si|sh)[aeou]n", "shn"),
    (r"c(?=[eiy])", "s"),
    (r"c[hk]?", "k"),
    (r"y", "i"),
    (r"(.)\1", r"\1"),
)
EXACT_SCORE = 1.0
PREFIX_SCORE = 0.85
TYPO_SCORE = 0.7
TYPO_PENALTY = 0.1
ALTERNATIVE_TITLE_WEIGHT = 0.9
SECTOR_WEIGHT = 0.5
# Prefers "Vet" to "Vet nurse" for the query "vet".
EXTRA_WORD_PENALTY = 0.02


def rank_titles(
    query: str, titles_by_id: Mapping[str, Sequence[str]], sector_names_by_id: Mapping[str, str]
) -> list[str]:
    """Return the ids that match every word of `query`, best first. A main title comes first."""
    query_words = [word for word in split_words(query) if word not in FILLER_WORDS]
    query_words = (query_words or list(split_words(query)))[:MAX_QUERY_WORDS]
    if not query_words:
        return []
    scores = {}
    for career_id, (title, *alternative_titles) in titles_by_id.items():
        scores[career_id] = max(
            _score_text(query_words, title),
            SECTOR_WEIGHT * _score_text(query_words, sector_names_by_id[career_id]),
            *(
                ALTERNATIVE_TITLE_WEIGHT * _score_text(query_words, alternative_title)
                for alternative_title in alternative_titles
            ),
        )
    matching_ids = [career_id for career_id, score in scores.items() if score > 0]
    return sorted(matching_ids, key=lambda career_id: -scores[career_id])


@lru_cache(maxsize=4096)
def split_words(text: str) -> tuple[str, ...]:
    unaccented_text = re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text))
    return tuple(re.findall(r"[a-z0-9]+", unaccented_text.lower()))


def _score_text(query_words: Sequence[str], text: str) -> float:
    words = split_words(text)
    # The joined form matches "fire fighter" to "Firefighter", and "webdesigner" to "Web designer".
    joined_score = _score_word("".join(query_words), "".join(words))
    total_score = 0.0
    for query_word in query_words:
        word_score = max((_score_word(query_word, word) for word in words), default=0)
        if word_score == 0:
            return joined_score
        total_score += word_score
    return total_score / len(query_words) - EXTRA_WORD_PENALTY * (len(words) - len(query_words))


@lru_cache(maxsize=4096)
def _spell_phonetically(word: str) -> str:
    for pattern, replacement in PHONETIC_SPELLINGS:
        word = re.sub(pattern, replacement, word)
    return word


def _score_word(query_word: str, word: str) -> float:
    if word in (query_word, query_word.removesuffix("s")):
        return EXACT_SCORE
    if word.startswith(query_word):
        return PREFIX_SCORE
    if len(query_word) < MIN_LENGTH_FOR_ONE_TYPO:
        return 0
    max_typo_count = 1 if len(query_word) < MIN_LENGTH_FOR_TWO_TYPOS else 2
    typo_count: int = min(
        OSA.distance(query_word, word),
        OSA.distance(_spell_phonetically(query_word), _spell_phonetically(word)) + 1,
    )
    if typo_count <= max_typo_count:
        return TYPO_SCORE - TYPO_PENALTY * typo_count
    is_long_enough = len(query_word) >= MIN_LENGTH_FOR_PREFIX_TYPO
    if is_long_enough and OSA.distance(query_word, word[: len(query_word)]) == 1:
        return TYPO_SCORE - TYPO_PENALTY * 2
    return 0
