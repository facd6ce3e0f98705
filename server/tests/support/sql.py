from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy import event

from app.core.database import get_engine

# These run once in each cache period, whichever request that falls in.
IMPORT_VERSION_READS = ("SELECT content_documents.", "SELECT course_catalogue_state.")


@contextmanager
def record_statements() -> Iterator[list[str]]:
    """Yield a list that collects the SQL statements that run inside the block."""
    statements: list[str] = []

    def record_statement(statement: str, **arguments: object) -> None:
        if not statement.startswith(IMPORT_VERSION_READS):
            statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_statement)


def count_statements(action: Callable[[], object]) -> int:
    """Return the number of SQL statements that `action` runs."""
    with record_statements() as statements:
        action()
    return len(statements)
