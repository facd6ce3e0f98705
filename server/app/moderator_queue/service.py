from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.chat.events import publish_access_change
from app.chat.models import ChatMessage
from app.chat.review import hide_message, show_message
from app.core.errors import ConflictError, NotFoundError
from app.moderation.models import ModerationAction, ModerationItem
from app.moderation.service import log_action
from app.moderator_queue.queries import build_item_detail, get_item
from app.moderator_queue.rules import MUTE_DURATIONS, list_decisions
from app.moderator_queue.schemas import MutePeriod, QueueDecision, QueueItemDetail
from app.users.models import User
from app.users.service import lock_user


def decide_item(
    session: Session, moderator: User, item_id: UUID, decision: QueueDecision, now: datetime
) -> QueueItemDetail:
    item = get_item(session, moderator, item_id)
    # The same lock order as a report: the message, then its item.
    message = session.scalar(
        select(ChatMessage).where(ChatMessage.moderation_item_id == item.id).with_for_update()
    )
    session.refresh(item, with_for_update=True)
    if decision not in list_decisions(message.state if message else None, item.resolved_at is None):
        raise ConflictError("already_decided", "Another moderator has already dealt with this.")
    if message is not None:
        if decision == QueueDecision.HIDE:
            hide_message(session, message)
        else:
            show_message(session, message)
    item.resolved_at = now
    _log_item_action(session, moderator, item, ModerationAction(decision), now)
    return build_item_detail(session, moderator, item, now)


def set_author_mute(
    session: Session, moderator: User, item_id: UUID, period: MutePeriod | None, now: datetime
) -> QueueItemDetail:
    """Mute the author of an item for `period`, or end the mute when `period` is None."""
    item = get_item(session, moderator, item_id)
    author = lock_user(session, item.author_id)
    if author is None or moderator.school_id not in (None, author.school_id):
        raise NotFoundError("student_not_found", "That student has left your school.")
    author.muted_until = now + MUTE_DURATIONS[period] if period else None
    action = ModerationAction.MUTE if period else ModerationAction.UNMUTE
    _log_item_action(session, moderator, item, action, now, author.muted_until)
    publish_access_change(session, author.id)
    return build_item_detail(session, moderator, item, now)


def _log_item_action(
    session: Session,
    moderator: User,
    item: ModerationItem,
    action: ModerationAction,
    now: datetime,
    muted_until: datetime | None = None,
) -> None:
    log_action(
        session,
        moderator,
        action,
        now,
        school_id=item.school_id,
        student_id=item.author_id,
        item_id=item.id,
        muted_until=muted_until,
    )
