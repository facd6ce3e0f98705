import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.catalogue.reader import ContentReader
from app.core.settings import CONTENT_DIRECTORY
from app.life_design.content import QuestionContent, load_life_design
from app.life_design.rules import PinnedItems, compose_letter, quote_text
from app.life_design.schemas import LifeDesignAnswer

CONTENT = load_life_design(ContentReader(CONTENT_DIRECTORY))
NO_PINS = PinnedItems()


def compose_with_hope(text: str) -> str:
    return compose_letter(CONTENT, {"hope": LifeDesignAnswer(text=text)}, NO_PINS)


def build_answer_strategy(question: QuestionContent) -> st.SearchStrategy[LifeDesignAnswer]:
    option_ids = [option.id for option in question.options] or ["unknown"]
    return st.builds(
        LifeDesignAnswer,
        option_ids=st.lists(st.sampled_from(option_ids), unique=True),
        text=st.sampled_from(["", "?", "vet", "i want a DOG!!", "to travel,", "my shop\n\nopens"]),
    )


def test_choices_are_joined_into_one_sentence() -> None:
    answers = {"values": LifeDesignAnswer(option_ids=["kindness", "family", "fun"])}

    letter = compose_letter(CONTENT, answers, NO_PINS)

    assert "treating people kindly, staying close to family and making time for fun." in letter


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("vet", "“Vet.”"),
        ("i ran a marathon!", "“I ran a marathon!”"),
        ('  "my own\n\nshop"  ', "“My own shop.”"),
        ("travelling,", "“Travelling.”"),
    ],
)
def test_typed_text_is_quoted_as_a_sentence(text: str, expected: str) -> None:
    assert quote_text(text) == expected


@pytest.mark.parametrize("text", ["", "   ", "???", "idk", "I don’t know."])
def test_non_answer_is_left_out(text: str) -> None:
    assert compose_with_hope(text) == compose_letter(CONTENT, {}, NO_PINS)


def test_braces_in_typed_text_are_printed_literally() -> None:
    assert "“Learn {choices} in C#.”" in compose_with_hope("learn {choices} in C#")


def test_distressed_answer_is_replaced_by_where_to_get_help() -> None:
    letter = compose_with_hope("i want to kill myself")

    assert "kill" not in letter
    assert "0800 1111" in letter


def test_letter_names_the_three_newest_pinned_careers() -> None:
    pins = PinnedItems(career_titles=["Vet", "Pilot", "Chef", "Actor"])

    assert "pinning Vet, Pilot and Chef to" in compose_letter(CONTENT, {}, pins)


def test_letter_without_pins_does_not_mention_the_mood_board() -> None:
    assert "mood board" not in compose_letter(CONTENT, {}, NO_PINS)


@settings(deadline=None)
@given(st.fixed_dictionaries({item.id: build_answer_strategy(item) for item in CONTENT.questions}))
def test_any_answers_give_whole_sentences(answers: dict[str, LifeDesignAnswer]) -> None:
    paragraphs = compose_letter(CONTENT, answers, NO_PINS).split("\n\n")[1:-1]

    for paragraph in paragraphs:
        assert re.fullmatch(r"[A-Z].*[.!?”]", paragraph)
        assert not re.search(r"[{}]|  | [,.]|\.\.|[.!?]”? [a-z]", paragraph)
