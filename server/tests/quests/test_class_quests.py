from datetime import timedelta
from typing import Any

import pytest
from sqlalchemy.orm import Session

from app.progression.rules import ActivityKind
from app.quests.content import QUESTS
from tests.classes.factories import Classroom
from tests.progression.factories import create_activity
from tests.quests.factories import list_quests
from tests.support.client import SignIn, UserClient
from tests.support.clock import START_TIME, FakeClock
from tests.support.sql import count_statements

YESTERDAY = START_TIME - timedelta(days=1)
NHS_PROGRAMME = {"kind": "programme_completed", "refId": "nhs"}


@pytest.fixture
def member(classroom: Classroom, sign_in: SignIn) -> UserClient:
    return sign_in(classroom.add_student())


def get_states(student: UserClient) -> list[str]:
    return [quest["state"] for quest in list_quests(student, "school")]


def test_only_the_class_sees_its_quest_under_school(
    classroom: Classroom,
    other_classroom: Classroom,
    sign_in: SignIn,
    member: UserClient,
    student: UserClient,
) -> None:
    schoolmate = sign_in(other_classroom.add_student())

    classroom.set_quest(activity={"kind": "career_explored", "count": 3})

    (quest,) = list_quests(member, "school")
    assert quest["goals"][0]["description"] == "Explore 3 new careers"
    assert list_quests(schoolmate, "school") == list_quests(student, "school") == []


def test_an_outsider_cannot_claim_a_class_quest(
    session: Session, classroom: Classroom, student: UserClient
) -> None:
    quest_id = classroom.set_quest().json()["id"]
    create_activity(session, student.user)

    assert student.post(f"/quests/school:{quest_id}/claim").status_code == 404


def test_a_claim_pays_the_chosen_reward(
    session: Session, classroom: Classroom, member: UserClient
) -> None:
    quest_id = classroom.set_quest(rewardSize="large").json()["id"]
    create_activity(session, member.user)

    reward = member.post(f"/quests/school:{quest_id}/claim").json()["reward"]

    assert (reward["xp"], reward["coins"]) == (150, 50)


def test_earlier_work_does_not_count_where_there_is_more_to_do(
    session: Session, classroom: Classroom, member: UserClient
) -> None:
    create_activity(session, member.user, occurred_at=YESTERDAY)

    classroom.set_quest()

    assert get_states(member) == ["active"]


def test_a_programme_finished_earlier_counts(
    session: Session, classroom: Classroom, member: UserClient
) -> None:
    create_activity(session, member.user, ActivityKind.PROGRAMME_COMPLETED, "nhs", YESTERDAY)

    classroom.set_quest(activity=NHS_PROGRAMME)

    assert get_states(member) == ["claimable"]


def test_a_student_who_has_visited_every_booth_is_not_stuck(
    session: Session, classroom: Classroom, member: UserClient
) -> None:
    kind = ActivityKind.EMPLOYER_VISITED
    for _ in range(QUESTS.get(session).supply[kind]):
        create_activity(session, member.user, kind, occurred_at=YESTERDAY)

    classroom.set_quest(activity={"kind": kind})

    assert get_states(member) == ["claimable"]


def test_work_after_the_due_date_does_not_count(
    session: Session, classroom: Classroom, member: UserClient, clock: FakeClock
) -> None:
    classroom.set_quest(dueOn="2027-01-13")
    clock.advance(days=1)

    create_activity(session, member.user, occurred_at=clock.now())

    assert get_states(member) == []


def test_a_finished_quest_can_be_claimed_after_its_due_date(
    session: Session, classroom: Classroom, member: UserClient, clock: FakeClock
) -> None:
    classroom.set_quest(dueOn="2027-01-13")
    create_activity(session, member.user)

    clock.advance(days=5)

    assert get_states(member) == ["claimable"]


def test_a_deleted_quest_disappears(classroom: Classroom, member: UserClient) -> None:
    quest_id = classroom.set_quest().json()["id"]

    classroom.teacher.delete(f"{classroom.url}/quests/{quest_id}")

    assert get_states(member) == []


def test_a_class_quest_is_next_up(classroom: Classroom, member: UserClient) -> None:
    classroom.set_quest(activity=NHS_PROGRAMME)

    assert member.get("/world").json()["nextUp"]["target"] == {"screen": "Programme", "id": "nhs"}


@pytest.mark.parametrize(
    "fields",
    [
        {"dueOn": "2027-01-12"},
        {"dueOn": "2027-06-01"},
        {"rewardSize": "huge"},
        {"lessonId": "unknown"},
        {"activity": None},
        {"activity": {"kind": "career_explored", "count": 11}},
        {"activity": {"kind": "programme_completed", "refId": "unknown"}},
        {"activity": {**NHS_PROGRAMME, "count": 2}},
        {"activity": {"kind": "coins_spent"}},
    ],
)
def test_an_invalid_quest_is_refused(classroom: Classroom, fields: dict[str, Any]) -> None:
    assert classroom.set_quest(**fields).status_code == 422


def test_a_class_has_at_most_ten_open_quests(classroom: Classroom) -> None:
    assert [classroom.set_quest().status_code for _ in range(11)] == [200] * 10 + [409]


def test_there_are_six_lessons_of_50_minutes(classroom: Classroom) -> None:
    lessons = classroom.teacher.get("/quest-options").json()["lessons"]

    assert [sum(step["minutes"] for step in lesson["steps"]) for lesson in lessons] == [50] * 6


def test_a_lesson_sets_each_of_its_goals(classroom: Classroom, member: UserClient) -> None:
    classroom.set_quest(lessonId="who-could-i-be")

    assert [goal["description"] for goal in list_quests(member, "school")[0]["goals"]] == [
        "Take the interest quiz",
        "Explore 4 new careers",
        "Play Who Am I",
    ]


def test_the_report_shows_each_students_progress(session: Session, classroom: Classroom) -> None:
    quest_id = classroom.set_quest(activity={"kind": "career_explored", "count": 2}).json()["id"]
    for activity_count, last_name in enumerate("ABC"):
        student = classroom.add_student("Sam", last_name)
        for _ in range(activity_count):
            create_activity(session, student)

    report = classroom.teacher.get(f"{classroom.url}/quests/{quest_id}").json()

    assert [row["progress"] for row in report["students"]] == [0, 1, 2]
    assert (report["startedCount"], report["finishedCount"]) == (1, 1)


def test_the_board_takes_three_statements(classroom: Classroom, member: UserClient) -> None:
    for _ in range(4):
        classroom.set_quest()

    assert count_statements(lambda: member.get("/quests")) == 3
