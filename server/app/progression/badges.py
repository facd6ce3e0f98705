from datetime import datetime

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from app.progression.models import Badge, LedgerEntry, UserBadge
from app.progression.queries import load_player_progress
from app.progression.schemas import BadgeSummary
from app.users.models import User


def award_certificate(
    session: Session, user: User, certificate: BadgeSummary, earned_at: datetime
) -> bool:
    """Award a badge that content does not define. Return False if the user already has it."""
    if session.get(UserBadge, (user.id, certificate.id)) is not None:
        return False
    _add_user_badge(session, user, certificate, earned_at, is_certificate=True)
    return True


def award_reached_badges(session: Session, user: User, entry: LedgerEntry) -> list[BadgeSummary]:
    """Award the content-defined badges whose rule holds now that `entry` is recorded."""
    is_earned = exists().where(UserBadge.user_id == user.id, UserBadge.badge_id == Badge.id)
    is_affected = or_(Badge.activity_kind == entry.kind, Badge.activity_kind.is_(None))
    candidates = session.scalars(
        select(Badge).where(is_affected, ~is_earned).order_by(Badge.position)
    ).all()
    progress = load_player_progress(
        session,
        user,
        {badge.activity_kind for badge in candidates if badge.activity_kind},
        include_skills=bool(entry.skill_xp) and any(badge.rule.skill_level for badge in candidates),
    )
    reached_badges = [
        BadgeSummary.model_validate(badge)
        for badge in candidates
        if badge.rule.is_reached(progress)
    ]
    for badge in reached_badges:
        _add_user_badge(session, user, badge, entry.occurred_at, is_certificate=False)
    return reached_badges


def _add_user_badge(
    session: Session, user: User, badge: BadgeSummary, earned_at: datetime, *, is_certificate: bool
) -> None:
    session.add(
        UserBadge(
            user_id=user.id,
            badge_id=badge.id,
            name=badge.name,
            description=badge.description,
            art=badge.art,
            is_certificate=is_certificate,
            earned_at=earned_at,
        )
    )
