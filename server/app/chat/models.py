from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base
from app.users.models import user_id_column

MAX_MESSAGE_LENGTH = 300


class RoomId(StrEnum):
    """A room as its members name it. The student's school and house determine the actual room."""

    SCHOOL = "school"
    SCHOOL_HOUSE = "school-house"
    UK_HOUSE = "uk-house"


class MessageState(StrEnum):
    VISIBLE = "visible"
    PENDING = "pending"
    HIDDEN = "hidden"


class ReactionKind(StrEnum):
    LIKE = "like"
    APPLAUSE = "applause"
    FIRE = "fire"
    IDEA = "idea"
    CELEBRATION = "celebration"


class ReportReason(StrEnum):
    UNKIND = "unkind"
    RUDE = "rude"
    PERSONAL_DETAILS = "personal_details"
    FEELS_UNSAFE = "feels_unsafe"
    WORRIED_ABOUT_SENDER = "worried_about_sender"
    SPAM = "spam"


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (UniqueConstraint("user_id", "client_id"), Index(None, "room_key", "id"))

    id: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = user_id_column()
    # Chosen by the app, so that a retry after a lost response posts nothing twice.
    client_id: Mapped[UUID]
    room_id: Mapped[RoomId]
    room_key: Mapped[str] = mapped_column(String(80))
    text: Mapped[str] = mapped_column(String(MAX_MESSAGE_LENGTH))
    state: Mapped[MessageState]
    created_at: Mapped[datetime] = mapped_column(index=True)
    school_id: Mapped[UUID | None] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))
    moderation_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("moderation_items.id", ondelete="SET NULL"), unique=True
    )


class ChatReaction(Base):
    __tablename__ = "chat_reactions"

    message_id: Mapped[int] = mapped_column(
        ForeignKey("chat_messages.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    kind: Mapped[ReactionKind]


class ChatReport(Base):
    __tablename__ = "chat_reports"

    message_id: Mapped[int] = mapped_column(
        ForeignKey("chat_messages.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    reason: Mapped[ReportReason]
    # A report that a moderator has overruled no longer counts towards hiding the message.
    is_overruled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class ChatBlock(Base):
    __tablename__ = "chat_blocks"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    blocked_user_id: Mapped[UUID] = user_id_column(primary_key=True)
    created_at: Mapped[datetime]


class ChatClosure(Base):
    """Exists while a school's staff keep its rooms closed."""

    __tablename__ = "chat_closures"

    school_id: Mapped[UUID] = mapped_column(
        ForeignKey("schools.id", ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[datetime]
