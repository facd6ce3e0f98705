from datetime import date, timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy.orm import Session

from app.progression.rules import ActivityKind
from app.quests.content import QUESTS
from app.quests.rules import History, select_daily_quests
from app.users.ledger_totals import LedgerTotals
from tests.progression.factories import create_activity
from tests.quests.factories import get_quest, list_quests
from tests.support.client import UserClient
from tests.support.clock import START_TIME, FakeClock


def finish_first_quest(session: Session, student: UserClient) -> dict[str, Any]:
    quest = list_quests(student, "daily")[0]
    definition = next(
        item for item in QUESTS.get(session).daily_quests if item.title == quest["title"]
    )
    for goal in definition.goals:
        for _ in range(goal.count):
            create_activity(session, student.user, goal.kind, goal.ref_id)
    return quest


def collect_goal_kinds(session: Session, history: History) -> set[ActivityKind]:
    catalogue, user_id = QUESTS.get(session), uuid4()
    days = [date(2027, 1, 1) + timedelta(days=offset) for offset in range(365)]
    return {
        quest.goals[0].kind
        for day in days
        for quest in select_daily_quests(catalogue, history, user_id, day)
    }


def test_the_pool_has_at_least_20_quests(session: Session) -> None:
    assert len(QUESTS.get(session).daily_quests) >= 20


def test_a_day_has_three_quests_in_different_districts(student: UserClient) -> None:
    districts = [quest["goals"][0]["district"] for quest in list_quests(student, "daily")]

    assert len(districts) == len(set(districts)) == 3


def test_playing_does_not_change_the_days_quests(session: Session, student: UserClient) -> None:
    expected_ids = [quest["id"] for quest in list_quests(student, "daily")]

    finish_first_quest(session, student)
    create_activity(session, student.user, ActivityKind.PET_ADOPTED)

    assert [quest["id"] for quest in list_quests(student, "daily")] == expected_ids


def test_quests_change_at_uk_midnight_in_summer(student: UserClient, clock: FakeClock) -> None:
    clock.set("2027-06-01T23:00Z")

    assert list_quests(student, "daily")[0]["id"].startswith("daily:2027-06-02:")


def test_yesterdays_work_does_not_count(
    session: Session, student: UserClient, clock: FakeClock
) -> None:
    finish_first_quest(session, student)
    clock.advance(days=1)

    assert [quest["goals"][0]["progress"] for quest in list_quests(student, "daily")] == [0, 0, 0]


def test_a_claimed_quest_stays_claimed(session: Session, student: UserClient) -> None:
    quest = finish_first_quest(session, student)

    student.post(f"/quests/{quest['id']}/claim")

    assert get_quest(student, quest["id"])["state"] == "claimed"


def test_a_claim_made_offline_is_paid_days_later(
    session: Session, student: UserClient, clock: FakeClock
) -> None:
    quest = finish_first_quest(session, student)
    clock.advance(days=3)

    response = student.post(f"/quests/{quest['id']}/claim", occurred_at=START_TIME)

    assert response.json()["reward"]["xp"] == quest["xp"]


def test_a_claim_just_after_midnight_is_paid(
    session: Session, student: UserClient, clock: FakeClock
) -> None:
    quest = finish_first_quest(session, student)
    clock.set("2027-01-14T00:01Z")

    assert student.post(f"/quests/{quest['id']}/claim").json()["reward"]["xp"] == quest["xp"]


def test_only_a_pet_owner_is_asked_to_feed_a_pet(session: Session) -> None:
    owner_history = History(LedgerTotals(entry_counts={ActivityKind.PET_ADOPTED: 1}))

    assert ActivityKind.PET_FED not in collect_goal_kinds(session, History())
    assert ActivityKind.PET_FED in collect_goal_kinds(session, owner_history)


def test_no_lesson_is_asked_for_once_all_are_finished(session: Session) -> None:
    kind = ActivityKind.LESSON_COMPLETED
    lesson_count = QUESTS.get(session).supply[kind]
    history = History(LedgerTotals(entry_counts={kind: lesson_count}))

    assert kind not in collect_goal_kinds(session, history)
