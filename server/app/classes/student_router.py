from uuid import UUID

from fastapi import APIRouter

from app.classes import passwords, progress, service
from app.classes.access import get_confirmed_student
from app.classes.activity_record import export_activity_record
from app.classes.schemas import ActivityRecordFile, ClassAssignment, SignInCards, StudentRecord
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.membership.schemas import StudentName
from app.users.dependencies import Claims, CurrentTeacher

router = APIRouter(prefix="/students/{student_id}", tags=["classes"], route_class=TransactionRoute)


@router.get("")
def get_student_record(
    student_id: UUID, teacher: CurrentTeacher, session: DatabaseSession, now: Now
) -> StudentRecord:
    return progress.build_student_record(session, teacher, student_id, now)


@router.delete("", status_code=204)
def remove_student(
    student_id: UUID, teacher: CurrentTeacher, session: DatabaseSession, now: Now
) -> None:
    service.remove_student(session, teacher, student_id, now)


@router.put("/class", status_code=204)
def assign_student(
    student_id: UUID,
    body: ClassAssignment,
    teacher: CurrentTeacher,
    session: DatabaseSession,
    now: Now,
) -> None:
    """Confirm a student in a class, or move them to it."""
    service.assign_student(session, teacher, student_id, body.class_id, now)


@router.delete("/class", status_code=204)
def release_student(student_id: UUID, teacher: CurrentTeacher, session: DatabaseSession) -> None:
    service.release_student(session, teacher, student_id)


@router.put("/name", status_code=204)
def rename_student(
    student_id: UUID, body: StudentName, teacher: CurrentTeacher, session: DatabaseSession
) -> None:
    service.rename_student(session, teacher, student_id, body)


@router.post("/password-reset")
async def reset_student_password(student_id: UUID, claims: Claims, now: Now) -> SignInCards:
    return await passwords.reset_password(claims, student_id, now)


@router.post("/activity-record")
def export_student_record(
    student_id: UUID, teacher: CurrentTeacher, session: DatabaseSession, now: Now
) -> ActivityRecordFile:
    student = get_confirmed_student(session, teacher, student_id)
    return export_activity_record(session, student.build_identity().name, [student], now)
