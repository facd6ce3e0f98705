import pytest

from app.moderation.screening.cooccurrence import WINDOW_WORD_COUNT, Rule, matches_any_rule
from app.moderation.screening.normalization import normalize_words

RULES = [Rule("meet", "alone", unless="interview")]


def matches_text(text: str) -> bool:
    return matches_any_rule(RULES, normalize_words(text))


@pytest.mark.parametrize("text", ["meet me there alone", "are you alone? we can meet"])
def test_concepts_match_in_any_order(text: str) -> None:
    assert matches_text(text)


def test_one_concept_does_not_match() -> None:
    assert not matches_text("meet me there")


def test_guard_prevents_a_match() -> None:
    assert not matches_text("you meet them alone at the interview")


def test_concepts_further_apart_than_a_window_do_not_match() -> None:
    assert not matches_text("meet " + "word " * WINDOW_WORD_COUNT + "alone")


@pytest.mark.parametrize("prefix_word_count", range(0, 2 * WINDOW_WORD_COUNT, 5))
def test_nearby_concepts_match_at_any_offset(prefix_word_count: int) -> None:
    assert matches_text("word " * prefix_word_count + "meet me over there alone")
