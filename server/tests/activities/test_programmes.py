from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.activities.content import ACTIVITIES
from app.activities.models import ActivityProgress
from app.activities.rewards import list_assignable_activities
from app.activities.steps import StepAnswer
from app.progression.models import LedgerEntry, PassportEntry, UserBadge
from tests.activities.factories import (
    Answer,
    build_correct_answers,
    complete_activity,
    get_state,
    save_answers,
    start_activity,
    submit_answers,
)
from tests.support.client import SignIn, UserClient
from tests.users.factories import create_student, create_teacher

# Its steps: scene, order, read, choice, sort, quiz, write.
PROGRAMME_ID = "programme:nhs"


def build_answers_with_one_mistake(student: UserClient) -> list[Answer]:
    answers = build_correct_answers(student, PROGRAMME_ID)
    answers[1]["selection"].reverse()
    return answers


def test_every_programme_and_lesson_can_be_played_to_the_end(student: UserClient) -> None:
    items = student.get("/programmes").json()["items"] + student.get("/lessons").json()["items"]

    results = [complete_activity(student, item["activity"]["id"]).json() for item in items]

    assert [result["score"] for result in results] == [100] * (32 + 8)
    assert all(result["reward"]["xp"] > 0 for result in results)


def test_completion_stores_a_certificate_badge(student: UserClient, session: Session) -> None:
    complete_activity(student, PROGRAMME_ID)

    assert session.get_one(UserBadge, (student.user.id, "certificate:nhs")).is_certificate


def test_completion_stores_a_passport_entry(student: UserClient, session: Session) -> None:
    complete_activity(student, PROGRAMME_ID)

    entry = session.scalars(select(PassportEntry).filter_by(user_id=student.user.id)).one()
    assert entry.title == "NHS simulation: A shift on Ward 9"


def test_completion_pays_the_skills_of_the_programme(student: UserClient) -> None:
    reward = complete_activity(student, PROGRAMME_ID).json()["reward"]

    assert [gain["skill"] for gain in reward["skillXp"]] == ["empathy", "teamwork"]


def test_a_second_completion_pays_nothing(student: UserClient) -> None:
    complete_activity(student, PROGRAMME_ID)

    assert complete_activity(student, PROGRAMME_ID).json()["reward"] is None


def test_a_replayed_completion_returns_the_first_response(student: UserClient) -> None:
    key = uuid4()
    expected = complete_activity(student, PROGRAMME_ID, key=key).json()

    assert complete_activity(student, PROGRAMME_ID, key=key).json() == expected


def test_the_server_scores_the_answers(student: UserClient) -> None:
    response = submit_answers(student, PROGRAMME_ID, build_answers_with_one_mistake(student))

    assert response.json()["score"] == 80


def test_a_worse_attempt_keeps_the_best_score(student: UserClient) -> None:
    complete_activity(student, PROGRAMME_ID)
    submit_answers(student, PROGRAMME_ID, build_answers_with_one_mistake(student))

    assert get_state(student, PROGRAMME_ID)["bestScore"] == 100


def test_saved_answers_are_returned_for_resuming(student: UserClient) -> None:
    answers = build_correct_answers(student, PROGRAMME_ID)[:3]
    save_answers(student, PROGRAMME_ID, answers)

    assert get_state(student, PROGRAMME_ID)["answers"] == answers


def test_completion_discards_the_saved_answers(student: UserClient) -> None:
    start_activity(student, PROGRAMME_ID)
    complete_activity(student, PROGRAMME_ID)

    assert get_state(student, PROGRAMME_ID)["answers"] == []


def test_answers_that_no_longer_fit_the_steps_restart_the_attempt(
    student: UserClient, session: Session
) -> None:
    start_activity(student, PROGRAMME_ID)
    progress = session.get_one(ActivityProgress, (student.user.id, PROGRAMME_ID))
    progress.answers = [StepAnswer(selection=[2], text="")]
    session.commit()

    assert get_state(student, PROGRAMME_ID)["answers"] == []


def test_completion_needs_an_answer_to_every_step(student: UserClient) -> None:
    answers = build_correct_answers(student, PROGRAMME_ID)[:-1]

    assert submit_answers(student, PROGRAMME_ID, answers).json()["code"] == "answers_invalid"


@pytest.mark.parametrize(
    ("step_index", "selection", "text"),
    [
        pytest.param(0, [0], "", id="selection for a scene"),
        pytest.param(1, [0, 0, 1, 2, 3], "", id="repeated item in an order"),
        pytest.param(2, [3], "", id="option out of range"),
        pytest.param(3, [-1], "", id="negative option"),
        pytest.param(4, [0], "", id="unsorted items"),
        pytest.param(5, [0, 1], "", id="two options"),
        pytest.param(6, [], "  ", id="blank short answer"),
    ],
)
def test_a_malformed_answer_is_refused(
    student: UserClient, step_index: int, selection: list[int], text: str
) -> None:
    answers = build_correct_answers(student, PROGRAMME_ID)
    answers[step_index] = {"selection": selection, "text": text}

    assert submit_answers(student, PROGRAMME_ID, answers).status_code == 422


def test_an_unknown_activity_is_not_found(student: UserClient) -> None:
    assert student.get("/activities/programme:nobody").status_code == 404


def test_progress_is_private(student: UserClient, session: Session, sign_in: SignIn) -> None:
    start_activity(student, PROGRAMME_ID)

    assert sign_in(create_student(session)).get("/activity-states").json()["items"] == []


def test_a_teacher_cannot_play(session: Session, sign_in: SignIn) -> None:
    assert submit_answers(sign_in(create_teacher(session)), PROGRAMME_ID, []).status_code == 403


def test_an_assignable_activity_names_its_ledger_entry(
    student: UserClient, session: Session
) -> None:
    complete_activity(student, PROGRAMME_ID)

    entry = session.scalars(select(LedgerEntry).filter_by(user_id=student.user.id)).one()
    activities = list_assignable_activities(ACTIVITIES.get(session))
    references = [(item.ledger_kind, item.ref_id) for item in activities]
    assert (entry.kind, entry.ref_id) in references
