from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.assessments.content import AssessmentScenario, ExerciseKind, MessageUrgency
from app.core.pagination import Page
from app.core.schemas import ApiModel, RequestModel, Slug
from app.core.vocabulary import Skill
from app.interviews.criteria import Finding
from app.interviews.schemas import MAX_ANSWER_LENGTH
from app.progression.schemas import WriteResponse

MAX_STEP_COUNT = 20


class ScenarioList(Page[AssessmentScenario]):
    max_answer_length: int = MAX_ANSWER_LENGTH


class StepChoice(RequestModel):
    step_id: Slug
    option_id: Slug
    urgency: MessageUrgency | None


class ExerciseSubmission(RequestModel):
    scenario_id: Slug
    choices: list[StepChoice] = Field(max_length=MAX_STEP_COUNT)
    reply: str = Field(max_length=MAX_ANSWER_LENGTH)


class AssessmentSubmission(RequestModel):
    id: UUID
    exercises: list[ExerciseSubmission] = Field(min_length=1, max_length=len(ExerciseKind))


class SkillScore(ApiModel):
    skill: Skill
    score: int


class ExerciseReport(ApiModel):
    scenario_id: str
    exercise: ExerciseKind
    title: str
    score: int
    findings: list[Finding]
    reply: str
    model_answer: str


class AssessmentReport(ApiModel):
    score: int
    is_full_run: bool
    # Strongest first.
    skills: list[SkillScore]
    exercises: list[ExerciseReport]
    # True when a typed reply suggested distress and was queued for a moderator.
    is_support_offered: bool = False


class AssessmentAttemptDetail(ApiModel):
    id: UUID
    report: AssessmentReport
    completed_at: datetime


class AssessmentResult(WriteResponse):
    attempt: AssessmentAttemptDetail
