from fastapi import APIRouter

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.documents import Document, DocumentSave
from app.core.routing import TransactionRoute
from app.progression.schemas import WriteResponse
from app.statements import service
from app.statements.schemas import SavedStatement, StatementAnswers, StatementStudio
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(prefix="/statement", tags=["statement"], route_class=TransactionRoute)


@router.get("")
def get_statement(user: CurrentStudent, session: DatabaseSession) -> Document[StatementAnswers]:
    return service.get_statement(session, user.id)


@router.put("")
def save_statement(body: DocumentSave[StatementAnswers], write: QueuedWrite) -> SavedStatement:
    revision = service.save_statement(write.session, write.user, body, write.occurred_at)
    return write.respond(SavedStatement(content=body.content, revision=revision))


@router.get("/studio")
def get_statement_studio(
    user: CurrentStudent, session: DatabaseSession, now: Now
) -> StatementStudio:
    return service.get_studio(session, user.id, now)


@router.put("/rubric/{item_id}")
def tick_rubric_item(item_id: str, write: QueuedWrite) -> WriteResponse:
    reward = service.tick_rubric_item(write.session, write.user, item_id, write.occurred_at)
    return write.respond(WriteResponse(reward=reward))


@router.delete("/rubric/{item_id}")
def untick_rubric_item(item_id: str, write: QueuedWrite) -> WriteResponse:
    service.untick_rubric_item(write.session, write.user, item_id)
    return write.respond(WriteResponse())


@router.put("/challenge/{item_id}")
def complete_challenge_item(item_id: str, write: QueuedWrite) -> WriteResponse:
    reward = service.complete_challenge_item(write.session, write.user, item_id, write.occurred_at)
    return write.respond(WriteResponse(reward=reward))
