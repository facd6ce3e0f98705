from collections.abc import Iterator

import pytest
from fastapi.testclient import TestClient

from app.core.redis import get_redis
from app.core.settings import get_settings
from tests.support.client import UserClient
from tests.support.outages import reserve_closed_port
from tests.users.factories import PASSWORD


@pytest.fixture(autouse=True)
def unreachable_redis(database: None) -> Iterator[None]:
    with reserve_closed_port() as port, pytest.MonkeyPatch.context() as patch:
        patch.setattr(get_settings(), "redis_url", f"redis://127.0.0.1:{port}")
        get_redis.cache_clear()
        yield
    get_redis.cache_clear()


def test_a_student_can_sign_in(client: TestClient, student: UserClient) -> None:
    response = client.post("/auth/login", json={"email": student.user.email, "password": PASSWORD})

    assert response.status_code == 200


def test_a_student_still_earns_rewards(student: UserClient) -> None:
    assert student.post("/careers/paramedic/exploration").json()["reward"]["xp"] > 0


def test_the_api_stays_ready_and_reports_the_outage(client: TestClient) -> None:
    response = client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"isRedisReachable": False})
