from sqlalchemy.orm import Session

from app.auth.schemas import SignInResponse
from app.auth.sessions import start_session
from app.users.models import User
from tests.support.clock import START_TIME


def create_tokens(session: Session, user: User) -> SignInResponse:
    tokens = start_session(session, user, None, START_TIME)
    session.commit()
    return tokens
