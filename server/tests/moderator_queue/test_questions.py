from typing import Any
from uuid import uuid4

import pytest
from sqlalchemy.orm import Session

from app.employers.questions import ask_question, list_booth_questions
from app.employers.schemas import BoothQuestionInput
from tests.chat.factories import ChatSchool
from tests.support.client import SignIn, UserClient
from tests.support.clock import START_TIME

EMPLOYER_ID = "nhs"


@pytest.fixture
def question_url(session: Session, chat_school: ChatSchool) -> str:
    question = BoothQuestionInput(id=uuid4(), text="Can I volunteer at 16?")
    ask_question(session, chat_school.sender.user, EMPLOYER_ID, question, START_TIME)
    session.commit()
    return f"/moderation/questions/{question.id}"


def list_questions(moderator: UserClient) -> Any:
    return moderator.get("/moderation/questions").json()["items"]


@pytest.mark.usefixtures("question_url")
def test_question_is_listed_for_its_own_school_only(
    session: Session, sign_in: SignIn, chat_school: ChatSchool
) -> None:
    assert list_questions(chat_school.moderator)[0]["text"] == "Can I volunteer at 16?"
    assert list_questions(ChatSchool(session, sign_in).moderator) == []


def test_answer_reaches_the_student(
    session: Session, chat_school: ChatSchool, question_url: str
) -> None:
    chat_school.moderator.post(f"{question_url}/answer", json={"text": "Often, yes."})

    session.expire_all()
    (question,) = list_booth_questions(session, chat_school.sender.user, EMPLOYER_ID).items
    assert question.answer is not None
    assert question.answer.text == "Often, yes."


def test_rejection_leaves_the_queue_and_is_logged(
    chat_school: ChatSchool, question_url: str
) -> None:
    chat_school.moderator.post(f"{question_url}/rejection")

    (entry,) = chat_school.moderator.get("/moderation/log-entries").json()["items"]
    assert entry["action"] == "reject_question"
    assert list_questions(chat_school.moderator) == []
