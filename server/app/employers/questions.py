"""Questions at the Employer Fair. Each is private until a moderator answers it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, true
from sqlalchemy.orm import Session

from app.core.errors import ConflictError, ForbiddenError, NotFoundError
from app.employers.content import get_employer
from app.employers.models import EmployerQuestion, QuestionState
from app.employers.schemas import (
    MAX_PENDING_QUESTION_COUNT,
    BoothAnswer,
    BoothQuestion,
    BoothQuestionInput,
    BoothQuestionList,
)
from app.moderation.models import ItemSource
from app.moderation.service import open_flagged_item
from app.moderation.text_filter import moderate_text
from app.users.models import User, UserStatus

MAX_LISTED_COUNT = 50


def ask_question(
    session: Session, user: User, employer_id: str, question: BoothQuestionInput, now: datetime
) -> None:
    employer = get_employer(session, employer_id)
    if session.get(EmployerQuestion, question.id) is not None:
        raise ConflictError("question_exists", "That question has already been sent.")
    screening = moderate_text(question.text)
    # A student who may be at risk reaches a moderator whatever their limits.
    if screening.is_urgent:
        open_flagged_item(session, ItemSource.FAIR_QUESTION, user, question.text, screening, now)
    elif user.muted_until is not None and user.muted_until > now:
        raise ForbiddenError("muted", "You can't ask questions while you're muted.")
    elif _count_remaining_questions(session, user) == 0:
        raise ConflictError("question_limit", "Wait for an answer before you ask another question.")
    session.add(
        EmployerQuestion(
            id=question.id,
            user_id=user.id,
            school_id=user.school_id,
            employer_id=employer.id,
            text=question.text,
            is_flagged=screening.is_flagged,
            is_distress=screening.is_distress,
            created_at=now,
        )
    )


def list_booth_questions(session: Session, user: User, employer_id: str) -> BoothQuestionList:
    """Return the questions of `user`, then the published ones, each newest first."""
    employer = get_employer(session, employer_id)
    is_own = EmployerQuestion.user_id == user.id
    rows = session.execute(
        select(EmployerQuestion, User.display_name)
        .outerjoin(User, User.id == EmployerQuestion.moderator_id)
        .where(EmployerQuestion.employer_id == employer.id, or_(is_own, _is_published_to(user)))
        .order_by(is_own.desc(), EmployerQuestion.created_at.desc())
        .limit(MAX_LISTED_COUNT)
    )
    items = [_build_booth_question(question, name, user) for question, name in rows]
    return BoothQuestionList(
        items=items,
        total_count=len(items),
        remaining_count=_count_remaining_questions(session, user),
    )


def list_pending_questions(session: Session, moderator: User) -> list[EmployerQuestion]:
    """Return the oldest questions that `moderator` can resolve."""
    statement = (
        select(EmployerQuestion)
        .join(User, User.id == EmployerQuestion.user_id)
        .where(
            EmployerQuestion.state == QuestionState.PENDING,
            User.status == UserStatus.ACTIVE,
            _is_moderated_by(moderator),
        )
        .order_by(EmployerQuestion.created_at)
        .limit(MAX_LISTED_COUNT)
    )
    return list(session.scalars(statement))


def answer_question(
    session: Session, question_id: UUID, moderator: User, answer_text: str, now: datetime
) -> EmployerQuestion:
    question = _resolve_question(session, question_id, moderator, QuestionState.ANSWERED, now)
    question.answer_text = answer_text
    question.is_school_only = moderator.school_id is not None
    return question


def reject_question(
    session: Session, question_id: UUID, moderator: User, now: datetime
) -> EmployerQuestion:
    return _resolve_question(session, question_id, moderator, QuestionState.REJECTED, now)


def _resolve_question(
    session: Session, question_id: UUID, moderator: User, state: QuestionState, now: datetime
) -> EmployerQuestion:
    question = session.scalar(
        select(EmployerQuestion)
        .where(EmployerQuestion.id == question_id, _is_moderated_by(moderator))
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if question is None:
        raise NotFoundError("question_not_found", "That question is no longer in the queue.")
    if question.state != QuestionState.PENDING:
        raise ConflictError("question_resolved", "Another moderator has dealt with this question.")
    question.state = state
    question.moderator_id = moderator.id
    question.resolved_at = now
    return question


def _is_moderated_by(moderator: User) -> ColumnElement[bool]:
    if moderator.school_id is None:
        return true()
    return EmployerQuestion.school_id == moderator.school_id


def _is_published_to(user: User) -> ColumnElement[bool]:
    """A flagged question may hold personal details, so only its author sees the answer."""
    is_in_audience: ColumnElement[bool] = ~EmployerQuestion.is_school_only
    if user.school_id is not None:
        is_in_audience = or_(is_in_audience, EmployerQuestion.school_id == user.school_id)
    return and_(
        EmployerQuestion.state == QuestionState.ANSWERED,
        ~EmployerQuestion.is_flagged,
        is_in_audience,
    )


def _count_remaining_questions(session: Session, user: User) -> int:
    statement = select(func.count()).where(
        EmployerQuestion.user_id == user.id, EmployerQuestion.state == QuestionState.PENDING
    )
    return max(0, MAX_PENDING_QUESTION_COUNT - session.execute(statement).scalar_one())


def _build_booth_question(
    question: EmployerQuestion, moderator_name: str | None, viewer: User
) -> BoothQuestion:
    answer = None
    if question.answer_text is not None and question.resolved_at is not None:
        answer = BoothAnswer(
            text=question.answer_text,
            moderator_name=moderator_name,
            is_from_school=question.is_school_only,
            answered_at=question.resolved_at,
        )
    is_own = question.user_id == viewer.id
    return BoothQuestion(
        id=question.id,
        text=question.text,
        state=question.state,
        is_own=is_own,
        offers_help=is_own and question.is_distress,
        answer=answer,
    )
