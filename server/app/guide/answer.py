from dataclasses import dataclass, field

from sqlalchemy.orm import Session

from app.guide.content import GuideLibrary
from app.guide.questions import Question
from app.guide.schemas import GuideCard
from app.memories.models import Memory
from app.users.models import User


@dataclass(frozen=True)
class Answer:
    text: str
    cards: list[GuideCard] = field(default_factory=list)
    follow_ups: list[str] = field(default_factory=list)
    # A final answer is never sent to a model: it uses grades or progress, or its wording is policy.
    is_final: bool = False


@dataclass(frozen=True)
class AnswerContext:
    session: Session
    user: User
    library: GuideLibrary
    question: Question
    memories: list[Memory]
