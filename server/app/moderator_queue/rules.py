from datetime import timedelta

from app.chat.models import MessageState
from app.moderator_queue.schemas import MutePeriod, QueueDecision

MUTE_DURATIONS = {
    MutePeriod.HOUR: timedelta(hours=1),
    MutePeriod.DAY: timedelta(days=1),
    MutePeriod.WEEK: timedelta(weeks=1),
    MutePeriod.MONTH: timedelta(days=30),
}


def list_decisions(message_state: MessageState | None, is_open: bool) -> list[QueueDecision]:
    """Return what a moderator may do. `message_state` is None when there is no chat message."""
    if message_state is None:
        return [QueueDecision.RESOLVE] if is_open else []
    if message_state == MessageState.HIDDEN:
        return [QueueDecision.RESTORE, QueueDecision.HIDE] if is_open else [QueueDecision.RESTORE]
    return [QueueDecision.APPROVE, QueueDecision.HIDE] if is_open else [QueueDecision.HIDE]
