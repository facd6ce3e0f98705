import socket
from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def reserve_closed_port() -> Iterator[int]:
    """Yield a loopback port that refuses connections, because it is bound and not listening."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]
