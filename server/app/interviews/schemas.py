from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.pagination import Page
from app.core.schemas import ApiModel, RequestModel, Slug
from app.interviews.content import InterviewFormat, InterviewFormatId
from app.interviews.feedback import AnswerFeedback
from app.progression.schemas import WriteResponse

MAX_ANSWER_LENGTH = 2000


class InterviewFormatList(Page[InterviewFormat]):
    max_answer_length: int = MAX_ANSWER_LENGTH


class InterviewAnswer(RequestModel):
    id: UUID
    format_id: InterviewFormatId
    prompt_id: Slug
    text: str = Field(min_length=1, max_length=MAX_ANSWER_LENGTH)
    self_rating: int = Field(ge=1, le=5)


class InterviewAttemptDetail(ApiModel):
    id: UUID
    format_id: InterviewFormatId
    prompt_id: str
    text: str
    self_rating: int
    feedback: AnswerFeedback
    is_support_offered: bool
    answered_at: datetime


class PractisedPrompt(ApiModel):
    format_id: InterviewFormatId
    prompt_id: str
    best_score: int


class InterviewHistory(Page[InterviewAttemptDetail]):
    # Covers all attempts, not only this page.
    practised_prompts: list[PractisedPrompt]


class InterviewAnswerResult(WriteResponse):
    attempt: InterviewAttemptDetail
