"""Loads the ledger entries that quests need beyond a player's totals."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Row, bindparam, or_, select, union
from sqlalchemy.orm import Session

from app.core.clock import to_uk_date
from app.progression.models import LedgerEntry
from app.progression.rules import ActivityKind
from app.quests.catalogue import Goal
from app.quests.rules import CHALLENGE_ID_PREFIX, SCHOOL_ID_PREFIX, Entry, History, is_itemised
from app.users.ledger_totals import LedgerTotals
from app.users.models import User

EntryRow = Row[int, UUID, ActivityKind, str, datetime]

SELECT_ENTRIES = select(
    LedgerEntry.id,
    LedgerEntry.user_id,
    LedgerEntry.kind,
    LedgerEntry.ref_id,
    LedgerEntry.occurred_at,
)
SELECT_OWN_ENTRIES = SELECT_ENTRIES.where(LedgerEntry.user_id == bindparam("user_id"))
# Each branch reads one index range. With OR, MySQL scans the player's whole ledger.
SELECT_RECENT_ENTRIES_AND_CLAIMS = union(
    SELECT_OWN_ENTRIES.where(LedgerEntry.occurred_on >= bindparam("first_day")),
    SELECT_OWN_ENTRIES.where(
        LedgerEntry.kind == ActivityKind.QUEST_CLAIMED,
        LedgerEntry.ref_id.like(f"{CHALLENGE_ID_PREFIX}%")
        | LedgerEntry.ref_id.like(f"{SCHOOL_ID_PREFIX}%"),
    ),
)
SELECT_RECENT_CLASS_ENTRIES = SELECT_ENTRIES.where(
    LedgerEntry.user_id.in_(bindparam("user_ids")),
    LedgerEntry.kind.in_(bindparam("kinds")),
    LedgerEntry.occurred_on >= bindparam("first_day"),
)


def load_own_history(
    session: Session, student: User, since: datetime, itemised_goals: Collection[Goal]
) -> History:
    """Load the student's entries from `since`, their claims and all entries of `itemised_goals`."""
    parameters = {"user_id": student.id, "first_day": to_uk_date(since)}
    rows = session.execute(SELECT_RECENT_ENTRIES_AND_CLAIMS, parameters).all()
    return _build_histories(session, {student.id: student.ledger_totals}, rows, itemised_goals)[
        student.id
    ]


def load_class_histories(
    session: Session, totals: Mapping[UUID, LedgerTotals], since: datetime, goals: Collection[Goal]
) -> dict[UUID, History]:
    """Load what measures the class `goals` in any period that starts at or after `since`."""
    parameters = {
        "user_ids": list(totals),
        "kinds": list({goal.kind for goal in goals}),
        "first_day": to_uk_date(since),
    }
    rows = session.execute(SELECT_RECENT_CLASS_ENTRIES, parameters).all()
    return _build_histories(session, totals, rows, list(filter(is_itemised, goals)))


def _build_histories(
    session: Session,
    totals: Mapping[UUID, LedgerTotals],
    rows: Sequence[EntryRow],
    itemised_goals: Collection[Goal],
) -> dict[UUID, History]:
    histories = {user_id: History(own_totals) for user_id, own_totals in totals.items()}
    unique_rows = set(rows)
    if itemised_goals:
        statement = SELECT_ENTRIES.where(
            LedgerEntry.user_id.in_(histories), or_(*map(_match_goal, itemised_goals))
        )
        unique_rows.update(session.execute(statement))
    for _, user_id, kind, ref_id, occurred_at in unique_rows:
        histories[user_id].entries[kind].append(Entry(ref_id, occurred_at))
    return histories


def _match_goal(goal: Goal) -> ColumnElement[bool]:
    is_kind = LedgerEntry.kind == goal.kind
    return is_kind if goal.ref_id is None else is_kind & (LedgerEntry.ref_id == goal.ref_id)
