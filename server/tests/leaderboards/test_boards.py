from datetime import datetime
from typing import Any

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session
from starlette.websockets import WebSocketDisconnect

from app.core.redis import build_key, get_redis
from app.core.vocabulary import Region
from app.leaderboards import cache
from app.progression.rules import ActivityKind
from app.users.models import User
from tests.classes.factories import Classroom
from tests.progression.factories import create_activity
from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.support.sockets import open_socket
from tests.support.sql import count_statements
from tests.users.factories import create_student


def create_player(session: Session, xp: int, **columns: Any) -> User:
    player = create_student(session, **columns)
    create_activity(session, player, xp=xp)
    return player


def get_board(student: UserClient, board: str = "region") -> Any:
    return student.get(f"/leaderboards/{board}").json()


def get_scores(student: UserClient, board: str = "region") -> list[int]:
    return [player["score"] for player in get_board(student, board)["players"]]


def test_ties_share_a_rank_in_a_stable_order(session: Session, student: UserClient) -> None:
    for xp in (90, 40, 120, 90):
        create_player(session, xp)

    reads = [get_board(student)["players"] for _ in range(3)]

    assert [player["rank"] for player in reads[0]] == [1, 2, 2, 4]
    assert reads[0] == reads[1] == reads[2]


def test_the_week_ends_at_uk_midnight_after_the_clocks_change(
    session: Session, student: UserClient, clock: FakeClock
) -> None:
    for time, xp in (("2027-03-28T22:30Z", 70), ("2027-03-28T23:30Z", 20)):
        create_activity(session, student.user, occurred_at=datetime.fromisoformat(time), xp=xp)
    clock.set("2027-03-29T08:00Z")

    board = get_board(student)

    assert (board["lastWeekWinner"]["score"], board["viewer"]["score"]) == (70, 20)
    assert board["resetsAt"] == "2027-04-04T23:00:00Z"


def test_a_player_below_the_top_50_gets_their_own_rank(
    session: Session, student: UserClient
) -> None:
    for xp in range(20, 72):
        create_player(session, xp)
    create_activity(session, student.user, xp=10)

    board = get_board(student)

    assert (len(board["players"]), board["viewer"]["rank"]) == (50, 53)


def test_a_row_identifies_a_player_by_display_name_and_avatar_only(
    session: Session, student: UserClient
) -> None:
    create_player(session, 10)

    (player,) = get_board(student)["players"]

    assert set(player) == {"rank", "displayName", "avatar", "score", "isViewer"}


def test_house_points_are_the_sum_of_members_xp(session: Session, student: UserClient) -> None:
    for house_id, xp in ((1, 30), (3, 25), (3, 20)):
        create_player(session, xp, house_id=house_id)

    totals = get_board(student, "house")["houseCup"]["totals"]

    assert [(total["houseId"], total["xp"]) for total in totals] == [
        (3, 45),
        (1, 30),
        (2, 0),
        (4, 0),
    ]


def test_a_new_week_shows_last_weeks_winning_house(
    session: Session, student: UserClient, clock: FakeClock
) -> None:
    create_player(session, 25, house_id=3)
    clock.advance(weeks=1)

    cup = get_board(student, "house")["houseCup"]

    assert [total["houseId"] for total in cup["lastWeekWinners"]] == [3]
    assert {total["xp"] for total in cup["totals"]} == {0}


def test_last_weeks_tie_is_reported(
    session: Session, student: UserClient, clock: FakeClock
) -> None:
    for xp in (50, 50, 10):
        create_player(session, xp)
    clock.advance(weeks=1)

    assert get_board(student)["lastWeekWinner"]["winnerCount"] == 2


def test_a_hidden_player_is_unlisted_but_scores_for_the_house(
    session: Session, student: UserClient
) -> None:
    create_activity(session, student.user, xp=40)

    student.patch("/account/settings", json={"isHiddenFromLeaderboards": True})

    board = get_board(student, "house")
    assert board["players"] == []
    assert board["viewer"] == {"rank": None, "score": 40, "isHidden": True}
    assert board["houseCup"]["totals"][0]["xp"] == 40


def test_a_region_lists_only_its_players(session: Session, student: UserClient) -> None:
    create_player(session, 10)
    create_player(session, 99, region_code=Region.WALES)

    assert get_scores(student) == [10]


def test_a_school_lists_a_student_once_confirmed(
    session: Session, classroom: Classroom, sign_in: SignIn
) -> None:
    viewer = sign_in(classroom.add_student())
    newcomer = classroom.add_student(school_confirmed_at=None)
    create_activity(session, newcomer, xp=30)
    create_player(session, 99)
    scores_before = get_scores(viewer, "school")

    classroom.confirm_student(newcomer.id)

    assert (scores_before, get_scores(viewer, "school")) == ([], [30])


def test_the_school_board_says_why_it_is_closed(
    classroom: Classroom, sign_in: SignIn, student: UserClient
) -> None:
    newcomer = sign_in(classroom.add_student(school_confirmed_at=None))

    assert get_board(student, "school")["status"] == "no_group"
    assert get_board(newcomer, "school")["status"] == "unconfirmed"


def test_the_statement_board_counts_challenge_items(session: Session, student: UserClient) -> None:
    create_player(session, 500)
    for _ in range(2):
        create_activity(session, student.user, ActivityKind.STATEMENT_CHALLENGE_ITEM)

    assert get_scores(student, "statement") == [2]


def test_another_houses_xp_reaches_an_open_house_board(
    session: Session, client: TestClient, student: UserClient
) -> None:
    with open_socket(client, "/leaderboards/house/socket", student.access_token) as socket:
        create_player(session, 10, house_id=4)

        assert socket.receive_json() == {"type": "leaderboard_changed"}


def test_staff_cannot_watch_a_board(client: TestClient, classroom: Classroom) -> None:
    with (
        pytest.raises(WebSocketDisconnect) as refusal,
        open_socket(client, "/leaderboards/house/socket", classroom.teacher.access_token),
    ):
        pass

    assert refusal.value.code == 4403


class TestLargeBoard:
    @pytest.fixture(autouse=True)
    def create_cached_board(
        self, monkeypatch: pytest.MonkeyPatch, session: Session, student: UserClient
    ) -> None:
        monkeypatch.setattr(cache, "MIN_CACHED_PLAYER_COUNT", 1)
        create_player(session, 50)
        get_board(student)
        get_redis().persist(build_key("leaderboard:region:north_west:2027-01-11:fresh"))

    def test_takes_two_statements(self, student: UserClient) -> None:
        assert count_statements(lambda: get_board(student)) == 2

    def test_shows_the_viewers_own_score_at_once(
        self, session: Session, student: UserClient
    ) -> None:
        create_activity(session, student.user, xp=20)

        assert get_board(student)["viewer"] == {"rank": 2, "score": 20, "isHidden": False}

    def test_is_recomputed_after_its_max_age(self, session: Session, student: UserClient) -> None:
        create_player(session, 20)

        get_redis().delete(build_key("leaderboard:region:north_west:2027-01-11:fresh"))

        assert get_scores(student) == [50, 20]
