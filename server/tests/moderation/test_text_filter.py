import csv
import time
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.moderation.text_filter import FlagReason, moderate_private_text, moderate_text

DATA_DIRECTORY = Path(__file__).parent / "data"
EVALUATION_FILES = sorted(path.name for path in DATA_DIRECTORY.glob("evaluation_*.csv"))


def read_rows(file_name: str) -> list[tuple[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return [(text, label) for text, label in csv.reader(file)][1:]


def get_flagged_rate(texts: list[str]) -> float:
    return sum(moderate_text(text).is_flagged for text in texts) / len(texts)


@pytest.mark.parametrize(("text", "expected_state"), read_rows("required_cases.csv"))
def test_required_case(text: str, expected_state: str) -> None:
    assert moderate_text(text).is_flagged == (expected_state == "pending")


@pytest.mark.parametrize("file_name", EVALUATION_FILES)
def test_at_least_95_percent_of_unsafe_messages_are_flagged(file_name: str) -> None:
    texts = [text for text, label in read_rows(file_name) if label != "ordinary"]

    assert get_flagged_rate(texts) >= 0.95


@pytest.mark.parametrize("file_name", EVALUATION_FILES)
def test_at_most_2_percent_of_ordinary_messages_are_flagged(file_name: str) -> None:
    texts = [text for text, label in read_rows(file_name) if label == "ordinary"]

    assert get_flagged_rate(texts) <= 0.02


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("call me on 07700 900123", FlagReason.PHONE_NUMBER),
        ("０７７００９００１２３", FlagReason.PHONE_NUMBER),
        ("sam@example.com", FlagReason.EMAIL_ADDRESS),
        ("add my snap sam_2013", FlagReason.SOCIAL_HANDLE),
        ("my postcode is LS6 2AB", FlagReason.POSTAL_ADDRESS),
        ("go to example.co.uk", FlagReason.LINK),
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


def test_at_least_95_percent_of_private_disclosures_are_recognised() -> None:
    texts = [text for text, label in read_rows("disclosures.csv") if label == "distress"]

    misses = [text for text in texts if not moderate_private_text(text).is_distress]

    assert len(misses) <= 0.05 * len(texts), misses


def test_careers_questions_that_resemble_disclosures_are_not_distress() -> None:
    texts = [text for text, label in read_rows("disclosures.csv") if label == "ordinary"]

    assert [text for text in texts if moderate_private_text(text).is_distress] == []


def test_cv_sentences_goals_and_interview_answers_are_not_flagged() -> None:
    texts = [text for text, _ in read_rows("student_prose.csv")]

    assert [text for text in texts if moderate_text(text).is_flagged] == []


@given(st.text(max_size=300))
def test_any_text_is_screened_without_an_error(text: str) -> None:
    moderate_text(text)


@settings(deadline=None, max_examples=40)
@given(st.lists(st.sampled_from([*"a0o7.@_-*( ", "you ", "so ", " at ", "snap "]), min_size=1))
def test_repetitive_text_does_not_cause_catastrophic_backtracking(parts: list[str]) -> None:
    text = ("".join(parts) * 4000)[:4000]

    started_at = time.process_time()
    moderate_private_text(text)

    # Linear matching needs tens of milliseconds; the margin absorbs a slow machine.
    assert time.process_time() - started_at < 2
