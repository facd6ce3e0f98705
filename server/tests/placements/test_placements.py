from typing import Any
from uuid import UUID, uuid4

import pytest
from httpx2 import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.placements.schemas import MAX_PLACEMENT_COUNT
from app.progression.models import LedgerEntry, PassportEntry
from tests.support.client import SignIn, UserClient
from tests.users.factories import create_student

PLACEMENT_ID = uuid4()
PLACEMENT = {
    "organisation": "Siân & Co",
    "role": "Helping the florist",
    "startedOn": "2026-07-06",
    "dayCount": 5,
    "skill": "creativity",
    "reflection": "I made a window display.",
}


def save_placement(
    student: UserClient, placement_id: UUID = PLACEMENT_ID, **changes: Any
) -> Response:
    return student.put(f"/placements/{placement_id}", json=PLACEMENT | changes)


def list_passport_titles(session: Session) -> list[str]:
    return list(session.scalars(select(PassportEntry.title)))


def test_a_saved_placement_is_listed(student: UserClient) -> None:
    save_placement(student)

    assert student.get("/placements").json()["items"] == [{"id": str(PLACEMENT_ID), **PLACEMENT}]


def test_only_the_first_save_pays(student: UserClient) -> None:
    rewards = [save_placement(student).json()["reward"] for _ in range(2)]

    assert [reward is not None for reward in rewards] == [True, False]


def test_an_edit_updates_the_passport_entry(student: UserClient, session: Session) -> None:
    save_placement(student)
    save_placement(student, role="Deliveries")

    assert list_passport_titles(session) == ["Placement at Siân & Co: Deliveries"]


def test_deletion_removes_the_passport_entry(student: UserClient, session: Session) -> None:
    save_placement(student)
    student.delete(f"/placements/{PLACEMENT_ID}")

    assert list_passport_titles(session) == []


def test_the_ledger_holds_nothing_that_was_typed(student: UserClient, session: Session) -> None:
    save_placement(student)

    assert session.scalars(select(LedgerEntry.title)).all() == ["A real work placement"]


def test_another_student_cannot_delete_a_placement(
    student: UserClient, session: Session, sign_in: SignIn
) -> None:
    save_placement(student)
    sign_in(create_student(session)).delete(f"/placements/{PLACEMENT_ID}")

    assert student.get("/placements").json()["totalCount"] == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("organisation", "  "),
        ("startedOn", "2027-01-14"),
        ("startedOn", "1990-01-01"),
        ("dayCount", 0),
    ],
)
def test_an_invalid_field_is_named(student: UserClient, field: str, value: Any) -> None:
    assert list(save_placement(student, **{field: value}).json()["fields"]) == [field]


def test_a_full_log_refuses_another_placement(student: UserClient) -> None:
    for _ in range(MAX_PLACEMENT_COUNT):
        save_placement(student, uuid4())

    assert save_placement(student).json()["code"] == "placement_limit"
