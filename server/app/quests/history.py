from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.core.clock import to_uk_date
from app.progression.models import LedgerEntry
from app.progression.rules import ActivityKind
from app.quests.rules import DAILY_ID_PREFIX, Activity, History


def load_histories(
    session: Session,
    user_ids: Collection[UUID],
    since: datetime,
    kinds: Collection[ActivityKind] = tuple(ActivityKind),
) -> dict[UUID, History]:
    """Load in two statements what measures any period that starts at or after `since`."""
    histories = {user_id: History() for user_id in user_ids}
    columns = (LedgerEntry.user_id, LedgerEntry.kind, LedgerEntry.ref_id)
    is_relevant = LedgerEntry.user_id.in_(user_ids) & LedgerEntry.kind.in_(kinds)
    # Each daily claim has its own ref_id, and only the recent ones matter.
    is_daily_claim = LedgerEntry.ref_id.startswith(DAILY_ID_PREFIX)
    for user_id, kind, ref_id, entry_count in session.execute(
        select(*columns, func.count()).where(is_relevant, ~is_daily_claim).group_by(*columns)
    ):
        histories[user_id].totals[Activity(kind, ref_id)] = entry_count
    for user_id, kind, ref_id, occurred_at in session.execute(
        select(*columns, LedgerEntry.occurred_at).where(
            is_relevant, LedgerEntry.occurred_on >= to_uk_date(since)
        )
    ):
        histories[user_id].recent_entries.append((Activity(kind, ref_id), occurred_at))
    return histories
