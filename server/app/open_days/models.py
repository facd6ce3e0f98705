from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.tables import Base
from app.courses.models import NAME_LENGTH, URL_LENGTH, course_id_column, provider_ukprn_column
from app.users.models import user_id_column


class OpenDay(Base):
    """A provider's open day. Times are UK time. Only the demo seed sets `is_sample`."""

    __tablename__ = "open_days"

    provider_ukprn: Mapped[str] = provider_ukprn_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    title: Mapped[str] = mapped_column(String(NAME_LENGTH))
    start_time: Mapped[time | None]
    end_time: Mapped[time | None]
    url: Mapped[str | None] = mapped_column(String(URL_LENGTH))
    is_sample: Mapped[bool] = mapped_column(default=False)


class Booking(Base):
    """A date that a student saved. It matches an OpenDay unless the student entered it."""

    __tablename__ = "open_day_bookings"
    __table_args__ = (UniqueConstraint("user_id", "course_id", "day"),)

    # The app generates `id`, so it is unique only within a user.
    user_id: Mapped[UUID] = user_id_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    course_id: Mapped[str] = course_id_column()
    day: Mapped[date]
    created_at: Mapped[datetime]
