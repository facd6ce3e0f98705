import asyncio
import logging
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from functools import cache
from typing import Annotated, Concatenate, ParamSpec, TypeVar

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from pydantic_core import from_json
from sqlalchemy import Engine, create_engine, event
from sqlalchemy.orm import Session, SessionTransaction

from app.core.discovery import import_domain_modules
from app.core.settings import get_settings

logger = logging.getLogger(__name__)

AFTER_COMMIT_KEY = "after_commit_callbacks"
CONNECT_TIMEOUT_SECONDS = 5

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

request_session: ContextVar[Session | None] = ContextVar("request_session", default=None)


@cache
def get_engine() -> Engine:
    # Foreign keys name their tables as strings, so every table must be declared before a flush.
    import_domain_modules("models")
    settings = get_settings()
    return create_engine(
        settings.database_url,
        # Under REPEATABLE READ, a count taken after a row lock can predate the lock.
        isolation_level="READ COMMITTED",
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        # A session always ends its own transaction, so the pool's ROLLBACK is a wasted round trip.
        pool_reset_on_return=None,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={"charset": "utf8mb4", "connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_session() -> Session:
    return Session(get_engine(), expire_on_commit=False)


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session that commits on success, for tasks and commands."""
    with create_session() as session:
        yield session
        session.commit()


@cache
def get_connection_semaphore() -> asyncio.Semaphore:
    """Make requests wait for a connection on the event loop.

    Requests that wait in worker threads can occupy all of them, which deadlocks the requests that
    hold a connection and need a thread to finish.
    """
    return asyncio.Semaphore(get_settings().database_pool_size)


def _commit_and_close(session: Session) -> None:
    with session:
        session.commit()


async def get_session() -> AsyncIterator[Session]:
    async with get_connection_semaphore():
        session = create_session()
        request_session.set(session)
        try:
            yield session
        except BaseException:
            await run_in_threadpool(session.close)
            raise
        finally:
            request_session.set(None)
        # TransactionRoute has already committed the work of a synchronous endpoint.
        if session.in_transaction():
            await run_in_threadpool(_commit_and_close, session)


# With the default scope the response is sent before the commit, so a failed commit returns 200.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]


async def run_in_transaction(
    function: Callable[Concatenate[Session, Parameters], ResultT],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> ResultT:
    """Call `function(session, ...)` in a transaction of its own, from async code.

    For routes and sockets that must not hold a connection while they wait for something else.
    """

    def call_function() -> ResultT:
        with open_transaction() as session:
            return function(session, *args, **kwargs)

    async with get_connection_semaphore():
        return await run_in_threadpool(call_function)


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits. A rollback discards it."""
    if not session.in_transaction():
        session.begin()
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception:
            # The data is committed, so the request must still succeed.
            logger.exception("An after-commit callback failed")


@event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(AFTER_COMMIT_KEY, None)
