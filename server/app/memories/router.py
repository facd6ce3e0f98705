from uuid import UUID

from fastapi import APIRouter

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.memories import service
from app.memories.schemas import GoalRequest, MemoryItem, MemoryPanel, MemorySettings
from app.users.dependencies import CurrentStudent, LockedStudent

router = APIRouter(prefix="/guide", tags=["memories"], route_class=TransactionRoute)


@router.get("/memories")
def list_memories(user: CurrentStudent, session: DatabaseSession) -> MemoryPanel:
    items = [MemoryItem.model_validate(item) for item in service.list_memories(session, user)]
    is_enabled = service.is_remembering(session, user)
    return MemoryPanel(items=items, total_count=len(items), is_enabled=is_enabled)


@router.post("/memories")
def add_goal(
    body: GoalRequest, user: LockedStudent, session: DatabaseSession, now: Now
) -> MemoryItem:
    return MemoryItem.model_validate(service.add_goal(session, user, body.text, now))


@router.delete("/memories/{memory_id}", status_code=204)
def delete_memory(memory_id: UUID, user: LockedStudent, session: DatabaseSession) -> None:
    service.delete_memory(session, user, memory_id)


@router.put("/memory-settings", status_code=204)
def save_memory_settings(
    body: MemorySettings, user: LockedStudent, session: DatabaseSession
) -> None:
    service.set_remembering(session, user, is_enabled=body.is_enabled)
