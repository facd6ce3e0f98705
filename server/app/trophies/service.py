from dataclasses import replace
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.core.clock import to_uk_date
from app.progression.badges import collect_unlocks, list_unearned_badges
from app.progression.content import BADGE_LIST
from app.progression.models import UserBadge
from app.progression.queries import build_player_stats, load_player_progress
from app.trophies.schemas import BadgeRequirement, EarnedCertificate, Trophy, TrophyCabinet
from app.users.models import User

CERTIFICATE_ID_PREFIX = "certificate:"


def list_unmet_requirements(
    session: Session, user: User, now: datetime
) -> dict[str, BadgeRequirement]:
    """Return the requirement of each badge that `user` has not earned, by badge id."""
    badges = list_unearned_badges(session, user)
    progress = load_player_progress(session, user, (badge.rule for badge in badges))
    # The stored streak outlives a gap until the next activity resets it.
    streak_days = build_player_stats(user, to_uk_date(now)).streak_days
    progress = replace(progress, streak_days=streak_days)
    return {
        badge.id: BadgeRequirement(
            description=badge.description,
            progress=min(badge.rule.measure_progress(progress), badge.rule.target),
            target=badge.rule.target,
        )
        for badge in badges
    }


def build_cabinet(session: Session, user: User, now: datetime) -> TrophyCabinet:
    user_badges = session.scalars(
        select(UserBadge).filter_by(user_id=user.id).order_by(UserBadge.earned_at.desc())
    ).all()
    earned_times = {user_badge.badge_id: user_badge.earned_at for user_badge in user_badges}
    requirements = list_unmet_requirements(session, user, now)
    unlocks = collect_unlocks(session)
    trophies = [
        Trophy(
            id=badge.id,
            name=badge.name,
            description=badge.description,
            art=badge.art,
            unlocks=unlocks.get(badge.id, []),
            district=badge.district,
            earned_at=earned_times.get(badge.id),
            requirement=requirements.get(badge.id),
        )
        for badge in BADGE_LIST.get(session)
    ]
    certificates = [
        EarnedCertificate(
            programme_id=user_badge.badge_id.removeprefix(CERTIFICATE_ID_PREFIX),
            name=user_badge.name,
            art=user_badge.art,
            earned_at=user_badge.earned_at,
        )
        for user_badge in user_badges
        if user_badge.is_certificate
    ]
    earned_badge_count = sum(trophy.earned_at is not None for trophy in trophies)
    return TrophyCabinet(
        badges=trophies,
        certificates=certificates,
        earned_count=earned_badge_count + len(certificates),
    )
