from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base, PydanticJson
from app.moderation.text_filter import FlagReason
from app.users.models import user_id_column


class ItemSource(StrEnum):
    CHAT = "chat"
    GUIDE = "guide"
    FAIR_QUESTION = "fair_question"
    LIFE_DESIGN = "life_design"
    INTERVIEW = "interview"


class ModerationAction(StrEnum):
    APPROVE = "approve"
    HIDE = "hide"
    RESTORE = "restore"
    RESOLVE = "resolve"
    MUTE = "mute"
    UNMUTE = "unmute"
    ANSWER_QUESTION = "answer_question"
    REJECT_QUESTION = "reject_question"
    CLOSE_CHAT = "close_chat"
    OPEN_CHAT = "open_chat"


class ModerationItem(Base):
    """A student's text that needs a moderator. It is open while `resolved_at` is null."""

    __tablename__ = "moderation_items"
    __table_args__ = (Index(None, "school_id", "resolved_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    source: Mapped[ItemSource]
    author_id: Mapped[UUID] = user_id_column()
    # Null when only platform moderators may see the item.
    school_id: Mapped[UUID | None] = mapped_column(ForeignKey("schools.id", ondelete="SET NULL"))
    text: Mapped[str] = mapped_column(Text)
    reasons: Mapped[list[FlagReason]] = mapped_column(PydanticJson(list[FlagReason]))
    is_urgent: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)


class ModerationLogEntry(Base):
    """One action by a member of staff. It holds no text that a student wrote."""

    __tablename__ = "moderation_log_entries"

    id: Mapped[int] = mapped_column(primary_key=True)
    action: Mapped[ModerationAction]
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    student_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    school_id: Mapped[UUID | None] = mapped_column(ForeignKey("schools.id", ondelete="SET NULL"))
    item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("moderation_items.id", ondelete="SET NULL")
    )
    muted_until: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
