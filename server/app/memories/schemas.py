from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.core.pagination import Page
from app.core.schemas import ApiModel, RequestModel
from app.memories.models import TEXT_LENGTH, MemoryKind


class MemoryItem(ApiModel):
    id: UUID
    kind: MemoryKind
    text: str
    created_at: datetime


class MemoryPanel(Page[MemoryItem]):
    is_enabled: bool
    max_text_length: int = TEXT_LENGTH


class GoalRequest(RequestModel):
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=TEXT_LENGTH)
    ]


class MemorySettings(RequestModel):
    is_enabled: bool
