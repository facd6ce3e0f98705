from datetime import datetime

from pydantic import Field

from app.careers.schemas import CareerSummary
from app.core.schemas import ApiModel, RequestModel
from app.matching.content import InterestCard
from app.matching.rules import CardAnswer, Interest, MatchStrength
from app.progression.schemas import WriteResponse

MAX_CARD_COUNT = 100


class InterestQuiz(ApiModel):
    cards: list[InterestCard]


class InterestQuizRequest(RequestModel):
    # Keyed by card id.
    answers: dict[str, CardAnswer] = Field(max_length=MAX_CARD_COUNT)


class InterestResult(ApiModel):
    interest: Interest
    # From 0 to 100.
    score: int


class CareerMatch(ApiModel):
    career: CareerSummary
    career_summary: str
    strength: MatchStrength
    shared_interests: list[Interest]


class TopInterest(ApiModel):
    interest: Interest
    liked_card_texts: list[str]


class MatchResult(ApiModel):
    """With six equal scores, the lists of top interests and of careers are empty."""

    completed_at: datetime
    scores: list[InterestResult]
    top_interests: list[TopInterest]
    matches: list[CareerMatch]
    surprises: list[CareerMatch]
    # The main shared interest of every career that is at least a good match.
    interest_by_career_id: dict[str, Interest]


class CareerMatches(ApiModel):
    # Null before the first quiz.
    result: MatchResult | None


class SavedInterestQuiz(CareerMatches, WriteResponse):
    pass
