from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import SLUG_LENGTH, Base, PydanticJson
from app.interviews.content import InterviewFormatId
from app.interviews.feedback import AnswerFeedback
from app.users.models import user_id_column


class InterviewAttempt(Base):
    __tablename__ = "interview_attempts"
    __table_args__ = (Index(None, "user_id", "answered_at"),)

    # The app chooses the id, so that it can show the attempt before it has synced.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = user_id_column()
    format_id: Mapped[InterviewFormatId]
    prompt_id: Mapped[str] = mapped_column(String(SLUG_LENGTH))
    text: Mapped[str] = mapped_column(Text)
    self_rating: Mapped[int]
    score: Mapped[int]
    feedback: Mapped[AnswerFeedback] = mapped_column(PydanticJson(AnswerFeedback))
    # The text suggested distress, so the feedback opens with help lines.
    is_support_offered: Mapped[bool]
    answered_at: Mapped[datetime]
