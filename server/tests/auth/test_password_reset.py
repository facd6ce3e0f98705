import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy.orm import Session

from app.users.models import User
from tests.auth.factories import create_tokens
from tests.support.clock import FakeClock
from tests.support.mail import get_link, get_queued_mail
from tests.users.factories import create_student

NEW_PASSWORD = "green-comet-teapot"


@pytest.fixture
def user(session: Session) -> User:
    return create_student(session)


@pytest.fixture
def link(client: TestClient, user: User) -> str:
    client.post("/auth/password-reset", json={"email": user.email})
    return get_link(get_queued_mail()[-1])


def submit_form(client: TestClient, link: str, confirmation: str = NEW_PASSWORD) -> Response:
    return client.post(link, data={"password": NEW_PASSWORD, "confirmation": confirmation})


def test_the_mailed_link_sets_a_new_password(client: TestClient, user: User, link: str) -> None:
    assert "New password" in client.get(link).text
    submit_form(client, link)

    response = client.post("/auth/login", json={"email": user.email, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_a_reset_signs_out_every_device(
    client: TestClient, session: Session, user: User, link: str
) -> None:
    tokens = create_tokens(session, user)

    submit_form(client, link)

    headers = {"Authorization": f"Bearer {tokens.access_token}"}
    body = {"refreshToken": tokens.refresh_token}
    assert client.get("/me", headers=headers).status_code == 401
    assert client.post("/auth/refresh", json=body).status_code == 401


def test_the_link_works_once(client: TestClient, link: str) -> None:
    assert [submit_form(client, link).status_code for _ in range(2)] == [200, 410]


def test_the_link_expires_after_an_hour(client: TestClient, clock: FakeClock, link: str) -> None:
    clock.advance(hours=1)

    assert submit_form(client, link).status_code == 410


def test_a_mistyped_confirmation_keeps_the_link_valid(client: TestClient, link: str) -> None:
    assert submit_form(client, link, "something else").status_code == 422
    assert submit_form(client, link).status_code == 200


def test_an_unknown_email_gets_the_same_answer_and_no_mail(client: TestClient) -> None:
    response = client.post("/auth/password-reset", json={"email": "nobody@example.com"})

    assert (response.status_code, get_queued_mail()) == (204, [])
