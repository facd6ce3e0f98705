from concurrent.futures import ThreadPoolExecutor

from tests.chat.factories import (
    ChatSchool,
    list_messages,
    list_texts,
    post_message,
    report_message,
    send_text,
)
from tests.support.client import UserClient
from tests.support.mail import get_queued_mail


def test_one_report_queues_the_message_and_hides_it_only_from_the_reporter(
    chat_school: ChatSchool,
) -> None:
    report_message(chat_school.reader, post_message(chat_school.sender))

    assert chat_school.get_open_item()["reports"] == [{"reason": "unkind", "count": 1}]
    assert list_texts(chat_school.reader) == []
    assert list_texts(chat_school.add_student()) == ["Hello"]


def test_three_simultaneous_reporters_hide_the_message(chat_school: ChatSchool) -> None:
    message_id = post_message(chat_school.sender)
    reporters = [chat_school.add_student() for _ in range(3)]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda reporter: report_message(reporter, message_id), reporters))

    assert list_texts(chat_school.reader) == []
    assert list_messages(chat_school.sender)[0]["state"] == "hidden"
    assert chat_school.get_open_item()["reports"] == [{"reason": "unkind", "count": 3}]


def test_repeated_reports_by_one_student_count_once(chat_school: ChatSchool) -> None:
    message_id = post_message(chat_school.sender)

    for _ in range(3):
        report_message(chat_school.reader, message_id)

    assert list_texts(chat_school.add_student()) == ["Hello"]


def test_own_message_cannot_be_reported(chat_school: ChatSchool) -> None:
    assert report_message(chat_school.sender, post_message(chat_school.sender)).status_code == 403


def test_student_outside_the_room_cannot_report(
    chat_school: ChatSchool, student: UserClient
) -> None:
    assert report_message(student, post_message(chat_school.sender)).status_code == 404


def test_report_about_safety_is_urgent(chat_school: ChatSchool) -> None:
    report_message(chat_school.reader, post_message(chat_school.sender), "worried_about_sender")

    assert chat_school.get_open_item()["isUrgent"] is True
    assert len(get_queued_mail()) == 1


def test_overruled_reports_do_not_count_towards_hiding(chat_school: ChatSchool) -> None:
    message_id = post_message(chat_school.sender)
    for _ in range(3):
        report_message(chat_school.add_student(), message_id)
    chat_school.decide_item(chat_school.get_open_item()["id"], "restore")

    report_message(chat_school.add_student(), message_id)

    assert chat_school.get_open_item()["messageState"] == "visible"


def test_block_hides_the_player_from_the_blocker_only(chat_school: ChatSchool) -> None:
    send_text(chat_school.sender)

    chat_school.reader.put(f"/chat/blocks/{chat_school.sender.user.id}")

    assert list_texts(chat_school.reader) == []
    assert list_texts(chat_school.add_student()) == ["Hello"]


def test_unblock_shows_the_player_again(chat_school: ChatSchool) -> None:
    send_text(chat_school.sender)
    chat_school.reader.put(f"/chat/blocks/{chat_school.sender.user.id}")
    (player,) = chat_school.reader.get("/chat/blocks").json()["items"]

    chat_school.reader.delete(f"/chat/blocks/{player['id']}")

    assert list_texts(chat_school.reader) == ["Hello"]


def test_player_who_shares_no_room_cannot_be_blocked(
    chat_school: ChatSchool, student: UserClient
) -> None:
    send_text(chat_school.sender)

    assert student.put(f"/chat/blocks/{chat_school.sender.user.id}").status_code == 404
