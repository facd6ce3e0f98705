from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import SLUG_LENGTH, Base
from app.grades.schemas import GRADE_LENGTH, SUBJECT_LENGTH
from app.users.models import user_id_column


class Grade(Base):
    __tablename__ = "grades"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(String(SUBJECT_LENGTH))
    qualification_id: Mapped[str | None] = mapped_column(String(SLUG_LENGTH))
    grade: Mapped[str | None] = mapped_column(String(GRADE_LENGTH))
