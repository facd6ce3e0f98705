import os
from collections.abc import Iterator
from pathlib import Path

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, settings
from sqlalchemy import make_url
from sqlalchemy.orm import Session

from app.core.database import create_session, get_engine
from app.core.import_versions import clear_import_versions
from app.core.provisioning import drop_database
from app.core.redis import build_key, get_redis
from app.core.settings import Settings, get_settings
from app.main import create_app
from tests.support.client import SignIn, UserClient
from tests.support.clock import FakeClock
from tests.support.database import prepare_database
from tests.support.snapshots import DatabaseSnapshots
from tests.users.factories import create_student

# Fixtures in tests/<domain>/fixtures.py are available to every test.
pytest_plugins = [
    f"tests.{path.parent.name}.fixtures"
    for path in sorted(Path(__file__).parent.glob("*/fixtures.py"))
]

# Every run generates the same examples. `--hypothesis-profile thorough` generates new ones.
settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
settings.register_profile(
    "thorough", settings.get_profile("seeded"), derandomize=False, max_examples=1000
)
settings.load_profile("seeded")


def pytest_configure() -> None:
    """Give each test process a database, and with it a Redis prefix, of its own."""
    url = make_url(Settings().database_url)
    test_url = url.set(database=f"{url.database}_test_{os.getpid()}")
    os.environ["DATABASE_URL"] = test_url.render_as_string(hide_password=False)
    os.environ["ENVIRONMENT"] = "development"
    os.environ["PASSWORD_HASH_COST"] = "4"
    get_settings.cache_clear()


@pytest.fixture(scope="session")
def database_snapshots() -> Iterator[DatabaseSnapshots]:
    """A migrated database with the catalogue imported."""
    try:
        prepare_database()
        with get_engine().connect() as connection:
            connection.detach()
            yield DatabaseSnapshots(connection)
    finally:
        get_engine().dispose()
        drop_database()


@pytest.fixture
def database(database_snapshots: DatabaseSnapshots) -> Iterator[None]:
    """Undo the test's changes to MySQL and Redis."""
    yield
    database_snapshots.restore()
    clear_import_versions()
    redis = get_redis()
    for key in redis.scan_iter(build_key("*"), count=1000):
        redis.delete(key)


@pytest.fixture
def session(database: None) -> Iterator[Session]:
    """Commit before a request, and call `expire_all()` to see what a request changed."""
    with create_session() as session:
        yield session


@pytest.fixture
def clock() -> FakeClock:
    return FakeClock()


@pytest.fixture(scope="session")
def app() -> FastAPI:
    return create_app()


@pytest.fixture(scope="session")
def shared_client(app: FastAPI) -> Iterator[TestClient]:
    with TestClient(app) as client:
        yield client


@pytest.fixture
def client(app: FastAPI, shared_client: TestClient, database: None, clock: FakeClock) -> TestClient:
    """An anonymous client of an API that runs on `clock`."""
    app.state.clock = clock
    return shared_client


@pytest.fixture
def sign_in(client: TestClient, clock: FakeClock) -> SignIn:
    return lambda user: UserClient(client, clock, user)


@pytest.fixture
def student(session: Session, sign_in: SignIn) -> UserClient:
    """A signed-in, onboarded 15-year-old with no activity."""
    return sign_in(create_student(session))
