from datetime import datetime, time
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.applications import rules
from app.applications.content import APPLICATION_CYCLES, DeadlineContent
from app.applications.models import ApplicationChoice
from app.applications.rules import MAX_CHOICES, ChoiceStatus, ChosenCourse, Decision, Violation
from app.applications.schemas import (
    ApplicationCycle,
    ApplicationDeadline,
    ChoiceUpdate,
    CourseApplication,
    CourseChoice,
)
from app.core.clock import UK_TIME_ZONE, to_uk_date
from app.core.errors import ConflictError, NotFoundError
from app.courses.listing import CourseListing
from app.courses.rules import find_clinical_field, is_selective
from app.courses.service import get_course_summaries
from app.courses.snapshot import get_snapshot
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User


def list_choices(session: Session, user_id: UUID) -> list[ApplicationChoice]:
    statement = select(ApplicationChoice).filter_by(user_id=user_id)
    return list(session.scalars(statement.order_by(ApplicationChoice.slot)))


def describe_deadline(deadline: DeadlineContent, now: datetime) -> ApplicationDeadline:
    if deadline.date is None:
        return ApplicationDeadline(**dict(deadline), days_left=None, has_passed=False)
    has_passed = now > datetime.combine(deadline.date, deadline.time or time.max, UK_TIME_ZONE)
    days_left = None if has_passed else (deadline.date - to_uk_date(now)).days
    return ApplicationDeadline(**dict(deadline), days_left=days_left, has_passed=has_passed)


def get_application(session: Session, user: User, now: datetime) -> CourseApplication:
    choices = list_choices(session, user.id)
    courses = get_course_summaries(session, user, [choice.course_id for choice in choices])
    return CourseApplication(
        max_choices=MAX_CHOICES,
        choices=[
            CourseChoice(
                slot=choice.slot,
                status=choice.status,
                reply=choice.reply,
                has_early_deadline=is_selective(
                    course.provider_ukprn, find_clinical_field(course.title, course.award)
                ),
                course=course,
            )
            for choice, course in zip(choices, courses, strict=True)
        ],
        likely_entry_year=(
            rules.estimate_entry_year(user.birth_date, user.region_code, to_uk_date(now))
            if user.birth_date
            else None
        ),
        cycles=[
            ApplicationCycle(
                entry_year=cycle.entry_year,
                is_provisional=cycle.is_provisional,
                deadlines=[describe_deadline(deadline, now) for deadline in cycle.deadlines],
            )
            for cycle in APPLICATION_CYCLES.get(session)
        ],
    )


def to_chosen_course(listing: CourseListing) -> ChosenCourse:
    clinical_field = find_clinical_field(listing.title, listing.award)
    return ChosenCourse(listing.id, listing.provider_ukprn, clinical_field)


def raise_violation(violation: Violation | None) -> None:
    if violation is not None:
        raise ConflictError(violation.code, violation.message)


def add_choice(
    session: Session, user: User, course_id: str, occurred_at: datetime
) -> Reward | None:
    snapshot = get_snapshot(session)
    listing = snapshot.get_listing(course_id)
    if listing.is_withdrawn:
        raise ConflictError("course_withdrawn", "That course is no longer offered")
    choices = list_choices(session, user.id)
    chosen_courses = [to_chosen_course(snapshot.get_listing(item.course_id)) for item in choices]
    raise_violation(rules.check_new_choice(to_chosen_course(listing), chosen_courses))
    free_slot = min(set(range(1, MAX_CHOICES + 1)) - {choice.slot for choice in choices})
    session.add(
        ApplicationChoice(
            user_id=user.id, course_id=course_id, slot=free_slot, status=ChoiceStatus.CONSIDERING
        )
    )
    return record_activity(
        session, user, ActivityKind.CHOICE_ADDED, course_id, listing.full_title, occurred_at
    )


def update_choice(session: Session, user: User, course_id: str, update: ChoiceUpdate) -> None:
    choices = {choice.course_id: choice for choice in list_choices(session, user.id)}
    choice = choices.pop(course_id, None)
    if choice is None:
        raise NotFoundError("choice_not_found", "That course isn't one of your choices")
    other_decisions = [Decision(other.status, other.reply) for other in choices.values()]
    raise_violation(rules.check_reply(Decision(update.status, update.reply), other_decisions))
    choice.status = update.status
    choice.reply = update.reply


def remove_choice(session: Session, user: User, course_id: str) -> None:
    session.execute(delete(ApplicationChoice).filter_by(user_id=user.id, course_id=course_id))
