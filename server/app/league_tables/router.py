from fastapi import APIRouter

from app.core.database import DatabaseSession
from app.core.routing import TransactionRoute
from app.league_tables import service
from app.league_tables.schemas import LeagueTable
from app.users.dependencies import CurrentUser

router = APIRouter(tags=["league-tables"], route_class=TransactionRoute)


@router.get("/league-tables/{subject_code}")
def get_league_table(subject_code: str, user: CurrentUser, session: DatabaseSession) -> LeagueTable:
    """`subject_code` is a subject's code, or `overall`."""
    return service.get_league_table(session, subject_code)
