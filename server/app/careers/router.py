from typing import Annotated

from fastapi import APIRouter, Query

from app.careers import service
from app.careers.schemas import CareerProfile, CareerSummary, SectorSummary
from app.core.database import DatabaseSession
from app.core.pagination import Page, Pagination
from app.core.routing import TransactionRoute
from app.progression.schemas import WriteResponse
from app.users.dependencies import CurrentUser
from app.writes.dependencies import QueuedWrite

router = APIRouter(tags=["careers"], route_class=TransactionRoute)


@router.get("/sectors")
def list_sectors(user: CurrentUser, session: DatabaseSession) -> Page[SectorSummary]:
    sectors = service.list_sectors(session)
    return Page(items=sectors, total_count=len(sectors))


@router.get("/careers")
def list_careers(
    user: CurrentUser,
    session: DatabaseSession,
    page_range: Pagination,
    query: Annotated[str, Query(max_length=200)] = "",
    sector: str | None = None,
) -> Page[CareerSummary]:
    careers = service.search_careers(session, query, sector)
    items = service.summarize_careers(session, user, page_range.slice_items(careers))
    return Page(items=items, total_count=len(careers))


@router.get("/careers/{career_id}")
def get_career(career_id: str, user: CurrentUser, session: DatabaseSession) -> CareerProfile:
    return service.get_career_profile(session, user, career_id)


@router.post("/careers/{career_id}/exploration")
def explore_career(career_id: str, write: QueuedWrite) -> WriteResponse:
    reward = service.explore_career(write.session, write.user, career_id, write.occurred_at)
    return write.respond(WriteResponse(reward=reward))
