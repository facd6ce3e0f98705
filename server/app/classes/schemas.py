from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.core.schemas import ApiModel, RequestModel
from app.core.vocabulary import Skill
from app.matching.rules import Interest
from app.quests.catalogue import LessonStep
from app.quests.schemas import ClassQuestSummary
from app.schools.models import CLASS_NAME_LENGTH
from app.users.avatar import Avatar

MAX_ROSTER_TEXT_LENGTH = 100_000


class ClassRequest(RequestModel):
    name: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=CLASS_NAME_LENGTH)
    ]


class ClassIdentity(ApiModel):
    id: UUID
    name: str
    code: str


class ClassSummary(ClassIdentity):
    student_count: int
    active_student_count: int
    unconfirmed_student_count: int


class StudentIdentity(ApiModel):
    """`name` is the real name where there is one, and otherwise `sign_in_name`."""

    id: UUID
    name: str
    sign_in_name: str
    # Null until the student has made one.
    avatar: Avatar | None


class WaitingStudent(StudentIdentity):
    joined_on: date
    is_confirmed: bool
    is_paused: bool
    # The date from which an unconfirmed under-13 needs parent consent.
    confirm_by: date | None


class TeacherOverview(ApiModel):
    classes: list[ClassSummary]
    unassigned_students: list[WaitingStudent]


class StudentProgress(StudentIdentity):
    level: int
    xp: int
    week_xp: int
    activity_count: int
    last_active_on: date | None


class ClassInterest(ApiModel):
    interest: Interest
    student_count: int


class ClassDetail(ClassIdentity):
    students: list[StudentProgress]
    unconfirmed_students: list[WaitingStudent]
    interests: list[ClassInterest]
    unused_card_count: int


class StudentSkill(ApiModel):
    skill: Skill
    level: int
    xp: int


class StudentActivity(ApiModel):
    id: int
    category: str
    title: str
    art: str
    occurred_on: date
    xp: int
    gatsby_benchmarks: list[int]


class StudentRecord(StudentProgress):
    class_id: UUID
    first_name: str
    last_name: str
    display_name: str
    can_reset_password: bool
    skills: list[StudentSkill]
    interests: list[Interest]
    recent_activities: list[StudentActivity]


class ActivityRecordFile(ApiModel):
    file_name: str
    text: str


class ClassAssignment(RequestModel):
    class_id: UUID


class RosterRequest(RequestModel):
    text: Annotated[str, StringConstraints(max_length=MAX_ROSTER_TEXT_LENGTH)]


class RosterRowStatus(StrEnum):
    NEW = "new"
    UNASSIGNED = "unassigned"
    IN_CLASS = "in_class"
    IN_OTHER_CLASS = "in_other_class"
    INVALID_AGE = "invalid_age"


class RosterPreviewRow(ApiModel):
    """`username` is null unless the row creates an account."""

    first_name: str
    last_name: str
    birth_date: date
    status: RosterRowStatus
    username: str | None


class RosterPreview(ApiModel):
    rows: list[RosterPreviewRow]


class SignInCard(ApiModel):
    name: str
    username: str
    password: str


class SignInCards(ApiModel):
    """The only copy of the temporary passwords: the server stores their hashes."""

    school_name: str
    school_code: str
    cards: list[SignInCard]


class StudentQuestProgress(StudentIdentity):
    progress: int


class ClassQuestReport(ClassQuestSummary):
    note: str
    xp: int
    coins: int
    goal_descriptions: list[str]
    lesson_steps: list[LessonStep]
    target_count: int
    students: list[StudentQuestProgress]
