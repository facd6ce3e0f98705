"""Splits a typed answer into words and sentences, and quotes from it."""

import re
from dataclasses import dataclass

MAX_QUOTE_WORD_COUNT = 18
QUOTE_CONTEXT_WORD_COUNT = 3
MIN_FUNCTION_WORD_RATIO = 0.15
MIN_DISTINCT_WORD_RATIO = 0.4
MAX_UNPRONOUNCEABLE_WORD_RATIO = 0.3
SHINGLE_WORD_COUNT = 4

WORD_PATTERN = re.compile(r"[£\w]+(?:['’.,]\w+)*")
# A full stop ends a sentence only before whitespace, so that "£2.50" stays whole.
SENTENCE_PATTERN = re.compile(r"\S.*?(?:[.!?]+(?=\s|$)|$)", re.MULTILINE)
UNPRONOUNCEABLE_PATTERN = re.compile(r"^[^aeiouy\d]{4,}$|[b-df-hj-np-tv-xz]{6}|([a-z])\1\1|.{25}")
FUNCTION_WORD_PATTERN = re.compile(
    r"a|about|am|an|and|are|as|at|be|because|but|by|can|could|did|do|for|from|had|has|have|he|her"
    r"|him|his|i|i'd|i'm|if|im|in|is|it|me|my|not|of|on|or|our|she|should|so|that|the|their|them"
    r"|then|there|they|this|to|us|was|we|were|what|when|which|who|will|with|would|you"
)


@dataclass(frozen=True)
class AnswerText:
    original: str
    words: tuple[str, ...]
    sentences: tuple[str, ...]


def list_words(text: str) -> tuple[str, ...]:
    return tuple(word.lower().replace("’", "'") for word in WORD_PATTERN.findall(text))


def parse_answer(text: str) -> AnswerText:
    sentences = (match.strip() for match in SENTENCE_PATTERN.findall(text))
    return AnswerText(text, list_words(text), tuple(filter(list_words, sentences)))


def is_readable(answer: AnswerText, expects_sentences: bool) -> bool:
    """Return False for random keys, repeated words and, if `expects_sentences`, bare keywords."""
    word_count = len(answer.words)
    function_word_count = sum(bool(FUNCTION_WORD_PATTERN.fullmatch(word)) for word in answer.words)
    unpronounceable_count = sum(bool(UNPRONOUNCEABLE_PATTERN.search(word)) for word in answer.words)
    # Long texts repeat more of their words, so only the opening is measured.
    opening_words = answer.words[:60]
    return (
        (function_word_count >= word_count * MIN_FUNCTION_WORD_RATIO or not expects_sentences)
        and unpronounceable_count <= word_count * MAX_UNPRONOUNCEABLE_WORD_RATIO
        and len(set(opening_words)) >= len(opening_words) * MIN_DISTINCT_WORD_RATIO
    )


def measure_overlap(answer: AnswerText, source: str) -> float:
    """Return the fraction of the answer's four-word sequences that also occur in `source`."""
    answer_shingles = _collect_shingles(answer.words)
    if not answer_shingles:
        return 0
    return len(answer_shingles & _collect_shingles(list_words(source))) / len(answer_shingles)


def find_quote(answer: AnswerText, pattern: re.Pattern[str]) -> str | None:
    """Return the passage around the first match of `pattern`, exactly as it was typed."""
    for sentence in answer.sentences:
        if match := pattern.search(sentence):
            return _cut_quote(sentence, match.start())
    return None


def quote_opening(answer: AnswerText) -> str | None:
    return _cut_quote(answer.sentences[0], 0) if answer.sentences else None


def quote_ending(answer: AnswerText) -> str | None:
    if not answer.sentences:
        return None
    return _cut_quote(answer.sentences[-1], len(answer.sentences[-1]))


def _collect_shingles(words: tuple[str, ...]) -> set[tuple[str, ...]]:
    start_indexes = range(len(words) - SHINGLE_WORD_COUNT + 1)
    return {words[index : index + SHINGLE_WORD_COUNT] for index in start_indexes}


def _cut_quote(sentence: str, match_offset: int) -> str:
    words = list(WORD_PATTERN.finditer(sentence))
    if len(words) <= MAX_QUOTE_WORD_COUNT:
        return sentence
    match_index = sum(word.end() <= match_offset for word in words)
    latest_start_index = len(words) - MAX_QUOTE_WORD_COUNT
    start_index = min(max(0, match_index - QUOTE_CONTEXT_WORD_COUNT), latest_start_index)
    end_index = start_index + MAX_QUOTE_WORD_COUNT - 1
    prefix = "…" if start_index > 0 else ""
    suffix = "…" if start_index < latest_start_index else ""
    return prefix + sentence[words[start_index].start() : words[end_index].end()] + suffix
