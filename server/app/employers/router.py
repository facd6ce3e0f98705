from fastapi import APIRouter

from app.core.database import DatabaseSession
from app.core.pagination import Page
from app.core.routing import TransactionRoute
from app.employers import questions, service
from app.employers.schemas import Booth, BoothQuestionInput, BoothQuestionList
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(tags=["employers"], route_class=TransactionRoute)


@router.get("/employers")
def list_booths(user: CurrentStudent, session: DatabaseSession) -> Page[Booth]:
    booths = service.list_booths(session, user)
    return Page(items=booths, total_count=len(booths))


@router.post("/employers/{employer_id}/visit")
def visit_booth(employer_id: str, write: QueuedWrite) -> WriteResponse:
    reward = service.visit_booth(write.session, write.user, employer_id, write.occurred_at)
    return write.respond(WriteResponse(reward=reward))


@router.get("/employers/{employer_id}/questions")
def list_booth_questions(
    employer_id: str, user: CurrentStudent, session: DatabaseSession
) -> BoothQuestionList:
    return questions.list_booth_questions(session, user, employer_id)


@router.post("/employers/{employer_id}/questions")
def ask_booth_question(
    employer_id: str, body: BoothQuestionInput, write: QueuedWrite
) -> WriteResponse:
    questions.ask_question(write.session, write.user, employer_id, body, write.now)
    return write.respond(WriteResponse())
