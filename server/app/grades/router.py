from fastapi import APIRouter

from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.grades import service
from app.grades.content import QUALIFICATIONS
from app.grades.schemas import GradeSheet, GradesRequest, QualificationCatalogue, SavedGradeSheet
from app.users.dependencies import CurrentStudent, CurrentUser
from app.writes.dependencies import QueuedWrite

router = APIRouter(tags=["grades"], route_class=TransactionRoute)


@router.get("/qualifications")
def list_qualifications(user: CurrentUser, session: DatabaseSession) -> QualificationCatalogue:
    return QUALIFICATIONS.get(session)


@router.get("/grades")
def get_grades(user: CurrentStudent, session: DatabaseSession) -> GradeSheet:
    return service.get_grades(session, user)


@router.put("/grades")
def save_grades(body: GradesRequest, write: QueuedWrite) -> SavedGradeSheet:
    sheet = service.replace_grades(write.session, write.user, body.grades)
    return write.respond(SavedGradeSheet(**dict(sheet)))
