from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base
from app.users.models import user_id_column

REFERENCE_LENGTH = 6
NAME_LENGTH = 100
NOTES_LENGTH = 500


class ApprenticeshipStage(StrEnum):
    INTERESTED = "interested"
    APPLIED = "applied"
    INTERVIEW = "interview"
    OFFER = "offer"
    ACCEPTED = "accepted"
    CLOSED = "closed"


class ApprenticeshipApplication(Base):
    __tablename__ = "apprenticeship_applications"

    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null for a vacancy outside the catalogue, such as one in Scotland.
    reference: Mapped[str | None] = mapped_column(String(REFERENCE_LENGTH))
    title: Mapped[str] = mapped_column(String(NAME_LENGTH))
    employer: Mapped[str] = mapped_column(String(NAME_LENGTH))
    stage: Mapped[ApprenticeshipStage]
    closing_date: Mapped[date | None]
    notes: Mapped[str] = mapped_column(String(NOTES_LENGTH))
    created_at: Mapped[datetime]
