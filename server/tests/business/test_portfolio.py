from typing import Any
from uuid import uuid4

import pytest
from httpx2 import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.business.schemas import MonthReport
from app.progression.models import PassportEntry
from tests.support.client import SignIn, UserClient
from tests.users.factories import create_student

URL = "/business"
BUSINESS_ID = str(uuid4())
MONTH_XP = 10
DECISION = {
    "price": 22,
    "orderCount": 80,
    "marketingSpend": 200,
    "staffCount": 0,
    "eventChoice": "decline",
}
MONTH = {field.alias: 1 for field in MonthReport.model_fields.values()} | {"decision": DECISION}


def build_business(month_count: int = 0, **overrides: Any) -> dict[str, Any]:
    return {
        "id": BUSINESS_ID,
        "seed": 7,
        "ideaId": "tshirts",
        "name": "Siân's Tees",
        "brand": None,
        "brandScore": 0,
        "brandTestCount": 0,
        "isBrandLaunched": False,
        "rounds": [],
        "months": [MONTH] * month_count,
        "cash": 2000,
    } | overrides


def build_past_business(month_count: int) -> dict[str, Any]:
    return {
        "id": BUSINESS_ID,
        "ideaId": "tshirts",
        "name": "Tees",
        "outcome": "failed",
        "brandTestCount": 0,
        "roundCount": 0,
        "monthCount": month_count,
        "founderValue": 0,
    }


def save_portfolio(
    student: UserClient,
    current: dict[str, Any] | None,
    base_revision: int = 0,
    past: list[dict[str, Any]] | None = None,
) -> Response:
    content = {"current": current, "past": past or []}
    return student.put(URL, json={"content": content, "baseRevision": base_revision})


def test_new_student_has_an_empty_portfolio(student: UserClient) -> None:
    assert student.get(URL).json() == {"content": {"current": None, "past": []}, "revision": 0}


def test_saved_business_is_read_back(student: UserClient) -> None:
    save_portfolio(student, build_business(month_count=2))

    assert student.get(URL).json()["content"]["current"] == build_business(month_count=2)


def test_portfolio_is_private(student: UserClient, session: Session, sign_in: SignIn) -> None:
    save_portfolio(student, build_business())

    assert sign_in(create_student(session)).get(URL).json()["content"]["current"] is None


def test_save_from_an_old_revision_conflicts(student: UserClient) -> None:
    save_portfolio(student, build_business())

    assert save_portfolio(student, build_business(1)).json()["code"] == "revision_conflict"


def test_one_save_pays_every_step_taken_offline(student: UserClient) -> None:
    funding_round = {"responses": [], "isClosed": True, "deal": None}
    business = build_business(3, brandTestCount=2, rounds=[funding_round])

    assert save_portfolio(student, business).json()["reward"]["xp"] == 30 + 50 + 3 * MONTH_XP


def test_later_save_pays_only_the_new_month(student: UserClient) -> None:
    save_portfolio(student, build_business(3))

    assert save_portfolio(student, build_business(4), 1).json()["reward"]["xp"] == MONTH_XP


def test_month_replayed_after_a_rollback_is_not_paid_again(student: UserClient) -> None:
    save_portfolio(student, build_business(3))
    save_portfolio(student, build_business(1), 1)

    assert save_portfolio(student, build_business(3), 2).json()["reward"] is None


def test_business_that_ended_offline_is_paid(student: UserClient) -> None:
    response = save_portfolio(student, None, past=[build_past_business(2)])

    assert response.json()["reward"]["xp"] == 2 * MONTH_XP


def test_archived_business_is_not_paid_again(student: UserClient) -> None:
    save_portfolio(student, build_business(2))

    assert save_portfolio(student, None, 1, [build_past_business(2)]).json()["reward"] is None


def test_months_are_capped_each_day(student: UserClient) -> None:
    assert save_portfolio(student, build_business(20)).json()["reward"]["xp"] == 120


@pytest.mark.parametrize(("cash", "expected_kinds"), [(0, ["business_completed"]), (-1, [])])
def test_two_solvent_years_add_a_passport_entry(
    student: UserClient, session: Session, cash: int, expected_kinds: list[str]
) -> None:
    save_portfolio(student, build_business(24, cash=cash))

    assert list(session.scalars(select(PassportEntry.source_kind))) == expected_kinds


@pytest.mark.parametrize(
    "overrides",
    [{"month_count": 25}, {"name": "a" * 25}, {"cash": 10**12}, {"notes": "x"}, {"ideaId": "x"}],
)
def test_out_of_bounds_business_is_refused(student: UserClient, overrides: dict[str, Any]) -> None:
    assert save_portfolio(student, build_business(**overrides)).status_code == 422


def test_eleventh_past_business_is_refused(student: UserClient) -> None:
    assert save_portfolio(student, None, past=[build_past_business(1)] * 11).status_code == 422
