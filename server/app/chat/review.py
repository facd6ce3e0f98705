"""Reports by students, and what a moderator's decision does to a message."""

from datetime import datetime, timedelta

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from app.chat import events
from app.chat.models import ChatMessage, ChatReport, MessageState, ReportReason
from app.chat.queries import lock_readable_message
from app.core.errors import ForbiddenError
from app.core.rate_limits import RateLimit
from app.moderation.models import ItemSource, ModerationItem
from app.moderation.service import escalate_item, open_item
from app.users.models import User

REPORTS_TO_HIDE = 3
URGENT_REPORT_REASONS = frozenset({ReportReason.FEELS_UNSAFE, ReportReason.WORRIED_ABOUT_SENDER})
REPORT_LIMIT = RateLimit(
    "chat_report",
    20,
    timedelta(hours=1),
    "You've sent a lot of reports. Please tell a teacher what's going on.",
)


def report_message(
    session: Session, student: User, message_id: int, reason: ReportReason, now: datetime
) -> None:
    if session.get(ChatReport, (message_id, student.id)) is not None:
        return
    message = lock_readable_message(session, student, message_id, now)
    if message.user_id == student.id:
        raise ForbiddenError("own_message", "You can't report your own message.")
    REPORT_LIMIT.consume(student.id, now)
    session.merge(
        ChatReport(message_id=message.id, user_id=student.id, reason=reason, created_at=now)
    )
    item = _reopen_item(session, message, now)
    # A preset phrase cannot disclose or threaten anything.
    if reason in URGENT_REPORT_REASONS and message.school_id is not None and not item.is_urgent:
        escalate_item(session, item, now)
    if _count_standing_reports(session, message) >= REPORTS_TO_HIDE:
        hide_message(session, message)


def show_message(session: Session, message: ChatMessage) -> None:
    """Share a message that a moderator has approved or restored."""
    session.execute(
        update(ChatReport).where(ChatReport.message_id == message.id).values(is_overruled=True)
    )
    message.state = MessageState.VISIBLE
    events.publish_message(session, message)


def hide_message(session: Session, message: ChatMessage) -> None:
    was_visible = message.state == MessageState.VISIBLE
    message.state = MessageState.HIDDEN
    if was_visible:
        events.publish_removal(session, message)
    events.publish_access_change(session, message.user_id)


def _reopen_item(session: Session, message: ChatMessage, now: datetime) -> ModerationItem:
    if message.moderation_item_id is None:
        item = open_item(
            session, ItemSource.CHAT, message.user_id, message.school_id, message.text, [], now
        )
        message.moderation_item_id = item.id
        return item
    item = session.get_one(ModerationItem, message.moderation_item_id)
    if item.resolved_at is not None:
        item.resolved_at = None
        item.is_urgent = False
    return item


def _count_standing_reports(session: Session, message: ChatMessage) -> int:
    statement = select(func.count()).where(
        ChatReport.message_id == message.id, ~ChatReport.is_overruled
    )
    return session.execute(statement).scalar_one()
