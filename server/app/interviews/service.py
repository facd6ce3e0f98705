from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.core.errors import ConflictError, NotFoundError
from app.core.pagination import PageRange, fetch_page
from app.core.vocabulary import Skill
from app.interviews.content import INTERVIEW_FORMATS, InterviewFormat, InterviewPrompt
from app.interviews.feedback import AnswerVerdict, review_interview_answer
from app.interviews.models import InterviewAttempt
from app.interviews.schemas import (
    InterviewAnswer,
    InterviewAnswerResult,
    InterviewAttemptDetail,
    InterviewFormatList,
    InterviewHistory,
    PractisedPrompt,
)
from app.moderation.models import ItemSource
from app.moderation.service import open_flagged_item
from app.moderation.text_filter import moderate_private_text
from app.progression.rules import ActivityKind
from app.progression.service import record_activity
from app.users.models import User

WEAK_ANSWER_XP = 20
WEAK_ANSWER_COINS = 5


def list_formats(session: Session) -> InterviewFormatList:
    formats = INTERVIEW_FORMATS.get(session)
    return InterviewFormatList(items=formats, total_count=len(formats))


def get_history(session: Session, user: User, page_range: PageRange) -> InterviewHistory:
    attempts, total_count = fetch_page(
        session,
        select(InterviewAttempt)
        .filter_by(user_id=user.id)
        .order_by(InterviewAttempt.answered_at.desc(), InterviewAttempt.id),
        page_range,
    )
    prompt_columns = (InterviewAttempt.format_id, InterviewAttempt.prompt_id)
    best_scores = session.execute(
        select(*prompt_columns, func.max(InterviewAttempt.score).label("best_score"))
        .where(InterviewAttempt.user_id == user.id)
        .group_by(*prompt_columns)
    )
    return InterviewHistory(
        items=[InterviewAttemptDetail.model_validate(attempt) for attempt in attempts],
        total_count=total_count,
        practised_prompts=[PractisedPrompt.model_validate(row) for row in best_scores],
    )


def screen_answer(session: Session, user: User, text: str, now: datetime) -> bool:
    """Return whether `text` suggests distress. If it does, queue it for a moderator."""
    screening = moderate_private_text(text)
    if screening.is_distress:
        open_flagged_item(session, ItemSource.INTERVIEW, user, text, screening, now)
    return screening.is_distress


def submit_answer(
    session: Session, user: User, answer: InterviewAnswer, occurred_at: datetime, now: datetime
) -> InterviewAnswerResult:
    """Store the answer with its feedback. An unrated or repeated answer earns no reward."""
    if session.get(InterviewAttempt, answer.id) is not None:
        raise ConflictError("attempt_exists", "That answer has already been sent.")
    format_, prompt = _get_prompt(session, answer)
    feedback = review_interview_answer(answer.text, format_, prompt)
    is_distress = screen_answer(session, user, answer.text, now)

    reward = None
    if feedback.verdict is not AnswerVerdict.UNRATED and not _is_repeated(session, user, answer):
        is_weak = feedback.verdict is AnswerVerdict.WEAK
        reward = record_activity(
            session,
            user,
            ActivityKind.INTERVIEW_COMPLETED,
            format_.id,
            f"{format_.name} interview",
            occurred_at,
            score=feedback.score,
            xp=WEAK_ANSWER_XP if is_weak else None,
            coins=WEAK_ANSWER_COINS if is_weak else None,
            skills=[Skill.COMMUNICATION, prompt.skill],
        )
    attempt = InterviewAttempt(
        **answer.model_dump(by_alias=False),
        user_id=user.id,
        score=feedback.score,
        feedback=feedback,
        is_support_offered=is_distress,
        answered_at=occurred_at,
    )
    session.add(attempt)
    detail = InterviewAttemptDetail.model_validate(attempt)
    return InterviewAnswerResult(attempt=detail, reward=reward)


def _get_prompt(
    session: Session, answer: InterviewAnswer
) -> tuple[InterviewFormat, InterviewPrompt]:
    for format_ in INTERVIEW_FORMATS.get(session):
        for prompt in format_.prompts:
            if (format_.id, prompt.id) == (answer.format_id, answer.prompt_id):
                return format_, prompt
    raise NotFoundError("prompt_not_found", "That question is no longer in the Interview Rooms.")


def _is_repeated(session: Session, user: User, answer: InterviewAnswer) -> bool:
    statement = select(InterviewAttempt.id).filter_by(user_id=user.id, text=answer.text)
    return session.scalar(statement.limit(1)) is not None
