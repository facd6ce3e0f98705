from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.chat.models import MessageState, ReportReason, RoomId
from app.core.schemas import ApiModel, RequestModel
from app.employers.models import ANSWER_LENGTH
from app.moderation.models import ItemSource, ModerationAction
from app.moderation.text_filter import FlagReason
from app.users.avatar import Avatar


class QueueStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class QueueDecision(StrEnum):
    APPROVE = "approve"
    HIDE = "hide"
    RESTORE = "restore"
    RESOLVE = "resolve"


class MutePeriod(StrEnum):
    HOUR = "hour"
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class QueueAuthor(ApiModel):
    display_name: str
    # The real and sign-in names let staff find the student behind a generated display name.
    real_name: str | None
    account_name: str | None
    avatar: Avatar
    age: int | None
    school_name: str | None
    muted_until: datetime | None


class QueueReportCount(ApiModel):
    reason: ReportReason
    count: int


class QueueItem(ApiModel):
    id: UUID
    source: ItemSource
    author: QueueAuthor
    text: str
    reasons: list[FlagReason]
    reports: list[QueueReportCount]
    is_urgent: bool
    room_id: RoomId | None
    message_state: MessageState | None
    decisions: list[QueueDecision]
    created_at: datetime
    resolved_at: datetime | None


class QueueContextMessage(ApiModel):
    id: int
    author_name: str
    text: str
    state: MessageState
    created_at: datetime


class QueueLogEntry(ApiModel):
    id: int
    action: ModerationAction
    staff_name: str | None
    student_name: str | None
    item_id: UUID | None
    muted_until: datetime | None
    created_at: datetime


class QueueItemDetail(QueueItem):
    earlier_messages: list[QueueContextMessage]
    later_messages: list[QueueContextMessage]
    history: list[QueueLogEntry]


class QueueDecisionRequest(RequestModel):
    decision: QueueDecision


class MuteRequest(RequestModel):
    period: MutePeriod


class QueueQuestion(ApiModel):
    id: UUID
    author: QueueAuthor
    employer_name: str
    text: str
    reasons: list[FlagReason]
    created_at: datetime


class QuestionAnswerRequest(RequestModel):
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=ANSWER_LENGTH)
    ]
