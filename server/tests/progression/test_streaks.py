from datetime import date, timedelta

from hypothesis import given, strategies
from sqlalchemy.orm import Session

from app.progression.rules import Streak, extend_streak
from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.users.factories import create_student

CAREER_IDS = ("paramedic", "nurse", "care-worker", "software-developer")
SUNDAY, MONDAY, TUESDAY, WEDNESDAY = (date(2027, 1, day) for day in range(10, 14))


def play_at(student: UserClient, *times: str | date) -> None:
    """Complete one activity at each time. A date means 09:00 on that day."""
    for career_id, time in zip(CAREER_IDS, times, strict=False):
        occurred_at = time if isinstance(time, str) else f"{time}T09:00Z"
        student.post(f"/careers/{career_id}/exploration", occurred_at=occurred_at)


def get_streak_days(student: UserClient) -> int:
    return int(student.get("/world").json()["stats"]["streakDays"])


def test_a_streak_of_4_yesterday_becomes_5_today(session: Session, sign_in: SignIn) -> None:
    student = sign_in(create_student(session, streak_days=4, last_active_date=TUESDAY))

    play_at(student, WEDNESDAY)

    assert get_streak_days(student) == 5


def test_the_streak_restarts_at_1_after_two_days_away(session: Session, sign_in: SignIn) -> None:
    student = sign_in(create_student(session, streak_days=4, last_active_date=SUNDAY))

    play_at(student, WEDNESDAY)

    assert get_streak_days(student) == 1


def test_a_lapsed_streak_shows_as_0(session: Session, sign_in: SignIn) -> None:
    student = sign_in(create_student(session, streak_days=4, last_active_date=MONDAY))

    assert get_streak_days(student) == 0


def test_the_25_hour_day_when_clocks_go_back_counts_once(
    session: Session, sign_in: SignIn, clock: FakeClock
) -> None:
    student = sign_in(create_student(session, streak_days=4, last_active_date=date(2027, 10, 30)))
    clock.set("2027-10-31T23:45Z")

    play_at(student, "2027-10-30T23:30Z", "2027-10-31T23:30Z")

    assert get_streak_days(student) == 5


def test_two_offline_days_synced_with_a_third_add_3(session: Session, sign_in: SignIn) -> None:
    student = sign_in(create_student(session, streak_days=4, last_active_date=SUNDAY))

    play_at(student, MONDAY, TUESDAY, WEDNESDAY)

    assert get_streak_days(student) == 7


def test_late_activity_from_another_device_repairs_a_gap(student: UserClient) -> None:
    play_at(student, SUNDAY, WEDNESDAY, MONDAY, TUESDAY)

    assert get_streak_days(student) == 4


@given(strategies.lists(strategies.integers(0, 14), min_size=1))
def test_the_streak_does_not_depend_on_arrival_order(day_offsets: list[int]) -> None:
    days = [SUNDAY + timedelta(days=offset) for offset in day_offsets]
    streak = Streak(0, None)
    for index, day in enumerate(days):
        streak = extend_streak(streak, day, days[:index])

    expected_count = 0
    while max(days) - timedelta(days=expected_count) in days:
        expected_count += 1
    assert streak == Streak(expected_count, max(days))
