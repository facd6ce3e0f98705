"""Limits of the personal statement, and the rotation of the weekly challenge."""

from collections.abc import Iterable, Sequence
from datetime import date
from typing import TypeVar

MAX_CHARACTERS = 4000
MIN_ANSWER_CHARACTERS = 350
# A rubric item can be ticked once the text that it is about has this many characters.
MIN_RUBRIC_CHARACTERS = 100
CHALLENGE_ITEM_COUNT = 4
# Coprime with the rubric's length, so consecutive weeks share no item and groups keep changing.
CHALLENGE_STRIDE = 5

Item = TypeVar("Item")


def count_characters(answers: Iterable[str]) -> int:
    """Count Unicode code points, as the app's counter does."""
    return sum(map(len, answers))


def select_challenge_items(rubric: Sequence[Item], week_start: date) -> list[Item]:
    first_index = week_start.toordinal() // 7 * CHALLENGE_STRIDE
    return [rubric[(first_index + offset) % len(rubric)] for offset in range(CHALLENGE_ITEM_COUNT)]
