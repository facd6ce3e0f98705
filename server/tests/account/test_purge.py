"""Runs on the demo data, which has rows from every domain."""

from datetime import timedelta

import pytest
from sqlalchemy.orm import Session

from app.account.export import collect_user_rows
from app.account.service import purge_deleted_accounts
from app.core.tables import Base
from app.users.models import User
from app.users.service import disable_user
from dev.demo_world import DemoWorld
from dev.prepare import seed_demo_data
from tests.chat.factories import DISTRESS_TEXT, post_message, report_message
from tests.support.client import SignIn
from tests.support.clock import START_TIME


@pytest.fixture
def demo(session: Session, sign_in: SignIn) -> DemoWorld:
    demo = seed_demo_data(session, START_TIME)
    session.commit()
    student, classmate = sign_in(demo.student), sign_in(demo.classmates[0])
    moderator = sign_in(demo.moderator)
    report_message(classmate, post_message(student))
    post_message(student, DISTRESS_TEXT)
    classmate.put(f"/chat/blocks/{demo.student.id}")
    student.patch("/account/settings", json={"regionCode": "wales"})
    for item in moderator.get("/moderation/items").json()["items"]:
        moderator.put(f"/moderation/items/{item['id']}/mute", json={"period": "hour"})
    return demo


def find_tables_containing(session: Session, values: list[str]) -> set[str]:
    """Search every cell of every table that exists in the database, JSON and text included."""
    connection = session.connection()
    return {
        table_name
        for table_name in connection.exec_driver_sql("SHOW TABLES").scalars().all()
        for row in connection.exec_driver_sql(f"SELECT * FROM `{table_name}`")
        if any(value in str(tuple(row)) for value in values)
    }


@pytest.mark.parametrize("person", ["student", "teacher", "moderator"])
def test_no_table_holds_anything_of_a_purged_user(
    session: Session, demo: DemoWorld, person: str
) -> None:
    user: User = getattr(demo, person)
    identifiers = [user.id.hex, str(user.id), str(user.email), user.display_name]
    assert "users" in find_tables_containing(session, identifiers)
    disable_user(session, user, START_TIME)
    session.commit()

    purge_deleted_accounts(START_TIME + timedelta(days=30))

    # A character in the catalogue can share a name with a demo user.
    assert find_tables_containing(session, identifiers) <= {"content_documents"}


def test_export_covers_every_table_that_holds_the_student(
    session: Session, demo: DemoWorld
) -> None:
    tables = find_tables_containing(session, [demo.student.id.hex])

    assert tables - set(collect_user_rows(session, demo.student)) <= {
        "chat_blocks",
        "idempotency_records",
        "moderation_items",
        "moderation_log_entries",
        "outgoing_mail",
    }


@pytest.mark.usefixtures("database")
def test_every_reference_to_a_user_is_deleted_or_cleared_with_them() -> None:
    user_id = Base.metadata.tables["users"].c.id
    unsafe_columns = [
        str(column)
        for table in Base.metadata.tables.values()
        for column in table.columns
        if (column.name.endswith("user_id") or column.references(user_id))
        and not any(key.ondelete in ("CASCADE", "SET NULL") for key in column.foreign_keys)
    ]

    assert unsafe_columns == []
