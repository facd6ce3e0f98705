import pytest
from httpx2 import Response

from tests.support.client import UserClient

GradeRow = tuple[str, str | None, str | None]


def save_grades(student: UserClient, *rows: GradeRow) -> Response:
    grades = [
        {"subject": subject, "qualificationId": qualification_id, "grade": grade}
        for subject, qualification_id, grade in rows
    ]
    return student.put("/grades", json={"grades": grades})


def test_points_add_up_across_subjects(student: UserClient) -> None:
    save_grades(student, ("Maths", "a-level", "A"), ("Law", "as-level", "B"))

    assert student.get("/grades").json()["tariffPoints"] == 64


def test_an_advanced_higher_replaces_the_higher_in_the_same_subject(student: UserClient) -> None:
    sheet = save_grades(
        student, ("Maths", "scottish-higher", "A"), ("Mathematics", "scottish-advanced-higher", "B")
    ).json()

    assert sheet["tariffPoints"] == 48
    assert [grade["isReplaced"] for grade in sheet["grades"]] == [True, False]


def test_a_qualification_without_a_grade_replaces_nothing(student: UserClient) -> None:
    response = save_grades(student, ("Maths", "as-level", "A"), ("Maths", "a-level", None))

    assert response.json()["tariffPoints"] == 20


def test_subjects_without_grades_have_no_tariff(student: UserClient) -> None:
    assert save_grades(student, ("Drama", None, None)).json()["tariffPoints"] is None


def test_a_save_replaces_the_previous_list(student: UserClient) -> None:
    save_grades(student, ("Maths", "a-level", "A"), ("Law", "a-level", "A"))
    save_grades(student, ("Music", "a-level", "C"))

    assert [grade["subject"] for grade in student.get("/grades").json()["grades"]] == ["Music"]


@pytest.mark.parametrize(
    ("rows", "expected_code"),
    [
        ([("Maths", "a-level", "D*")], "unknown_grade"),
        ([("Maths", None, "A")], "unknown_grade"),
        ([("Maths", "o-level", "A")], "unknown_qualification"),
        ([("Maths", "a-level", "A"), ("maths", "a-level", "B")], "duplicate_subject"),
    ],
)
def test_invalid_grades_are_refused(
    student: UserClient, rows: list[GradeRow], expected_code: str
) -> None:
    assert save_grades(student, *rows).json()["code"] == expected_code


def test_qualifications_list_their_grades_with_points(student: UserClient) -> None:
    catalogue = student.get("/qualifications").json()

    assert catalogue["items"][0]["grades"][0] == {"grade": "A*", "points": 56}
