"""Joining and leaving a school. Callers hold the student's row lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.consent.service import require_consent, waive_consent
from app.core.errors import ConflictError
from app.membership.schemas import JoinSchoolRequest, MemberSchool, Membership, PasswordResetNotice
from app.progression.weekly_scores import sync_weekly_scores
from app.realtime.publishing import close_user_sockets
from app.schools.credentials import make_username_unique
from app.schools.models import School, SchoolClass, SchoolMember, TeacherPasswordReset
from app.schools.service import find_class_by_code, get_usernames
from app.users.models import User, UserStatus
from app.users.service import lock_user

CONFIRMATION_PERIOD = timedelta(days=14)


def add_member(
    session: Session, student: User, class_id: UUID | None, now: datetime
) -> SchoolMember:
    member = SchoolMember(user_id=student.id, class_id=class_id, joined_at=now)
    session.add(member)
    return member


def join_school(
    session: Session, student: User, school: School, request: JoinSchoolRequest, now: datetime
) -> None:
    """Join `school`, or change class within it. A change of school needs a new confirmation."""
    school_class = find_class_by_code(session, request.school_code)
    class_id = school_class.id if school_class else None
    member = session.get(SchoolMember, student.id)
    if member is None:
        member = add_member(session, student, class_id, now)
    elif student.school_id == school.id and class_id in (None, member.class_id):
        message = "You've already joined with that code."
        raise ConflictError("already_joined", message, {"schoolCode": message})
    member.class_id = class_id
    if student.school_id != school.id:
        _change_school(session, student, member, school, now)
    # A teacher confirmed the student under the stored name, so the student cannot replace it.
    if student.school_confirmed_at is None or not member.first_name:
        member.first_name, member.last_name = request.first_name, request.last_name


def confirm_member(session: Session, student: User, now: datetime) -> None:
    student.school_confirmed_at = student.school_confirmed_at or now
    waive_consent(session, student, now)
    sync_weekly_scores(session, student, now)


def remove_member(session: Session, student: User, member: SchoolMember, now: datetime) -> None:
    session.delete(member)
    # A student without an email keeps `school_id`, because sign-in needs the school's code.
    if student.email is not None:
        student.school_id = student.username = None
    _revoke_confirmation(session, student, now)
    require_consent(session, student, now)


def pause_unconfirmed_children(session: Session, now: datetime) -> None:
    """Require parent consent of each under-13 whom no teacher confirmed in time."""
    user_ids = session.scalars(
        select(User.id)
        .join(SchoolMember)
        .where(
            User.status == UserStatus.ACTIVE,
            User.school_confirmed_at.is_(None),
            SchoolMember.joined_at <= now - CONFIRMATION_PERIOD,
        )
        .order_by(User.id)
    ).all()
    for user_id in user_ids:
        student = lock_user(session, user_id)
        if student is not None and student.school_confirmed_at is None:
            require_consent(session, student, now)


def get_membership(session: Session, student: User) -> Membership:
    return Membership(
        school=_find_member_school(session, student),
        last_password_reset=_find_last_password_reset(session, student),
    )


def _change_school(
    session: Session, student: User, member: SchoolMember, school: School, now: datetime
) -> None:
    # An unconfirmed student keeps `joined_at`, so changing school cannot extend the period.
    if student.school_confirmed_at is not None:
        member.joined_at = now
    if student.username is not None:
        student.username = make_username_unique(student.username, get_usernames(session, school))
    student.school_id = school.id
    _revoke_confirmation(session, student, now)


def _revoke_confirmation(session: Session, student: User, now: datetime) -> None:
    student.school_confirmed_at = None
    sync_weekly_scores(session, student, now)
    close_user_sockets(session, student.id)


def _find_member_school(session: Session, student: User) -> MemberSchool | None:
    member = session.get(SchoolMember, student.id)
    if member is None or student.school_id is None:
        return None
    school_class = session.get(SchoolClass, member.class_id) if member.class_id else None
    teacher = session.get(User, school_class.teacher_id) if school_class else None
    return MemberSchool(
        name=session.get_one(School, student.school_id).name,
        class_name=school_class.name if school_class else None,
        teacher_name=teacher.display_name if teacher else None,
        is_confirmed=student.school_confirmed_at is not None,
        first_name=member.first_name,
        last_name=member.last_name,
    )


def _find_last_password_reset(session: Session, student: User) -> PasswordResetNotice | None:
    row = session.execute(
        select(TeacherPasswordReset.reset_at, User.display_name.label("teacher_name"))
        .outerjoin(User, User.id == TeacherPasswordReset.teacher_id)
        .where(TeacherPasswordReset.user_id == student.id)
        .order_by(TeacherPasswordReset.reset_at.desc())
        .limit(1)
    ).first()
    return PasswordResetNotice.model_validate(row) if row else None
