from pathlib import Path

import pytest
import yaml
from hypothesis import given, settings
from hypothesis import strategies as st

from app.catalogue.reader import ContentReader
from app.core.settings import CONTENT_DIRECTORY
from app.interviews.content import load_formats
from app.interviews.criteria import Finding, Rating
from app.interviews.feedback import AnswerFeedback, AnswerVerdict, review_interview_answer

FORMATS = {format_.id.value: format_ for format_ in load_formats(ContentReader(CONTENT_DIRECTORY))}
PROMPTS = {(key, prompt.id): prompt for key, item in FORMATS.items() for prompt in item.prompts}
STUDENT_ANSWERS = yaml.safe_load(Path(__file__).with_name("student_answers.yaml").read_text())


def review_answer(
    text: str, format_id: str = "competency", prompt_id: str = "teamwork"
) -> AnswerFeedback:
    return review_interview_answer(text, FORMATS[format_id], PROMPTS[format_id, prompt_id])


def get_finding(feedback: AnswerFeedback, label: str) -> Finding:
    return next(finding for finding in feedback.findings if finding.label == label)


@pytest.mark.parametrize("answer", STUDENT_ANSWERS, ids=lambda answer: answer["text"][:30])
def test_student_answer_gets_its_labelled_verdict(answer: dict[str, str]) -> None:
    feedback = review_answer(answer["text"], answer["format"], answer["prompt"])

    assert feedback.verdict == answer["verdict"]


@pytest.mark.parametrize(("format_id", "prompt_id"), PROMPTS)
def test_model_answer_is_strong_by_its_own_rubric(format_id: str, prompt_id: str) -> None:
    prompt = PROMPTS[format_id, prompt_id]
    prompt_without_model = prompt.model_copy(update={"model_answer": ""})

    feedback = review_interview_answer(
        prompt.model_answer, FORMATS[format_id], prompt_without_model
    )

    assert feedback.verdict is AnswerVerdict.STRONG, feedback


def test_copied_model_answer_is_not_rated() -> None:
    text = PROMPTS["competency", "teamwork"].model_answer.replace("Ravi", "Sam")

    assert review_answer(text).verdict is AnswerVerdict.UNRATED


def test_story_is_rated_on_every_part() -> None:
    labels = [finding.label for finding in review_answer(STUDENT_ANSWERS[0]["text"]).findings]

    assert labels == ["Situation", "Task", "Action", "Result", "Specifics", "On topic", "Length"]


def test_group_action_is_quoted_and_rated_partial() -> None:
    finding = get_finding(review_answer("It was a team quiz. We answered all of it."), "Action")

    assert (finding.rating, finding.quote) == (Rating.PARTIAL, "We answered all of it.")


def test_hypothetical_action_is_not_counted() -> None:
    finding = get_finding(review_answer("In a team I would listen to all of the others."), "Action")

    assert finding.rating is Rating.MISSING


def test_missing_result_points_at_the_last_sentence() -> None:
    finding = get_finding(review_answer("Our team made a cake. I mixed the icing."), "Result")

    assert (finding.rating, finding.quote) == (Rating.MISSING, "I mixed the icing.")


def test_long_sentence_is_quoted_around_the_match() -> None:
    quote = get_finding(review_answer(STUDENT_ANSWERS[0]["text"]), "Result").quote

    assert quote == "in the end we came second and i learnt to listen more"


def test_overlong_answer_is_asked_to_be_shorter() -> None:
    text = " ".join(answer["text"] for answer in STUDENT_ANSWERS[:7])

    assert "Trim" in get_finding(review_answer(text), "Length").advice


def test_curly_apostrophe_matches_a_cue() -> None:
    feedback = review_answer("I’m the one who plans it all out.", "strengths", "team-role")

    assert get_finding(feedback, "Clear answer").rating is Rating.MET


def test_number_in_a_key_point_must_match_whole() -> None:
    feedback = review_answer("I think that the area is 120 in all.", "technical", "order-tiles")

    assert get_finding(feedback, "Work out the area").rating is Rating.MISSING


def test_numbered_steps_count_as_an_ordered_answer() -> None:
    feedback = review_answer("1) Swap the battery\n2) Check the bulb", "technical", "torch-fault")

    assert get_finding(feedback, "Step by step").rating is Rating.MET


WORDS = " ".join(answer["text"] for answer in STUDENT_ANSWERS).split()
TEXTS = st.text(max_size=2000) | st.lists(st.sampled_from([*WORDS, "\n"])).map(" ".join)


@settings(deadline=None)
@given(text=TEXTS, key=st.sampled_from(list(PROMPTS)))
def test_every_quote_is_a_passage_of_the_answer(text: str, key: tuple[str, str]) -> None:
    quotes = [finding.quote for finding in review_answer(text, *key).findings if finding.quote]

    assert all(quote.strip("…") in text for quote in quotes)
