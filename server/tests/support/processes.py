"""Servers that a test starts on the loopback interface, and can kill and start again."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Any, Self

from app.core.settings import SERVER_DIRECTORY

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


class ServerProcess:
    """Runs `command` in its own process group. `options` are those of subprocess.Popen."""

    def __init__(self, command: Sequence[str | Path], **options: Any) -> None:
        self._command = command
        self._options = options
        self._process: subprocess.Popen[str] | None = None

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.kill()

    def start(self) -> None:
        self._process = subprocess.Popen(
            self._command, cwd=SERVER_DIRECTORY, process_group=0, **self._options
        )

    def kill(self) -> None:
        """Send SIGKILL, which leaves the server no time to clean up."""
        if self._process is not None:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()
            self._process = None


class ApiProcess(ServerProcess):
    def __init__(self, listener: socket.socket, **options: Any) -> None:
        command = [sys.executable, "-m", "uvicorn", "--factory", "app.main:create_app"]
        super().__init__(
            [*command, "--fd", str(listener.fileno())], pass_fds=[listener.fileno()], **options
        )
        self.address = f"{HOST}:{listener.getsockname()[1]}"


@contextmanager
def run_api(**options: Any) -> Iterator[ApiProcess]:
    """Yield a new API process. Connections wait in the listener's backlog while it starts."""
    with socket.create_server((HOST, 0)) as listener, ApiProcess(listener, **options) as api:
        yield api


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_for_port(port: int) -> None:
    def is_listening() -> bool:
        with socket.socket() as probe:
            return probe.connect_ex((HOST, port)) == 0

    wait_until(is_listening)
