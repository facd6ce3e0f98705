"""Opens moderation items for any domain, alerts moderators and logs what staff do."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from app.mail.service import queue_mail
from app.moderation.models import ItemSource, ModerationAction, ModerationItem, ModerationLogEntry
from app.moderation.text_filter import FlagReason, ScreeningResult
from app.users.models import Role, User, UserStatus

# A student who writes several worrying messages in a row causes one mail, not one for each.
ALERT_INTERVAL = timedelta(minutes=15)
RECORD_RETENTION = timedelta(days=365)
IS_ACTIVE_MODERATOR = (User.role == Role.MODERATOR) & (User.status == UserStatus.ACTIVE)


def open_flagged_item(
    session: Session,
    source: ItemSource,
    author: User,
    text: str,
    screening: ScreeningResult,
    now: datetime,
) -> ModerationItem:
    """Queue `text` for the moderators of the author's school, and mail them if it is urgent."""
    item = open_item(session, source, author.id, author.school_id, text, screening.reasons, now)
    if screening.is_urgent:
        escalate_item(session, item, now)
    return item


def open_item(
    session: Session,
    source: ItemSource,
    author_id: UUID,
    school_id: UUID | None,
    text: str,
    reasons: Sequence[FlagReason],
    now: datetime,
) -> ModerationItem:
    item = ModerationItem(
        source=source,
        author_id=author_id,
        school_id=school_id,
        text=text,
        reasons=list(reasons),
        created_at=now,
    )
    session.add(item)
    session.flush()
    return item


def escalate_item(session: Session, item: ModerationItem, now: datetime) -> None:
    """Mark `item` urgent and mail its moderators, or the platform's when the school has none."""
    is_already_alerted = _has_recent_urgent_item(session, item.author_id, now)
    item.is_urgent = True
    if is_already_alerted:
        return
    moderators = list_moderators(session, item.school_id) or list_moderators(session, None)
    for moderator in moderators:
        _queue_alert(session, moderator)


def list_moderators(session: Session, school_id: UUID | None) -> list[User]:
    """Return the active moderators of a school, or of the platform when `school_id` is None."""
    return list(
        session.scalars(select(User).where(User.school_id == school_id, IS_ACTIVE_MODERATOR))
    )


def log_action(
    session: Session,
    staff: User,
    action: ModerationAction,
    now: datetime,
    *,
    school_id: UUID | None,
    student_id: UUID | None = None,
    item_id: UUID | None = None,
    muted_until: datetime | None = None,
) -> None:
    session.add(
        ModerationLogEntry(
            action=action,
            staff_id=staff.id,
            student_id=student_id,
            school_id=school_id,
            item_id=item_id,
            muted_until=muted_until,
            created_at=now,
        )
    )


def purge_expired_records(session: Session, now: datetime) -> None:
    cutoff = now - RECORD_RETENTION
    session.execute(delete(ModerationLogEntry).where(ModerationLogEntry.created_at < cutoff))
    session.execute(delete(ModerationItem).where(ModerationItem.resolved_at < cutoff))


def _has_recent_urgent_item(session: Session, author_id: UUID, now: datetime) -> bool:
    condition = exists().where(
        ModerationItem.author_id == author_id,
        ModerationItem.is_urgent,
        ModerationItem.resolved_at.is_(None),
        ModerationItem.created_at > now - ALERT_INTERVAL,
    )
    return bool(session.scalar(select(condition)))


def _queue_alert(session: Session, moderator: User) -> None:
    """Mail is not a confidential channel, so the alert names no student and quotes no text."""
    if moderator.email is None:
        return
    queue_mail(
        session,
        recipient=moderator.email,
        subject="Urgent: a student may need help",
        paragraphs=[
            "Something written in Someday Isles suggests that a student may be in distress or at "
            "risk.",
            "Please open the Moderator Queue in the app now. The item is at the top, marked "
            "Urgent. Follow your safeguarding procedure, and call 999 if anyone is in immediate "
            "danger.",
            "To protect the student, this email does not say who wrote it or what it says.",
        ],
        user_id=moderator.id,
    )
