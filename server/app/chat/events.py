"""What chat sockets receive. Only visible messages are ever published."""

from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam, select, union
from sqlalchemy.orm import Session

from app.chat.models import ChatBlock, ChatMessage, ChatReport
from app.chat.queries import load_message_view
from app.chat.rooms import Room
from app.chat.schemas import ChatMessageView, ChatReactionCount
from app.core.schemas import ApiModel
from app.realtime.publishing import close_topic_sockets, publish_after_commit

SELECT_OPTED_OUT_USER_IDS = union(
    select(ChatBlock.user_id).where(ChatBlock.blocked_user_id == bindparam("author_id")),
    select(ChatReport.user_id).where(ChatReport.message_id == bindparam("message_id")),
)


class MessageShared(ApiModel):
    type: Literal["messageShared"] = "messageShared"
    message: ChatMessageView


class MessageRemoved(ApiModel):
    type: Literal["messageRemoved"] = "messageRemoved"
    message_id: int


class ReactionsChanged(ApiModel):
    type: Literal["reactionsChanged"] = "reactionsChanged"
    message_id: int
    reactions: list[ChatReactionCount]


class AccessChanged(ApiModel):
    """What this student may read or post has changed, so the app fetches the room again."""

    type: Literal["accessChanged"] = "accessChanged"


def list_topics(room: Room, student_id: UUID) -> list[str]:
    topics = [_build_topic(room.key), _build_topic(student_id)]
    return topics if room.school_id is None else [*topics, _build_topic(room.school_id)]


def publish_message(session: Session, message: ChatMessage) -> None:
    parameters = {"author_id": message.user_id, "message_id": message.id}
    publish_after_commit(
        session,
        _build_topic(message.room_key),
        MessageShared(message=load_message_view(session, message.id, None)),
        excluded_user_ids=session.scalars(SELECT_OPTED_OUT_USER_IDS, parameters).all(),
    )


def publish_removal(session: Session, message: ChatMessage) -> None:
    publish_after_commit(
        session,
        _build_topic(message.room_key),
        MessageRemoved(message_id=message.id),
        excluded_user_ids=[message.user_id],
    )


def publish_reactions(
    session: Session, message: ChatMessage, reactions: list[ChatReactionCount]
) -> None:
    event = ReactionsChanged(message_id=message.id, reactions=reactions)
    publish_after_commit(session, _build_topic(message.room_key), event)


def publish_access_change(session: Session, student_id: UUID) -> None:
    publish_after_commit(session, _build_topic(student_id), AccessChanged())


def close_school_sockets(session: Session, school_id: UUID) -> None:
    close_topic_sockets(session, _build_topic(school_id))


def _build_topic(subject: str | UUID) -> str:
    return f"chat:{subject}"
