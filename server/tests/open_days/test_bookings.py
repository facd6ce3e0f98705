from datetime import date, time
from uuid import uuid4

import pytest
from httpx2 import Response
from sqlalchemy.orm import Session

from app.open_days.models import OpenDay
from tests.courses.factories import LEEDS, get_course_id
from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.users.factories import create_student

pytestmark = pytest.mark.usefixtures("courses")

COURSE_ID = get_course_id("law-leeds")


def create_open_day(session: Session, day: date) -> None:
    session.add(
        OpenDay(
            provider_ukprn=LEEDS, day=day, title="Open day", start_time=time(9), end_time=time(16)
        )
    )
    session.commit()


def book_day(student: UserClient, day: str) -> Response:
    return student.post("/bookings", json={"id": str(uuid4()), "courseId": COURSE_ID, "day": day})


def count_bookings(student: UserClient) -> int:
    return len(student.get("/bookings").json()["items"])


def test_a_course_has_no_open_day_until_one_is_loaded(student: UserClient) -> None:
    assert student.get(f"/courses/{COURSE_ID}/open-days").json()["items"] == []


def test_past_open_days_are_not_listed(student: UserClient, session: Session) -> None:
    create_open_day(session, date(2027, 1, 12))
    create_open_day(session, date(2027, 6, 19))

    events = student.get(f"/courses/{COURSE_ID}/open-days").json()["items"]

    assert [event["day"] for event in events] == ["2027-06-19"]


def test_a_summer_calendar_entry_starts_at_uk_time(student: UserClient, session: Session) -> None:
    create_open_day(session, date(2027, 6, 19))

    booking = book_day(student, "2027-06-19").json()["booking"]

    assert "DTSTART:20270619T080000Z" in booking["calendarEntry"]


def test_a_students_own_date_is_an_all_day_entry(student: UserClient) -> None:
    booking = book_day(student, "2027-06-19").json()["booking"]

    assert "DTSTART;VALUE=DATE:20270619" in booking["calendarEntry"]


def test_the_reminder_is_at_17_00_uk_time_on_the_day_before(student: UserClient) -> None:
    assert book_day(student, "2027-06-19").json()["booking"]["remindAt"] == "2027-06-18T16:00:00Z"


@pytest.mark.parametrize("day", ["2027-01-12", "2030-01-01"])
def test_a_past_or_distant_date_is_refused(student: UserClient, day: str) -> None:
    assert book_day(student, day).json()["code"] == "day_out_of_range"


def test_a_date_is_booked_once_per_course(student: UserClient) -> None:
    book_day(student, "2027-06-19")

    assert book_day(student, "2027-06-19").json()["code"] == "already_booked"


def test_a_21st_upcoming_booking_is_refused(student: UserClient) -> None:
    for day in range(1, 21):
        book_day(student, f"2027-06-{day:02}")

    assert book_day(student, "2027-06-21").json()["code"] == "too_many_bookings"


def test_a_booking_can_be_cancelled(student: UserClient) -> None:
    booking = book_day(student, "2027-06-19").json()["booking"]

    student.delete(f"/bookings/{booking['id']}")

    assert count_bookings(student) == 0


def test_another_student_cannot_cancel_a_booking(
    student: UserClient, session: Session, sign_in: SignIn
) -> None:
    booking = book_day(student, "2027-06-19").json()["booking"]

    sign_in(create_student(session)).delete(f"/bookings/{booking['id']}")

    assert count_bookings(student) == 1


def test_a_booking_leaves_the_list_after_its_day(student: UserClient, clock: FakeClock) -> None:
    book_day(student, "2027-01-14")

    clock.advance(days=2)

    assert count_bookings(student) == 0
