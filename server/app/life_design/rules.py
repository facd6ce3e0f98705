"""Composes the letter. Typed text is quoted whole, so its grammar cannot break a sentence."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from app.life_design.content import LifeDesignContent, QuestionContent
from app.life_design.schemas import LifeDesignAnswer
from app.moderation.text_filter import moderate_text

MAX_PINNED_TITLE_COUNT = 3
QUOTATION_MARKS = '"“”'
SENTENCE_ENDINGS = (".", "!", "?", "…")
NON_ANSWERS = frozenset(
    {"", "idk", "dunno", "i dont know", "dont know", "not sure", "no idea", "nothing", "no", "na"}
)


@dataclass(frozen=True)
class PinnedItems:
    """The student's mood board, newest first."""

    career_titles: Sequence[str] = ()
    course_titles: Sequence[str] = ()
    notes: Sequence[str] = ()


def compose_letter(
    content: LifeDesignContent, answers: Mapping[str, LifeDesignAnswer], pins: PinnedItems
) -> str:
    sentences_by_paragraph: dict[int, list[str]] = defaultdict(list)
    for question in content.questions:
        answer = answers.get(question.id, LifeDesignAnswer())
        sentences_by_paragraph[question.paragraph] += _describe_answer(question, answer)
    sentences_by_paragraph[content.pins_paragraph] += _describe_pins(content, pins)

    paragraphs = [" ".join(sentences) for _, sentences in sorted(sentences_by_paragraph.items())]
    if any(moderate_text(answer.text).is_distress for answer in answers.values()):
        paragraphs.append(content.support_paragraph)
    blocks = [content.greeting, content.opening, *paragraphs, content.closing, content.signature]
    return "\n\n".join(block for block in blocks if block)


def join_phrases(phrases: Sequence[str]) -> str:
    if len(phrases) == 1:
        return phrases[0]
    return f"{', '.join(phrases[:-1])} and {phrases[-1]}"


def quote_text(text: str) -> str:
    """Return `text` on one line, capitalised, punctuated and in quotation marks."""
    line = " ".join(text.split()).strip(QUOTATION_MARKS).rstrip(",;: ")
    ending = "" if line.endswith(SENTENCE_ENDINGS) else "."
    return f"“{line[:1].upper()}{line[1:]}{ending}”"


def is_quotable(text: str) -> bool:
    """Return False for text that says nothing, or that a cheerful letter must not repeat."""
    words = "".join(char for char in text.lower() if char.isalnum() or char.isspace()).split()
    return " ".join(words) not in NON_ANSWERS and not moderate_text(text).is_distress


def _describe_answer(question: QuestionContent, answer: LifeDesignAnswer) -> list[str]:
    sentences = []
    phrases = [option.phrase for option in question.options if option.id in answer.option_ids]
    if question.choice_sentence and phrases:
        choices = join_phrases(phrases[: question.max_choice_count])
        sentences.append(question.choice_sentence.format(choices=choices))
    if question.text_sentence and is_quotable(answer.text):
        sentences.append(question.text_sentence.format(text=quote_text(answer.text)))
    return sentences


def _describe_pins(content: LifeDesignContent, pins: PinnedItems) -> list[str]:
    sentences = [
        content.career_pins_sentence.format(titles=_join_titles(pins.career_titles))
        if pins.career_titles
        else content.no_career_pins_sentence
    ]
    if pins.course_titles:
        titles = _join_titles(pins.course_titles)
        sentences.append(content.course_pins_sentence.format(titles=titles))
    note = next(filter(is_quotable, pins.notes), None)
    if note is not None:
        sentences.append(content.note_pin_sentence.format(text=quote_text(note)))
    return sentences


def _join_titles(titles: Sequence[str]) -> str:
    return join_phrases(list(dict.fromkeys(titles))[:MAX_PINNED_TITLE_COUNT])
