"""Creates, migrates and fills the development database. A second run keeps the data."""

import pkgutil
import sys
from datetime import datetime
from importlib import import_module
from urllib.parse import urlsplit

from redis import RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from app.catalogue.importer import import_catalogue
from app.catalogue.reader import ContentError
from app.core.clock import SystemClock
from app.core.database import open_transaction
from app.core.provisioning import create_database, migrate_database
from app.core.redis import get_redis
from app.core.settings import CONTENT_DIRECTORY, get_settings
from app.schools.service import find_school_by_code
from dev import seeds
from dev.courses import load_courses
from dev.demo_world import SCHOOL_CODE, DemoWorld, create_demo_world


def connect_to_services() -> None:
    """Create the database, or exit with one line that names the service that failed."""
    settings = get_settings()
    try:
        create_database()
    except OperationalError as error:
        url = make_url(settings.database_url)
        sys.exit(
            f"Cannot use MySQL at {url.host}:{url.port or 3306} as {url.username}: "
            f"start it or set DATABASE_URL. {error.orig}"
        )
    try:
        get_redis().ping()
    except RedisError:
        address = urlsplit(settings.redis_url).netloc.rpartition("@")[2]
        sys.exit(f"Cannot use Redis at {address}: start it or set REDIS_URL.")


def seed_demo_data(session: Session, now: datetime) -> DemoWorld:
    """Call `seed(session, demo)` of each module in dev/seeds/, in alphabetical order."""
    demo = create_demo_world(session, now)
    for module in pkgutil.iter_modules(seeds.__path__):
        import_module(f"{seeds.__name__}.{module.name}").seed(session, demo)
        session.flush()
    return demo


def main() -> None:
    connect_to_services()
    migrate_database()
    try:
        with open_transaction() as session:
            import_catalogue(session, CONTENT_DIRECTORY)
    except ContentError as error:
        sys.exit(f"The catalogue is invalid:\n{error}")
    load_courses()
    with open_transaction() as session:
        if find_school_by_code(session, SCHOOL_CODE) is None:
            seed_demo_data(session, SystemClock().now())
    print(f"The database is ready. The demo school's code is {SCHOOL_CODE}.")


if __name__ == "__main__":
    main()
