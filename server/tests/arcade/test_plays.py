from typing import Any
from uuid import uuid4

import pytest
from httpx2 import Response
from sqlalchemy.orm import Session

from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.users.factories import create_student

PLAYS_TO_REACH_CAP = 8


def post_play(
    student: UserClient, score: int, game_id: str = "higher-or-lower", **options: Any
) -> Response:
    return student.post("/arcade/plays", json={"gameId": game_id, "score": score}, **options)


def get_progress(student: UserClient) -> Any:
    return student.get("/arcade/progress").json()


def reach_daily_cap(student: UserClient) -> None:
    for _ in range(PLAYS_TO_REACH_CAP):
        post_play(student, 10)


def test_progress_starts_empty(student: UserClient) -> None:
    assert get_progress(student) == {
        "bestScores": {},
        "latestPlay": None,
        "xpToday": 0,
        "dailyXpCap": 200,
    }


@pytest.mark.parametrize(("score", "expected_xp"), [(0, 5), (5, 15), (10, 25), (50, 25)])
def test_xp_rises_with_the_score_up_to_the_target(
    student: UserClient, score: int, expected_xp: int
) -> None:
    assert post_play(student, score).json()["reward"]["xp"] == expected_xp


def test_play_pays_the_skill_of_its_game(student: UserClient) -> None:
    reward = post_play(student, 0, "sixty-second-ceo").json()["reward"]

    assert reward["skillXp"] == [{"skill": "leadership", "xp": 5}]


def test_response_includes_the_play_in_the_progress(student: UserClient) -> None:
    progress = post_play(student, 5).json()["progress"]

    assert progress["latestPlay"] == {"gameId": "higher-or-lower", "score": 5, "xp": 15}


def test_best_score_is_the_highest_of_each_game(student: UserClient) -> None:
    post_play(student, 7)
    post_play(student, 3)
    post_play(student, 150, "robot-route")

    assert get_progress(student)["bestScores"] == {"higher-or-lower": 7, "robot-route": 150}


def test_progress_excludes_other_students(
    student: UserClient, session: Session, sign_in: SignIn
) -> None:
    post_play(sign_in(create_student(session)), 7)

    assert get_progress(student)["bestScores"] == {}


@pytest.mark.parametrize(
    ("game_id", "score"),
    [
        ("higher-or-lower", -1),
        ("higher-or-lower", 51),
        ("salary-or-bluff", 105),
        ("market-stall", 10**20),
    ],
)
def test_impossible_score_is_refused(student: UserClient, game_id: str, score: int) -> None:
    response = post_play(student, score, game_id)

    assert (response.status_code, response.json()["code"]) == (422, "impossible_score")
    assert get_progress(student)["bestScores"] == {}


def test_unknown_game_is_refused(student: UserClient) -> None:
    assert post_play(student, 1, "pinball").status_code == 404


def test_replayed_write_pays_once(student: UserClient) -> None:
    key = uuid4()
    post_play(student, 10, key=key)
    post_play(student, 10, key=key)

    assert get_progress(student)["xpToday"] == 25


def test_play_over_the_daily_cap_keeps_its_score_and_pays_nothing(student: UserClient) -> None:
    reach_daily_cap(student)

    body = post_play(student, 20).json()

    assert (body["reward"]["xp"], body["reward"]["coins"]) == (0, 0)
    assert body["progress"]["bestScores"] == {"higher-or-lower": 20}


def test_daily_cap_resets_on_the_next_day(student: UserClient, clock: FakeClock) -> None:
    reach_daily_cap(student)
    clock.advance(days=1)

    assert post_play(student, 10).json()["progress"]["xpToday"] == 25
