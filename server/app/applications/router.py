from fastapi import APIRouter

from app.applications import service
from app.applications.schemas import ChoiceCreate, ChoiceUpdate, CourseApplication
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(prefix="/choices", tags=["choices"], route_class=TransactionRoute)


@router.get("")
def get_application(user: CurrentStudent, session: DatabaseSession, now: Now) -> CourseApplication:
    return service.get_application(session, user, now)


@router.post("")
def add_choice(body: ChoiceCreate, write: QueuedWrite) -> WriteResponse:
    reward = service.add_choice(write.session, write.user, body.course_id, write.occurred_at)
    return write.respond(WriteResponse(reward=reward))


@router.put("/{course_id}")
def update_choice(course_id: str, body: ChoiceUpdate, write: QueuedWrite) -> WriteResponse:
    service.update_choice(write.session, write.user, course_id, body)
    return write.respond(WriteResponse())


@router.delete("/{course_id}")
def remove_choice(course_id: str, write: QueuedWrite) -> WriteResponse:
    service.remove_choice(write.session, write.user, course_id)
    return write.respond(WriteResponse())
