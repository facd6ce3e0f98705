"""A chat-completions server with a canned reply: `python -m dev.canned_model`."""

import json
import threading
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any

DEFAULT_PORT = 8011
CANNED_REPLY = "That sounds worth exploring. Try the cards below to find out more."


def build_completion(content: str | None, finish_reason: str = "stop") -> dict[str, Any]:
    message = {"role": "assistant", "content": content}
    return {"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}


@dataclass
class ReceivedRequest:
    path: str
    authorization: str | None
    body: Any


@dataclass
class CannedBehaviour:
    status_code: int = 200
    body: Any = field(default_factory=lambda: build_completion(CANNED_REPLY))
    # While it is cleared, a request gets no response.
    is_responding: threading.Event = field(default_factory=threading.Event)
    requests: list[ReceivedRequest] = field(default_factory=list)


def create_server(behaviour: CannedBehaviour, port: int = 0) -> ThreadingHTTPServer:
    class Handler(BaseHTTPRequestHandler):
        def do_POST(self) -> None:
            body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
            behaviour.requests.append(
                ReceivedRequest(self.path, self.headers["Authorization"], body)
            )
            behaviour.is_responding.wait()
            self.send_response(behaviour.status_code)
            self.send_header("Content-Type", "application/json")
            self.end_headers()
            self.wfile.write(json.dumps(behaviour.body).encode())

    behaviour.is_responding.set()
    return ThreadingHTTPServer(("127.0.0.1", port), Handler)


if __name__ == "__main__":
    print(f"Set LANGUAGE_MODEL_URL=http://127.0.0.1:{DEFAULT_PORT}/v1 LANGUAGE_MODEL_NAME=canned")
    create_server(CannedBehaviour(), DEFAULT_PORT).serve_forever()
