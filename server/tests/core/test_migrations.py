"""Fills a database of its own at one revision, and upgrades it."""

import os
import subprocess
import sys
from uuid import uuid4

import pytest
from sqlalchemy import NullPool, create_engine, make_url, select, text

from app.core.settings import SERVER_DIRECTORY, get_settings
from app.users.ledger_totals import LedgerTotals
from app.users.models import User

INSERT_USER = """
    INSERT INTO users (id, role, status, created_at, password_hash, must_change_password,
        token_version, display_name, avatar, is_onboarded, is_hidden_from_leaderboards, xp, coins,
        streak_days)
    VALUES (:id, 'student', 'active', NOW(), '', 0, 0, :name, '{}', 1, 0, 0, 0, 0)"""
INSERT_ENTRY = """
    INSERT INTO ledger_entries (user_id, kind, ref_id, title, xp, coins, skill_xp, occurred_at,
        occurred_on)
    VALUES (:id, :kind, :ref_id, '', 0, 0, '{}', NOW(), CURDATE())"""


@pytest.fixture
def empty_engine():
    url = make_url(get_settings().database_url)
    name = f"{url.database}_migration"
    with create_engine(url.set(database=""), poolclass=NullPool).connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name}")
        yield create_engine(url.set(database=name), poolclass=NullPool)
        connection.exec_driver_sql(f"DROP DATABASE {name}")


def upgrade_database(engine, revision):
    subprocess.run(
        [sys.executable, "-m", "alembic", "upgrade", revision],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": engine.url.render_as_string(hide_password=False)},
        check=True,
    )


def test_ledger_totals_are_filled_from_existing_rows(empty_engine):
    upgrade_database(empty_engine, "0001")
    player = {"id": uuid4().hex, "name": "Player"}
    entries = [("arcade_game_played", game_id) for game_id in ("who-am-i", "who-am-i", "cv-doctor")]
    with empty_engine.begin() as connection:
        connection.execute(text(INSERT_USER), [player, {"id": uuid4().hex, "name": "Newcomer"}])
        connection.execute(text("INSERT INTO user_skills VALUES (:id, 'empathy', 45)"), player)
        for kind, ref_id in [*entries, ("coins_spent", "")]:
            connection.execute(text(INSERT_ENTRY), {**player, "kind": kind, "ref_id": ref_id})

    upgrade_database(empty_engine, "0002")

    with empty_engine.connect() as connection:
        totals = dict(connection.execute(select(User.display_name, User.ledger_totals)).all())
    assert totals == {
        "Newcomer": LedgerTotals(),
        "Player": LedgerTotals(
            skill_xp={"empathy": 45},
            entry_counts={"arcade_game_played": 3},
            distinct_counts={"arcade_game_played": 2},
        ),
    }
