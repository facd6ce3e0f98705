from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.core.clock import to_uk_date
from app.core.errors import ConflictError, InvalidFieldError
from app.placements.models import Placement
from app.placements.schemas import MAX_PLACEMENT_COUNT, PlacementInput
from app.progression.passport_stamps import delete_stamp, update_stamp
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User

LEDGER_KIND = ActivityKind.PLACEMENT_LOGGED
# Teachers can read the ledger, so its title holds nothing that the student typed.
LEDGER_TITLE = "A real work placement"


def list_placements(session: Session, user: User) -> list[Placement]:
    statement = (
        select(Placement)
        .filter_by(user_id=user.id)
        .order_by(Placement.started_on.desc(), Placement.id)
    )
    return list(session.scalars(statement))


def save_placement(
    session: Session,
    user: User,
    placement_id: UUID,
    values: PlacementInput,
    occurred_at: datetime,
    now: datetime,
) -> Reward | None:
    """Create or replace a placement. Only its first save pays."""
    if not (user.birth_date or date.min) < values.started_on <= to_uk_date(now):
        raise InvalidFieldError(
            "start_date_invalid", "startedOn", "Check the date. Log a placement once it has begun."
        )
    is_new = session.get(Placement, (user.id, placement_id)) is None
    if is_new and len(list_placements(session, user)) >= MAX_PLACEMENT_COUNT:
        raise ConflictError("placement_limit", "Your log is full. Remove a placement first.")
    session.merge(Placement(user_id=user.id, id=placement_id, **dict(values)))

    ref_id = str(placement_id)
    reward = record_activity(
        session, user, LEDGER_KIND, ref_id, LEDGER_TITLE, occurred_at, skills=[values.skill]
    )
    title = f"Placement at {values.organisation}: {values.role}"
    update_stamp(session, user.id, LEDGER_KIND, ref_id, title, values.skill)
    return reward


def delete_placement(session: Session, user: User, placement_id: UUID) -> None:
    session.execute(delete(Placement).filter_by(user_id=user.id, id=placement_id))
    delete_stamp(session, user.id, LEDGER_KIND, str(placement_id))
