"""Turns normalised text into the classifier's features, for both training and inference."""

import math
import re
from collections.abc import Iterable, Sequence
from itertools import combinations, pairwise
from pathlib import Path

import yaml

from app.moderation.screening.normalization import SENTENCE_END, normalize_words

WORD_CLASSES_FILE = Path(__file__).with_name("word_classes.yaml")

CHARACTER_NGRAM_LENGTHS = (3, 4, 5)
MAX_PAIR_DISTANCE = 4
# The same word means different things beside "I", "you", "he" and "not".
CONTEXT_CLASSES = frozenset({"WRITER", "READER", "OTHER_PERSON", "NEGATION"})
# The words of these classes are too different to stand in for each other in a word pair.
FUNCTION_WORD_GROUP = "function_words"
# Features of word classes are few and frequent, so they need less magnitude than those of words.
CLASS_FEATURE_SCALE = 0.6

SUFFIX = re.compile(r"(?<=\w{3})(?:ing|ed|es|s|e|ly)$")
DOUBLED_LAST_LETTER = re.compile(r"(?<=\w\w)(\w)\1$")
DIGITS_AS_ZERO = str.maketrans("123456789", "000000000")
EMOJI = re.compile("[\U0001f300-\U0001faff]")


def stem_word(word: str) -> str:
    return DOUBLED_LAST_LETTER.sub(r"\1", SUFFIX.sub("", word))


_WORD_CLASS_GROUPS: dict[str, dict[str, str]] = yaml.safe_load(WORD_CLASSES_FILE.read_bytes())
# Class names are upper case, so they never equal a word.
CLASS_BY_STEM = {
    stem_word(word): name.upper()
    for group in _WORD_CLASS_GROUPS.values()
    for name, words in group.items()
    for word in words.split()
}
FUNCTION_WORD_CLASSES = frozenset(map(str.upper, _WORD_CLASS_GROUPS[FUNCTION_WORD_GROUP]))


def split_tokens(characters: str) -> list[str]:
    """Return the words and emoji of a result of `normalize_characters`."""
    words = normalize_words(characters).translate(DIGITS_AS_ZERO).split()
    return [word for word in words if word != SENTENCE_END] + EMOJI.findall(characters)


def extract_features(tokens: Sequence[str]) -> dict[str, float]:
    """Return each feature's value by name. The features of one kind form a vector of set length."""
    stems = [stem_word(token) for token in tokens]
    classes = sorted({CLASS_BY_STEM[stem] for stem in stems if stem in CLASS_BY_STEM})
    terms = ["^", *map(_generalize_stem, stems), "$"]
    contexts = [name for name in classes if name in CONTEXT_CLASSES]
    return {
        **_build_vector("w", stems),
        **_build_vector("b", map(" ".join, pairwise(["^", *stems, "$"]))),
        **_build_vector("c", _list_character_ngrams(tokens)),
        **_build_vector("p", _list_nearby_pairs(terms[1:])),
        **_build_vector("x", (f"{name} {stem}" for name in contexts for stem in stems)),
        **_build_vector("K", classes, CLASS_FEATURE_SCALE),
        **_build_vector("B", map(" ".join, pairwise(terms)), CLASS_FEATURE_SCALE),
        **_build_vector("P", map(" ".join, combinations(classes, 2)), CLASS_FEATURE_SCALE),
    }


def _generalize_stem(stem: str) -> str:
    name = CLASS_BY_STEM.get(stem)
    return stem if name is None or name in FUNCTION_WORD_CLASSES else name


def _list_character_ngrams(tokens: Sequence[str]) -> list[str]:
    return [
        padded[start : start + length]
        for padded in (f"<{token}>" for token in tokens)
        for length in CHARACTER_NGRAM_LENGTHS
        for start in range(len(padded) - length + 1)
    ]


def _list_nearby_pairs(terms: Sequence[str]) -> list[str]:
    return [
        f"{first} {second}"
        for index, first in enumerate(terms, start=1)
        for second in terms[index : index + MAX_PAIR_DISTANCE]
    ]


def _build_vector(kind: str, names: Iterable[str], length: float = 1.0) -> dict[str, float]:
    features = [f"{kind}:{name}" for name in dict.fromkeys(names)]
    return dict.fromkeys(features, length / math.sqrt(len(features) or 1))
