"""Reads the chat messages around a queued one."""

from uuid import UUID

from sqlalchemy import bindparam, select, union_all
from sqlalchemy.orm import Session

from app.chat.models import ChatMessage
from app.moderator_queue.schemas import QueueContextMessage
from app.users.models import User

CONTEXT_MESSAGE_COUNT = 4

SELECT_QUEUED_MESSAGE = select(ChatMessage.id, ChatMessage.room_key).filter_by(
    moderation_item_id=bindparam("item_id")
)
SELECT_ROOM_MESSAGES = (
    select(
        ChatMessage.id,
        User.display_name.label("author_name"),
        ChatMessage.text,
        ChatMessage.state,
        ChatMessage.created_at,
    )
    .join(User, User.id == ChatMessage.user_id)
    .where(ChatMessage.room_key == bindparam("room_key"))
    .limit(CONTEXT_MESSAGE_COUNT)
)
SELECT_CONTEXT = union_all(
    SELECT_ROOM_MESSAGES.where(ChatMessage.id < bindparam("id")).order_by(ChatMessage.id.desc()),
    SELECT_ROOM_MESSAGES.where(ChatMessage.id > bindparam("id")).order_by(ChatMessage.id),
).order_by("id")


def load_context(
    session: Session, item_id: UUID
) -> tuple[list[QueueContextMessage], list[QueueContextMessage]]:
    """Return the messages before and after the item's, which are none for an item outside chat."""
    queued = session.execute(SELECT_QUEUED_MESSAGE, {"item_id": item_id}).first()
    if queued is None:
        return [], []
    rows = session.execute(SELECT_CONTEXT, {"id": queued.id, "room_key": queued.room_key})
    messages = [QueueContextMessage.model_validate(row) for row in rows]
    return (
        [message for message in messages if message.id < queued.id],
        [message for message in messages if message.id > queued.id],
    )
