"""A teacher's changes to classes and to their students."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.classes.access import get_own_class, lock_manageable_student
from app.core.errors import ConflictError, ForbiddenError
from app.membership.schemas import StudentName
from app.membership.service import confirm_member, remove_member
from app.schools.models import SchoolClass
from app.schools.service import generate_unused_code
from app.users.models import User

MAX_CLASS_COUNT = 60


def create_class(session: Session, teacher: User, name: str) -> SchoolClass:
    if teacher.school_id is None:
        raise ForbiddenError("no_school", "Your account isn't linked to a school.")
    class_count = session.scalar(select(func.count()).where(SchoolClass.teacher_id == teacher.id))
    if (class_count or 0) >= MAX_CLASS_COUNT:
        raise ConflictError(
            "too_many_classes", f"You can have {MAX_CLASS_COUNT} classes. Delete one first."
        )
    school_class = SchoolClass(
        school_id=teacher.school_id,
        teacher_id=teacher.id,
        name=name,
        code=generate_unused_code(session),
    )
    session.add(school_class)
    session.flush()
    return school_class


def replace_code(session: Session, school_class: SchoolClass) -> None:
    school_class.code = generate_unused_code(session)


def assign_student(
    session: Session, teacher: User, student_id: UUID, class_id: UUID, now: datetime
) -> None:
    """Put a student in one of the teacher's classes, which also confirms the student."""
    school_class = get_own_class(class_id, teacher, session)
    student = lock_manageable_student(session, teacher, student_id)
    student.member.class_id = school_class.id
    confirm_member(session, student.user, now)


def rename_student(session: Session, teacher: User, student_id: UUID, name: StudentName) -> None:
    member = lock_manageable_student(session, teacher, student_id).member
    member.first_name, member.last_name = name.first_name, name.last_name


def release_student(session: Session, teacher: User, student_id: UUID) -> None:
    """Take a student out of the class but not the school, so another teacher can add them."""
    lock_manageable_student(session, teacher, student_id).member.class_id = None


def remove_student(session: Session, teacher: User, student_id: UUID, now: datetime) -> None:
    student = lock_manageable_student(session, teacher, student_id)
    remove_member(session, student.user, student.member, now)
