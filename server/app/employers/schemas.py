from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from app.core.schemas import ApiModel, RequestModel
from app.employers.models import QUESTION_LENGTH, QuestionState

MAX_PENDING_QUESTION_COUNT = 5

Opportunity = Literal[
    "work_experience", "volunteering", "entry_role", "apprenticeship", "internship", "graduate"
]


class Employer(ApiModel):
    id: str
    name: str
    monogram: str
    art: str
    sector_id: str
    sector_name: str
    sector_art: str
    website: str
    description: str
    opportunities: list[Opportunity]


class Booth(Employer):
    is_visited: bool


class BoothAnswer(ApiModel):
    text: str
    # None when the moderator's account has been deleted.
    moderator_name: str | None
    is_from_school: bool
    answered_at: datetime


class BoothQuestion(ApiModel):
    """A question as a student sees it. It never says who asked."""

    id: UUID
    text: str
    state: QuestionState
    is_own: bool
    offers_help: bool
    answer: BoothAnswer | None


class BoothQuestionList(ApiModel):
    items: list[BoothQuestion]
    total_count: int
    # How many more questions the student can have waiting, across all booths.
    remaining_count: int
    max_length: int = QUESTION_LENGTH


class BoothQuestionInput(RequestModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    id: UUID
    text: str = Field(min_length=1, max_length=QUESTION_LENGTH)
