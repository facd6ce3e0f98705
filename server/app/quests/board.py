"""Measures each of a student's quests. Progress and claims are both read from the ledger."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.core.clock import get_uk_day_start, to_uk_date
from app.quests import rules
from app.quests.catalogue import QuestCatalogue, QuestDefinition
from app.quests.content import QUESTS
from app.quests.history import load_own_history
from app.quests.models import ClassQuest
from app.quests.rules import History
from app.quests.schemas import QuestScope, QuestState
from app.schools.models import SchoolClass, SchoolMember
from app.users.models import User

# How long after its due date a finished class quest can be claimed.
CLAIM_PERIOD = timedelta(days=14)

SELECT_CLASS_WITH_QUESTS = (
    select(SchoolClass.name, User.display_name, ClassQuest)
    .join(SchoolMember, SchoolMember.class_id == SchoolClass.id)
    .join(User, User.id == SchoolClass.teacher_id)
    .outerjoin(
        ClassQuest,
        (ClassQuest.class_id == SchoolClass.id) & (ClassQuest.due_on >= bindparam("min_due_on")),
    )
    .where(SchoolMember.user_id == bindparam("user_id"))
    .order_by(ClassQuest.due_on, ClassQuest.created_at)
)


@dataclass
class MeasuredQuest:
    id: str
    scope: QuestScope
    state: QuestState
    source: QuestDefinition | ClassQuest
    # One value for each of `source.goals`.
    progress: list[int]


@dataclass(frozen=True)
class MeasuredBoard:
    quests: list[MeasuredQuest]
    class_name: str | None
    teacher_name: str | None


def measure_board(session: Session, student: User, now: datetime) -> MeasuredBoard:
    today = to_uk_date(now)
    catalogue = QUESTS.get(session)
    parameters = {"user_id": student.id, "min_due_on": today - CLAIM_PERIOD}
    class_rows = session.execute(SELECT_CLASS_WITH_QUESTS, parameters).all()
    class_quests = [quest for _, _, quest in class_rows if quest]
    since = min([get_uk_day_start(today), *(quest.created_at for quest in class_quests)])
    itemised_goals = [
        *(goal for quest in class_quests for goal in quest.goals if rules.is_itemised(goal)),
        *(goal for quest in catalogue.challenges for goal in quest.goals if goal.ref_id),
    ]
    history = load_own_history(session, student, since, itemised_goals)
    return MeasuredBoard(
        quests=[
            *_measure_school_quests(catalogue, history, class_quests, today),
            *_measure_daily_quests(catalogue, history, student, today),
            *_measure_challenges(catalogue, history),
        ],
        class_name=class_rows[0].name if class_rows else None,
        teacher_name=class_rows[0].display_name if class_rows else None,
    )


def _measure_school_quests(
    catalogue: QuestCatalogue, history: History, class_quests: Sequence[ClassQuest], today: date
) -> list[MeasuredQuest]:
    quests = []
    for class_quest in class_quests:
        progress = [
            rules.measure_class_goal(goal, history, class_quest.period, catalogue.supply)
            for goal in class_quest.goals
        ]
        quest_id = f"{rules.SCHOOL_ID_PREFIX}{class_quest.id}"
        quest = _build_quest(quest_id, QuestScope.SCHOOL, class_quest, progress, history)
        if class_quest.due_on >= today or quest.state == QuestState.CLAIMABLE:
            quests.append(quest)
    return quests


def _measure_daily_quests(
    catalogue: QuestCatalogue, history: History, student: User, day: date
) -> list[MeasuredQuest]:
    period = rules.get_day_period(day)
    quests = []
    for definition in rules.select_daily_quests(catalogue, history, student.id, day):
        progress = [
            rules.measure_goal(goal, history.list_during(goal.kind, period))
            for goal in definition.goals
        ]
        quest_id = f"{rules.DAILY_ID_PREFIX}{day}:{definition.id}"
        quests.append(_build_quest(quest_id, QuestScope.DAILY, definition, progress, history))
    return quests


def _measure_challenges(catalogue: QuestCatalogue, history: History) -> list[MeasuredQuest]:
    quests = []
    active_districts = set()
    for definition in catalogue.challenges:
        progress = [rules.measure_challenge_goal(goal, history) for goal in definition.goals]
        quest_id = f"{rules.CHALLENGE_ID_PREFIX}{definition.id}"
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
    progress: list[int],
    history: History,
) -> MeasuredQuest:
    if history.has_claimed(quest_id):
        state = QuestState.CLAIMED
    elif progress == [goal.count for goal in source.goals]:
        state = QuestState.CLAIMABLE
    else:
        state = QuestState.ACTIVE
    return MeasuredQuest(quest_id, scope, state, source, progress)
