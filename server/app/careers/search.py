"""Ranks job titles against a query that may be unfinished or misspelt."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz import process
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


@dataclass(frozen=True)
class Vocabulary:
    """The words of a set of texts. Each text's words joined together also count as a word."""

    texts_by_word: dict[str, list[str]]
    words: list[str]
    # In the order of `words`.
    phonetic_spellings: list[str]


def rank_titles(
    query: str, titles_by_id: Mapping[str, Sequence[str]], sector_names_by_id: Mapping[str, str]
) -> list[str]:
    """Return the ids that match every word of `query`, best first. A main title comes first."""
    query_words = [word for word in split_words(query) if word not in FILLER_WORDS]
    query_words = (query_words or list(split_words(query)))[:MAX_QUERY_WORDS]
    if not query_words:
        return []
    texts = frozenset(sector_names_by_id.values()).union(*titles_by_id.values())
    text_scores = _score_texts(query_words, _build_vocabulary(texts))
    scores = {}
    for item_id, titles in titles_by_id.items():
        sector_name = sector_names_by_id[item_id]
        if sector_name in text_scores or not text_scores.keys().isdisjoint(titles):
            scores[item_id] = max(
                text_scores.get(titles[0], 0),
                SECTOR_WEIGHT * text_scores.get(sector_name, 0),
                *(ALTERNATIVE_TITLE_WEIGHT * text_scores.get(title, 0) for title in titles[1:]),
            )
    matching_ids = [item_id for item_id, score in scores.items() if score > 0]
    return sorted(matching_ids, key=lambda item_id: -scores[item_id])


@lru_cache(maxsize=4096)
def split_words(text: str) -> tuple[str, ...]:
    unaccented_text = re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text))
    return tuple(re.findall(r"[a-z0-9]+", unaccented_text.lower()))


# The careers of each sector, all careers and the apprenticeships are separate sets of texts.
@lru_cache(maxsize=64)
def _build_vocabulary(texts: frozenset[str]) -> Vocabulary:
    texts_by_word = defaultdict(list)
    for text in texts:
        words = split_words(text)
        for word in {*words, "".join(words)}:
            texts_by_word[word].append(text)
    phonetic_spellings = [_spell_phonetically(word) for word in texts_by_word]
    return Vocabulary(dict(texts_by_word), list(texts_by_word), phonetic_spellings)


def _score_texts(query_words: Sequence[str], vocabulary: Vocabulary) -> dict[str, float]:
    """Score the texts that can match. The others are left out."""
    # The joined form matches "fire fighter" to "Firefighter", and "webdesigner" to "Web designer".
    joined_query = "".join(query_words)
    word_scores = {word: _score_words(word, vocabulary) for word in {*query_words, joined_query}}

    def score_text(text: str) -> float:
        words = split_words(text)
        best_scores = [
            max(word_scores[query_word].get(word, 0) for word in words)
            for query_word in query_words
        ]
        if not all(best_scores):
            return word_scores[joined_query].get("".join(words), 0)
        extra_word_count = len(words) - len(query_words)
        return sum(best_scores) / len(query_words) - EXTRA_WORD_PENALTY * extra_word_count

    matching_words = word_scores[query_words[0]].keys() | word_scores[joined_query].keys()
    texts = {text for word in matching_words for text in vocabulary.texts_by_word[word]}
    return {text: score_text(text) for text in texts}


@lru_cache(maxsize=4096)
def _spell_phonetically(word: str) -> str:
    for pattern, replacement in PHONETIC_SPELLINGS:
        word = re.sub(pattern, replacement, word)
    return word


def _score_words(query_word: str, vocabulary: Vocabulary) -> dict[str, float]:
    """Score the words that match `query_word`, each by its best kind of match."""
    scores = {
        word: TYPO_SCORE - TYPO_PENALTY * typo_count
        for word, typo_count in _count_typos(query_word, vocabulary).items()
    }
    scores |= {word: PREFIX_SCORE for word in vocabulary.words if word.startswith(query_word)}
    exact_words = vocabulary.texts_by_word.keys() & {query_word, query_word.removesuffix("s")}
    return scores | dict.fromkeys(exact_words, EXACT_SCORE)


def _count_typos(query_word: str, vocabulary: Vocabulary) -> dict[str, int]:
    """Return the words of which `query_word` can be a misspelling, with the number of typos."""
    if len(query_word) < MIN_LENGTH_FOR_ONE_TYPO:
        return {}
    max_typo_count = 1 if len(query_word) < MIN_LENGTH_FOR_TWO_TYPOS else 2
    typo_counts: dict[str, int] = {}

    def add_matches(spelling: str, choices: list[str], max_distance: int, penalty: int) -> None:
        for _, distance, index in process.extract(
            spelling, choices, scorer=OSA.distance, score_cutoff=max_distance, limit=None
        ):
            word, typo_count = vocabulary.words[index], int(distance) + penalty
            typo_counts[word] = min(typo_count, typo_counts.get(word, typo_count))

    add_matches(query_word, vocabulary.words, max_typo_count, penalty=0)
    phonetic_query = _spell_phonetically(query_word)
    add_matches(phonetic_query, vocabulary.phonetic_spellings, max_typo_count - 1, penalty=1)
    if len(query_word) >= MIN_LENGTH_FOR_PREFIX_TYPO:
        prefixes = [word[: len(query_word)] for word in vocabulary.words]
        add_matches(query_word, prefixes, max_distance=1, penalty=1)
    return typo_counts
