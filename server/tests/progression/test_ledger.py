from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.core.errors import ConflictError
from app.core.vocabulary import Skill
from app.progression.models import PassportEntry, UserBadge, WeeklyScore
from app.progression.queries import get_skill_xp
from app.progression.rules import ACTIVITY_RULES, ActivityKind
from app.progression.schemas import BadgeSummary, Reward
from app.progression.service import combine_rewards, record_activity, spend_coins
from app.users.models import User
from tests.support.clock import START_TIME
from tests.users.factories import create_student

GAME = ActivityKind.ARCADE_GAME_PLAYED
PROGRAMME = ActivityKind.PROGRAMME_COMPLETED


@pytest.fixture
def user(session: Session) -> User:
    return create_student(session)


def play_game(session: Session, user: User, xp: int, occurred_at: datetime = START_TIME) -> Reward:
    reward = record_activity(session, user, GAME, "who-am-i", "Who Am I", occurred_at, xp=xp)
    assert reward is not None
    return reward


def test_every_kind_has_a_rule() -> None:
    assert set(ACTIVITY_RULES) == set(ActivityKind)


def test_every_repeatable_source_of_xp_has_a_daily_cap() -> None:
    repeatable_rules = [rule for rule in ACTIVITY_RULES.values() if not rule.pays_once]

    assert all(rule.daily_xp_cap for rule in repeatable_rules if rule.xp > 0)


def test_a_kind_that_pays_once_pays_nothing_the_second_time(session: Session, user: User) -> None:
    record_activity(session, user, PROGRAMME, "nhs", "NHS", START_TIME)

    assert record_activity(session, user, PROGRAMME, "nhs", "NHS", START_TIME) is None
    assert user.xp == ACTIVITY_RULES[PROGRAMME].xp


def test_the_daily_cap_reduces_and_then_stops_xp(session: Session, user: User) -> None:
    assert [play_game(session, user, 150).xp for _ in range(3)] == [150, 50, 0]


def test_the_daily_cap_resets_on_the_next_uk_date(session: Session, user: User) -> None:
    play_game(session, user, 200)

    assert play_game(session, user, 20, START_TIME + timedelta(days=1)).xp == 20


def test_a_reward_reports_a_level_only_when_it_is_reached(session: Session, user: User) -> None:
    assert [play_game(session, user, xp).level_reached for xp in (99, 1, 1)] == [None, 2, None]


def test_skills_share_the_xp(session: Session, user: User) -> None:
    skills = [Skill.EMPATHY, Skill.TEAMWORK]
    record_activity(session, user, PROGRAMME, "nhs", "NHS", START_TIME, xp=101, skills=skills)

    skill_xp = get_skill_xp(user)

    assert (skill_xp[Skill.EMPATHY], skill_xp[Skill.TEAMWORK]) == (51, 50)


def test_a_programme_stamps_the_passport(session: Session, user: User) -> None:
    record_activity(session, user, PROGRAMME, "nhs", "NHS", START_TIME, skills=[Skill.EMPATHY])

    entry = session.scalars(select(PassportEntry)).one()

    assert (entry.skill, entry.title) == (Skill.EMPATHY, "NHS")


def test_a_certificate_is_stored_and_reported(session: Session, user: User) -> None:
    badge = BadgeSummary(id="certificate:nhs", name="NHS", description="Done.", art="scroll")

    reward = record_activity(session, user, PROGRAMME, "nhs", "NHS", START_TIME, certificate=badge)

    assert reward is not None
    assert badge in reward.badges
    assert session.get_one(UserBadge, (user.id, badge.id)).is_certificate


def test_a_badge_is_awarded_once_when_its_rule_is_met(session: Session, user: User) -> None:
    rewards = [play_game(session, user, 1, START_TIME + timedelta(days=day)) for day in range(4)]

    has_badge = [any(badge.id == "on-a-roll" for badge in reward.badges) for reward in rewards]

    assert has_badge == [False, False, True, False]


def test_weeks_start_on_monday_in_uk_time(session: Session, user: User) -> None:
    play_game(session, user, 10, datetime.fromisoformat("2027-03-28T22:30Z"))
    play_game(session, user, 20, datetime.fromisoformat("2027-03-28T23:30Z"))

    scores = {score.week_start: score.xp for score in session.scalars(select(WeeklyScore))}

    assert scores == {date(2027, 3, 22): 10, date(2027, 3, 29): 20}


def test_combined_rewards_add_up_and_keep_the_last_stats(session: Session, user: User) -> None:
    reward = combine_rewards(play_game(session, user, 100), None, play_game(session, user, 10))

    assert reward is not None
    assert (reward.xp, reward.level_reached, reward.stats.xp) == (110, 2, 110)


def test_coins_never_go_negative(session: Session) -> None:
    user = create_student(session, coins=10)
    spend_coins(session, user, 10, "Lamp", START_TIME)

    with pytest.raises(ConflictError, match="not_enough_coins"):
        spend_coins(session, user, 1, "Rug", START_TIME)
    assert user.coins == 0
