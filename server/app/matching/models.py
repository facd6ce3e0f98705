from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base, PydanticJson
from app.matching.rules import Interest
from app.users.models import user_id_column


class QuizResult(Base):
    """The result of a student's latest interest quiz."""

    __tablename__ = "interest_quiz_results"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    scores: Mapped[dict[Interest, int]] = mapped_column(PydanticJson(dict[Interest, int]))
    liked_card_ids: Mapped[list[str]] = mapped_column(PydanticJson(list[str]))
    completed_at: Mapped[datetime]
