from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from app.core.documents import Document
from app.core.schemas import ApiModel, RequestModel
from app.progression.schemas import WriteResponse

MAX_LINE_LENGTH = 120
MAX_TEXT_LENGTH = 1000
MAX_ENTRY_COUNT = 12

Line = Annotated[str, StringConstraints(max_length=MAX_LINE_LENGTH)]
Paragraphs = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH)]


class CvSectionKind(StrEnum):
    PROFILE = "profile"
    EDUCATION = "education"
    EXPERIENCE = "experience"
    SKILLS = "skills"
    INTERESTS = "interests"
    REFERENCES = "references"


class CvEntry(RequestModel):
    id: Line
    title: Line
    dates: Line
    details: Paragraphs


class CvSection(RequestModel):
    """Education and experience use `entries`, and the other kinds use `text`."""

    kind: CvSectionKind
    text: Paragraphs
    entries: list[CvEntry] = Field(max_length=MAX_ENTRY_COUNT)


class CvContent(RequestModel):
    layout: Literal["classic", "modern"]
    full_name: Line
    contact: Line
    sections: list[CvSection] = Field(max_length=len(CvSectionKind))


class CvLimits(ApiModel):
    max_line_length: int = MAX_LINE_LENGTH
    max_text_length: int = MAX_TEXT_LENGTH
    max_entry_count: int = MAX_ENTRY_COUNT


class CvDocument(Document[CvContent]):
    limits: CvLimits = CvLimits()


class SavedCv(CvDocument, WriteResponse):
    pass


class CvSuggestionRequest(RequestModel):
    kind: CvSectionKind
    text: Paragraphs


class CvSuggestion(ApiModel):
    """`text` is null when there is no wording to improve. `tips` are for the student to act on."""

    text: str | None
    tips: list[str]
