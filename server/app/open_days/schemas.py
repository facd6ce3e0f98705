from datetime import date, datetime, time
from uuid import UUID

from app.core.schemas import ApiModel, RequestModel
from app.courses.schemas import CourseId
from app.progression.schemas import WriteResponse


class OpenDayEvent(ApiModel):
    day: date
    title: str
    start_time: time | None
    end_time: time | None
    url: str | None
    is_sample: bool


class OpenDayBooking(ApiModel):
    """`event` is null for a date that the student entered. `calendar_entry` is an .ics file."""

    id: UUID
    course_id: str
    course_title: str
    provider_name: str
    day: date
    event: OpenDayEvent | None
    registration_url: str | None
    remind_at: datetime
    calendar_entry: str


class BookingCreate(RequestModel):
    id: UUID
    course_id: CourseId
    day: date


class SavedBooking(WriteResponse):
    booking: OpenDayBooking
