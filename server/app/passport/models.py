from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base
from app.core.vocabulary import Skill
from app.users.models import user_id_column

TITLE_LENGTH = 80
NOTE_LENGTH = 400


class ExperienceCategory(StrEnum):
    CLUB = "club"
    JOB = "job"
    CARING = "caring"
    VOLUNTEERING = "volunteering"
    SPORT = "sport"
    PROJECT = "project"


class Experience(Base):
    """A passport entry that the student wrote. The ledger stamps the others."""

    __tablename__ = "passport_experiences"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    category: Mapped[ExperienceCategory]
    skill: Mapped[Skill]
    title: Mapped[str] = mapped_column(String(TITLE_LENGTH))
    note: Mapped[str] = mapped_column(String(NOTE_LENGTH))
    occurred_on: Mapped[date]
