from typing import Any
from uuid import UUID, uuid4

from httpx2 import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.life_design.service import MAX_LETTER_COUNT
from app.progression.models import PassportEntry
from tests.chat.factories import DISTRESS_TEXT, ChatSchool
from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.support.mail import get_queued_mail
from tests.users.factories import create_student


def create_letter(
    student: UserClient, hope: str = "sailing", letter_id: UUID | None = None
) -> Response:
    answers = {"home": {"optionIds": ["by-the-sea"]}, "hope": {"text": hope}}
    return student.put(f"/letters/{letter_id or uuid4()}", json={"answers": answers})


def list_letters(student: UserClient) -> Any:
    return student.get("/letters").json()["items"]


def test_questions_do_not_reveal_the_letters_wording(student: UserClient) -> None:
    response = student.get("/life-design/questions")

    assert "By the sea" in response.text
    assert "gulls" not in response.text


def test_letter_is_composed_from_the_answers_and_saved(student: UserClient) -> None:
    create_letter(student)

    [letter] = list_letters(student)
    assert "I woke up by the sea" in letter["text"]
    assert "“Sailing.”" in letter["text"]


def test_letter_mentions_a_pinned_career(student: UserClient) -> None:
    student.put(f"/pins/{uuid4()}", json={"kind": "career", "refId": "vet"})

    assert "pinning Vet" in create_letter(student).json()["letter"]["text"]


def test_a_distressed_answer_alone_reaches_the_moderator_queue(chat_school: ChatSchool) -> None:
    answers = {"hope": {"text": DISTRESS_TEXT}, "home": {"text": "a lighthouse"}}
    chat_school.sender.put(f"/letters/{uuid4()}", json={"answers": answers})

    item = chat_school.get_open_item()
    assert (item["source"], item["text"], item["isUrgent"]) == ("life_design", DISTRESS_TEXT, True)


def test_a_distressed_answer_emails_the_moderator(chat_school: ChatSchool) -> None:
    create_letter(chat_school.sender, DISTRESS_TEXT)

    assert [mail.recipient for mail in get_queued_mail()] == [chat_school.moderator.user.email]


def test_an_ordinary_letter_reaches_no_moderator(chat_school: ChatSchool) -> None:
    create_letter(chat_school.sender)

    assert chat_school.moderator.get("/moderation/items").json()["items"] == []


def test_only_the_first_letter_pays(student: UserClient) -> None:
    assert create_letter(student).json()["reward"]["xp"] == 100
    assert create_letter(student).json()["reward"] is None


def test_passport_entry_holds_none_of_the_students_words(
    session: Session, student: UserClient
) -> None:
    create_letter(student)

    assert session.scalars(select(PassportEntry.title)).one() == "Letter from my future self"


def test_letters_are_listed_newest_first(student: UserClient, clock: FakeClock) -> None:
    create_letter(student, "sailing")
    clock.advance(days=1)
    create_letter(student, "flying")

    assert "Flying" in list_letters(student)[0]["text"]


def test_existing_letter_is_not_rewritten(student: UserClient) -> None:
    letter_id = uuid4()
    create_letter(student, "sailing", letter_id)

    assert "Sailing" in create_letter(student, "flying", letter_id).json()["letter"]["text"]


def test_letter_can_be_deleted(student: UserClient) -> None:
    letter_id = create_letter(student).json()["letter"]["id"]

    student.delete(f"/letters/{letter_id}")

    assert list_letters(student) == []


def test_another_student_can_neither_read_nor_delete_a_letter(
    session: Session, student: UserClient, sign_in: SignIn
) -> None:
    letter_id = create_letter(student).json()["letter"]["id"]
    classmate = sign_in(create_student(session))

    classmate.delete(f"/letters/{letter_id}")

    assert (len(list_letters(student)), len(list_letters(classmate))) == (1, 0)


def test_letter_over_the_limit_is_refused(student: UserClient) -> None:
    for _ in range(MAX_LETTER_COUNT):
        create_letter(student)

    assert create_letter(student).json()["code"] == "letter_limit_reached"


def test_overlong_answer_is_refused(student: UserClient) -> None:
    assert create_letter(student, "a" * 201).status_code == 422
