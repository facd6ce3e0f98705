from datetime import datetime
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.activities.steps import StepAnswer
from app.core.tables import Base, PydanticJson
from app.progression.models import REF_ID_LENGTH
from app.users.models import user_id_column


class ActivityProgress(Base):
    __tablename__ = "activity_progress"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    activity_id: Mapped[str] = mapped_column(String(REF_ID_LENGTH), primary_key=True)
    # The answers of the unfinished attempt. Completion empties the list.
    answers: Mapped[list[StepAnswer]] = mapped_column(PydanticJson(list[StepAnswer]))
    best_score: Mapped[int | None]
    # Server time of the first completion. A device cannot backdate it to open a taster day.
    completed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
