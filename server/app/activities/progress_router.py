from fastapi import APIRouter

from app.activities import service
from app.activities.schemas import (
    ActivityAnswers,
    ActivityCompletion,
    ActivityState,
)
from app.core.database import DatabaseSession
from app.core.pagination import Page
from app.core.routing import TransactionRoute
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

# With a tag of its own, a saved step does not make the app fetch the catalogue again.
router = APIRouter(tags=["activity-progress"], route_class=TransactionRoute)


@router.get("/activity-states")
def list_activity_states(user: CurrentStudent, session: DatabaseSession) -> Page[ActivityState]:
    states = service.list_states(session, user)
    return Page(items=states, total_count=len(states))


@router.put("/activities/{activity_id}/answers")
def save_activity_answers(
    activity_id: str, body: ActivityAnswers, write: QueuedWrite
) -> WriteResponse:
    service.save_answers(write.session, write.user, activity_id, body.answers, write.now)
    return write.respond(WriteResponse())


@router.post("/activities/{activity_id}/completion")
def complete_activity(
    activity_id: str, body: ActivityAnswers, write: QueuedWrite
) -> ActivityCompletion:
    completion = service.complete_activity(
        write.session, write.user, activity_id, body.answers, write.occurred_at, write.now
    )
    return write.respond(completion)
