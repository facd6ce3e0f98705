from collections.abc import Iterator
from contextlib import contextmanager

from fastapi.testclient import TestClient
from starlette.testclient import WebSocketTestSession


@contextmanager
def open_socket(client: TestClient, url: str, access_token: str) -> Iterator[WebSocketTestSession]:
    """Yield an authenticated socket. A refusal raises WebSocketDisconnect with the close code."""
    with client.websocket_connect(url) as socket:
        socket.send_json({"token": access_token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket
