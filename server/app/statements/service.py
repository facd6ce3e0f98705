from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.core.clock import get_uk_day_start, get_uk_week_start
from app.core.documents import INITIAL_REVISION, Document, DocumentSave, advance_revision
from app.core.errors import ConflictError, InvalidInputError, NotFoundError
from app.progression.queries import get_recorded_ref_ids
from app.progression.rules import ActivityKind
from app.progression.schemas import Reward
from app.progression.service import combine_rewards, record_activity
from app.statements import rules
from app.statements.content import STATEMENT_MATERIALS, StatementRubricItem
from app.statements.models import RubricTick, Statement
from app.statements.schemas import (
    StatementAnswers,
    StatementChallenge,
    StatementLimits,
    StatementStudio,
)
from app.users.models import User

EMPTY_ANSWERS = StatementAnswers(motivation="", studies="", experience="")
LIMITS = StatementLimits(
    max_characters=rules.MAX_CHARACTERS,
    min_answer_characters=rules.MIN_ANSWER_CHARACTERS,
    min_rubric_characters=rules.MIN_RUBRIC_CHARACTERS,
)


def get_statement(session: Session, user_id: UUID) -> Document[StatementAnswers]:
    statement = session.get(Statement, user_id)
    if statement is None:
        return Document(content=EMPTY_ANSWERS, revision=INITIAL_REVISION)
    return Document(content=StatementAnswers.model_validate(statement), revision=statement.revision)


def save_statement(
    session: Session, user: User, save: DocumentSave[StatementAnswers], occurred_at: datetime
) -> int:
    """Store the answers and return their revision."""
    answers = dict(save.content)
    excess_count = rules.count_characters(answers.values()) - rules.MAX_CHARACTERS
    if excess_count > 0:
        raise InvalidInputError(
            "statement_too_long",
            f"Your statement is {excess_count:,} characters over the limit.",
        )
    # The session holds objects weakly, so this reference saves `merge` a second read.
    stored = session.get(Statement, user.id)
    revision = advance_revision(stored.revision if stored else INITIAL_REVISION, save.base_revision)
    session.merge(Statement(user_id=user.id, revision=revision, updated_at=occurred_at, **answers))
    return revision


def build_challenge_ref_id(week_start: date, item_id: str) -> str:
    return f"{week_start.isoformat()}:{item_id}"


def get_studio(session: Session, user_id: UUID, now: datetime) -> StatementStudio:
    materials = STATEMENT_MATERIALS.get(session)
    week_start = get_uk_week_start(now)
    item_ids = [item.id for item in rules.select_challenge_items(materials.rubric, week_start)]
    paid_ref_ids = get_recorded_ref_ids(session, user_id, ActivityKind.STATEMENT_CHALLENGE_ITEM)
    return StatementStudio(
        **dict(materials),
        limits=LIMITS,
        ticked_item_ids=list(
            session.scalars(select(RubricTick.item_id).filter_by(user_id=user_id))
        ),
        challenge=StatementChallenge(
            item_ids=item_ids,
            done_item_ids=[
                item_id
                for item_id in item_ids
                if build_challenge_ref_id(week_start, item_id) in paid_ref_ids
            ],
            ends_at=get_uk_day_start(week_start + timedelta(weeks=1)),
        ),
    )


def get_rubric_item(session: Session, item_id: str) -> StatementRubricItem:
    for item in STATEMENT_MATERIALS.get(session).rubric:
        if item.id == item_id:
            return item
    raise NotFoundError("rubric_item_not_found", "That isn't on the checklist any more.")


def tick_rubric_item(
    session: Session, user: User, item_id: str, occurred_at: datetime
) -> Reward | None:
    item = get_rubric_item(session, item_id)
    answers = dict(get_statement(session, user.id).content)
    texts = [answers[item.question_id]] if item.question_id else answers.values()
    if rules.count_characters(texts) < rules.MIN_RUBRIC_CHARACTERS:
        raise ConflictError("answer_too_short", "Write a little more before you tick that one.")
    session.merge(RubricTick(user_id=user.id, item_id=item.id))
    kind = ActivityKind.STATEMENT_RUBRIC_ITEM
    return record_activity(
        session, user, kind, item.id, item.title, occurred_at, skills=[item.skill]
    )


def untick_rubric_item(session: Session, user: User, item_id: str) -> None:
    session.execute(delete(RubricTick).filter_by(user_id=user.id, item_id=item_id))


def complete_challenge_item(
    session: Session, user: User, item_id: str, occurred_at: datetime
) -> Reward | None:
    """Pay an item of the challenge of `occurred_at`'s week, and tick it on the rubric."""
    item = get_rubric_item(session, item_id)
    week_start = get_uk_week_start(occurred_at)
    if item not in rules.select_challenge_items(
        STATEMENT_MATERIALS.get(session).rubric, week_start
    ):
        raise ConflictError("not_in_challenge", "That isn't in this week's challenge.")
    rubric_reward = tick_rubric_item(session, user, item_id, occurred_at)
    challenge_reward = record_activity(
        session,
        user,
        ActivityKind.STATEMENT_CHALLENGE_ITEM,
        build_challenge_ref_id(week_start, item.id),
        item.title,
        occurred_at,
        skills=[item.skill],
    )
    return combine_rewards(rubric_reward, challenge_reward)
