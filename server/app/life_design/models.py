from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base
from app.users.models import user_id_column


class Letter(Base):
    __tablename__ = "letters"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    text: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime]
