"""Isolates tests by restoring changed tables, so that they can use real commits and locks."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection

from app.core.tables import Base


class DatabaseSnapshots:
    """A stack of database states, kept in temporary tables of `connection`."""

    def __init__(self, connection: Connection) -> None:
        self._connection = connection
        self._checksum_stack: list[dict[str, int]] = []
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        self._push()

    def restore(self) -> None:
        for table, checksum in self._read_checksums().items():
            expected_checksum = self._checksum_stack[-1][table]
            if checksum == expected_checksum:
                continue
            self._connection.exec_driver_sql(f"DELETE FROM `{table}`")
            if expected_checksum != 0:
                self._connection.exec_driver_sql(
                    f"INSERT INTO `{table}` SELECT * FROM {self._get_copy_name(table)}"
                )
        self._connection.commit()

    @contextmanager
    def keep_current_rows(self) -> Iterator[None]:
        """Share the committed rows between tests, for a module-scoped fixture."""
        self._push()
        try:
            yield
        finally:
            self._checksum_stack.pop()
            self.restore()

    def _push(self) -> None:
        checksums = self._read_checksums()
        self._checksum_stack.append(checksums)
        # An empty table has checksum 0 and needs no copy.
        for table in (table for table, checksum in checksums.items() if checksum != 0):
            copy_name = self._get_copy_name(table)
            self._connection.exec_driver_sql(f"DROP TEMPORARY TABLE IF EXISTS {copy_name}")
            self._connection.exec_driver_sql(
                f"CREATE TEMPORARY TABLE {copy_name} AS SELECT * FROM `{table}`"
            )
        self._connection.commit()

    def _read_checksums(self) -> dict[str, int]:
        table_list = ", ".join(f"`{table}`" for table in Base.metadata.tables)
        rows = self._connection.exec_driver_sql(f"CHECKSUM TABLE {table_list}")
        return {name.rpartition(".")[2]: checksum for name, checksum in rows}

    def _get_copy_name(self, table: str) -> str:
        return f"`copy_{len(self._checksum_stack)}_{table}`"
