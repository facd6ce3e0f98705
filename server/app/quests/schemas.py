from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import PositiveInt, StringConstraints

from app.core.schemas import ApiModel, RequestModel, Slug
from app.core.vocabulary import District
from app.progression.rules import ActivityKind
from app.quests.catalogue import LessonStep
from app.quests.models import NOTE_LENGTH
from app.world.schemas import NavigationTarget


class QuestScope(StrEnum):
    DAILY = "daily"
    SCHOOL = "school"
    CHALLENGE = "challenge"


class QuestState(StrEnum):
    CLAIMABLE = "claimable"
    ACTIVE = "active"
    # A challenge behind an unfinished one of its district. Its progress already counts.
    UPCOMING = "upcoming"
    CLAIMED = "claimed"


class GoalProgress(ApiModel):
    description: str
    progress: int
    count: int
    district: District | None
    building: str
    target: NavigationTarget


class SchoolAssignment(ApiModel):
    teacher_name: str
    note: str
    due_on: date


class Quest(ApiModel):
    id: str
    scope: QuestScope
    state: QuestState
    title: str
    art: str
    xp: int
    coins: int
    goals: list[GoalProgress]
    assignment: SchoolAssignment | None = None


class QuestBoard(ApiModel):
    quests: list[Quest]
    daily_quests_end_at: datetime
    class_name: str | None


class RewardSize(StrEnum):
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"


class RewardOption(ApiModel):
    size: RewardSize
    xp: int
    coins: int


class ActivityOption(ApiModel):
    """Without `ref_id`, any activities of `kind`. `descriptions` words each allowed count."""

    kind: ActivityKind
    ref_id: str | None
    title: str
    category: str
    art: str
    descriptions: list[str]


class LessonOption(ApiModel):
    id: str
    title: str
    art: str
    audience: str
    aim: str
    steps: list[LessonStep]
    gatsby_benchmarks: list[int]


class QuestOptions(ApiModel):
    lessons: list[LessonOption]
    activities: list[ActivityOption]
    rewards: list[RewardOption]
    today: date


class ActivityChoice(RequestModel):
    kind: ActivityKind
    ref_id: Slug | None = None
    count: PositiveInt = 1


class ClassQuestRequest(RequestModel):
    """Has exactly one of `lesson_id` and `activity`."""

    lesson_id: Slug | None = None
    activity: ActivityChoice | None = None
    due_on: date
    reward_size: RewardSize
    note: Annotated[str, StringConstraints(strip_whitespace=True, max_length=NOTE_LENGTH)] = ""


class ClassQuestSummary(ApiModel):
    id: UUID
    title: str
    art: str
    due_on: date
    is_open: bool
    student_count: int
    started_count: int
    finished_count: int


class ClassQuestList(ApiModel):
    items: list[ClassQuestSummary]
    total_count: int
