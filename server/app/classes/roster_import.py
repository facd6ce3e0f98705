"""Creates accounts from a class list. A name and birth date identify a student within a school."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Session

from app.classes.access import Student, get_own_class, list_students
from app.classes.passwords import (
    MAX_CARD_COUNT,
    TemporaryPassword,
    authorize_teacher,
    build_cards,
    create_temporary_passwords,
)
from app.classes.schemas import RosterPreview, RosterPreviewRow, RosterRowStatus, SignInCards
from app.core.clock import to_uk_date
from app.core.database import run_in_transaction
from app.core.errors import ConflictError, InvalidFieldError
from app.core.security import AccessClaims
from app.membership.service import add_member
from app.schools.credentials import build_username
from app.schools.models import School, SchoolClass
from app.schools.roster import RosterError, RosterRow, parse_roster
from app.schools.service import get_usernames
from app.users.models import Role, User
from app.users.rules import MIN_AGE, compute_age
from app.users.service import create_user

MAX_STUDENT_AGE = 25
MAX_PROBLEM_COUNT = 8


@dataclass(frozen=True)
class PlannedRow:
    preview: RosterPreviewRow
    existing_student: Student | None


def plan_import(
    session: Session, school_class: SchoolClass, rows: Sequence[RosterRow], now: datetime
) -> list[PlannedRow]:
    school = session.get_one(School, school_class.school_id)
    usernames = get_usernames(session, school)
    has_listed_birth_date = User.birth_date.in_({row.birth_date for row in rows})
    students = {
        _build_key(member.first_name, member.last_name, user.birth_date): Student(user, member)
        for user, member in list_students(
            session, User.school_id == school.id, has_listed_birth_date
        )
    }
    distinct_rows = {_build_key(row.first_name, row.last_name, row.birth_date): row for row in rows}
    plan = []
    for key, row in distinct_rows.items():
        status = _classify_row(row, students.get(key), school_class, to_uk_date(now))
        username = None
        if status == RosterRowStatus.NEW:
            username = build_username(row.first_name, row.last_name, usernames)
            usernames.add(username)
        preview = RosterPreviewRow(**vars(row), status=status, username=username)
        plan.append(PlannedRow(preview, students.get(key)))
    return plan


def count_new_students(rows: Sequence[RosterPreviewRow]) -> int:
    return sum(row.status == RosterRowStatus.NEW for row in rows)


def apply_import(
    session: Session,
    school_class: SchoolClass,
    rows: Sequence[RosterRow],
    passwords: Sequence[TemporaryPassword],
    now: datetime,
) -> SignInCards:
    """Create each new student with one of `passwords`, and add those who have no class."""
    # The lock serialises imports, so a list that is sent twice creates each student once.
    school = session.get_one(School, school_class.school_id, with_for_update=True)
    plan = plan_import(session, school_class, rows, now)
    new_rows = [row.preview for row in plan if row.preview.status == RosterRowStatus.NEW]
    if len(new_rows) > len(passwords):
        raise ConflictError("roster_changed", "The class has just changed. Check the list again.")
    for row in plan:
        if row.existing_student and row.preview.status == RosterRowStatus.UNASSIGNED:
            row.existing_student.member.class_id = school_class.id
    students = [
        _create_student(session, school_class, row, password, now)
        for row, password in zip(new_rows, passwords, strict=False)
    ]
    return build_cards(school, students, passwords)


def preview_roster(
    session: Session, school_class: SchoolClass, text: str, now: datetime
) -> RosterPreview:
    plan = plan_import(session, school_class, _parse_pasted_text(text), now)
    return RosterPreview(rows=[row.preview for row in plan])


async def import_roster(
    claims: AccessClaims, class_id: UUID, text: str, now: datetime
) -> SignInCards:
    def get_class(session: Session) -> SchoolClass:
        return get_own_class(class_id, authorize_teacher(session, claims), session)

    preview = await run_in_transaction(
        lambda session: preview_roster(session, get_class(session), text, now)
    )
    passwords = await create_temporary_passwords(count_new_students(preview.rows))
    return await run_in_transaction(
        lambda session: apply_import(
            session, get_class(session), parse_roster(text), passwords, now
        )
    )


def _parse_pasted_text(text: str) -> list[RosterRow]:
    try:
        rows = parse_roster(text)
    except RosterError as error:
        problems = error.problems[:MAX_PROBLEM_COUNT]
        if omitted_count := len(error.problems) - len(problems):
            problems.append(f"And {omitted_count} more.")
        raise InvalidFieldError("invalid_roster", "text", "\n".join(problems)) from error
    if len(rows) > MAX_CARD_COUNT:
        message = f"That list has {len(rows)} students. Paste up to {MAX_CARD_COUNT} at a time."
        raise InvalidFieldError("roster_too_long", "text", message)
    return rows


def _build_key(first_name: str, last_name: str, birth_date: date | None) -> tuple[str, date | None]:
    return f"{first_name} {last_name}".casefold(), birth_date


def _classify_row(
    row: RosterRow, student: Student | None, school_class: SchoolClass, today: date
) -> RosterRowStatus:
    if student is None:
        is_valid_age = MIN_AGE <= compute_age(row.birth_date, today) <= MAX_STUDENT_AGE
        return RosterRowStatus.NEW if is_valid_age else RosterRowStatus.INVALID_AGE
    if student.member.class_id is None:
        return RosterRowStatus.UNASSIGNED
    if student.member.class_id == school_class.id:
        return RosterRowStatus.IN_CLASS
    return RosterRowStatus.IN_OTHER_CLASS


def _create_student(
    session: Session,
    school_class: SchoolClass,
    row: RosterPreviewRow,
    password: TemporaryPassword,
    now: datetime,
) -> Student:
    user = create_user(
        session,
        role=Role.STUDENT,
        password_hash=password.password_hash,
        now=now,
        username=row.username,
        birth_date=row.birth_date,
        school_id=school_class.school_id,
    )
    user.must_change_password = True
    user.school_confirmed_at = now
    member = add_member(session, user, school_class.id, now)
    member.first_name, member.last_name = row.first_name, row.last_name
    return Student(user, member)
