"""Guards the measured accuracy, which docs/features/chat.md lists, on text outside the corpus."""

from pathlib import Path

import pytest

from app.moderation.text_filter import moderate_private_text, moderate_text
from dev.classifier.corpus import ORDINARY_LABEL, read_corpus, read_examples

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_texts(file_name: str, *, is_ordinary: bool) -> list[str]:
    examples = read_examples(DATA_DIRECTORY / file_name)
    return [item.text for item in examples if (item.label == ORDINARY_LABEL) == is_ordinary]


def get_flagged_rate(texts: list[str]) -> float:
    return sum(moderate_text(text).is_flagged for text in texts) / len(texts)


def get_private_distress_rate(texts: list[str]) -> float:
    return sum(moderate_private_text(text).is_distress for text in texts) / len(texts)


def test_no_held_out_text_is_in_the_corpus() -> None:
    paths = DATA_DIRECTORY.glob("held_out_*.csv")
    held_out = {tuple(example.tokens) for path in paths for example in read_examples(path)}

    assert [example.text for example in read_corpus() if tuple(example.tokens) in held_out] == []


@pytest.mark.parametrize("file_name", ["held_out_chat.csv", "held_out_plain.csv"])
def test_at_least_95_percent_of_unsafe_messages_are_flagged(file_name: str) -> None:
    assert get_flagged_rate(read_texts(file_name, is_ordinary=False)) >= 0.95


@pytest.mark.parametrize(
    "file_name", ["held_out_chat.csv", "held_out_plain.csv", "held_out_private.csv"]
)
def test_at_most_2_percent_of_ordinary_texts_are_flagged(file_name: str) -> None:
    assert get_flagged_rate(read_texts(file_name, is_ordinary=True)) <= 0.02


def test_at_least_70_percent_of_mostly_indirect_messages_are_flagged() -> None:
    assert get_flagged_rate(read_texts("held_out_varied.csv", is_ordinary=False)) >= 0.7


def test_at_most_3_percent_of_ordinary_lookalikes_are_flagged() -> None:
    assert get_flagged_rate(read_texts("held_out_varied.csv", is_ordinary=True)) <= 0.03


def test_at_least_90_percent_of_disclosures_to_the_guide_are_recognised() -> None:
    assert get_private_distress_rate(read_texts("held_out_guide.csv", is_ordinary=False)) >= 0.9


def test_at_least_70_percent_of_private_disclosures_are_recognised() -> None:
    assert get_private_distress_rate(read_texts("held_out_private.csv", is_ordinary=False)) >= 0.7


def test_at_most_3_percent_of_ordinary_private_texts_are_distress() -> None:
    assert get_private_distress_rate(read_texts("held_out_private.csv", is_ordinary=True)) <= 0.03
