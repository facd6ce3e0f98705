"""Reads of a player's progression."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from app.core.vocabulary import Skill
from app.progression.milestones import Milestone, PlayerProgress
from app.progression.models import LedgerEntry
from app.progression.rules import (
    ActivityKind,
    Streak,
    compute_level,
    compute_level_start_xp,
    count_current_streak_days,
)
from app.progression.schemas import PlayerStats
from app.users.models import User

SELECT_REF_IDS = select(LedgerEntry.ref_id).filter_by(
    user_id=bindparam("user_id"), kind=bindparam("kind")
)
SELECT_ONE_REF_ID = SELECT_REF_IDS.filter_by(ref_id=bindparam("ref_id")).limit(1)
SUM_DAILY_XP = select(func.sum(LedgerEntry.xp)).filter_by(
    user_id=bindparam("user_id"), kind=bindparam("kind"), occurred_on=bindparam("day")
)
COUNT_ITEM_ENTRIES = (
    select(LedgerEntry.kind, LedgerEntry.ref_id, func.count())
    .where(
        LedgerEntry.user_id == bindparam("user_id"),
        LedgerEntry.kind.in_(bindparam("kinds")),
        LedgerEntry.ref_id.in_(bindparam("ref_ids")),
    )
    .group_by(LedgerEntry.kind, LedgerEntry.ref_id)
)


def build_player_stats(user: User, today: date) -> PlayerStats:
    level = compute_level(user.xp)
    streak = Streak(user.streak_days, user.last_active_date)
    return PlayerStats(
        xp=user.xp,
        level=level,
        level_start_xp=compute_level_start_xp(level),
        next_level_xp=compute_level_start_xp(level + 1),
        coins=user.coins,
        streak_days=count_current_streak_days(streak, today),
    )


def has_activity(session: Session, user_id: UUID, kind: ActivityKind, ref_id: str) -> bool:
    parameters = {"user_id": user_id, "kind": kind, "ref_id": ref_id}
    return session.scalar(SELECT_ONE_REF_ID, parameters) is not None


def get_recorded_ref_ids(session: Session, user_id: UUID, kind: ActivityKind) -> set[str]:
    return set(session.scalars(SELECT_REF_IDS, {"user_id": user_id, "kind": kind}).all())


def sum_daily_xp(session: Session, user_id: UUID, kind: ActivityKind, day: date) -> int:
    return int(session.scalar(SUM_DAILY_XP, {"user_id": user_id, "kind": kind, "day": day}) or 0)


def get_skill_xp(user: User) -> dict[Skill, int]:
    """Return the XP of all seven skills."""
    return dict.fromkeys(Skill, 0) | user.ledger_totals.skill_xp


def load_player_progress(
    session: Session, user: User, milestones: Iterable[Milestone]
) -> PlayerProgress:
    """Return what measures `milestones`. Only those that name a ref_id need a statement."""
    item_counts = {}
    if item_milestones := [milestone for milestone in milestones if milestone.ref_id is not None]:
        parameters = {
            "user_id": user.id,
            "kinds": list({milestone.activity for milestone in item_milestones}),
            "ref_ids": [milestone.ref_id for milestone in item_milestones],
        }
        rows = session.execute(COUNT_ITEM_ENTRIES, parameters)
        item_counts = {(kind, ref_id): entry_count for kind, ref_id, entry_count in rows}
    return PlayerProgress(compute_level(user.xp), user.streak_days, user.ledger_totals, item_counts)
