"""To show that an event was not sent, a test sends a later one and expects that first."""

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from app.realtime.hub import CloseCode
from tests.chat.factories import (
    PHONE_NUMBER_TEXT,
    SOCKET_URL,
    ChatSchool,
    post_message,
    report_message,
    send_text,
)
from tests.support.sockets import open_socket
from tests.users.factories import PASSWORD


def test_check_7_pending_message_is_not_published(
    client: TestClient, chat_school: ChatSchool
) -> None:
    with open_socket(client, SOCKET_URL, chat_school.reader.access_token) as socket:
        send_text(chat_school.sender, PHONE_NUMBER_TEXT)
        send_text(chat_school.sender, "Later")

        assert socket.receive_json()["message"]["text"] == "Later"


def test_approved_message_is_published(client: TestClient, chat_school: ChatSchool) -> None:
    send_text(chat_school.sender, "see example.com")

    with open_socket(client, SOCKET_URL, chat_school.reader.access_token) as socket:
        chat_school.decide_item(chat_school.get_open_item()["id"], "approve")

        assert socket.receive_json()["message"]["text"] == "see example.com"


def test_hidden_message_is_withdrawn(client: TestClient, chat_school: ChatSchool) -> None:
    message_id = post_message(chat_school.sender)
    report_message(chat_school.add_student(), message_id)

    with open_socket(client, SOCKET_URL, chat_school.reader.access_token) as socket:
        chat_school.decide_item(chat_school.get_open_item()["id"], "hide")

        assert socket.receive_json() == {"type": "messageRemoved", "messageId": message_id}


def test_blocked_player_is_not_delivered(client: TestClient, chat_school: ChatSchool) -> None:
    send_text(chat_school.sender)
    chat_school.reader.put(f"/chat/blocks/{chat_school.sender.user.id}")

    with open_socket(client, SOCKET_URL, chat_school.reader.access_token) as socket:
        send_text(chat_school.sender, "Blocked")
        send_text(chat_school.add_student(), "Later")

        assert socket.receive_json()["message"]["text"] == "Later"


def test_unconfirmed_student_is_refused(client: TestClient, chat_school: ChatSchool) -> None:
    token = chat_school.add_student(school_confirmed_at=None).access_token

    with pytest.raises(WebSocketDisconnect) as refusal, open_socket(client, SOCKET_URL, token):
        pass

    assert refusal.value.code == CloseCode.FORBIDDEN


def test_closing_the_rooms_closes_their_sockets(
    client: TestClient, chat_school: ChatSchool
) -> None:
    with open_socket(client, SOCKET_URL, chat_school.reader.access_token) as socket:
        chat_school.moderator.put("/chat/school", json={"isOpen": False})

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_account_deletion_closes_the_socket(client: TestClient, chat_school: ChatSchool) -> None:
    with open_socket(client, SOCKET_URL, chat_school.reader.access_token) as socket:
        chat_school.reader.post("/account/deletion", json={"password": PASSWORD})

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()
