from collections import defaultdict
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.catalogue.documents import cache_until_import
from app.core.signals import Signal
from app.progression.content import BADGE_LIST, BadgeContent
from app.progression.models import LedgerEntry, UserBadge
from app.progression.queries import load_player_progress
from app.progression.schemas import BadgeSummary, Unlock
from app.users.models import User

UnlocksByBadgeId = defaultdict[str, list[Unlock]]

SELECT_BADGE_IDS = select(UserBadge.badge_id).filter_by(user_id=bindparam("user_id"))

# A receiver appends the items of its domain that badges unlock.
unlocks_requested = Signal[UnlocksByBadgeId]()


@cache_until_import
def collect_unlocks(session: Session) -> dict[str, list[Unlock]]:
    unlocks: UnlocksByBadgeId = defaultdict(list)
    unlocks_requested.send(session, unlocks)
    return dict(unlocks)


def get_earned_badge_ids(session: Session, user: User) -> set[str]:
    return set(session.scalars(SELECT_BADGE_IDS, {"user_id": user.id}).all())


def list_unearned_badges(session: Session, user: User) -> list[BadgeContent]:
    earned_ids = get_earned_badge_ids(session, user)
    return [badge for badge in BADGE_LIST.get(session) if badge.id not in earned_ids]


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
    candidates = [
        badge
        for badge in list_unearned_badges(session, user)
        if badge.rule.activity in (entry.kind, None) and badge.rule.ref_id in (entry.ref_id, None)
    ]
    progress = load_player_progress(session, user, (badge.rule for badge in candidates))
    reached_badges = [
        BadgeSummary.model_validate(badge)
        for badge in candidates
        if badge.rule.is_reached(progress)
    ]
    if not reached_badges:
        return []
    unlocks = collect_unlocks(session)
    for badge in reached_badges:
        badge.unlocks = unlocks.get(badge.id, [])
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
