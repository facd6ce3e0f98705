from datetime import datetime
from typing import Any
from uuid import uuid4

from sqlalchemy.orm import Session

from app.progression.rules import ActivityKind
from app.progression.service import record_activity
from app.users.models import User
from app.users.service import lock_user
from tests.support.clock import START_TIME


def create_activity(
    session: Session,
    user: User,
    kind: ActivityKind = ActivityKind.CAREER_EXPLORED,
    ref_id: str | None = None,
    occurred_at: datetime = START_TIME,
    **options: Any,
) -> None:
    lock_user(session, user.id)
    record_activity(session, user, kind, ref_id or uuid4().hex, "Activity", occurred_at, **options)
    session.commit()
