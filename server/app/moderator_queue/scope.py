from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import InstrumentedAttribute

from app.users.models import User


def is_in_scope(
    moderator: User, school_id: InstrumentedAttribute[UUID | None]
) -> ColumnElement[bool]:
    return true() if moderator.school_id is None else school_id == moderator.school_id
