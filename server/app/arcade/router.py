from fastapi import APIRouter

from app.arcade import service
from app.arcade.content import ARCADE_CONTENT
from app.arcade.game_content import ArcadeContent
from app.arcade.schemas import ArcadePlay, ArcadePlayResponse, ArcadeProgress
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(prefix="/arcade", tags=["arcade"], route_class=TransactionRoute)


@router.get("/content")
def get_arcade_content(session: DatabaseSession, _student: CurrentStudent) -> ArcadeContent:
    return ARCADE_CONTENT.get(session)


@router.get("/progress")
def get_arcade_progress(
    session: DatabaseSession, student: CurrentStudent, now: Now
) -> ArcadeProgress:
    return service.build_progress(session, student, now)


@router.post("/plays")
def record_arcade_play(play: ArcadePlay, write: QueuedWrite) -> ArcadePlayResponse:
    reward = service.record_play(write.session, write.user, play, write.occurred_at)
    progress = service.build_progress(write.session, write.user, write.now)
    return write.respond(ArcadePlayResponse(reward=reward, progress=progress))
