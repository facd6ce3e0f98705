import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from app.schools.codes import CODE_ALPHABET
from app.users.models import UserStatus
from tests.classes.factories import Classroom
from tests.progression.factories import create_activity
from tests.support.clock import FakeClock
from tests.support.sql import count_statements


def test_a_new_class_has_a_code_without_lookalikes(classroom: Classroom) -> None:
    code = classroom.teacher.post("/classes", json={"name": "8 Elm"}).json()["code"]

    assert len(code) == 6
    assert set(code) <= set(CODE_ALPHABET) - set("0O1IL")


def test_a_replaced_code_stops_working(classroom: Classroom, client: TestClient) -> None:
    new_code = classroom.teacher.post(f"{classroom.url}/code").json()["code"]

    statuses = [
        client.post("/auth/school-lookup", json={"code": code}).status_code
        for code in (classroom.school_class.code, new_code)
    ]
    assert statuses == [422, 200]


def test_the_overview_lists_only_the_teachers_classes(
    classroom: Classroom, other_classroom: Classroom
) -> None:
    classes = classroom.teacher.get("/classes").json()["classes"]

    assert [item["id"] for item in classes] == [str(classroom.school_class.id)]


def test_the_overview_counts_students_by_state(session: Session, classroom: Classroom) -> None:
    create_activity(session, classroom.add_student())
    classroom.add_student()
    classroom.add_student(school_confirmed_at=None)
    classroom.add_student(status=UserStatus.DISABLED)

    (summary,) = classroom.teacher.get("/classes").json()["classes"]

    assert summary["studentCount"] == 2
    assert summary["activeStudentCount"] == 1
    assert summary["unconfirmedStudentCount"] == 1


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "{class_url}"),
        ("DELETE", "{class_url}"),
        ("POST", "{class_url}/code"),
        ("POST", "{class_url}/activity-record"),
        ("POST", "{class_url}/sign-in-cards"),
        ("GET", "{class_url}/quests"),
        ("GET", "{student_url}"),
        ("DELETE", "{student_url}"),
        ("DELETE", "{student_url}/class"),
        ("POST", "{student_url}/password-reset"),
        ("POST", "{student_url}/activity-record"),
    ],
)
def test_a_colleague_cannot_reach_a_class_or_its_students(
    classroom: Classroom, other_classroom: Classroom, method: str, path: str
) -> None:
    student = classroom.add_student(email=None, username="sam")
    url = path.format(class_url=classroom.url, student_url=f"/students/{student.id}")

    assert other_classroom.teacher.request(method, url).status_code == 404


def test_a_colleague_cannot_take_a_student(
    classroom: Classroom, other_classroom: Classroom
) -> None:
    assert other_classroom.confirm_student(classroom.add_student().id).status_code == 404


def test_a_released_student_can_move_to_a_colleagues_class(
    classroom: Classroom, other_classroom: Classroom
) -> None:
    student = classroom.add_student()

    classroom.teacher.delete(f"/students/{student.id}/class")
    other_classroom.confirm_student(student.id)

    students = other_classroom.teacher.get(other_classroom.url).json()["students"]
    assert [item["id"] for item in students] == [str(student.id)]


def test_deleting_a_class_keeps_its_students_in_the_school(classroom: Classroom) -> None:
    classroom.add_student()
    classroom.set_quest()

    classroom.teacher.delete(classroom.url)

    (student,) = classroom.teacher.get("/classes").json()["unassignedStudents"]
    assert student["isConfirmed"]


def test_a_teacher_can_name_a_student(classroom: Classroom) -> None:
    url = f"/students/{classroom.add_student('', '').id}"

    classroom.teacher.put(f"{url}/name", json={"firstName": "Siân", "lastName": "Davies"})

    assert classroom.teacher.get(url).json()["name"] == "Siân Davies"


def test_progress_separates_this_week_from_the_total(
    session: Session, classroom: Classroom, clock: FakeClock
) -> None:
    student = classroom.add_student()
    create_activity(session, student, xp=100)
    clock.advance(weeks=1)
    create_activity(session, student, occurred_at=clock.now(), xp=30)

    (row,) = classroom.teacher.get(classroom.url).json()["students"]

    assert (row["xp"], row["weekXp"], row["activityCount"]) == (130, 30, 2)


def test_a_student_who_has_not_started_has_no_last_activity(classroom: Classroom) -> None:
    classroom.add_student()

    (row,) = classroom.teacher.get(classroom.url).json()["students"]

    assert (row["activityCount"], row["lastActiveOn"]) == (0, None)


def test_an_unconfirmed_students_record_is_closed(classroom: Classroom) -> None:
    student = classroom.add_student(school_confirmed_at=None)

    assert classroom.teacher.get(f"/students/{student.id}").status_code == 404


def test_a_students_record_has_skills_and_activities(
    session: Session, classroom: Classroom
) -> None:
    student = classroom.add_student()
    create_activity(session, student, xp=200)

    record = classroom.teacher.get(f"/students/{student.id}").json()

    assert {"skill": "problem_solving", "level": 2, "xp": 200} in record["skills"]
    assert [item["category"] for item in record["recentActivities"]] == ["Career research"]


@pytest.mark.parametrize("path", ["/classes", "{class_url}", "{class_url}/quests"])
def test_statement_count_does_not_grow_with_the_class(
    session: Session, classroom: Classroom, path: str
) -> None:
    def add_rows_and_count_statements(row_count: int) -> int:
        for _ in range(row_count):
            create_activity(session, classroom.add_student())
            classroom.set_quest()
        return count_statements(lambda: classroom.teacher.get(path.format(class_url=classroom.url)))

    assert add_rows_and_count_statements(1) == add_rows_and_count_statements(5)
