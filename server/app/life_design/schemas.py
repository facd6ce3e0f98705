from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel, RequestModel, Slug
from app.progression.schemas import WriteResponse

MAX_ANSWER_LENGTH = 200
MAX_OPTION_COUNT = 20
MAX_QUESTION_COUNT = 50


class LifeDesignOption(ApiModel):
    id: str
    label: str
    art: str


class LifeDesignQuestion(ApiModel):
    id: str
    chapter: str
    prompt: str
    options: list[LifeDesignOption]
    max_choice_count: int
    text_placeholder: str | None


class LifeDesignQuestions(ApiModel):
    questions: list[LifeDesignQuestion]
    max_answer_length: int


class LifeDesignAnswer(RequestModel):
    option_ids: list[Slug] = Field(default_factory=list, max_length=MAX_OPTION_COUNT)
    text: str = Field(default="", max_length=MAX_ANSWER_LENGTH)


class LetterRequest(RequestModel):
    # Keyed by question id.
    answers: dict[str, LifeDesignAnswer] = Field(max_length=MAX_QUESTION_COUNT)


class SavedLetter(ApiModel):
    id: UUID
    # Blank lines separate the greeting, the paragraphs and the signature.
    text: str
    created_at: datetime


class LetterList(ApiModel):
    items: list[SavedLetter]
    total_count: int
    max_count: int


class LetterResponse(WriteResponse):
    letter: SavedLetter
