"""Posting has its own tag, so that the app does not refetch the room after every message."""

from fastapi import APIRouter

from app.chat import service
from app.chat.models import RoomId
from app.chat.schemas import ChatMessageView, ChatReactionChoice, NewChatMessage, SentChatMessage
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.users.dependencies import CurrentStudent, LockedStudent

router = APIRouter(prefix="/chat", tags=["chat-posting"], route_class=TransactionRoute)


@router.post("/rooms/{room_id}/messages", status_code=201)
def send_chat_message(
    room_id: RoomId,
    body: NewChatMessage,
    student: LockedStudent,
    session: DatabaseSession,
    now: Now,
) -> SentChatMessage:
    return service.send_message(session, student, room_id, body, now)


@router.put("/messages/{message_id}/reaction")
def set_chat_reaction(
    message_id: int,
    body: ChatReactionChoice,
    student: CurrentStudent,
    session: DatabaseSession,
    now: Now,
) -> ChatMessageView:
    return service.set_reaction(session, student, message_id, body.kind, now)
