from concurrent.futures import ThreadPoolExecutor

from sqlalchemy.orm import Session

from app.progression.rules import ACTIVITY_RULES
from dev.reward_table import GAME_RULES_FILE, build_reward_table
from tests.dorm.factories import (
    adopt_pet,
    buy_decoration,
    get_coins,
    record_explorations,
    set_coins,
)
from tests.support.client import UserClient


def test_every_repeatable_source_of_xp_has_a_daily_cap() -> None:
    uncapped_kinds = [
        kind
        for kind, rule in ACTIVITY_RULES.items()
        if rule.xp > 0 and not rule.pays_once and rule.daily_xp_cap is None
    ]

    assert uncapped_kinds == []


def test_concurrent_purchases_never_overdraw(student: UserClient, session: Session) -> None:
    set_coins(session, student, 45)
    # Each costs 20 coins.
    purchases = [("dartboard", 1), ("teddy", 5), ("seashell", 6), ("backpack", 9)]

    with ThreadPoolExecutor(len(purchases)) as executor:
        responses = list(executor.map(lambda item: buy_decoration(student, *item), purchases))

    assert sorted(response.status_code for response in responses) == [200, 200, 409, 409]
    assert get_coins(student) == 5


def test_one_career_and_an_adoption_pay_for_a_meal_and_a_decoration(student: UserClient) -> None:
    student.post("/careers/paramedic/exploration")
    adopt_pet(student)

    responses = [student.post("/pet/meals"), buy_decoration(student, "cactus", 5)]

    assert [response.status_code for response in responses] == [200, 200]


def test_a_reward_names_what_its_badge_unlocks(student: UserClient, session: Session) -> None:
    reward = record_explorations(session, student, 10)

    unlocks = {(unlock.kind, unlock.name) for badge in reward.badges for unlock in badge.unlocks}

    assert unlocks == {("decoration", "Telescope"), ("avatar_option", "Explorer hat")}


def test_the_documented_reward_table_is_current(session: Session) -> None:
    assert build_reward_table(session) in GAME_RULES_FILE.read_text(encoding="utf-8"), (
        "docs/game-rules.md is out of date: run `python -m dev.reward_table`"
    )
