from typing import Annotated

from fastapi import APIRouter, Path

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.progression.models import REF_ID_LENGTH
from app.progression.schemas import WriteResponse
from app.quests import service
from app.quests.schemas import QuestBoard
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(prefix="/quests", tags=["quests"], route_class=TransactionRoute)


@router.get("")
def get_quest_board(student: CurrentStudent, session: DatabaseSession, now: Now) -> QuestBoard:
    return service.build_board(session, student, now)


@router.post("/{quest_id}/claim")
def claim_quest(
    quest_id: Annotated[str, Path(max_length=REF_ID_LENGTH)], write: QueuedWrite
) -> WriteResponse:
    reward = service.claim_quest(write.session, write.user, quest_id, write.occurred_at)
    return write.respond(WriteResponse(reward=reward))
