"""Reads the queue as one moderator sees it: their own school, or everything without a school."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.orm import InstrumentedAttribute, Session

from app.chat.models import ChatMessage, ChatReport
from app.chat.queries import get_mute_end
from app.core.clock import to_uk_date
from app.core.errors import NotFoundError
from app.core.pagination import Page, PageRange, fetch_page
from app.moderation.models import ModerationItem, ModerationLogEntry
from app.moderator_queue.rules import list_decisions
from app.moderator_queue.schemas import (
    QueueAuthor,
    QueueContextMessage,
    QueueItem,
    QueueItemDetail,
    QueueLogEntry,
    QueueReportCount,
    QueueStatus,
)
from app.schools.models import School, SchoolMember
from app.users.models import User
from app.users.rules import compute_age

CONTEXT_MESSAGE_COUNT = 4


def is_in_scope(
    moderator: User, school_id: InstrumentedAttribute[UUID | None]
) -> ColumnElement[bool]:
    return true() if moderator.school_id is None else school_id == moderator.school_id


def list_items(
    session: Session, moderator: User, status: QueueStatus, page_range: PageRange, now: datetime
) -> Page[QueueItem]:
    statement = select(ModerationItem).where(is_in_scope(moderator, ModerationItem.school_id))
    if status == QueueStatus.OPEN:
        statement = statement.where(ModerationItem.resolved_at.is_(None)).order_by(
            ModerationItem.is_urgent.desc(), ModerationItem.created_at, ModerationItem.id
        )
    else:
        statement = statement.where(ModerationItem.resolved_at.is_not(None)).order_by(
            ModerationItem.resolved_at.desc(), ModerationItem.id
        )
    items, total_count = fetch_page(session, statement, page_range)
    return Page(items=_build_items(session, moderator, items, now), total_count=total_count)


def get_item(session: Session, moderator: User, item_id: UUID) -> ModerationItem:
    item = session.scalar(
        select(ModerationItem).where(
            ModerationItem.id == item_id, is_in_scope(moderator, ModerationItem.school_id)
        )
    )
    if item is None:
        raise NotFoundError("item_not_found", "That item isn't in your queue.")
    return item


def build_item_detail(
    session: Session, moderator: User, item: ModerationItem, now: datetime
) -> QueueItemDetail:
    message = session.scalar(select(ChatMessage).where(ChatMessage.moderation_item_id == item.id))
    history = session.scalars(
        select(ModerationLogEntry)
        .where(ModerationLogEntry.item_id == item.id)
        .order_by(ModerationLogEntry.id.desc())
    ).all()
    return QueueItemDetail(
        **dict(_build_items(session, moderator, [item], now)[0]),
        earlier_messages=_load_context(session, message, is_earlier=True) if message else [],
        later_messages=_load_context(session, message, is_earlier=False) if message else [],
        history=_build_log_entries(session, history),
    )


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


def load_authors(
    session: Session, moderator: User, user_ids: Iterable[UUID], now: datetime
) -> dict[UUID, QueueAuthor]:
    """A student who has left the moderator's school is shown without their new school's records."""
    is_current_school = is_in_scope(moderator, User.school_id)
    rows = session.execute(
        select(User, School.name, func.concat(SchoolMember.first_name, " ", SchoolMember.last_name))
        .outerjoin(School, (School.id == User.school_id) & is_current_school)
        .outerjoin(SchoolMember, (SchoolMember.user_id == User.id) & is_current_school)
        .where(User.id.in_(set(user_ids)))
    )
    return {
        user.id: QueueAuthor(
            display_name=user.display_name,
            real_name=(real_name or "").strip() or None,
            account_name=user.username or user.email,
            avatar=user.avatar,
            age=compute_age(user.birth_date, to_uk_date(now)) if user.birth_date else None,
            school_name=school_name,
            muted_until=get_mute_end(user, now),
        )
        for user, school_name, real_name in rows
    }


def _build_items(
    session: Session, moderator: User, items: Sequence[ModerationItem], now: datetime
) -> list[QueueItem]:
    has_item = ChatMessage.moderation_item_id.in_([item.id for item in items])
    authors = load_authors(session, moderator, (item.author_id for item in items), now)
    messages = {
        message.moderation_item_id: message
        for message in session.scalars(select(ChatMessage).where(has_item))
    }
    reports: dict[UUID | None, list[QueueReportCount]] = defaultdict(list)
    for item_id, reason, count in session.execute(
        select(ChatMessage.moderation_item_id, ChatReport.reason, func.count())
        .join(ChatReport, ChatReport.message_id == ChatMessage.id)
        .where(has_item)
        .group_by(ChatMessage.moderation_item_id, ChatReport.reason)
        .order_by(ChatReport.reason)
    ):
        reports[item_id].append(QueueReportCount(reason=reason, count=count))

    def build_item(item: ModerationItem) -> QueueItem:
        message = messages.get(item.id)
        message_state = message.state if message else None
        return QueueItem(
            id=item.id,
            source=item.source,
            author=authors[item.author_id],
            text=item.text,
            reasons=item.reasons,
            reports=reports[item.id],
            is_urgent=item.is_urgent,
            room_id=message.room_id if message else None,
            message_state=message_state,
            decisions=list_decisions(message_state, is_open=item.resolved_at is None),
            created_at=item.created_at,
            resolved_at=item.resolved_at,
        )

    return [build_item(item) for item in items]


def _load_context(
    session: Session, message: ChatMessage, *, is_earlier: bool
) -> list[QueueContextMessage]:
    rows = session.execute(
        select(ChatMessage, User.display_name)
        .join(User, User.id == ChatMessage.user_id)
        .where(
            ChatMessage.room_key == message.room_key,
            ChatMessage.id < message.id if is_earlier else ChatMessage.id > message.id,
        )
        .order_by(ChatMessage.id.desc() if is_earlier else ChatMessage.id)
        .limit(CONTEXT_MESSAGE_COUNT)
    )
    context = [
        QueueContextMessage(
            id=row.id, author_name=name, text=row.text, state=row.state, created_at=row.created_at
        )
        for row, name in rows
    ]
    return sorted(context, key=lambda context_message: context_message.id)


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
