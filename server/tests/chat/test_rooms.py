from uuid import uuid4

import pytest
from sqlalchemy.orm import Session

from app.chat.phrases import PHRASES
from app.moderation.text_filter import moderate_text
from app.users.models import UserStatus
from tests.chat.factories import ChatSchool, list_texts, send_text
from tests.support.client import SignIn, UserClient
from tests.users.factories import BIRTH_DATE_AGE_12, create_teacher


def get_room_statuses(student: UserClient) -> dict[str, str]:
    return {room["id"]: room["status"] for room in student.get("/chat/rooms").json()["rooms"]}


def test_confirmed_student_has_three_open_rooms(chat_school: ChatSchool) -> None:
    assert get_room_statuses(chat_school.sender) == {
        "school": "open",
        "school-house": "open",
        "uk-house": "open",
    }


def test_student_without_a_school_has_only_the_uk_house_room(student: UserClient) -> None:
    assert get_room_statuses(student) == {"uk-house": "open"}


def test_under_13_has_only_school_rooms(chat_school: ChatSchool) -> None:
    child = chat_school.add_student(birth_date=BIRTH_DATE_AGE_12)

    assert list(get_room_statuses(child)) == ["school", "school-house"]
    assert child.get("/chat/rooms/uk-house/messages").status_code == 404


def test_unconfirmed_student_can_neither_read_nor_post(chat_school: ChatSchool) -> None:
    send_text(chat_school.sender)
    newcomer = chat_school.add_student(school_confirmed_at=None)

    room = newcomer.get("/chat/rooms").json()["rooms"][0]

    assert (room["status"], room["latestMessage"]) == ("awaiting_confirmation", None)
    assert newcomer.get("/chat/rooms/school/messages").status_code == 403
    assert send_text(newcomer).status_code == 403


def test_school_rooms_are_closed_without_an_active_moderator(
    session: Session, chat_school: ChatSchool
) -> None:
    chat_school.moderator.user.status = UserStatus.DISABLED
    session.commit()

    assert get_room_statuses(chat_school.sender)["school"] == "no_moderator"
    assert send_text(chat_school.sender).status_code == 403


def test_teacher_can_close_and_reopen_the_rooms(
    session: Session, sign_in: SignIn, chat_school: ChatSchool
) -> None:
    teacher = sign_in(create_teacher(session, school_id=chat_school.id))

    teacher.put("/chat/school", json={"isOpen": False})
    closed_status = send_text(chat_school.sender).status_code
    teacher.put("/chat/school", json={"isOpen": True})

    assert (closed_status, send_text(chat_school.sender).status_code) == (403, 201)


def test_student_cannot_close_the_rooms(chat_school: ChatSchool) -> None:
    assert chat_school.sender.put("/chat/school", json={"isOpen": False}).status_code == 403


def test_another_school_reads_nothing(
    session: Session, sign_in: SignIn, chat_school: ChatSchool
) -> None:
    send_text(chat_school.sender)

    assert list_texts(ChatSchool(session, sign_in).reader) == []


def test_another_house_reads_nothing_of_the_house_room(chat_school: ChatSchool) -> None:
    send_text(chat_school.sender, "Go Ember", "school-house")

    assert list_texts(chat_school.reader, "school-house") == ["Go Ember"]
    assert list_texts(chat_school.add_student(house_id=2), "school-house") == []


def test_uk_house_room_refuses_free_text(student: UserClient) -> None:
    assert send_text(student, "Hello", "uk-house").json()["code"] == "phrases_only"


def test_phrase_reaches_the_house_in_other_schools(
    student: UserClient, chat_school: ChatSchool
) -> None:
    student.post(
        "/chat/rooms/uk-house/messages", json={"clientId": str(uuid4()), "phraseId": "well-done"}
    )

    assert list_texts(chat_school.reader, "uk-house") == ["Well done!"]


def test_unknown_phrase_is_refused(student: UserClient) -> None:
    body = {"clientId": str(uuid4()), "phraseId": "call-me"}

    assert student.post("/chat/rooms/uk-house/messages", json=body).status_code == 422


@pytest.mark.parametrize("text", PHRASES.values())
def test_phrase_passes_the_filter(text: str) -> None:
    assert not moderate_text(text).is_flagged
