from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.core.errors import ConflictError
from app.life_design.content import LIFE_DESIGN
from app.life_design.models import Letter
from app.life_design.rules import PinnedItems, compose_letter
from app.life_design.schemas import (
    MAX_ANSWER_LENGTH,
    LetterList,
    LetterRequest,
    LifeDesignQuestion,
    LifeDesignQuestions,
    SavedLetter,
)
from app.moderation.models import ItemSource
from app.moderation.service import open_flagged_item
from app.moderation.text_filter import moderate_text
from app.pins.models import PinKind
from app.pins.service import list_pins
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import record_activity
from app.users.models import User

MAX_LETTER_COUNT = 20


def get_questions(session: Session) -> LifeDesignQuestions:
    questions = LIFE_DESIGN.get(session).questions
    return LifeDesignQuestions(
        questions=[LifeDesignQuestion.model_validate(question) for question in questions],
        max_answer_length=MAX_ANSWER_LENGTH,
    )


def list_letters(session: Session, user: User) -> LetterList:
    """Return the user's letters, newest first."""
    statement = select(Letter).where(Letter.user_id == user.id).order_by(Letter.created_at.desc())
    letters = [SavedLetter.model_validate(letter) for letter in session.scalars(statement)]
    return LetterList(items=letters, total_count=len(letters), max_count=MAX_LETTER_COUNT)


def create_letter(
    session: Session,
    user: User,
    letter_id: UUID,
    request: LetterRequest,
    occurred_at: datetime,
    now: datetime,
) -> tuple[SavedLetter, Reward | None]:
    """Compose and store a letter. A letter is never rewritten."""
    letter = session.get(Letter, (user.id, letter_id))
    if letter is not None:
        return SavedLetter.model_validate(letter), None
    if list_letters(session, user).total_count >= MAX_LETTER_COUNT:
        raise ConflictError(
            "letter_limit_reached",
            f"You can keep {MAX_LETTER_COUNT} letters. Delete one to make room for another.",
        )

    _report_distress(session, user, request, now)
    pins = _get_pinned_items(session, user)
    text = compose_letter(LIFE_DESIGN.get(session), request.answers, pins)
    letter = Letter(user_id=user.id, id=letter_id, text=text, created_at=occurred_at)
    session.add(letter)
    reward = record_activity(
        session, user, ActivityKind.LETTER_WRITTEN, "", "Letter from my future self", occurred_at
    )
    return SavedLetter.model_validate(letter), reward


def delete_letter(session: Session, user: User, letter_id: UUID) -> None:
    session.execute(delete(Letter).where(Letter.user_id == user.id, Letter.id == letter_id))


def _report_distress(session: Session, user: User, request: LetterRequest, now: datetime) -> None:
    """Open one urgent item with the answers that suggest distress. No other answer is stored."""
    texts = [answer.text for answer in request.answers.values()]
    distressed_texts = [text for text in texts if moderate_text(text).is_distress]
    if distressed_texts:
        screening = moderate_text(distressed_texts[0])
        item_text = "\n".join(distressed_texts)
        open_flagged_item(session, ItemSource.LIFE_DESIGN, user, item_text, screening, now)


def _get_pinned_items(session: Session, user: User) -> PinnedItems:
    pins = list_pins(session, user)
    return PinnedItems(
        career_titles=[pin.title for pin in pins if pin.kind is PinKind.CAREER],
        course_titles=[pin.title for pin in pins if pin.kind is PinKind.COURSE],
        notes=[pin.title for pin in pins if pin.kind is PinKind.NOTE],
    )
