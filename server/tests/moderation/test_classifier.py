import pytest

from app.moderation.screening.classifier import (
    INTERCEPT,
    WEIGHTS_FILE,
    Classifier,
    UnsafeClass,
)
from dev.classifier.corpus import Example, compute_checksum, read_corpus
from dev.classifier.training import train_weights

EXAMPLES = [
    Example(f"{text} {suffix}", label, "examples.csv")
    for text, label in [
        ("i feel hopeless", "distress"),
        ("keep us secret", "grooming"),
        ("you are a loser", "bullying"),
        ("send your number", "contact"),
        ("maths was fun", "ordinary"),
    ]
    for suffix in ("today", "again", "now")
]


def get_distress_probabilities(characters: str) -> list[float]:
    """Classify with odds of 1 for distress in every passage, and nearly 0 for the other classes."""
    classifier = Classifier([(INTERCEPT, [0, -2000, -2000, -2000])])
    return [passage[UnsafeClass.DISTRESS] for passage in classifier.classify_passages(characters)]


def test_weights_were_trained_on_the_current_corpus() -> None:
    header = WEIGHTS_FILE.read_text(encoding="utf-8").partition("\n")[0]

    assert compute_checksum(read_corpus()) in header, "Run python -m dev.classifier train"


def test_training_is_deterministic() -> None:
    assert train_weights(EXAMPLES) == train_weights(EXAMPLES)


@pytest.mark.parametrize("example", EXAMPLES[:-3:3], ids=lambda example: example.label)
def test_trained_weights_are_in_the_order_of_the_classes(example: Example) -> None:
    [probabilities] = Classifier(train_weights(EXAMPLES)).classify_passages(example.text)

    assert probabilities[UnsafeClass(example.label)] > 0.5


@pytest.mark.parametrize(
    ("characters", "expected_count"),
    [
        pytest.param("?!", 0, id="no words"),
        pytest.param("hello", 1, id="one word"),
        pytest.param("one two three. four five six.", 3, id="two sentences and the whole"),
        pytest.param("word " * 48, 3, id="one long sentence"),
        pytest.param("word. " * 48, 3, id="many short sentences"),
    ],
)
def test_text_is_split_into_passages(characters: str, expected_count: int) -> None:
    assert len(get_distress_probabilities(characters)) == expected_count


def test_passage_count_multiplies_the_odds_of_ordinary_text() -> None:
    assert get_distress_probabilities("word " * 48) == pytest.approx([1 / 4] * 3)
