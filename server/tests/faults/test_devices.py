"""A wrong device clock, two devices on one account, and a week offline."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest

from app.careers.service import list_careers
from app.progression.rules import ACTIVITY_RULES, ActivityKind
from tests.auth.factories import create_tokens
from tests.faults.device import EXPLORATION_XP

ARCADE_XP_CAP = ACTIVITY_RULES[ActivityKind.ARCADE_GAME_PLAYED].daily_xp_cap
YEAR = timedelta(days=365)


@pytest.fixture
def career_ids(session):
    return [career.id for career in list_careers(session)[:7]]


def explore_career(student, career_id, **options):
    return student.post(f"/careers/{career_id}/exploration", **options).raise_for_status()


def play_game(student, **options):
    body = {"gameId": "higher-or-lower", "score": 20}
    return student.post("/arcade/plays", json=body, **options).json()["reward"]["xp"]


def save_statement(student, text):
    content = {"motivation": text, "studies": "", "experience": ""}
    return student.put("/statement", json={"content": content, "baseRevision": 0})


def get_stats(student):
    return student.get("/world").json()["stats"]


@pytest.mark.parametrize("clock_error", [YEAR, -YEAR])
def test_a_clock_a_year_out_loses_no_xp(student, clock, clock_error):
    explore_career(student, "nurse", occurred_at=clock.now() + clock_error)

    assert get_stats(student)["xp"] == EXPLORATION_XP


@pytest.mark.parametrize("clock_error", [YEAR, -YEAR])
def test_a_clock_a_year_out_keeps_the_streak(student, clock, career_ids, clock_error):
    for career_id in career_ids[:3]:
        clock.advance(days=1)
        device_time = clock.now() + clock_error
        headers = {"Sent-At": device_time.isoformat()}
        explore_career(student, career_id, occurred_at=device_time, headers=headers)

    assert get_stats(student)["streakDays"] == 3


@pytest.mark.parametrize("clock_error", [YEAR, -YEAR])
def test_a_clock_a_year_out_keeps_offline_days_apart(student, clock, career_ids, clock_error):
    sent_at = clock.now() + clock_error
    for day_count, career_id in enumerate(career_ids[:3]):
        occurred_at = sent_at - timedelta(days=day_count)
        headers = {"Sent-At": sent_at.isoformat()}
        explore_career(student, career_id, occurred_at=occurred_at, headers=headers)

    assert get_stats(student)["streakDays"] == 3


@pytest.mark.parametrize("clock_error", [YEAR, -YEAR])
def test_changing_a_wrong_clock_does_not_reset_the_daily_cap(student, clock, clock_error):
    device_times = [clock.now() + clock_error + timedelta(days=index) for index in range(12)]

    assert sum(play_game(student, occurred_at=time) for time in device_times) == ARCADE_XP_CAP


def test_two_devices_that_finish_the_same_activities_are_paid_once(student, career_ids):
    def send_queue(queue):
        for career_id in queue:
            explore_career(student, career_id)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(send_queue, [career_ids, career_ids[::-1]]))

    assert get_stats(student)["xp"] == len(career_ids) * EXPLORATION_XP


def test_two_devices_share_one_daily_cap(student):
    with ThreadPoolExecutor(2) as executor:
        paid_xp = sum(executor.map(lambda _: play_game(student), range(12)))

    assert paid_xp == get_stats(student)["xp"] == ARCADE_XP_CAP


def test_one_of_two_simultaneous_edits_is_stored_and_the_other_is_told(student):
    texts = ["From the phone", "From the tablet"]
    with ThreadPoolExecutor(2) as executor:
        statuses = list(executor.map(lambda text: save_statement(student, text).status_code, texts))

    assert sorted(statuses) == [200, 409]
    assert student.get("/statement").json()["content"]["motivation"] == texts[statuses.index(200)]


def test_a_session_survives_a_week_offline(client, session, student, clock):
    refresh_token = create_tokens(session, student.user).refresh_token
    clock.advance(days=7)

    assert client.post("/auth/refresh", json={"refreshToken": refresh_token}).status_code == 200


def test_a_week_of_queued_writes_is_paid_once_and_makes_a_streak(student, clock, career_ids):
    queue = []
    for career_id in career_ids:
        clock.advance(days=1)
        queue.append((career_id, uuid4(), clock.now()))

    # The app is killed before it records the responses, so it sends the queue again.
    for career_id, key, occurred_at in queue * 2:
        explore_career(student, career_id, key=key, occurred_at=occurred_at)

    stats = get_stats(student)
    assert (stats["xp"], stats["streakDays"]) == (7 * EXPLORATION_XP, 7)


def test_each_offline_day_has_its_own_daily_cap(student, clock):
    device_times = [clock.now() - timedelta(days=age) for age in (6, 5) for _ in range(12)]

    assert sum(play_game(student, occurred_at=time) for time in device_times) == 2 * ARCADE_XP_CAP
