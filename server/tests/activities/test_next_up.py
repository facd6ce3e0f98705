from tests.activities.factories import complete_activity, start_activity
from tests.support.client import UserClient
from tests.support.clock import FakeClock


def find_suggested_activity_id(student: UserClient) -> str | None:
    target = student.get("/world").json()["nextUp"]["target"]
    return str(target["id"]) if target["screen"] == "TaskPlayer" else None


def test_the_latest_unfinished_activity_is_next(student: UserClient, clock: FakeClock) -> None:
    start_activity(student, "programme:nhs")
    clock.advance(minutes=5)
    start_activity(student, "lesson:brand")

    assert find_suggested_activity_id(student) == "lesson:brand"


def test_a_finished_programme_is_not_suggested(student: UserClient) -> None:
    complete_activity(student, "programme:nhs")

    assert find_suggested_activity_id(student) is None


def test_a_taster_day_is_not_suggested_before_it_opens(student: UserClient) -> None:
    complete_activity(student, "taster:law:1")

    assert find_suggested_activity_id(student) is None


def test_an_open_taster_day_is_next(student: UserClient, clock: FakeClock) -> None:
    complete_activity(student, "taster:law:1")
    clock.advance(days=1)

    assert find_suggested_activity_id(student) == "taster:law:2"
