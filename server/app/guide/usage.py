"""The daily message limit. Callers that change it hold the user's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from app.core.clock import get_next_uk_midnight, to_uk_date
from app.core.errors import RateLimitError
from app.guide.models import GuideUsage

DAILY_MESSAGE_LIMIT = 50


def count_remaining_messages(session: Session, user_id: UUID, now: datetime) -> int:
    usage = session.get(GuideUsage, user_id)
    used_count = usage.message_count if usage and usage.day == to_uk_date(now) else 0
    return DAILY_MESSAGE_LIMIT - used_count


def reserve_message(session: Session, user_id: UUID, now: datetime) -> None:
    remaining_count = count_remaining_messages(session, user_id, now)
    if remaining_count <= 0:
        wait_seconds = int((get_next_uk_midnight(now) - now).total_seconds()) + 1
        message = "That's all of today's messages. Glim will be ready again tomorrow."
        raise RateLimitError("guide_limit_reached", message, wait_seconds)
    used_count = DAILY_MESSAGE_LIMIT - remaining_count + 1
    session.merge(GuideUsage(user_id=user_id, day=to_uk_date(now), message_count=used_count))


def release_message(session: Session, user_id: UUID, now: datetime) -> None:
    session.execute(
        update(GuideUsage)
        .filter_by(user_id=user_id, day=to_uk_date(now))
        .values(message_count=GuideUsage.message_count - 1)
    )
