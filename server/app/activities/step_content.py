"""Steps as editors write them. Solutions are written first and shuffled on import."""

from random import Random
from typing import Annotated, Any, Self

from pydantic import BaseModel, Discriminator, Field, Tag, model_validator

from app.activities.steps import (
    MAX_SELECTION_LENGTH,
    ChoiceOption,
    ChoiceStep,
    OrderStep,
    QuizStep,
    SceneStep,
    SortStep,
    Step,
    StepChart,
    StepDocument,
    WriteStep,
)
from app.catalogue.reader import ContentModel

STEP_KEYS = ("scene", "quiz", "read", "choice", "order", "sort", "write")

Passage = Annotated[str, Field(min_length=1, max_length=280)]
Label = Annotated[str, Field(min_length=1, max_length=90)]


def shuffle_indexes(count: int, random: Random) -> list[int]:
    return random.sample(range(count), count)


def shuffle_out_of_order(count: int, random: Random) -> list[int]:
    """Return a permutation of `range(count)` other than the identity. `count` must exceed 1."""
    indexes = shuffle_indexes(count, random)
    return indexes[1:] + indexes[:1] if indexes == sorted(indexes) else indexes


class SceneContent(ContentModel):
    scene: Passage

    def build_step(self, random: Random) -> SceneStep:
        return SceneStep(text=self.scene)


class MultipleChoiceContent(ContentModel):
    correct: Label
    incorrect: list[Label] = Field(min_length=2, max_length=3)
    explanation: Passage

    def build_quiz(
        self,
        random: Random,
        prompt: str,
        chart: StepChart | None = None,
        document: StepDocument | None = None,
    ) -> QuizStep:
        options = [self.correct, *self.incorrect]
        indexes = shuffle_indexes(len(options), random)
        return QuizStep(
            prompt=prompt,
            chart=chart,
            document=document,
            options=[options[index] for index in indexes],
            solution=[indexes.index(0)],
            explanation=self.explanation,
        )


class QuizContent(MultipleChoiceContent):
    quiz: Passage

    def build_step(self, random: Random) -> QuizStep:
        return self.build_quiz(random, self.quiz)


class ReadContent(MultipleChoiceContent):
    read: Passage
    chart: StepChart | None = None
    document: StepDocument | None = None

    @model_validator(mode="after")
    def check_exhibit(self) -> Self:
        if (self.chart is None) == (self.document is None):
            raise ValueError("expected exactly one of chart and document")
        return self

    def build_step(self, random: Random) -> QuizStep:
        return self.build_quiz(random, self.read, self.chart, self.document)


class OutcomeContent(ContentModel):
    text: Label
    outcome: Passage


class ChoiceContent(ContentModel):
    choice: Passage
    best: OutcomeContent
    fair: OutcomeContent
    poor: OutcomeContent

    def build_step(self, random: Random) -> ChoiceStep:
        options = [
            ChoiceOption(text=self.best.text, outcome=self.best.outcome, rating="best"),
            ChoiceOption(text=self.fair.text, outcome=self.fair.outcome, rating="fair"),
            ChoiceOption(text=self.poor.text, outcome=self.poor.outcome, rating="poor"),
        ]
        indexes = shuffle_indexes(len(options), random)
        return ChoiceStep(
            prompt=self.choice,
            options=[options[index] for index in indexes],
            solution=[indexes.index(0)],
        )


class OrderContent(ContentModel):
    order: Passage
    items: list[Label] = Field(min_length=3, max_length=6)
    explanation: Passage

    def build_step(self, random: Random) -> OrderStep:
        indexes = shuffle_out_of_order(len(self.items), random)
        return OrderStep(
            prompt=self.order,
            items=[self.items[index] for index in indexes],
            solution=[indexes.index(position) for position in range(len(indexes))],
            explanation=self.explanation,
        )


class SortContent(ContentModel):
    sort: Passage
    groups: dict[Label, Annotated[list[Label], Field(min_length=1)]] = Field(
        min_length=2, max_length=3
    )
    explanation: Passage

    @model_validator(mode="after")
    def check_item_count(self) -> Self:
        item_count = sum(len(items) for items in self.groups.values())
        if item_count > MAX_SELECTION_LENGTH:
            raise ValueError(f"expected at most {MAX_SELECTION_LENGTH} items, got {item_count}")
        return self

    def build_step(self, random: Random) -> SortStep:
        items = [item for items in self.groups.values() for item in items]
        group_indexes = [index for index, items in enumerate(self.groups.values()) for _ in items]
        indexes = shuffle_out_of_order(len(items), random)
        return SortStep(
            prompt=self.sort,
            groups=list(self.groups),
            items=[items[index] for index in indexes],
            solution=[group_indexes[index] for index in indexes],
            explanation=self.explanation,
        )


class WriteContent(ContentModel):
    write: Passage
    model_answer: Passage
    criteria: list[Label] = Field(min_length=2, max_length=4)

    def build_step(self, random: Random) -> WriteStep:
        return WriteStep(prompt=self.write, model_answer=self.model_answer, criteria=self.criteria)


def find_step_key(value: Any) -> str | None:
    fields = dict(value) if isinstance(value, BaseModel | dict) else {}
    return next((key for key in STEP_KEYS if key in fields), None)


StepContent = Annotated[
    Annotated[SceneContent, Tag("scene")]
    | Annotated[QuizContent, Tag("quiz")]
    | Annotated[ReadContent, Tag("read")]
    | Annotated[ChoiceContent, Tag("choice")]
    | Annotated[OrderContent, Tag("order")]
    | Annotated[SortContent, Tag("sort")]
    | Annotated[WriteContent, Tag("write")],
    Discriminator(
        find_step_key,
        custom_error_type="unknown_step",
        custom_error_message=f"expected one of the keys {', '.join(STEP_KEYS)}",
    ),
]


def build_steps(activity_id: str, steps: list[StepContent]) -> list[Step]:
    """The seed excludes the wording, so a corrected typo does not invalidate saved answers."""
    return [step.build_step(Random(f"{activity_id}/{index}")) for index, step in enumerate(steps)]
