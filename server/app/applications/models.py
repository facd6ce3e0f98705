from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from app.applications.rules import ChoiceStatus, OfferReply
from app.core.tables import Base
from app.courses.models import course_id_column
from app.users.models import user_id_column


class ApplicationChoice(Base):
    __tablename__ = "application_choices"
    __table_args__ = (UniqueConstraint("user_id", "slot"),)

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    course_id: Mapped[str] = course_id_column(primary_key=True)
    slot: Mapped[int]
    status: Mapped[ChoiceStatus]
    reply: Mapped[OfferReply | None]
