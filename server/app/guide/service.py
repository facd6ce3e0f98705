from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.core.database import run_in_transaction
from app.core.security import AccessClaims
from app.guide import usage
from app.guide.answer import Answer, AnswerContext
from app.guide.content import GUIDE_LIBRARY
from app.guide.library import compose_answer
from app.guide.models import GuideMessage
from app.guide.prompts import build_prompt
from app.guide.questions import parse_question
from app.guide.schemas import GuideConversation, GuideExchange, GuideMessageItem, ReplyExtras
from app.integrations.language_model import Prompt, ProviderUnavailableError, TextProvider
from app.memories.models import MemoryKind
from app.memories.service import list_usable_memories, store_memory
from app.moderation.models import ItemSource
from app.moderation.service import open_flagged_item
from app.moderation.text_filter import moderate_private_text, moderate_text
from app.users.dependencies import lock_student
from app.users.models import User

HISTORY_LENGTH = 60
MESSAGE_RETENTION = timedelta(days=90)
DISTRESS_REPLY = (
    "I'm really glad you said that. You matter, and you don't have to deal with this alone. I'm a "
    "computer program, so please talk to a person: an adult you trust, Childline on 0800 1111, or "
    "text SHOUT to 85258. If you're in danger right now, call 999. I've passed your message to a "
    "moderator, whose job is to keep students safe."
)
WITHHELD_REPLY = "I can't answer that one. Try asking me about a job or a course."


@dataclass(frozen=True)
class Turn:
    """What the reply needs once the first transaction has closed."""

    user_id: UUID
    answer: Answer
    prompt: Prompt | None = None
    is_goal: bool = False
    is_distress: bool = False


def get_conversation(
    session: Session, user: User, now: datetime, *, uses_model: bool
) -> GuideConversation:
    statement = select(GuideMessage).filter_by(user_id=user.id).order_by(GuideMessage.id.desc())
    messages = session.scalars(statement.limit(HISTORY_LENGTH)).all()
    return GuideConversation(
        items=[GuideMessageItem.model_validate(message) for message in reversed(messages)],
        total_count=len(messages),
        remaining_count=usage.count_remaining_messages(session, user.id, now),
        uses_model=uses_model,
        starter_questions=GUIDE_LIBRARY.get(session).starter_questions,
    )


async def answer_message(
    claims: AccessClaims, text: str, provider: TextProvider, now: datetime
) -> GuideExchange:
    """Reply to `text`. No database connection is held while `provider` works."""
    turn = await run_in_transaction(_begin_turn, claims, text, now)
    try:
        reply_text = await provider.generate_text(turn.prompt) if turn.prompt else turn.answer.text
    except ProviderUnavailableError:
        await run_in_transaction(usage.release_message, turn.user_id, now)
        raise
    return await run_in_transaction(_finish_turn, claims, turn, text, reply_text, now)


def _begin_turn(session: Session, claims: AccessClaims, text: str, now: datetime) -> Turn:
    user = lock_student(claims, session)
    screening = moderate_private_text(text)
    if screening.is_distress:
        open_flagged_item(session, ItemSource.GUIDE, user, text, screening, now)
        return Turn(user.id, Answer(DISTRESS_REPLY), is_distress=True)

    usage.reserve_message(session, user.id, now)
    library = GUIDE_LIBRARY.get(session)
    question = parse_question(library, text)
    memories = list_usable_memories(session, user)
    answer = compose_answer(AnswerContext(session, user, library, question, memories))
    prompt = None if answer.is_final else build_prompt(text, memories, answer)
    return Turn(user.id, answer, prompt, is_goal=question.is_goal and not screening.is_flagged)


def _finish_turn(
    session: Session, claims: AccessClaims, turn: Turn, text: str, reply_text: str, now: datetime
) -> GuideExchange:
    user = lock_student(claims, session)
    goal = store_memory(session, user, MemoryKind.GOAL, text, now) if turn.is_goal else None
    if not turn.is_distress:
        candidates = (reply_text, turn.answer.text)
        safe_texts = (item for item in candidates if not moderate_text(item).is_flagged)
        reply_text = next(safe_texts, WITHHELD_REPLY)
    extras = ReplyExtras(
        cards=turn.answer.cards,
        follow_ups=turn.answer.follow_ups,
        has_help_lines=turn.is_distress,
        has_saved_goal=goal is not None,
    )
    message = GuideMessage(
        user_id=user.id, role="user", text=text, extras=ReplyExtras(), created_at=now
    )
    reply = GuideMessage(
        user_id=user.id, role="guide", text=reply_text, extras=extras, created_at=now
    )
    session.add_all([message, reply])
    session.flush()
    return GuideExchange(
        message=GuideMessageItem.model_validate(message),
        reply=GuideMessageItem.model_validate(reply),
        remaining_count=usage.count_remaining_messages(session, user.id, now),
    )


def clear_conversation(session: Session, user: User) -> None:
    session.execute(delete(GuideMessage).filter_by(user_id=user.id))


def purge_expired_messages(session: Session, now: datetime) -> None:
    session.execute(delete(GuideMessage).where(GuideMessage.created_at < now - MESSAGE_RETENTION))
