from fastapi import APIRouter

from app.activities import service
from app.activities.content import ACTIVITIES
from app.activities.schemas import (
    Activity,
    CareerSuggestions,
    Lesson,
    Programme,
    Taster,
)
from app.activities.suggestions import suggest_activities
from app.careers.service import get_career
from app.core.clock import Now
from app.core.database import DatabaseSession
from app.core.pagination import Page
from app.core.routing import TransactionRoute
from app.users.dependencies import CurrentStudent

router = APIRouter(tags=["activities"], route_class=TransactionRoute)


@router.get("/programmes")
def list_programmes(user: CurrentStudent, session: DatabaseSession) -> Page[Programme]:
    programmes = ACTIVITIES.get(session).programmes
    return Page(items=programmes, total_count=len(programmes))


@router.get("/tasters")
def list_tasters(user: CurrentStudent, session: DatabaseSession) -> Page[Taster]:
    tasters = ACTIVITIES.get(session).tasters
    return Page(items=tasters, total_count=len(tasters))


@router.get("/lessons")
def list_lessons(user: CurrentStudent, session: DatabaseSession) -> Page[Lesson]:
    lessons = ACTIVITIES.get(session).lessons
    return Page(items=lessons, total_count=len(lessons))


@router.get("/careers/{career_id}/activities")
def list_career_activities(
    career_id: str, user: CurrentStudent, session: DatabaseSession
) -> CareerSuggestions:
    career = get_career(session, career_id)
    items = suggest_activities(ACTIVITIES.get(session), career.id, career.sector)
    return CareerSuggestions(sector_id=career.sector, items=items)


@router.get("/activities/{activity_id}")
def get_activity(
    activity_id: str, user: CurrentStudent, session: DatabaseSession, now: Now
) -> Activity:
    return service.get_open_activity(session, user, activity_id, now)
