from fastapi import APIRouter

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.users.dependencies import CurrentStudent
from app.world.schemas import World
from app.world.service import build_world

router = APIRouter(tags=["world"], route_class=TransactionRoute)


@router.get("/world")
def get_world(user: CurrentStudent, session: DatabaseSession, now: Now) -> World:
    return build_world(session, user, now)
