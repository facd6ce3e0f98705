from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy.orm import Session

from app.chat.queries import PAGE_SIZE
from app.chat.service import MESSAGE_LIMIT, purge_expired_messages
from app.users.service import disable_user
from tests.chat.factories import (
    DISTRESS_TEXT,
    PHONE_NUMBER_TEXT,
    ChatSchool,
    list_messages,
    list_texts,
    post_message,
    send_text,
)
from tests.support.client import SignIn
from tests.support.clock import FakeClock
from tests.support.mail import get_queued_mail


def test_check_7_phone_number_is_pending_for_the_sender_and_invisible_to_others(
    chat_school: ChatSchool,
) -> None:
    send_text(chat_school.sender, PHONE_NUMBER_TEXT)

    assert [message["state"] for message in list_messages(chat_school.sender)] == ["pending"]
    assert list_messages(chat_school.reader) == []
    assert PHONE_NUMBER_TEXT not in chat_school.reader.get("/chat/rooms").text


def test_author_is_only_a_display_name_an_avatar_and_a_house(chat_school: ChatSchool) -> None:
    send_text(chat_school.sender)

    (message,) = list_messages(chat_school.reader)

    assert set(message["author"]) == {"id", "displayName", "avatar", "houseId"}


def test_distress_shows_help_lines_and_mails_the_moderator(chat_school: ChatSchool) -> None:
    response = send_text(chat_school.sender, DISTRESS_TEXT)

    assert response.json()["showsHelpLines"] is True
    assert [mail.recipient for mail in get_queued_mail()] == [chat_school.moderator.user.email]


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("ab " * 99 + "abc", 201), ("😀" * 300, 201), ("a" * 301, 422), (" \n ", 422)],
    ids=["300 characters", "300 emoji", "301 characters", "blank"],
)
def test_length_limit(chat_school: ChatSchool, text: str, expected_status: int) -> None:
    assert send_text(chat_school.sender, text).status_code == expected_status


def test_markup_stays_text(chat_school: ChatSchool) -> None:
    send_text(chat_school.sender, "Siân & <b>art</b>, 100%")

    assert list_texts(chat_school.reader) == ["Siân & <b>art</b>, 100%"]


def test_repeated_request_posts_once(chat_school: ChatSchool) -> None:
    body = {"clientId": str(uuid4()), "text": "Hello"}

    for _ in range(2):
        chat_school.sender.post("/chat/rooms/school/messages", json=body)

    assert list_texts(chat_school.reader) == ["Hello"]


def test_messages_above_the_rate_limit_are_refused(chat_school: ChatSchool) -> None:
    for _ in range(MESSAGE_LIMIT.max_count):
        send_text(chat_school.sender)

    assert send_text(chat_school.sender).status_code == 429


def test_muted_student_cannot_post_until_the_mute_ends(
    session: Session, chat_school: ChatSchool, clock: FakeClock
) -> None:
    chat_school.sender.user.muted_until = clock.now() + timedelta(hours=1)
    session.commit()

    muted_code = send_text(chat_school.sender).json()["code"]
    clock.advance(hours=1)

    assert (muted_code, send_text(chat_school.sender).status_code) == ("muted", 201)


def test_earlier_messages_are_paged_without_gaps(chat_school: ChatSchool, clock: FakeClock) -> None:
    expected_ids = []
    for _ in range(PAGE_SIZE + 2):
        expected_ids.append(post_message(chat_school.sender))
        clock.advance(seconds=10)

    url = "/chat/rooms/school/messages"
    latest = chat_school.reader.get(url).json()
    earlier = chat_school.reader.get(url, params={"beforeId": latest["items"][0]["id"]}).json()

    assert [message["id"] for message in earlier["items"] + latest["items"]] == expected_ids
    assert (latest["hasEarlier"], earlier["hasEarlier"]) == (True, False)


def test_new_reaction_replaces_the_previous_one(chat_school: ChatSchool) -> None:
    url = f"/chat/messages/{post_message(chat_school.sender)}/reaction"

    chat_school.reader.put(url, json={"kind": "like"})
    message = chat_school.reader.put(url, json={"kind": "fire"}).json()

    assert message["reactions"] == [{"kind": "fire", "count": 1}]
    assert message["ownReaction"] == "fire"
    assert list_messages(chat_school.sender)[0]["ownReaction"] is None


def test_reaction_does_not_reveal_a_pending_message(chat_school: ChatSchool) -> None:
    url = f"/chat/messages/{post_message(chat_school.sender, PHONE_NUMBER_TEXT)}/reaction"

    assert chat_school.reader.put(url, json={"kind": "like"}).status_code == 404


def test_reaction_does_not_reveal_a_message_of_another_school(
    session: Session, sign_in: SignIn, chat_school: ChatSchool
) -> None:
    url = f"/chat/messages/{post_message(chat_school.sender)}/reaction"

    assert ChatSchool(session, sign_in).reader.put(url, json={"kind": "like"}).status_code == 404


def test_messages_of_a_deleted_account_disappear_at_once(
    session: Session, chat_school: ChatSchool, clock: FakeClock
) -> None:
    send_text(chat_school.sender)

    disable_user(session, chat_school.sender.user, clock.now())
    session.commit()

    assert list_texts(chat_school.reader) == []


def test_messages_are_kept_for_90_days(
    session: Session, chat_school: ChatSchool, clock: FakeClock
) -> None:
    send_text(chat_school.sender, "Old")
    clock.advance(days=2)
    send_text(chat_school.sender, "Recent")

    purge_expired_messages(session, clock.now() + timedelta(days=89))
    session.commit()

    assert list_texts(chat_school.reader) == ["Recent"]
