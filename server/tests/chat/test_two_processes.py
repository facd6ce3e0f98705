"""The sender and the reader use separate uvicorn processes, which share only MySQL and Redis."""

import json
from collections.abc import Iterator
from uuid import uuid4

import httpx
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from app.core.clock import SystemClock
from tests.chat.factories import PHONE_NUMBER_TEXT, SOCKET_URL, ChatSchool
from tests.support.client import UserClient
from tests.support.clock import FakeClock
from tests.support.processes import run_api
from tests.support.snapshots import DatabaseSnapshots
from tests.users.factories import PASSWORD

TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def posting_address(database_snapshots: DatabaseSnapshots) -> Iterator[str]:
    with run_api() as api:
        yield api.address


@pytest.fixture(scope="module")
def socket_address(database_snapshots: DatabaseSnapshots) -> Iterator[str]:
    with run_api() as api:
        yield api.address


@pytest.fixture
def reader_socket(
    socket_address: str, chat_school: ChatSchool, clock: FakeClock
) -> Iterator[ClientConnection]:
    # The processes check tokens against the system clock.
    clock.set(SystemClock().now())
    url = f"ws://{socket_address}{SOCKET_URL}"
    with connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None) as connection:
        connection.send(json.dumps({"token": chat_school.reader.access_token}))
        assert json.loads(connection.recv(TIMEOUT_SECONDS)) == {"type": "ready"}
        yield connection


def post_json(address: str, student: UserClient, path: str, body: dict[str, str]) -> None:
    httpx.post(
        f"http://{address}{path}",
        json=body,
        headers={"Authorization": f"Bearer {student.access_token}"},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    ).raise_for_status()


def test_only_visible_messages_reach_the_other_process(
    posting_address: str, reader_socket: ClientConnection, chat_school: ChatSchool
) -> None:
    for text in (PHONE_NUMBER_TEXT, "Hello"):
        body = {"clientId": str(uuid4()), "text": text}
        post_json(posting_address, chat_school.sender, "/chat/rooms/school/messages", body)

    assert json.loads(reader_socket.recv(TIMEOUT_SECONDS))["message"]["text"] == "Hello"


def test_account_deletion_closes_the_socket_in_the_other_process(
    posting_address: str, reader_socket: ClientConnection, chat_school: ChatSchool
) -> None:
    post_json(posting_address, chat_school.reader, "/account/deletion", {"password": PASSWORD})

    with pytest.raises(ConnectionClosed):
        reader_socket.recv(TIMEOUT_SECONDS)
