from uuid import UUID

from fastapi import APIRouter

from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.passport import service
from app.passport.schemas import ExperienceInput, Passport
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(prefix="/passport", tags=["passport"], route_class=TransactionRoute)


@router.get("")
def get_passport(user: CurrentStudent, session: DatabaseSession) -> Passport:
    stamps = service.list_stamps(session, user)
    return Passport(items=stamps, total_count=len(stamps))


@router.put("/entries/{entry_id}")
def save_passport_entry(entry_id: UUID, body: ExperienceInput, write: QueuedWrite) -> WriteResponse:
    reward = service.save_experience(write.session, write.user, entry_id, body, write.occurred_at)
    return write.respond(WriteResponse(reward=reward))


@router.delete("/entries/{entry_id}")
def delete_passport_entry(entry_id: UUID, write: QueuedWrite) -> WriteResponse:
    service.delete_experience(write.session, write.user, entry_id)
    return write.respond(WriteResponse())
