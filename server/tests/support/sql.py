from collections.abc import Callable

from sqlalchemy import event

from app.core.database import get_engine


def count_statements(action: Callable[[], object]) -> int:
    """Return the number of SQL statements that `action` runs."""
    calls = []

    def record_call(*arguments: object) -> None:
        calls.append(arguments)

    event.listen(get_engine(), "before_cursor_execute", record_call)
    try:
        action()
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_call)
    return len(calls)
