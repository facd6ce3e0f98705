from datetime import datetime
from typing import Annotated, Literal

from pydantic import StringConstraints

from app.catalogue.reader import ContentModel
from app.core.pagination import Page
from app.core.schemas import ApiModel, ArtName, RequestModel
from app.world.schemas import NavigationTarget

MAX_MESSAGE_LENGTH = 500


class GuideCard(NavigationTarget, ContentModel):
    title: str
    subtitle: str
    art: ArtName


class ReplyExtras(ApiModel):
    cards: list[GuideCard] = []
    follow_ups: list[str] = []
    has_help_lines: bool = False
    has_saved_goal: bool = False


class GuideMessageRequest(RequestModel):
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH)
    ]


class GuideMessageItem(ApiModel):
    id: int
    role: Literal["user", "guide"]
    text: str
    extras: ReplyExtras
    created_at: datetime


class GuideConversation(Page[GuideMessageItem]):
    """`items` holds the latest messages, oldest first."""

    remaining_count: int
    uses_model: bool
    starter_questions: list[str]
    max_message_length: int = MAX_MESSAGE_LENGTH


class GuideExchange(ApiModel):
    message: GuideMessageItem
    reply: GuideMessageItem
    remaining_count: int
