"""Reads the model-labelled messages on which the classifier is trained."""

import csv
import hashlib
import json
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from app.moderation.screening.classifier import UnsafeClass
from app.moderation.screening.features import extract_features, split_tokens
from app.moderation.screening.normalization import normalize_characters

CORPUS_DIRECTORY = Path(__file__).with_name("messages")
ORDINARY_LABEL = "ordinary"
LABELS = (*(item.value for item in UnsafeClass), ORDINARY_LABEL)


@dataclass(frozen=True)
class Example:
    text: str
    label: str
    file_name: str

    @property
    def tokens(self) -> list[str]:
        return split_tokens(normalize_characters(self.text))


def read_examples(path: Path) -> list[Example]:
    with path.open(encoding="utf-8", newline="") as file:
        return [Example(row["text"], row["label"], path.name) for row in csv.DictReader(file)]


def read_corpus() -> list[Example]:
    paths = sorted(CORPUS_DIRECTORY.glob("*.csv"))
    return [example for path in paths for example in read_examples(path)]


def compute_checksum(examples: Iterable[Example]) -> str:
    """Hash labels and features, so that a change to the word classes or the code also counts."""
    digest = hashlib.sha256()
    for example in examples:
        digest.update(json.dumps([example.label, [*extract_features(example.tokens)]]).encode())
    return digest.hexdigest()
