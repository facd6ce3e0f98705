from datetime import timedelta

from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.account.service import WRONG_PASSWORDS, purge_deleted_accounts
from app.users.models import User, UserStatus
from tests.support.client import SignIn, UserClient
from tests.support.clock import START_TIME
from tests.users.factories import PASSWORD, create_student


def request_deletion(user: UserClient, password: str = PASSWORD) -> Response:
    return user.post("/account/deletion", json={"password": password})


def post_login(client: TestClient, user: UserClient) -> Response:
    return client.post("/auth/login", json={"email": user.user.email, "password": PASSWORD})


def test_check_12_deletion_signs_out_and_refuses_a_later_sign_in(
    client: TestClient, student: UserClient
) -> None:
    refresh_token = post_login(client, student).json()["refreshToken"]

    request_deletion(student)

    assert student.get("/me").status_code == 401
    assert client.post("/auth/refresh", json={"refreshToken": refresh_token}).status_code == 401
    assert post_login(client, student).status_code == 403


def test_wrong_password_deletes_nothing(student: UserClient) -> None:
    assert request_deletion(student, "wrong").json()["code"] == "wrong_password"
    assert student.get("/me").status_code == 200


def test_wrong_passwords_are_limited(student: UserClient) -> None:
    for _ in range(WRONG_PASSWORDS.max_count):
        request_deletion(student, "wrong")

    assert request_deletion(student).status_code == 429


def test_account_that_waits_for_consent_can_be_deleted(session: Session, sign_in: SignIn) -> None:
    child = sign_in(create_student(session, status=UserStatus.PENDING_CONSENT))

    assert request_deletion(child).status_code == 204


def test_purge_deletes_only_accounts_that_are_due(session: Session, student: UserClient) -> None:
    request_deletion(student)
    active_user = create_student(session)
    recently_disabled_user = create_student(
        session, status=UserStatus.DISABLED, deletion_requested_at=START_TIME + timedelta(days=20)
    )

    purge_deleted_accounts(START_TIME + timedelta(days=29))

    assert set(session.scalars(select(User.id))) == {active_user.id, recently_disabled_user.id}
