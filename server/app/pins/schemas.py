from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from app.core.pagination import Page
from app.core.schemas import ApiModel, RequestModel
from app.core.tables import SLUG_LENGTH
from app.pins.models import PinKind
from app.progression.schemas import WriteResponse

MAX_NOTE_LENGTH = 200

NoteText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH)]


class PinRequest(RequestModel):
    """A note has `text`; a career or course has `refId`."""

    kind: PinKind
    ref_id: Annotated[str, StringConstraints(max_length=SLUG_LENGTH)] | None = None
    text: NoteText | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if self.kind == PinKind.NOTE and not self.text:
            raise ValueError("Write something on your note first.")
        if self.kind != PinKind.NOTE and not self.ref_id:
            raise ValueError("Choose something to pin first.")
        return self


class PinSummary(ApiModel):
    id: UUID
    kind: PinKind
    ref_id: str | None
    title: str
    subtitle: str
    art: str
    created_at: datetime


class PinBoard(Page[PinSummary]):
    max_count: int
    max_note_length: int


class SavedPin(WriteResponse):
    pin: PinSummary
