from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import SLUG_LENGTH, Base
from app.users.models import user_id_column


class PinKind(StrEnum):
    CAREER = "career"
    COURSE = "course"
    NOTE = "note"


class Pin(Base):
    """A mood board item. It keeps its own label, so it outlives the catalogue entry."""

    __tablename__ = "pins"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[PinKind]
    ref_id: Mapped[str | None] = mapped_column(String(SLUG_LENGTH))
    # For a note, its text.
    title: Mapped[str] = mapped_column(String(300))
    subtitle: Mapped[str] = mapped_column(String(300))
    art: Mapped[str] = mapped_column(String(SLUG_LENGTH))
    created_at: Mapped[datetime]
