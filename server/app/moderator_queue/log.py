"""Reads the log of what moderators did."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.core.pagination import Page, PageRange, fetch_page
from app.moderation.models import ModerationLogEntry
from app.moderator_queue.schemas import QueueLogEntry
from app.moderator_queue.scope import is_in_scope
from app.users.models import User

SELECT_ITEM_HISTORY = (
    select(ModerationLogEntry)
    .where(ModerationLogEntry.item_id == bindparam("item_id"))
    .order_by(ModerationLogEntry.id.desc())
)


def list_item_history(session: Session, item_id: UUID) -> list[QueueLogEntry]:
    entries = session.scalars(SELECT_ITEM_HISTORY, {"item_id": item_id}).all()
    return _build_log_entries(session, entries) if entries else []


def list_log_entries(
    session: Session, moderator: User, page_range: PageRange
) -> Page[QueueLogEntry]:
    statement = (
        select(ModerationLogEntry)
        .where(is_in_scope(moderator, ModerationLogEntry.school_id))
        .order_by(ModerationLogEntry.id.desc())
    )
    entries, total_count = fetch_page(session, statement, page_range)
    return Page(items=_build_log_entries(session, entries), total_count=total_count)


def _build_log_entries(
    session: Session, entries: Sequence[ModerationLogEntry]
) -> list[QueueLogEntry]:
    user_ids = {user_id for entry in entries for user_id in (entry.staff_id, entry.student_id)}
    rows = session.execute(select(User.id, User.display_name).where(User.id.in_(user_ids)))
    names: dict[UUID | None, str] = {row.id: row.display_name for row in rows}
    return [
        QueueLogEntry(
            id=entry.id,
            action=entry.action,
            staff_name=names.get(entry.staff_id),
            student_name=names.get(entry.student_id),
            item_id=entry.item_id,
            muted_until=entry.muted_until,
            created_at=entry.created_at,
        )
        for entry in entries
    ]
