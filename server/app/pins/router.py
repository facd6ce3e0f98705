from uuid import UUID

from fastapi import APIRouter

from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.pins import service
from app.pins.schemas import MAX_NOTE_LENGTH, PinBoard, PinRequest, PinSummary, SavedPin
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(tags=["pins"], route_class=TransactionRoute)


@router.get("/pins")
def list_pins(user: CurrentStudent, session: DatabaseSession) -> PinBoard:
    pins = [PinSummary.model_validate(pin) for pin in service.list_pins(session, user)]
    return PinBoard(
        items=pins,
        total_count=len(pins),
        max_count=service.MAX_PIN_COUNT,
        max_note_length=MAX_NOTE_LENGTH,
    )


@router.put("/pins/{pin_id}")
def save_pin(pin_id: UUID, body: PinRequest, write: QueuedWrite) -> SavedPin:
    pin = service.save_pin(write.session, write.user, pin_id, body, write.occurred_at)
    return write.respond(SavedPin(pin=PinSummary.model_validate(pin)))


@router.delete("/pins/{pin_id}")
def delete_pin(pin_id: UUID, write: QueuedWrite) -> WriteResponse:
    service.delete_pin(write.session, write.user, pin_id)
    return write.respond(WriteResponse())
