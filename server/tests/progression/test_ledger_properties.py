"""Whatever a player does, in whatever order it arrives, the totals agree with the ledger."""

from collections import Counter
from contextlib import suppress
from datetime import timedelta

from hypothesis import given, settings, strategies
from sqlalchemy import select

from app.core.clock import to_uk_date
from app.core.errors import ConflictError
from app.progression.models import LedgerEntry, WeeklyScore
from app.progression.queries import get_skill_xp
from app.progression.rules import ACTIVITY_RULES, ActivityKind
from app.progression.service import record_activity, spend_coins
from tests.support.clock import START_TIME
from tests.users.factories import create_student

KINDS = [
    ActivityKind.ARCADE_GAME_PLAYED,
    ActivityKind.CAREER_EXPLORED,
    ActivityKind.APPRENTICESHIP_TRACKED,
    ActivityKind.PROGRAMME_COMPLETED,
    ActivityKind.COINS_SPENT,
]
ACTIONS = strategies.lists(
    strategies.tuples(
        strategies.sampled_from(KINDS),
        strategies.sampled_from(["first", "second", "third"]),
        strategies.integers(0, 5 * 24).map(lambda hours: START_TIME - timedelta(hours=hours)),
        strategies.integers(1, 150),
    ),
    min_size=5,
    max_size=20,
)
few_examples = settings(max_examples=20)


def apply_actions(session, actions):
    """Return a new student who has taken `actions`, and their ledger entries."""
    user = create_student(session)
    for kind, ref_id, occurred_at, amount in actions:
        if kind is ActivityKind.COINS_SPENT:
            with suppress(ConflictError):
                spend_coins(session, user, amount, "Lamp", occurred_at)
        else:
            record_activity(session, user, kind, ref_id, "Activity", occurred_at, xp=amount)
    session.commit()
    return user, session.scalars(select(LedgerEntry).filter_by(user_id=user.id)).all()


@few_examples
@given(ACTIONS)
def test_every_total_equals_the_sum_of_the_entries(session, actions):
    user, entries = apply_actions(session, actions)

    weekly_xp = session.scalars(select(WeeklyScore.xp).filter_by(user_id=user.id))
    skill_xp = sum((Counter(entry.skill_xp) for entry in entries), Counter())
    assert user.xp == sum(weekly_xp) == sum(entry.xp for entry in entries)
    assert user.coins == sum(entry.coins for entry in entries) >= 0
    assert Counter(get_skill_xp(user)) == skill_xp


@few_examples
@given(ACTIONS)
def test_the_stored_counts_equal_the_counts_of_the_entries(session, actions):
    user, entries = apply_actions(session, actions)
    session.refresh(user)

    activities = [(item.kind, item.ref_id) for item in entries if item.kind != "coins_spent"]
    assert user.ledger_totals.entry_counts == Counter(kind for kind, _ in activities)
    assert user.ledger_totals.distinct_counts == Counter(kind for kind, _ in set(activities))


@few_examples
@given(ACTIONS)
def test_nothing_is_paid_twice_or_above_its_daily_cap(session, actions):
    _, entries = apply_actions(session, actions * 2)

    for entry in entries:
        rule = ACTIVITY_RULES[entry.kind]
        same_kind = [other for other in entries if other.kind == entry.kind]
        if rule.pays_once and entry.xp > 0:
            assert [other for other in same_kind if other.ref_id == entry.ref_id] == [entry]
        if rule.daily_xp_cap is not None:
            same_day = [other for other in same_kind if other.occurred_on == entry.occurred_on]
            assert sum(other.xp for other in same_day) <= rule.daily_xp_cap


@few_examples
@given(ACTIONS)
def test_the_stored_streak_is_the_last_run_of_days_played(session, actions):
    game = ActivityKind.ARCADE_GAME_PLAYED
    user, _ = apply_actions(session, [(game, *action[1:]) for action in actions])

    days = {to_uk_date(occurred_at) for _, _, occurred_at, _ in actions}
    expected_count = 0
    while max(days) - timedelta(days=expected_count) in days:
        expected_count += 1
    assert (user.streak_days, user.last_active_date) == (expected_count, max(days))
