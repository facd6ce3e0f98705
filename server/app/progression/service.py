"""The ledger: the only code that changes XP, coins, skill XP, badges and streaks.

Callers hold the user's row lock, which QueuedWrite, LockedStudent and lock_user take.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.core.clock import to_uk_date
from app.core.errors import ConflictError
from app.core.signals import Signal
from app.core.vocabulary import Skill
from app.progression import rules
from app.progression.badges import award_certificate, award_reached_badges
from app.progression.models import TITLE_LENGTH, LedgerEntry, PassportEntry
from app.progression.queries import build_player_stats, has_activity, sum_daily_xp
from app.progression.rules import ACTIVITY_RULES, ActivityKind, Streak
from app.progression.schemas import BadgeSummary, Reward, SkillGain
from app.progression.weekly_scores import add_weekly_score
from app.users.ledger_totals import LedgerTotals
from app.users.models import User

KeyT = TypeVar("KeyT")

STREAK_KINDS = [kind for kind, rule in ACTIVITY_RULES.items() if rule.counts_for_streak]


@dataclass(frozen=True)
class RecordedActivity:
    user: User
    entry: LedgerEntry


activity_recorded = Signal[RecordedActivity]()


def record_activity(
    session: Session,
    user: User,
    kind: ActivityKind,
    ref_id: str,
    title: str,
    occurred_at: datetime,
    *,
    score: int | None = None,
    xp: int | None = None,
    coins: int | None = None,
    skills: Sequence[Skill] | None = None,
    certificate: BadgeSummary | None = None,
) -> Reward | None:
    """Record and pay an activity. Return None when `kind` pays once and `ref_id` was paid.

    `xp`, `coins` and `skills` override the reward table; the daily cap still applies. Teachers can
    see `title`, so it must not contain the student's private writing.
    """
    rule = ACTIVITY_RULES[kind]
    is_repeat = has_activity(session, user.id, kind, ref_id)
    if rule.pays_once and is_repeat:
        return None

    day = to_uk_date(occurred_at)
    xp = rule.xp if xp is None else xp
    coins = rule.coins if coins is None else coins
    if rule.daily_xp_cap is not None:
        remaining_xp = rule.daily_xp_cap - sum_daily_xp(session, user.id, kind, day)
        xp, coins = rules.apply_daily_cap(xp, coins, remaining_xp)
    if skills is None:
        skills = [rule.skill] if rule.skill else []
    entry = LedgerEntry(
        user_id=user.id,
        kind=kind,
        ref_id=ref_id,
        title=title[:TITLE_LENGTH],
        score=score,
        xp=xp,
        coins=coins,
        skill=skills[0] if skills else rule.skill,
        skill_xp=rules.split_skill_xp(xp, skills),
        occurred_at=occurred_at,
        occurred_on=day,
    )

    previous_level = rules.compute_level(user.xp)
    if rule.counts_for_streak:
        _update_streak(session, user, day)
    user.ledger_totals = _add_to_totals(user.ledger_totals, entry, is_repeat)
    _post_entry(session, user, entry)
    if rule.stamps_passport:
        _stamp_passport(session, entry)
    badges = award_reached_badges(session, user, entry)
    if certificate is not None and award_certificate(session, user, certificate, occurred_at):
        badges.insert(0, certificate)
    activity_recorded.send(session, RecordedActivity(user, entry))

    stats = build_player_stats(user, day)
    return Reward(
        xp=xp,
        coins=coins,
        skill_xp=[SkillGain(skill=skill, xp=share) for skill, share in entry.skill_xp.items()],
        level_reached=stats.level if stats.level > previous_level else None,
        badges=badges,
        stats=stats,
    )


def combine_rewards(*rewards: Reward | None) -> Reward | None:
    """Merge the rewards of one write, given in the order in which they were recorded."""
    paid_rewards = [reward for reward in rewards if reward is not None]
    if not paid_rewards:
        return None
    skill_xp: dict[Skill, int] = {}
    for reward in paid_rewards:
        for gain in reward.skill_xp:
            skill_xp[gain.skill] = skill_xp.get(gain.skill, 0) + gain.xp
    levels_reached = [reward.level_reached for reward in paid_rewards if reward.level_reached]
    return Reward(
        xp=sum(reward.xp for reward in paid_rewards),
        coins=sum(reward.coins for reward in paid_rewards),
        skill_xp=[SkillGain(skill=skill, xp=xp) for skill, xp in skill_xp.items()],
        level_reached=max(levels_reached, default=None),
        badges=[badge for reward in paid_rewards for badge in reward.badges],
        stats=paid_rewards[-1].stats,
    )


def spend_coins(
    session: Session, user: User, amount: int, title: str, occurred_at: datetime
) -> None:
    """Deduct `amount`, or raise ConflictError `not_enough_coins`."""
    if amount < 0:
        raise ValueError(f"amount must not be negative, got {amount}")
    if amount > user.coins:
        raise ConflictError("not_enough_coins", "You don't have enough coins for that yet.")
    entry = LedgerEntry(
        user_id=user.id,
        kind=ActivityKind.COINS_SPENT,
        ref_id="",
        title=title[:TITLE_LENGTH],
        xp=0,
        coins=-amount,
        skill_xp={},
        occurred_at=occurred_at,
        occurred_on=to_uk_date(occurred_at),
    )
    _post_entry(session, user, entry)


def _post_entry(session: Session, user: User, entry: LedgerEntry) -> None:
    session.add(entry)
    user.xp += entry.xp
    user.coins += entry.coins
    if entry.xp > 0:
        add_weekly_score(session, user, entry)


def _add_to_totals(totals: LedgerTotals, entry: LedgerEntry, is_repeat: bool) -> LedgerTotals:
    return LedgerTotals(
        skill_xp=_add_counts(totals.skill_xp, entry.skill_xp),
        entry_counts=_add_counts(totals.entry_counts, {entry.kind: 1}),
        distinct_counts=_add_counts(totals.distinct_counts, {entry.kind: 0 if is_repeat else 1}),
    )


def _add_counts(counts: dict[KeyT, int], increments: dict[KeyT, int]) -> dict[KeyT, int]:
    return counts | {key: counts.get(key, 0) + value for key, value in increments.items()}


def _update_streak(session: Session, user: User, day: date) -> None:
    streak = Streak(user.streak_days, user.last_active_date)
    earlier_days: set[date] = set()
    if rules.is_day_before_streak(streak, day):
        statement = select(LedgerEntry.occurred_on).where(
            LedgerEntry.user_id == user.id,
            LedgerEntry.occurred_on < day,
            LedgerEntry.kind.in_(STREAK_KINDS),
        )
        earlier_days = set(session.scalars(statement.distinct()))
    streak = rules.extend_streak(streak, day, earlier_days)
    user.streak_days = streak.day_count
    user.last_active_date = streak.last_active_date


def _stamp_passport(session: Session, entry: LedgerEntry) -> None:
    session.add(
        PassportEntry(
            user_id=entry.user_id,
            skill=entry.skill,
            source_kind=entry.kind,
            source_id=entry.ref_id,
            title=entry.title,
            occurred_on=entry.occurred_on,
        )
    )
