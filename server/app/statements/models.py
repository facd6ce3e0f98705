from datetime import datetime
from uuid import UUID

from sqlalchemy import String, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import SLUG_LENGTH, Base
from app.users.models import user_id_column


class Statement(Base):
    __tablename__ = "statements"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    motivation: Mapped[str] = mapped_column(Text)
    studies: Mapped[str] = mapped_column(Text)
    experience: Mapped[str] = mapped_column(Text)
    revision: Mapped[int]
    updated_at: Mapped[datetime]


class RubricTick(Base):
    """Separate from the statement, so that a tick never causes a revision conflict."""

    __tablename__ = "statement_rubric_ticks"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(String(SLUG_LENGTH), primary_key=True)
