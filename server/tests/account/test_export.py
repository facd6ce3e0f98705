from fastapi.testclient import TestClient

from app.account.export import EXCLUDED_TABLES
from app.core.tables import Base
from tests.chat.factories import ChatSchool, post_message, report_message, send_text
from tests.support.client import UserClient
from tests.users.factories import PASSWORD


def test_export_has_the_profile_and_rows_of_every_domain(chat_school: ChatSchool) -> None:
    student = chat_school.sender
    student.post("/careers/paramedic/exploration")
    send_text(student, "Hello")

    records = student.get("/account/export").json()["records"]

    assert records["users"][0]["email"] == student.user.email
    assert records["chat_messages"][0]["text"] == "Hello"
    assert records["ledger_entries"][0]["ref_id"] == "paramedic"


def test_export_has_no_credentials(client: TestClient, student: UserClient) -> None:
    client.post("/auth/login", json={"email": student.user.email, "password": PASSWORD})

    text = student.get("/account/export").text

    assert student.user.password_hash not in text
    assert "_hash" not in text


def test_export_reveals_neither_who_reported_nor_who_blocked(chat_school: ChatSchool) -> None:
    report_message(chat_school.reader, post_message(chat_school.sender))
    chat_school.reader.put(f"/chat/blocks/{chat_school.sender.user.id}")

    assert str(chat_school.reader.user.id) not in chat_school.sender.get("/account/export").text


def test_excluded_tables_exist() -> None:
    assert set(Base.metadata.tables) >= EXCLUDED_TABLES
