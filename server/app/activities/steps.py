"""Steps as the app plays them, with their options in display order."""

from typing import Literal

from pydantic import Field

from app.catalogue.reader import ContentModel
from app.core.schemas import ApiModel, RequestModel

MAX_TEXT_LENGTH = 600
MAX_SELECTION_LENGTH = 8


class ChartPoint(ContentModel):
    label: str
    value: float = Field(ge=0)


class StepChart(ContentModel):
    style: Literal["bar", "line"]
    title: str
    unit: str
    points: list[ChartPoint] = Field(min_length=2, max_length=6)


class StepDocument(ContentModel):
    title: str
    is_code: bool = False
    lines: list[str] = Field(min_length=1, max_length=8)


class SceneStep(ApiModel):
    type: Literal["scene"] = "scene"
    text: str


class QuizStep(ApiModel):
    """`solution` holds the index of the correct option."""

    type: Literal["quiz"] = "quiz"
    prompt: str
    chart: StepChart | None = None
    document: StepDocument | None = None
    options: list[str]
    solution: list[int]
    explanation: str


class ChoiceOption(ApiModel):
    text: str
    outcome: str
    rating: Literal["best", "fair", "poor"]


class ChoiceStep(ApiModel):
    """`solution` holds the index of the best option."""

    type: Literal["choice"] = "choice"
    prompt: str
    options: list[ChoiceOption]
    solution: list[int]


class OrderStep(ApiModel):
    """`solution` holds the indexes of `items`, first to last."""

    type: Literal["order"] = "order"
    prompt: str
    items: list[str]
    solution: list[int]
    explanation: str


class SortStep(ApiModel):
    """`solution` holds the group index of each item."""

    type: Literal["sort"] = "sort"
    prompt: str
    groups: list[str]
    items: list[str]
    solution: list[int]
    explanation: str


class WriteStep(ApiModel):
    """A short answer that the player compares with `model_answer`. It is not scored."""

    type: Literal["write"] = "write"
    prompt: str
    model_answer: str
    criteria: list[str]
    max_length: int = MAX_TEXT_LENGTH


ScoredStep = QuizStep | ChoiceStep | OrderStep | SortStep
Step = SceneStep | WriteStep | ScoredStep


class StepAnswer(RequestModel):
    """`selection` has the form of the step's `solution`. For a write step it lists met criteria."""

    selection: list[int] = Field(max_length=MAX_SELECTION_LENGTH)
    text: str = Field(max_length=MAX_TEXT_LENGTH)
