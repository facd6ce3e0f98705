from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base
from app.users.models import user_id_column

TEXT_LENGTH = 200


class MemoryKind(StrEnum):
    GOAL = "goal"
    ACTIVITY = "activity"


class Memory(Base):
    __tablename__ = "guide_memories"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = user_id_column()
    kind: Mapped[MemoryKind]
    text: Mapped[str] = mapped_column(String(TEXT_LENGTH))
    created_at: Mapped[datetime]


class MemoryOptOut(Base):
    """Exists while the student has switched remembering off."""

    __tablename__ = "guide_memory_opt_outs"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
