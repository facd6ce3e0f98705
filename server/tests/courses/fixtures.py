from pathlib import Path

import pytest
from sqlalchemy.orm import Session

from tests.courses.factories import import_sample_courses


@pytest.fixture
def courses(session: Session, tmp_path: Path) -> None:
    """Imports SAMPLE_COURSES. `get_course_id(code)` returns their ids."""
    import_sample_courses(session, tmp_path)
