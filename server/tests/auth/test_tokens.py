from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy.orm import Session

from app.auth.schemas import SignInResponse
from tests.auth.factories import create_tokens
from tests.support.clock import FakeClock
from tests.users.factories import create_student


@pytest.fixture
def tokens(session: Session) -> SignInResponse:
    return create_tokens(session, create_student(session))


def refresh(client: TestClient, refresh_token: str) -> Response:
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def rotate_token(client: TestClient, refresh_token: str) -> str:
    return str(refresh(client, refresh_token).json()["refreshToken"])


def get_profile_status(client: TestClient, access_token: str) -> int:
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"}).status_code


def test_an_expired_access_token_is_replaced_by_a_refresh(
    client: TestClient, clock: FakeClock, tokens: SignInResponse
) -> None:
    clock.advance(minutes=15)

    new_token = refresh(client, tokens.refresh_token).json()["accessToken"]

    assert get_profile_status(client, tokens.access_token) == 401
    assert get_profile_status(client, new_token) == 200


def test_a_refresh_rotates_the_token(client: TestClient, tokens: SignInResponse) -> None:
    assert rotate_token(client, tokens.refresh_token) != tokens.refresh_token


def test_a_refresh_whose_response_was_lost_can_be_repeated_days_later(
    client: TestClient, clock: FakeClock, tokens: SignInResponse
) -> None:
    refresh(client, tokens.refresh_token)
    clock.advance(days=7)

    assert refresh(client, rotate_token(client, tokens.refresh_token)).status_code == 200


def test_five_refreshes_at_once_all_get_the_same_valid_token(
    client: TestClient, tokens: SignInResponse
) -> None:
    with ThreadPoolExecutor(5) as executor:
        (new_token,) = set(executor.map(rotate_token, [client] * 5, [tokens.refresh_token] * 5))

    assert refresh(client, new_token).status_code == 200


def test_reusing_a_superseded_token_ends_the_session(
    client: TestClient, tokens: SignInResponse
) -> None:
    current_token = rotate_token(client, rotate_token(client, tokens.refresh_token))

    assert refresh(client, tokens.refresh_token).status_code == 401
    assert refresh(client, current_token).status_code == 401


def test_signing_out_revokes_the_refresh_token(client: TestClient, tokens: SignInResponse) -> None:
    client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert refresh(client, tokens.refresh_token).status_code == 401


def test_an_idle_session_expires(
    client: TestClient, clock: FakeClock, tokens: SignInResponse
) -> None:
    clock.advance(days=90)

    assert refresh(client, tokens.refresh_token).status_code == 401


def test_the_two_kinds_of_token_are_not_interchangeable(
    client: TestClient, tokens: SignInResponse
) -> None:
    assert refresh(client, tokens.access_token).status_code == 401
    assert get_profile_status(client, tokens.refresh_token) == 401
