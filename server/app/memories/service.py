from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.core.errors import ConflictError, InvalidFieldError
from app.memories.models import TEXT_LENGTH, Memory, MemoryKind, MemoryOptOut
from app.moderation.text_filter import moderate_text
from app.users.models import User

MAX_ITEM_COUNTS = {MemoryKind.GOAL: 15, MemoryKind.ACTIVITY: 10}


def is_remembering(session: Session, user: User) -> bool:
    return session.get(MemoryOptOut, user.id) is None


def set_remembering(session: Session, user: User, *, is_enabled: bool) -> None:
    if is_enabled:
        session.execute(delete(MemoryOptOut).filter_by(user_id=user.id))
    else:
        session.merge(MemoryOptOut(user_id=user.id))


def list_memories(session: Session, user: User) -> list[Memory]:
    """Return every stored item, newest first."""
    statement = select(Memory).filter_by(user_id=user.id)
    return list(session.scalars(statement.order_by(Memory.created_at.desc(), Memory.id)))


def list_usable_memories(session: Session, user: User) -> list[Memory]:
    """Return the items that a reply may use: none while remembering is off."""
    return list_memories(session, user) if is_remembering(session, user) else []


def store_memory(
    session: Session, user: User, kind: MemoryKind, text: str, now: datetime
) -> Memory | None:
    """Store an item unless remembering is off, it is already there or the goals are full.

    A new activity replaces the oldest one. A goal is removed only by the student.
    """
    if not is_remembering(session, user):
        return None
    text = text[:TEXT_LENGTH]
    items = [item for item in list_memories(session, user) if item.kind == kind]
    if any(item.text.casefold() == text.casefold() for item in items):
        return None
    if len(items) >= MAX_ITEM_COUNTS[kind]:
        if kind == MemoryKind.GOAL:
            return None
        session.delete(items[-1])
    memory = Memory(user_id=user.id, kind=kind, text=text, created_at=now)
    session.add(memory)
    session.flush()
    return memory


def add_goal(session: Session, user: User, text: str, now: datetime) -> Memory:
    if moderate_text(text).is_flagged:
        message = (
            "Keep it to jobs and study, with no contact details. If something is worrying you, "
            "tell an adult you trust."
        )
        raise InvalidFieldError("goal_flagged", "text", message)
    memory = store_memory(session, user, MemoryKind.GOAL, text, now)
    if memory is None:
        message = (
            "Glim already has that goal, has no room for more, or has remembering switched off."
        )
        raise ConflictError("goal_not_saved", message)
    return memory


def delete_memory(session: Session, user: User, memory_id: UUID) -> None:
    session.execute(delete(Memory).filter_by(user_id=user.id, id=memory_id))
