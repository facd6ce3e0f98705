"""The parsers of what people type accept any text, and do not backtrack on repetitive text."""

import signal
from contextlib import contextmanager, suppress

import pytest
from hypothesis import given, settings, strategies

from app.classes.schemas import MAX_ROSTER_TEXT_LENGTH
from app.cv.rules import list_tips, rewrite_section, split_contact_details
from app.cv.schemas import MAX_TEXT_LENGTH, CvSectionKind
from app.guide.content import GUIDE_LIBRARY
from app.guide.questions import parse_question
from app.guide.schemas import MAX_MESSAGE_LENGTH
from app.schools.roster import RosterError, parse_roster

# Far above linear matching, which takes milliseconds. Only runaway backtracking reaches it.
CPU_TIMEOUT_SECONDS = 2
WORDS = ["how do ", "need ", "not ", "i want ", "to be ", "very ", "and stuff", "vet ", "pay "]
PATTERNS = strategies.lists(
    strategies.sampled_from([*"a1.,/-'\"\n ", *WORDS]), min_size=1, max_size=5
).map("".join)
few_examples = settings(max_examples=40)


def repeat_to_length(pattern, length):
    return (pattern * length)[:length]


def build_texts(max_length):
    repetitive_texts = PATTERNS.map(lambda pattern: repeat_to_length(pattern, max_length))
    return strategies.text(max_size=max_length) | repetitive_texts


@contextmanager
def limit_cpu_time():
    def fail_test(signal_number, frame):
        pytest.fail(f"The parser used more than {CPU_TIMEOUT_SECONDS} seconds of CPU time")

    previous_handler = signal.signal(signal.SIGVTALRM, fail_test)
    signal.setitimer(signal.ITIMER_VIRTUAL, CPU_TIMEOUT_SECONDS)
    try:
        yield
    finally:
        signal.setitimer(signal.ITIMER_VIRTUAL, 0)
        signal.signal(signal.SIGVTALRM, previous_handler)


@given(build_texts(MAX_MESSAGE_LENGTH))
def test_guide_question(session, text):
    library = GUIDE_LIBRARY.get(session)

    with limit_cpu_time():
        parse_question(library, text)


@few_examples
@given(strategies.sampled_from(CvSectionKind), build_texts(MAX_TEXT_LENGTH))
def test_cv_section(kind, text):
    with limit_cpu_time():
        fragments, _ = split_contact_details(text)
        list_tips(kind, text, rewrite_section(kind, fragments, "a vet"))


@few_examples
@given(strategies.sampled_from(["", "Name,DOB\n", "Name,DOB\nAda Quill,"]), PATTERNS)
def test_roster(prefix, pattern):
    with limit_cpu_time(), suppress(RosterError):
        parse_roster(prefix + repeat_to_length(pattern, MAX_ROSTER_TEXT_LENGTH))
