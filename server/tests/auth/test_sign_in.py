from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.auth.limits import FAILED_SIGN_INS_PER_ACCOUNT
from app.auth.models import DeviceSession
from app.users.models import User, UserStatus
from tests.schools.factories import create_school
from tests.support.clock import FakeClock
from tests.users.factories import PASSWORD, create_student

EMAIL = "sam@example.com"


@pytest.fixture(autouse=True)
def user(session: Session) -> User:
    school = create_school(session, code="AB3K9X")
    return create_student(session, email=EMAIL, username="sam", school_id=school.id)


def log_in(client: TestClient, email: str = EMAIL, password: str = PASSWORD) -> Response:
    return client.post("/auth/login", json={"email": email, "password": password})


def exhaust_attempts(client: TestClient) -> None:
    for _ in range(FAILED_SIGN_INS_PER_ACCOUNT.max_count):
        log_in(client, password="wrong")


def test_the_access_token_identifies_the_user(client: TestClient, user: User) -> None:
    token = log_in(client).json()["accessToken"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert profile["id"] == str(user.id)


def test_case_and_spaces_around_an_email_are_ignored(client: TestClient) -> None:
    assert log_in(client, " Sam@Example.com ").status_code == 200


def test_case_and_spaces_in_a_school_code_are_ignored(client: TestClient) -> None:
    body = {"schoolCode": "ab3 k9x", "username": " Sam", "password": PASSWORD}

    assert client.post("/auth/school-code", json=body).status_code == 200


def test_a_username_does_not_work_with_another_schools_code(
    client: TestClient, session: Session
) -> None:
    body = {"schoolCode": create_school(session).code, "username": "sam", "password": PASSWORD}

    assert client.post("/auth/school-code", json=body).status_code == 401


def test_a_wrong_password_and_an_unknown_email_look_the_same(client: TestClient) -> None:
    wrong_password, unknown_email = log_in(client, password="wrong"), log_in(client, "x@y.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


def test_a_disabled_account_gets_403_only_with_the_right_password(
    client: TestClient, session: Session, user: User
) -> None:
    user.status = UserStatus.DISABLED
    session.commit()

    assert log_in(client).status_code == 403
    assert log_in(client, password="wrong").status_code == 401


def test_repeated_failures_lock_the_account(client: TestClient) -> None:
    exhaust_attempts(client)

    response = log_in(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_the_lock_ends_with_its_window(client: TestClient, clock: FakeClock) -> None:
    exhaust_attempts(client)
    clock.advance(minutes=15)

    assert log_in(client).status_code == 200


def test_successful_sign_ins_are_not_counted(client: TestClient) -> None:
    attempt_count = FAILED_SIGN_INS_PER_ACCOUNT.max_count + 1

    assert {log_in(client).status_code for _ in range(attempt_count)} == {200}


def test_30_students_behind_one_address_all_sign_in_after_mistyping_twice(
    client: TestClient, session: Session
) -> None:
    emails = [str(create_student(session).email) for _ in range(30)]

    def mistype_then_log_in(email: str) -> int:
        log_in(client, email, "wrong")
        log_in(client, email, "wrong again")
        return log_in(client, email).status_code

    with ThreadPoolExecutor(len(emails)) as executor:
        assert set(executor.map(mistype_then_log_in, emails)) == {200}


def test_the_device_is_stored_with_the_session(client: TestClient, session: Session) -> None:
    device = {"model": "Pixel 8", "systemName": "Android", "systemVersion": "15"}

    client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD, "device": device})

    assert session.scalar(select(DeviceSession.device_description)) == "Pixel 8 Android 15"
