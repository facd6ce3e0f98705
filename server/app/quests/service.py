"""A student's quests. Progress and claims are both read from the ledger."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.core.clock import get_next_uk_midnight, get_uk_day_start, to_uk_date
from app.core.errors import ConflictError, NotFoundError
from app.progression.queries import has_activity
from app.progression.rules import ONE_DAY, ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.quests import rules
from app.quests.catalogue import QuestCatalogue, QuestDefinition
from app.quests.content import QUESTS
from app.quests.history import load_histories
from app.quests.models import ClassQuest
from app.quests.rules import History
from app.quests.schemas import (
    GoalProgress,
    Quest,
    QuestBoard,
    QuestScope,
    QuestState,
    SchoolAssignment,
)
from app.schools.models import SchoolClass, SchoolMember
from app.users.models import User

# How long after its due date a finished class quest can be claimed.
CLAIM_PERIOD = timedelta(days=14)


def build_board(session: Session, student: User, now: datetime) -> QuestBoard:
    today = to_uk_date(now)
    catalogue = QUESTS.get(session)
    class_rows = session.execute(
        select(SchoolClass.name, User.display_name, ClassQuest)
        .join(SchoolMember, SchoolMember.class_id == SchoolClass.id)
        .join(User, User.id == SchoolClass.teacher_id)
        .outerjoin(
            ClassQuest,
            (ClassQuest.class_id == SchoolClass.id) & (ClassQuest.due_on >= today - CLAIM_PERIOD),
        )
        .where(SchoolMember.user_id == student.id)
        .order_by(ClassQuest.due_on, ClassQuest.created_at)
    ).all()
    class_quests = [(quest, teacher_name) for _, teacher_name, quest in class_rows if quest]
    since = min([get_uk_day_start(today), *(quest.created_at for quest, _ in class_quests)])
    history = load_histories(session, [student.id], since)[student.id]
    return QuestBoard(
        quests=[
            *_list_school_quests(catalogue, history, class_quests, today),
            *_list_daily_quests(catalogue, history, student, today),
            *_list_challenges(catalogue, history),
        ],
        daily_quests_end_at=get_next_uk_midnight(now),
        class_name=class_rows[0].name if class_rows else None,
    )


def claim_quest(
    session: Session, student: User, quest_id: str, occurred_at: datetime
) -> Reward | None:
    """Pay a finished quest. Return None when it has been paid before."""
    if has_activity(session, student.id, ActivityKind.QUEST_CLAIMED, quest_id):
        return None
    quest = _find_quest(session, student, quest_id, occurred_at)
    if quest is None:
        # The device may still show the daily quests of the day that has just ended.
        quest = _find_quest(session, student, quest_id, occurred_at - ONE_DAY)
    if quest is None:
        raise NotFoundError("quest_not_found", "That quest has ended.")
    if quest.state != QuestState.CLAIMABLE:
        raise ConflictError("quest_unfinished", "Finish the quest first, then claim your reward.")
    return record_activity(
        session,
        student,
        ActivityKind.QUEST_CLAIMED,
        quest.id,
        quest.title,
        occurred_at,
        xp=quest.xp,
        coins=quest.coins,
    )


def _find_quest(session: Session, student: User, quest_id: str, instant: datetime) -> Quest | None:
    quests = build_board(session, student, instant).quests
    return next((quest for quest in quests if quest.id == quest_id), None)


def _list_school_quests(
    catalogue: QuestCatalogue,
    history: History,
    class_quests: Sequence[tuple[ClassQuest, str]],
    today: date,
) -> list[Quest]:
    quests = []
    for class_quest, teacher_name in class_quests:
        progress = [
            rules.measure_class_goal(goal, history, class_quest.period, catalogue.supply)
            for goal in class_quest.goals
        ]
        quest_id = f"school:{class_quest.id}"
        quest = _build_quest(quest_id, QuestScope.SCHOOL, class_quest, progress, history)
        quest.assignment = SchoolAssignment(
            teacher_name=teacher_name, note=class_quest.note, due_on=class_quest.due_on
        )
        if class_quest.due_on >= today or quest.state == QuestState.CLAIMABLE:
            quests.append(quest)
    return quests


def _list_daily_quests(
    catalogue: QuestCatalogue, history: History, student: User, day: date
) -> list[Quest]:
    activities = history.count_during(rules.get_day_period(day))
    return [
        _build_quest(
            f"{rules.DAILY_ID_PREFIX}{day}:{definition.id}",
            QuestScope.DAILY,
            definition,
            [rules.measure_goal(goal, activities) for goal in definition.goals],
            history,
        )
        for definition in rules.select_daily_quests(catalogue, history, student.id, day)
    ]


def _list_challenges(catalogue: QuestCatalogue, history: History) -> list[Quest]:
    quests = []
    active_districts = set()
    for definition in catalogue.challenges:
        progress = [
            rules.measure_goal(goal, history.by_kind[goal.kind].totals) for goal in definition.goals
        ]
        quest_id = f"challenge:{definition.id}"
        quest = _build_quest(quest_id, QuestScope.CHALLENGE, definition, progress, history)
        if quest.state == QuestState.ACTIVE:
            district = definition.goals[0].district
            if district in active_districts:
                quest.state = QuestState.UPCOMING
            active_districts.add(district)
        quests.append(quest)
    return quests


def _build_quest(
    quest_id: str,
    scope: QuestScope,
    source: QuestDefinition | ClassQuest,
    progress: Sequence[int],
    history: History,
) -> Quest:
    goals = [
        GoalProgress.model_validate({**dict(goal), "progress": value})
        for goal, value in zip(source.goals, progress, strict=True)
    ]
    if history.has_claimed(quest_id):
        state = QuestState.CLAIMED
    elif all(goal.progress == goal.count for goal in goals):
        state = QuestState.CLAIMABLE
    else:
        state = QuestState.ACTIVE
    return Quest(
        id=quest_id,
        scope=scope,
        state=state,
        title=source.title,
        art=source.art,
        xp=source.xp,
        coins=source.coins,
        goals=goals,
    )
