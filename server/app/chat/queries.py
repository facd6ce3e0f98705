"""Reads chat as one student sees it."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, and_, exists, func, or_, select
from sqlalchemy.orm import Session

from app.chat.models import (
    MAX_MESSAGE_LENGTH,
    ChatBlock,
    ChatMessage,
    ChatReaction,
    ChatReport,
    MessageState,
    ReactionKind,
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


def build_overview(session: Session, student: User, now: datetime) -> ChatOverview:
    school = session.get(School, student.school_id) if student.school_id else None
    rooms = list_rooms(session, student, now)
    return ChatOverview(
        rooms=[_build_room_view(session, student, room) for room in rooms],
        school_name=school.name if school else None,
        muted_until=get_mute_end(student, now),
        max_message_length=MAX_MESSAGE_LENGTH,
        phrases=[ChatPhrase(id=phrase_id, text=text) for phrase_id, text in PHRASES.items()],
    )


def get_mute_end(student: User, now: datetime) -> datetime | None:
    return student.muted_until if student.muted_until and student.muted_until > now else None


def load_history(
    session: Session, student: User, room: Room, before_id: int | None, limit: int = PAGE_SIZE
) -> ChatHistory:
    statement = _select_readable(student).where(ChatMessage.room_key == room.key)
    if before_id is not None:
        statement = statement.where(ChatMessage.id < before_id)
    messages = session.scalars(statement.order_by(ChatMessage.id.desc()).limit(limit + 1)).all()
    return ChatHistory(
        items=build_message_views(session, messages[:limit][::-1], student.id),
        has_earlier=len(messages) > limit,
    )


def lock_readable_message(
    session: Session, student: User, message_id: int, now: datetime
) -> ChatMessage:
    """Return a message that is in one of the student's open rooms and shown to them."""
    room_keys = [room.key for room in list_rooms(session, student, now) if room.is_open]
    readable_message = session.scalar(
        _select_readable(student).where(
            ChatMessage.id == message_id, ChatMessage.room_key.in_(room_keys)
        )
    )
    if readable_message is None:
        raise NotFoundError("message_not_found", "That message isn't there any more.")
    session.refresh(readable_message, with_for_update=True)
    return readable_message


def build_message_views(
    session: Session, messages: Sequence[ChatMessage], viewer_id: UUID | None
) -> list[ChatMessageView]:
    if not messages:
        return []
    author_ids = {message.user_id for message in messages}
    author_columns = (getattr(User, name) for name in ChatPlayer.model_fields)
    authors = {
        author.id: ChatPlayer.model_validate(author)
        for author in session.execute(select(*author_columns).where(User.id.in_(author_ids)))
    }
    reaction_counts: dict[int, list[ChatReactionCount]] = defaultdict(list)
    own_reactions: dict[int, ReactionKind] = {}
    for message_id, kind, count, is_own in session.execute(
        select(
            ChatReaction.message_id,
            ChatReaction.kind,
            func.count(),
            func.max(ChatReaction.user_id == viewer_id),
        )
        .where(ChatReaction.message_id.in_(message.id for message in messages))
        .group_by(ChatReaction.message_id, ChatReaction.kind)
        .order_by(ChatReaction.kind)
    ):
        reaction_counts[message_id].append(ChatReactionCount(kind=kind, count=count))
        if is_own:
            own_reactions[message_id] = kind
    return [
        ChatMessageView(
            id=message.id,
            room_id=message.room_id,
            author=authors[message.user_id],
            text=message.text,
            state=message.state,
            created_at=message.created_at,
            reactions=reaction_counts[message.id],
            own_reaction=own_reactions.get(message.id),
        )
        for message in messages
    ]


def list_blocked_players(session: Session, student: User) -> list[ChatPlayer]:
    blocked_users = session.scalars(
        select(User)
        .join(ChatBlock, ChatBlock.blocked_user_id == User.id)
        .where(ChatBlock.user_id == student.id, User.status != UserStatus.DISABLED)
        .order_by(ChatBlock.created_at.desc())
    )
    return [ChatPlayer.model_validate(user) for user in blocked_users]


def _build_room_view(session: Session, student: User, room: Room) -> ChatRoomView:
    latest = load_history(session, student, room, None, limit=1).items if room.is_open else []
    return ChatRoomView(
        id=room.id,
        status=room.status,
        allows_free_text=room.allows_free_text,
        latest_message=latest[0] if latest else None,
    )


def _select_readable(student: User) -> Select[ChatMessage]:
    """Select the student's own messages, and the visible ones that they have not opted out of."""
    is_blocked = exists().where(
        ChatBlock.user_id == student.id, ChatBlock.blocked_user_id == ChatMessage.user_id
    )
    is_reported = exists().where(
        ChatReport.user_id == student.id, ChatReport.message_id == ChatMessage.id
    )
    is_shared = and_(
        ChatMessage.state == MessageState.VISIBLE,
        User.status != UserStatus.DISABLED,
        ~is_blocked,
        ~is_reported,
    )
    return (
        select(ChatMessage)
        .join(User, User.id == ChatMessage.user_id)
        .where(or_(ChatMessage.user_id == student.id, is_shared))
    )
