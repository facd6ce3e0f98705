from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.progression.models import LedgerEntry
from tests.support.client import SignIn, UserClient
from tests.support.clock import START_TIME
from tests.users.factories import create_student

URL = "/careers/paramedic/exploration"


def test_a_replay_returns_the_stored_response(student: UserClient) -> None:
    key = uuid4()

    first, replay = (student.post(URL, key=key).json() for _ in range(2))

    assert first["reward"] is not None
    assert replay == first


def test_a_claim_pays_once_across_concurrent_replays_and_a_new_key(student: UserClient) -> None:
    key = uuid4()
    with ThreadPoolExecutor(3) as executor:
        rewards = list(
            executor.map(lambda _: student.post(URL, key=key).json()["reward"], range(3))
        )
    student.post(URL)

    assert rewards == [rewards[0]] * 3
    assert student.get("/world").json()["stats"]["xp"] == rewards[0]["xp"]


def test_a_refused_write_does_not_use_up_its_key(student: UserClient) -> None:
    key = uuid4()
    student.post("/careers/wizard/exploration", key=key)

    assert student.post(URL, key=key).json()["reward"] is not None


def test_keys_belong_to_one_user(student: UserClient, session: Session, sign_in: SignIn) -> None:
    key = uuid4()
    student.post(URL, key=key)
    other_student = sign_in(create_student(session))

    other_student.post(URL, key=key)

    assert other_student.get("/world").json()["stats"]["xp"] > 0


def test_a_key_cannot_be_reused_for_another_operation(student: UserClient) -> None:
    key = uuid4()
    student.post(URL, key=key)

    assert student.delete(f"/pins/{uuid4()}", key=key).json()["code"] == "idempotency_key_reused"


def test_both_headers_are_required(client: TestClient, student: UserClient) -> None:
    response = client.post(URL, headers={"Authorization": f"Bearer {student.access_token}"})

    assert set(response.json()["fields"]) == {"Idempotency-Key", "Occurred-At"}


@pytest.mark.parametrize(
    ("device_time", "expected_age"),
    [
        ("2027-01-11T11:00:00.000+01:00", timedelta(days=2)),
        ("2026-01-13T10:00:00Z", timedelta(days=14)),
        ("0001-01-01T00:00:00+14:00", timedelta(days=14)),
        ("2028-01-13T10:00:00Z", timedelta()),
        ("Invalid Date", timedelta()),
    ],
)
def test_the_device_time_is_clamped_and_never_rejected(
    student: UserClient, session: Session, device_time: str, expected_age: timedelta
) -> None:
    student.post(URL, occurred_at=device_time)

    assert session.scalar(select(LedgerEntry.occurred_at)) == START_TIME - expected_age
