"""Idempotent handling of the writes that the app queues and may send more than once."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, FastAPI, Header, Request, Response
from sqlalchemy import bindparam, event, select
from sqlalchemy.orm import Session

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.errors import InvalidInputError
from app.progression.schemas import WriteResponse
from app.users.dependencies import Claims, lock_student
from app.users.models import User
from app.writes.models import IdempotencyRecord
from app.writes.rules import resolve_occurred_at

ResponseT = TypeVar("ResponseT", bound=WriteResponse)

UNRECORDED_OPERATION_KEY = "unrecorded_operation"
SELECT_RECORD = select(IdempotencyRecord.operation, IdempotencyRecord.response_json).filter_by(
    user_id=bindparam("user_id"), key=bindparam("key")
)


class AlreadyAppliedError(Exception):
    """Skips the route of a repeated write. Its handler sends the stored response."""

    def __init__(self, response_json: str) -> None:
        super().__init__("The write was already applied")
        self.response_json = response_json


@dataclass(frozen=True)
class Write:
    """A write that has not been applied before. The row of `user` is locked."""

    session: Session
    user: User
    occurred_at: datetime
    now: datetime
    key: UUID
    operation: str

    def respond(self, response: ResponseT) -> ResponseT:
        """Store `response` for replays, in the write's transaction, and return it."""
        self.session.add(
            IdempotencyRecord(
                user_id=self.user.id,
                key=self.key,
                operation=self.operation,
                response_json=response.model_dump_json(),
                created_at=self.now,
            )
        )
        del self.session.info[UNRECORDED_OPERATION_KEY]
        return response


def begin_write(
    request: Request,
    claims: Claims,
    session: DatabaseSession,
    now: Now,
    key: Annotated[UUID, Header(alias="Idempotency-Key")],
    device_time: Annotated[str, Header(alias="Occurred-At")],
    device_send_time: Annotated[str | None, Header(alias="Sent-At")] = None,
) -> Write:
    user = lock_student(claims, session)
    operation = request.scope["endpoint"].__name__
    # The record is read under the user's lock and inserted last: inserting it first deadlocks.
    record = session.execute(SELECT_RECORD, {"user_id": user.id, "key": key}).first()
    if record is None:
        occurred_at = resolve_occurred_at(device_time, device_send_time, now)
        session.info[UNRECORDED_OPERATION_KEY] = operation
        return Write(session, user, occurred_at, now, key, operation)
    if record.operation != operation:
        raise InvalidInputError("idempotency_key_reused", "That didn't save. Please try again.")
    raise AlreadyAppliedError(record.response_json)


QueuedWrite = Annotated[Write, Depends(begin_write)]


@event.listens_for(Session, "before_commit")
def _require_response(session: Session) -> None:
    operation = session.info.get(UNRECORDED_OPERATION_KEY)
    if operation is not None and not session.in_nested_transaction():
        raise RuntimeError(f"Route {operation} returned without calling write.respond()")


def add_replay_handler(app: FastAPI) -> None:
    @app.exception_handler(AlreadyAppliedError)
    async def replay_response(request: Request, error: AlreadyAppliedError) -> Response:
        return Response(error.response_json, media_type="application/json")
