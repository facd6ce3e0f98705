from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, WebSocket
from sqlalchemy.orm import Session

from app.chat import events, queries, review, service
from app.chat.models import RoomId
from app.chat.rooms import get_open_room
from app.chat.schemas import (
    ChatHistory,
    ChatOverview,
    ChatPlayer,
    NewChatReport,
    SchoolChatChange,
    SchoolChatState,
)
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.pagination import Page, Pagination
from app.core.routing import TransactionRoute
from app.realtime.sockets import serve_socket
from app.users.dependencies import CurrentStudent, SignedInUser
from app.users.models import Role, User
from app.users.service import authorize_user

router = APIRouter(prefix="/chat", tags=["chat"], route_class=TransactionRoute)


async def get_staff_member(user: SignedInUser) -> User:
    return authorize_user(user, Role.TEACHER, Role.MODERATOR)


CurrentStaff = Annotated[User, Depends(get_staff_member)]


@router.get("/rooms")
def get_chat_overview(student: CurrentStudent, session: DatabaseSession, now: Now) -> ChatOverview:
    return queries.build_overview(session, student, now)


@router.get("/rooms/{room_id}/messages")
def list_chat_messages(
    room_id: RoomId,
    student: CurrentStudent,
    session: DatabaseSession,
    now: Now,
    before_id: Annotated[int | None, Query(alias="beforeId")] = None,
) -> ChatHistory:
    room = get_open_room(session, student, room_id, now)
    return queries.load_history(session, student, room, before_id)


@router.websocket("/rooms/{room_id}/socket")
async def watch_chat_room(websocket: WebSocket, room_id: RoomId) -> None:
    def select_topics(session: Session, user: User, now: datetime) -> list[str]:
        room = get_open_room(session, authorize_user(user, Role.STUDENT), room_id, now)
        return events.list_topics(room, user.id)

    await serve_socket(websocket, select_topics)


@router.post("/messages/{message_id}/reports", status_code=204)
def report_chat_message(
    message_id: int,
    body: NewChatReport,
    student: CurrentStudent,
    session: DatabaseSession,
    now: Now,
) -> None:
    review.report_message(session, student, message_id, body.reason, now)


@router.get("/blocks")
def list_blocked_players(
    student: CurrentStudent, session: DatabaseSession, page_range: Pagination
) -> Page[ChatPlayer]:
    players = queries.list_blocked_players(session, student)
    return Page(items=page_range.slice_items(players), total_count=len(players))


@router.put("/blocks/{player_id}", status_code=204)
def block_player(
    player_id: UUID, student: CurrentStudent, session: DatabaseSession, now: Now
) -> None:
    service.block_player(session, student, player_id, now)


@router.delete("/blocks/{player_id}", status_code=204)
def unblock_player(player_id: UUID, student: CurrentStudent, session: DatabaseSession) -> None:
    service.unblock_player(session, student, player_id)


@router.get("/school")
def get_school_chat(staff: CurrentStaff, session: DatabaseSession) -> SchoolChatState:
    return service.get_own_school_chat(session, staff)


@router.put("/school")
def set_school_chat(
    body: SchoolChatChange, staff: CurrentStaff, session: DatabaseSession, now: Now
) -> SchoolChatState:
    return service.set_own_school_chat(session, staff, body.is_open, now)
