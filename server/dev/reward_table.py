"""Rewrites the table of rewards and prices in docs/game-rules.md from the rules and the catalogue.

Run `python -m dev.reward_table` after `python -m dev.prepare`.
"""

import re
from collections.abc import Iterable
from itertools import groupby

from sqlalchemy.orm import Session

from app.arcade import rules as arcade_rules
from app.core.database import open_transaction
from app.core.settings import SERVER_DIRECTORY
from app.dorm.content import DECORATIONS
from app.pets.rules import MEAL_PRICE
from app.progression.rules import ACTIVITY_RULES, ActivityKind
from app.quests.assignments import REWARDS
from app.quests.content import QUESTS

GAME_RULES_FILE = SERVER_DIRECTORY.parent / "docs" / "game-rules.md"
HEADER = ("Source", "XP", "Coins", "Repeats", "Daily XP cap")
TABLE_PATTERN = re.compile(rf"^\| {HEADER[0]} \|.*\n(\|.*\n)+", re.MULTILINE)

Row = tuple[str, ...]


def _format_range(values: Iterable[int]) -> str:
    low, *others = sorted(set(values))
    return f"{low} to {others[-1]}" if others else str(low)


def _list_activity_rows() -> list[Row]:
    rows: list[Row] = []
    for kind, rule in ACTIVITY_RULES.items():
        if kind in (ActivityKind.QUEST_CLAIMED, ActivityKind.COINS_SPENT):
            continue
        xp_values, coin_values = [rule.xp], [rule.coins]
        if kind == ActivityKind.ARCADE_GAME_PLAYED:
            xp_values = [arcade_rules.MIN_XP, arcade_rules.MAX_XP]
            coin_values = [xp // arcade_rules.XP_PER_COIN for xp in xp_values]
        rows.append(
            (
                f"`{kind}`",
                _format_range(xp_values),
                _format_range(coin_values),
                "Once for each item" if rule.pays_once else "Yes",
                str(rule.daily_xp_cap or ""),
            )
        )
    return rows


def _list_quest_rows(session: Session) -> list[Row]:
    catalogue = QUESTS.get(session)
    amounts_by_source = {
        "Daily quest": [(quest.xp, quest.coins) for quest in catalogue.daily_quests],
        "Challenge": [(quest.xp, quest.coins) for quest in catalogue.challenges],
    } | {f"School quest, {size}": [(reward.xp, reward.coins)] for size, reward in REWARDS.items()}
    return [
        (
            source,
            _format_range(xp for xp, _ in amounts),
            _format_range(coins for _, coins in amounts),
            "Once for each quest",
            "",
        )
        for source, amounts in amounts_by_source.items()
    ]


def _list_price_rows(session: Session) -> list[Row]:
    prices = sorted((item.price, item.name) for item in DECORATIONS.get(session) if item.price)
    meal_rows: list[Row] = [("Price: pet meal", "", f"-{MEAL_PRICE}", "Once a day", "")]
    decoration_rows: list[Row] = [
        (f"Price: {', '.join(name for _, name in group)}", "", f"-{price}", "Once each", "")
        for price, group in groupby(prices, key=lambda pair: pair[0])
    ]
    return meal_rows + decoration_rows


def build_reward_table(session: Session) -> str:
    rows = [
        HEADER,
        ("---",) * len(HEADER),
        *_list_activity_rows(),
        *_list_quest_rows(session),
        *_list_price_rows(session),
    ]
    return "".join(f"| {' | '.join(row)} |\n" for row in rows)


def main() -> None:
    with open_transaction() as session:
        table = build_reward_table(session)
    text = GAME_RULES_FILE.read_text(encoding="utf-8")
    GAME_RULES_FILE.write_text(TABLE_PATTERN.sub(lambda _: table, text), encoding="utf-8")


if __name__ == "__main__":
    main()
