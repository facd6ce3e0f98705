from typing import Any
from uuid import UUID, uuid4

import pytest
from httpx2 import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.apprenticeships import tracker
from app.progression.models import LedgerEntry
from tests.support.client import SignIn, UserClient
from tests.users.factories import create_student

URL = "/apprenticeship-applications"
APPLICATION = {
    "reference": "ST0152",
    "title": "Apprentice electrician",
    "employer": "Bright Sparks",
    "stage": "interested",
    "closingDate": "2027-03-01",
    "notes": "",
}


def save_application(
    student: UserClient, application_id: UUID | None = None, **changes: str | None
) -> Response:
    return student.put(f"{URL}/{application_id or uuid4()}", json={**APPLICATION, **changes})


def list_applications(student: UserClient) -> Any:
    return student.get(URL).json()["items"]


def test_tracker_has_no_five_choice_limit(student: UserClient) -> None:
    for _ in range(6):
        save_application(student)

    assert len(list_applications(student)) == 6


def test_saving_again_changes_the_stage(student: UserClient) -> None:
    application_id = uuid4()
    save_application(student, application_id)

    save_application(student, application_id, stage="interview")

    assert [item["stage"] for item in list_applications(student)] == ["interview"]


def test_vacancy_outside_the_catalogue_can_be_tracked(student: UserClient) -> None:
    save_application(student, reference=None, title="Modern Apprenticeship in aquaculture")

    assert list_applications(student)[0]["title"] == "Modern Apprenticeship in aquaculture"


def test_each_standard_pays_once(student: UserClient) -> None:
    assert save_application(student).json()["reward"]["xp"] == 15
    assert save_application(student).json()["reward"] is None


def test_ledger_holds_none_of_the_students_words(session: Session, student: UserClient) -> None:
    save_application(student, reference=None, title="Private plan")

    assert session.scalars(select(LedgerEntry.title)).one() == "An apprenticeship"


def test_blank_employer_is_refused(student: UserClient) -> None:
    assert "employer" in save_application(student, employer="  ").json()["fields"]


def test_application_can_be_deleted(student: UserClient) -> None:
    application_id = uuid4()
    save_application(student, application_id)

    student.delete(f"{URL}/{application_id}")

    assert list_applications(student) == []


def test_another_student_cannot_change_an_application(
    session: Session, student: UserClient, sign_in: SignIn
) -> None:
    application_id = uuid4()
    save_application(student, application_id)

    save_application(sign_in(create_student(session)), application_id, stage="closed")

    assert list_applications(student)[0]["stage"] == "interested"


def test_full_tracker_refuses_a_new_application(
    student: UserClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(tracker, "MAX_APPLICATION_COUNT", 1)
    save_application(student)

    assert save_application(student).json()["code"] == "tracker_full"
