"""Sample open days, and an application built from the grades that an earlier seed saves."""

from datetime import time, timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from app.applications.service import add_choice
from app.core.clock import to_uk_date
from app.core.documents import INITIAL_REVISION, DocumentSave
from app.courses.service import find_strongest_fits
from app.courses.snapshot import get_snapshot
from app.open_days.models import OpenDay
from app.open_days.schemas import BookingCreate
from app.open_days.service import book_open_day, list_open_days
from app.statements.schemas import StatementAnswers
from app.statements.service import save_statement
from dev.demo_world import DemoWorld

SATURDAY = 5
SAMPLE_WEEK_OFFSETS = (3, 14)
CHOICE_COUNT = 3
DRAFT = StatementAnswers(
    motivation=(
        "Last spring our class counted the insects on two patches of the school field, one mown "
        "and one left long. I expected a small difference and found nearly four times as many on "
        "the long patch. I kept counting on my own through the summer, and began to wonder how "
        "scientists can be sure that a pattern like that is real. That question is why I want to "
        "study biology."
    ),
    studies="In Chemistry I learned to repeat a titration until my results agree.",
    experience="",
)


def seed_open_days(session: Session, demo: DemoWorld) -> None:
    today = to_uk_date(demo.now)
    next_saturday = today + timedelta(days=(SATURDAY - today.weekday()) % 7)
    providers = get_snapshot(session).providers.values()
    universities = [provider for provider in providers if "University" in provider.name]
    session.add_all(
        OpenDay(
            provider_ukprn=provider.ukprn,
            day=next_saturday + timedelta(weeks=week_offset + index % 5),
            title="Open day",
            start_time=time(9, 30),
            end_time=time(15, 30),
            is_sample=True,
        )
        for index, provider in enumerate(universities)
        for week_offset in SAMPLE_WEEK_OFFSETS
    )


def seed(session: Session, demo: DemoWorld) -> None:
    seed_open_days(session, demo)
    student, occurred_at = demo.student, demo.now - timedelta(days=1)
    groups = find_strongest_fits(session, student).groups
    courses = [course for group in groups for course in group.courses][:CHOICE_COUNT]
    for course in courses:
        add_choice(session, student, course.id, occurred_at)
    visits = [
        (item.id, day) for item in courses for day in list_open_days(session, item.id, demo.now)
    ]
    for course_id, open_day in visits[:1]:
        booking = BookingCreate(id=uuid4(), course_id=course_id, day=open_day.day)
        book_open_day(session, student, booking, occurred_at)
    draft = DocumentSave[StatementAnswers](content=DRAFT, base_revision=INITIAL_REVISION)
    save_statement(session, student, draft, occurred_at)
