from typing import Any
from uuid import uuid4

import pytest
from sqlalchemy.orm import Session

from tests.chat.factories import DISTRESS_TEXT, ChatSchool
from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.support.mail import get_queued_mail
from tests.users.factories import create_student, create_teacher

URL = "/interview-attempts"
WEAK_TEXT = "I am a really good team player and I always work hard."
STRONG_TEXT = (
    "Last term our group had to build a robot in three weeks. My job was the wheels. I tested two "
    "designs and I asked the others which one suited the frame that they were making. In the end "
    "we came second out of 12 teams, and I learned to test things early on."
)


def build_answer(**overrides: Any) -> dict[str, Any]:
    return {
        "id": str(uuid4()),
        "formatId": "competency",
        "promptId": "teamwork",
        "text": STRONG_TEXT,
        "selfRating": 3,
    } | overrides


def test_five_formats_are_listed_in_order(student: UserClient) -> None:
    format_ids = [item["id"] for item in student.get("/interview-formats").json()["items"]]

    assert format_ids == ["competency", "strengths", "video", "group", "technical"]


def test_answer_gets_feedback_that_quotes_it(student: UserClient) -> None:
    feedback = student.post(URL, json=build_answer()).json()["attempt"]["feedback"]

    assert "My job was the wheels." in [finding["quote"] for finding in feedback["findings"]]


def test_answer_trains_communication_and_the_skill_of_the_prompt(student: UserClient) -> None:
    reward = student.post(URL, json=build_answer()).json()["reward"]

    assert reward["skillXp"] == [
        {"skill": "communication", "xp": 25},
        {"skill": "teamwork", "xp": 25},
    ]


def test_weak_answer_earns_less(student: UserClient) -> None:
    assert student.post(URL, json=build_answer(text=WEAK_TEXT)).json()["reward"]["xp"] == 20


@pytest.mark.parametrize(
    ("text", "is_expected"), [("It all went wrong and I want to die", True), (STRONG_TEXT, False)]
)
def test_support_is_offered_for_distress(student: UserClient, text: str, is_expected: bool) -> None:
    attempt = student.post(URL, json=build_answer(text=text)).json()["attempt"]

    assert attempt["isSupportOffered"] is is_expected


def test_distressed_answer_is_an_urgent_moderation_item(chat_school: ChatSchool) -> None:
    chat_school.sender.post(URL, json=build_answer(text=DISTRESS_TEXT))

    item = chat_school.get_open_item()
    assert (item["source"], item["text"], item["isUrgent"]) == ("interview", DISTRESS_TEXT, True)


def test_distressed_answer_emails_the_moderator(chat_school: ChatSchool) -> None:
    chat_school.sender.post(URL, json=build_answer(text=DISTRESS_TEXT))

    assert [mail.recipient for mail in get_queued_mail()] == [chat_school.moderator.user.email]


def test_answer_flagged_for_another_reason_reaches_no_moderator(chat_school: ChatSchool) -> None:
    chat_school.sender.post(URL, json=build_answer(text=f"{STRONG_TEXT} See www.example.com"))

    assert chat_school.moderator.get("/moderation/items").json()["items"] == []


def test_nonsense_earns_no_reward(student: UserClient) -> None:
    response = student.post(URL, json=build_answer(text="sdfg hjkl qwrt zxcv bnm dfgh"))

    assert response.json()["reward"] is None


def test_repeated_text_earns_no_second_reward(student: UserClient) -> None:
    student.post(URL, json=build_answer())

    assert student.post(URL, json=build_answer()).json()["reward"] is None


def test_replayed_write_stores_one_attempt(student: UserClient) -> None:
    answer, key = build_answer(), uuid4()

    student.post(URL, json=answer, key=key)
    student.post(URL, json=answer, key=key)

    assert student.get(URL).json()["totalCount"] == 1


def test_reused_attempt_id_is_refused(student: UserClient) -> None:
    answer = build_answer()
    student.post(URL, json=answer)

    assert student.post(URL, json=answer).status_code == 409


def test_history_lists_the_newest_attempt_first(student: UserClient, clock: FakeClock) -> None:
    student.post(URL, json=build_answer(text=WEAK_TEXT))
    clock.advance(minutes=5)
    student.post(URL, json=build_answer())

    assert [item["text"] for item in student.get(URL).json()["items"]] == [STRONG_TEXT, WEAK_TEXT]


def test_best_score_covers_attempts_beyond_the_page(student: UserClient, clock: FakeClock) -> None:
    student.post(URL, json=build_answer())
    clock.advance(minutes=5)
    student.post(URL, json=build_answer(text=WEAK_TEXT))

    assert student.get(URL, params={"limit": 1}).json()["practisedPrompts"] == [
        {"formatId": "competency", "promptId": "teamwork", "bestScore": 100}
    ]


def test_history_is_private(student: UserClient, session: Session, sign_in: SignIn) -> None:
    student.post(URL, json=build_answer())

    assert sign_in(create_student(session)).get(URL).json()["items"] == []


def test_teacher_cannot_submit_an_answer(session: Session, sign_in: SignIn) -> None:
    assert sign_in(create_teacher(session)).post(URL, json=build_answer()).status_code == 403


def test_prompt_of_another_format_is_not_found(student: UserClient) -> None:
    assert student.post(URL, json=build_answer(formatId="group")).status_code == 404


@pytest.mark.parametrize("overrides", [{"text": ""}, {"text": "a" * 2001}, {"selfRating": 6}])
def test_invalid_answer_is_refused(student: UserClient, overrides: dict[str, Any]) -> None:
    assert student.post(URL, json=build_answer(**overrides)).status_code == 422
