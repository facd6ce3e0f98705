"""Lets a teacher choose and set a class quest."""

from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.core.clock import to_uk_date
from app.core.errors import ConflictError, InvalidFieldError, InvalidInputError
from app.progression.rules import ACTIVITY_RULES
from app.quests.catalogue import Goal, Lesson, QuestCatalogue
from app.quests.content import QUESTS
from app.quests.goals import UnknownGoalError, resolve_goal
from app.quests.models import ClassQuest
from app.quests.schemas import (
    ActivityChoice,
    ActivityOption,
    ClassQuestRequest,
    LessonOption,
    QuestOptions,
    RewardOption,
    RewardSize,
)
from app.schools.models import SchoolClass

MAX_DURATION = timedelta(days=90)
MAX_OPEN_QUEST_COUNT = 10
REWARDS = {
    RewardSize.SMALL: RewardOption(size=RewardSize.SMALL, xp=50, coins=15),
    RewardSize.MEDIUM: RewardOption(size=RewardSize.MEDIUM, xp=100, coins=30),
    RewardSize.LARGE: RewardOption(size=RewardSize.LARGE, xp=150, coins=50),
}


class Task(NamedTuple):
    title: str
    art: str
    goals: list[Goal]


class UnknownActivityError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("unknown_activity", "That activity isn't available. Choose another.")


def build_options(session: Session, now: datetime) -> QuestOptions:
    catalogue = QUESTS.get(session)
    general_options = [
        ActivityOption(
            kind=kind,
            ref_id=None,
            title=activity_type.name,
            category=activity_type.single_goal,
            art=activity_type.art,
            descriptions=[
                resolve_goal(catalogue, kind, None, count).description
                for count in range(1, activity_type.max_count + 1)
            ],
        )
        for kind, activity_type in catalogue.activity_types.items()
        if activity_type.district is not None
    ]
    item_options = [
        ActivityOption(
            kind=item.kind,
            ref_id=item.ref_id,
            title=item.title,
            category=catalogue.activity_types[item.kind].name,
            art=item.art,
            descriptions=[item.description],
        )
        for item in catalogue.items
    ]
    return QuestOptions(
        lessons=[_describe_lesson(lesson) for lesson in catalogue.lessons],
        activities=general_options + item_options,
        rewards=list(REWARDS.values()),
        today=to_uk_date(now),
    )


def create_class_quest(
    session: Session, school_class: SchoolClass, request: ClassQuestRequest, now: datetime
) -> ClassQuest:
    today = to_uk_date(now)
    if not today <= request.due_on <= today + MAX_DURATION:
        raise InvalidFieldError(
            "invalid_due_date",
            "dueOn",
            f"Choose a date from today to {MAX_DURATION.days} days ahead.",
        )
    task = _resolve_task(QUESTS.get(session), request)
    session.refresh(school_class, with_for_update=True)
    open_count = session.scalar(
        select(func.count()).where(
            ClassQuest.class_id == school_class.id, ClassQuest.due_on >= today
        )
    )
    if (open_count or 0) >= MAX_OPEN_QUEST_COUNT:
        raise ConflictError(
            "too_many_quests",
            f"A class can have {MAX_OPEN_QUEST_COUNT} open quests. Delete one first.",
        )
    reward = REWARDS[request.reward_size]
    quest = ClassQuest(
        class_id=school_class.id,
        title=task.title,
        art=task.art,
        goals=task.goals,
        lesson_id=request.lesson_id,
        note=request.note,
        xp=reward.xp,
        coins=reward.coins,
        created_at=now,
        due_on=request.due_on,
    )
    session.add(quest)
    session.flush()
    return quest


def _describe_lesson(lesson: Lesson) -> LessonOption:
    benchmarks = {
        benchmark
        for goal in lesson.goals
        for benchmark in ACTIVITY_RULES[goal.kind].gatsby_benchmarks
    }
    return LessonOption.model_validate({**dict(lesson), "gatsby_benchmarks": sorted(benchmarks)})


def _resolve_task(catalogue: QuestCatalogue, request: ClassQuestRequest) -> Task:
    if request.activity is not None and request.lesson_id is None:
        return _resolve_activity(catalogue, request.activity)
    lesson = catalogue.find_lesson(request.lesson_id)
    if lesson is None or request.activity is not None:
        raise UnknownActivityError
    return Task(lesson.title, lesson.art, lesson.goals)


def _resolve_activity(catalogue: QuestCatalogue, choice: ActivityChoice) -> Task:
    try:
        goal = resolve_goal(catalogue, choice.kind, choice.ref_id, choice.count)
    except UnknownGoalError as error:
        raise UnknownActivityError from error
    activity_type = catalogue.activity_types[choice.kind]
    if choice.count > activity_type.max_count:
        raise UnknownActivityError
    item = catalogue.find_item(choice.kind, choice.ref_id)
    if item is None:
        return Task(activity_type.name, activity_type.art, [goal])
    return Task(item.title, item.art, [goal])
