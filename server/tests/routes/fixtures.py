import pytest

from app.core.database import create_session
from tests.courses.factories import import_sample_courses
from tests.routes.records import create_school_records
from tests.support.client import UserClient
from tests.support.clock import FakeClock


@pytest.fixture(scope="module")
def school_records(app, shared_client, database_snapshots, tmp_path_factory):
    clock = app.state.clock = FakeClock()
    with create_session() as session:
        import_sample_courses(session, tmp_path_factory.mktemp("courses"))
        records = create_school_records(
            session, lambda user: UserClient(shared_client, clock, user)
        )
    with database_snapshots.keep_current_rows():
        yield records
