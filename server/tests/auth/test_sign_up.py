from datetime import date
from typing import Any

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.users.models import User
from tests.schools.factories import create_school
from tests.support.clock import FakeClock
from tests.users.factories import BIRTH_DATE_AGE_12, BIRTH_DATE_AGE_15, PASSWORD, create_student


def sign_up(client: TestClient, birth_date: date = BIRTH_DATE_AGE_15, **fields: Any) -> Response:
    body = {"birthDate": birth_date.isoformat(), "password": PASSWORD, **fields}
    return client.post("/auth/signup", json=body)


def test_a_teenager_signs_up_with_an_email(client: TestClient) -> None:
    user = sign_up(client, email=" Sam@Example.com ").json()["user"]

    assert user["email"] == "sam@example.com"
    assert (user["role"], user["status"]) == ("student", "active")
    assert (user["isOnboarded"], user["isUnder13"]) == (False, False)


def test_a_12_year_old_cannot_continue_without_a_school_code_or_parent_consent(
    client: TestClient, session: Session
) -> None:
    response = sign_up(client, BIRTH_DATE_AGE_12, email="sam@example.com")

    assert response.status_code == 422
    assert response.json()["code"] == "school_code_or_consent_required"
    assert session.scalar(select(User)) is None


def test_a_12_year_old_with_a_school_code_plays_at_once_without_an_email(
    client: TestClient, session: Session
) -> None:
    create_school(session, code="AB3K9X")

    user = sign_up(client, BIRTH_DATE_AGE_12, schoolCode="ab3 k9x", username="Sam").json()["user"]

    assert (user["status"], user["email"], user["username"]) == ("active", None, "sam")
    assert user["school"]["code"] == "AB3K9X"


def test_a_10_year_old_is_turned_away(client: TestClient) -> None:
    response = sign_up(client, date(2016, 6, 1), email="a@example.com", parentEmail="b@example.com")

    assert response.json()["code"] == "too_young"


def test_an_unknown_school_code_is_refused(client: TestClient) -> None:
    response = sign_up(client, BIRTH_DATE_AGE_12, schoolCode="ZZZZZZ", username="sam")

    assert list(response.json()["fields"]) == ["schoolCode"]


def test_a_role_is_never_accepted(client: TestClient) -> None:
    response = sign_up(client, email="sam@example.com", role="teacher")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["role"])


def test_an_email_has_one_account(client: TestClient, session: Session) -> None:
    create_student(session, email="sam@example.com")

    assert sign_up(client, email="SAM@example.com").json()["code"] == "email_taken"


def test_a_username_is_unique_within_a_school_only(client: TestClient, session: Session) -> None:
    school, other_school = create_school(session), create_school(session)
    create_student(session, school_id=school.id, username="sam")

    assert sign_up(client, schoolCode=school.code, username="sam").status_code == 409
    assert sign_up(client, schoolCode=other_school.code, username="sam").status_code == 200


def test_each_invalid_field_gets_a_plain_message(client: TestClient) -> None:
    response = sign_up(client, email="sam", password="short")

    assert response.json()["fields"] == {
        "password": "Use at least 8 characters.",
        "email": "Enter an email address like name@example.com.",
    }


@pytest.mark.parametrize(
    ("today", "expected_band"),
    [
        ("2027-02-28", "too_young"),
        ("2027-03-01", "child"),
        ("2029-02-28", "child"),
        ("2029-03-01", "teen"),
    ],
)
def test_a_leap_day_birthday_falls_on_1_march(
    client: TestClient, clock: FakeClock, today: str, expected_band: str
) -> None:
    clock.set(f"{today}T12:00Z")

    response = client.post("/auth/age-check", json={"birthDate": "2016-02-29"})

    assert response.json() == {"band": expected_band}


def test_a_future_birth_date_is_refused(client: TestClient) -> None:
    response = client.post("/auth/age-check", json={"birthDate": "2030-01-01"})

    assert response.json()["code"] == "invalid_birth_date"


def test_a_school_code_finds_the_school(client: TestClient, session: Session) -> None:
    create_school(session, name="Harbour Academy", code="AB3K9X")

    school = client.post("/auth/school-lookup", json={"code": "ab3-k9x"}).json()

    assert (school["name"], school["code"]) == ("Harbour Academy", "AB3K9X")
