from uuid import UUID

from fastapi import APIRouter

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.pagination import Page, Pagination
from app.core.routing import TransactionRoute
from app.moderator_queue import log, queries, questions, service
from app.moderator_queue.schemas import (
    MuteRequest,
    QuestionAnswerRequest,
    QueueDecisionRequest,
    QueueItem,
    QueueItemDetail,
    QueueLogEntry,
    QueueQuestion,
    QueueStatus,
)
from app.users.dependencies import CurrentModerator

router = APIRouter(prefix="/moderation", tags=["moderation"], route_class=TransactionRoute)


@router.get("/items")
def list_moderation_items(
    moderator: CurrentModerator,
    session: DatabaseSession,
    now: Now,
    page_range: Pagination,
    status: QueueStatus = QueueStatus.OPEN,
) -> Page[QueueItem]:
    return queries.list_items(session, moderator, status, page_range, now)


@router.get("/items/{item_id}")
def get_moderation_item(
    item_id: UUID, moderator: CurrentModerator, session: DatabaseSession, now: Now
) -> QueueItemDetail:
    return queries.build_item_detail(
        session, moderator, queries.get_item(session, moderator, item_id), now
    )


@router.post("/items/{item_id}/decisions")
def decide_moderation_item(
    item_id: UUID,
    body: QueueDecisionRequest,
    moderator: CurrentModerator,
    session: DatabaseSession,
    now: Now,
) -> QueueItemDetail:
    return service.decide_item(session, moderator, item_id, body.decision, now)


@router.put("/items/{item_id}/mute")
def mute_item_author(
    item_id: UUID,
    body: MuteRequest,
    moderator: CurrentModerator,
    session: DatabaseSession,
    now: Now,
) -> QueueItemDetail:
    return service.set_author_mute(session, moderator, item_id, body.period, now)


@router.delete("/items/{item_id}/mute")
def unmute_item_author(
    item_id: UUID, moderator: CurrentModerator, session: DatabaseSession, now: Now
) -> QueueItemDetail:
    return service.set_author_mute(session, moderator, item_id, None, now)


@router.get("/log-entries")
def list_moderation_log_entries(
    moderator: CurrentModerator, session: DatabaseSession, page_range: Pagination
) -> Page[QueueLogEntry]:
    return log.list_log_entries(session, moderator, page_range)


@router.get("/questions")
def list_moderation_questions(
    moderator: CurrentModerator, session: DatabaseSession, now: Now
) -> Page[QueueQuestion]:
    items = questions.list_questions(session, moderator, now)
    return Page(items=items, total_count=len(items))


@router.post("/questions/{question_id}/answer", status_code=204)
def answer_moderation_question(
    question_id: UUID,
    body: QuestionAnswerRequest,
    moderator: CurrentModerator,
    session: DatabaseSession,
    now: Now,
) -> None:
    questions.answer_question(session, moderator, question_id, body.text, now)


@router.post("/questions/{question_id}/rejection", status_code=204)
def reject_moderation_question(
    question_id: UUID, moderator: CurrentModerator, session: DatabaseSession, now: Now
) -> None:
    questions.reject_question(session, moderator, question_id, now)
