from fastapi import APIRouter

from app.avatars import service
from app.avatars.schemas import AvatarStudio
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.progression.schemas import WriteResponse
from app.users.avatar import Avatar
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(prefix="/avatar-studio", tags=["avatars"], route_class=TransactionRoute)


@router.get("")
def get_avatar_studio(user: CurrentStudent, session: DatabaseSession, now: Now) -> AvatarStudio:
    return service.build_studio(session, user, now)


@router.put("/avatar")
def save_avatar(body: Avatar, write: QueuedWrite) -> WriteResponse:
    service.save_avatar(write.session, write.user, body)
    return write.respond(WriteResponse())


@router.post("/visits")
def record_avatar_studio_visit(write: QueuedWrite) -> WriteResponse:
    service.record_visit(write.session, write.user)
    return write.respond(WriteResponse())
