"""Collects a user's rows from table metadata, so that a new table is exported without new code.

A row belongs to a user when its `user_id` refers to them, or when it has no `user_id` and is
deleted with a row that does belong to them.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Table, or_, select
from sqlalchemy.orm import Session

from app.core.tables import Base
from app.users.models import User

# These hold credentials or copies of other rows.
EXCLUDED_TABLES = frozenset({"idempotency_records", "outgoing_mail"})
EXCLUDED_COLUMNS = frozenset({"token_version", "moderation_item_id"})
SECRET_COLUMN_SUFFIX = "_hash"

Row = dict[str, Any]


def collect_user_rows(session: Session, user: User) -> dict[str, list[Row]]:
    """Return the user's rows by table name, without secrets. Empty tables are left out."""
    rows_by_table = {}
    for table, condition in _build_ownership_conditions(user.id).items():
        columns = [
            column
            for column in table.columns
            if column.name not in EXCLUDED_COLUMNS
            and not column.name.endswith(SECRET_COLUMN_SUFFIX)
        ]
        statement = select(*columns).where(condition).order_by(*table.primary_key)
        if rows := [dict(row) for row in session.execute(statement).mappings()]:
            rows_by_table[table.name] = rows
    return rows_by_table


def _build_ownership_conditions(user_id: UUID) -> dict[Table, ColumnElement[bool]]:
    users = Base.metadata.tables[User.__tablename__]
    conditions = {users: users.c.id == user_id}
    # Parents come before their children in this order.
    for table in Base.metadata.sorted_tables:
        if table.name in EXCLUDED_TABLES:
            continue
        if "user_id" in table.c:
            conditions[table] = table.c.user_id == user_id
            continue
        parent_conditions = [
            key.parent.in_(select(key.column).where(conditions[key.column.table]))
            for key in table.foreign_keys
            if key.ondelete == "CASCADE"
            and key.column.table in conditions
            and key.column.table is not users
        ]
        if parent_conditions:
            conditions[table] = or_(*parent_conditions)
    return conditions
