from datetime import datetime

from sqlalchemy.orm import Session

from app.employers.content import EMPLOYERS, get_employer
from app.employers.schemas import Booth
from app.progression.queries import get_recorded_ref_ids
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User


def list_booths(session: Session, user: User) -> list[Booth]:
    visited_ids = get_recorded_ref_ids(session, user.id, ActivityKind.EMPLOYER_VISITED)
    return [
        Booth(**dict(employer), is_visited=employer.id in visited_ids)
        for employer in EMPLOYERS.get(session)
    ]


def visit_booth(
    session: Session, user: User, employer_id: str, occurred_at: datetime
) -> Reward | None:
    employer = get_employer(session, employer_id)
    return record_activity(
        session, user, ActivityKind.EMPLOYER_VISITED, employer.id, employer.name, occurred_at
    )
