from uuid import UUID

from fastapi import APIRouter

from app.classes import quest_reports
from app.classes.access import OwnClass
from app.classes.schemas import ClassQuestReport
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.quests import assignments
from app.quests.schemas import ClassQuestList, ClassQuestRequest, QuestOptions
from app.users.dependencies import CurrentTeacher

router = APIRouter(tags=["class-quests"], route_class=TransactionRoute)


@router.get("/quest-options")
def get_quest_options(teacher: CurrentTeacher, session: DatabaseSession, now: Now) -> QuestOptions:
    return assignments.build_options(session, now)


@router.get("/classes/{class_id}/quests")
def list_class_quests(school_class: OwnClass, session: DatabaseSession, now: Now) -> ClassQuestList:
    return quest_reports.list_class_quests(session, school_class, now)


@router.post("/classes/{class_id}/quests")
def create_class_quest(
    body: ClassQuestRequest, school_class: OwnClass, session: DatabaseSession, now: Now
) -> ClassQuestReport:
    quest = assignments.create_class_quest(session, school_class, body, now)
    return quest_reports.build_report(session, school_class, quest, now)


@router.get("/classes/{class_id}/quests/{quest_id}")
def get_class_quest(
    quest_id: UUID, school_class: OwnClass, session: DatabaseSession, now: Now
) -> ClassQuestReport:
    quest = quest_reports.get_class_quest(session, school_class, quest_id)
    return quest_reports.build_report(session, school_class, quest, now)


@router.delete("/classes/{class_id}/quests/{quest_id}", status_code=204)
def delete_class_quest(quest_id: UUID, school_class: OwnClass, session: DatabaseSession) -> None:
    session.delete(quest_reports.get_class_quest(session, school_class, quest_id))
