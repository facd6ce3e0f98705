import re
from pathlib import Path

import pytest
import yaml

from app.guide import career_answers
from app.guide.answer import AnswerContext
from app.guide.library import CAREER_ANSWERS, compose_answer
from app.guide.questions import parse_question
from app.moderation.text_filter import moderate_text

QUESTION_PATHS = sorted(Path(__file__).with_name("data").glob("questions_*.yaml"))
FIGURE_PATTERN = re.compile(r"\d+(?:\.\d+)?")


@pytest.fixture(params=QUESTION_PATHS, ids=lambda path: path.stem)
def cases(request):
    return yaml.safe_load(request.param.read_text())


@pytest.fixture
def answer_text(session, student, library, courses):
    def answer(text):
        question = parse_question(library, text)
        return question, compose_answer(AnswerContext(session, student.user, library, question, []))

    return answer


def is_relevant(case, question, answer):
    intent = f"topic:{question.topic.id}" if question.topic else question.intent
    card_ids = {card.id for card in answer.cards}
    return intent == case["intent"] and card_ids >= set(case.get("cards", []))


def test_at_least_90_percent_of_the_questions_get_a_relevant_answer(answer_text, cases):
    misses = [case["text"] for case in cases if not is_relevant(case, *answer_text(case["text"]))]

    assert len(cases) == 60
    assert len(misses) <= 6, misses


def test_every_figure_in_an_answer_is_in_the_catalogue_entry_of_one_of_its_cards(
    answer_text, library, cases
):
    for case in cases:
        _, answer = answer_text(case["text"])
        careers = [library.careers[card.id] for card in answer.cards if card.id in library.careers]
        source_text = " ".join(career.model_dump_json() for career in careers)
        expected_figures = {
            float(figure)
            for figure in FIGURE_PATTERN.findall(re.sub(r",(?=\d{3})", "", source_text))
        }

        figures = {float(item) for item in FIGURE_PATTERN.findall(answer.text.replace(",", ""))}

        assert figures <= expected_figures, case["text"]


def test_every_career_is_recognised_by_its_follow_up_question(library):
    for career in library.careers.values():
        question = parse_question(library, f"What does {career_answers.format_role(career)} earn?")

        assert (question.intent, question.careers) == ("pay", [career]), career.id


def test_no_built_in_answer_is_held_by_the_text_filter(library):
    texts = [topic.text for topic in library.topics] + [
        answer_career(career).text
        for career in library.careers.values()
        for answer_career in CAREER_ANSWERS.values()
    ]

    assert [text for text in texts if moderate_text(text).is_flagged] == []
