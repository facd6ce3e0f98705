from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base, PydanticJson
from app.users.models import user_id_column


class DormLayout(Base):
    """A user without a row has the starter layout."""

    __tablename__ = "dorm_layouts"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    # One value for each slot index.
    decoration_ids: Mapped[list[str | None]] = mapped_column(PydanticJson(list[str | None]))
