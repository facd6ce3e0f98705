from uuid import UUID

from fastapi import APIRouter

from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.life_design import service
from app.life_design.schemas import LetterList, LetterRequest, LetterResponse, LifeDesignQuestions
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(tags=["life-design"], route_class=TransactionRoute)


@router.get("/life-design/questions")
def get_life_design_questions(
    user: CurrentStudent, session: DatabaseSession
) -> LifeDesignQuestions:
    return service.get_questions(session)


@router.get("/letters")
def list_letters(user: CurrentStudent, session: DatabaseSession) -> LetterList:
    return service.list_letters(session, user)


@router.put("/letters/{letter_id}")
def create_letter(letter_id: UUID, body: LetterRequest, write: QueuedWrite) -> LetterResponse:
    letter, reward = service.create_letter(
        write.session, write.user, letter_id, body, write.occurred_at, write.now
    )
    return write.respond(LetterResponse(reward=reward, letter=letter))


@router.delete("/letters/{letter_id}")
def delete_letter(letter_id: UUID, write: QueuedWrite) -> WriteResponse:
    service.delete_letter(write.session, write.user, letter_id)
    return write.respond(WriteResponse())
