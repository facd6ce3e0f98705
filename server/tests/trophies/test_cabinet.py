from typing import Any

from sqlalchemy.orm import Session

from app.core.vocabulary import District
from tests.activities.factories import complete_activity
from tests.dorm.factories import record_explorations
from tests.support.client import UserClient
from tests.support.clock import FakeClock


def get_badges(student: UserClient) -> dict[str, Any]:
    return {badge["id"]: badge for badge in student.get("/trophies").json()["badges"]}


def test_at_least_30_badges_cover_every_district(student: UserClient) -> None:
    badges = get_badges(student).values()

    assert len(badges) >= 30
    assert {badge["district"] for badge in badges} >= set(District)


def test_a_new_player_has_earned_nothing(student: UserClient) -> None:
    assert student.get("/trophies").json()["earnedCount"] == 0


def test_a_locked_badge_shows_its_progress(student: UserClient, session: Session) -> None:
    record_explorations(session, student, 3)

    requirement = get_badges(student)["job-spotter"]["requirement"]

    assert (requirement["progress"], requirement["target"]) == (3, 10)


def test_an_earned_badge_has_a_time_and_no_requirement(
    student: UserClient, session: Session
) -> None:
    record_explorations(session, student, 1)

    badge = get_badges(student)["first-steps"]

    assert badge["earnedAt"] is not None
    assert badge["requirement"] is None


def test_a_lapsed_streak_shows_no_progress(
    student: UserClient, session: Session, clock: FakeClock
) -> None:
    record_explorations(session, student, 1)

    clock.advance(days=3)

    assert get_badges(student)["on-a-roll"]["requirement"]["progress"] == 0


def test_a_programme_adds_a_certificate_and_a_badge(student: UserClient) -> None:
    complete_activity(student, "programme:nhs")

    cabinet = student.get("/trophies").json()

    assert [certificate["programmeId"] for certificate in cabinet["certificates"]] == ["nhs"]
    assert get_badges(student)["first-day"]["earnedAt"] is not None
