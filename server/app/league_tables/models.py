from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base
from app.courses.content import SUBJECT_CODE_LENGTH
from app.courses.models import NAME_LENGTH, provider_ukprn_column


class LeagueEntry(Base):
    """An imported entry has a publisher and year; a computed one has a score and figures."""

    __tablename__ = "league_entries"

    subject_code: Mapped[str] = mapped_column(String(SUBJECT_CODE_LENGTH), primary_key=True)
    is_imported: Mapped[bool] = mapped_column(primary_key=True)
    provider_ukprn: Mapped[str] = provider_ukprn_column(primary_key=True)
    rank: Mapped[int]

    publisher: Mapped[str | None] = mapped_column(String(NAME_LENGTH))
    year: Mapped[int | None]

    period: Mapped[str | None] = mapped_column(String(20))
    score: Mapped[float | None]
    continuation: Mapped[int | None]
    employment: Mapped[int | None]
    earnings: Mapped[int | None]
