from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.support.client import SignIn, UserClient
from tests.users.factories import PASSWORD, create_student

NEW_PASSWORD = "green-heron-compass"
PASSWORD_CHANGE = {"password": PASSWORD, "newPassword": NEW_PASSWORD}


def test_change_keeps_the_settings_that_it_omits(student: UserClient) -> None:
    student.patch("/account/settings", json={"isHiddenFromLeaderboards": True})
    student.patch("/account/settings", json={"regionCode": "wales"})

    settings = student.get("/account/settings").json()
    assert (settings["regionCode"], settings["isHiddenFromLeaderboards"]) == ("wales", True)


def test_new_password_signs_in(client: TestClient, student: UserClient) -> None:
    student.post("/account/password", json=PASSWORD_CHANGE)

    credentials = {"email": student.user.email, "password": NEW_PASSWORD}
    assert client.post("/auth/login", json=credentials).status_code == 200


def test_password_change_replaces_the_old_tokens(client: TestClient, student: UserClient) -> None:
    access_token = student.post("/account/password", json=PASSWORD_CHANGE).json()["accessToken"]

    assert student.get("/me").status_code == 401
    assert client.get("/me", headers={"Authorization": f"Bearer {access_token}"}).status_code == 200


def test_password_change_needs_the_current_password(student: UserClient) -> None:
    response = student.post("/account/password", json=PASSWORD_CHANGE | {"password": "wrong"})

    assert list(response.json()["fields"]) == ["password"]


def test_new_password_must_differ(student: UserClient) -> None:
    response = student.post("/account/password", json=PASSWORD_CHANGE | {"newPassword": PASSWORD})

    assert response.json()["code"] == "same_password"


def test_password_change_ends_a_forced_change(session: Session, sign_in: SignIn) -> None:
    student = sign_in(create_student(session, must_change_password=True))

    response = student.post("/account/password", json=PASSWORD_CHANGE)

    assert response.json()["user"]["mustChangePassword"] is False
