from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, model_validator

from app.chat.models import MAX_MESSAGE_LENGTH, MessageState, ReactionKind, ReportReason, RoomId
from app.core.schemas import ApiModel, RequestModel, Slug
from app.users.avatar import Avatar


class ChatRoomStatus(StrEnum):
    OPEN = "open"
    AWAITING_CONFIRMATION = "awaiting_confirmation"
    NO_MODERATOR = "no_moderator"
    CLOSED_BY_STAFF = "closed_by_staff"


class ChatPlayer(ApiModel):
    id: UUID
    display_name: str
    avatar: Avatar
    house_id: int | None


class ChatReactionCount(ApiModel):
    kind: ReactionKind
    count: int


class ChatMessageView(ApiModel):
    id: int
    room_id: RoomId
    author: ChatPlayer
    text: str
    state: MessageState
    created_at: datetime
    reactions: list[ChatReactionCount]
    own_reaction: ReactionKind | None


class ChatHistory(ApiModel):
    """One page of a room, oldest first."""

    items: list[ChatMessageView]
    has_earlier: bool


class ChatRoomView(ApiModel):
    id: RoomId
    status: ChatRoomStatus
    allows_free_text: bool
    latest_message: ChatMessageView | None


class ChatPhrase(ApiModel):
    id: str
    text: str


class ChatOverview(ApiModel):
    rooms: list[ChatRoomView]
    school_name: str | None
    muted_until: datetime | None
    max_message_length: int
    phrases: list[ChatPhrase]


def validate_message_text(text: str) -> str:
    single_line = " ".join(text.split())
    if not single_line:
        raise ValueError("Type a message first.")
    if len(single_line) > MAX_MESSAGE_LENGTH:
        raise ValueError(f"Messages can be up to {MAX_MESSAGE_LENGTH} characters long.")
    return single_line


class NewChatMessage(RequestModel):
    client_id: UUID
    text: Annotated[str, AfterValidator(validate_message_text)] | None = None
    phrase_id: Slug | None = None

    @model_validator(mode="after")
    def require_one_content(self) -> Self:
        if (self.text is None) == (self.phrase_id is None):
            raise ValueError("Send either a message or a phrase.")
        return self


class SentChatMessage(ApiModel):
    message: ChatMessageView
    shows_help_lines: bool


class ChatReactionChoice(RequestModel):
    kind: ReactionKind | None


class NewChatReport(RequestModel):
    reason: ReportReason


class SchoolChatState(ApiModel):
    is_open: bool
    has_moderator: bool


class SchoolChatChange(RequestModel):
    is_open: bool
