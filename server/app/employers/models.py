from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import SLUG_LENGTH, Base
from app.users.models import user_id_column

QUESTION_LENGTH = 300
ANSWER_LENGTH = 1000


class QuestionState(StrEnum):
    PENDING = "pending"
    ANSWERED = "answered"
    REJECTED = "rejected"


class EmployerQuestion(Base):
    __tablename__ = "employer_questions"
    __table_args__ = (Index(None, "employer_id", "state"), Index(None, "state", "created_at"))

    # Chosen by the app, so that the question can be shown before it has been sent.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = user_id_column()
    school_id: Mapped[UUID | None] = mapped_column(ForeignKey("schools.id", ondelete="SET NULL"))
    employer_id: Mapped[str] = mapped_column(String(SLUG_LENGTH))
    text: Mapped[str] = mapped_column(String(QUESTION_LENGTH))
    is_flagged: Mapped[bool]
    is_distress: Mapped[bool]
    created_at: Mapped[datetime]

    state: Mapped[QuestionState] = mapped_column(default=QuestionState.PENDING)
    answer_text: Mapped[str | None] = mapped_column(String(ANSWER_LENGTH))
    moderator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # A school's moderator can publish to that school only.
    is_school_only: Mapped[bool] = mapped_column(default=False)
    resolved_at: Mapped[datetime | None]
