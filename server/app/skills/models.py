from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from app.core.tables import Base
from app.users.models import user_id_column


class GardenTheme(StrEnum):
    GARDEN = "garden"
    ISLAND = "island"
    SANCTUARY = "sanctuary"


class Garden(Base):
    """Exists only once the student has chosen a theme."""

    __tablename__ = "gardens"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    theme: Mapped[GardenTheme]
