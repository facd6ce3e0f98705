"""Decides which rooms a student has. A request never names a school, so it cannot reach another."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from app.chat.models import ChatClosure, RoomId
from app.chat.schemas import ChatRoomStatus, SchoolChatState
from app.core.clock import to_uk_date
from app.core.errors import ForbiddenError, NotFoundError
from app.moderation.service import IS_ACTIVE_MODERATOR
from app.users.models import User
from app.users.rules import is_under_13

UNAVAILABLE_ROOM_MESSAGES = {
    ChatRoomStatus.AWAITING_CONFIRMATION: "This room opens when your teacher confirms you.",
    ChatRoomStatus.NO_MODERATOR: "This room opens when your school has a moderator.",
    ChatRoomStatus.CLOSED_BY_STAFF: "Your school has closed this room for now.",
}

SELECT_CHAT_STATE = select(
    (~exists().where(ChatClosure.school_id == bindparam("school_id"))).label("is_open"),
    exists()
    .where(User.school_id == bindparam("school_id"), IS_ACTIVE_MODERATOR)
    .label("has_moderator"),
)


@dataclass(frozen=True)
class Room:
    id: RoomId
    key: str
    status: ChatRoomStatus
    school_id: UUID | None

    @property
    def is_open(self) -> bool:
        return self.status == ChatRoomStatus.OPEN

    @property
    def allows_free_text(self) -> bool:
        return self.school_id is not None


def list_rooms(session: Session, student: User, now: datetime) -> list[Room]:
    rooms = []
    school_id, house_id = student.school_id, student.house_id
    if school_id is not None:
        status = _get_school_room_status(session, student, school_id)
        rooms.append(Room(RoomId.SCHOOL, f"school:{school_id}", status, school_id))
        if house_id is not None:
            key = f"school:{school_id}:house:{house_id}"
            rooms.append(Room(RoomId.SCHOOL_HOUSE, key, status, school_id))
    if house_id is not None and not is_under_13(student.birth_date, to_uk_date(now)):
        rooms.append(Room(RoomId.UK_HOUSE, f"house:{house_id}", ChatRoomStatus.OPEN, None))
    return rooms


def get_open_room(session: Session, student: User, room_id: RoomId, now: datetime) -> Room:
    room = next((room for room in list_rooms(session, student, now) if room.id == room_id), None)
    if room is None:
        raise NotFoundError("room_not_found", "That room isn't one of yours.")
    if not room.is_open:
        raise ForbiddenError("room_closed", UNAVAILABLE_ROOM_MESSAGES[room.status])
    return room


def get_school_chat_state(session: Session, school_id: UUID) -> SchoolChatState:
    return SchoolChatState.model_validate(
        session.execute(SELECT_CHAT_STATE, {"school_id": school_id}).one()
    )


def store_closure(session: Session, school_id: UUID, is_open: bool, now: datetime) -> None:
    if is_open:
        session.execute(delete(ChatClosure).where(ChatClosure.school_id == school_id))
    else:
        statement = insert(ChatClosure).values(school_id=school_id, created_at=now)
        session.execute(statement.on_duplicate_key_update(school_id=school_id))


def _get_school_room_status(session: Session, student: User, school_id: UUID) -> ChatRoomStatus:
    if student.school_confirmed_at is None:
        return ChatRoomStatus.AWAITING_CONFIRMATION
    state = get_school_chat_state(session, school_id)
    if not state.has_moderator:
        return ChatRoomStatus.NO_MODERATOR
    return ChatRoomStatus.OPEN if state.is_open else ChatRoomStatus.CLOSED_BY_STAFF
