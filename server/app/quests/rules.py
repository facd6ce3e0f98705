"""Measures quests against a player's ledger, and draws the daily quests."""

import random
from collections import Counter, defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from app.core.clock import get_uk_day_start
from app.core.vocabulary import District
from app.progression.rules import ActivityKind
from app.quests.catalogue import Goal, QuestCatalogue, QuestDefinition

DAILY_QUEST_COUNT = 3
DAILY_ID_PREFIX = "daily:"


class Activity(NamedTuple):
    kind: ActivityKind
    ref_id: str


@dataclass(frozen=True)
class Period:
    """Includes `start` and excludes `end`."""

    start: datetime
    end: datetime


@dataclass
class History:
    """A player's ledger: totals for all time, and the times of the recent entries."""

    totals: Counter[Activity] = field(default_factory=Counter)
    recent_entries: list[tuple[Activity, datetime]] = field(default_factory=list)

    @cached_property
    def by_kind(self) -> defaultdict[ActivityKind, "History"]:
        """A goal concerns one kind, so it need not scan the rest. Read it once fully loaded."""
        histories: defaultdict[ActivityKind, History] = defaultdict(History)
        for activity, count in self.totals.items():
            histories[activity.kind].totals[activity] = count
        for activity, time in self.recent_entries:
            histories[activity.kind].recent_entries.append((activity, time))
        return histories

    def count_before(self, instant: datetime) -> Counter[Activity]:
        later = Counter(activity for activity, time in self.recent_entries if time >= instant)
        return self.totals - later if later else self.totals

    def count_during(self, period: Period) -> Counter[Activity]:
        return Counter(
            activity for activity, time in self.recent_entries if period.start <= time < period.end
        )

    def has_claimed(self, quest_id: str) -> bool:
        claim = Activity(ActivityKind.QUEST_CLAIMED, quest_id)
        return claim in self.totals or any(claim == entry for entry, _ in self.recent_entries)


def get_day_period(day: date) -> Period:
    return Period(get_uk_day_start(day), get_uk_day_start(day + timedelta(days=1)))


def measure_goal(goal: Goal, activities: Mapping[Activity, int]) -> int:
    """Return the progress towards `goal`, from 0 to `goal.count`."""
    counts = [
        count
        for (kind, ref_id), count in activities.items()
        if kind == goal.kind and goal.ref_id in (None, ref_id)
    ]
    return min(goal.count, len(counts) if goal.is_distinct else sum(counts))


def measure_class_goal(
    goal: Goal, history: History, period: Period, supply: Mapping[ActivityKind, int]
) -> int:
    """Count the work done in `period`, and earlier work where the student cannot do enough more."""
    history = history.by_kind[goal.kind]
    can_start_afresh = not goal.counts_earlier_work and _has_supply(
        goal, history.count_before(period.start), supply
    )
    activities = (
        history.count_during(period) if can_start_afresh else history.count_before(period.end)
    )
    return measure_goal(goal, activities)


def select_daily_quests(
    catalogue: QuestCatalogue, history: History, user_id: UUID, day: date
) -> list[QuestDefinition]:
    """Draw quests of different districts that the player could finish when `day` began."""

    def count_earlier(kind: ActivityKind) -> Counter[Activity]:
        return history.by_kind[kind].count_before(get_uk_day_start(day))

    pool = catalogue.daily_quests
    quests: dict[District | None, QuestDefinition] = {}
    for quest in random.Random(f"{user_id}:{day}").sample(pool, len(pool)):
        is_unlocked = quest.requires is None or count_earlier(quest.requires)
        if is_unlocked and all(
            _has_supply(goal, count_earlier(goal.kind), catalogue.supply) for goal in quest.goals
        ):
            quests.setdefault(quest.goals[0].district, quest)
        if len(quests) == DAILY_QUEST_COUNT:
            break
    return list(quests.values())


def _has_supply(
    goal: Goal, earlier_activities: Counter[Activity], supply: Mapping[ActivityKind, int]
) -> bool:
    """`earlier_activities` are of the goal's kind."""
    return goal.kind not in supply or len(earlier_activities) + goal.count <= supply[goal.kind]
