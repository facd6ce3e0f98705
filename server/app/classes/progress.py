"""A teacher's reads. They use the ledger and the quiz result, never a student's own writing."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, func, select
from sqlalchemy.orm import Session

from app.classes import schemas
from app.classes.access import Student, get_confirmed_student, list_class_students, list_students
from app.classes.activity_record import RECORDED_KINDS, list_recent_activities
from app.classes.passwords import has_unused_card
from app.core.clock import get_uk_week_start, to_uk_date
from app.matching.service import count_top_interests, get_top_interests
from app.membership.service import CONFIRMATION_PERIOD
from app.progression.models import WeeklyScore
from app.progression.queries import get_skill_xp
from app.progression.rules import compute_level, compute_skill_level
from app.schools.models import SchoolClass, SchoolMember
from app.users.models import User, UserStatus
from app.users.rules import is_under_13

MAX_UNASSIGNED_COUNT = 200
SELECT_WEEK_XP = select(WeeklyScore.user_id, WeeklyScore.xp).where(
    WeeklyScore.user_id.in_(bindparam("user_ids")),
    WeeklyScore.week_start == bindparam("week_start"),
)


def build_overview(session: Session, teacher: User, now: datetime) -> schemas.TeacherOverview:
    is_confirmed = User.school_confirmed_at.is_not(None)
    is_active = is_confirmed & (User.last_active_date >= get_uk_week_start(now))
    class_rows = session.execute(
        select(
            SchoolClass.id,
            SchoolClass.name,
            SchoolClass.code,
            func.count(User.school_confirmed_at).label("student_count"),
            func.count(case((is_active, 1))).label("active_student_count"),
            func.count(case((~is_confirmed, User.id))).label("unconfirmed_student_count"),
        )
        .outerjoin(SchoolMember, SchoolMember.class_id == SchoolClass.id)
        .outerjoin(User, (User.id == SchoolMember.user_id) & (User.status != UserStatus.DISABLED))
        .where(SchoolClass.teacher_id == teacher.id)
        .group_by(SchoolClass.id, SchoolClass.name, SchoolClass.code)
        .order_by(SchoolClass.name, SchoolClass.id)
    )
    classes = [schemas.ClassSummary.model_validate(row) for row in class_rows]
    unassigned_students = list_students(
        session, User.school_id == teacher.school_id, SchoolMember.class_id.is_(None)
    )
    unassigned_students.sort(key=lambda student: student.is_confirmed)
    return schemas.TeacherOverview(
        classes=classes,
        unassigned_students=[
            _describe_waiting_student(student, now)
            for student in unassigned_students[:MAX_UNASSIGNED_COUNT]
        ],
    )


def build_class_detail(
    session: Session, school_class: SchoolClass, now: datetime
) -> schemas.ClassDetail:
    students = list_class_students(session, school_class)
    confirmed_students = [student for student in students if student.is_confirmed]
    interests = count_top_interests(session, [student.user.id for student in confirmed_students])
    return schemas.ClassDetail(
        id=school_class.id,
        name=school_class.name,
        code=school_class.code,
        students=_measure_progress(session, confirmed_students, now),
        unconfirmed_students=[
            _describe_waiting_student(student, now)
            for student in students
            if not student.is_confirmed
        ],
        interests=[schemas.ClassInterest.model_validate(count) for count in interests],
        unused_card_count=sum(has_unused_card(student.user) for student in confirmed_students),
    )


def build_student_record(
    session: Session, teacher: User, student_id: UUID, now: datetime
) -> schemas.StudentRecord:
    student = get_confirmed_student(session, teacher, student_id)
    (progress,) = _measure_progress(session, [student], now)
    return schemas.StudentRecord(
        **vars(progress),
        class_id=student.member.class_id,
        first_name=student.member.first_name,
        last_name=student.member.last_name,
        display_name=student.user.display_name,
        can_reset_password=student.user.email is None,
        skills=[
            schemas.StudentSkill(skill=skill, level=compute_skill_level(xp), xp=xp)
            for skill, xp in get_skill_xp(student.user).items()
        ],
        interests=get_top_interests(session, [student_id]).get(student_id, []),
        recent_activities=list_recent_activities(session, student_id),
    )


def _measure_progress(
    session: Session, students: Sequence[Student], now: datetime
) -> list[schemas.StudentProgress]:
    user_ids = [student.user.id for student in students]
    parameters = {"user_ids": user_ids, "week_start": get_uk_week_start(now)}
    week_xp = dict(session.execute(SELECT_WEEK_XP, parameters).all())
    return [
        schemas.StudentProgress(
            **vars(student.build_identity()),
            level=compute_level(student.user.xp),
            xp=student.user.xp,
            week_xp=week_xp.get(student.user.id, 0),
            activity_count=_count_recorded_activities(student.user),
            last_active_on=student.user.last_active_date,
        )
        for student in students
    ]


def _count_recorded_activities(user: User) -> int:
    entry_counts = user.ledger_totals.entry_counts
    return sum(count for kind, count in entry_counts.items() if kind in RECORDED_KINDS)


def _describe_waiting_student(student: Student, now: datetime) -> schemas.WaitingStudent:
    joined_at = student.member.joined_at
    has_deadline = not student.is_confirmed and is_under_13(
        student.user.birth_date, to_uk_date(now)
    )
    return schemas.WaitingStudent(
        **dict(student.build_identity()),
        joined_on=to_uk_date(joined_at),
        is_confirmed=student.is_confirmed,
        is_paused=student.user.status == UserStatus.PENDING_CONSENT,
        confirm_by=to_uk_date(joined_at + CONFIRMATION_PERIOD) if has_deadline else None,
    )
