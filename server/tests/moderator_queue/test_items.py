from sqlalchemy.orm import Session

from app.moderation.models import ItemSource
from app.moderation.service import open_flagged_item
from app.moderation.text_filter import moderate_text
from app.schools.models import SchoolMember
from tests.chat.factories import (
    DISTRESS_TEXT,
    PHONE_NUMBER_TEXT,
    ChatSchool,
    list_messages,
    list_texts,
    send_text,
)
from tests.support.client import SignIn
from tests.support.clock import START_TIME, FakeClock
from tests.users.factories import create_moderator, create_teacher


def hold_message(chat_school: ChatSchool) -> str:
    send_text(chat_school.sender, PHONE_NUMBER_TEXT)
    return str(chat_school.get_open_item()["id"])


def test_urgent_items_come_before_older_ones(chat_school: ChatSchool, clock: FakeClock) -> None:
    send_text(chat_school.sender, PHONE_NUMBER_TEXT)
    clock.advance(minutes=5)
    send_text(chat_school.reader, DISTRESS_TEXT)

    items = chat_school.moderator.get("/moderation/items").json()["items"]

    assert [item["reasons"] for item in items] == [["distress"], ["phone_number"]]


def test_item_shows_the_surrounding_messages_of_its_room(chat_school: ChatSchool) -> None:
    send_text(chat_school.reader, "Before")
    send_text(chat_school.reader, "Elsewhere", "school-house")
    item_id = hold_message(chat_school)
    send_text(chat_school.reader, "After")

    item = chat_school.moderator.get(f"/moderation/items/{item_id}").json()

    assert [message["text"] for message in item["earlierMessages"]] == ["Before"]
    assert [message["text"] for message in item["laterMessages"]] == ["After"]


def test_real_name_is_shown_only_while_the_student_is_at_the_school(
    session: Session, sign_in: SignIn, chat_school: ChatSchool
) -> None:
    student = chat_school.sender.user
    session.add(
        SchoolMember(
            user_id=student.id, first_name="Siân", last_name="Davies", joined_at=START_TIME
        )
    )
    session.commit()
    hold_message(chat_school)
    author_before = chat_school.get_open_item()["author"]

    student.school_id = ChatSchool(session, sign_in).id
    session.commit()

    author_after = chat_school.get_open_item()["author"]
    assert author_before["realName"] == "Siân Davies"
    assert (author_after["realName"], author_after["schoolName"]) == (None, None)


def test_approval_shares_the_message_and_resolves_the_item(chat_school: ChatSchool) -> None:
    chat_school.decide_item(hold_message(chat_school), "approve")

    assert list_texts(chat_school.reader) == [PHONE_NUMBER_TEXT]
    assert chat_school.moderator.get("/moderation/items").json()["totalCount"] == 0


def test_hidden_message_is_marked_for_its_sender(chat_school: ChatSchool) -> None:
    chat_school.decide_item(hold_message(chat_school), "hide")

    assert list_messages(chat_school.sender)[0]["state"] == "hidden"
    assert list_messages(chat_school.reader) == []


def test_hidden_message_can_be_restored_from_the_resolved_list(chat_school: ChatSchool) -> None:
    chat_school.decide_item(hold_message(chat_school), "hide")
    (item,) = chat_school.moderator.get("/moderation/items?status=resolved").json()["items"]

    chat_school.decide_item(item["id"], "restore")

    assert list_texts(chat_school.reader) == [PHONE_NUMBER_TEXT]


def test_stale_approval_does_not_undo_a_hide(chat_school: ChatSchool) -> None:
    item_id = hold_message(chat_school)
    chat_school.decide_item(item_id, "hide")

    assert chat_school.decide_item(item_id, "approve").status_code == 409


def test_guide_item_can_only_be_resolved(session: Session, chat_school: ChatSchool) -> None:
    screening = moderate_text(DISTRESS_TEXT)
    author = chat_school.sender.user
    open_flagged_item(session, ItemSource.GUIDE, author, DISTRESS_TEXT, screening, START_TIME)
    session.commit()

    assert chat_school.get_open_item()["decisions"] == ["resolve"]


def test_muted_student_sees_until_when(chat_school: ChatSchool) -> None:
    url = f"/moderation/items/{hold_message(chat_school)}/mute"

    chat_school.moderator.put(url, json={"period": "day"})

    assert chat_school.sender.get("/chat/rooms").json()["mutedUntil"] == "2027-01-14T10:00:00Z"


def test_unmuted_student_can_post(chat_school: ChatSchool) -> None:
    url = f"/moderation/items/{hold_message(chat_school)}/mute"
    chat_school.moderator.put(url, json={"period": "week"})

    chat_school.moderator.delete(url)

    assert send_text(chat_school.sender).status_code == 201


def test_every_action_is_logged(chat_school: ChatSchool) -> None:
    item_id = hold_message(chat_school)
    moderator = chat_school.moderator

    chat_school.decide_item(item_id, "hide")
    moderator.put(f"/moderation/items/{item_id}/mute", json={"period": "hour"})
    moderator.put("/chat/school", json={"isOpen": False})

    entries = moderator.get("/moderation/log-entries").json()["items"]
    assert [entry["action"] for entry in entries] == ["close_chat", "mute", "hide"]
    assert {entry["staffName"] for entry in entries} == {moderator.user.display_name}


def test_moderator_of_another_school_reaches_nothing(
    session: Session, sign_in: SignIn, chat_school: ChatSchool
) -> None:
    item_id = hold_message(chat_school)
    url = f"/moderation/items/{item_id}"
    chat_school.moderator.delete(f"{url}/mute")
    other_school = ChatSchool(session, sign_in)
    outsider = other_school.moderator

    assert outsider.get("/moderation/items").json()["items"] == []
    assert outsider.get("/moderation/log-entries").json()["items"] == []
    assert outsider.get(url).status_code == 404
    assert outsider.put(f"{url}/mute", json={"period": "day"}).status_code == 404
    assert other_school.decide_item(item_id, "approve").status_code == 404


def test_platform_moderator_sees_every_school(
    session: Session, sign_in: SignIn, chat_school: ChatSchool
) -> None:
    hold_message(chat_school)
    hold_message(ChatSchool(session, sign_in))

    assert sign_in(create_moderator(session)).get("/moderation/items").json()["totalCount"] == 2


def test_teacher_cannot_open_the_queue(
    session: Session, sign_in: SignIn, chat_school: ChatSchool
) -> None:
    teacher = sign_in(create_teacher(session, school_id=chat_school.id))

    assert teacher.get("/moderation/items").status_code == 403
