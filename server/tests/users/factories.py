from datetime import date
from functools import cache
from typing import Any
from uuid import uuid4

from sqlalchemy.orm import Session

from app.core.security import compute_password_hash
from app.core.vocabulary import Region
from app.users.display_names import generate_display_name
from app.users.models import Role, User
from tests.support.clock import START_TIME

PASSWORD = "purple-otter-lantern"
BIRTH_DATE_AGE_12 = date(2014, 6, 1)
BIRTH_DATE_AGE_15 = date(2011, 6, 1)


@cache
def get_password_hash() -> str:
    return compute_password_hash(PASSWORD)


def create_account(session: Session, role: Role, **columns: Any) -> User:
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "password_hash": get_password_hash(),
        "display_name": generate_display_name(),
        "created_at": START_TIME,
        "is_onboarded": True,
    }
    user = User(role=role, **defaults | columns)
    session.add(user)
    session.commit()
    return user


def create_student(session: Session, **columns: Any) -> User:
    defaults = {"birth_date": BIRTH_DATE_AGE_15, "house_id": 1, "region_code": Region.NORTH_WEST}
    return create_account(session, Role.STUDENT, **defaults | columns)


def create_teacher(session: Session, **columns: Any) -> User:
    return create_account(session, Role.TEACHER, **columns)


def create_moderator(session: Session, **columns: Any) -> User:
    return create_account(session, Role.MODERATOR, **columns)
