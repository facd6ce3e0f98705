"""Conditions on a player's progress, as content states them for badges and unlocks."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Self

from pydantic import PositiveInt, model_validator

from app.catalogue.reader import ContentModel
from app.core.vocabulary import Skill
from app.progression.rules import ActivityKind, compute_skill_level
from app.users.ledger_totals import LedgerTotals


@dataclass(frozen=True)
class PlayerProgress:
    level: int
    streak_days: int
    totals: LedgerTotals
    # The number of ledger entries of each kind and ref_id that a milestone names.
    item_counts: Mapping[tuple[ActivityKind, str], int]


class Milestone(ContentModel):
    """Has exactly one of `activity`, `level`, `streak` and `skill_level`.

    `count`, `ref_id` and `distinct` (count each ref_id once) qualify `activity`. `skill` qualifies
    `skill_level`; without it, any skill counts.
    """

    activity: ActivityKind | None = None
    count: PositiveInt = 1
    ref_id: str | None = None
    distinct: bool = False
    level: PositiveInt | None = None
    streak: PositiveInt | None = None
    skill_level: PositiveInt | None = None
    skill: Skill | None = None

    @model_validator(mode="after")
    def check_single_measure(self) -> Self:
        measures = [self.activity, self.level, self.streak, self.skill_level]
        if sum(measure is not None for measure in measures) != 1:
            raise ValueError("expected exactly one of activity, level, streak and skill_level")
        return self

    @property
    def target(self) -> int:
        return self.level or self.streak or self.skill_level or self.count

    def measure_progress(self, progress: PlayerProgress) -> int:
        """Return the player's value on the scale of `target`."""
        if self.activity is not None:
            if self.ref_id is not None:
                return progress.item_counts.get((self.activity, self.ref_id), 0)
            totals = progress.totals
            counts = totals.distinct_counts if self.distinct else totals.entry_counts
            return counts.get(self.activity, 0)
        if self.level is not None:
            return progress.level
        if self.streak is not None:
            return progress.streak_days
        skill_xp = progress.totals.skill_xp
        xp = skill_xp.get(self.skill, 0) if self.skill else max(skill_xp.values(), default=0)
        return compute_skill_level(xp)

    def is_reached(self, progress: PlayerProgress) -> bool:
        return self.measure_progress(progress) >= self.target
