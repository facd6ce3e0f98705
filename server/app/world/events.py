from dataclasses import dataclass, field
from datetime import datetime
from enum import IntEnum

from app.core.signals import Signal
from app.users.models import User
from app.world.schemas import NextUp, QuestCounts


class NextUpPriority(IntEnum):
    """The suggestion with the lowest value is shown."""

    REWARD_TO_CLAIM = 1
    SCHOOL_QUEST = 2
    UNFINISHED_ACTIVITY = 3
    NEW_CAREER = 4


@dataclass
class WorldDraft:
    """The parts of the World Map that other domains fill in."""

    user: User
    now: datetime
    quest_counts: QuestCounts = field(default_factory=QuestCounts)
    suggestions: dict[NextUpPriority, NextUp] = field(default_factory=dict)


world_requested = Signal[WorldDraft]()
