from sqlalchemy.orm import Session

from tests.support.client import SignIn, UserClient
from tests.users.factories import create_student, create_teacher


def test_stats_place_the_player_within_their_level(session: Session, sign_in: SignIn) -> None:
    stats = sign_in(create_student(session, xp=450)).get("/world").json()["stats"]

    assert (stats["level"], stats["levelStartXp"], stats["nextLevelXp"]) == (3, 400, 900)


def test_next_up_stays_the_same_between_visits(student: UserClient) -> None:
    assert student.get("/world").json()["nextUp"] == student.get("/world").json()["nextUp"]


def test_next_up_moves_on_once_its_career_is_explored(student: UserClient) -> None:
    target = student.get("/world").json()["nextUp"]["target"]

    student.post(f"/careers/{target['id']}/exploration")

    assert target["screen"] == "CareerProfile"
    assert student.get("/world").json()["nextUp"]["target"] != target


def test_staff_have_no_world(session: Session, sign_in: SignIn) -> None:
    assert sign_in(create_teacher(session)).get("/world").status_code == 403
