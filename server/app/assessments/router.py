from fastapi import APIRouter

from app.assessments import service
from app.assessments.schemas import (
    AssessmentAttemptDetail,
    AssessmentResult,
    AssessmentSubmission,
    ScenarioList,
)
from app.core.database import DatabaseSession
from app.core.pagination import Page, Pagination
from app.core.routing import TransactionRoute
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(tags=["assessments"], route_class=TransactionRoute)


@router.get("/assessment-scenarios")
def list_assessment_scenarios(session: DatabaseSession, user: CurrentStudent) -> ScenarioList:
    return service.list_scenarios(session)


@router.get("/assessment-attempts")
def list_assessment_attempts(
    session: DatabaseSession, user: CurrentStudent, page_range: Pagination
) -> Page[AssessmentAttemptDetail]:
    return service.list_attempts(session, user, page_range)


@router.post("/assessment-attempts")
def submit_assessment(body: AssessmentSubmission, write: QueuedWrite) -> AssessmentResult:
    result = service.submit_assessment(
        write.session, write.user, body, write.occurred_at, write.now
    )
    return write.respond(result)
