from uuid import UUID

from fastapi import APIRouter

from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.placements import service
from app.placements.schemas import PlacementDetail, PlacementInput, PlacementList
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentStudent
from app.writes.dependencies import QueuedWrite

router = APIRouter(tags=["placements"], route_class=TransactionRoute)


@router.get("/placements")
def list_placements(user: CurrentStudent, session: DatabaseSession) -> PlacementList:
    items = [PlacementDetail.model_validate(row) for row in service.list_placements(session, user)]
    return PlacementList(items=items, total_count=len(items))


@router.put("/placements/{placement_id}")
def save_placement(placement_id: UUID, body: PlacementInput, write: QueuedWrite) -> WriteResponse:
    reward = service.save_placement(
        write.session, write.user, placement_id, body, write.occurred_at, write.now
    )
    return write.respond(WriteResponse(reward=reward))


@router.delete("/placements/{placement_id}")
def delete_placement(placement_id: UUID, write: QueuedWrite) -> WriteResponse:
    service.delete_placement(write.session, write.user, placement_id)
    return write.respond(WriteResponse())
