from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.orm import Session

from app.core.clock import to_uk_date
from app.core.errors import ConflictError, InvalidFieldError
from app.courses.snapshot import CatalogueSnapshot, get_snapshot
from app.open_days.calendar import build_calendar_entry, compute_reminder_time
from app.open_days.models import Booking, OpenDay
from app.open_days.schemas import BookingCreate, OpenDayBooking, OpenDayEvent, SavedBooking
from app.progression.rules import ActivityKind
from app.progression.service import record_activity
from app.users.models import User

MAX_UPCOMING_BOOKINGS = 20
MAX_NOTICE = timedelta(days=730)


def list_open_days(session: Session, course_id: str, now: datetime) -> list[OpenDayEvent]:
    ukprn = get_snapshot(session).get_listing(course_id).provider_ukprn
    statement = select(OpenDay).where(
        OpenDay.provider_ukprn == ukprn, OpenDay.day >= to_uk_date(now)
    )
    return [
        OpenDayEvent.model_validate(row) for row in session.scalars(statement.order_by(OpenDay.day))
    ]


def find_upcoming_bookings(session: Session, user_id: UUID, now: datetime) -> list[Booking]:
    statement = select(Booking).where(Booking.user_id == user_id, Booking.day >= to_uk_date(now))
    return list(session.scalars(statement.order_by(Booking.day, Booking.created_at)))


def describe_bookings(session: Session, bookings: Sequence[Booking]) -> list[OpenDayBooking]:
    snapshot = get_snapshot(session)
    keys = [(snapshot.get_listing(row.course_id).provider_ukprn, row.day) for row in bookings]
    statement = select(OpenDay).where(tuple_(OpenDay.provider_ukprn, OpenDay.day).in_(keys))
    open_days = {(row.provider_ukprn, row.day): row for row in session.scalars(statement)}
    return [
        _describe_booking(snapshot, booking, open_days.get(key))
        for booking, key in zip(bookings, keys, strict=True)
    ]


def _describe_booking(
    snapshot: CatalogueSnapshot, booking: Booking, open_day: OpenDay | None
) -> OpenDayBooking:
    course = snapshot.get_listing(booking.course_id)
    url = (open_day.url if open_day else None) or snapshot.providers[course.provider_ukprn].website
    return OpenDayBooking(
        id=booking.id,
        course_id=course.id,
        course_title=course.title,
        provider_name=course.provider_name,
        day=booking.day,
        event=OpenDayEvent.model_validate(open_day) if open_day else None,
        registration_url=url,
        remind_at=compute_reminder_time(booking.day),
        calendar_entry=build_calendar_entry(booking, course, open_day, url),
    )


def list_bookings(session: Session, user_id: UUID, now: datetime) -> list[OpenDayBooking]:
    return describe_bookings(session, find_upcoming_bookings(session, user_id, now))


def book_open_day(
    session: Session, user: User, request: BookingCreate, occurred_at: datetime
) -> SavedBooking:
    course = get_snapshot(session).get_listing(request.course_id)
    today = to_uk_date(occurred_at)
    if not today <= request.day <= today + MAX_NOTICE:
        raise InvalidFieldError("day_out_of_range", "day", "Pick a date in the next two years.")
    bookings = find_upcoming_bookings(session, user.id, occurred_at)
    is_booked = any(row.course_id == course.id and row.day == request.day for row in bookings)
    if is_booked or session.get(Booking, (user.id, request.id)) is not None:
        raise ConflictError("already_booked", "You've already saved that open day.")
    if len(bookings) >= MAX_UPCOMING_BOOKINGS:
        raise ConflictError(
            "too_many_bookings",
            f"You can save {MAX_UPCOMING_BOOKINGS} open days. Cancel one first.",
        )
    booking = Booking(user_id=user.id, created_at=occurred_at, **dict(request))
    session.add(booking)
    reward = record_activity(
        session, user, ActivityKind.OPEN_DAY_BOOKED, course.id, course.provider_name, occurred_at
    )
    return SavedBooking(booking=describe_bookings(session, [booking])[0], reward=reward)


def cancel_booking(session: Session, user: User, booking_id: UUID) -> None:
    session.execute(delete(Booking).filter_by(user_id=user.id, id=booking_id))
