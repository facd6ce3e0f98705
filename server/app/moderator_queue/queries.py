"""Reads the queue as one moderator sees it: their own school, or everything without a school."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from app.chat.models import ChatMessage, ChatReport
from app.chat.queries import get_mute_end
from app.core.clock import to_uk_date
from app.core.errors import NotFoundError
from app.core.pagination import Page, PageRange, fetch_page
from app.moderation.models import ModerationItem
from app.moderator_queue.context import load_context
from app.moderator_queue.log import list_item_history
from app.moderator_queue.rules import list_decisions
from app.moderator_queue.schemas import (
    QueueAuthor,
    QueueItem,
    QueueItemDetail,
    QueueReportCount,
    QueueStatus,
)
from app.moderator_queue.scope import is_in_scope
from app.schools.models import School, SchoolMember
from app.users.models import User
from app.users.rules import compute_age

# Without a school_id, the condition holds for every student.
IS_CURRENT_SCHOOL = bindparam("school_id", type_=User.school_id.type).is_(None) | (
    User.school_id == bindparam("school_id")
)
SELECT_AUTHORS = (
    select(
        User.id,
        User.display_name,
        func.concat(SchoolMember.first_name, " ", SchoolMember.last_name).label("real_name"),
        func.coalesce(User.username, User.email).label("account_name"),
        User.avatar,
        User.birth_date,
        School.name.label("school_name"),
        User.muted_until,
    )
    .outerjoin(School, (School.id == User.school_id) & IS_CURRENT_SCHOOL)
    .outerjoin(SchoolMember, (SchoolMember.user_id == User.id) & IS_CURRENT_SCHOOL)
    .where(User.id.in_(bindparam("user_ids")))
)
# One row for each reason for which a message was reported, or one without a reason.
SELECT_MESSAGE_REPORTS = (
    select(
        ChatMessage.moderation_item_id,
        ChatMessage.room_id,
        ChatMessage.state,
        ChatReport.reason,
        func.count(ChatReport.reason),
    )
    .outerjoin(ChatReport, ChatReport.message_id == ChatMessage.id)
    .where(ChatMessage.moderation_item_id.in_(bindparam("item_ids")))
    .group_by(ChatMessage.moderation_item_id, ChatMessage.room_id, ChatMessage.state)
    .group_by(ChatReport.reason)
    .order_by(ChatReport.reason)
)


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
    earlier_messages, later_messages = load_context(session, item.id)
    return QueueItemDetail(
        **vars(_build_items(session, moderator, [item], now)[0]),
        earlier_messages=earlier_messages,
        later_messages=later_messages,
        history=list_item_history(session, item.id),
    )


def load_authors(
    session: Session, moderator: User, user_ids: Iterable[UUID], now: datetime
) -> dict[UUID, QueueAuthor]:
    """A student who has left the moderator's school is shown without their new school's records."""
    parameters = {"school_id": moderator.school_id, "user_ids": list(set(user_ids))}
    today = to_uk_date(now)
    return {
        row.id: QueueAuthor(
            display_name=row.display_name,
            real_name=(row.real_name or "").strip() or None,
            account_name=row.account_name,
            avatar=row.avatar,
            age=compute_age(row.birth_date, today) if row.birth_date else None,
            school_name=row.school_name,
            muted_until=get_mute_end(row.muted_until, now),
        )
        for row in session.execute(SELECT_AUTHORS, parameters)
    }


def _build_items(
    session: Session, moderator: User, items: Sequence[ModerationItem], now: datetime
) -> list[QueueItem]:
    authors = load_authors(session, moderator, (item.author_id for item in items), now)
    messages = {}
    reports: dict[UUID | None, list[QueueReportCount]] = defaultdict(list)
    rows = session.execute(SELECT_MESSAGE_REPORTS, {"item_ids": [item.id for item in items]})
    for item_id, room_id, state, reason, count in rows:
        messages[item_id] = (room_id, state)
        if count > 0:
            reports[item_id].append(QueueReportCount(reason=reason, count=count))

    def build_item(item: ModerationItem) -> QueueItem:
        room_id, message_state = messages.get(item.id, (None, None))
        return QueueItem(
            id=item.id,
            source=item.source,
            author=authors[item.author_id],
            text=item.text,
            reasons=item.reasons,
            reports=reports[item.id],
            is_urgent=item.is_urgent,
            room_id=room_id,
            message_state=message_state,
            decisions=list_decisions(message_state, is_open=item.resolved_at is None),
            created_at=item.created_at,
            resolved_at=item.resolved_at,
        )

    return [build_item(item) for item in items]
