from datetime import datetime

from app.core.schemas import ApiModel
from app.core.vocabulary import District
from app.progression.schemas import BadgeSummary


class BadgeRequirement(ApiModel):
    """How to earn a badge, and the player's progress from 0 to `target`."""

    description: str
    progress: int
    target: int


class Trophy(BadgeSummary):
    """Has `earnedAt` once it is earned, and `requirement` until then."""

    district: District | None
    earned_at: datetime | None
    requirement: BadgeRequirement | None


class EarnedCertificate(ApiModel):
    programme_id: str
    name: str
    art: str
    earned_at: datetime


class TrophyCabinet(ApiModel):
    badges: list[Trophy]
    certificates: list[EarnedCertificate]
    earned_count: int
