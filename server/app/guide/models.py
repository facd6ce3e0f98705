from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base, PydanticJson
from app.guide.schemas import ReplyExtras
from app.users.models import user_id_column


class GuideMessage(Base):
    __tablename__ = "guide_messages"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[UUID] = user_id_column()
    role: Mapped[str] = mapped_column(String(5))
    text: Mapped[str] = mapped_column(Text)
    extras: Mapped[ReplyExtras] = mapped_column(PydanticJson(ReplyExtras))
    created_at: Mapped[datetime] = mapped_column(index=True)


class GuideUsage(Base):
    """The messages used on the student's latest day. Clearing the conversation leaves it."""

    __tablename__ = "guide_usage"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    day: Mapped[date]
    message_count: Mapped[int]
