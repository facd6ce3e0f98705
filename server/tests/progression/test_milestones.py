from typing import Any

import pytest
from pydantic import ValidationError

from app.core.vocabulary import Skill
from app.progression.milestones import Milestone, PlayerProgress
from app.progression.rules import ActivityKind, compute_level, compute_skill_level
from app.users.ledger_totals import LedgerTotals

PROGRESS = PlayerProgress(
    level=4,
    streak_days=6,
    totals=LedgerTotals(
        skill_xp={Skill.EMPATHY: 450},
        entry_counts={ActivityKind.ARCADE_GAME_PLAYED: 5},
        distinct_counts={ActivityKind.ARCADE_GAME_PLAYED: 2},
    ),
    item_counts={(ActivityKind.ARCADE_GAME_PLAYED, "who-am-i"): 4},
)


@pytest.mark.parametrize(
    ("rule", "expected_value"),
    [
        ({"activity": "arcade_game_played"}, 5),
        ({"activity": "arcade_game_played", "distinct": True}, 2),
        ({"activity": "arcade_game_played", "ref_id": "who-am-i"}, 4),
        ({"activity": "pet_fed"}, 0),
        ({"level": 9}, 4),
        ({"streak": 9}, 6),
        ({"skill_level": 9}, 3),
        ({"skill_level": 9, "skill": "teamwork"}, 1),
    ],
)
def test_each_kind_of_rule_measures_its_own_value(
    rule: dict[str, Any], expected_value: int
) -> None:
    assert Milestone.model_validate(rule).measure_progress(PROGRESS) == expected_value


def test_a_rule_has_one_measure() -> None:
    with pytest.raises(ValidationError, match="exactly one"):
        Milestone(level=2, streak=3)


def test_levels_follow_the_square_root_of_xp() -> None:
    assert [compute_level(xp) for xp in (0, 99, 100, 399, 400, 8100)] == [1, 1, 2, 2, 3, 10]


def test_skill_levels_stop_at_10() -> None:
    assert [compute_skill_level(xp) for xp in (0, 199, 200, 1800, 9000)] == [1, 1, 2, 10, 10]
