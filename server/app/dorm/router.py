from typing import Annotated

from fastapi import APIRouter, Path

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.dorm import service
from app.dorm.rules import SLOT_COUNT
from app.dorm.schemas import DecorationPurchase, Dorm, SlotAssignment
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(prefix="/dorm", tags=["dorm"], route_class=TransactionRoute)


@router.get("")
def get_dorm(user: CurrentStudent, session: DatabaseSession, now: Now) -> Dorm:
    return service.build_dorm(session, user, now)


@router.put("/slots/{slot_index}")
def assign_dorm_slot(
    slot_index: Annotated[int, Path(ge=0, lt=SLOT_COUNT)], body: SlotAssignment, write: QueuedWrite
) -> WriteResponse:
    service.assign_slot(write.session, write.user, slot_index, body.decoration_id)
    return write.respond(WriteResponse())


@router.post("/purchases")
def buy_decoration(body: DecorationPurchase, write: QueuedWrite) -> WriteResponse:
    reward = service.buy_decoration(
        write.session, write.user, body.decoration_id, body.slot_index, write.occurred_at
    )
    return write.respond(WriteResponse(reward=reward))
