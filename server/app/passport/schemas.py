from datetime import date
from uuid import UUID

from pydantic import ConfigDict, Field

from app.core.pagination import Page
from app.core.schemas import ApiModel, RequestModel
from app.core.vocabulary import Skill
from app.passport.models import NOTE_LENGTH, TITLE_LENGTH, ExperienceCategory

MAX_EXPERIENCE_COUNT = 100


class ExperienceInput(RequestModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    category: ExperienceCategory
    skill: Skill
    title: str = Field(min_length=1, max_length=TITLE_LENGTH)
    note: str = Field(max_length=NOTE_LENGTH)


class PassportStamp(ApiModel):
    """`category` is set on the student's own entries, which are the only editable ones."""

    id: UUID
    skill: Skill
    title: str
    note: str
    occurred_on: date
    category: ExperienceCategory | None = None
    is_simulation: bool = False


class Passport(Page[PassportStamp]):
    max_experience_count: int = MAX_EXPERIENCE_COUNT
    max_title_length: int = TITLE_LENGTH
    max_note_length: int = NOTE_LENGTH
