from typing import Literal

from pydantic import Field

from app.core.schemas import ApiModel
from app.core.vocabulary import Skill


class PlayerStats(ApiModel):
    xp: int
    level: int
    level_start_xp: int
    next_level_xp: int
    coins: int
    streak_days: int


class Unlock(ApiModel):
    """An item that a badge gives its holder."""

    kind: Literal["decoration", "avatar_option"]
    name: str
    art: str


class BadgeSummary(ApiModel):
    id: str
    name: str
    description: str
    art: str
    unlocks: list[Unlock] = Field(default_factory=list)


class SkillGain(ApiModel):
    skill: Skill
    xp: int


class Reward(ApiModel):
    xp: int
    coins: int
    skill_xp: list[SkillGain]
    level_reached: int | None
    badges: list[BadgeSummary]
    stats: PlayerStats


class WriteResponse(ApiModel):
    """The response, or the base of the response, of every queued write."""

    reward: Reward | None = None
