from fastapi.testclient import TestClient

from tests.classes.factories import Classroom
from tests.support.client import SignIn


def test_a_reset_forces_a_change_and_is_shown_to_the_student(
    classroom: Classroom, client: TestClient
) -> None:
    student = classroom.add_student(email=None, username="sam.l")

    (card,) = classroom.teacher.post(f"/students/{student.id}/password-reset").json()["cards"]

    body = {"schoolCode": classroom.school.code, "username": "sam.l", "password": card["password"]}
    token = client.post("/auth/school-code", json=body).json()["accessToken"]
    headers = {"Authorization": f"Bearer {token}"}
    assert client.get("/world", headers=headers).json()["code"] == "password_change_required"
    assert client.get("/membership", headers=headers).json()["lastPasswordReset"] == {
        "teacherName": "Ms Okafor",
        "resetAt": "2027-01-13T10:00:00Z",
    }


def test_a_reset_signs_the_student_out(classroom: Classroom, sign_in: SignIn) -> None:
    student = sign_in(classroom.add_student(email=None, username="sam.l"))

    classroom.teacher.post(f"/students/{student.user.id}/password-reset")

    assert student.get("/me").status_code == 401


def test_an_account_with_an_email_cannot_be_reset(classroom: Classroom) -> None:
    response = classroom.teacher.post(f"/students/{classroom.add_student().id}/password-reset")

    assert response.json()["code"] == "student_has_email"


def test_new_cards_leave_chosen_passwords_alone(classroom: Classroom) -> None:
    classroom.add_student(email=None, username="started")
    classroom.add_student(email=None, username="waiting", must_change_password=True)

    cards = classroom.teacher.post(f"{classroom.url}/sign-in-cards").json()["cards"]

    assert [card["username"] for card in cards] == ["waiting"]
