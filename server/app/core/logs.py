"""Production logs: one JSON object a line, without personal data."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

from pymysql import MySQLError

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    """Adds the entries of a record's `extra={"fields": {...}}` to its line."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage().strip(),
            "request_id": request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exceptions"] = describe_exception_chain(record.exc_info[1])
        return json.dumps(entry)


def describe_exception_chain(error: BaseException | None) -> list[dict[str, object]]:
    """Return the type and stack of `error` and its causes.

    Messages are omitted, because MySQL and pydantic quote the offending value in them.
    """
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [_describe_exception(error) for error in chain]


def _describe_exception(error: BaseException) -> dict[str, object]:
    frames = traceback.extract_tb(error.__traceback__)
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }
    if isinstance(error, MySQLError) and error.args and isinstance(error.args[0], int):
        description["mysql_error_number"] = error.args[0]
    return description


def configure_json_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # Libraries log URLs and client addresses at INFO.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("app").setLevel(logging.INFO)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.setLevel(logging.WARNING)
        uvicorn_logger.propagate = True
    # Its failure records quote the exception's message. app.worker logs failures instead.
    logging.getLogger("celery.app.trace").disabled = True
