from uuid import UUID

from fastapi import APIRouter

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.pagination import Page
from app.core.routing import TransactionRoute
from app.open_days import service
from app.open_days.schemas import BookingCreate, OpenDayBooking, OpenDayEvent, SavedBooking
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentStudent, CurrentUser
from app.writes.dependencies import QueuedWrite

router = APIRouter(tags=["open-days"], route_class=TransactionRoute)


@router.get("/courses/{course_id}/open-days")
def list_open_days(
    course_id: str, user: CurrentUser, session: DatabaseSession, now: Now
) -> Page[OpenDayEvent]:
    events = service.list_open_days(session, course_id, now)
    return Page(items=events, total_count=len(events))


@router.get("/bookings")
def list_bookings(user: CurrentStudent, session: DatabaseSession, now: Now) -> Page[OpenDayBooking]:
    bookings = service.list_bookings(session, user.id, now)
    return Page(items=bookings, total_count=len(bookings))


@router.post("/bookings")
def book_open_day(body: BookingCreate, write: QueuedWrite) -> SavedBooking:
    return write.respond(service.book_open_day(write.session, write.user, body, write.occurred_at))


@router.delete("/bookings/{booking_id}")
def cancel_booking(booking_id: UUID, write: QueuedWrite) -> WriteResponse:
    service.cancel_booking(write.session, write.user, booking_id)
    return write.respond(WriteResponse())
