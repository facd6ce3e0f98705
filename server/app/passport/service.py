from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from app.core.clock import to_uk_date
from app.core.errors import ConflictError
from app.passport.models import Experience
from app.passport.schemas import MAX_EXPERIENCE_COUNT, ExperienceInput, PassportStamp
from app.progression.models import PassportEntry
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User

MAX_ACTIVITY_STAMP_COUNT = 200
# Teachers can read the ledger, so its title holds nothing that the student typed.
LEDGER_TITLE = "Personal passport entry"


def list_stamps(session: Session, user: User) -> list[PassportStamp]:
    """Return the student's own entries and those of activities, newest first."""
    experiences = session.scalars(select(Experience).filter_by(user_id=user.id))
    entries = session.scalars(
        select(PassportEntry)
        .filter_by(user_id=user.id)
        .order_by(PassportEntry.occurred_on.desc(), PassportEntry.id)
        .limit(MAX_ACTIVITY_STAMP_COUNT)
    )
    stamps = [PassportStamp.model_validate(experience) for experience in experiences]
    stamps += [_build_activity_stamp(entry) for entry in entries]
    return sorted(stamps, key=lambda stamp: stamp.occurred_on, reverse=True)


def _build_activity_stamp(entry: PassportEntry) -> PassportStamp:
    stamp = PassportStamp.model_validate(entry)
    stamp.is_simulation = entry.source_kind != ActivityKind.PLACEMENT_LOGGED
    return stamp


def save_experience(
    session: Session,
    user: User,
    experience_id: UUID,
    values: ExperienceInput,
    occurred_at: datetime,
) -> Reward | None:
    """Create or replace one of the student's own entries. Only its first save pays."""
    existing = session.get(Experience, (user.id, experience_id))
    if existing is None and _count_experiences(session, user) >= MAX_EXPERIENCE_COUNT:
        raise ConflictError("passport_full", "Your passport is full. Remove an entry first.")
    occurred_on = existing.occurred_on if existing else to_uk_date(occurred_at)
    session.merge(
        Experience(user_id=user.id, id=experience_id, occurred_on=occurred_on, **dict(values))
    )
    return record_activity(
        session,
        user,
        ActivityKind.PASSPORT_ENTRY_ADDED,
        str(experience_id),
        LEDGER_TITLE,
        occurred_at,
        skills=[values.skill],
    )


def _count_experiences(session: Session, user: User) -> int:
    statement = select(func.count()).select_from(Experience).filter_by(user_id=user.id)
    return session.scalars(statement).one()


def delete_experience(session: Session, user: User, experience_id: UUID) -> None:
    session.execute(delete(Experience).filter_by(user_id=user.id, id=experience_id))
