from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from app.core.clock import get_uk_day_start, get_uk_week_start
from app.core.vocabulary import HOUSE_NAMES, REGION_NAMES
from app.leaderboards import queries, rules
from app.leaderboards.cache import get_or_compute
from app.leaderboards.groups import PlayerGroup, find_group
from app.leaderboards.queries import ONE_WEEK, HouseScores, Standings
from app.leaderboards.schemas import (
    Board,
    BoardStatus,
    HouseCup,
    HouseTotal,
    Leaderboard,
    RankedPlayer,
    ViewerStanding,
)
from app.schools.models import School, SchoolMember
from app.users.models import User

# With live.EVENT_INTERVAL, this must stay below the delay of the app's follow-up read.
CURRENT_WEEK_MAX_AGE = timedelta(seconds=5)
LAST_WEEK_MAX_AGE = timedelta(minutes=5)


def build_leaderboard(session: Session, student: User, board: Board, now: datetime) -> Leaderboard:
    week_start = get_uk_week_start(now)
    resets_at = get_uk_day_start(week_start + ONE_WEEK)
    group = find_group(board, student)
    if group is None:
        is_member = session.get(SchoolMember, student.id) is not None
        is_unconfirmed = board == Board.SCHOOL and is_member
        status = BoardStatus.UNCONFIRMED if is_unconfirmed else BoardStatus.NO_GROUP
        return Leaderboard(status=status, resets_at=resets_at)

    standings = get_or_compute(
        f"{group.key}:{week_start}",
        Standings,
        CURRENT_WEEK_MAX_AGE,
        lambda: queries.load_standings(session, group, week_start),
    )
    players = _rank_top_players(standings, student)
    return Leaderboard(
        status=BoardStatus.OPEN,
        resets_at=resets_at,
        group_name=_get_group_name(session, board, student),
        players=players,
        player_count=standings.player_count,
        viewer=_build_viewer_standing(session, student, group, standings, week_start),
        last_week_winner=standings.last_week_winner,
        house_cup=_build_house_cup(session, week_start) if board == Board.HOUSE else None,
    )


def _rank_top_players(standings: Standings, viewer: User) -> list[RankedPlayer]:
    ranks = rules.rank_scores([player.score for player in standings.top_players])
    return [
        RankedPlayer(
            rank=rank,
            display_name=player.display_name,
            avatar=player.avatar,
            score=player.score,
            is_viewer=player.user_id == viewer.id,
        )
        for rank, player in zip(ranks, standings.top_players, strict=True)
    ]


def _build_viewer_standing(
    session: Session, viewer: User, group: PlayerGroup, standings: Standings, week_start: date
) -> ViewerStanding:
    score = queries.get_player_score(session, group, viewer.id, week_start)
    is_hidden = viewer.is_hidden_from_leaderboards
    is_ranked = score > 0 and not is_hidden
    rank = rules.compute_rank(score, standings.score_counts) if is_ranked else None
    return ViewerStanding(rank=rank, score=score, is_hidden=is_hidden)


def _get_group_name(session: Session, board: Board, student: User) -> str:
    if board == Board.HOUSE and student.house_id:
        return HOUSE_NAMES[student.house_id]
    if board == Board.REGION and student.region_code:
        return REGION_NAMES[student.region_code]
    if board == Board.SCHOOL:
        return session.get_one(School, student.school_id).name
    return ""


def _build_house_cup(session: Session, week_start: date) -> HouseCup:
    last_week_totals = _rank_houses(session, week_start - ONE_WEEK, LAST_WEEK_MAX_AGE)
    return HouseCup(
        totals=_rank_houses(session, week_start, CURRENT_WEEK_MAX_AGE),
        last_week_winners=[total for total in last_week_totals if total.rank == 1 and total.xp > 0],
    )


def _rank_houses(session: Session, week_start: date, max_age: timedelta) -> list[HouseTotal]:
    xp_by_house = get_or_compute(
        f"houses:{week_start}",
        HouseScores,
        max_age,
        lambda: queries.load_house_scores(session, week_start),
    ).xp_by_house
    house_ids = sorted(xp_by_house, key=lambda house_id: (-xp_by_house[house_id], house_id))
    ranks = rules.rank_scores([xp_by_house[house_id] for house_id in house_ids])
    return [
        HouseTotal(house_id=house_id, rank=rank, xp=xp_by_house[house_id])
        for house_id, rank in zip(house_ids, ranks, strict=True)
    ]
