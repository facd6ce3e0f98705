"""Creates, migrates and drops the database that DATABASE_URL names."""

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url

from app.core.database import CONNECT_TIMEOUT_SECONDS
from app.core.settings import SERVER_DIRECTORY, get_settings


def create_database() -> None:
    _execute_on_server(
        "CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci"
    )


def drop_database() -> None:
    _execute_on_server("DROP DATABASE IF EXISTS {name}")


def migrate_database() -> None:
    command.upgrade(Config(SERVER_DIRECTORY / "alembic.ini"), "head")


def _execute_on_server(statement_template: str) -> None:
    url = make_url(get_settings().database_url)
    if not url.database:
        raise ValueError("DATABASE_URL must name a database")
    engine = create_engine(
        url.set(database=""),
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database)
    with engine.begin() as connection:
        connection.exec_driver_sql(statement_template.format(name=quoted_name))
