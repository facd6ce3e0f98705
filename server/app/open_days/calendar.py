"""The calendar entry and the reminder time of a booking."""

from datetime import UTC, date, datetime, time, timedelta

from icalendar import Calendar, Event

from app.core.clock import UK_TIME_ZONE
from app.courses.listing import CourseListing
from app.open_days.models import Booking, OpenDay

REMINDER_TIME = time(17, 0)


def to_utc(day: date, uk_time: time) -> datetime:
    return datetime.combine(day, uk_time, UK_TIME_ZONE).astimezone(UTC)


def compute_reminder_time(day: date) -> datetime:
    """Return the afternoon before `day`, after school."""
    return to_utc(day - timedelta(days=1), REMINDER_TIME)


def build_calendar_entry(
    booking: Booking, course: CourseListing, open_day: OpenDay | None, url: str | None
) -> str:
    event = Event()
    event.add("uid", f"{booking.id}@somedayisles.app")
    event.add("dtstamp", booking.created_at)
    label = "Sample open day" if open_day and open_day.is_sample else "Open day"
    event.add("summary", f"{label}: {course.provider_name}")
    event.add("location", f"{course.provider_name}, {course.towns[0]}")
    event.add("description", f"For {course.title}. Remember to register with the university too.")
    if url:
        event.add("url", url)
    if open_day and open_day.start_time:
        event.add("dtstart", to_utc(booking.day, open_day.start_time))
        if open_day.end_time:
            event.add("dtend", to_utc(booking.day, open_day.end_time))
    else:
        event.add("dtstart", booking.day)
        event.add("dtend", booking.day + timedelta(days=1))

    calendar = Calendar()
    calendar.add("prodid", "-//Someday Isles//Open days//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return str(calendar.to_ical(), "utf-8")
