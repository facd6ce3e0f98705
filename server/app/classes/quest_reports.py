"""How a class is getting on with its quests."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.classes.access import list_confirmed_students
from app.classes.schemas import ClassQuestReport, StudentQuestProgress
from app.core.clock import to_uk_date
from app.core.errors import NotFoundError
from app.quests.content import QUESTS
from app.quests.history import load_class_histories
from app.quests.models import ClassQuest
from app.quests.rules import measure_class_goal
from app.quests.schemas import ClassQuestList, ClassQuestSummary
from app.schools.models import SchoolClass, SchoolMember
from app.users.ledger_totals import LedgerTotals
from app.users.models import User, UserStatus

MAX_LISTED_QUEST_COUNT = 30
SELECT_LEDGER_TOTALS = (
    select(User.id, User.ledger_totals)
    .join(SchoolMember)
    .where(
        SchoolMember.class_id == bindparam("class_id"),
        User.status != UserStatus.DISABLED,
        User.school_confirmed_at.is_not(None),
    )
)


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
    if not quests:
        return ClassQuestList(items=[], total_count=0)
    totals = dict(session.execute(SELECT_LEDGER_TOTALS, {"class_id": school_class.id}).all())
    progress = _measure_quests(session, totals, quests)
    items = [_summarize_quest(quest, progress[quest.id], now) for quest in quests]
    return ClassQuestList(items=items, total_count=len(items))


def build_report(
    session: Session, school_class: SchoolClass, quest: ClassQuest, now: datetime
) -> ClassQuestReport:
    students = list_confirmed_students(session, school_class)
    totals = {student.user.id: student.user.ledger_totals for student in students}
    progress = _measure_quests(session, totals, [quest])[quest.id]
    lesson = QUESTS.get(session).find_lesson(quest.lesson_id)
    return ClassQuestReport(
        **vars(_summarize_quest(quest, progress, now)),
        note=quest.note,
        xp=quest.xp,
        coins=quest.coins,
        goal_descriptions=[goal.description for goal in quest.goals],
        lesson_steps=lesson.steps if lesson else [],
        target_count=quest.target_count,
        students=[
            StudentQuestProgress(**vars(student.build_identity()), progress=value)
            for student, value in zip(students, progress, strict=True)
        ],
    )


def _measure_quests(
    session: Session, totals: Mapping[UUID, LedgerTotals], quests: Sequence[ClassQuest]
) -> dict[UUID, list[int]]:
    """Return the progress of each student in `totals`, by quest id."""
    supply = QUESTS.get(session).supply
    histories = load_class_histories(
        session,
        totals,
        since=min(quest.created_at for quest in quests),
        goals=[goal for quest in quests for goal in quest.goals],
    )
    progress = {}
    for quest in quests:
        goals, period = quest.goals, quest.period
        progress[quest.id] = [
            sum(measure_class_goal(goal, history, period, supply) for goal in goals)
            for history in histories.values()
        ]
    return progress


def _summarize_quest(quest: ClassQuest, progress: list[int], now: datetime) -> ClassQuestSummary:
    target_count = quest.target_count
    return ClassQuestSummary(
        id=quest.id,
        title=quest.title,
        art=quest.art,
        due_on=quest.due_on,
        is_open=quest.due_on >= to_uk_date(now),
        student_count=len(progress),
        started_count=sum(0 < value < target_count for value in progress),
        finished_count=progress.count(target_count),
    )
