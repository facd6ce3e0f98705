from typing import Any

from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy.orm import Session

from app.membership.service import pause_unconfirmed_children
from tests.classes.factories import Classroom, create_classroom
from tests.progression.factories import create_activity
from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.users.factories import BIRTH_DATE_AGE_12, PASSWORD


def sign_up(client: TestClient, code: str) -> Any:
    body = {"birthDate": "2014-06-01", "schoolCode": code, "username": "ivy", "password": PASSWORD}
    return client.post("/auth/signup", json=body).json()["user"]


def sign_in_with_code(client: TestClient, code: str) -> Response:
    body = {"schoolCode": code, "username": "ivy", "password": PASSWORD}
    return client.post("/auth/school-code", json=body)


def join_school(student: UserClient, code: str) -> Response:
    body = {"schoolCode": code, "firstName": "Ivy", "lastName": "Park"}
    return student.post("/membership", json=body)


def run_daily_job(session: Session, clock: FakeClock) -> None:
    pause_unconfirmed_children(session, clock.now())
    session.commit()


def get_status(student: UserClient) -> str:
    return str(student.get("/me").json()["status"])


def add_unconfirmed_child(classroom: Classroom, sign_in: SignIn) -> UserClient:
    return sign_in(classroom.add_student(birth_date=BIRTH_DATE_AGE_12, school_confirmed_at=None))


def test_a_class_code_signs_up_a_student_to_confirm(
    classroom: Classroom, client: TestClient
) -> None:
    sign_up(client, classroom.school_class.code.lower())

    (student,) = classroom.teacher.get(classroom.url).json()["unconfirmedStudents"]
    assert (student["name"], student["confirmBy"]) == ("ivy", "2027-01-27")


def test_sign_in_uses_the_schools_code_not_the_classs(
    classroom: Classroom, client: TestClient
) -> None:
    sign_up(client, classroom.school_class.code)

    assert sign_in_with_code(client, classroom.school.code).status_code == 200
    assert sign_in_with_code(client, classroom.school_class.code).status_code == 401


def test_the_schools_code_offers_the_student_to_its_teachers_only(
    session: Session, sign_in: SignIn, classroom: Classroom, client: TestClient
) -> None:
    other_school = create_classroom(session, sign_in)

    user = sign_up(client, classroom.school.code)

    assert len(classroom.teacher.get("/classes").json()["unassignedStudents"]) == 1
    assert other_school.teacher.get("/classes").json()["unassignedStudents"] == []
    assert other_school.confirm_student(user["id"]).status_code == 404


def test_an_existing_player_joins_unconfirmed(classroom: Classroom, student: UserClient) -> None:
    join_school(student, classroom.school_class.code)

    school = student.get("/membership").json()["school"]
    assert (school["className"], school["isConfirmed"]) == ("9 Oak", False)


def test_an_unknown_code_is_reported_beside_its_field(student: UserClient) -> None:
    assert "schoolCode" in join_school(student, "ZZZZZZ").json()["fields"]


def test_confirmation_opens_school_chat(classroom: Classroom, student: UserClient) -> None:
    join_school(student, classroom.school_class.code)
    rooms_before = student.get("/chat/rooms").json()

    classroom.confirm_student(student.user.id)

    assert student.get("/membership").json()["school"]["isConfirmed"]
    assert student.get("/chat/rooms").json() != rooms_before


def test_changing_class_keeps_the_confirmation_and_the_name(
    classroom: Classroom, other_classroom: Classroom, sign_in: SignIn
) -> None:
    student = sign_in(classroom.add_student("Sam", "Lee"))

    join_school(student, other_classroom.school_class.code)

    (row,) = other_classroom.teacher.get(other_classroom.url).json()["students"]
    assert row["name"] == "Sam Lee"


def test_changing_school_replaces_a_username_that_is_in_use(
    session: Session, classroom: Classroom, sign_in: SignIn
) -> None:
    new_school = create_classroom(session, sign_in)
    new_school.add_student(username="ivy")
    student = sign_in(classroom.add_student(email=None, username="ivy"))

    assert join_school(student, new_school.school.code).json()["username"] == "ivy2"


def test_an_unconfirmed_child_is_paused_after_14_days(
    session: Session, classroom: Classroom, sign_in: SignIn, clock: FakeClock
) -> None:
    child = add_unconfirmed_child(classroom, sign_in)

    statuses = []
    for day_count in (13, 1):
        clock.advance(days=day_count)
        run_daily_job(session, clock)
        statuses.append(get_status(child))

    assert statuses == ["active", "pending_consent"]


def test_an_unconfirmed_teenager_is_never_paused(
    session: Session, classroom: Classroom, sign_in: SignIn, clock: FakeClock
) -> None:
    student = sign_in(classroom.add_student(school_confirmed_at=None))
    clock.advance(days=30)

    run_daily_job(session, clock)

    assert get_status(student) == "active"


def test_changing_school_does_not_restart_the_14_days(
    session: Session, classroom: Classroom, sign_in: SignIn, clock: FakeClock
) -> None:
    child = add_unconfirmed_child(classroom, sign_in)
    clock.advance(days=13)
    join_school(child, create_classroom(session, sign_in).school.code)
    clock.advance(days=1)

    run_daily_job(session, clock)

    assert get_status(child) == "pending_consent"


def test_late_confirmation_resumes_a_child_with_nothing_lost(
    session: Session, classroom: Classroom, sign_in: SignIn, clock: FakeClock
) -> None:
    child = add_unconfirmed_child(classroom, sign_in)
    create_activity(session, child.user, xp=120)
    clock.advance(days=60)
    run_daily_job(session, clock)

    classroom.confirm_student(child.user.id)

    assert child.get("/world").json()["stats"]["xp"] == 120


def test_a_removed_child_can_sign_in_to_ask_a_parent(
    classroom: Classroom, client: TestClient
) -> None:
    user = sign_up(client, classroom.school_class.code)

    classroom.teacher.delete(f"/students/{user['id']}")

    profile = sign_in_with_code(client, classroom.school.code).json()["user"]
    assert profile["status"] == "pending_consent"


def test_a_removed_teenager_plays_on_without_the_school(
    classroom: Classroom, sign_in: SignIn
) -> None:
    student = sign_in(classroom.add_student())

    classroom.teacher.delete(f"/students/{student.user.id}")

    assert get_status(student) == "active"
    assert student.get("/membership").json()["school"] is None
