"""How a class is getting on with its quests."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.classes.access import list_confirmed_students
from app.classes.schemas import ClassQuestReport, StudentQuestProgress
from app.core.clock import to_uk_date
from app.core.errors import NotFoundError
from app.quests.content import QUESTS
from app.quests.history import load_histories
from app.quests.models import ClassQuest
from app.quests.rules import measure_class_goal
from app.quests.schemas import ClassQuestList, ClassQuestSummary
from app.schools.models import SchoolClass

MAX_LISTED_QUEST_COUNT = 30


def get_class_quest(session: Session, school_class: SchoolClass, quest_id: UUID) -> ClassQuest:
    quest = session.get(ClassQuest, quest_id)
    if quest is None or quest.class_id != school_class.id:
        raise NotFoundError("quest_not_found", "That quest has been deleted.")
    return quest


def list_class_quests(session: Session, school_class: SchoolClass, now: datetime) -> ClassQuestList:
    quests = session.scalars(
        select(ClassQuest)
        .filter_by(class_id=school_class.id)
        .order_by(ClassQuest.due_on.desc(), ClassQuest.created_at.desc())
        .limit(MAX_LISTED_QUEST_COUNT)
    ).all()
    reports = build_reports(session, school_class, quests, now)
    items = [ClassQuestSummary.model_validate(dict(report)) for report in reports]
    return ClassQuestList(items=items, total_count=len(items))


def build_reports(
    session: Session, school_class: SchoolClass, quests: Sequence[ClassQuest], now: datetime
) -> list[ClassQuestReport]:
    if not quests:
        return []
    catalogue = QUESTS.get(session)
    students = [
        student.build_identity() for student in list_confirmed_students(session, school_class)
    ]
    histories = load_histories(
        session,
        [student.id for student in students],
        since=min(quest.created_at for quest in quests),
        kinds={goal.kind for quest in quests for goal in quest.goals},
    )
    reports = []
    for quest in quests:
        rows = [
            StudentQuestProgress(
                **dict(student),
                progress=sum(
                    measure_class_goal(goal, histories[student.id], quest.period, catalogue.supply)
                    for goal in quest.goals
                ),
            )
            for student in students
        ]
        target_count = sum(goal.count for goal in quest.goals)
        lesson = catalogue.find_lesson(quest.lesson_id)
        reports.append(
            ClassQuestReport(
                id=quest.id,
                title=quest.title,
                art=quest.art,
                due_on=quest.due_on,
                is_open=quest.due_on >= to_uk_date(now),
                student_count=len(rows),
                started_count=sum(0 < row.progress < target_count for row in rows),
                finished_count=sum(row.progress == target_count for row in rows),
                note=quest.note,
                xp=quest.xp,
                coins=quest.coins,
                goal_descriptions=[goal.description for goal in quest.goals],
                lesson_steps=lesson.steps if lesson else [],
                target_count=target_count,
                students=rows,
            )
        )
    return reports
