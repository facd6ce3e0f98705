from datetime import date
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base
from app.core.vocabulary import Skill
from app.users.models import user_id_column

NAME_LENGTH = 80
REFLECTION_LENGTH = 600


class Placement(Base):
    """Work experience that a student did outside the app."""

    __tablename__ = "placements"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    # Chosen by the app, so that a placement can be edited before it has been sent.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    organisation: Mapped[str] = mapped_column(String(NAME_LENGTH))
    role: Mapped[str] = mapped_column(String(NAME_LENGTH))
    started_on: Mapped[date]
    day_count: Mapped[int]
    skill: Mapped[Skill]
    reflection: Mapped[str] = mapped_column(String(REFLECTION_LENGTH))
