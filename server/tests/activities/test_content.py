import re
from collections import Counter
from collections.abc import Iterator
from pathlib import Path

import pytest
from sqlalchemy.orm import Session

from app.activities.catalogue import ActivityCatalogue
from app.activities.content import ACTIVITIES, load_activities
from app.activities.steps import ChoiceStep, OrderStep, QuizStep, Step
from app.activities.suggestions import suggest_activities
from app.careers.service import list_careers
from app.catalogue.reader import ContentReader
from app.core.settings import CONTENT_DIRECTORY
from app.employers.content import EMPLOYERS
from tests.support.client import UserClient

MIN_SENTENCE_WORD_COUNT = 6
PASSAGE_FIELDS = ("text", "prompt", "explanation", "model_answer")


@pytest.fixture
def catalogue(session: Session) -> ActivityCatalogue:
    return ACTIVITIES.get(session)


@pytest.fixture
def steps(catalogue: ActivityCatalogue) -> list[Step]:
    return [step for activity in catalogue.activities.values() for step in activity.steps]


def iterate_sentences(step: Step) -> Iterator[str]:
    passages = [getattr(step, field, "") for field in PASSAGE_FIELDS]
    if isinstance(step, ChoiceStep):
        passages += [option.outcome for option in step.options]
    for passage in passages:
        yield from re.split(r"(?<=[.?!]) ", passage)


def is_solution_longest(step: QuizStep | ChoiceStep) -> bool:
    lengths = [len(option if isinstance(option, str) else option.text) for option in step.options]
    return lengths.pop(step.solution[0]) > max(lengths)


def test_every_employer_has_a_programme(catalogue: ActivityCatalogue, session: Session) -> None:
    assert [programme.employer for programme in catalogue.programmes] == EMPLOYERS.get(session)


def test_every_career_has_a_programme_or_taster_to_try(
    catalogue: ActivityCatalogue, session: Session
) -> None:
    unmatched_ids = [
        career.id
        for career in list_careers(session)
        if {item.kind for item in suggest_activities(catalogue, career.id, career.sector)}
        <= {"lesson"}
    ]
    assert unmatched_ids == []


def test_an_activity_that_names_the_career_is_suggested_first(student: UserClient) -> None:
    items = student.get("/careers/paramedic/activities").json()["items"]

    assert items[0]["sourceId"] == "scottish-ambulance-service"


def test_no_sentence_is_repeated(steps: list[Step]) -> None:
    counts = Counter(
        sentence
        for step in steps
        for sentence in iterate_sentences(step)
        if len(sentence.split()) >= MIN_SENTENCE_WORD_COUNT
    )
    assert [sentence for sentence, count in counts.items() if count > 1] == []


def test_correct_options_are_spread_over_the_positions(steps: list[Step]) -> None:
    counts = Counter(step.solution[0] for step in steps if isinstance(step, QuizStep | ChoiceStep))

    assert max(counts.values()) / counts.total() < 0.42


def test_the_longest_option_is_correct_no_more_often_than_chance(steps: list[Step]) -> None:
    results = [
        is_solution_longest(step) for step in steps if isinstance(step, QuizStep | ChoiceStep)
    ]
    assert sum(results) / len(results) <= 1 / 3


def test_no_order_step_starts_solved(steps: list[Step]) -> None:
    solutions = [step.solution for step in steps if isinstance(step, OrderStep)]

    assert all(solution != sorted(solution) for solution in solutions)


def test_every_activity_has_at_least_four_step_types(catalogue: ActivityCatalogue) -> None:
    repetitive_ids = [
        activity.id
        for activity in catalogue.activities.values()
        if len({step.type for step in activity.steps}) < 4
    ]
    assert repetitive_ids == []


@pytest.mark.parametrize(
    ("original", "replacement", "expected_problem"),
    [
        ("employer_id: nhs", "employer_id: nobody", "employer_id: unknown employer 'nobody'"),
        ("- midwife", "- wizard", "career_ids: unknown career 'wizard'"),
        ("- scene:", "- speech:", "steps.0: expected one of the keys"),
    ],
)
def test_an_editing_mistake_is_reported_with_its_file(
    session: Session, tmp_path: Path, original: str, replacement: str, expected_problem: str
) -> None:
    file_name = "programmes/nhs.yaml"
    text = (CONTENT_DIRECTORY / file_name).read_text(encoding="utf-8")
    (tmp_path / "programmes").mkdir()
    (tmp_path / file_name).write_text(text.replace(original, replacement), encoding="utf-8")
    reader = ContentReader(tmp_path)

    load_activities(reader, EMPLOYERS.get(session), careers=[], sectors=[])

    assert f"{file_name}: {expected_problem}" in "\n".join(reader.problems)
