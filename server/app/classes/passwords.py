"""Temporary passwords for students who have no email. Hashing happens between transactions."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from app.classes.access import (
    Student,
    get_confirmed_student,
    get_own_class,
    list_confirmed_students,
)
from app.classes.schemas import SignInCard, SignInCards
from app.core.database import run_in_transaction
from app.core.errors import ConflictError
from app.core.security import AccessClaims, hash_password
from app.schools.credentials import generate_temporary_password
from app.schools.models import School, TeacherPasswordReset
from app.users.models import Role, User
from app.users.service import authenticate_user, authorize_user, lock_user, set_password

# Hashing this many passwords must finish within the app's request timeout.
MAX_CARD_COUNT = 60


@dataclass(frozen=True)
class TemporaryPassword:
    text: str
    password_hash: str


async def create_temporary_passwords(password_count: int) -> list[TemporaryPassword]:
    texts = [generate_temporary_password() for _ in range(password_count)]
    hashes = await asyncio.gather(*map(hash_password, texts))
    return list(map(TemporaryPassword, texts, hashes))


def authorize_teacher(session: Session, claims: AccessClaims) -> User:
    return authorize_user(authenticate_user(session, claims), Role.TEACHER)


def has_unused_card(student: User) -> bool:
    return student.email is None and student.must_change_password


def build_cards(
    school: School, students: Sequence[Student], passwords: Sequence[TemporaryPassword]
) -> SignInCards:
    """Pair `students` with `passwords`. A name that several share gets the birthday too."""
    names = [student.build_identity().name for student in students]
    cards = []
    for name, (user, _), password in zip(names, students, passwords, strict=False):
        label = name
        if names.count(name) > 1 and user.birth_date is not None:
            label = f"{name} (born {user.birth_date.day} {user.birth_date:%B})"
        cards.append(SignInCard(name=label, username=user.username, password=password.text))
    return SignInCards(school_name=school.name, school_code=school.code, cards=cards)


async def reset_password(claims: AccessClaims, student_id: UUID, now: datetime) -> SignInCards:
    await run_in_transaction(_check_reset, claims, student_id)
    passwords = await create_temporary_passwords(1)
    return await run_in_transaction(_set_passwords, claims, [student_id], passwords, now)


async def replace_unused_cards(claims: AccessClaims, class_id: UUID, now: datetime) -> SignInCards:
    """Reset the password of each student who has not yet chosen their own."""
    student_ids = await run_in_transaction(_list_unused_card_holders, claims, class_id)
    passwords = await create_temporary_passwords(len(student_ids))
    return await run_in_transaction(_set_passwords, claims, student_ids, passwords, now)


def _check_reset(session: Session, claims: AccessClaims, student_id: UUID) -> None:
    student = get_confirmed_student(session, authorize_teacher(session, claims), student_id)
    if student.user.email is not None:
        raise ConflictError(
            "student_has_email", "This student can reset their own password by email."
        )


def _list_unused_card_holders(session: Session, claims: AccessClaims, class_id: UUID) -> list[UUID]:
    school_class = get_own_class(class_id, authorize_teacher(session, claims), session)
    students = list_confirmed_students(session, school_class)
    return [user.id for user, _ in students if has_unused_card(user)][:MAX_CARD_COUNT]


def _set_passwords(
    session: Session,
    claims: AccessClaims,
    student_ids: list[UUID],
    passwords: list[TemporaryPassword],
    now: datetime,
) -> SignInCards:
    teacher = authorize_teacher(session, claims)
    students = []
    for student_id, password in zip(student_ids, passwords, strict=True):
        lock_user(session, student_id)
        student = get_confirmed_student(session, teacher, student_id)
        set_password(session, student.user, password.password_hash, must_change=True)
        session.add(TeacherPasswordReset(user_id=student_id, teacher_id=teacher.id, reset_at=now))
        students.append(student)
    return build_cards(session.get_one(School, teacher.school_id), students, passwords)
