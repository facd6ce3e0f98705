from datetime import date, timedelta

from app.statements.rules import count_characters, select_challenge_items

MONDAY = date(2027, 1, 4)
RUBRIC = list(range(12))


def test_characters_are_counted_in_code_points() -> None:
    assert count_characters(["a\U0001f600", "\U0001f44d\U0001f3fd"]) == 4


def test_consecutive_challenges_share_no_item() -> None:
    this_week = select_challenge_items(RUBRIC, MONDAY)
    next_week = select_challenge_items(RUBRIC, MONDAY + timedelta(weeks=1))

    assert not set(this_week) & set(next_week)


def test_the_challenge_reaches_every_rubric_item() -> None:
    weeks = [MONDAY + timedelta(weeks=offset) for offset in range(12)]

    items = {item for week in weeks for item in select_challenge_items(RUBRIC, week)}

    assert items == set(RUBRIC)
