"""Validation and scoring of answers."""

from collections.abc import Sequence

from app.activities.steps import (
    ChoiceStep,
    OrderStep,
    QuizStep,
    SceneStep,
    ScoredStep,
    SortStep,
    Step,
    StepAnswer,
    WriteStep,
)


def _are_indexes(selection: Sequence[int], item_count: int) -> bool:
    return all(0 <= index < item_count for index in selection)


def is_valid_answer(step: Step, answer: StepAnswer) -> bool:
    """Return whether `answer` is a complete answer to `step`, correct or not."""
    selection = answer.selection
    match step:
        case SceneStep():
            return not selection
        case QuizStep() | ChoiceStep():
            return len(selection) == 1 and _are_indexes(selection, len(step.options))
        case OrderStep():
            return sorted(selection) == list(range(len(step.items)))
        case SortStep():
            return len(selection) == len(step.items) and _are_indexes(selection, len(step.groups))
        case WriteStep():
            return bool(answer.text.strip()) and _are_indexes(selection, len(step.criteria))


def are_valid_answers(steps: Sequence[Step], answers: Sequence[StepAnswer]) -> bool:
    """Return whether `answers` fit the first `len(answers)` steps."""
    return len(answers) <= len(steps) and all(map(is_valid_answer, steps, answers))


def compute_score(steps: Sequence[Step], answers: Sequence[StepAnswer]) -> int:
    """Return the percentage of scored steps whose answer equals the solution."""
    results = [
        answer.selection == step.solution
        for step, answer in zip(steps, answers, strict=True)
        if isinstance(step, ScoredStep)
    ]
    return round(100 * sum(results) / len(results)) if results else 100
