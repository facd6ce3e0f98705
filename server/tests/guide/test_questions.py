import pytest

from app.guide.questions import parse_question
from tests.guide.factories import get_reply, list_memories, send_message


@pytest.mark.parametrize(
    "text",
    [
        "i want to be a vet jk",
        "i wanna be batman",
        "i want to be a drug dealer",
        "i want to be a con artist",
        "i want to be anything but a teacher",
        "i used to want to be a vet",
        "do i want to be a nurse?",
        "my friend said i want to be a doctor",
        "what should i take if i want to be a lawyer",
    ],
)
def test_a_joke_denial_or_question_is_not_a_goal(library, text):
    assert not parse_question(library, text).is_goal


@pytest.mark.parametrize(
    ("text", "expected_career_id"),
    [
        ("i want to be a nurse not a doctor", "nurse"),
        ("my dad is a plumber how much do nurses earn", "nurse"),
        ("dont judge me but how do i become a dancer", "dancer"),
        ("how much do docters earn", "doctor"),
    ],
)
def test_only_the_career_that_is_asked_about_is_found(library, text, expected_career_id):
    assert [career.id for career in parse_question(library, text).careers] == [expected_career_id]


def test_a_disliked_subject_is_not_an_interest(library):
    question = parse_question(library, "i hate maths but i love animals")

    assert [interest.name for interest in question.interests] == ["animals"]


def test_a_reply_about_a_partly_known_job_says_that_it_is_approximate(student):
    reply = get_reply(student, "how much does a tattoo artist earn")

    assert reply["text"].startswith("I don't have that exact job")


def test_an_unknown_job_is_not_saved_as_a_goal(student):
    send_message(student, "i want to be a dragon tamer")

    assert list_memories(student) == []


def test_an_indirect_disclosure_gets_the_help_lines(student):
    reply = get_reply(student, "if i fail my dad will beat me")

    assert "0800 1111" in reply["text"]
