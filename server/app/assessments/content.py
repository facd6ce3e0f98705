from enum import StrEnum
from typing import Self

from pydantic import Field, model_validator

from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentModel, ContentReader
from app.core.schemas import ArtName, Slug
from app.core.vocabulary import Skill
from app.interviews.content import InterviewPerson

MAX_OPTION_POINTS = 2


class ExerciseKind(StrEnum):
    IN_TRAY = "in_tray"
    GROUP = "group"
    PRESENTATION = "presentation"


class MessageUrgency(StrEnum):
    NOW = "now"
    TODAY = "today"
    LATER = "later"


class ScenarioOption(ContentModel):
    id: Slug
    text: str
    points: int = Field(ge=0, le=MAX_OPTION_POINTS)
    feedback: str
    # Group: what the speaker says back.
    reaction: str | None = None


class ScenarioStep(ContentModel):
    """One message of an in-tray, one turn of a discussion or one slide."""

    id: Slug
    speaker: InterviewPerson
    title: str
    text: str
    skill: Skill
    options: list[ScenarioOption] = Field(min_length=2)
    urgency: MessageUrgency | None = None
    urgency_reason: str = ""

    @model_validator(mode="after")
    def check_best_option(self) -> Self:
        if all(option.points < MAX_OPTION_POINTS for option in self.options):
            raise ValueError(f"options must include one with {MAX_OPTION_POINTS} points")
        return self


class SurveyBar(ContentModel):
    label: str
    value: int = Field(gt=0)


class SurveyChart(ContentModel):
    title: str
    bars: list[SurveyBar]


class AssessmentScenario(ContentModel):
    id: Slug
    exercise: ExerciseKind
    title: str
    art: ArtName
    brief: str
    duration_seconds: int = Field(gt=0)
    steps: list[ScenarioStep] = Field(min_length=1)
    # Presentation: the evidence, and the question that follows the talk.
    chart: SurveyChart | None = None
    question: str = ""
    model_answer: str = ""

    @model_validator(mode="after")
    def check_exercise_fields(self) -> Self:
        if self.exercise is ExerciseKind.IN_TRAY and not all(step.urgency for step in self.steps):
            raise ValueError("every step of an in_tray scenario needs an urgency")
        if self.exercise is ExerciseKind.PRESENTATION and not (self.chart and self.question):
            raise ValueError("a presentation scenario needs a chart and a question")
        return self


def load_scenarios(reader: ContentReader) -> list[AssessmentScenario]:
    scenarios = reader.read_items("interviews/scenarios/*.yaml", AssessmentScenario)
    return sorted(scenarios, key=lambda scenario: list(ExerciseKind).index(scenario.exercise))


SCENARIOS = ContentDocument("assessment_scenarios", list[AssessmentScenario], load_scenarios)
IMPORTERS = [SCENARIOS.importer]
