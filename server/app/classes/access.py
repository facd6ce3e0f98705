"""What a teacher may see. Another teacher's class or student reads as missing."""

from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import Session, load_only

from app.classes.schemas import StudentIdentity
from app.core.database import DatabaseSession
from app.core.errors import NotFoundError
from app.schools.models import SchoolClass, SchoolMember
from app.users.dependencies import Claims, get_teacher
from app.users.models import User, UserStatus
from app.users.service import lock_user

SELECT_STUDENTS = (
    select(User, SchoolMember)
    .join(SchoolMember)
    .where(User.status != UserStatus.DISABLED)
    .order_by(SchoolMember.last_name, SchoolMember.first_name, User.username, User.id)
)
SELECT_CLASS_STUDENTS = SELECT_STUDENTS.where(
    SchoolMember.class_id == bindparam("class_id")
).options(
    load_only(
        *(User.status, User.email, User.username, User.display_name, User.avatar, User.birth_date),
        *(User.school_confirmed_at, User.is_onboarded, User.must_change_password),
        *(User.xp, User.ledger_totals, User.last_active_date),
    )
)


class Student(NamedTuple):
    user: User
    member: SchoolMember

    @property
    def is_confirmed(self) -> bool:
        return self.user.school_confirmed_at is not None

    def build_identity(self) -> StudentIdentity:
        sign_in_name = self.user.username or self.user.email or self.user.display_name
        return StudentIdentity(
            id=self.user.id,
            name=f"{self.member.first_name} {self.member.last_name}".strip() or sign_in_name,
            sign_in_name=sign_in_name,
            avatar=self.user.avatar if self.user.is_onboarded else None,
        )


class StudentNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("student_not_found", "That student isn't in one of your classes.")


def get_own_class(class_id: UUID, teacher: User, session: Session) -> SchoolClass:
    school_class = session.get(SchoolClass, class_id)
    if school_class is None or school_class.teacher_id != teacher.id:
        raise NotFoundError("class_not_found", "That isn't one of your classes.")
    return school_class


def authorize_class(class_id: UUID, claims: Claims, session: DatabaseSession) -> SchoolClass:
    return get_own_class(class_id, get_teacher(claims, session), session)


OwnClass = Annotated[SchoolClass, Depends(authorize_class)]


def list_students(session: Session, *conditions: ColumnElement[bool]) -> list[Student]:
    """Return the matching members in name order, without accounts that await deletion."""
    return [Student(*row) for row in session.execute(SELECT_STUDENTS.where(*conditions))]


def list_class_students(session: Session, school_class: SchoolClass) -> list[Student]:
    rows = session.execute(SELECT_CLASS_STUDENTS, {"class_id": school_class.id})
    return [Student(*row) for row in rows]


def list_confirmed_students(session: Session, school_class: SchoolClass) -> list[Student]:
    return [item for item in list_class_students(session, school_class) if item.is_confirmed]


def get_confirmed_student(session: Session, teacher: User, student_id: UUID) -> Student:
    """Return a student whose progress `teacher` may read."""
    students = list_students(session, User.id == student_id, _is_in_own_class(teacher))
    if not students or not students[0].is_confirmed:
        raise StudentNotFoundError
    return students[0]


def lock_manageable_student(session: Session, teacher: User, student_id: UUID) -> Student:
    """Return a student of the teacher's classes, or one of the school who has no class."""
    lock_user(session, student_id)
    students = list_students(
        session,
        User.id == student_id,
        User.school_id == teacher.school_id,
        _is_in_own_class(teacher) | SchoolMember.class_id.is_(None),
    )
    if not students:
        raise StudentNotFoundError
    return students[0]


def _is_in_own_class(teacher: User) -> ColumnElement[bool]:
    return SchoolMember.class_id.in_(select(SchoolClass.id).filter_by(teacher_id=teacher.id))
