from collections.abc import Awaitable, Callable
from functools import wraps
from inspect import iscoroutinefunction
from typing import Any

from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute

from app.core.database import request_session


class TransactionRoute(APIRoute):
    """Runs a synchronous endpoint and commits its session in one call to the thread pool.

    FastAPI would make three: for the endpoint, the response's validation and the commit. Each costs
    about as much CPU as a primary-key read.
    """

    def __init__(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:
        if not iscoroutinefunction(endpoint):
            endpoint = _wrap_endpoint(endpoint)
        super().__init__(path, endpoint, **options)


def _wrap_endpoint(endpoint: Callable[..., Any]) -> Callable[..., Awaitable[Any]]:
    def call_and_commit(arguments: dict[str, Any]) -> Any:
        result = endpoint(**arguments)
        if session := request_session.get():
            session.commit()
        return result

    @wraps(endpoint)
    async def run_endpoint(**arguments: Any) -> Any:
        return await run_in_threadpool(call_and_commit, arguments)

    return run_endpoint
