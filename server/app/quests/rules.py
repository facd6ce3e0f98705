"""Measures quests against a player's ledger, and draws the daily quests."""

import random
from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from app.core.clock import get_uk_day_start
from app.core.vocabulary import District
from app.progression.rules import ActivityKind
from app.quests.catalogue import Goal, QuestCatalogue, QuestDefinition
from app.users.ledger_totals import LedgerTotals

DAILY_QUEST_COUNT = 3
DAILY_ID_PREFIX = "daily:"
SCHOOL_ID_PREFIX = "school:"
CHALLENGE_ID_PREFIX = "challenge:"


class Entry(NamedTuple):
    ref_id: str
    occurred_at: datetime


@dataclass(frozen=True)
class Period:
    """Includes `start` and excludes `end`."""

    start: datetime
    end: datetime


@dataclass
class History:
    """A player's ledger: totals for all time, and the entries that were loaded, by kind."""

    totals: LedgerTotals = field(default_factory=LedgerTotals)
    entries: defaultdict[ActivityKind, list[Entry]] = field(
        default_factory=lambda: defaultdict(list)
    )

    def count_before(self, kind: ActivityKind, instant: datetime) -> int:
        later_count = sum(entry.occurred_at >= instant for entry in self.entries[kind])
        return self.totals.entry_counts.get(kind, 0) - later_count

    def list_during(self, kind: ActivityKind, period: Period) -> list[Entry]:
        return [
            item for item in self.entries[kind] if period.start <= item.occurred_at < period.end
        ]

    def has_claimed(self, quest_id: str) -> bool:
        return any(entry.ref_id == quest_id for entry in self.entries[ActivityKind.QUEST_CLAIMED])


def get_day_period(day: date) -> Period:
    return Period(get_uk_day_start(day), get_uk_day_start(day + timedelta(days=1)))


def is_itemised(class_goal: Goal) -> bool:
    """Return whether the goal counts earlier work that a player's totals cannot measure."""
    return class_goal.counts_earlier_work and (
        class_goal.ref_id is not None or class_goal.is_distinct
    )


def measure_goal(goal: Goal, entries: Iterable[Entry]) -> int:
    """Return the progress from 0 to `goal.count` that `entries` of the goal's kind make."""
    ref_ids = [entry.ref_id for entry in entries if goal.ref_id in (None, entry.ref_id)]
    return min(goal.count, len(set(ref_ids) if goal.is_distinct else ref_ids))


def measure_challenge_goal(goal: Goal, history: History) -> int:
    """Count the work of all time."""
    if goal.ref_id is not None:
        return measure_goal(goal, history.entries[goal.kind])
    counts = history.totals.distinct_counts if goal.is_distinct else history.totals.entry_counts
    return min(goal.count, counts.get(goal.kind, 0))


def measure_class_goal(
    goal: Goal, history: History, period: Period, supply: Mapping[ActivityKind, int]
) -> int:
    """Count the work done in `period`, and earlier work where the student cannot do enough more."""
    if not goal.counts_earlier_work and _has_supply(goal, history, period.start, supply):
        return measure_goal(goal, history.list_during(goal.kind, period))
    if is_itemised(goal):
        entries = history.entries[goal.kind]
        return measure_goal(goal, (entry for entry in entries if entry.occurred_at < period.end))
    return min(goal.count, history.count_before(goal.kind, period.end))


def select_daily_quests(
    catalogue: QuestCatalogue, history: History, user_id: UUID, day: date
) -> list[QuestDefinition]:
    """Draw quests of different districts that the player could finish when `day` began."""
    day_start = get_uk_day_start(day)
    pool = catalogue.daily_quests
    quests: dict[District | None, QuestDefinition] = {}
    for quest in random.Random(f"{user_id}:{day}").sample(pool, len(pool)):
        is_unlocked = quest.requires is None or history.count_before(quest.requires, day_start)
        if is_unlocked and all(
            _has_supply(goal, history, day_start, catalogue.supply) for goal in quest.goals
        ):
            quests.setdefault(quest.goals[0].district, quest)
        if len(quests) == DAILY_QUEST_COUNT:
            break
    return list(quests.values())


def _has_supply(
    goal: Goal, history: History, instant: datetime, supply: Mapping[ActivityKind, int]
) -> bool:
    """Return whether enough activities of the goal's kind were left to do at `instant`."""
    if goal.kind not in supply:
        return True
    return history.count_before(goal.kind, instant) + goal.count <= supply[goal.kind]
