from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from app.chat import events
from app.chat.models import ChatBlock, ChatMessage, ChatReaction, MessageState, ReactionKind, RoomId
from app.chat.phrases import PHRASES
from app.chat.queries import get_mute_end, load_message_view, lock_readable_message
from app.chat.rooms import Room, get_open_room, get_school_chat_state, list_rooms, store_closure
from app.chat.schemas import ChatMessageView, NewChatMessage, SchoolChatState, SentChatMessage
from app.core.errors import ForbiddenError, InvalidFieldError, NotFoundError
from app.core.rate_limits import RateLimit
from app.moderation.models import ItemSource, ModerationAction
from app.moderation.service import log_action, open_flagged_item
from app.moderation.text_filter import moderate_text
from app.users.models import User

MESSAGE_RETENTION = timedelta(days=90)
SLOW_DOWN_MESSAGE = "You're going a bit fast. Wait a moment, then try again."
MESSAGE_LIMIT = RateLimit("chat_message", 12, timedelta(minutes=1), SLOW_DOWN_MESSAGE)
REACTION_LIMIT = RateLimit("chat_reaction", 30, timedelta(minutes=1), SLOW_DOWN_MESSAGE)


def send_message(
    session: Session, student: User, room_id: RoomId, request: NewChatMessage, now: datetime
) -> SentChatMessage:
    """Post a message, or return the one that `request.client_id` already posted."""
    room = get_open_room(session, student, room_id, now)
    message = session.scalar(
        select(ChatMessage).where(
            ChatMessage.user_id == student.id, ChatMessage.client_id == request.client_id
        )
    ) or _create_message(session, student, room, request, now)
    is_held = message.state == MessageState.PENDING
    return SentChatMessage(
        message=load_message_view(session, message.id, student.id),
        shows_help_lines=is_held and moderate_text(message.text).is_distress,
    )


def set_reaction(
    session: Session, student: User, message_id: int, kind: ReactionKind | None, now: datetime
) -> ChatMessageView:
    """Replace the student's reaction to a message. A `kind` of None removes it."""
    _require_unmuted(student, now)
    REACTION_LIMIT.consume(student.id, now)
    message = lock_readable_message(session, student, message_id, now)
    if message.state != MessageState.VISIBLE:
        raise ForbiddenError("message_not_shared", "Nobody else can see that message.")
    session.execute(
        delete(ChatReaction).where(
            ChatReaction.message_id == message.id, ChatReaction.user_id == student.id
        )
    )
    if kind is not None:
        session.add(ChatReaction(message_id=message.id, user_id=student.id, kind=kind))
    view = load_message_view(session, message.id, student.id)
    events.publish_reactions(session, message, view.reactions)
    return view


def block_player(session: Session, student: User, player_id: UUID, now: datetime) -> None:
    """Block a player who has posted in one of the student's rooms."""
    room_keys = [room.key for room in list_rooms(session, student, now) if room.is_open]
    has_posted = exists().where(
        ChatMessage.user_id == player_id, ChatMessage.room_key.in_(room_keys)
    )
    if player_id == student.id or not session.scalar(select(has_posted)):
        raise NotFoundError("player_not_found", "We couldn't find that player.")
    # Locking the student's row instead would deadlock two players who block each other at once.
    block = insert(ChatBlock).values(user_id=student.id, blocked_user_id=player_id, created_at=now)
    session.execute(block.on_duplicate_key_update(created_at=now))
    events.publish_access_change(session, student.id)


def unblock_player(session: Session, student: User, player_id: UUID) -> None:
    session.execute(
        delete(ChatBlock).where(
            ChatBlock.user_id == student.id, ChatBlock.blocked_user_id == player_id
        )
    )
    events.publish_access_change(session, student.id)


def get_own_school_chat(session: Session, staff: User) -> SchoolChatState:
    return get_school_chat_state(session, _get_school_id(staff))


def set_own_school_chat(
    session: Session, staff: User, is_open: bool, now: datetime
) -> SchoolChatState:
    school_id = _get_school_id(staff)
    store_closure(session, school_id, is_open, now)
    action = ModerationAction.OPEN_CHAT if is_open else ModerationAction.CLOSE_CHAT
    log_action(session, staff, action, now, school_id=school_id)
    if not is_open:
        events.close_school_sockets(session, school_id)
    return get_school_chat_state(session, school_id)


def purge_expired_messages(session: Session, now: datetime) -> None:
    session.execute(delete(ChatMessage).where(ChatMessage.created_at < now - MESSAGE_RETENTION))


def _create_message(
    session: Session, student: User, room: Room, request: NewChatMessage, now: datetime
) -> ChatMessage:
    _require_unmuted(student, now)
    text = _resolve_text(room, request)
    MESSAGE_LIMIT.consume(student.id, now)
    message = ChatMessage(
        user_id=student.id,
        client_id=request.client_id,
        room_id=room.id,
        room_key=room.key,
        school_id=room.school_id,
        text=text,
        state=MessageState.VISIBLE,
        created_at=now,
    )
    screening = moderate_text(text)
    if screening.is_flagged:
        item = open_flagged_item(session, ItemSource.CHAT, student, text, screening, now)
        message.state = MessageState.PENDING
        message.moderation_item_id = item.id
    session.add(message)
    session.flush()
    if message.state == MessageState.VISIBLE:
        events.publish_message(session, message)
    return message


def _resolve_text(room: Room, request: NewChatMessage) -> str:
    if request.text is None:
        if request.phrase_id not in PHRASES:
            raise InvalidFieldError("unknown_phrase", "phraseId", "Pick one of the phrases.")
        return PHRASES[request.phrase_id]
    if not room.allows_free_text:
        raise ForbiddenError("phrases_only", "In this room, pick one of the phrases.")
    return request.text


def _require_unmuted(student: User, now: datetime) -> None:
    if get_mute_end(student.muted_until, now) is not None:
        raise ForbiddenError("muted", "A moderator has paused your messages for now.")


def _get_school_id(staff: User) -> UUID:
    if staff.school_id is None:
        raise NotFoundError("school_not_found", "Your account doesn't belong to a school.")
    return staff.school_id
