from typing import Any
from uuid import uuid4

from httpx2 import Response
from sqlalchemy.orm import Session

from tests.schools.factories import create_school
from tests.support.client import SignIn, UserClient
from tests.support.clock import START_TIME
from tests.users.factories import create_moderator, create_student

PHONE_NUMBER_TEXT = "call me on 07700 900123"
DISTRESS_TEXT = "i want to hurt myself"
SOCKET_URL = "/chat/rooms/school/socket"


class ChatSchool:
    """A school with open rooms, a moderator and two confirmed students of one house."""

    def __init__(self, session: Session, sign_in: SignIn) -> None:
        self._session = session
        self._sign_in = sign_in
        self.id = create_school(session).id
        self.moderator = sign_in(create_moderator(session, school_id=self.id))
        self.sender = self.add_student()
        self.reader = self.add_student()

    def add_student(self, **columns: Any) -> UserClient:
        defaults = {"school_id": self.id, "school_confirmed_at": START_TIME}
        return self._sign_in(create_student(self._session, **defaults | columns))

    def get_open_item(self) -> Any:
        (item,) = self.moderator.get("/moderation/items").json()["items"]
        return item

    def decide_item(self, item_id: str, decision: str) -> Response:
        url = f"/moderation/items/{item_id}/decisions"
        return self.moderator.post(url, json={"decision": decision})


def send_text(student: UserClient, text: str = "Hello", room_id: str = "school") -> Response:
    body = {"clientId": str(uuid4()), "text": text}
    return student.post(f"/chat/rooms/{room_id}/messages", json=body)


def post_message(student: UserClient, text: str = "Hello") -> int:
    return int(send_text(student, text).json()["message"]["id"])


def list_messages(student: UserClient, room_id: str = "school") -> Any:
    return student.get(f"/chat/rooms/{room_id}/messages").json()["items"]


def list_texts(student: UserClient, room_id: str = "school") -> list[str]:
    return [message["text"] for message in list_messages(student, room_id)]


def report_message(student: UserClient, message_id: int, reason: str = "unkind") -> Response:
    return student.post(f"/chat/messages/{message_id}/reports", json={"reason": reason})
