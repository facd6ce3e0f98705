import pytest
from sqlalchemy.orm import Session

from tests.classes.factories import Classroom, create_classroom
from tests.support.client import SignIn


@pytest.fixture
def classroom(session: Session, sign_in: SignIn) -> Classroom:
    return create_classroom(session, sign_in)


@pytest.fixture
def other_classroom(session: Session, sign_in: SignIn, classroom: Classroom) -> Classroom:
    """Another teacher's class in the school of `classroom`."""
    return create_classroom(session, sign_in, classroom.school)
