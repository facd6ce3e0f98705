from fastapi import APIRouter

from app.core.database import DatabaseSession
from app.core.pagination import Pagination
from app.core.routing import TransactionRoute
from app.interviews import service
from app.interviews.schemas import (
    InterviewAnswer,
    InterviewAnswerResult,
    InterviewFormatList,
    InterviewHistory,
)
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(tags=["interviews"], route_class=TransactionRoute)


@router.get("/interview-formats")
def list_interview_formats(session: DatabaseSession, user: CurrentStudent) -> InterviewFormatList:
    return service.list_formats(session)


@router.get("/interview-attempts")
def list_interview_attempts(
    session: DatabaseSession, user: CurrentStudent, page_range: Pagination
) -> InterviewHistory:
    return service.get_history(session, user, page_range)


@router.post("/interview-attempts")
def submit_interview_answer(body: InterviewAnswer, write: QueuedWrite) -> InterviewAnswerResult:
    result = service.submit_answer(write.session, write.user, body, write.occurred_at, write.now)
    return write.respond(result)
