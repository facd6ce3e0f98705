"""The set of players that a board ranks a student against."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import InstrumentedAttribute

from app.leaderboards.schemas import Board
from app.progression.models import WeeklyScore
from app.users.models import User


@dataclass(frozen=True)
class PlayerGroup:
    key: str
    condition: ColumnElement[bool]
    score_column: InstrumentedAttribute[int]


def find_group(board: Board, student: User) -> PlayerGroup | None:
    """Return None when the student has no house, confirmed school or region for `board`."""
    if board == Board.HOUSE and student.house_id:
        is_in_house = WeeklyScore.house_id == student.house_id
        return PlayerGroup(f"house:{student.house_id}", is_in_house, WeeklyScore.xp)
    if board == Board.SCHOOL and student.school_id and student.school_confirmed_at:
        is_in_school = WeeklyScore.school_id == student.school_id
        return PlayerGroup(f"school:{student.school_id}", is_in_school, WeeklyScore.xp)
    if board == Board.REGION and student.region_code:
        is_in_region = WeeklyScore.region_code == student.region_code
        return PlayerGroup(f"region:{student.region_code}", is_in_region, WeeklyScore.xp)
    if board == Board.STATEMENT:
        return PlayerGroup("statement", true(), WeeklyScore.statement_item_count)
    return None
