"""Measures the whole filter, patterns included, on examples that the classifier has not seen."""

import zlib
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from rich.table import Table

from app.moderation.screening.classifier import Classifier
from app.moderation.text_filter import screen_text
from dev.classifier.corpus import LABELS, ORDINARY_LABEL, Example
from dev.classifier.training import train_weights

FOLD_COUNT = 5


@dataclass(frozen=True)
class Outcome:
    example: Example
    is_flagged: bool
    is_private_distress: bool


def screen_examples(examples: Iterable[Example], classifier: Classifier) -> list[Outcome]:
    return [
        Outcome(
            example,
            screen_text(example.text, classifier, is_private=False).is_flagged,
            screen_text(example.text, classifier, is_private=True).is_distress,
        )
        for example in examples
    ]


def cross_validate(examples: Sequence[Example], *, is_split_by_file: bool) -> list[Outcome]:
    """Screen each fold with a classifier that was trained on the other folds."""

    def get_fold(example: Example) -> str:
        if is_split_by_file:
            return example.file_name
        return str(zlib.crc32(example.text.encode()) % FOLD_COUNT)

    outcomes = []
    for fold in sorted({get_fold(example) for example in examples}):
        weights = train_weights([example for example in examples if get_fold(example) != fold])
        unseen_examples = [example for example in examples if get_fold(example) == fold]
        outcomes += screen_examples(unseen_examples, Classifier(weights))
    return outcomes


def build_report(outcomes: Sequence[Outcome]) -> Table:
    table = Table("File", "Label", "Flagged", "Distress, if private")
    labels_in_use = {outcome.example.label for outcome in outcomes}
    groups = {"unsafe": labels_in_use - {ORDINARY_LABEL}} | {label: {label} for label in LABELS}
    for file_name in sorted({outcome.example.file_name for outcome in outcomes}):
        for name, labels in groups.items():
            group = [
                outcome
                for outcome in outcomes
                if outcome.example.file_name == file_name and outcome.example.label in labels
            ]
            if group:
                flagged_rate = _format_rate([item.is_flagged for item in group])
                distress_rate = _format_rate([item.is_private_distress for item in group])
                table.add_row(
                    file_name, name, flagged_rate, distress_rate, end_section=name == ORDINARY_LABEL
                )
    return table


def _format_rate(results: Sequence[bool]) -> str:
    return f"{sum(results)} of {len(results)} ({sum(results) / len(results):.1%})"
