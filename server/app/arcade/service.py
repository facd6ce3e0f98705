"""A play is a ledger entry, so the arcade has no table of its own."""

from datetime import datetime

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from app.arcade import rules
from app.arcade.content import ARCADE_GAMES
from app.arcade.schemas import ArcadePlay, ArcadeProgress, PaidArcadePlay
from app.core.clock import to_uk_date
from app.core.errors import InvalidInputError, NotFoundError
from app.progression.models import LedgerEntry
from app.progression.queries import sum_daily_xp
from app.progression.rules import ACTIVITY_RULES, ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User

PLAY_KIND = ActivityKind.ARCADE_GAME_PLAYED
IS_OWN_PLAY = (LedgerEntry.user_id == bindparam("user_id")) & (LedgerEntry.kind == PLAY_KIND)
SELECT_BEST_SCORES = (
    select(LedgerEntry.ref_id, func.max(LedgerEntry.score))
    .where(IS_OWN_PLAY)
    .group_by(LedgerEntry.ref_id)
)
LATEST_PLAY_ID = select(func.max(LedgerEntry.id)).where(IS_OWN_PLAY).correlate(None)
SELECT_LATEST_PLAY = select(
    LedgerEntry.ref_id.label("game_id"), LedgerEntry.score, LedgerEntry.xp
).where(LedgerEntry.id == LATEST_PLAY_ID.scalar_subquery())


def record_play(
    session: Session, user: User, play: ArcadePlay, occurred_at: datetime
) -> Reward | None:
    game = ARCADE_GAMES.get(session).get(play.game_id)
    if game is None:
        raise NotFoundError("game_not_found", "That game isn't in the arcade any more.")
    if not rules.is_possible_score(game, play.score):
        raise InvalidInputError("impossible_score", "That score couldn't be saved.")
    xp = rules.compute_play_xp(game, play.score)
    return record_activity(
        session,
        user,
        PLAY_KIND,
        game.id,
        game.title,
        occurred_at,
        score=play.score,
        xp=xp,
        coins=xp // rules.XP_PER_COIN,
        skills=[game.skill],
    )


def build_progress(session: Session, user: User, now: datetime) -> ArcadeProgress:
    best_scores = session.execute(SELECT_BEST_SCORES, {"user_id": user.id})
    latest_play = session.execute(SELECT_LATEST_PLAY, {"user_id": user.id}).first()
    return ArcadeProgress(
        best_scores={game_id: score or 0 for game_id, score in best_scores},
        latest_play=PaidArcadePlay.model_validate(latest_play) if latest_play else None,
        xp_today=sum_daily_xp(session, user.id, PLAY_KIND, to_uk_date(now)),
        daily_xp_cap=ACTIVITY_RULES[PLAY_KIND].daily_xp_cap or 0,
    )
