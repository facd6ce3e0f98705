from fastapi import APIRouter

from app.classes import progress, service
from app.classes.access import OwnClass, list_confirmed_students
from app.classes.activity_record import export_activity_record
from app.classes.schemas import (
    ActivityRecordFile,
    ClassDetail,
    ClassIdentity,
    ClassRequest,
    TeacherOverview,
)
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.users.dependencies import CurrentTeacher

router = APIRouter(prefix="/classes", tags=["classes"], route_class=TransactionRoute)


@router.get("")
def get_teacher_overview(
    teacher: CurrentTeacher, session: DatabaseSession, now: Now
) -> TeacherOverview:
    return progress.build_overview(session, teacher, now)


@router.post("")
def create_class(
    body: ClassRequest, teacher: CurrentTeacher, session: DatabaseSession
) -> ClassIdentity:
    return ClassIdentity.model_validate(service.create_class(session, teacher, body.name))


@router.get("/{class_id}")
def get_class(school_class: OwnClass, session: DatabaseSession, now: Now) -> ClassDetail:
    return progress.build_class_detail(session, school_class, now)


@router.put("/{class_id}")
def rename_class(body: ClassRequest, school_class: OwnClass) -> ClassIdentity:
    school_class.name = body.name
    return ClassIdentity.model_validate(school_class)


@router.delete("/{class_id}", status_code=204)
def delete_class(school_class: OwnClass, session: DatabaseSession) -> None:
    """Delete the class and its quests. Its students stay in the school, without a class."""
    session.delete(school_class)


@router.post("/{class_id}/code")
def replace_class_code(school_class: OwnClass, session: DatabaseSession) -> ClassIdentity:
    service.replace_code(session, school_class)
    return ClassIdentity.model_validate(school_class)


@router.post("/{class_id}/activity-record")
def export_class_record(
    school_class: OwnClass, session: DatabaseSession, now: Now
) -> ActivityRecordFile:
    students = list_confirmed_students(session, school_class)
    return export_activity_record(session, school_class.name, students, now)
