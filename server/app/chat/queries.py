"""Reads chat as one student sees it."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import Bundle, Session

from app.chat.models import (
    MAX_MESSAGE_LENGTH,
    ChatBlock,
    ChatMessage,
    ChatReaction,
    ChatReport,
    MessageState,
    RoomId,
)
from app.chat.phrases import PHRASES
from app.chat.rooms import Room, list_rooms
from app.chat.schemas import (
    ChatHistory,
    ChatMessageView,
    ChatOverview,
    ChatPhrase,
    ChatPlayer,
    ChatReactionCount,
    ChatRoomView,
)
from app.core.errors import NotFoundError
from app.schools.models import School
from app.users.models import User, UserStatus

PAGE_SIZE = 50
MAX_MESSAGE_ID = 2**31

MessageRow = Row[int, RoomId, str, MessageState, datetime, Any]

VIEWER_ID = bindparam("viewer_id", type_=ChatMessage.user_id.type)
# The viewer's own messages, and the visible ones that they have not opted out of.
IS_READABLE = or_(
    ChatMessage.user_id == VIEWER_ID,
    and_(
        ChatMessage.state == MessageState.VISIBLE,
        User.status != UserStatus.DISABLED,
        ~exists().where(
            ChatBlock.user_id == VIEWER_ID, ChatBlock.blocked_user_id == ChatMessage.user_id
        ),
        ~exists().where(ChatReport.user_id == VIEWER_ID, ChatReport.message_id == ChatMessage.id),
    ),
)
SELECT_MESSAGES: Select[int, RoomId, str, MessageState, datetime, Any] = select(
    ChatMessage.id,
    ChatMessage.room_id,
    ChatMessage.text,
    ChatMessage.state,
    ChatMessage.created_at,
    Bundle("author", *(getattr(User, name) for name in ChatPlayer.model_fields)),
).join(User, User.id == ChatMessage.user_id)
SELECT_MESSAGE = SELECT_MESSAGES.where(ChatMessage.id == bindparam("message_id"))
SELECT_PAGE = (
    SELECT_MESSAGES.where(
        IS_READABLE,
        ChatMessage.room_key == bindparam("room_key"),
        ChatMessage.id < bindparam("before_id"),
    )
    .order_by(ChatMessage.id.desc())
    .limit(bindparam("limit"))
)
COUNT_REACTIONS = (
    select(
        ChatReaction.message_id,
        ChatReaction.kind,
        func.count(),
        func.max(ChatReaction.user_id == VIEWER_ID),
    )
    .where(ChatReaction.message_id.in_(bindparam("message_ids")))
    .group_by(ChatReaction.message_id, ChatReaction.kind)
    .order_by(ChatReaction.kind)
)


def build_overview(session: Session, student: User, now: datetime) -> ChatOverview:
    school = session.get(School, student.school_id) if student.school_id else None
    rooms = list_rooms(session, student, now)
    latest_rows = [
        row for room in rooms if room.is_open for row in _load_page(session, student, room, None, 1)
    ]
    latest_messages = {
        view.room_id: view for view in _build_message_views(session, latest_rows, student.id)
    }
    return ChatOverview(
        rooms=[
            ChatRoomView(
                id=room.id,
                status=room.status,
                allows_free_text=room.allows_free_text,
                latest_message=latest_messages.get(room.id),
            )
            for room in rooms
        ],
        school_name=school.name if school else None,
        muted_until=get_mute_end(student.muted_until, now),
        max_message_length=MAX_MESSAGE_LENGTH,
        phrases=[ChatPhrase(id=phrase_id, text=text) for phrase_id, text in PHRASES.items()],
    )


def get_mute_end(muted_until: datetime | None, now: datetime) -> datetime | None:
    return muted_until if muted_until and muted_until > now else None


def load_history(session: Session, student: User, room: Room, before_id: int | None) -> ChatHistory:
    rows = _load_page(session, student, room, before_id, PAGE_SIZE + 1)
    return ChatHistory(
        items=_build_message_views(session, rows[:PAGE_SIZE][::-1], student.id),
        has_earlier=len(rows) > PAGE_SIZE,
    )


def lock_readable_message(
    session: Session, student: User, message_id: int, now: datetime
) -> ChatMessage:
    """Return a message that is in one of the student's open rooms and shown to them."""
    room_keys = [room.key for room in list_rooms(session, student, now) if room.is_open]
    readable_message = session.scalar(
        select(ChatMessage)
        .join(User, User.id == ChatMessage.user_id)
        .where(IS_READABLE, ChatMessage.id == message_id, ChatMessage.room_key.in_(room_keys)),
        {"viewer_id": student.id},
    )
    if readable_message is None:
        raise NotFoundError("message_not_found", "That message isn't there any more.")
    session.refresh(readable_message, with_for_update=True)
    return readable_message


def load_message_view(session: Session, message_id: int, viewer_id: UUID | None) -> ChatMessageView:
    row = session.execute(SELECT_MESSAGE, {"message_id": message_id}).one()
    return _build_message_views(session, [row], viewer_id)[0]


def list_blocked_players(session: Session, student: User) -> list[ChatPlayer]:
    blocked_users = session.scalars(
        select(User)
        .join(ChatBlock, ChatBlock.blocked_user_id == User.id)
        .where(ChatBlock.user_id == student.id, User.status != UserStatus.DISABLED)
        .order_by(ChatBlock.created_at.desc())
    )
    return [ChatPlayer.model_validate(user) for user in blocked_users]


def _load_page(
    session: Session, student: User, room: Room, before_id: int | None, limit: int
) -> Sequence[MessageRow]:
    """Return rows of SELECT_MESSAGES, newest first."""
    parameters = {
        "viewer_id": student.id,
        "room_key": room.key,
        "before_id": MAX_MESSAGE_ID if before_id is None else before_id,
        "limit": limit,
    }
    return session.execute(SELECT_PAGE, parameters).all()


def _build_message_views(
    session: Session, rows: Sequence[MessageRow], viewer_id: UUID | None
) -> list[ChatMessageView]:
    if not rows:
        return []
    views = {
        message_id: ChatMessageView(
            id=message_id,
            room_id=room_id,
            author=ChatPlayer.model_validate(author._asdict()),
            text=text,
            state=state,
            created_at=created_at,
            reactions=[],
            own_reaction=None,
        )
        for message_id, room_id, text, state, created_at, author in rows
    }
    parameters = {"viewer_id": viewer_id, "message_ids": list(views)}
    for message_id, kind, count, is_own in session.execute(COUNT_REACTIONS, parameters):
        views[message_id].reactions.append(ChatReactionCount(kind=kind, count=count))
        if is_own:
            views[message_id].own_reaction = kind
    return list(views.values())
