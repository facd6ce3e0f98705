"""Reads of a player's progression."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.core.vocabulary import Skill
from app.progression.milestones import PlayerProgress
from app.progression.models import LedgerEntry, UserSkill
from app.progression.rules import (
    ActivityKind,
    Streak,
    compute_level,
    compute_level_start_xp,
    count_current_streak_days,
)
from app.progression.schemas import PlayerStats
from app.users.models import User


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
    statement = select(LedgerEntry.id).filter_by(user_id=user_id, kind=kind, ref_id=ref_id)
    return session.scalar(statement.limit(1)) is not None


def get_recorded_ref_ids(session: Session, user_id: UUID, kind: ActivityKind) -> set[str]:
    return set(session.scalars(select(LedgerEntry.ref_id).filter_by(user_id=user_id, kind=kind)))


def get_skill_xp(session: Session, user_id: UUID) -> dict[Skill, int]:
    """Return the XP of all seven skills."""
    rows = session.execute(select(UserSkill.skill, UserSkill.xp).filter_by(user_id=user_id))
    return dict.fromkeys(Skill, 0) | {row.skill: row.xp for row in rows}


def count_activities(
    session: Session, user_id: UUID, kinds: Collection[ActivityKind]
) -> dict[ActivityKind, dict[str, int]]:
    """Return the number of ledger entries, by kind and then by ref_id."""
    if not kinds:
        return {}
    rows = session.execute(
        select(LedgerEntry.kind, LedgerEntry.ref_id, func.count())
        .where(LedgerEntry.user_id == user_id, LedgerEntry.kind.in_(kinds))
        .group_by(LedgerEntry.kind, LedgerEntry.ref_id)
    )
    counts: dict[ActivityKind, dict[str, int]] = defaultdict(dict)
    for kind, ref_id, entry_count in rows:
        counts[kind][ref_id] = entry_count
    return counts


def load_player_progress(
    session: Session,
    user: User,
    kinds: Collection[ActivityKind] = tuple(ActivityKind),
    *,
    include_skills: bool = True,
) -> PlayerProgress:
    """Load what milestones are measured against, in at most two statements."""
    return PlayerProgress(
        level=compute_level(user.xp),
        streak_days=user.streak_days,
        skill_xp=get_skill_xp(session, user.id) if include_skills else {},
        activity_counts=count_activities(session, user.id, kinds),
    )
