"""Employer Fair questions, which `app.employers` owns, with their authors and the log."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from app.employers import questions
from app.employers.content import get_employer
from app.employers.models import EmployerQuestion
from app.moderation.models import ModerationAction
from app.moderation.service import log_action
from app.moderation.text_filter import moderate_text
from app.moderator_queue.queries import load_authors
from app.moderator_queue.schemas import QueueQuestion
from app.users.models import User


def list_questions(session: Session, moderator: User, now: datetime) -> list[QueueQuestion]:
    pending_questions = questions.list_pending_questions(session, moderator)
    authors = load_authors(
        session, moderator, (question.user_id for question in pending_questions), now
    )
    return [
        QueueQuestion(
            id=question.id,
            author=authors[question.user_id],
            employer_name=get_employer(session, question.employer_id).name,
            text=question.text,
            reasons=list(moderate_text(question.text).reasons) if question.is_flagged else [],
            created_at=question.created_at,
        )
        for question in pending_questions
    ]


def answer_question(
    session: Session, moderator: User, question_id: UUID, text: str, now: datetime
) -> None:
    question = questions.answer_question(session, question_id, moderator, text, now)
    _log_question_action(session, moderator, question, ModerationAction.ANSWER_QUESTION, now)


def reject_question(session: Session, moderator: User, question_id: UUID, now: datetime) -> None:
    question = questions.reject_question(session, question_id, moderator, now)
    _log_question_action(session, moderator, question, ModerationAction.REJECT_QUESTION, now)


def _log_question_action(
    session: Session,
    moderator: User,
    question: EmployerQuestion,
    action: ModerationAction,
    now: datetime,
) -> None:
    log_action(
        session, moderator, action, now, school_id=question.school_id, student_id=question.user_id
    )
