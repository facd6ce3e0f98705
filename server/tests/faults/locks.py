from collections.abc import Callable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager

import httpx
from sqlalchemy import NullPool, create_engine, text

from tests.support.processes import wait_until

BLOCKED_INSERT_COUNT = text(
    "SELECT COUNT(*) FROM information_schema.processlist "
    "WHERE db = DATABASE() AND info LIKE 'INSERT INTO idempotency_records%'"
)


@contextmanager
def pause_write(
    database_url: str, send_write: Callable[[], httpx.Response]
) -> Iterator[Future[httpx.Response]]:
    """Yield the response of a write that has paid its reward and cannot commit yet.

    A gap lock blocks the insert of the write's idempotency record until the context exits.
    """
    engine = create_engine(database_url, isolation_level="REPEATABLE READ", poolclass=NullPool)
    with ThreadPoolExecutor(1) as executor, engine.connect() as connection:
        connection.execute(text("SELECT user_id FROM idempotency_records FOR UPDATE"))
        response = executor.submit(send_write)
        wait_until(lambda: connection.scalar(BLOCKED_INSERT_COUNT))
        yield response
        # Skips the rollback, which fails when the test has killed the server.
        connection.invalidate()
