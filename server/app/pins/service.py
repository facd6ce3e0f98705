from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.core.errors import ConflictError
from app.pins.labels import build_label
from app.pins.models import Pin
from app.pins.schemas import PinRequest
from app.users.models import User

MAX_PIN_COUNT = 30


def list_pins(session: Session, user: User) -> list[Pin]:
    """Return the user's pins, newest first."""
    statement = select(Pin).where(Pin.user_id == user.id).order_by(Pin.created_at.desc(), Pin.id)
    return list(session.scalars(statement))


def save_pin(
    session: Session, user: User, pin_id: UUID, request: PinRequest, occurred_at: datetime
) -> Pin:
    """Create or replace a pin. A career or course that is already pinned keeps its pin."""
    label = build_label(session, request)
    pins = {pin.id: pin for pin in list_pins(session, user)}
    for pin in pins.values():
        if label.ref_id is not None and (pin.kind, pin.ref_id) == (request.kind, label.ref_id):
            return pin
    if pin_id not in pins and len(pins) >= MAX_PIN_COUNT:
        raise ConflictError(
            "pin_limit_reached",
            f"Your mood board holds {MAX_PIN_COUNT} pins. Take one down to add another.",
        )
    pin = pins.get(pin_id) or Pin(user_id=user.id, id=pin_id, created_at=occurred_at)
    pin.kind = request.kind
    pin.ref_id = label.ref_id
    pin.title = label.title
    pin.subtitle = label.subtitle
    pin.art = label.art
    session.add(pin)
    return pin


def delete_pin(session: Session, user: User, pin_id: UUID) -> None:
    session.execute(delete(Pin).where(Pin.user_id == user.id, Pin.id == pin_id))
