from datetime import datetime
from enum import StrEnum
from typing import Literal

from app.core.schemas import ApiModel
from app.users.avatar import Avatar


class Board(StrEnum):
    HOUSE = "house"
    SCHOOL = "school"
    REGION = "region"
    STATEMENT = "statement"


class BoardStatus(StrEnum):
    OPEN = "open"
    NO_GROUP = "no_group"
    UNCONFIRMED = "unconfirmed"


class RankedPlayer(ApiModel):
    """`score` is XP, or challenge items on the statement board."""

    rank: int
    display_name: str
    avatar: Avatar
    score: int
    is_viewer: bool


class ViewerStanding(ApiModel):
    """`rank` is null for a player who is hidden or has not scored this week."""

    rank: int | None
    score: int
    is_hidden: bool


class HouseTotal(ApiModel):
    house_id: int
    rank: int
    xp: int


class WeeklyWinner(ApiModel):
    """One of the `winner_count` players who shared first place."""

    display_name: str
    avatar: Avatar
    score: int
    winner_count: int


class HouseCup(ApiModel):
    totals: list[HouseTotal]
    last_week_winners: list[HouseTotal]


class Leaderboard(ApiModel):
    status: BoardStatus
    resets_at: datetime
    group_name: str = ""
    players: list[RankedPlayer] = []
    player_count: int = 0
    viewer: ViewerStanding | None = None
    last_week_winner: WeeklyWinner | None = None
    house_cup: HouseCup | None = None


class LeaderboardChanged(ApiModel):
    type: Literal["leaderboard_changed"] = "leaderboard_changed"
