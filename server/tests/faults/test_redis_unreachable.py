from collections.abc import Iterator

import pytest
from fastapi.testclient import TestClient

from app.auth.limits import FAILED_SIGN_INS_PER_ACCOUNT
from app.core.redis import get_redis
from app.core.settings import get_settings
from tests.support.client import UserClient
from tests.support.clock import FakeClock
from tests.support.outages import reserve_closed_port
from tests.users.factories import PASSWORD


@pytest.fixture(autouse=True)
def unreachable_redis(database: None) -> Iterator[None]:
    with reserve_closed_port() as port, pytest.MonkeyPatch.context() as patch:
        patch.setattr(get_settings(), "redis_url", f"redis://127.0.0.1:{port}")
        get_redis.cache_clear()
        yield
    get_redis.cache_clear()


def attempt_sign_in(client: TestClient, student: UserClient, password: str = PASSWORD) -> int:
    body = {"email": student.user.email, "password": password}
    return client.post("/auth/login", json=body).status_code


def exhaust_sign_in_limit(client: TestClient, student: UserClient) -> None:
    for _ in range(FAILED_SIGN_INS_PER_ACCOUNT.max_count):
        attempt_sign_in(client, student, "wrong-password")


def test_a_student_can_sign_in(client: TestClient, student: UserClient) -> None:
    assert attempt_sign_in(client, student) == 200


def test_the_sign_in_limit_of_an_account_holds(client: TestClient, student: UserClient) -> None:
    exhaust_sign_in_limit(client, student)

    assert attempt_sign_in(client, student) == 429


def test_the_sign_in_limit_ends_with_its_window(
    client: TestClient, student: UserClient, clock: FakeClock
) -> None:
    exhaust_sign_in_limit(client, student)
    clock.advance(minutes=15)

    assert attempt_sign_in(client, student) == 200


def test_a_student_still_earns_rewards(student: UserClient) -> None:
    assert student.post("/careers/paramedic/exploration").json()["reward"]["xp"] > 0


def test_the_api_stays_ready_and_reports_the_outage(client: TestClient) -> None:
    response = client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"isRedisReachable": False})
