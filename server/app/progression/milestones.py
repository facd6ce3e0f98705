"""Conditions on a player's progress, as content states them for badges and unlocks."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Self

from pydantic import PositiveInt, model_validator

from app.catalogue.reader import ContentModel
from app.core.vocabulary import Skill
from app.progression.rules import ActivityKind, compute_skill_level


@dataclass(frozen=True)
class PlayerProgress:
    level: int
    streak_days: int
    skill_xp: Mapping[Skill, int]
    # The number of ledger entries, by kind and then by ref_id.
    activity_counts: Mapping[ActivityKind, Mapping[str, int]]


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
            counts = progress.activity_counts.get(self.activity, {})
            if self.ref_id is not None:
                return counts.get(self.ref_id, 0)
            return len(counts) if self.distinct else sum(counts.values())
        if self.level is not None:
            return progress.level
        if self.streak is not None:
            return progress.streak_days
        skills = [self.skill] if self.skill else list(Skill)
        return max(compute_skill_level(progress.skill_xp.get(skill, 0)) for skill in skills)

    def is_reached(self, progress: PlayerProgress) -> bool:
        return self.measure_progress(progress) >= self.target
