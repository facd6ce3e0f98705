from datetime import date, timedelta
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from sqlalchemy import ColumnElement, bindparam, false, func, select
from sqlalchemy.orm import Session

from app.core.vocabulary import HOUSE_NAMES
from app.leaderboards.cache import Aggregate
from app.leaderboards.groups import PlayerGroup
from app.leaderboards.schemas import WeeklyWinner
from app.progression.models import WeeklyScore
from app.users.avatar import Avatar
from app.users.models import User

TOP_PLAYER_COUNT = 50
ONE_WEEK = timedelta(weeks=1)

SELECT_SCORES = select(WeeklyScore.xp, WeeklyScore.statement_item_count).filter_by(
    user_id=bindparam("user_id"), week_start=bindparam("week_start")
)


class TopPlayer(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    user_id: UUID
    display_name: str
    avatar: Avatar
    score: int


class Standings(Aggregate):
    top_players: list[TopPlayer]
    # The number of players with each score, from which any rank follows.
    score_counts: dict[int, int]
    last_week_winner: WeeklyWinner | None


class HouseScores(Aggregate):
    xp_by_house: dict[int, int]


def load_standings(session: Session, group: PlayerGroup, week_start: date) -> Standings:
    rows = session.execute(
        select(group.score_column, func.count())
        .where(*_build_conditions(group, week_start))
        .group_by(group.score_column)
    )
    score_counts = dict(rows.all())
    return Standings(
        player_count=sum(score_counts.values()),
        top_players=_list_top_players(session, group, week_start, TOP_PLAYER_COUNT),
        score_counts=score_counts,
        last_week_winner=_find_winner(session, group, week_start - ONE_WEEK),
    )


def load_house_scores(session: Session, week_start: date) -> HouseScores:
    """Sum each house's XP, including that of players who are hidden from the lists."""
    rows = session.execute(
        select(WeeklyScore.house_id, func.sum(WeeklyScore.xp), func.count())
        .where(WeeklyScore.week_start == week_start, WeeklyScore.house_id.is_not(None))
        .group_by(WeeklyScore.house_id)
    ).all()
    return HouseScores(
        player_count=sum(player_count for _, _, player_count in rows),
        xp_by_house=dict.fromkeys(HOUSE_NAMES, 0) | {house_id: xp for house_id, xp, _ in rows},
    )


def get_player_score(session: Session, group: PlayerGroup, user_id: UUID, week_start: date) -> int:
    row = session.execute(SELECT_SCORES, {"user_id": user_id, "week_start": week_start}).first()
    return 0 if row is None else int(getattr(row, group.score_column.key))


def _build_conditions(group: PlayerGroup, week_start: date) -> list[ColumnElement[bool]]:
    return [
        group.condition,
        WeeklyScore.week_start == week_start,
        WeeklyScore.is_hidden == false(),
        group.score_column > 0,
    ]


def _list_top_players(
    session: Session, group: PlayerGroup, week_start: date, limit: int
) -> list[TopPlayer]:
    # The user id orders ties the same way on every read, and is the index's last column.
    top_scores = (
        select(WeeklyScore.user_id, group.score_column.label("score"))
        .where(*_build_conditions(group, week_start))
        .order_by(group.score_column.desc(), WeeklyScore.user_id.desc())
        .limit(limit)
        .subquery()
    )
    rows = session.execute(
        select(top_scores, User.display_name, User.avatar)
        .join(User, User.id == top_scores.c.user_id)
        .order_by(top_scores.c.score.desc(), top_scores.c.user_id.desc())
    )
    return [TopPlayer.model_validate(row) for row in rows]


def _find_winner(session: Session, group: PlayerGroup, week_start: date) -> WeeklyWinner | None:
    top_players = _list_top_players(session, group, week_start, limit=1)
    if not top_players:
        return None
    winner = top_players[0]
    winner_count = session.scalar(
        select(func.count()).where(
            *_build_conditions(group, week_start), group.score_column == winner.score
        )
    )
    return WeeklyWinner(
        display_name=winner.display_name,
        avatar=winner.avatar,
        score=winner.score,
        winner_count=winner_count or 1,
    )
