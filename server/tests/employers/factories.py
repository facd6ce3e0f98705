from uuid import UUID, uuid4

from httpx2 import Response

from tests.support.client import UserClient

QUESTIONS_URL = "/employers/bbc/questions"


def post_question(
    student: UserClient, text: str = "Do I need a degree?", question_id: UUID | None = None
) -> Response:
    return student.post(QUESTIONS_URL, json={"id": str(question_id or uuid4()), "text": text})


def create_question(student: UserClient, text: str = "Do I need a degree?") -> UUID:
    question_id = uuid4()
    post_question(student, text, question_id).raise_for_status()
    return question_id
