import pytest
from sqlalchemy.orm import Session

from tests.chat.factories import ChatSchool
from tests.support.client import SignIn


@pytest.fixture
def chat_school(session: Session, sign_in: SignIn) -> ChatSchool:
    return ChatSchool(session, sign_in)
