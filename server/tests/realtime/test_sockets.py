from collections.abc import Iterator
from datetime import datetime

import pytest
from fastapi import WebSocket, WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from app.core.errors import ForbiddenError
from app.core.schemas import ApiModel
from app.core.settings import get_settings
from app.main import create_app
from app.realtime.hub import CloseCode
from app.realtime.publishing import publish_after_commit
from app.realtime.sockets import serve_socket
from app.users.models import User, UserStatus
from app.users.service import disable_user
from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.support.outages import reserve_closed_port
from tests.support.sockets import open_socket
from tests.users.factories import create_student


class Greeting(ApiModel):
    greeting_text: str


@pytest.fixture
def socket_client(database: None, clock: FakeClock) -> Iterator[TestClient]:
    app = create_app(clock)

    @app.websocket("/topics/{topic}")
    async def watch_topic(websocket: WebSocket, topic: str) -> None:
        def select_topics(session: Session, user: User, now: datetime) -> list[str]:
            if topic == "private":
                raise ForbiddenError("forbidden", "Not for you.")
            return [topic]

        await serve_socket(websocket, select_topics)

    with TestClient(app) as client:
        yield client


def get_refusal_code(client: TestClient, url: str, access_token: str) -> int:
    with pytest.raises(WebSocketDisconnect) as refusal, open_socket(client, url, access_token):
        pass
    return refusal.value.code


def test_only_committed_events_of_the_topic_arrive(
    socket_client: TestClient, session: Session, student: UserClient
) -> None:
    with open_socket(socket_client, "/topics/news", student.access_token) as socket:
        publish_after_commit(session, "news", Greeting(greeting_text="rolled back"))
        session.rollback()
        publish_after_commit(session, "sport", Greeting(greeting_text="another topic"))
        publish_after_commit(session, "news", Greeting(greeting_text="hello"))
        session.commit()

        assert socket.receive_json() == {"greetingText": "hello"}


def test_an_event_reaches_only_its_audience(
    socket_client: TestClient, session: Session, student: UserClient
) -> None:
    user_ids = [student.user.id]
    with open_socket(socket_client, "/topics/news", student.access_token) as socket:
        publish_after_commit(session, "news", Greeting(greeting_text="1"), only_user_ids=[])
        publish_after_commit(
            session, "news", Greeting(greeting_text="2"), excluded_user_ids=user_ids
        )
        publish_after_commit(session, "news", Greeting(greeting_text="3"), only_user_ids=user_ids)
        session.commit()

        assert socket.receive_json() == {"greetingText": "3"}


def test_disabling_an_account_closes_its_sockets(
    socket_client: TestClient, session: Session, student: UserClient, clock: FakeClock
) -> None:
    with open_socket(socket_client, "/topics/news", student.access_token) as socket:
        disable_user(session, student.user, clock.now())
        session.commit()

        with pytest.raises(WebSocketDisconnect) as closure:
            socket.receive_json()
    assert closure.value.code == CloseCode.UNAUTHORIZED


def test_an_invalid_token_is_refused(socket_client: TestClient) -> None:
    assert get_refusal_code(socket_client, "/topics/news", "wrong") == CloseCode.UNAUTHORIZED


def test_a_forbidden_topic_is_refused(socket_client: TestClient, student: UserClient) -> None:
    code = get_refusal_code(socket_client, "/topics/private", student.access_token)

    assert code == CloseCode.FORBIDDEN


def test_an_account_that_waits_for_consent_is_refused(
    socket_client: TestClient, session: Session, sign_in: SignIn
) -> None:
    child = sign_in(create_student(session, status=UserStatus.PENDING_CONSENT))

    assert (
        get_refusal_code(socket_client, "/topics/news", child.access_token) == CloseCode.FORBIDDEN
    )


def test_sockets_work_again_once_redis_is_back(
    socket_client: TestClient, student: UserClient
) -> None:
    with reserve_closed_port() as port, pytest.MonkeyPatch.context() as patch:
        patch.setattr(get_settings(), "redis_url", f"redis://127.0.0.1:{port}")
        code = get_refusal_code(socket_client, "/topics/news", student.access_token)

    with open_socket(socket_client, "/topics/news", student.access_token):
        assert code == CloseCode.TRY_AGAIN_LATER
