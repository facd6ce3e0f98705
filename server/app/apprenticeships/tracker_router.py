from uuid import UUID

from fastapi import APIRouter

from app.apprenticeships import tracker
from app.apprenticeships.schemas import ApprenticeshipApplicationRequest, TrackedApplicationList
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(
    prefix="/apprenticeship-applications",
    tags=["apprenticeship-tracker"],
    route_class=TransactionRoute,
)


@router.get("")
def list_apprenticeship_applications(
    user: CurrentStudent, session: DatabaseSession
) -> TrackedApplicationList:
    applications = tracker.list_applications(session, user)
    return TrackedApplicationList(items=applications, total_count=len(applications))


@router.put("/{application_id}")
def save_apprenticeship_application(
    application_id: UUID, body: ApprenticeshipApplicationRequest, write: QueuedWrite
) -> WriteResponse:
    reward = tracker.save_application(
        write.session, write.user, application_id, body, write.occurred_at
    )
    return write.respond(WriteResponse(reward=reward))


@router.delete("/{application_id}")
def delete_apprenticeship_application(application_id: UUID, write: QueuedWrite) -> WriteResponse:
    tracker.delete_application(write.session, write.user, application_id)
    return write.respond(WriteResponse())
