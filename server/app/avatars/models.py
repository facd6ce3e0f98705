from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base, PydanticJson
from app.users.models import user_id_column


class AvatarStudioVisit(Base):
    """The badges that the user held at their latest visit. Later badges unlock new options."""

    __tablename__ = "avatar_studio_visits"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    badge_ids: Mapped[list[str]] = mapped_column(PydanticJson(list[str]))
