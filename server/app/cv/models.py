from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base, PydanticJson
from app.cv.schemas import CvContent
from app.users.models import user_id_column


class Cv(Base):
    __tablename__ = "cvs"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    content: Mapped[CvContent] = mapped_column(PydanticJson(CvContent))
    revision: Mapped[int]
    updated_at: Mapped[datetime]
