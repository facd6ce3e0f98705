from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from app.activities.steps import Step, StepAnswer
from app.catalogue.reader import ContentModel
from app.core.schemas import ApiModel, ArtName, RequestModel
from app.core.vocabulary import Skill
from app.employers.schemas import Employer
from app.progression.rules import ActivityKind
from app.progression.schemas import WriteResponse

MAX_STEP_COUNT = 20


class ActivityHost(ContentModel):
    """The fictional character who presents an activity."""

    name: str
    role: str
    art: ArtName


class ActivitySummary(ApiModel):
    id: str
    kind: Literal["programme", "taster", "lesson"]
    # The id of the employer, taster or lesson.
    source_id: str
    title: str
    # Where the activity belongs, such as "Medicine taster, day 3".
    context: str
    art: str
    step_count: int


class Activity(ActivitySummary):
    """One sitting in the task player: a programme, a taster day or a lesson."""

    host: ActivityHost
    skills: list[Skill]
    steps: list[Annotated[Step, Field(discriminator="type")]]
    ending: str


class ActivityCareer(ApiModel):
    id: str
    title: str
    art: str


class Programme(ApiModel):
    employer: Employer
    activity: ActivitySummary
    role: str
    brief: str
    host: ActivityHost
    skills: list[Skill]
    careers: list[ActivityCareer]


class Taster(ApiModel):
    id: str
    subject: str
    art: str
    brief: str
    sector_ids: list[str]
    careers: list[ActivityCareer]
    days: list[ActivitySummary]


class Lesson(ApiModel):
    activity: ActivitySummary
    brief: str
    careers: list[ActivityCareer]


class ActivitySuggestion(ApiModel):
    kind: Literal["programme", "taster", "lesson"]
    source_id: str
    title: str
    context: str
    art: str
    # False when only the career's sector matches.
    is_career_match: bool


class CareerSuggestions(ApiModel):
    sector_id: str
    items: list[ActivitySuggestion]


class AssignableActivity(ApiModel):
    ledger_kind: ActivityKind
    ref_id: str
    title: str
    art: str


class ActivityState(ApiModel):
    activity_id: str
    answers: list[StepAnswer]
    best_score: int | None
    completed_at: datetime | None
    # When the following taster day opens.
    next_opens_at: datetime | None


class ActivityAnswers(RequestModel):
    answers: list[StepAnswer] = Field(max_length=MAX_STEP_COUNT)


class ActivityCompletion(WriteResponse):
    score: int
    state: ActivityState
