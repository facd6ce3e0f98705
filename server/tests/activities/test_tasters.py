from datetime import timedelta

import pytest
from sqlalchemy.orm import Session

from app.progression.queries import get_recorded_ref_ids
from app.progression.rules import ActivityKind
from tests.activities.factories import complete_activity, get_state, submit_answers
from tests.support.client import UserClient
from tests.support.clock import FakeClock

DAY_1, DAY_2, DAY_3 = (f"taster:medicine:{number}" for number in (1, 2, 3))


def is_open(student: UserClient, activity_id: str) -> bool:
    return student.get(f"/activities/{activity_id}").status_code == 200


def test_every_taster_can_be_played_to_the_end(
    student: UserClient, clock: FakeClock, session: Session
) -> None:
    tasters = student.get("/tasters").json()["items"]

    for day_index in range(5):
        for taster in tasters:
            assert complete_activity(student, taster["days"][day_index]["id"]).is_success
        clock.advance(days=1)

    completed_ids = get_recorded_ref_ids(session, student.user.id, ActivityKind.TASTER_COMPLETED)
    assert completed_ids == {"medicine", "law", "engineering", "psychology", "computer-science"}


def test_one_day_does_not_complete_the_taster(student: UserClient, session: Session) -> None:
    complete_activity(student, DAY_1)

    assert not get_recorded_ref_ids(session, student.user.id, ActivityKind.TASTER_COMPLETED)


@pytest.mark.parametrize(
    ("finished_at", "expected_opening"),
    [
        pytest.param("2027-01-13T16:00Z", "2027-01-14T00:00:00Z", id="winter"),
        pytest.param("2027-06-15T15:00Z", "2027-06-15T23:00:00Z", id="summer"),
        pytest.param("2027-06-15T23:30Z", "2027-06-16T23:00:00Z", id="just after UK midnight"),
        pytest.param("2027-10-30T23:30Z", "2027-11-01T00:00:00Z", id="25-hour day"),
    ],
)
def test_the_next_day_opens_at_uk_midnight(
    student: UserClient, clock: FakeClock, finished_at: str, expected_opening: str
) -> None:
    clock.set(finished_at)
    complete_activity(student, DAY_1)
    assert get_state(student, DAY_1)["nextOpensAt"] == expected_opening

    clock.set(expected_opening)
    assert is_open(student, DAY_2)
    clock.advance(seconds=-1)
    assert not is_open(student, DAY_2)


def test_a_device_in_tokyo_does_not_open_the_next_day(
    student: UserClient, clock: FakeClock
) -> None:
    clock.set("2027-01-13T16:00Z")
    complete_activity(student, DAY_1)

    response = submit_answers(student, DAY_2, [], occurred_at="2027-01-14T01:00:00+09:00")

    assert response.json()["code"] == "taster_day_locked"


def test_a_backdated_completion_does_not_open_the_next_day(
    student: UserClient, clock: FakeClock
) -> None:
    complete_activity(student, DAY_1, occurred_at=clock.now() - timedelta(days=3))

    assert not is_open(student, DAY_2)


def test_a_day_cannot_be_skipped(student: UserClient, clock: FakeClock) -> None:
    complete_activity(student, DAY_1)
    clock.advance(days=10)

    assert not is_open(student, DAY_3)


def test_replaying_a_day_does_not_lock_the_next(student: UserClient, clock: FakeClock) -> None:
    complete_activity(student, DAY_1)
    clock.advance(days=1)
    complete_activity(student, DAY_1)

    assert is_open(student, DAY_2)
