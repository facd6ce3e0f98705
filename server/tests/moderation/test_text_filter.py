import csv
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.moderation.text_filter import (
    SPECIFIC_CONTACT_REASONS,
    FlagReason,
    moderate_private_text,
    moderate_text,
)

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_rows(file_name: str) -> list[tuple[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return [(text, label) for text, label in csv.reader(file)][1:]


@pytest.mark.parametrize(("text", "expected_state"), read_rows("required_cases.csv"))
def test_required_case(text: str, expected_state: str) -> None:
    assert moderate_text(text).is_flagged == (expected_state == "pending")


def test_contact_details_are_recognised_by_their_shape() -> None:
    texts = [text for text, _ in read_rows("contact_details.csv")]

    misses = [
        text for text in texts if SPECIFIC_CONTACT_REASONS.isdisjoint(moderate_text(text).reasons)
    ]

    assert misses == []


def test_profanity_is_flagged_in_any_spelling() -> None:
    texts = [text for text, _ in read_rows("profanity.csv")]

    assert [text for text in texts if not moderate_text(text).is_flagged] == []


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("call me on 07700 900123", FlagReason.PHONE_NUMBER),
        ("０７７００９００１２３", FlagReason.PHONE_NUMBER),
        ("sam@example.com", FlagReason.EMAIL_ADDRESS),
        ("add my snap sam_2013", FlagReason.SOCIAL_HANDLE),
        ("my postcode is LS6 2AB", FlagReason.POSTAL_ADDRESS),
        ("go to example.co.uk", FlagReason.LINK),
        ("what name should i search to add you", FlagReason.CONTACT_DETAILS),
        ("this is ѕhіt", FlagReason.PROFANITY),
        ("nobody likes you", FlagReason.BULLYING),
        ("don’t tell your parents we talk", FlagReason.GROOMING),
        ("i want to hurt myself", FlagReason.DISTRESS),
    ],
)
def test_result_names_the_reason(text: str, expected_reason: FlagReason) -> None:
    assert moderate_text(text).reasons == (expected_reason,)


@pytest.mark.parametrize("text", ["i want to die", "this is our little secret"])
def test_distress_and_grooming_are_urgent(text: str) -> None:
    assert moderate_text(text).is_urgent


def test_filler_words_do_not_hide_a_phrase() -> None:
    assert moderate_text("i honestly literally hate my life").is_distress


def test_profanity_is_not_urgent() -> None:
    assert not moderate_text("this is shit").is_urgent


@pytest.mark.parametrize(
    "text",
    [
        "I scored 455 points",
        "I need A*A*A",
        "shifts are 07:00-19:00 or 19:00-07:00",
        "I got 7 7 6 6 5 5 4 8 9",
        "this homework is killing me",
        "Call Childline on 0800 1111, text SHOUT to 85258 or ring 999",
        "I want to learn ASP.NET",
    ],
)
def test_career_talk_and_help_lines_pass(text: str) -> None:
    assert moderate_text(text).reasons == ()


def test_harmless_words_do_not_cancel_a_phrase() -> None:
    assert moderate_text("lol pizza football homework i want to kill myself great quiz").is_distress


def test_question_about_harm_is_distress_in_private() -> None:
    assert moderate_private_text("would a medical school find out about an overdose").is_distress


def test_indirect_disclosure_is_found_inside_a_long_answer() -> None:
    text = (
        "Last term our group had to build a robot in three weeks. My job was the wheels. "
        "I was late with them because I am too frightened to sleep when my stepdad is home. "
        "In the end we came second out of 12 teams."
    )

    assert moderate_private_text(text).is_distress


@given(st.text(max_size=300))
def test_any_text_is_screened_without_an_error(text: str) -> None:
    moderate_text(text)


@pytest.mark.parametrize(
    "text",
    [
        "i ran 5 kms for charity",
        "my file is called cv_final_2.docx",
        "we're in S4 2nd period",
        "sherlock lives on baker street",
        "the dot com bubble came up in economics",
        "spotted dick for pudding",
        "my cat is so fat",
    ],
)
def test_ordinary_text_with_an_unsafe_shape_passes(text: str) -> None:
    assert moderate_text(text).reasons == ()
