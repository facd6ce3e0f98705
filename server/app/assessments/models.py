from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.assessments.schemas import AssessmentReport
from app.core.tables import Base, PydanticJson
from app.users.models import user_id_column


class AssessmentAttempt(Base):
    __tablename__ = "assessment_attempts"
    __table_args__ = (Index(None, "user_id", "completed_at"),)

    # The app chooses the id, so that it can show the attempt before it has synced.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = user_id_column()
    report: Mapped[AssessmentReport] = mapped_column(PydanticJson(AssessmentReport))
    completed_at: Mapped[datetime]
