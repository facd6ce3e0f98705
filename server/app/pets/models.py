from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base
from app.pets.rules import MAX_NAME_LENGTH
from app.users.models import user_id_column


class PetSpecies(StrEnum):
    DRAGON = "dragon"
    KITTEN = "kitten"
    PUPPY = "puppy"
    AXOLOTL = "axolotl"


class Pet(Base):
    __tablename__ = "pets"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    species: Mapped[PetSpecies]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    # As of the last meal, or the adoption. The loss since then is computed on each read.
    happiness: Mapped[int]
    adopted_at: Mapped[datetime]
    last_fed_at: Mapped[datetime | None]
