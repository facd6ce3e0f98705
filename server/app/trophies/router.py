from fastapi import APIRouter

from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.trophies import service
from app.trophies.schemas import TrophyCabinet
from app.users.dependencies import CurrentStudent

router = APIRouter(tags=["trophies"], route_class=TransactionRoute)


@router.get("/trophies")
def get_trophy_cabinet(user: CurrentStudent, session: DatabaseSession, now: Now) -> TrophyCabinet:
    return service.build_cabinet(session, user, now)
