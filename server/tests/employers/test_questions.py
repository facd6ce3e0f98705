from datetime import timedelta
from typing import Any
from uuid import UUID

import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.core.errors import ConflictError, NotFoundError
from app.employers.questions import answer_question, list_pending_questions, reject_question
from app.employers.schemas import MAX_PENDING_QUESTION_COUNT
from app.moderation.models import ModerationItem
from app.users.models import User
from tests.employers.factories import QUESTIONS_URL, create_question, post_question
from tests.schools.factories import create_school
from tests.support.client import SignIn, UserClient
from tests.support.clock import START_TIME
from tests.users.factories import create_moderator, create_student

DISTRESS_TEXT = "i want to hurt myself"


@pytest.fixture
def other_student(session: Session, sign_in: SignIn) -> UserClient:
    return sign_in(create_student(session))


@pytest.fixture
def moderator(session: Session) -> User:
    return create_moderator(session, display_name="Ms Adair")


def list_questions(student: UserClient) -> list[dict[str, Any]]:
    questions: list[dict[str, Any]] = student.get(QUESTIONS_URL).json()["items"]
    return questions


def publish_answer(session: Session, question_id: UUID, moderator: User) -> None:
    answer_question(session, question_id, moderator, "Not for an apprenticeship.", START_TIME)
    session.commit()


def test_the_author_sees_a_new_question_as_pending(student: UserClient) -> None:
    create_question(student)

    assert [question["state"] for question in list_questions(student)] == ["pending"]


def test_a_pending_question_is_private(student: UserClient, other_student: UserClient) -> None:
    create_question(student)

    assert list_questions(other_student) == []


def test_an_answer_is_published_with_the_name_of_its_moderator(
    student: UserClient, other_student: UserClient, session: Session, moderator: User
) -> None:
    publish_answer(session, create_question(student), moderator)

    assert list_questions(other_student)[0]["answer"]["moderatorName"] == "Ms Adair"


def test_a_rejected_question_stays_private(
    student: UserClient, other_student: UserClient, session: Session, moderator: User
) -> None:
    reject_question(session, create_question(student), moderator, START_TIME)
    session.commit()

    assert list_questions(other_student) == []


def test_a_flagged_question_stays_private_when_answered(
    student: UserClient, other_student: UserClient, session: Session, moderator: User
) -> None:
    publish_answer(session, create_question(student, "Ring me on 07700 900123"), moderator)

    assert list_questions(other_student) == []


def test_a_school_moderator_publishes_only_to_that_school(
    session: Session, sign_in: SignIn, other_student: UserClient
) -> None:
    school_id = create_school(session).id
    author, schoolmate = (sign_in(create_student(session, school_id=school_id)) for _ in range(2))

    publish_answer(session, create_question(author), create_moderator(session, school_id=school_id))

    assert (len(list_questions(schoolmate)), len(list_questions(other_student))) == (1, 0)


def test_a_school_moderator_cannot_answer_a_student_of_another_school(
    student: UserClient, session: Session
) -> None:
    school_moderator = create_moderator(session, school_id=create_school(session).id)
    question_id = create_question(student)

    with pytest.raises(NotFoundError):
        publish_answer(session, question_id, school_moderator)


def test_the_queue_holds_only_pending_questions(
    student: UserClient, session: Session, moderator: User
) -> None:
    publish_answer(session, create_question(student), moderator)
    expected_id = create_question(student)

    assert [question.id for question in list_pending_questions(session, moderator)] == [expected_id]


def test_a_question_is_resolved_once(
    student: UserClient, session: Session, moderator: User
) -> None:
    question_id = create_question(student)
    publish_answer(session, question_id, moderator)

    with pytest.raises(ConflictError):
        reject_question(session, question_id, moderator, START_TIME)


def test_pending_questions_are_limited(student: UserClient) -> None:
    for _ in range(MAX_PENDING_QUESTION_COUNT):
        create_question(student)

    assert post_question(student).json()["code"] == "question_limit"


def test_a_muted_student_cannot_ask(session: Session, sign_in: SignIn) -> None:
    student = sign_in(create_student(session, muted_until=START_TIME + timedelta(hours=1)))

    assert post_question(student).status_code == 403


def test_distress_reaches_a_moderator_even_when_muted(session: Session, sign_in: SignIn) -> None:
    student = sign_in(create_student(session, muted_until=START_TIME + timedelta(hours=1)))
    create_question(student, DISTRESS_TEXT)

    assert session.scalars(select(ModerationItem)).one().is_urgent


def test_distress_offers_help_to_the_author(student: UserClient) -> None:
    create_question(student, DISTRESS_TEXT)

    assert list_questions(student)[0]["offersHelp"]
